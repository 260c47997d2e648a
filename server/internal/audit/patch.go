package audit

import (
	"slices"

	"clausemark/server/api"
)

// Patch summarizes the effect of a field patch.
type Patch struct {
	HasChanges bool
	// HasConflict reports a changed field whose current value is not the base
	// value that the author saw.
	HasConflict bool
}

// PatchAuditPlan applies the fields that only a planner may edit.
func PatchAuditPlan(audit *api.Audit, fields, base api.AuditFields) Patch {
	var patch Patch
	patchField(&patch, &audit.SystemID, fields.SystemID, base.SystemID)
	patchField(&patch, &audit.Title, fields.Title, base.Title)
	patchField(&patch, &audit.Site, fields.Site, base.Site)
	patchField(&patch, &audit.StartDate, fields.StartDate, base.StartDate)
	patchField(&patch, &audit.EndDate, fields.EndDate, base.EndDate)
	patchField(&patch, &audit.TemplateID, fields.TemplateID, base.TemplateID)
	patchField(&patch, &audit.LeadAuditorID, fields.LeadAuditorID, base.LeadAuditorID)
	patchValue(&patch, &audit.AuditorIds, fields.AuditorIds, base.AuditorIds, haveSameIDs)
	return patch
}

// PatchAuditText applies the fields that an assigned auditor may edit too.
func PatchAuditText(audit *api.Audit, fields, base api.AuditFields) Patch {
	var patch Patch
	patchField(&patch, &audit.Objectives, fields.Objectives, base.Objectives)
	patchField(&patch, &audit.Scope, fields.Scope, base.Scope)
	patchField(&patch, &audit.Criteria, fields.Criteria, base.Criteria)
	patchField(&patch, &audit.Participants, fields.Participants, base.Participants)
	patchField(&patch, &audit.Conclusion, fields.Conclusion, base.Conclusion)
	patchField(&patch, &audit.Disagreements, fields.Disagreements, base.Disagreements)
	return patch
}

// PatchAction applies fields to action, and records who completed and who
// verified it.
func PatchAction(action *api.CorrectiveAction, fields, base api.ActionFields, authorID string, editedAt api.Timestamp) Patch {
	var patch Patch
	patchField(&patch, &action.OwnerID, fields.OwnerID, base.OwnerID)
	patchField(&patch, &action.OwnerName, fields.OwnerName, base.OwnerName)
	patchField(&patch, &action.OwnerEmail, fields.OwnerEmail, base.OwnerEmail)
	patchField(&patch, &action.DueDate, fields.DueDate, base.DueDate)
	patchField(&patch, &action.Correction, fields.Correction, base.Correction)
	patchField(&patch, &action.RootCause, fields.RootCause, base.RootCause)
	patchField(&patch, &action.Action, fields.Action, base.Action)
	patchField(&patch, &action.Status, fields.Status, base.Status)

	action.UpdatedAt = max(action.UpdatedAt, editedAt)
	if action.Status == api.ActionStatusOpen {
		action.DoneBy, action.DoneAt = nil, nil
	} else if action.DoneAt == nil {
		action.DoneBy, action.DoneAt = &authorID, new(action.UpdatedAt)
	}
	if action.Status != api.ActionStatusVerified {
		action.VerifiedBy, action.VerifiedAt = nil, nil
	} else if action.VerifiedAt == nil {
		action.VerifiedBy, action.VerifiedAt = &authorID, new(action.UpdatedAt)
	}
	return patch
}

func patchField[Value comparable](patch *Patch, current, next, base *Value) {
	patchValue(patch, current, next, base, func(a, b Value) bool { return a == b })
}

func patchValue[Value any](patch *Patch, current, next, base *Value, isEqual func(a, b Value) bool) {
	if next == nil || isEqual(*next, *current) {
		return
	}
	patch.HasChanges = true
	if base == nil || !isEqual(*base, *current) {
		patch.HasConflict = true
	}
	*current = *next
}

func haveSameIDs(a, b []api.ID) bool {
	return slices.Equal(slices.Sorted(slices.Values(a)), slices.Sorted(slices.Values(b)))
}
