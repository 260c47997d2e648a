// Package jobs sends the mail in the outbox and runs the periodic maintenance.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"clausemark/server/internal/mail"
	"clausemark/server/internal/outbox"
	"clausemark/server/internal/ratelimit"
	"clausemark/server/internal/store"
)

// refusalRetryPeriod is how long a refused message is retried. A mail server
// with a wrong relay setting refuses every recipient until it is corrected.
const refusalRetryPeriod = 3 * 24 * time.Hour

// externalMailPerCompany limits the mail to action owners without an account.
// Any auditor chooses its address and text, so it could otherwise relay spam.
var externalMailPerCompany = ratelimit.Rule{Name: "external-mail-company", MaxAttempts: 200, Window: time.Hour}

// Sender delivers one message.
type Sender interface {
	Send(ctx context.Context, message mail.Message) error
}

// Mailer turns outbox rows into mail.
type Mailer struct {
	Store  *store.Store
	Sender Sender
	// TokenSecret derives the one-time codes. It equals the API's.
	TokenSecret string
}

// A mail's values are read at delivery, so a newer row for the same subject and
// recipient sends the same text.
const pendingRowQuery = `
	SELECT *, EXISTS (
		SELECT FROM outbox AS newer
		WHERE (newer.kind, newer.subject_id) = (outbox.kind, outbox.subject_id) AND newer.created_at > outbox.created_at
		  AND newer.company_id = outbox.company_id AND newer.user_id IS NOT DISTINCT FROM outbox.user_id
	) AS is_superseded
	FROM outbox WHERE id = ? AND completed_at IS NULL`

type outboxRow struct {
	Kind         outbox.Kind
	CompanyID    string
	UserID       string
	SubjectID    string
	CreatedAt    time.Time
	IsSuperseded bool
}

// Deliver sends the mail of an outbox row and marks the row completed. It sends
// nothing if the row is completed or superseded, or its subject no longer applies.
func (m Mailer) Deliver(ctx context.Context, outboxID string) error {
	db := m.Store.DB.WithContext(ctx)
	var row outboxRow
	pending := db.Raw(pendingRowQuery, outboxID).Find(&row)
	if pending.Error != nil || pending.RowsAffected == 0 {
		return pending.Error
	}
	err := m.sendRow(ctx, row)
	if errors.Is(err, mail.ErrRefused) && m.Store.Now().Sub(row.CreatedAt) > refusalRetryPeriod {
		slog.ErrorContext(ctx, "mail abandoned", "outboxId", outboxID, "kind", row.Kind, "error", err)
	} else if err != nil {
		return fmt.Errorf("send %s mail %s: %w", row.Kind, outboxID, err)
	}
	// A shutdown between the two steps must not cause a second delivery.
	return db.WithContext(context.WithoutCancel(ctx)).
		Exec("UPDATE outbox SET completed_at = ? WHERE id = ?", m.Store.Now(), outboxID).Error
}

func (m Mailer) sendRow(ctx context.Context, row outboxRow) error {
	if row.IsSuperseded {
		return nil
	}
	values, err := m.loadValues(ctx, row)
	if err != nil || values.Email == "" {
		return err
	}
	isActionMail := row.Kind == outbox.KindActionAssigned || row.Kind == outbox.KindActionOverdue
	if isActionMail && !values.HasAccount {
		if err := ratelimit.New(m.Store).CountAttempt(ctx, externalMailPerCompany.For(row.CompanyID)); err != nil {
			return fmt.Errorf("limit mail to external owners: %w", err)
		}
	}
	message, err := mail.Compose(row.Kind, values)
	if err != nil {
		return err
	}
	return m.Sender.Send(ctx, message)
}
