package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
)

// Token lifetimes. Each refresh extends the session by SessionLifetime.
const (
	SessionTokenLifetime = 15 * time.Minute
	SessionLifetime      = 90 * 24 * time.Hour
)

const (
	sessionAudience = "session"
	refreshAudience = "refresh"
)

var errUnauthenticated = apierror.New(api.ErrorCodeUnauthenticated, "the token is missing, invalid, expired or revoked")

// Tokens is the pair that a device holds for one session.
type Tokens struct {
	UserID       string
	SessionToken string
	RefreshToken string
}

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID  string `json:"sid"`
	Generation int64  `json:"gen"`
}

func (s *Sessions) issueTokens(userID, sessionID string, generation int64) (Tokens, error) {
	signToken := func(audience string, lifetime time.Duration) (string, error) {
		return jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
			RegisteredClaims: jwt.RegisteredClaims{
				Subject:   userID,
				Audience:  jwt.ClaimStrings{audience},
				ExpiresAt: jwt.NewNumericDate(s.store.Now().Add(lifetime)),
			},
			SessionID:  sessionID,
			Generation: generation,
		}).SignedString(s.secret)
	}
	sessionToken, err := signToken(sessionAudience, SessionTokenLifetime)
	if err != nil {
		return Tokens{}, err
	}
	refreshToken, err := signToken(refreshAudience, SessionLifetime)
	return Tokens{UserID: userID, SessionToken: sessionToken, RefreshToken: refreshToken}, err
}

func (s *Sessions) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(audience),
		jwt.WithTimeFunc(s.store.Now))
	if err != nil {
		return tokenClaims{}, errUnauthenticated
	}
	return claims, nil
}
