// Package audit holds the rules of an audit as pure functions over the API's
// records. The app implements the same rules; api/vectors holds the shared cases.
//
// Timestamps and calendar dates are fixed-width ISO 8601 strings, so they
// compare in time order.
package audit

import "clausemark/server/api"

// DeriveStatus returns an audit's status. Clients never push one.
func DeriveStatus(startedAt, closedAt *api.Timestamp, hasToDo bool) api.AuditStatus {
	switch {
	case closedAt != nil:
		return api.AuditStatusClosed
	case startedAt == nil:
		return api.AuditStatusPlanned
	case hasToDo:
		return api.AuditStatusInProgress
	default:
		return api.AuditStatusCompleted
	}
}
