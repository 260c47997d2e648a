package datasync

import (
	"cmp"
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/pointers"
	"clausemark/server/internal/store/auditstore"
)

const (
	defaultPageRowCount = 5000
	cursorLayout        = "2006-01-02T15:04:05.000000Z"
)

// Pull returns the next page of the records that caller may read.
func (s *Service) Pull(ctx context.Context, caller auth.Principal, params api.PullRecordsParams) (api.SyncPage, error) {
	since, err := parseCursor(pointers.GetOrZero(params.Since))
	if err != nil {
		return api.SyncPage{}, err
	}
	company := s.openCompany(ctx, caller.CompanyID)
	clock, err := company.ReadClock()
	if err != nil {
		return api.SyncPage{}, err
	}
	if err := checkEpoch(params.XSyncEpoch, clock.Epoch); err != nil {
		return api.SyncPage{}, err
	}

	var page api.SyncPage
	if since.Equal(clock.LastStamp) && pointers.GetOrZero(params.VisibilityHash) != "" {
		// Access changes only by a stamped write, so the hash that the device
		// received with this cursor still holds.
		page = newSyncPage(auditstore.NewRecords(), since)
		page.VisibilityHash = params.VisibilityHash
	} else {
		err = company.DB.Transaction(func(tx *gorm.DB) (err error) {
			page, err = readPage(auditstore.Company{DB: tx, ID: company.ID}, caller, params, since, clock.LastStamp)
			return err
		}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	}
	page.Epoch, page.Role, page.ServerTime = clock.Epoch, caller.Role, api.FormatTimestamp(s.store.Now())
	return page, err
}

// readPage takes clockStamp from a clock that was read before the transaction.
func readPage(company auditstore.Company, caller auth.Principal, params api.PullRecordsParams, since, clockStamp time.Time) (api.SyncPage, error) {
	deviceHash := pointers.GetOrZero(params.VisibilityHash)
	rows, err := company.ReadPage(auditstore.PageRequest{
		Since:              since,
		MaxRowCount:        cmp.Or(pointers.GetOrZero(params.Limit), defaultPageRowCount),
		UserID:             caller.UserID,
		Role:               caller.Role,
		KnowsVisibleAudits: deviceHash != "",
	})
	if err != nil {
		return api.SyncPage{}, err
	}
	if rows.HasMore {
		page := newSyncPage(rows.Records, rows.LastStamp)
		page.HasMore = true
		return page, nil
	}

	// The last cursor reaches the clock, so that the next pull does not scan the
	// rows that the caller may not read again.
	page := newSyncPage(rows.Records, slices.MaxFunc([]time.Time{rows.LastStamp, clockStamp}, time.Time.Compare))
	page.VisibilityHash = &deviceHash
	if rows.VisibleAuditIDs == nil {
		return page, nil
	}
	digest := sha256.Sum256([]byte(strings.Join(rows.VisibleAuditIDs, ",")))
	if hash := hex.EncodeToString(digest[:]); hash != deviceHash {
		page.VisibilityHash, page.VisibleAuditIds = &hash, &rows.VisibleAuditIDs
	}
	return page, nil
}

func parseCursor(cursor string) (time.Time, error) {
	if cursor == "" {
		return time.Time{}, nil
	}
	since, err := time.Parse(time.RFC3339Nano, cursor)
	if err != nil {
		return time.Time{}, apierror.New(api.ErrorCodeInvalidRequest, "since must be an ISO 8601 time with a zone", "since")
	}
	return since, nil
}

func newSyncPage(records api.Records, cursor time.Time) api.SyncPage {
	return api.SyncPage{
		Members: records.Members, Systems: records.Systems, Templates: records.Templates, Audits: records.Audits,
		Answers: records.Answers, Findings: records.Findings, Evidence: records.Evidence, Signatures: records.Signatures,
		Snapshots: records.Snapshots, Actions: records.Actions, LateChanges: records.LateChanges,
		Cursor: cursor.UTC().Format(cursorLayout),
	}
}
