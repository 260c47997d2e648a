package accounts

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/outbox"
	"clausemark/server/internal/store"
)

type invitation struct {
	ID        string
	CompanyID string
	Email     string
	Role      api.Role
	Language  api.Language
	ExpiresAt time.Time
}

func (i invitation) toAPI() api.Invitation {
	return api.Invitation{ID: i.ID, Email: i.Email, Role: i.Role, ExpiresAt: api.FormatTimestamp(i.ExpiresAt)}
}

// InsertInvitation stores an invitation and records its mail. It replaces an
// earlier invitation to the same address, whose code stops working.
func InsertInvitation(tx *store.CompanyTx, email string, role api.Role, language api.Language) (api.Invitation, error) {
	email, err := parseEmail(email)
	if err != nil {
		return api.Invitation{}, err
	}
	var memberCount int64
	if err := selectMembers(tx.DB, tx.CompanyID).Where("email = ?", email).Count(&memberCount).Error; err != nil {
		return api.Invitation{}, err
	}
	if memberCount > 0 {
		return api.Invitation{}, apierror.New(api.ErrorCodeAlreadyMember, "email belongs to a member of the company", "email")
	}
	row := invitation{
		ID: uuid.NewString(), CompanyID: tx.CompanyID, Email: email, Role: role, Language: language,
		ExpiresAt: tx.Now.Add(InvitationLifetime),
	}
	err = tx.DB.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}, {Name: "company_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "role", "language", "expires_at"}),
	}).Create(&row).Error
	if err != nil {
		return api.Invitation{}, err
	}
	return row.toAPI(), outbox.Record(tx.DB, outbox.Entry{Kind: outbox.KindInvitation, CompanyID: tx.CompanyID, SubjectID: row.ID})
}

// InviteMember invites an e-mail address to the caller's company.
func (s *Service) InviteMember(ctx context.Context, caller auth.Principal, request api.InviteMemberJSONRequestBody) (created api.Invitation, err error) {
	if !caller.IsPlanner() {
		return api.Invitation{}, errNotAPlanner
	}
	if err := s.limiter.CountAttempt(ctx, invitationsPerCompany.For(caller.CompanyID)); err != nil {
		return api.Invitation{}, err
	}
	err = s.writeAsPlanner(ctx, caller, func(tx *store.CompanyTx) error {
		created, err = InsertInvitation(tx, request.Email, request.Role, request.Language)
		return err
	})
	return created, err
}

// RevokeInvitation deletes an invitation of the caller's company.
func (s *Service) RevokeInvitation(ctx context.Context, caller auth.Principal, invitationID string) error {
	return s.writeAsPlanner(ctx, caller, func(tx *store.CompanyTx) error {
		return requireRow(tx.DB.Exec("DELETE FROM invitations WHERE company_id = ? AND id = ?", tx.CompanyID, invitationID),
			apierror.New(api.ErrorCodeNotFound, "the company has no invitation with invitationId"))
	})
}

// AcceptInvitation creates an account and a membership from an invitation code
// and starts a session.
func (s *Service) AcceptInvitation(ctx context.Context, request api.AcceptInvitationJSONRequestBody, clientAddress string) (tokens auth.Tokens, err error) {
	email, err := parseEmail(request.Email)
	if err != nil {
		return auth.Tokens{}, err
	}
	invitationID, err := s.verifyCode(ctx, "invitations", email, request.Code, getGuessCounters(secretInvitationCode, email, clientAddress))
	if err != nil {
		return auth.Tokens{}, err
	}
	user, err := s.NewUser(email, request.DisplayName, request.Password, request.Language)
	if err != nil {
		return auth.Tokens{}, err
	}
	var accepted invitation
	if err := requireRow(s.store.DB.WithContext(ctx).Where("id = ?", invitationID).Find(&accepted), errInvalidCode); err != nil {
		return auth.Tokens{}, err
	}
	err = s.store.WriteCompany(ctx, accepted.CompanyID, func(tx *store.CompanyTx) error {
		if err := requireRow(tx.DB.Exec("DELETE FROM invitations WHERE id = ?", invitationID), errInvalidCode); err != nil {
			return err
		}
		if err := InsertUser(tx.DB, user); err != nil {
			return err
		}
		if err := SaveMembership(tx, user.ID, accepted.Role); err != nil {
			return err
		}
		tokens, err = s.sessions.Start(tx.DB, user.ID)
		return err
	})
	return tokens, err
}
