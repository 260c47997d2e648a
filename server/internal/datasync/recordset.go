package datasync

import (
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

// keySet is a set that remembers insertion order. The zero value is empty.
type keySet struct {
	keys    []string
	members map[string]bool
}

func (s *keySet) add(key string) {
	if s.members == nil {
		s.members = map[string]bool{}
	}
	if !s.members[key] {
		s.members[key] = true
		s.keys = append(s.keys, key)
	}
}

// drain empties the set and returns its keys.
func (s *keySet) drain() []string {
	keys := s.keys
	*s = keySet{}
	return keys
}

// recordSet holds the records of one table that a push has read or edited, so
// that each is loaded once and only its last state is written.
type recordSet[Model auditstore.Record] struct {
	tx      *store.CompanyTx
	table   auditstore.Table[Model]
	records map[string]Model
	// queried also holds the keys that turned out not to exist.
	queried  keySet
	unsaved  keySet
	reported keySet
	// editedAudits holds the audit id of each record that was put.
	editedAudits keySet
}

// anyRecordSet is the part of a recordSet that does not depend on its model.
type anyRecordSet interface {
	load(keys ...string) error
	report(key string)
	flush() error
	listReported() ([]auditstore.Record, error)
	listEditedAuditIDs() []string
}

func newRecordSet[Model auditstore.Record](tx *store.CompanyTx, table auditstore.Table[Model]) *recordSet[Model] {
	return &recordSet[Model]{tx: tx, table: table, records: map[string]Model{}}
}

// load reads, in one query, those of keys that the set has not seen.
func (s *recordSet[Model]) load(keys ...string) error {
	seenCount := len(s.queried.keys)
	for _, key := range keys {
		s.queried.add(key)
	}
	newKeys := s.queried.keys[seenCount:]
	if len(newKeys) == 0 {
		return nil
	}
	records, err := s.table.Find(auditstore.InTransaction(s.tx), newKeys)
	for _, record := range records {
		s.records[record.GetKey()] = record
	}
	return err
}

// find returns the record with key, or nil.
func (s *recordSet[Model]) find(key string) (Model, error) {
	err := s.load(key)
	return s.records[key], err
}

// findInAudit is find for a record that the change places in auditID. It rejects
// the change if another audit already uses the id.
func (s *recordSet[Model]) findInAudit(key, auditID string) (Model, error) {
	record, err := s.find(key)
	if _, exists := s.records[key]; err == nil && exists && record.GetAuditID() != auditID {
		err = errInvalidChange
	}
	return record, err
}

// require returns the record with key in auditID, and rejects the change if
// there is none. auditID is empty for a system or a template.
func (s *recordSet[Model]) require(key, auditID string) (Model, error) {
	record, err := s.find(key)
	if _, exists := s.records[key]; err == nil && (!exists || record.GetAuditID() != auditID) {
		err = errNotFound
	}
	return record, err
}

// put makes record the state that flush writes and that the response reports.
func (s *recordSet[Model]) put(record Model) {
	s.putUnreported(record)
	s.report(record.GetKey())
}

// putUnreported is put for a record that its author receives with the next pull.
func (s *recordSet[Model]) putUnreported(record Model) {
	key := record.GetKey()
	s.records[key] = record
	s.queried.add(key)
	s.unsaved.add(key)
	s.editedAudits.add(record.GetAuditID())
}

func (s *recordSet[Model]) listEditedAuditIDs() []string { return s.editedAudits.keys }

// report adds the record with key, if it exists, to the response.
func (s *recordSet[Model]) report(key string) { s.reported.add(key) }

func (s *recordSet[Model]) flush() error {
	keys := s.unsaved.drain()
	if len(keys) == 0 {
		return nil
	}
	records := make([]Model, len(keys))
	for index, key := range keys {
		records[index] = s.records[key]
	}
	return s.table.Save(s.tx, records)
}

func (s *recordSet[Model]) listReported() ([]auditstore.Record, error) {
	err := s.load(s.reported.keys...)
	records := make([]auditstore.Record, 0, len(s.reported.keys))
	for _, key := range s.reported.keys {
		if record, exists := s.records[key]; exists {
			records = append(records, record)
		}
	}
	return records, err
}
