package auditstore

import (
	"time"

	"clausemark/server/internal/store"
)

// snapshotTable binds its columns as arrays, because a push can displace an
// answer with each of its changes.
type snapshotTable struct{ modelTable[*Snapshot] }

func (t snapshotTable) Save(tx *store.CompanyTx, snapshots []*Snapshot) error {
	err := tx.DB.Exec(`
		INSERT INTO snapshots (
			company_id, id, audit_id, question_id, answers_json, created_by, created_at, reviewed_by, reviewed_at, changed_at)
		SELECT ?::uuid, * FROM unnest(
			?::text[]::uuid[], ?::text[]::uuid[], ?::text[]::uuid[], ?::text[], ?::text[]::uuid[], ?::text[]::timestamptz[],
			?::text[]::uuid[], ?::text[]::timestamptz[], ?::timestamptz[])
		ON CONFLICT (company_id, id) DO UPDATE SET
			reviewed_by = excluded.reviewed_by, reviewed_at = excluded.reviewed_at, changed_at = excluded.changed_at`,
		tx.CompanyID,
		toColumnArray(snapshots, func(snapshot *Snapshot) string { return snapshot.ID }),
		toColumnArray(snapshots, func(snapshot *Snapshot) string { return snapshot.AuditID }),
		toColumnArray(snapshots, func(snapshot *Snapshot) string { return snapshot.QuestionID }),
		toColumnArray(snapshots, func(snapshot *Snapshot) string { return snapshot.AnswersJSON }),
		toColumnArray(snapshots, func(snapshot *Snapshot) string { return snapshot.CreatedBy }),
		toColumnArray(snapshots, func(snapshot *Snapshot) string { return snapshot.CreatedAt }),
		toColumnArray(snapshots, func(snapshot *Snapshot) *string { return snapshot.ReviewedBy }),
		toColumnArray(snapshots, func(snapshot *Snapshot) *string { return snapshot.ReviewedAt }),
		toColumnArray(snapshots, func(*Snapshot) time.Time { return tx.NextStamp() }),
	).Error
	return t.wrapError("write", err)
}
