package accounts

import (
	"context"

	"gorm.io/gorm"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
)

var errInvalidCredentials = apierror.New(api.ErrorCodeInvalidCredentials, "email or password is wrong")

// SignIn starts a session. clientAddress identifies the caller for rate limits.
func (s *Service) SignIn(ctx context.Context, email, password, clientAddress string) (tokens auth.Tokens, err error) {
	email, err = parseEmail(email)
	if err != nil {
		return auth.Tokens{}, errInvalidCredentials
	}
	db := s.store.DB.WithContext(ctx)
	user := User{PasswordHash: string(s.dummyHash)}
	err = s.limiter.CountFailure(ctx, getGuessCounters(secretPassword, email, clientAddress), func() error {
		if err := db.Where("email = ?", email).Find(&user).Error; err != nil {
			return err
		}
		if !matchesPassword(user.PasswordHash, password) || user.ID == "" {
			return errInvalidCredentials
		}
		return nil
	})
	if err != nil {
		return auth.Tokens{}, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		// The lock keeps a concurrent password change from missing this session.
		unchanged := tx.Exec("SELECT FROM users WHERE id = ? AND password_hash = ? FOR SHARE", user.ID, user.PasswordHash)
		if err := requireRow(unchanged, errInvalidCredentials); err != nil {
			return err
		}
		tokens, err = s.sessions.Start(tx, user.ID)
		return err
	})
	return tokens, err
}
