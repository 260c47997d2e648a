// Package auth issues, checks and revokes sessions.
package auth

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/store"
)

// ErrNotAMember reports a company that the user does not, or no longer, belong to.
var ErrNotAMember = apierror.New(api.ErrorCodeNotAMember, "the user is not a member of the company in X-Company-Id")

// Principal is the caller of a request. CompanyID and Role are empty for an
// operation that is not scoped to a company.
type Principal struct {
	UserID    string
	SessionID string
	CompanyID string
	Role      api.Role
	// TokenExpiresAt is the expiry of the session token that was presented.
	TokenExpiresAt time.Time
}

// IsPlanner reports whether the caller is a planner of the active company.
func (p Principal) IsPlanner() bool { return p.Role == api.RolePlanner }

// Sessions manages the sessions table and the tokens that refer to it.
type Sessions struct {
	store  *store.Store
	secret []byte
}

// NewSessions returns a Sessions that signs tokens with secret.
func NewSessions(database *store.Store, secret string) *Sessions {
	return &Sessions{store: database, secret: []byte(secret)}
}

// Start creates a session for userID in tx.
func (s *Sessions) Start(tx *gorm.DB, userID string) (Tokens, error) {
	sessionID := uuid.NewString()
	err := tx.Exec("INSERT INTO sessions (id, user_id, generation, expires_at) VALUES (?, ?, 0, ?)",
		sessionID, userID, s.store.Now().Add(SessionLifetime)).Error
	if err != nil {
		return Tokens{}, err
	}
	return s.issueTokens(userID, sessionID, 0)
}

// Refresh exchanges refreshToken for new tokens. refreshToken stays valid until
// its successor is used, so a lost response does not end the session.
func (s *Sessions) Refresh(ctx context.Context, refreshToken string) (Tokens, error) {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return Tokens{}, err
	}
	result := s.store.DB.WithContext(ctx).Exec(
		"UPDATE sessions SET generation = ?, expires_at = ? WHERE id = ? AND generation <= ?",
		claims.Generation, s.store.Now().Add(SessionLifetime), claims.SessionID, claims.Generation)
	if result.Error != nil {
		return Tokens{}, result.Error
	}
	if result.RowsAffected == 0 {
		return Tokens{}, errUnauthenticated
	}
	return s.issueTokens(claims.Subject, claims.SessionID, claims.Generation+1)
}

// End revokes the session of refreshToken. Ending it again succeeds.
func (s *Sessions) End(ctx context.Context, refreshToken string) error {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return err
	}
	return s.store.DB.WithContext(ctx).Exec("DELETE FROM sessions WHERE id = ?", claims.SessionID).Error
}

// EndOtherSessions revokes the sessions of userID, except keptSessionID, which may be empty.
func EndOtherSessions(tx *gorm.DB, userID, keptSessionID string) error {
	return tx.Exec("DELETE FROM sessions WHERE user_id = ? AND id::text <> ?", userID, keptSessionID).Error
}

// AuthenticateUser checks sessionToken for an operation without a company.
func (s *Sessions) AuthenticateUser(ctx context.Context, sessionToken string) (Principal, error) {
	principal, err := s.parsePrincipal(sessionToken)
	if err != nil {
		return Principal{}, err
	}
	return s.Revalidate(ctx, principal)
}

// AuthenticateMember checks sessionToken and the user's membership of companyID.
func (s *Sessions) AuthenticateMember(ctx context.Context, sessionToken, companyID string) (Principal, error) {
	principal, err := s.parsePrincipal(sessionToken)
	if err != nil {
		return Principal{}, err
	}
	if !api.IsValidID(companyID) {
		return Principal{}, apierror.New(api.ErrorCodeInvalidRequest, "X-Company-Id must be a lower-case UUID", "X-Company-Id")
	}
	principal.CompanyID = companyID
	return s.Revalidate(ctx, principal)
}

// Revalidate checks, in one query, that the session and the membership of
// principal still exist. It returns principal with the current role.
func (s *Sessions) Revalidate(ctx context.Context, principal Principal) (Principal, error) {
	var sessionExists bool
	var role sql.Null[api.Role]
	err := s.store.DB.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM sessions WHERE id = ?),
		       (SELECT role FROM memberships WHERE company_id = ? AND user_id = ? AND NOT removed)`,
		principal.SessionID, sql.NullString{String: principal.CompanyID, Valid: principal.CompanyID != ""}, principal.UserID).
		Row().Scan(&sessionExists, &role)
	switch {
	case err != nil:
		return Principal{}, err
	// A removal also ends the member's sessions. The membership is checked
	// first, so that the device learns of the removal.
	case principal.CompanyID != "" && !role.Valid:
		return Principal{}, ErrNotAMember
	case !sessionExists:
		return Principal{}, errUnauthenticated
	}
	principal.Role = role.V
	return principal, nil
}

func (s *Sessions) parsePrincipal(sessionToken string) (Principal, error) {
	claims, err := s.parseToken(sessionToken, sessionAudience)
	if err != nil {
		return Principal{}, err
	}
	return Principal{UserID: claims.Subject, SessionID: claims.SessionID, TokenExpiresAt: claims.ExpiresAt.Time}, nil
}
