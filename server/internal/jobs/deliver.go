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
	"clausemark/server/internal/store"
)

// refusalRetryPeriod is how long a refused recipient is retried. A mail server
// with a wrong relay setting refuses every recipient until it is corrected.
const refusalRetryPeriod = 3 * 24 * time.Hour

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

type outboxRow struct {
	Kind      outbox.Kind
	CompanyID string
	UserID    string
	SubjectID string
	CreatedAt time.Time
}

// Deliver sends the mail of an outbox row and marks the row completed. It sends
// nothing if the row is completed or its subject no longer applies.
func (m Mailer) Deliver(ctx context.Context, outboxID string) error {
	db := m.Store.DB.WithContext(ctx)
	var row outboxRow
	pending := db.Table("outbox").Where("id = ? AND completed_at IS NULL", outboxID).Find(&row)
	if pending.Error != nil || pending.RowsAffected == 0 {
		return pending.Error
	}
	err := m.sendRow(ctx, row)
	if errors.Is(err, mail.ErrRecipientRefused) && m.Store.Now().Sub(row.CreatedAt) > refusalRetryPeriod {
		slog.ErrorContext(ctx, "mail abandoned", "outboxId", outboxID, "kind", row.Kind, "error", err)
	} else if err != nil {
		return fmt.Errorf("send %s mail %s: %w", row.Kind, outboxID, err)
	}
	// A shutdown between the two steps must not cause a second delivery.
	return db.WithContext(context.WithoutCancel(ctx)).
		Exec("UPDATE outbox SET completed_at = ? WHERE id = ?", m.Store.Now(), outboxID).Error
}

func (m Mailer) sendRow(ctx context.Context, row outboxRow) error {
	values, err := m.loadValues(ctx, row)
	if err != nil || values.Email == "" {
		return err
	}
	message, err := mail.Compose(row.Kind, values)
	if err != nil {
		return err
	}
	return m.Sender.Send(ctx, message)
}
