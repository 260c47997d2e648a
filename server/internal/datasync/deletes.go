package datasync

import (
	"github.com/oapi-codegen/runtime"

	"clausemark/server/api"
	"clausemark/server/internal/pointers"
)

// deleteRecord writes a permanent tombstone. For a template, key is the id that
// its versions share.
type deleteRecord target

func decodeDelete(properties map[string]any) (command, error) {
	var change api.DeleteChange
	err := runtime.BindJSONValue(properties, &change)
	return deleteRecord{kind: recordKind(change.Entity), key: change.EntityID, auditID: pointers.GetOrZero(change.Payload.AuditID)}, err
}

func (c deleteRecord) isValid() bool {
	switch c.kind {
	case kindSystem, kindTemplate:
		return c.auditID == ""
	case kindAudit:
		return c.auditID == c.key
	default:
		return c.auditID != ""
	}
}

func (c deleteRecord) getTarget() target { return target(c) }

func (c deleteRecord) apply(run *execution) error {
	needsPlanner := c.kind == kindSystem || c.kind == kindTemplate || c.kind == kindAudit
	if needsPlanner && !run.author.isPlanner() {
		return errForbidden
	}
	switch c.kind {
	case kindSystem:
		return run.deleteSystem(c.key)
	case kindTemplate:
		return run.deleteTemplate(c.key)
	case kindAudit:
		return run.cancelAudit(c.key)
	case kindFinding:
		return run.deleteFinding(c.key, c.auditID)
	case kindEvidence:
		return run.deleteEvidence(c.key, c.auditID)
	case kindSignature:
		return run.deleteSignature(c.key, c.auditID)
	case kindAction:
		return run.deleteAction(c.key, c.auditID)
	default:
		return errInvalidChange
	}
}
