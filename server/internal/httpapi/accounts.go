package httpapi

import (
	"context"
	"net/netip"

	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/auth"
)

func (h *handlers) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	tokens, err := h.accounts.SignIn(ctx, request.Body.Email, request.Body.Password, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, tokens)
	return api.SignIn200JSONResponse(session), err
}

func (h *handlers) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	tokens, err := h.sessions.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, tokens)
	return api.RefreshSession200JSONResponse(session), err
}

func (h *handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.sessions.End(ctx, request.Body.RefreshToken)
}

func (h *handlers) AcceptInvitation(ctx context.Context, request api.AcceptInvitationRequestObject) (api.AcceptInvitationResponseObject, error) {
	tokens, err := h.accounts.AcceptInvitation(ctx, *request.Body, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(ctx, tokens)
	return api.AcceptInvitation200JSONResponse(session), err
}

func (h *handlers) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx))
}

func (h *handlers) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	body := request.Body
	return api.ResetPassword204Response{}, h.accounts.ResetPassword(ctx, body.Email, body.Code, body.Password, getClientAddress(ctx))
}

func (h *handlers) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	body := request.Body
	return api.ChangePassword204Response{}, h.accounts.ChangePassword(ctx, getPrincipal(ctx), body.CurrentPassword, body.Password)
}

func (h *handlers) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := h.accounts.GetUser(ctx, getPrincipal(ctx).UserID)
	return api.GetCurrentUser200JSONResponse(user), err
}

func (h *handlers) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	userID := getPrincipal(ctx).UserID
	if displayName := request.Body.DisplayName; displayName != nil {
		if err := h.accounts.RenameUser(ctx, userID, *displayName); err != nil {
			return nil, err
		}
	}
	if language := request.Body.Language; language != nil {
		if err := h.accounts.SetLanguage(ctx, userID, *language); err != nil {
			return nil, err
		}
	}
	user, err := h.accounts.GetUser(ctx, userID)
	return api.UpdateCurrentUser200JSONResponse(user), err
}

func (h *handlers) AddCompany(ctx context.Context, request api.AddCompanyRequestObject) (api.AddCompanyResponseObject, error) {
	company, err := h.accounts.JoinCompany(ctx, getPrincipal(ctx).UserID, request.Body.Code)
	return api.AddCompany200JSONResponse(company), err
}

func (h *handlers) buildSession(ctx context.Context, tokens auth.Tokens) (api.Session, error) {
	user, err := h.accounts.GetUser(ctx, tokens.UserID)
	return api.Session{SessionToken: tokens.SessionToken, RefreshToken: tokens.RefreshToken, User: user}, err
}

// getClientAddress returns the caller's address for rate limits. An IPv6 host
// controls a whole /64, so that prefix counts as one address.
func getClientAddress(ctx context.Context) string {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return clientIP
}
