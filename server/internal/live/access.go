// Package live pushes change notifications and presence to WebSocket clients. Instances exchange
// both through PostgreSQL's LISTEN and NOTIFY.
package live

import (
	"context"
	"errors"
)

var (
	// ErrSessionEnded closes a connection with code 4401.
	ErrSessionEnded = errors.New("session ended")
	// ErrMembershipEnded closes a connection with code 4403.
	ErrMembershipEnded = errors.New("membership ended")
)

// Credentials is the content of a client's authenticate message.
type Credentials struct {
	Token     string
	CompanyID string
}

// Identity is the user and the session that credentials belong to.
type Identity struct {
	UserID    string
	SessionID string
}

// Authorizer checks credentials against the current state of the database. Each method returns
// ErrSessionEnded or ErrMembershipEnded if the credentials no longer give access to the company.
type Authorizer interface {
	Authenticate(ctx context.Context, credentials Credentials) (Identity, error)
	CanReadAudit(ctx context.Context, credentials Credentials, auditID string) (bool, error)
	ListReadableAuditIDs(ctx context.Context, credentials Credentials) ([]string, error)
}
