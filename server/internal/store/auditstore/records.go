package auditstore

import "clausemark/server/api"

// GetKey implements Record.
func (r *System) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *System) GetAuditID() string { return "" }

// AppendTo implements Record.
func (r *System) AppendTo(records *api.Records) {
	records.Systems = append(records.Systems, api.ManagementSystem(*r))
}

// GetKey implements Record.
func (r *Template) GetKey() string { return r.VersionID }

// GetAuditID implements Record.
func (r *Template) GetAuditID() string { return "" }

// AppendTo implements Record.
func (r *Template) AppendTo(records *api.Records) {
	records.Templates = append(records.Templates, api.ChecklistTemplate(*r))
}

// GetKey implements Record.
func (r *Audit) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *Audit) GetAuditID() string { return r.ID }

// AppendTo implements Record.
func (r *Audit) AppendTo(records *api.Records) {
	records.Audits = append(records.Audits, api.Audit(*r))
}

// GetKey implements Record.
func (r *Answer) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *Answer) GetAuditID() string { return r.AuditID }

// AppendTo implements Record.
func (r *Answer) AppendTo(records *api.Records) {
	records.Answers = append(records.Answers, r.Answer)
}

// GetKey implements Record.
func (r *Finding) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *Finding) GetAuditID() string { return r.AuditID }

// AppendTo implements Record.
func (r *Finding) AppendTo(records *api.Records) {
	records.Findings = append(records.Findings, api.Finding(*r))
}

// GetKey implements Record.
func (r *Evidence) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *Evidence) GetAuditID() string { return r.AuditID }

// AppendTo implements Record.
func (r *Evidence) AppendTo(records *api.Records) {
	records.Evidence = append(records.Evidence, api.Evidence(*r))
}

// GetKey implements Record.
func (r *Signature) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *Signature) GetAuditID() string { return r.AuditID }

// AppendTo implements Record.
func (r *Signature) AppendTo(records *api.Records) {
	records.Signatures = append(records.Signatures, api.Signature(*r))
}

// GetKey implements Record.
func (r *Snapshot) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *Snapshot) GetAuditID() string { return r.AuditID }

// AppendTo implements Record.
func (r *Snapshot) AppendTo(records *api.Records) {
	records.Snapshots = append(records.Snapshots, api.Snapshot(*r))
}

// GetKey implements Record.
func (r *Action) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *Action) GetAuditID() string { return r.AuditID }

// AppendTo implements Record.
func (r *Action) AppendTo(records *api.Records) {
	records.Actions = append(records.Actions, api.CorrectiveAction(*r))
}

// GetKey implements Record.
func (r *LateChange) GetKey() string { return r.ID }

// GetAuditID implements Record.
func (r *LateChange) GetAuditID() string { return r.AuditID }

// AppendTo implements Record.
func (r *LateChange) AppendTo(records *api.Records) {
	records.LateChanges = append(records.LateChanges, api.LateChange{
		ID: r.ID, AuditID: r.AuditID, ChangeJSON: r.ChangeJSON,
		CreatedBy: r.CreatedBy, ReceivedAt: r.ReceivedAt, AppliedAt: r.AppliedAt,
	})
}
