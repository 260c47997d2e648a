package auditstore

import (
	"time"

	"gorm.io/gorm"

	"clausemark/server/internal/store"
)

// Clock is the state of a company's clock row.
type Clock struct {
	LastStamp time.Time
	Epoch     string
}

// ReadClock returns the company's clock without locking it.
func (c Company) ReadClock() (Clock, error) {
	var clock Clock
	err := c.selectFrom("company_clocks").Select("last_stamp, epoch").Take(&clock).Error
	return clock, err
}

// RestampAudits gives every row of auditIDs a new stamp, so that a user who
// gained access receives them although the user's cursor is past them.
func RestampAudits(tx *store.CompanyTx, auditIDs []string) error {
	for _, table := range syncedTables {
		layout := table.getLayout()
		if layout.auditColumn == "" {
			continue
		}
		firstStamp := tx.ReserveStamps(0)
		update := tx.DB.Exec(`
			UPDATE `+layout.name+` AS target SET changed_at = ?::timestamptz + (row_number - 1) * interval '1 microsecond'
			FROM (
				SELECT ctid, row_number() OVER (ORDER BY changed_at) FROM `+layout.name+`
				WHERE company_id = ? AND `+layout.auditColumn+` = ANY(ARRAY(SELECT unnest(?::uuid[])))
			) AS numbered
			WHERE target.ctid = numbered.ctid`, firstStamp, tx.CompanyID, toUUIDArray(auditIDs))
		if update.Error != nil {
			return layout.wrapError("restamp", update.Error)
		}
		tx.ReserveStamps(int(update.RowsAffected))
	}
	return nil
}

// RotateEpochs gives every company a new epoch and returns the company count.
func RotateEpochs(db *gorm.DB) (int64, error) {
	update := db.Exec("UPDATE company_clocks SET epoch = gen_random_uuid()")
	return update.RowsAffected, update.Error
}
