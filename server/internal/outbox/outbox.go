// Package outbox records a mail in the transaction that causes it.
package outbox

import "gorm.io/gorm"

// Kind selects the mail's text and the table that SubjectID refers to.
type Kind string

// The kinds of mail.
const (
	KindInvitation     Kind = "invitation"
	KindPasswordReset  Kind = "password_reset"
	KindAuditAssigned  Kind = "audit_assigned"
	KindAuditStarting  Kind = "audit_starting"
	KindActionAssigned Kind = "action_assigned"
	KindActionOverdue  Kind = "action_overdue"
)

// Entry names one mail.
type Entry struct {
	Kind Kind
	// CompanyID is empty for a password reset.
	CompanyID string
	// UserID is the recipient. It is empty if the subject names the recipient.
	UserID string
	// SubjectID is the id of the invitation, reset, audit or corrective action.
	SubjectID string
}

// Record inserts entries in tx. The worker sends them after tx commits.
func Record(tx *gorm.DB, entries ...Entry) error {
	for _, entry := range entries {
		err := tx.Exec(`
			INSERT INTO outbox (kind, company_id, user_id, subject_id)
			VALUES (?, NULLIF(?, '')::uuid, NULLIF(?, '')::uuid, ?)`,
			entry.Kind, entry.CompanyID, entry.UserID, entry.SubjectID).Error
		if err != nil {
			return err
		}
	}
	return nil
}
