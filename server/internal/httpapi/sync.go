package httpapi

import (
	"context"

	"clausemark/server/api"
)

func (h *handlers) PullRecords(ctx context.Context, request api.PullRecordsRequestObject) (api.PullRecordsResponseObject, error) {
	page, err := h.sync.Pull(ctx, getPrincipal(ctx), request.Params)
	return api.PullRecords200JSONResponse(page), err
}
