package accounts

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/store"
)

var (
	errNotAPlanner    = apierror.New(api.ErrorCodeForbidden, "the operation requires the planner role")
	errMemberNotFound = apierror.New(api.ErrorCodeNotFound, "the company has no member with userId")
	errLastPlanner    = apierror.New(api.ErrorCodeLastPlanner, "the company must keep at least one planner")
)

// GetTeam returns the members and open invitations of the caller's company.
func (s *Service) GetTeam(ctx context.Context, caller auth.Principal) (api.Team, error) {
	if !caller.IsPlanner() {
		return api.Team{}, errNotAPlanner
	}
	db := s.store.DB.WithContext(ctx)
	team := api.Team{Members: []api.Member{}, Invitations: []api.Invitation{}}
	if err := selectMembers(db, caller.CompanyID).Order("lower(display_name), id").Scan(&team.Members).Error; err != nil {
		return api.Team{}, err
	}
	var invitations []invitation
	err := db.Where("company_id = ? AND expires_at > ?", caller.CompanyID, s.store.Now()).Order("email").Find(&invitations).Error
	for _, row := range invitations {
		team.Invitations = append(team.Invitations, row.toAPI())
	}
	return team, err
}

// ChangeRole sets the role of a member of the caller's company.
func (s *Service) ChangeRole(ctx context.Context, caller auth.Principal, userID string, role api.Role) (member api.Member, err error) {
	err = s.writeAsPlanner(ctx, caller, func(tx *store.CompanyTx) error {
		if member, err = findMember(tx, userID); err != nil {
			return err
		}
		member.Role = role
		if err := SaveMembership(tx, userID, role); err != nil {
			return err
		}
		return requireRemainingPlanner(tx)
	})
	return member, err
}

// RemoveMember removes a member of the caller's company and ends that user's
// sessions, except the caller's own.
func (s *Service) RemoveMember(ctx context.Context, caller auth.Principal, userID string) error {
	return s.writeAsPlanner(ctx, caller, func(tx *store.CompanyTx) error {
		removal := tx.DB.Exec(
			"UPDATE memberships SET removed = true, changed_at = ? WHERE company_id = ? AND user_id = ? AND NOT removed",
			tx.NextStamp(), tx.CompanyID, userID)
		if err := requireRow(removal, errMemberNotFound); err != nil {
			return err
		}
		if err := requireRemainingPlanner(tx); err != nil {
			return err
		}
		return auth.EndOtherSessions(tx.DB, userID, caller.SessionID)
	})
}

// SaveMembership makes userID a member with role, also after a removal.
func SaveMembership(tx *store.CompanyTx, userID string, role api.Role) error {
	return tx.DB.Exec(`
		INSERT INTO memberships (company_id, user_id, role, removed, changed_at) VALUES (?, ?, ?, false, ?)
		ON CONFLICT (company_id, user_id) DO UPDATE
		SET role = excluded.role, removed = false, changed_at = excluded.changed_at`,
		tx.CompanyID, userID, role, tx.NextStamp()).Error
}

// writeAsPlanner checks the caller's role under the company lock, since a
// concurrent request may have changed it after authentication.
func (s *Service) writeAsPlanner(ctx context.Context, caller auth.Principal, write func(tx *store.CompanyTx) error) error {
	return s.store.WriteCompany(ctx, caller.CompanyID, func(tx *store.CompanyTx) error {
		member, err := findMember(tx, caller.UserID)
		switch {
		case errors.Is(err, errMemberNotFound):
			return auth.ErrNotAMember
		case err != nil:
			return err
		case member.Role != api.RolePlanner:
			return errNotAPlanner
		}
		return write(tx)
	})
}

func requireRemainingPlanner(tx *store.CompanyTx) error {
	var planner api.Member
	return requireRow(selectMembers(tx.DB, tx.CompanyID).Where("role = ?", api.RolePlanner).Limit(1).Scan(&planner), errLastPlanner)
}

func findMember(tx *store.CompanyTx, userID string) (api.Member, error) {
	var member api.Member
	err := requireRow(selectMembers(tx.DB, tx.CompanyID).Where("user_id = ?", userID).Scan(&member), errMemberNotFound)
	return member, err
}

// selectMembers starts a query over the company's current members.
func selectMembers(db *gorm.DB, companyID string) *gorm.DB {
	return db.Table("memberships").Select("id, email, display_name, role, removed").
		Joins("JOIN users ON users.id = user_id").Where("company_id = ? AND NOT removed", companyID)
}
