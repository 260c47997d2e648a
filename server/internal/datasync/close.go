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
	run.freeze(record, version, c.StartedAt)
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

// freeze starts record on version and creates its blank answers.
func (run *execution) freeze(record *auditstore.Audit, version *auditstore.Template, deviceTime api.Timestamp) {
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

// enterQuestion rejects a finding or evidence whose questionID is outside the
// frozen version. If record has not started, it freezes the newest version that
// has the question, so it must be the last check of a command.
func (run *execution) enterQuestion(record *auditstore.Audit, questionID *string, deviceTime api.Timestamp) error {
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
			run.freeze(record, version, deviceTime)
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

type closeAudit api.AuditClosePayload

func (c closeAudit) isValid() bool { return audit.IsValidTimestamp(c.ClosedAt) }

func (c closeAudit) getTarget() target {
	return target{kind: kindAudit, key: c.AuditID, auditID: c.AuditID}
}

func (c closeAudit) apply(run *execution) error {
	record, err := run.requireWritableAudit(c.AuditID)
	if err != nil {
		return err
	}
	if record.ClosedAt != nil {
		if *record.ContentHash != c.ContentHash {
			return errAuditClosed
		}
		return nil
	}

	// previousAuditId is fixed from here on, so it must be current.
	if err := run.relinkPreviousAudits(); err != nil {
		return err
	}
	if err := run.flush(); err != nil {
		return err
	}
	stored, err := run.company.ReadAuditContent(c.AuditID)
	if err != nil {
		return err
	}
	content := audit.Content{
		Answers: stored.Answers, Findings: stored.Findings, Evidence: stored.Evidence,
		Conclusion: record.Conclusion, Disagreements: record.Disagreements,
	}
	if reason, isBlocked := content.FindCloseBlocker(c.ContentHash, stored.Signatures); isBlocked {
		return rejection(reason)
	}

	ordinals := audit.AssignOrdinals(stored.Findings)
	for _, finding := range stored.Findings {
		if !finding.Deleted && finding.Ordinal == nil {
			finding.Ordinal = new(ordinals[finding.ID])
			run.findings.put((*auditstore.Finding)(&finding))
		}
	}
	record.Status, record.ContentHash, record.ClosedBy = api.AuditStatusClosed, &c.ContentHash, new(run.author.userID)
	record.ClosedAt = new(max(run.author.clampTime(c.ClosedAt), *record.StartedAt))
	run.putAudit(record)
	run.templatesToRelink.add(record.TemplateID)
	return nil
}

type reopenAudit api.AuditReopenPayload

func (c reopenAudit) isValid() bool {
	return audit.HasText(c.Reason) && audit.IsValidTimestamp(c.ReopenedAt)
}

func (c reopenAudit) getTarget() target {
	return target{kind: kindAudit, key: c.AuditID, auditID: c.AuditID}
}

func (c reopenAudit) apply(run *execution) error {
	if !run.author.isPlanner() {
		return errForbidden
	}
	record, err := run.requireWritableAudit(c.AuditID)
	if err != nil || record.ClosedAt == nil {
		return err
	}
	record.Reopenings = append(record.Reopenings, api.Reopening{
		Reason:     c.Reason,
		ReopenedBy: run.author.userID,
		ReopenedAt: max(run.author.clampTime(c.ReopenedAt), *record.ClosedAt),
	})
	record.Status, record.ClosedAt, record.ClosedBy, record.ContentHash = api.AuditStatusCompleted, nil, nil, nil
	run.putAudit(record)
	run.templatesToRelink.add(record.TemplateID)
	return nil
}
