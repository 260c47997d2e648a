package datasync

import (
	"fmt"

	"clausemark/server/internal/store/auditstore"
)

// changeLog holds the stored results of a push's change ids, and the new ones.
type changeLog struct {
	entries    map[string]auditstore.LogEntry
	newEntries []auditstore.LogEntry
}

func loadChangeLog(company auditstore.Company, changes []change) (*changeLog, error) {
	var changeIDs []string
	for _, change := range changes {
		if change.hasValidID {
			changeIDs = append(changeIDs, change.id)
		}
	}
	entries, err := company.FindLogEntries(changeIDs)
	if err != nil {
		return nil, fmt.Errorf("read the change log: %w", err)
	}
	log := &changeLog{entries: make(map[string]auditstore.LogEntry, len(changes))}
	for _, entry := range entries {
		log.entries[entry.ID] = entry
	}
	return log, nil
}

func (l *changeLog) add(entry auditstore.LogEntry) {
	l.entries[entry.ID] = entry
	l.newEntries = append(l.newEntries, entry)
}
