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

// PageRequest selects the rows stamped after Since.
type PageRequest struct {
	Since       time.Time
	MaxRowCount int
	// AuditIDs limits the page to these audits, unless IncludesAllAudits.
	AuditIDs          []string
	IncludesAllAudits bool
}

// Page is the next run of rows in stamp order.
type Page struct {
	Records   api.Records
	LastStamp time.Time
	HasMore   bool
}

// ReadPage returns one page. c.DB must be a REPEATABLE READ transaction.
func (c Company) ReadPage(request PageRequest) (Page, error) {
	ranges, err := c.findPageRanges(request)
	if err != nil {
		return Page{}, fmt.Errorf("find the end of the page: %w", err)
	}
	page := Page{Records: NewRecords(), LastStamp: request.Since}
	for _, pageRange := range ranges {
		if !pageRange.IsInPage {
			page.HasMore = true
			continue
		}
		table := syncedTables[pageRange.TableIndex]
		query := c.selectChangedRows(table.getLayout(), request).Where("changed_at <= ?", pageRange.LastStamp)
		if err := table.appendRows(query, &page.Records); err != nil {
			return Page{}, err
		}
		if pageRange.LastStamp.After(page.LastStamp) {
			page.LastStamp = pageRange.LastStamp
		}
	}
	return page, nil
}

type pageRange struct {
	TableIndex int
	IsInPage   bool
	LastStamp  time.Time
}

// findPageRanges tells which tables have rows in the page and up to which stamp,
// so that no other table is read.
func (c Company) findPageRanges(request PageRequest) ([]pageRange, error) {
	if !request.IncludesAllAudits {
		// Binding the audit ids for every table costs more than a small page.
		// If all of the company's new rows fit, the filter cannot move the page's end.
		ranges, err := c.mergeStamps(PageRequest{
			Since: request.Since, MaxRowCount: min(request.MaxRowCount, smallPageRowCount), IncludesAllAudits: true,
		})
		if err != nil || !slices.ContainsFunc(ranges, func(pageRange pageRange) bool { return !pageRange.IsInPage }) {
			return ranges, err
		}
	}
	return c.mergeStamps(request)
}

// mergeStamps merges the stamps of all tables in one statement.
func (c Company) mergeStamps(request PageRequest) ([]pageRange, error) {
	arguments := []any{request.MaxRowCount, maxPageBytes}
	branches := make([]string, len(syncedTables))
	for index, table := range syncedTables {
		layout := table.getLayout()
		columns := fmt.Sprintf("%d AS table_index, changed_at, %s AS byte_count", index, layout.byteCount)
		branches[index] = "(?)"
		arguments = append(arguments, c.selectChangedRows(layout, request).Select(columns).Limit(request.MaxRowCount+1))
	}
	var ranges []pageRange
	err := c.DB.Raw(`
		SELECT table_index, row_number <= ? AND preceding_bytes < ? AS is_in_page, max(changed_at) AS last_stamp
		FROM (
			SELECT table_index, changed_at, row_number() OVER stamps, sum(byte_count) OVER stamps - byte_count AS preceding_bytes
			FROM (`+strings.Join(branches, " UNION ALL ")+` ORDER BY changed_at LIMIT ?) AS candidates
			WINDOW stamps AS (ORDER BY changed_at ROWS UNBOUNDED PRECEDING)
		) AS numbered
		GROUP BY table_index, is_in_page`, append(arguments, request.MaxRowCount+1)...).Find(&ranges).Error
	return ranges, err
}

func (c Company) selectChangedRows(layout tableLayout, request PageRequest) *gorm.DB {
	query := c.selectFrom(layout.name).Where("changed_at > ?", request.Since).Order("changed_at")
	if layout.auditColumn != "" && !request.IncludesAllAudits {
		// IS TRUE makes this a hashed filter on the cursor index. As a join, it
		// could read and sort all rows of the audits for each page.
		query = query.Where("("+layout.auditColumn+" IN (SELECT unnest(?::text[]::uuid[]))) IS TRUE", toArray(request.AuditIDs))
	}
	return query
}
