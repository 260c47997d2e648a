package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/live"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

// StartLiveHub starts the hub for dependencies.LiveHub. The caller closes it
// before the store.
func StartLiveHub(ctx context.Context, dependencies Dependencies) (*live.Hub, error) {
	return live.StartHub(ctx, live.Options{
		Store:          dependencies.Store,
		Authorizer:     liveAuthorizer{dependencies.Store, auth.NewSessions(dependencies.Store, dependencies.TokenSecret)},
		AllowedOrigins: dependencies.AllowedOrigins,
		Logger:         dependencies.Logger,
		Timing:         live.DefaultTiming(),
	})
}

func (h *handlers) openLiveSocket(c *gin.Context) {
	c.Status(http.StatusSwitchingProtocols) // For logRequest: the upgrader writes to the connection itself.
	h.LiveHub.Serve(c.Writer, c.Request, func(status int, reason error) {
		code := api.ErrorCodeUnavailable
		switch status {
		case http.StatusBadRequest:
			code = api.ErrorCodeInvalidRequest
		case http.StatusForbidden:
			code = api.ErrorCodeForbidden
		}
		writeError(c, apierror.New(code, reason.Error()))
	})
}

// liveAuthorizer applies the access rules of requests to WebSocket connections.
type liveAuthorizer struct {
	store    *store.Store
	sessions *auth.Sessions
}

func (a liveAuthorizer) Authenticate(ctx context.Context, credentials live.Credentials) (live.Identity, error) {
	principal, err := a.resolvePrincipal(ctx, credentials)
	return live.Identity{UserID: principal.UserID, SessionID: principal.SessionID}, err
}

func (a liveAuthorizer) CanReadAudit(ctx context.Context, credentials live.Credentials, auditID string) (bool, error) {
	principal, err := a.resolvePrincipal(ctx, credentials)
	if err != nil {
		return false, err
	}
	access, err := a.openCompany(ctx, principal).GetAccess(principal.UserID, principal.Role, auditID)
	return access.CanRead(), err
}

func (a liveAuthorizer) ListReadableAuditIDs(ctx context.Context, credentials live.Credentials) ([]string, error) {
	principal, err := a.resolvePrincipal(ctx, credentials)
	if err != nil {
		return nil, err
	}
	return a.openCompany(ctx, principal).ListVisibleAuditIDs(principal.UserID, principal.Role)
}

func (a liveAuthorizer) openCompany(ctx context.Context, principal auth.Principal) auditstore.Company {
	return auditstore.Company{DB: a.store.DB.WithContext(ctx), ID: principal.CompanyID}
}

func (a liveAuthorizer) resolvePrincipal(ctx context.Context, credentials live.Credentials) (auth.Principal, error) {
	principal, err := a.sessions.AuthenticateMember(ctx, credentials.Token, credentials.CompanyID)
	switch {
	case apierror.HasCode(err, api.ErrorCodeUnauthenticated):
		return auth.Principal{}, live.ErrSessionEnded
	case apierror.HasCode(err, api.ErrorCodeNotAMember):
		return auth.Principal{}, live.ErrMembershipEnded
	default:
		return principal, err
	}
}
