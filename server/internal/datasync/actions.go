package datasync

import (
	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/outbox"
	"clausemark/server/internal/pointers"
	"clausemark/server/internal/store/auditstore"
)

type saveAction api.ActionPayload

func (c saveAction) isValid() bool {
	return isValidOptionalTime(c.BaseAt) && audit.IsValidTimestamp(c.UpdatedAt)
}

func (c saveAction) getTarget() target {
	return target{kind: kindAction, key: c.ID, auditID: c.AuditID}
}

func (c saveAction) apply(run *execution) error {
	if c.Base == nil {
		return c.save(run, false)
	}
	timing := patchTiming{recordID: c.ID, fields: c.Fields, baseAt: c.BaseAt, updatedAt: c.UpdatedAt}
	return run.applyPatch(timing, func(hasNewerEdit bool) error { return c.save(run, hasNewerEdit) })
}

func (c saveAction) save(run *execution, hasNewerEdit bool) error {
	stored, err := run.actions.findInAudit(c.ID, c.AuditID)
	if err != nil {
		return err
	}
	if err := run.checkActionAccess(c.AuditID, pointers.GetOrZero(stored).OwnerID); err != nil {
		return err
	}
	if _, err := run.requireLiveAudit(c.AuditID); err != nil {
		return err
	}
	if _, err := run.findings.require(c.FindingID, c.AuditID); err != nil {
		return err
	}

	editedAt := run.author.clampTime(c.UpdatedAt)
	current := api.CorrectiveAction{
		ID: c.ID, AuditID: c.AuditID, FindingID: c.FindingID, Status: api.ActionStatusOpen,
		CreatedBy: run.author.userID, CreatedAt: editedAt,
	}
	if stored != nil {
		current = api.CorrectiveAction(*stored)
	}
	edited := current
	patch := audit.PatchAction(&edited, c.Fields, pointers.GetOrZero(c.Base), run.author.userID, editedAt)

	switch {
	case current.Deleted || (stored == nil && c.Base != nil):
		return errNotFound
	case stored != nil && patch.HasConflict, patch.HasChanges && hasNewerEdit:
		return errEditedElsewhere
	case current.FindingID != c.FindingID || !audit.IsValidAction(edited):
		return errInvalidChange
	case !patch.HasChanges:
		return nil
	case current.Status == api.ActionStatusVerified && edited.Status == api.ActionStatusVerified:
		return errActionVerified
	}
	if (current.Status == api.ActionStatusVerified) != (edited.Status == api.ActionStatusVerified) {
		if err := run.checkAccessToAllActions(c.AuditID); err != nil {
			return err
		}
	}
	if err := run.assignAction(current, edited); err != nil {
		return err
	}
	run.actions.put((*auditstore.Action)(&edited))
	return nil
}

// assignAction gives a new owner the audit's records and a mail.
func (run *execution) assignAction(before, after api.CorrectiveAction) error {
	if after.OwnerID == before.OwnerID && (after.OwnerID != "" || after.OwnerEmail == before.OwnerEmail) {
		return nil
	}
	if after.OwnerID != "" {
		role, err := run.requireMember(after.OwnerID)
		if err != nil {
			return err
		}
		access, err := run.getAccess(author{userID: after.OwnerID, role: role}, after.AuditID)
		if err != nil {
			return err
		}
		if !access.CanRead() {
			run.auditsToRestamp.add(after.AuditID)
		}
	}
	if after.OwnerID != run.author.userID {
		run.mail[outbox.Entry{Kind: outbox.KindActionAssigned, CompanyID: run.company.ID, SubjectID: after.ID}] = true
	}
	return nil
}

func (run *execution) deleteAction(actionID, auditID string) error {
	if err := run.checkAccessToAllActions(auditID); err != nil {
		return err
	}
	action, err := run.actions.require(actionID, auditID)
	if err != nil {
		return err
	}
	action.Deleted, action.UpdatedAt = true, run.now
	run.actions.put(action)
	return nil
}
