package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
)

const (
	earlyPatchTime = "2020-01-01T09:00:00.000Z"
	latePatchTime  = "2020-01-01T10:00:00.000Z"
)

func withPatchTime(change object, time string) object {
	return change.with(object{"payload": change["payload"].(object).with(object{"baseAt": time, "updatedAt": time})})
}

func TestAnOlderPatchDoesNotOverwriteOneThatChangedNothing(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(withPatchTime(f.editAudit("scope", "Warehouse", ""), latePatchTime))

	f.second.requireRejected(api.RejectionReasonEditedElsewhere, withPatchTime(f.editAudit("scope", "", "Warehouse"), earlyPatchTime))
}

func TestAnOlderActionPatchDoesNotOverwriteARestoredValue(t *testing.T) {
	f := newFixture(t)
	action := f.addAction(nil)
	f.lead.apply(withPatchTime(editAction(action, "status", "open", "done"), latePatchTime),
		withPatchTime(editAction(action, "status", "done", "open"), latePatchTime))

	f.second.requireRejected(api.RejectionReasonEditedElsewhere, withPatchTime(editAction(action, "status", "open", "done"), earlyPatchTime))
}

func TestAnOlderPatchOfAnotherFieldApplies(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(withPatchTime(f.editAudit("scope", "", "Warehouse"), latePatchTime))

	f.second.apply(withPatchTime(f.editAudit("criteria", "", "ISO 9001"), earlyPatchTime))

	require.Equal(t, "ISO 9001", f.readAudit().Criteria)
}

func TestAPatchWithAnImpossibleTimeIsInvalid(t *testing.T) {
	f := newFixture(t)

	f.lead.requireRejected(api.RejectionReasonInvalidChange, withPatchTime(f.editAudit("scope", "", "Warehouse"), "2020-13-45T09:00:00.000Z"))
}
