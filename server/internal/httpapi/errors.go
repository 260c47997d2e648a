package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
)

// writeError ends the request with err in the API's error shape.
func writeError(c *gin.Context, err error) {
	apiError := classifyError(err)
	if apiError.Cause != nil {
		_ = c.Error(apiError) // Attaches it for logRequest.
	}
	if apiError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	requestID := c.Writer.Header().Get(requestIDHeader)
	body := api.Error{Code: apiError.Code, Message: apiError.Message, RequestID: &requestID}
	if len(apiError.Fields) > 0 {
		body.Fields = &apiError.Fields
	}
	c.AbortWithStatusJSON(apiError.HTTPStatus(), body)
}

func classifyError(err error) *apierror.Error {
	if apiError, ok := errors.AsType[*apierror.Error](err); ok {
		return apiError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apierror.New(api.ErrorCodeBodyTooLarge, fmt.Sprintf("the request body exceeds %d bytes", sizeError.Limit))
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return apierror.Wrap(err, api.ErrorCodeUnavailable, "the request timed out or was canceled")
	}
	return apierror.Wrap(err, api.ErrorCodeInternal, "internal server error")
}

// writeRequestError reports a request that failed decoding or validation. The
// text of err quotes the request, so it is neither sent nor logged.
func writeRequestError(c *gin.Context, err error) {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		writeError(c, sizeError)
		return
	}
	var fields []string
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		fields = []string{requestError.Parameter.Name}
	} else if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok && len(schemaError.JSONPointer()) > 0 {
		fields = []string{strings.Join(schemaError.JSONPointer(), ".")}
	}
	writeError(c, apierror.New(api.ErrorCodeInvalidRequest, "the request does not match the OpenAPI contract", fields...))
}

func recoverPanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
