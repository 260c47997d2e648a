package datasync

import (
	"reflect"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/pointers"
	"clausemark/server/internal/store/auditstore"
)

type saveEvidence api.EvidencePayload

func (c saveEvidence) isValid() bool {
	return audit.IsValidTimestamp(c.UpdatedAt) && audit.IsValidEvidence(api.EvidencePayload(c))
}

func (c saveEvidence) getTarget() target {
	return target{kind: kindEvidence, key: c.ID, auditID: c.AuditID}
}

func (c saveEvidence) apply(run *execution) error {
	record, err := run.requireEvidenceAccess(c.AuditID, c.ActionID)
	if err != nil {
		return err
	}
	evidence, err := run.evidence.findInAudit(c.ID, c.AuditID)
	if err != nil {
		return err
	}
	if c.FindingID != nil {
		if _, err := run.findings.require(*c.FindingID, c.AuditID); err != nil {
			return err
		}
	}
	if evidence == nil {
		if evidence, err = c.create(run, record); err != nil {
			return err
		}
	}
	revision := api.EvidenceRevision{
		ID: c.RevisionID, Text: c.Text, Caption: c.Caption, FindingID: c.FindingID,
		CreatedBy: run.author.userID, CreatedAt: run.author.clampTime(c.UpdatedAt),
	}
	if audit.HasNewerEvidenceSave((*api.Evidence)(evidence), c.RevisionID, c.UpdatedAt) {
		revision.ID = run.change.id
	}
	if !c.keepsImmutableFields(evidence) || !audit.ReviseEvidence((*api.Evidence)(evidence), revision) {
		return errInvalidChange
	}
	run.evidence.put(evidence)
	return nil
}

// create returns new evidence that has no revision yet.
func (c saveEvidence) create(run *execution, record *auditstore.Audit) (*auditstore.Evidence, error) {
	if c.AnnotatedOf != nil {
		original, err := run.evidence.require(*c.AnnotatedOf, c.AuditID)
		if err != nil {
			return nil, err
		}
		// An annotated copy is shown in place of its original, so evidence of an
		// action must not replace a photo that the content hash covers.
		if original.Kind != api.EvidenceKindPhoto || pointers.GetOrZero(original.ActionID) != pointers.GetOrZero(c.ActionID) {
			return nil, errInvalidChange
		}
	}
	if err := run.checkQuestionAndStart(record, c.QuestionID, c.UpdatedAt); err != nil {
		return nil, err
	}
	remoteKey, err := run.adoptLateFile(record, c)
	return &auditstore.Evidence{
		ID: c.ID, AuditID: c.AuditID, QuestionID: c.QuestionID, ActionID: c.ActionID, Kind: c.Kind,
		AnnotatedOf: c.AnnotatedOf, DurationSec: c.DurationSec, File: c.File, RemoteKey: remoteKey,
		CreatedBy: run.author.userID, CreatedAt: run.author.clampTime(c.UpdatedAt),
	}, err
}

func (c saveEvidence) keepsImmutableFields(evidence *auditstore.Evidence) bool {
	return reflect.DeepEqual(
		[]any{c.Kind, c.QuestionID, c.ActionID, c.AnnotatedOf, c.DurationSec, c.File},
		[]any{evidence.Kind, evidence.QuestionID, evidence.ActionID, evidence.AnnotatedOf, evidence.DurationSec, evidence.File},
	)
}

// requireEvidenceAccess returns auditID if the author may edit its evidence.
// Evidence of a corrective action follows that action's rules, also after Close.
func (run *execution) requireEvidenceAccess(auditID string, actionID *string) (*auditstore.Audit, error) {
	if actionID == nil {
		return run.requireOpenAudit(auditID)
	}
	action, err := run.actions.require(*actionID, auditID)
	if err != nil {
		return nil, err
	}
	if err := run.checkActionAccess(auditID, action.OwnerID); err != nil {
		return nil, err
	}
	if action.Status == api.ActionStatusVerified {
		return nil, errActionVerified
	}
	return run.requireLiveAudit(auditID)
}

func (run *execution) deleteEvidence(evidenceID, auditID string) error {
	// Missing evidence may be in a late change, so its delete can be late too.
	evidence, err := run.evidence.findInAudit(evidenceID, auditID)
	if err != nil {
		return err
	}
	if _, err := run.requireEvidenceAccess(auditID, pointers.GetOrZero(evidence).ActionID); err != nil {
		return err
	}
	if evidence == nil {
		return errNotFound
	}
	evidence.Deleted = true
	run.evidence.put(evidence)
	return nil
}
