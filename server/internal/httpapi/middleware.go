package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

const (
	requestIDHeader = "X-Request-Id"
	pushPath        = "/sync/changes"

	requestTimeout   = 2 * time.Minute
	responseTimeout  = 5 * time.Minute
	maxBodyBytes     = 16 << 10
	maxPushBodyBytes = 16 << 20
)

// logRequest assigns the request id, then logs and measures the outcome. It
// records the operation's id, never the URL, a header or the body.
func (h *handlers) logRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Header(requestIDHeader, requestID)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-store")
		c.Next()

		duration := time.Since(startedAt)
		operationID := "none"
		if route := operations.findRoute(c); route != nil {
			operationID = route.Operation.OperationID
		}
		h.Metrics.ObserveRequest(operationID, c.Writer.Status(), duration)

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("operation", operationID),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", duration.Milliseconds()),
		}
		// A request that its caller abandoned is no fault of the server.
		if err := c.Errors.Last(); err != nil && !errors.Is(err, context.Canceled) {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// limitRequest bounds the body size and the duration of a JSON request.
func limitRequest(c *gin.Context) {
	limit := int64(maxBodyBytes)
	if c.FullPath() == pushPath {
		limit = maxPushBodyBytes
	}
	if c.Request.ContentLength > limit {
		writeError(c, &http.MaxBytesError{Limit: limit})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limit)
	// This fails only for a writer without a connection.
	_ = http.NewResponseController(c.Writer).SetWriteDeadline(time.Now().Add(responseTimeout))

	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// validateRequest checks the parameters and the body against the contract.
func validateRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		pathParameters := make(map[string]string, len(c.Params))
		for _, parameter := range c.Params {
			pathParameters[parameter.Key] = parameter.Value
		}
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request:    c.Request,
			PathParams: pathParameters,
			Route:      operations.findRoute(c),
			Options: &openapi3filter.Options{
				AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
				SkipSettingDefaults: true,
				// Handlers receive the validated value, not a second, case-insensitive decoding.
				KeepValidatedValue: true,
			},
		})
		if err != nil {
			writeRequestError(c, err)
		}
	}
}
