package datasync

import (
	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/store/auditstore"
)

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
