package httpapi

import (
	"context"

	"clausemark/server/api"
)

func (h *handlers) PullRecords(ctx context.Context, request api.PullRecordsRequestObject) (api.PullRecordsResponseObject, error) {
	page, err := h.sync.Pull(ctx, getPrincipal(ctx), request.Params)
	return api.PullRecords200JSONResponse(page), err
}

func (h *handlers) PushChanges(ctx context.Context, request api.PushChangesRequestObject) (api.PushChangesResponseObject, error) {
	response, err := h.sync.Push(ctx, getPrincipal(ctx), request.Params.XSyncEpoch, *request.Body)
	return api.PushChanges200JSONResponse(response), err
}
