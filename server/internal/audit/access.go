package audit

// Access is a user's level of access to one audit. Each level includes the
// rights of the levels before it.
type Access int

const (
	// AccessNone hides the audit.
	AccessNone Access = iota
	// AccessActionOwner belongs to the owner of a corrective action, who reads
	// the audit and edits only that action.
	AccessActionOwner
	// AccessFollowUp belongs to an auditor of the next audit, who edits and
	// verifies every corrective action.
	AccessFollowUp
	// AccessWrite belongs to planners and assigned auditors.
	AccessWrite
)

// CanRead reports whether the user may read the audit's records and media.
func (a Access) CanRead() bool { return a != AccessNone }

// CanEditAction reports whether userID may edit a corrective action that
// ownerID owns, and its evidence.
func (a Access) CanEditAction(userID, ownerID string) bool {
	return a >= AccessFollowUp || (a == AccessActionOwner && userID == ownerID)
}
