package datasync

import (
	"encoding/json"

	"github.com/google/uuid"

	"clausemark/server/api"
	"clausemark/server/internal/store/auditstore"
)

func (run *execution) addSnapshot(displaced api.Answer, isReviewed bool) error {
	id, err := uuid.NewV7()
	if err != nil {
		return err
	}
	answersJSON, err := json.Marshal([]api.Answer{displaced})
	if err != nil {
		return err
	}
	snapshot := &auditstore.Snapshot{
		ID: id.String(), AuditID: displaced.AuditID, QuestionID: displaced.QuestionID,
		AnswersJSON: string(answersJSON), CreatedBy: *displaced.UpdatedBy, CreatedAt: run.now,
	}
	if isReviewed {
		snapshot.ReviewedBy, snapshot.ReviewedAt = new(run.author.userID), new(run.now)
	}
	run.snapshots.putUnreported(snapshot)
	// Without a conflict, the author has seen the displaced answer.
	if run.hasConflict {
		run.snapshots.report(snapshot.ID)
	}
	return nil
}

type reviewSnapshot api.SnapshotReviewPayload

func (c reviewSnapshot) isValid() bool { return true }

func (c reviewSnapshot) getTarget() target {
	return target{kind: kindSnapshot, key: c.ID, auditID: c.AuditID}
}

func (c reviewSnapshot) apply(run *execution) error {
	if _, err := run.requireWritableAudit(c.AuditID); err != nil {
		return err
	}
	// A snapshot can be missing after a restore from backup. Its review then has
	// nothing to do, and a rejection could never be resolved by Retry.
	snapshot, err := run.snapshots.findInAudit(c.ID, c.AuditID)
	if err != nil || snapshot == nil || snapshot.ReviewedAt != nil {
		return err
	}
	snapshot.ReviewedBy, snapshot.ReviewedAt = new(run.author.userID), new(run.now)
	run.snapshots.put(snapshot)
	return nil
}
