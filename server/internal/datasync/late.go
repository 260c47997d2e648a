package datasync

import (
	"encoding/json"

	"clausemark/server/api"
	"clausemark/server/internal/store/auditstore"
)

// rejectAsLate keeps the running change, which arrived after auditID closed, for
// a planner to apply. It returns errAuditClosed unless the database fails.
func (run *execution) rejectAsLate(auditID string) error {
	if evidence, isEvidence := run.change.command.(saveEvidence); isEvidence && evidence.File != nil {
		if err := run.addLateFile(evidence); err != nil {
			return err
		}
	}
	changeJSON, err := run.change.encodeKnownFields()
	if err != nil {
		return err
	}
	run.lateChanges.put(&auditstore.LateChange{
		ID: run.change.id, AuditID: auditID, ChangeJSON: string(changeJSON),
		CreatedBy: run.author.userID, ClientID: run.author.clientID, ReceivedAt: run.author.receivedAt,
	})
	return errAuditClosed
}

// encodeKnownFields returns a valid change without the properties that the
// contract does not name. Their size and nesting have no limit, and every
// reader of the audit receives a late change.
func (c change) encodeKnownFields() ([]byte, error) {
	var payload any = c.command
	if target, isDelete := c.command.(deleteRecord); isDelete {
		payload = api.DeletePayload{AuditID: &target.auditID}
	}
	return json.Marshal(map[string]any{
		"id": c.id, "entity": c.properties["entity"], "entityId": c.properties["entityId"], "op": c.properties["op"], "payload": payload,
	})
}

// addLateFile lets the device upload the file of evidence that has no record.
func (run *execution) addLateFile(evidence saveEvidence) error {
	existing, err := run.evidence.find(evidence.ID)
	if err != nil || existing != nil {
		return err
	}
	return run.company.AddLateEvidenceFile(evidence.ID, evidence.AuditID, run.author.userID, *evidence.File)
}

// adoptLateFile returns the remote key of a file that was uploaded while new
// evidence was a late change, or nil.
func (run *execution) adoptLateFile(record *auditstore.Audit, evidence saveEvidence) (*string, error) {
	if len(record.Reopenings) == 0 || evidence.File == nil {
		return nil, nil
	}
	return run.company.TakeLateEvidenceFile(evidence.ID, evidence.AuditID, evidence.File.Sha256)
}

type applyLateChange api.LateChangeApplyPayload

func (c applyLateChange) isValid() bool { return true }

func (c applyLateChange) getTarget() target {
	return target{kind: kindLateChange, key: c.ID, auditID: c.AuditID}
}

func (c applyLateChange) apply(run *execution) error {
	if !run.author.isPlanner() {
		return errForbidden
	}
	record, err := run.requireWritableAudit(c.AuditID)
	if err != nil {
		return err
	}
	late, err := run.lateChanges.require(c.ID, c.AuditID)
	if err != nil || late.AppliedAt != nil {
		return err
	}
	if record.ClosedAt != nil {
		return errAuditClosed
	}
	change := run.decoder.decode([]byte(late.ChangeJSON))
	if change.command == nil {
		return errInvalidChange
	}

	// The change keeps its author and its time. It runs with the planner's
	// rights, because the author may have been unassigned since.
	lateAuthor := author{userID: late.CreatedBy, role: run.author.role, clientID: late.ClientID, receivedAt: late.ReceivedAt}
	if err := change.command.apply(&execution{batch: run.batch, change: change, author: lateAuthor}); err != nil {
		return err
	}
	late.AppliedAt = new(run.now)
	run.lateChanges.put(late)
	return nil
}
