package datasync

import "clausemark/server/api"

// A command is the typed payload of a change.
type command interface {
	// isValid checks what the schema cannot express and the database need not know.
	isValid() bool
	getTarget() target
	// apply decides the change and edits the batch. It returns a rejection before
	// it edits any record; any other error fails the whole push.
	apply(run *execution) error
}

// target is the record that a command names.
type target struct {
	kind recordKind
	key  string
	// auditID is empty for a system or a template.
	auditID string
}

// recordKind names a synced table. The values are the contract's entities.
type recordKind string

const (
	kindSystem     recordKind = "system"
	kindTemplate   recordKind = "template"
	kindAudit      recordKind = "audit"
	kindAnswer     recordKind = "answer"
	kindFinding    recordKind = "finding"
	kindAction     recordKind = "action"
	kindEvidence   recordKind = "evidence"
	kindSignature  recordKind = "signature"
	kindSnapshot   recordKind = "snapshot"
	kindLateChange recordKind = "lateChange"
)

// execution is the context in which one change is applied.
type execution struct {
	*batch
	change change
	author author
	// hasConflict is set by an answer that met a concurrent edit.
	hasConflict bool
}

// author is the origin of a change. It comes from the request, never from a payload.
type author struct {
	userID     string
	role       api.Role
	clientID   string
	receivedAt api.Timestamp
}

func (a author) isPlanner() bool { return a.role == api.RolePlanner }

// clampTime keeps a device with a fast clock from storing a time in the future.
func (a author) clampTime(deviceTime api.Timestamp) api.Timestamp {
	return min(deviceTime, a.receivedAt)
}

// rejection refuses one change and lets the rest of the push continue.
type rejection api.RejectionReason

func (r rejection) Error() string { return "change rejected: " + string(r) }

const (
	errInvalidChange   = rejection(api.RejectionReasonInvalidChange)
	errForbidden       = rejection(api.RejectionReasonForbidden)
	errNotAssigned     = rejection(api.RejectionReasonNotAssigned)
	errNotFound        = rejection(api.RejectionReasonNotFound)
	errEditedElsewhere = rejection(api.RejectionReasonEditedElsewhere)
	errQuestionChanged = rejection(api.RejectionReasonQuestionChanged)
	errAuditClosed     = rejection(api.RejectionReasonAuditClosed)
	errAuditCancelled  = rejection(api.RejectionReasonAuditCancelled)
	errAuditStarted    = rejection(api.RejectionReasonAuditStarted)
	errAuditHasWork    = rejection(api.RejectionReasonAuditHasWork)
	errActionVerified  = rejection(api.RejectionReasonActionVerified)
	errInUse           = rejection(api.RejectionReasonInUse)
)
