package datasync

import (
	"reflect"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/store/auditstore"
)

type addTemplateVersion api.TemplatePayload

func (c addTemplateVersion) isValid() bool {
	return audit.HasText(c.Name) && audit.IsValidTimestamp(c.CreatedAt) && audit.IsValidChecklist(c.Sections)
}

func (c addTemplateVersion) getTarget() target { return target{kind: kindTemplate, key: c.VersionID} }

func (c addTemplateVersion) apply(run *execution) error {
	if !run.author.isPlanner() {
		return errForbidden
	}
	existing, err := run.templates.find(c.VersionID)
	if err != nil {
		return err
	}
	if existing != nil {
		// A version is immutable, so only an exact repeat is accepted.
		if existing.ID != c.ID || existing.Name != c.Name || !reflect.DeepEqual(existing.Sections, c.Sections) {
			return errInvalidChange
		}
		return nil
	}

	versions, err := run.listTemplateVersions(c.ID)
	if err != nil {
		return err
	}
	if len(versions) > 0 && versions[0].Deleted {
		return errNotFound
	}
	run.templates.put(&auditstore.Template{
		ID: c.ID, VersionID: c.VersionID, Version: len(versions) + 1, Name: c.Name, Sections: c.Sections,
		CreatedBy: run.author.userID, CreatedAt: run.author.clampTime(c.CreatedAt),
	})
	return nil
}

func (run *execution) deleteTemplate(templateID string) error {
	versions, err := run.listTemplateVersions(templateID)
	if err != nil {
		return err
	}
	if len(versions) == 0 {
		return errNotFound
	}
	if err := run.rejectIf(run.company.IsTemplateInUse, templateID, errInUse); err != nil {
		return err
	}
	for _, summary := range versions {
		version, err := run.templates.find(summary.VersionID)
		if err != nil {
			return err
		}
		version.Deleted = true
		run.templates.put(version)
	}
	return nil
}

// listTemplateVersions returns the versions of templateID, the newest first.
func (b *batch) listTemplateVersions(templateID string) ([]auditstore.TemplateSummary, error) {
	if err := b.templates.flush(); err != nil {
		return nil, err
	}
	return b.company.ListTemplateVersions(templateID)
}
