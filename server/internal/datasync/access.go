package datasync

import (
	"slices"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/store/auditstore"
)

func canWrite(user author, record *auditstore.Audit) bool {
	return user.isPlanner() || slices.Contains(record.AuditorIds, user.userID)
}

// getAccess returns the access of user to auditID as of the changes applied so far.
func (b *batch) getAccess(user author, auditID string) (audit.Access, error) {
	record, err := b.audits.require(auditID, auditID)
	if err != nil {
		return audit.AccessNone, err
	}
	if canWrite(user, record) {
		return audit.AccessWrite, nil
	}
	if err := b.flush(); err != nil {
		return audit.AccessNone, err
	}
	return b.company.GetAccess(user.userID, user.role, auditID)
}

// requireMember returns the role of userID, who may have been removed since.
func (b *batch) requireMember(userID string) (role api.Role, err error) {
	if b.memberRoles == nil {
		if b.memberRoles, err = b.company.ListMemberRoles(); err != nil {
			return "", err
		}
	}
	role, isMember := b.memberRoles[userID]
	if !isMember {
		return "", errInvalidChange
	}
	return role, nil
}

// requireLiveAudit returns auditID if it is not cancelled.
func (b *batch) requireLiveAudit(auditID string) (*auditstore.Audit, error) {
	record, err := b.audits.require(auditID, auditID)
	if err == nil && record.Deleted {
		return nil, errAuditCancelled
	}
	return record, err
}

// requireWritableAudit is requireLiveAudit for a change that only a planner or
// an assigned auditor may make.
func (run *execution) requireWritableAudit(auditID string) (*auditstore.Audit, error) {
	record, err := run.requireLiveAudit(auditID)
	if err == nil && !canWrite(run.author, record) {
		return nil, errNotAssigned
	}
	return record, err
}

// requireOpenAudit is requireWritableAudit for a change to the audit's content.
// If the audit is closed, it keeps the change as a late change and rejects it.
func (run *execution) requireOpenAudit(auditID string) (*auditstore.Audit, error) {
	record, err := run.requireWritableAudit(auditID)
	if err == nil && record.ClosedAt != nil {
		return nil, run.rejectAsLate(auditID)
	}
	return record, err
}

// checkActionAccess rejects the change unless its author may edit a corrective
// action in auditID that ownerID owns.
func (run *execution) checkActionAccess(auditID, ownerID string) error {
	access, err := run.getAccess(run.author, auditID)
	switch {
	case err != nil:
		return err
	case !access.CanRead():
		return errNotAssigned
	case !access.CanEditAction(run.author.userID, ownerID):
		return errForbidden
	default:
		return nil
	}
}

// checkAccessToAllActions also rejects an author whose only access is as an owner.
func (run *execution) checkAccessToAllActions(auditID string) error {
	return run.checkActionAccess(auditID, "")
}
