package datasync

import (
	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/store/auditstore"
)

type startAudit api.AuditStartPayload

func (c startAudit) isValid() bool { return audit.IsValidTimestamp(c.StartedAt) }

func (c startAudit) getTarget() target {
	return target{kind: kindAudit, key: c.AuditID, auditID: c.AuditID}
}

func (c startAudit) apply(run *execution) error {
	record, err := run.requireWritableAudit(c.AuditID)
	if err != nil || record.StartedAt != nil {
		return err
	}
	version, err := run.requireVersion(record, c.TemplateVersionID)
	if err != nil {
		return err
	}
	run.freezeVersion(record, version, c.StartedAt)
	return nil
}

// requireVersion returns versionID if it is a version of the template of record.
func (run *execution) requireVersion(record *auditstore.Audit, versionID string) (*auditstore.Template, error) {
	version, err := run.templates.find(versionID)
	if err == nil && (version == nil || version.ID != record.TemplateID) {
		return nil, errQuestionChanged
	}
	return version, err
}

// freezeVersion starts record on version and creates its blank answers.
func (run *execution) freezeVersion(record *auditstore.Audit, version *auditstore.Template, deviceTime api.Timestamp) {
	startedAt := run.author.clampTime(deviceTime)
	record.StartedAt, record.Status = &startedAt, api.AuditStatusInProgress
	record.TemplateVersionID, record.TemplateVersion = new(version.VersionID), new(version.Version)
	run.putAudit(record)
	for _, section := range version.Sections {
		for _, question := range section.Questions {
			run.answers.put(&auditstore.Answer{
				Answer: audit.NewBlankAnswer(record.ID, question.ID, startedAt),
				Limits: audit.GetAnswerLimits(question),
			})
		}
	}
}

// checkQuestionAndStart rejects a finding or evidence whose questionID is outside
// the frozen version. If record has not started, it freezes the newest version
// that has the question, so it must be the last check of a command.
func (run *execution) checkQuestionAndStart(record *auditstore.Audit, questionID *string, deviceTime api.Timestamp) error {
	if record.StartedAt != nil {
		if questionID == nil {
			return nil
		}
		_, err := run.requireAnswer(record.ID, *questionID)
		return err
	}
	versions, err := run.listTemplateVersions(record.TemplateID)
	if err != nil {
		return err
	}
	for _, summary := range versions {
		version, err := run.templates.find(summary.VersionID)
		if err != nil {
			return err
		}
		if questionID == nil || findQuestion(version, *questionID) != nil {
			run.freezeVersion(record, version, deviceTime)
			return nil
		}
	}
	return errQuestionChanged
}

func findQuestion(version *auditstore.Template, questionID string) *api.Question {
	for _, section := range version.Sections {
		for index := range section.Questions {
			if section.Questions[index].ID == questionID {
				return &section.Questions[index]
			}
		}
	}
	return nil
}
