package datasync

import (
	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/store/auditstore"
)

type saveSystem api.SystemPayload

func (c saveSystem) isValid() bool { return audit.HasText(c.Name) }

func (c saveSystem) getTarget() target { return target{kind: kindSystem, key: c.ID} }

func (c saveSystem) apply(run *execution) error {
	if !run.author.isPlanner() {
		return errForbidden
	}
	current, err := run.systems.find(c.ID)
	if err != nil {
		return err
	}
	if current != nil && current.Deleted {
		return errNotFound
	}
	run.systems.put(&auditstore.System{ID: c.ID, Name: c.Name, Category: c.Category})
	return nil
}

func (run *execution) deleteSystem(systemID string) error {
	system, err := run.systems.require(systemID, "")
	if err != nil || system.Deleted {
		return err
	}
	if err := run.rejectIf(run.company.IsSystemInUse, systemID, errInUse); err != nil {
		return err
	}
	system.Deleted = true
	run.systems.put(system)
	return nil
}
