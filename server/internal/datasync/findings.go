package datasync

import (
	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/pointers"
	"clausemark/server/internal/store/auditstore"
)

type saveFinding api.FindingPayload

func (c saveFinding) isValid() bool {
	return audit.HasText(c.Description) && audit.IsValidTimestamp(c.UpdatedAt)
}

func (c saveFinding) getTarget() target {
	return target{kind: kindFinding, key: c.ID, auditID: c.AuditID}
}

func (c saveFinding) apply(run *execution) error {
	record, err := run.requireOpenAudit(c.AuditID)
	if err != nil {
		return err
	}
	finding, err := run.findings.findInAudit(c.ID, c.AuditID)
	if err != nil {
		return err
	}
	revision := api.FindingRevision{
		ID: c.RevisionID, Description: c.Description, Severity: c.Severity,
		CreatedBy: run.author.userID, CreatedAt: run.author.clampTime(c.UpdatedAt),
	}
	if finding == nil {
		if err := run.checkQuestionAndStart(record, c.QuestionID, c.UpdatedAt); err != nil {
			return err
		}
		finding = &auditstore.Finding{
			ID: c.ID, AuditID: c.AuditID, QuestionID: c.QuestionID, CreatedBy: revision.CreatedBy, CreatedAt: revision.CreatedAt,
		}
	}
	if audit.HasNewerFindingSave((*api.Finding)(finding), c.RevisionID, c.UpdatedAt) {
		revision.ID = run.change.id
	}
	if pointers.GetOrZero(finding.QuestionID) != pointers.GetOrZero(c.QuestionID) || !audit.ReviseFinding((*api.Finding)(finding), revision) {
		return errInvalidChange
	}
	run.findings.put(finding)
	return nil
}

func (run *execution) deleteFinding(findingID, auditID string) error {
	if _, err := run.requireOpenAudit(auditID); err != nil {
		return err
	}
	finding, err := run.findings.require(findingID, auditID)
	if err != nil {
		return err
	}
	finding.Deleted = true
	run.findings.put(finding)
	return nil
}
