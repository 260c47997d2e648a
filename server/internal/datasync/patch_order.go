package datasync

import (
	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/store/auditstore"
)

// patchTiming places a field patch in time. Comparing values is not enough: a
// colleague may have set a field to its base value again since baseAt.
type patchTiming struct {
	recordID  string
	fields    any
	baseAt    *api.Timestamp
	updatedAt api.Timestamp
}

func isValidOptionalTime(value *api.Timestamp) bool {
	return value == nil || audit.IsValidTimestamp(*value)
}

// applyPatch tells save whether another device patched the same field after the
// author saw its base value. It records an accepted patch, also one that changed
// nothing, so that an older patch cannot overwrite it.
func (run *execution) applyPatch(patch patchTiming, save func(hasNewerEdit bool) error) error {
	edit := auditstore.FieldEdit{RecordID: patch.recordID, ClientID: run.author.clientID, Fields: patch.fields}
	hasNewerEdit := false
	if patch.baseAt != nil {
		var err error
		if hasNewerEdit, err = run.company.HasFieldEditAfter(edit, *patch.baseAt); err != nil {
			return err
		}
	}
	if err := save(hasNewerEdit); err != nil {
		return err
	}
	return run.company.RecordFieldEdit(edit, run.author.clampTime(patch.updatedAt))
}
