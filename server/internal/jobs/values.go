package jobs

import (
	"context"
	"fmt"
	"time"

	"clausemark/server/internal/accounts"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/mail"
	"clausemark/server/internal/outbox"
)

// The two queries for one-time codes restart the code's lifetime, so that a
// mail that an outage delayed does not arrive expired.
const (
	invitationQuery = `
		WITH invitation AS (UPDATE invitations SET expires_at = @invitationExpiry WHERE id = @subjectID RETURNING *)
		SELECT invitation.email, role, COALESCE(users.language, invitation.language) AS language,
		       users.id IS NOT NULL AS has_account, companies.name AS company_name, companies.code AS company_code
		FROM invitation
		JOIN companies ON companies.id = company_id
		LEFT JOIN users ON users.email = invitation.email`

	passwordResetQuery = `
		UPDATE password_resets SET expires_at = @resetExpiry
		FROM users
		WHERE password_resets.id = @subjectID AND users.email = password_resets.email
		RETURNING users.email, language, display_name AS recipient_name`

	auditQuery = `
		SELECT email, language, display_name AS recipient_name, companies.name AS company_name,
		       title AS audit_title, site,
		       to_char(start_date, 'YYYY-MM-DD') AS start_date, to_char(end_date, 'YYYY-MM-DD') AS end_date
		FROM audits
		JOIN companies ON companies.id = audits.company_id
		JOIN memberships ON memberships.company_id = audits.company_id AND user_id = @userID AND NOT removed
		JOIN users ON users.id = user_id
		WHERE audits.company_id = @companyID AND audits.id = @subjectID AND NOT deleted AND closed_at IS NULL
		  AND auditor_ids @> to_jsonb(user_id)`

	// An owner without an account gets mail in the language of the audit's planner.
	actionQuery = `
		SELECT COALESCE(owner.email, actions.owner_email) AS email,
		       COALESCE(owner.display_name, actions.owner_name) AS recipient_name,
		       COALESCE(owner.language, planner.language) AS language, owner.id IS NOT NULL AS has_account,
		       companies.name AS company_name, audits.title AS audit_title, audits.site,
		       findings.description AS finding, actions.action, to_char(actions.due_date, 'YYYY-MM-DD') AS due_date
		FROM corrective_actions AS actions
		JOIN companies ON companies.id = actions.company_id
		JOIN audits ON audits.company_id = actions.company_id AND audits.id = actions.audit_id
		JOIN users AS planner ON planner.id = audits.created_by
		JOIN findings ON findings.company_id = actions.company_id AND findings.id = actions.finding_id
		LEFT JOIN memberships ON memberships.company_id = actions.company_id
		     AND memberships.user_id::text = actions.owner_id AND NOT memberships.removed
		LEFT JOIN users AS owner ON owner.id = memberships.user_id
		WHERE actions.company_id = @companyID AND actions.id = @subjectID AND actions.status = 'open'
		  AND NOT actions.deleted AND NOT findings.deleted AND (actions.owner_id = '' OR owner.id IS NOT NULL)`
)

var queryByKind = map[outbox.Kind]string{
	outbox.KindInvitation:     invitationQuery,
	outbox.KindPasswordReset:  passwordResetQuery,
	outbox.KindAuditAssigned:  auditQuery,
	outbox.KindAuditStarting:  auditQuery + " AND started_at IS NULL AND start_date BETWEEN @today AND @lastStartDate",
	outbox.KindActionAssigned: actionQuery,
	outbox.KindActionOverdue:  actionQuery + " AND actions.due_date < @today",
}

// loadValues reads the current values for the mail of row. The recipient is
// empty if the mail no longer applies: a revoked invitation, a cancelled audit,
// a removed member or a completed action.
func (m Mailer) loadValues(ctx context.Context, row outboxRow) (mail.Values, error) {
	query, isKnown := queryByKind[row.Kind]
	if !isKnown {
		return mail.Values{}, fmt.Errorf("unknown outbox kind %q", row.Kind)
	}
	now := m.Store.Now()
	parameters := getDateParameters(now)
	parameters["companyID"] = row.CompanyID
	parameters["userID"] = row.UserID
	parameters["subjectID"] = row.SubjectID
	parameters["invitationExpiry"] = now.Add(accounts.InvitationLifetime)
	parameters["resetExpiry"] = now.Add(accounts.PasswordResetLifetime)

	var values mail.Values
	err := m.Store.DB.WithContext(ctx).Raw(query, parameters).Scan(&values).Error
	values.Code = auth.DeriveCode(m.TokenSecret, row.SubjectID)
	values.ValidDays = int(accounts.InvitationLifetime / (24 * time.Hour))
	values.ValidMinutes = int(accounts.PasswordResetLifetime / time.Minute)
	return values, err
}
