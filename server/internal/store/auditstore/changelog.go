package auditstore

import (
	"clausemark/server/api"
	"clausemark/server/internal/store"
)

// LogEntry is the outcome of one pushed change.
type LogEntry struct {
	ID       string
	AuthorID string
	Status   api.ChangeResultStatus
	// Reason is empty unless the change was rejected.
	Reason api.RejectionReason
	// Payload is the change as it arrived. FindLogEntries does not read it.
	Payload []byte
}

// FindLogEntries returns the entries that exist among changeIDs.
func (c Company) FindLogEntries(changeIDs []string) ([]LogEntry, error) {
	var entries []LogEntry
	// The LIMIT forces one index lookup per id, whatever the statistics say.
	err := c.DB.Raw(`
		SELECT entry.* FROM unnest(?::uuid[]) AS change (id), LATERAL (
			SELECT id, author_id, status, reason FROM change_log WHERE id = change.id AND company_id = ? LIMIT 1
		) AS entry`, toUUIDArray(changeIDs), c.ID).Find(&entries).Error
	return entries, err
}

// AppendToLog stores entries, which the local database clientID pushed.
func AppendToLog(tx *store.CompanyTx, clientID string, entries []LogEntry) error {
	return tx.DB.Exec(`
		INSERT INTO change_log (company_id, client_id, received_at, id, author_id, status, reason, payload)
		SELECT ?::uuid, ?::uuid, ?::timestamptz, * FROM unnest(?::uuid[], ?::uuid[], ?::text[], ?::text[], ?::bytea[])`,
		tx.CompanyID, clientID, tx.Now,
		toColumnArray(entries, func(entry LogEntry) uuidText { return uuidText(entry.ID) }),
		toColumnArray(entries, func(entry LogEntry) uuidText { return uuidText(entry.AuthorID) }),
		toColumnArray(entries, func(entry LogEntry) string { return string(entry.Status) }),
		toColumnArray(entries, func(entry LogEntry) string { return string(entry.Reason) }),
		toColumnArray(entries, func(entry LogEntry) []byte { return entry.Payload }),
	).Error
}
