package httpapi

import (
	"context"

	"clausemark/server/api"
)

func (h *handlers) GetTeam(ctx context.Context, _ api.GetTeamRequestObject) (api.GetTeamResponseObject, error) {
	team, err := h.accounts.GetTeam(ctx, getPrincipal(ctx))
	return api.GetTeam200JSONResponse(team), err
}

func (h *handlers) InviteMember(ctx context.Context, request api.InviteMemberRequestObject) (api.InviteMemberResponseObject, error) {
	invitation, err := h.accounts.InviteMember(ctx, getPrincipal(ctx), *request.Body)
	return api.InviteMember200JSONResponse(invitation), err
}

func (h *handlers) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	return api.RevokeInvitation204Response{}, h.accounts.RevokeInvitation(ctx, getPrincipal(ctx), request.InvitationID)
}

func (h *handlers) ChangeMemberRole(ctx context.Context, request api.ChangeMemberRoleRequestObject) (api.ChangeMemberRoleResponseObject, error) {
	member, err := h.accounts.ChangeRole(ctx, getPrincipal(ctx), request.UserID, request.Body.Role)
	return api.ChangeMemberRole200JSONResponse(member), err
}

func (h *handlers) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	return api.RemoveMember204Response{}, h.accounts.RemoveMember(ctx, getPrincipal(ctx), request.UserID)
}
