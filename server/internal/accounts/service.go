// Package accounts implements users, companies, invitations and the team.
package accounts

import (
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"clausemark/server/internal/auth"
	"clausemark/server/internal/ratelimit"
	"clausemark/server/internal/store"
)

// Lifetimes of one-time codes, counted from the time their mail is sent.
const (
	InvitationLifetime    = 14 * 24 * time.Hour
	PasswordResetLifetime = time.Hour
)

// Service implements the account and team operations.
type Service struct {
	store      *store.Store
	sessions   *auth.Sessions
	limiter    *ratelimit.Limiter
	secret     string
	bcryptCost int
	// dummyHash makes a sign-in to an unknown account as slow as any other.
	dummyHash []byte
}

// NewService returns a Service that signs with secret and hashes with bcryptCost.
func NewService(database *store.Store, secret string, bcryptCost int) (*Service, error) {
	dummyHash, err := bcrypt.GenerateFromPassword(nil, bcryptCost)
	if err != nil {
		return nil, err
	}
	return &Service{
		store:      database,
		sessions:   auth.NewSessions(database, secret),
		limiter:    ratelimit.New(database),
		secret:     secret,
		bcryptCost: bcryptCost,
		dummyHash:  dummyHash,
	}, nil
}

// requireRow returns missingError if the statement of result matched no row.
func requireRow(result *gorm.DB, missingError error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return missingError
	}
	return result.Error
}
