package accounts

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/store"
)

// User is a row of the users table.
type User struct {
	ID           string
	Email        string
	DisplayName  string
	Language     api.Language
	PasswordHash string
}

// NewUser validates the input and hashes password. It stores nothing.
func (s *Service) NewUser(email, displayName, password string, language api.Language) (user User, err error) {
	user = User{ID: uuid.NewString(), Language: language}
	if user.Email, err = parseEmail(email); err != nil {
		return User{}, err
	}
	if user.DisplayName, err = parseName("displayName", displayName); err != nil {
		return User{}, err
	}
	user.PasswordHash, err = s.hashPassword(password)
	return user, err
}

// InsertUser stores user. It fails with already_member if the e-mail address has an account.
func InsertUser(tx *gorm.DB, user User) error {
	return requireRow(tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&user),
		apierror.New(api.ErrorCodeAlreadyMember, "email has an account: sign in and add the company by its code", "email"))
}

// GetUser returns the user with the current memberships.
func (s *Service) GetUser(ctx context.Context, userID string) (api.User, error) {
	db := s.store.DB.WithContext(ctx)
	var user User
	if err := db.Where("id = ?", userID).Take(&user).Error; err != nil {
		return api.User{}, err
	}
	companies := []api.Company{}
	err := db.Raw(`
		SELECT companies.id, code, name, role
		FROM memberships JOIN companies ON companies.id = company_id
		WHERE user_id = ? AND NOT removed
		ORDER BY name, companies.id`, userID).Scan(&companies).Error
	if err != nil {
		return api.User{}, err
	}
	companyIDs := make([]api.ID, len(companies))
	for index, company := range companies {
		companyIDs[index] = company.ID
	}
	return api.User{
		ID: user.ID, Email: user.Email, DisplayName: user.DisplayName, Language: user.Language,
		Companies: companies, CompanyIds: companyIDs,
	}, nil
}

// SetLanguage sets the language of the user's mail.
func (s *Service) SetLanguage(ctx context.Context, userID string, language api.Language) error {
	return s.store.DB.WithContext(ctx).Exec("UPDATE users SET language = ? WHERE id = ?", language, userID).Error
}

// RenameUser sets the display name and restamps the user's memberships, so
// that devices pull the new name.
func (s *Service) RenameUser(ctx context.Context, userID, displayName string) error {
	displayName, err := parseName("displayName", displayName)
	if err != nil {
		return err
	}
	db := s.store.DB.WithContext(ctx)
	if err := db.Exec("UPDATE users SET display_name = ? WHERE id = ?", displayName, userID).Error; err != nil {
		return err
	}
	var companyIDs []string
	if err := db.Raw("SELECT company_id FROM memberships WHERE user_id = ?", userID).Scan(&companyIDs).Error; err != nil {
		return err
	}
	for _, companyID := range companyIDs {
		err := s.store.WriteCompany(ctx, companyID, func(tx *store.CompanyTx) error {
			return tx.DB.Exec("UPDATE memberships SET changed_at = ? WHERE company_id = ? AND user_id = ?",
				tx.NextStamp(), companyID, userID).Error
		})
		if err != nil {
			return err
		}
	}
	return nil
}
