package auditstore

import (
	"gorm.io/gorm"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
)

// selectGrants is the one definition of who may read which audit. It selects a
// row (audit_id, access) for each reason that the user has.
func (c Company) selectGrants(userID string, role api.Role) *gorm.DB {
	grants := c.DB.Raw("SELECT id AS audit_id, ?::integer AS access FROM audits WHERE company_id = ?", audit.AccessWrite, c.ID)
	if role != api.RolePlanner {
		grants = c.DB.Raw(`
			SELECT id AS audit_id, CAST(@write AS integer) AS access FROM audits
			WHERE company_id = @company AND jsonb_exists(auditor_ids, @user)
			UNION ALL
			SELECT previous_audit_id, CAST(@followUp AS integer) FROM audits
			WHERE company_id = @company AND jsonb_exists(auditor_ids, @user) AND previous_audit_id IS NOT NULL
			UNION ALL
			SELECT audit_id, CAST(@actionOwner AS integer) FROM corrective_actions
			WHERE company_id = @company AND owner_id = @user AND NOT deleted`,
			map[string]any{
				"company": c.ID, "user": userID,
				"write": audit.AccessWrite, "followUp": audit.AccessFollowUp, "actionOwner": audit.AccessActionOwner,
			})
	}
	return c.DB.Table("(?) AS grants", grants)
}

// ListVisibleAuditIDs returns the audits that the user may read, sorted.
func (c Company) ListVisibleAuditIDs(userID string, role api.Role) ([]string, error) {
	auditIDs := []string{}
	err := c.selectGrants(userID, role).Distinct().Order("audit_id").Pluck("audit_id", &auditIDs).Error
	return auditIDs, err
}

// GetAccess returns the user's access to auditID, which must be a UUID. It is
// audit.AccessNone for an audit that does not exist.
func (c Company) GetAccess(userID string, role api.Role, auditID string) (audit.Access, error) {
	var level int
	err := c.selectGrants(userID, role).Select("coalesce(max(access), 0)").Where("audit_id = ?", auditID).Find(&level).Error
	return audit.Access(level), err
}
