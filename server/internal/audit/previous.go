package audit

import (
	"cmp"
	"slices"
	"strings"

	"clausemark/server/api"
)

type seriesKey struct{ templateID, site string }

// History holds the closed audits of each template and site, the latest first.
type History map[seriesKey][]api.Audit

// NewHistory indexes the closed audits among audits.
func NewHistory(audits []api.Audit) History {
	history := History{}
	for _, audit := range audits {
		if audit.ClosedAt != nil {
			key := getSeriesKey(audit)
			history[key] = append(history[key], audit)
		}
	}
	for _, series := range history {
		slices.SortFunc(series, func(a, b api.Audit) int {
			return cmp.Or(cmp.Compare(b.StartDate, a.StartDate), cmp.Compare(*b.ClosedAt, *a.ClosedAt), cmp.Compare(b.ID, a.ID))
		})
	}
	return history
}

// FindPreviousID returns the id of the latest other closed audit that has the
// same template and site as audit and does not start after it, or nil.
func (h History) FindPreviousID(audit api.Audit) *api.ID {
	for _, candidate := range h[getSeriesKey(audit)] {
		if candidate.ID != audit.ID && candidate.StartDate <= audit.StartDate {
			return &candidate.ID
		}
	}
	return nil
}

func getSeriesKey(audit api.Audit) seriesKey {
	return seriesKey{templateID: audit.TemplateID, site: strings.ToLower(strings.TrimSpace(audit.Site))}
}
