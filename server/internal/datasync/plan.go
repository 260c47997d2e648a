package datasync

import (
	"slices"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/outbox"
	"clausemark/server/internal/pointers"
	"clausemark/server/internal/store/auditstore"
)

type saveAudit api.AuditPayload

// isValid leaves the checks to apply, because they depend on the merged fields.
func (c saveAudit) isValid() bool {
	return isValidOptionalTime(c.BaseAt) && isValidOptionalTime(c.UpdatedAt)
}

func (c saveAudit) getTarget() target { return target{kind: kindAudit, key: c.ID, auditID: c.ID} }

func (c saveAudit) apply(run *execution) error {
	current, err := run.audits.find(c.ID)
	if err != nil {
		return err
	}
	if current == nil && c.Base == nil {
		return c.create(run)
	}

	timing := patchTiming{recordID: c.ID, fields: c.Fields, baseAt: c.BaseAt, updatedAt: run.author.receivedAt}
	if c.UpdatedAt != nil {
		timing.updatedAt = *c.UpdatedAt
	}
	return run.applyPatch(timing, func(hasNewerEdit bool) error { return c.edit(run, hasNewerEdit) })
}

func (c saveAudit) create(run *execution) error {
	if !run.author.isPlanner() {
		return errForbidden
	}
	created := api.Audit{ID: c.ID, Status: api.AuditStatusPlanned, Reopenings: []api.Reopening{}, CreatedBy: run.author.userID}
	audit.PatchAuditPlan(&created, c.Fields, api.AuditFields{})
	audit.PatchAuditText(&created, c.Fields, api.AuditFields{})
	return run.savePlan(api.Audit{}, created)
}

func (c saveAudit) edit(run *execution, hasNewerEdit bool) error {
	current, err := run.requireWritableAudit(c.ID)
	if err != nil {
		return err
	}
	edited := api.Audit(*current)
	plan := audit.PatchAuditPlan(&edited, c.Fields, pointers.GetOrZero(c.Base))
	text := audit.PatchAuditText(&edited, c.Fields, pointers.GetOrZero(c.Base))

	switch {
	case !plan.HasChanges && !text.HasChanges:
		return nil
	case plan.HasChanges && !run.author.isPlanner():
		return errForbidden
	case current.ClosedAt != nil && text.HasChanges:
		return run.rejectAsLate(c.ID)
	case current.ClosedAt != nil:
		return errAuditClosed
	case plan.HasConflict || text.HasConflict || hasNewerEdit:
		return errEditedElsewhere
	case current.StartedAt != nil && edited.TemplateID != current.TemplateID:
		return errAuditStarted
	case plan.HasChanges:
		return run.savePlan(api.Audit(*current), edited)
	default:
		run.putAudit((*auditstore.Audit)(&edited))
		return nil
	}
}

// savePlan stores an audit whose plan fields changed. before is the zero value
// for a new audit.
func (run *execution) savePlan(before, after api.Audit) error {
	if !audit.IsValidPlan(after) {
		return errInvalidChange
	}
	if err := run.checkPlanReferences(after); err != nil {
		return err
	}
	run.putAudit((*auditstore.Audit)(&after))
	run.templatesToRelink.add(after.TemplateID)

	for _, auditorID := range after.AuditorIds {
		if slices.Contains(before.AuditorIds, auditorID) {
			continue
		}
		// Every row of a new audit is newer than any cursor.
		if before.ID != "" {
			run.auditsToRestamp.add(after.ID)
		}
		if after.PreviousAuditID != nil {
			run.auditsToRestamp.add(*after.PreviousAuditID)
		}
		if auditorID != run.author.userID {
			run.mail[outbox.Entry{Kind: outbox.KindAuditAssigned, CompanyID: run.company.ID, UserID: auditorID, SubjectID: after.ID}] = true
		}
	}
	return nil
}

func (run *execution) checkPlanReferences(plan api.Audit) error {
	for _, auditorID := range plan.AuditorIds {
		if _, err := run.requireMember(auditorID); err != nil {
			return err
		}
	}
	system, err := run.systems.require(plan.SystemID, "")
	if err != nil {
		return err
	}
	versions, err := run.listTemplateVersions(plan.TemplateID)
	if err != nil {
		return err
	}
	if system.Deleted || len(versions) == 0 || versions[0].Deleted {
		return errNotFound
	}
	return nil
}

func (run *execution) cancelAudit(auditID string) error {
	record, err := run.audits.require(auditID, auditID)
	if err != nil || record.Deleted {
		return err
	}
	if err := run.rejectIf(run.company.HasWork, auditID, errAuditHasWork); err != nil {
		return err
	}
	// A cancelled audit gives its auditors no access to the previous one.
	record.Deleted, record.PreviousAuditID = true, nil
	run.putAudit(record)
	return nil
}
