package httpapi

import (
	"context"
	"time"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
)

const readinessTimeout = 3 * time.Second

func (h *handlers) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness204Response{}, nil
}

// GetReadiness checks PostgreSQL only, since the API works without Redis and SMTP.
func (h *handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Store.Pool().PingContext(ctx); err != nil {
		return nil, apierror.Wrap(err, api.ErrorCodeUnavailable, "PostgreSQL is unreachable")
	}
	return api.GetReadiness204Response{}, nil
}
