package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/outbox"
	"clausemark/server/internal/ratelimit"
)

// bcrypt ignores every byte after these when it compares.
const maxPasswordBytes = 72

var errWrongPassword = apierror.New(api.ErrorCodeInvalidCredentials, "currentPassword is wrong", "currentPassword")

// ChangePassword sets the caller's password and ends the caller's other sessions.
func (s *Service) ChangePassword(ctx context.Context, caller auth.Principal, currentPassword, password string) error {
	db := s.store.DB.WithContext(ctx)
	var user User
	if err := db.Where("id = ?", caller.UserID).Take(&user).Error; err != nil {
		return err
	}
	counters := []ratelimit.Counter{guessesPerUser.For(secretPassword, user.ID)}
	err := s.limiter.CountFailure(ctx, counters, func() error {
		if !matchesPassword(user.PasswordHash, currentPassword) {
			return errWrongPassword
		}
		return nil
	})
	if err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		return replacePassword(tx, user, passwordHash, caller.SessionID, errWrongPassword)
	})
}

// RequestPasswordReset records a reset mail. It does the same work whether or
// not email has an account; the worker drops the mail if it has none.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	email, err := parseEmail(email)
	if err != nil {
		return err
	}
	if err := s.limiter.CountAttempt(ctx, resetsPerEmail.For(email), resetsPerClient.For(clientAddress)); err != nil {
		return err
	}
	return s.store.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		resetID := uuid.NewString()
		err := tx.Exec("INSERT INTO password_resets (id, email, expires_at) VALUES (?, ?, ?)",
			resetID, email, s.store.Now().Add(PasswordResetLifetime)).Error
		if err != nil {
			return err
		}
		return outbox.Record(tx, outbox.Entry{Kind: outbox.KindPasswordReset, SubjectID: resetID})
	})
}

// ResetPassword sets a password with a reset code and ends all of the user's sessions.
func (s *Service) ResetPassword(ctx context.Context, email, code, password, clientAddress string) error {
	email, err := parseEmail(email)
	if err != nil {
		return err
	}
	db := s.store.DB.WithContext(ctx)
	// The user is read before the code, so that replacePassword detects a concurrent use of the code.
	var user User
	if err := db.Where("email = ?", email).Find(&user).Error; err != nil {
		return err
	}
	if _, err := s.verifyCode(ctx, "password_resets", email, code, getGuessCounters(secretResetCode, email, clientAddress)); err != nil {
		return err
	}
	if user.ID == "" {
		return errInvalidCode
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	err = db.Transaction(func(tx *gorm.DB) error { return replacePassword(tx, user, passwordHash, "", errInvalidCode) })
	if err != nil {
		return err
	}
	// Failed sign-ins must not keep the owner from using the new password.
	return s.limiter.Reset(ctx,
		guessesPerEmailAndClient.For(secretPassword, email, clientAddress), guessesPerEmail.For(secretPassword, email))
}

// replacePassword also revokes reset codes and every session but keptSessionID.
// It returns staleError if the password changed after user was read.
func replacePassword(tx *gorm.DB, user User, passwordHash, keptSessionID string, staleError error) error {
	update := tx.Exec("UPDATE users SET password_hash = ? WHERE id = ? AND password_hash = ?",
		passwordHash, user.ID, user.PasswordHash)
	if err := requireRow(update, staleError); err != nil {
		return err
	}
	if err := tx.Exec("DELETE FROM password_resets WHERE email = ?", user.Email).Error; err != nil {
		return err
	}
	return auth.EndOtherSessions(tx, user.ID, keptSessionID)
}

func (s *Service) hashPassword(password string) (string, error) {
	if len(password) > maxPasswordBytes {
		message := fmt.Sprintf("password exceeds %d bytes of UTF-8", maxPasswordBytes)
		return "", apierror.New(api.ErrorCodeInvalidPassword, message, "password")
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.bcryptCost)
	return string(passwordHash), err
}

func matchesPassword(passwordHash, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
