package httpapi

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"clausemark/server/internal/auth"
)

const companyHeader = "X-Company-Id"

func (h *handlers) authenticate(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations.findRoute(c).Operation
		if isPublic(operation) {
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()

		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		var principal auth.Principal
		var err error
		if isCompanyScoped(operation) {
			principal, err = h.sessions.AuthenticateMember(ctx, token, c.GetHeader(companyHeader))
		} else {
			principal, err = h.sessions.AuthenticateUser(ctx, token)
		}
		if err != nil {
			writeError(c, err)
			return
		}
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), principalContextKey{}, principal))
	}
}

type principalContextKey struct{}

// getPrincipal returns the caller of an operation that requires a session.
func getPrincipal(ctx context.Context) auth.Principal {
	return ctx.Value(principalContextKey{}).(auth.Principal)
}
