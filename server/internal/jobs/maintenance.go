package jobs

import (
	"context"
	"errors"
	"time"

	"clausemark/server/internal/outbox"
	"clausemark/server/internal/store"
)

const (
	reminderLeadDays = 2
	outboxRetention  = 30 * 24 * time.Hour
)

// A reminder's key holds its date and recipient, so a new date or a new
// recipient gets a new reminder and nothing else repeats one.
const (
	auditReminderStatement = `
		INSERT INTO outbox (kind, company_id, user_id, subject_id, reminder_key)
		SELECT @auditKind, company_id, auditor_id::uuid, id, concat_ws('/', 'audit', company_id, id, start_date, auditor_id)
		FROM audits, jsonb_array_elements_text(auditor_ids) AS auditor_id
		WHERE NOT deleted AND started_at IS NULL AND start_date BETWEEN @today AND @lastStartDate
		ON CONFLICT (reminder_key) DO NOTHING`

	actionReminderStatement = `
		INSERT INTO outbox (kind, company_id, subject_id, reminder_key)
		SELECT @actionKind, company_id, id, concat_ws('/', 'action', company_id, id, due_date, owner_id, md5(owner_email))
		FROM corrective_actions
		WHERE NOT deleted AND status = 'open' AND due_date < @today
		ON CONFLICT (reminder_key) DO NOTHING`

	withoutPendingMail = " AND id NOT IN (SELECT subject_id FROM outbox WHERE completed_at IS NULL)"
)

// RecordReminders adds the due reminders to the outbox. Concurrent and repeated
// runs record each reminder once.
func RecordReminders(ctx context.Context, database *store.Store) error {
	parameters := getDateParameters(database.Now())
	parameters["auditKind"] = outbox.KindAuditStarting
	parameters["actionKind"] = outbox.KindActionOverdue
	db := database.DB.WithContext(ctx)
	return errors.Join(
		db.Exec(auditReminderStatement, parameters).Error,
		db.Exec(actionReminderStatement, parameters).Error,
	)
}

// PruneExpiredRows deletes the rows that can no longer be used. Reminders stay
// in the outbox, since their keys prevent repeats.
func PruneExpiredRows(ctx context.Context, database *store.Store) error {
	db := database.DB.WithContext(ctx)
	now := database.Now()
	return errors.Join(
		db.Exec("DELETE FROM sessions WHERE expires_at < ?", now).Error,
		db.Exec("DELETE FROM rate_limits WHERE expires_at < ?", now).Error,
		db.Exec("DELETE FROM invitations WHERE expires_at < ?"+withoutPendingMail, now).Error,
		db.Exec("DELETE FROM password_resets WHERE expires_at < ?"+withoutPendingMail, now).Error,
		db.Exec("DELETE FROM outbox WHERE completed_at < ? AND reminder_key IS NULL", now.Add(-outboxRetention)).Error,
	)
}

// getDateParameters returns the query parameters today and lastStartDate. Dates
// have no time zone, so today is the date at UTC-12: a due date before it has
// passed everywhere.
func getDateParameters(now time.Time) map[string]any {
	today := now.UTC().Add(-12 * time.Hour)
	return map[string]any{
		"today":         today.Format(time.DateOnly),
		"lastStartDate": today.AddDate(0, 0, reminderLeadDays).Format(time.DateOnly),
	}
}
