package auditstore

import (
	"database/sql"

	"clausemark/server/api"
)

// TemplateSummary describes a template version without its questions.
type TemplateSummary struct {
	VersionID string
	Version   int
	Deleted   bool
}

// ListTemplateVersions returns the versions of templateID, the newest first.
func (c Company) ListTemplateVersions(templateID string) ([]TemplateSummary, error) {
	var versions []TemplateSummary
	err := c.selectFrom(Templates.name).Select("version_id, version, deleted").
		Where("id = ?", templateID).Order("version DESC").Find(&versions).Error
	return versions, err
}

// ListAuditsOfTemplate returns the live audits of templateID, with only the
// fields that decide previousAuditId.
func (c Company) ListAuditsOfTemplate(templateID string) ([]api.Audit, error) {
	var records api.Records
	query := c.selectFrom(Audits.name).Select("id, template_id, site, start_date, closed_at, previous_audit_id").
		Where("template_id = ? AND NOT deleted", templateID)
	err := Audits.appendRows(query, &records)
	return records.Audits, err
}

// ReadAuditContent returns the answers, findings, evidence and signatures of auditID.
func (c Company) ReadAuditContent(auditID string) (api.Records, error) {
	var records api.Records
	for _, table := range []syncedTable{Answers, Findings, Evidences, Signatures} {
		query := c.selectFrom(table.getLayout().name).Where("audit_id = ?", auditID)
		if err := table.appendRows(query, &records); err != nil {
			return api.Records{}, err
		}
	}
	return records, nil
}

// FilterAuditsWithToDo returns those of auditIDs that have a question to do.
func (c Company) FilterAuditsWithToDo(auditIDs []string) ([]string, error) {
	var filtered []string
	err := c.DB.Raw(`
		SELECT audit.id FROM unnest(?::uuid[]) AS audit (id), LATERAL (
			SELECT FROM answers WHERE audit_id = audit.id AND company_id = ? AND result = 'none' LIMIT 1
		) AS to_do`, toUUIDArray(auditIDs), c.ID).Find(&filtered).Error
	return filtered, err
}

// HasWork reports whether auditID has a saved answer or a live finding,
// evidence or signature.
func (c Company) HasWork(auditID string) (bool, error) {
	return c.hasRows(`
		SELECT FROM answers WHERE company_id = @company AND audit_id = @id AND rev > 0
		UNION ALL SELECT FROM findings WHERE company_id = @company AND audit_id = @id AND NOT deleted
		UNION ALL SELECT FROM evidence WHERE company_id = @company AND audit_id = @id AND NOT deleted
		UNION ALL SELECT FROM signatures WHERE company_id = @company AND audit_id = @id AND NOT deleted`, auditID)
}

// IsSystemInUse reports whether a live audit belongs to systemID.
func (c Company) IsSystemInUse(systemID string) (bool, error) {
	return c.hasRows("SELECT FROM audits WHERE company_id = @company AND system_id = @id AND NOT deleted", systemID)
}

// IsTemplateInUse reports whether a live audit uses templateID.
func (c Company) IsTemplateInUse(templateID string) (bool, error) {
	return c.hasRows("SELECT FROM audits WHERE company_id = @company AND template_id = @id AND NOT deleted", templateID)
}

func (c Company) hasRows(query, id string) (bool, error) {
	var exists bool
	err := c.DB.Raw("SELECT EXISTS ("+query+")", sql.Named("company", c.ID), sql.Named("id", id)).Find(&exists).Error
	return exists, err
}

// ListMemberRoles returns the role of each present or removed member, by user id.
func (c Company) ListMemberRoles() (map[string]api.Role, error) {
	var memberships []struct {
		UserID string
		Role   api.Role
	}
	err := c.selectFrom(members.name).Select("user_id, role").Find(&memberships).Error
	roles := make(map[string]api.Role, len(memberships))
	for _, membership := range memberships {
		roles[membership.UserID] = membership.Role
	}
	return roles, err
}
