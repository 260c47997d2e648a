package store

import (
	"context"
	"encoding/json"
	"log/slog"

	"gorm.io/gorm"
)

// ChangeChannel is the NOTIFY channel that announces a committed change. The
// payload is a ChangeNotice as JSON.
const ChangeChannel = "company_changed"

// AccessChannel is the NOTIFY channel on which triggers announce an ended
// session or a changed membership. The payload is the user id.
const AccessChannel = "access_changed"

// maxAnnouncedAuditCount keeps a payload below the 8,000 bytes that NOTIFY allows.
const maxAnnouncedAuditCount = 100

// ChangeNotice tells which devices have to pull.
type ChangeNotice struct {
	CompanyID string `json:"companyId"`
	// AuditIDs limits the notice to the readers of these audits. It must stay
	// empty if the transaction can change who reads an audit.
	AuditIDs []string `json:"auditIds,omitempty"`
	// PushingSessionID is the session that pushed the change, and so pulls anyway.
	PushingSessionID string `json:"pushingSessionId,omitempty"`
}

// notifyChange runs outside the write transaction, because NOTIFY inside it
// would serialize the commits of all companies. The write is already durable,
// so a failure is only logged.
func notifyChange(ctx context.Context, connection *gorm.DB, notice ChangeNotice) {
	if len(notice.AuditIDs) > maxAnnouncedAuditCount {
		notice.AuditIDs = nil
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), connectTimeout)
	defer cancel()
	payload, err := json.Marshal(notice)
	if err == nil {
		err = connection.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", ChangeChannel, string(payload)).Error
	}
	if err != nil {
		slog.WarnContext(ctx, "change notification failed", "companyId", notice.CompanyID, "error", err)
	}
}
