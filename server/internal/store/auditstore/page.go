package auditstore

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"clausemark/server/api"
)

const (
	// maxPageBytes ends a page of large rows, such as signatures, before its row limit.
	maxPageBytes = 4 << 20
	// smallPageRowCount is the most rows that a pull after a live update normally finds.
	smallPageRowCount = 100
)

// PageRequest selects the rows stamped after Since that a user may read.
type PageRequest struct {
	Since       time.Time
	MaxRowCount int
	UserID      string
	Role        api.Role
	// KnowsVisibleAudits reports that the user has the visible audits as of Since.
	KnowsVisibleAudits bool
}

// Page is the next run of rows in stamp order.
type Page struct {
	Records api.Records
	// LastStamp is the zero time if the page covers no row.
	LastStamp time.Time
	HasMore   bool
	// VisibleAuditIDs is nil if they are known to be the same as at Since.
	VisibleAuditIDs []string
}

// auditFilter limits query to the rows whose auditColumn holds a readable audit.
type auditFilter func(query *gorm.DB, auditColumn string) *gorm.DB

// ReadPage returns one page. c.DB must be a REPEATABLE READ transaction.
func (c Company) ReadPage(request PageRequest) (Page, error) {
	// If all of the company's new rows fit, no filter can move the page's end.
	ranges, err := c.mergeStamps(request.Since, min(request.MaxRowCount, smallPageRowCount), keepAllAudits)
	if err != nil {
		return Page{}, err
	}
	isSmall := !slices.ContainsFunc(ranges, func(r pageRange) bool { return !r.IsInPage })
	if isSmall && request.KnowsVisibleAudits && !slices.ContainsFunc(ranges, pageRange.canChangeAccess) {
		return c.readRanges(request.Since, ranges, c.filterByGrants(request))
	}

	auditIDs, err := c.ListVisibleAuditIDs(request.UserID, request.Role)
	if err != nil {
		return Page{}, err
	}
	filter := filterByList(request.Role, auditIDs)
	if !isSmall {
		if ranges, err = c.mergeStamps(request.Since, request.MaxRowCount, filter); err != nil {
			return Page{}, err
		}
	}
	page, err := c.readRanges(request.Since, ranges, filter)
	page.VisibleAuditIDs = auditIDs
	return page, err
}

func keepAllAudits(query *gorm.DB, _ string) *gorm.DB { return query }

// filterByGrants looks up each row's audit, so its cost does not grow with the company.
func (c Company) filterByGrants(request PageRequest) auditFilter {
	if request.Role == api.RolePlanner {
		return keepAllAudits
	}
	return func(query *gorm.DB, auditColumn string) *gorm.DB {
		// A scalar subquery is never planned as a join, which would read all grants.
		return query.Where("(?)", c.selectGrants(request.UserID, request.Role).Select("true").Where("grants.audit_id = "+auditColumn).Limit(1))
	}
}

func filterByList(role api.Role, auditIDs []string) auditFilter {
	if role == api.RolePlanner {
		return keepAllAudits
	}
	return func(query *gorm.DB, auditColumn string) *gorm.DB {
		// IS TRUE makes this a hashed filter on the cursor index. As a join, it
		// could read and sort all rows of the audits for each page.
		return query.Where("("+auditColumn+" IN (SELECT unnest(?::uuid[]))) IS TRUE", toUUIDArray(auditIDs))
	}
}

// pageRange tells up to which stamp a table has rows in the page, or past it.
type pageRange struct {
	TableIndex int
	IsInPage   bool
	LastStamp  time.Time
}

func (r pageRange) canChangeAccess() bool {
	return slices.Contains(accessTables, syncedTables[r.TableIndex].getLayout().name)
}

func (c Company) readRanges(since time.Time, ranges []pageRange, filter auditFilter) (Page, error) {
	page := Page{Records: NewRecords()}
	for _, pageRange := range ranges {
		if !pageRange.IsInPage {
			page.HasMore = true
			continue
		}
		table := syncedTables[pageRange.TableIndex]
		query := c.selectChangedRows(table.getLayout(), since, filter).Where("changed_at <= ?", pageRange.LastStamp)
		if err := table.appendRows(query, &page.Records); err != nil {
			return Page{}, err
		}
		if pageRange.LastStamp.After(page.LastStamp) {
			page.LastStamp = pageRange.LastStamp
		}
	}
	return page, nil
}

// mergeStamps merges the stamps of all tables in one statement, so that only the
// tables with new rows are read afterwards.
func (c Company) mergeStamps(since time.Time, maxRowCount int, filter auditFilter) ([]pageRange, error) {
	arguments := []any{maxRowCount, maxPageBytes}
	branches := make([]string, len(syncedTables))
	for index, table := range syncedTables {
		layout := table.getLayout()
		columns := fmt.Sprintf("%d AS table_index, changed_at, %s AS byte_count", index, layout.byteCount)
		branches[index] = "(?)"
		arguments = append(arguments, c.selectChangedRows(layout, since, filter).Select(columns).Limit(maxRowCount+1))
	}
	var ranges []pageRange
	err := c.DB.Raw(`
		SELECT table_index, row_number <= ? AND preceding_bytes < ? AS is_in_page, max(changed_at) AS last_stamp
		FROM (
			SELECT table_index, changed_at, row_number() OVER stamps, sum(byte_count) OVER stamps - byte_count AS preceding_bytes
			FROM (`+strings.Join(branches, " UNION ALL ")+` ORDER BY changed_at LIMIT ?) AS candidates
			WINDOW stamps AS (ORDER BY changed_at ROWS UNBOUNDED PRECEDING)
		) AS numbered
		GROUP BY table_index, is_in_page`, append(arguments, maxRowCount+1)...).Find(&ranges).Error
	if err != nil {
		return nil, fmt.Errorf("find the end of the page: %w", err)
	}
	return ranges, nil
}

func (c Company) selectChangedRows(layout tableLayout, since time.Time, filter auditFilter) *gorm.DB {
	query := c.selectFrom(layout.name).Where("changed_at > ?", since).Order("changed_at")
	if layout.auditColumn == "" {
		return query
	}
	return filter(query, layout.name+"."+layout.auditColumn)
}
