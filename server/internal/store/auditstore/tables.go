// Package auditstore reads and writes the tables that devices sync.
package auditstore

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"clausemark/server/api"
	"clausemark/server/internal/store"
)

// upsertBatchSize keeps the widest table below 65,535 parameters per statement.
const upsertBatchSize = 1000

// Company runs queries on the rows of one company.
type Company struct {
	DB *gorm.DB
	ID string
}

// InTransaction returns the Company that tx writes.
func InTransaction(tx *store.CompanyTx) Company { return Company{DB: tx.DB, ID: tx.CompanyID} }

func (c Company) selectFrom(tableName string) *gorm.DB {
	return c.DB.Table(tableName).Where("company_id = ?", c.ID)
}

// Table loads and saves records of one type in bulk.
type Table[Model Record] interface {
	// Find returns the records that exist among keys.
	Find(company Company, keys []string) ([]Model, error)
	// Save stamps and upserts records, which must have distinct keys.
	Save(tx *store.CompanyTx, records []Model) error
}

// The synced tables.
var (
	Systems   = modelTable[*System]{tableLayout{name: "management_systems", keyColumn: "id", byteCount: "0"}}
	Templates = modelTable[*Template]{tableLayout{name: "template_versions", keyColumn: "version_id", byteCount: "byte_count"}}
	Audits    = modelTable[*Audit]{tableLayout{name: "audits", keyColumn: "id", auditColumn: "id", byteCount: "byte_count"}}

	Answers     = answerTable{newContentLayout("answers", "octet_length(note)")}
	Findings    = modelTable[*Finding]{newContentLayout("findings", "byte_count")}
	Actions     = modelTable[*Action]{newContentLayout("corrective_actions", "byte_count")}
	Evidences   = modelTable[*Evidence]{newContentLayout("evidence", "byte_count")}
	Signatures  = modelTable[*Signature]{newContentLayout("signatures", "octet_length(image_png_base64)")}
	Snapshots   = snapshotTable{modelTable[*Snapshot]{newContentLayout("snapshots", "octet_length(answers_json)")}}
	LateChanges = modelTable[*LateChange]{newContentLayout("late_changes", "octet_length(change_json)")}

	members = memberTable{tableLayout{name: "memberships", byteCount: "0"}}

	syncedTables = []syncedTable{
		members, Systems, Templates, Audits, Answers, Findings, Actions, Evidences, Signatures, Snapshots, LateChanges,
	}
	// accessTables names the tables that decide who may read an audit.
	accessTables = []string{members.name, Audits.name, Actions.name}
)

// tableLayout describes a table to the statements that span all synced tables.
type tableLayout struct {
	name      string
	keyColumn string
	// auditColumn holds the id of the row's audit. It is empty for a table that
	// every member reads.
	auditColumn string
	// byteCount is an SQL expression for the uncompressed size of a row's long fields.
	byteCount string
}

func newContentLayout(name, byteCount string) tableLayout {
	return tableLayout{name: name, keyColumn: "id", auditColumn: "audit_id", byteCount: byteCount}
}

func (l tableLayout) getLayout() tableLayout { return l }

type syncedTable interface {
	getLayout() tableLayout
	// appendRows adds the rows that query selects to records.
	appendRows(query *gorm.DB, records *api.Records) error
}

// modelTable maps a table through its GORM model.
type modelTable[Model Record] struct{ tableLayout }

func (t modelTable[Model]) Find(company Company, keys []string) ([]Model, error) {
	var models []Model
	// The LIMIT forces one index lookup per key, whatever the statistics say.
	err := company.DB.Raw(`
		SELECT record.* FROM unnest(?::uuid[]) AS key (value), LATERAL (
			SELECT * FROM `+t.name+` WHERE company_id = ? AND `+t.keyColumn+` = key.value LIMIT 1
		) AS record`, toUUIDArray(keys), company.ID).Find(&models).Error
	return models, t.wrapError("read", err)
}

func (t modelTable[Model]) Save(tx *store.CompanyTx, records []Model) error {
	rows := make([]stampedRow[Model], len(records))
	for index, record := range records {
		rows[index] = stampedRow[Model]{CompanyID: tx.CompanyID, ChangedAt: tx.NextStamp(), Record: record}
	}
	upsert := clause.OnConflict{Columns: []clause.Column{{Name: "company_id"}, {Name: t.keyColumn}}, UpdateAll: true}
	return t.wrapError("write", tx.DB.Table(t.name).Clauses(upsert).CreateInBatches(rows, upsertBatchSize).Error)
}

func (t modelTable[Model]) appendRows(query *gorm.DB, records *api.Records) error {
	var models []Model
	if err := query.Find(&models).Error; err != nil {
		return t.wrapError("read", err)
	}
	for _, model := range models {
		model.AppendTo(records)
	}
	return nil
}

func (l tableLayout) wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s %s: %w", operation, l.name, err)
}

// memberTable reads memberships. The accounts service writes them.
type memberTable struct{ tableLayout }

func (t memberTable) appendRows(query *gorm.DB, records *api.Records) error {
	err := query.Select("users.id, email, display_name, role, removed").
		Joins("JOIN users ON users.id = user_id").Find(&records.Members).Error
	return t.wrapError("read", err)
}
