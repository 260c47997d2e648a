package auditstore

import (
	"time"

	"clausemark/server/internal/store"
)

// snapshotTable inserts new snapshots as arrays, because a push can displace an
// answer with each of its changes.
type snapshotTable struct{ modelTable[*Snapshot] }

func (t snapshotTable) Save(tx *store.CompanyTx, snapshots []*Snapshot) error {
	// A review is the only edit, so an unreviewed snapshot is a new one.
	var unreviewed, reviewed []*Snapshot
	for _, snapshot := range snapshots {
		if snapshot.ReviewedAt == nil {
			unreviewed = append(unreviewed, snapshot)
		} else {
			reviewed = append(reviewed, snapshot)
		}
	}
	if len(reviewed) > 0 {
		if err := t.modelTable.Save(tx, reviewed); err != nil {
			return err
		}
	}
	if len(unreviewed) == 0 {
		return nil
	}
	return t.wrapError("write", insertSnapshots(tx, unreviewed))
}

func insertSnapshots(tx *store.CompanyTx, snapshots []*Snapshot) error {
	return tx.DB.Exec(`
		INSERT INTO snapshots (company_id, id, audit_id, question_id, answers_json, created_by, created_at, changed_at)
		SELECT ?::uuid, * FROM unnest(?::uuid[], ?::uuid[], ?::uuid[], ?::text[], ?::uuid[], ?::timestamptz[], ?::timestamptz[])`,
		tx.CompanyID,
		toColumnArray(snapshots, func(snapshot *Snapshot) uuidText { return uuidText(snapshot.ID) }),
		toColumnArray(snapshots, func(snapshot *Snapshot) uuidText { return uuidText(snapshot.AuditID) }),
		toColumnArray(snapshots, func(snapshot *Snapshot) uuidText { return uuidText(snapshot.QuestionID) }),
		toColumnArray(snapshots, func(snapshot *Snapshot) string { return snapshot.AnswersJSON }),
		toColumnArray(snapshots, func(snapshot *Snapshot) uuidText { return uuidText(snapshot.CreatedBy) }),
		toColumnArray(snapshots, func(snapshot *Snapshot) timestampText { return timestampText(snapshot.CreatedAt) }),
		toColumnArray(snapshots, func(*Snapshot) time.Time { return tx.NextStamp() }),
	).Error
}
