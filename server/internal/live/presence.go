package live

import (
	"cmp"
	"slices"
	"sync"
	"time"
)

// announcement is the payload on presenceChannel. An empty QuestionID withdraws the connection's
// previous announcement.
type announcement struct {
	ConnectionID string `json:"connectionId"`
	CompanyID    string `json:"companyId"`
	Viewer       viewer `json:"viewer"`
}

type presenceEntry struct {
	viewer    viewer
	expiresAt time.Time
}

// presenceTable holds the announcements of all instances. Connections repeat theirs periodically,
// so the entries of a dead instance expire.
type presenceTable struct {
	mutex sync.Mutex
	// entries is indexed by company id, then by connection id.
	entries map[string]map[string]presenceEntry
}

// applyAnnouncement returns the ids of the audits whose viewers changed.
func (t *presenceTable) applyAnnouncement(update announcement, expiresAt time.Time) []string {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	previous := t.entries[update.CompanyID][update.ConnectionID].viewer
	if update.Viewer.QuestionID == "" {
		delete(t.entries[update.CompanyID], update.ConnectionID)
		return []string{previous.AuditID}
	}
	if t.entries[update.CompanyID] == nil {
		t.entries[update.CompanyID] = map[string]presenceEntry{}
	}
	t.entries[update.CompanyID][update.ConnectionID] = presenceEntry{viewer: update.Viewer, expiresAt: expiresAt}
	if previous == update.Viewer {
		return nil
	}
	return []string{previous.AuditID, update.Viewer.AuditID}
}

// removeExpired returns the ids of the audits whose viewers changed, by company id.
func (t *presenceTable) removeExpired(now time.Time) map[string][]string {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	auditIDsByCompany := map[string][]string{}
	for companyID, companyEntries := range t.entries {
		for connectionID, entry := range companyEntries {
			if entry.expiresAt.Before(now) {
				delete(companyEntries, connectionID)
				auditIDsByCompany[companyID] = append(auditIDsByCompany[companyID], entry.viewer.AuditID)
			}
		}
		if len(companyEntries) == 0 {
			delete(t.entries, companyID)
		}
	}
	return auditIDsByCompany
}

// listViewers returns an audit's distinct viewers in a stable order. The result is never nil.
func (t *presenceTable) listViewers(companyID, auditID, excludedUserID string) []viewer {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	viewers := []viewer{}
	for _, entry := range t.entries[companyID] {
		if entry.viewer.AuditID == auditID && entry.viewer.UserID != excludedUserID {
			viewers = append(viewers, entry.viewer)
		}
	}
	slices.SortFunc(viewers, func(a, b viewer) int {
		return cmp.Or(cmp.Compare(a.UserID, b.UserID), cmp.Compare(a.QuestionID, b.QuestionID))
	})
	return slices.Compact(viewers)
}
