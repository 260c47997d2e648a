package datasync

import (
	"maps"
	"slices"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/outbox"
	"clausemark/server/internal/pointers"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

// flushOrder writes a referenced row before the rows that refer to it.
var flushOrder = []recordKind{
	kindSystem, kindTemplate, kindAudit, kindAnswer, kindFinding,
	kindAction, kindEvidence, kindSignature, kindSnapshot, kindLateChange,
}

// companyWideKinds are read by every member, or decide who may read an audit.
var companyWideKinds = []recordKind{kindSystem, kindTemplate, kindAudit, kindAction}

// batch is the unit of work of one push. Commands edit its records in memory.
// The few that need a query over a whole table call flush first.
type batch struct {
	tx      *store.CompanyTx
	company auditstore.Company
	decoder *changeDecoder
	now     api.Timestamp

	systems     *recordSet[*auditstore.System]
	templates   *recordSet[*auditstore.Template]
	audits      *recordSet[*auditstore.Audit]
	answers     *recordSet[*auditstore.Answer]
	findings    *recordSet[*auditstore.Finding]
	actions     *recordSet[*auditstore.Action]
	evidence    *recordSet[*auditstore.Evidence]
	signatures  *recordSet[*auditstore.Signature]
	snapshots   *recordSet[*auditstore.Snapshot]
	lateChanges *recordSet[*auditstore.LateChange]
	setsByKind  map[recordKind]anyRecordSet

	// memberRoles is nil until a command needs it.
	memberRoles map[string]api.Role

	// finish does the following once, however many changes asked for it.
	auditsToDeriveStatus keySet
	templatesToRelink    keySet
	auditsToRestamp      keySet
	mail                 map[outbox.Entry]bool
}

func newBatch(tx *store.CompanyTx, decoder *changeDecoder) *batch {
	b := &batch{
		tx: tx, company: auditstore.InTransaction(tx), decoder: decoder, now: api.FormatTimestamp(tx.Now),
		mail: map[outbox.Entry]bool{},

		systems:     newRecordSet(tx, auditstore.Systems),
		templates:   newRecordSet(tx, auditstore.Templates),
		audits:      newRecordSet(tx, auditstore.Audits),
		answers:     newRecordSet(tx, auditstore.Answers),
		findings:    newRecordSet(tx, auditstore.Findings),
		actions:     newRecordSet(tx, auditstore.Actions),
		evidence:    newRecordSet(tx, auditstore.Evidences),
		signatures:  newRecordSet(tx, auditstore.Signatures),
		snapshots:   newRecordSet(tx, auditstore.Snapshots),
		lateChanges: newRecordSet(tx, auditstore.LateChanges),
	}
	b.setsByKind = map[recordKind]anyRecordSet{
		kindSystem: b.systems, kindTemplate: b.templates, kindAudit: b.audits, kindAnswer: b.answers,
		kindFinding: b.findings, kindAction: b.actions, kindEvidence: b.evidence, kindSignature: b.signatures,
		kindSnapshot: b.snapshots, kindLateChange: b.lateChanges,
	}
	return b
}

// prefetch loads the targets of changes and their audits, one query per table.
func (b *batch) prefetch(changes []change) error {
	keysByKind := map[recordKind][]string{}
	for _, change := range changes {
		if change.command == nil {
			continue
		}
		target := change.command.getTarget()
		keysByKind[target.kind] = append(keysByKind[target.kind], target.key)
		if target.auditID != "" {
			keysByKind[kindAudit] = append(keysByKind[kindAudit], target.auditID)
		}
	}
	for kind, keys := range keysByKind {
		if err := b.setsByKind[kind].load(keys...); err != nil {
			return err
		}
	}
	return nil
}

func (b *batch) flush() error {
	for _, kind := range flushOrder {
		if err := b.setsByKind[kind].flush(); err != nil {
			return err
		}
	}
	return nil
}

// finish updates the derived fields and writes everything that is unsaved.
func (b *batch) finish() error {
	for _, step := range []func() error{b.deriveStatuses, b.relinkPreviousAudits, b.flush} {
		if err := step(); err != nil {
			return err
		}
	}
	if auditIDs := b.auditsToRestamp.drain(); len(auditIDs) > 0 {
		if err := auditstore.RestampAudits(b.tx, auditIDs); err != nil {
			return err
		}
	}
	b.tx.Notice.AuditIDs = b.listAnnouncedAuditIDs()
	return outbox.Record(b.tx.DB, slices.Collect(maps.Keys(b.mail))...)
}

// listAnnouncedAuditIDs returns the edited audits, or nil if any member may have to pull.
func (b *batch) listAnnouncedAuditIDs() []string {
	var auditIDs []string
	for kind, set := range b.setsByKind {
		editedIDs := set.listEditedAuditIDs()
		if len(editedIDs) > 0 && slices.Contains(companyWideKinds, kind) {
			return nil
		}
		auditIDs = append(auditIDs, editedIDs...)
	}
	return auditIDs
}

func (b *batch) putAudit(record *auditstore.Audit) {
	record.UpdatedAt = b.now
	b.audits.put(record)
}

func (b *batch) deriveStatuses() error {
	auditIDs := b.auditsToDeriveStatus.drain()
	if len(auditIDs) == 0 {
		return nil
	}
	if err := b.flush(); err != nil {
		return err
	}
	auditsWithToDo, err := b.company.FilterAuditsWithToDo(auditIDs)
	if err != nil {
		return err
	}
	for _, auditID := range auditIDs {
		record, err := b.audits.find(auditID)
		if err != nil {
			return err
		}
		status := audit.DeriveStatus(record.StartedAt, record.ClosedAt, slices.Contains(auditsWithToDo, auditID))
		if status != record.Status {
			record.Status = status
			b.putAudit(record)
		}
	}
	return nil
}

// relinkPreviousAudits recomputes previousAuditId for the open audits of the
// templates in templatesToRelink.
func (b *batch) relinkPreviousAudits() error {
	for _, templateID := range b.templatesToRelink.drain() {
		if err := b.flush(); err != nil {
			return err
		}
		summaries, err := b.company.ListAuditsOfTemplate(templateID)
		if err != nil {
			return err
		}
		history := audit.NewHistory(summaries)
		for _, summary := range summaries {
			previousID := history.FindPreviousID(summary)
			if summary.ClosedAt != nil || pointers.GetOrZero(previousID) == pointers.GetOrZero(summary.PreviousAuditID) {
				continue
			}
			record, err := b.audits.find(summary.ID)
			if err != nil {
				return err
			}
			record.PreviousAuditID = previousID
			b.putAudit(record)
			if previousID != nil {
				b.auditsToRestamp.add(*previousID)
			}
		}
	}
	return nil
}

// collectRecords returns the reported records that reader may read. It runs
// after finish, because a change can end its author's access.
func (b *batch) collectRecords(reader author) (api.Records, error) {
	collected := auditstore.NewRecords()
	canReadAudit := map[string]bool{"": true}
	for _, kind := range flushOrder {
		records, err := b.setsByKind[kind].listReported()
		if err != nil {
			return api.Records{}, err
		}
		for _, record := range records {
			auditID := record.GetAuditID()
			if _, isKnown := canReadAudit[auditID]; !isKnown {
				access, err := b.getAccess(reader, auditID)
				if err != nil {
					return api.Records{}, err
				}
				canReadAudit[auditID] = access.CanRead()
			}
			if canReadAudit[auditID] {
				record.AppendTo(&collected)
			}
		}
	}
	return collected, nil
}

// rejectIf returns reason if query holds for id once the earlier changes are written.
func (b *batch) rejectIf(query func(id string) (bool, error), id string, reason rejection) error {
	if err := b.flush(); err != nil {
		return err
	}
	holds, err := query(id)
	if err == nil && holds {
		return reason
	}
	return err
}
