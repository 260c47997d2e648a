package store

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// CompanyTx is a transaction that holds the lock on a company's clock row.
type CompanyTx struct {
	DB        *gorm.DB
	CompanyID string
	Epoch     string
	// Now is the time at which the lock was acquired, in UTC.
	Now time.Time
	// Notice is sent after the commit. A writer may narrow it.
	Notice ChangeNotice

	lastStamp time.Time
	stamped   bool
}

// NextStamp returns the changed_at value for one row. It is later than every
// other stamp of the company, so stamp order is commit order.
func (tx *CompanyTx) NextStamp() time.Time {
	return tx.ReserveStamps(1)
}

// ReserveStamps reserves count stamps, 1 µs apart, and returns the first.
func (tx *CompanyTx) ReserveStamps(count int) time.Time {
	first := tx.lastStamp.Add(time.Microsecond)
	if tx.Now.After(first) {
		first = tx.Now
	}
	if count > 0 {
		tx.lastStamp = first.Add(time.Duration(count-1) * time.Microsecond)
		tx.stamped = true
	}
	return first
}

// WriteCompany runs write in a transaction that excludes the company's other
// writers. If write took a stamp, listeners are notified after the commit.
func (s *Store) WriteCompany(ctx context.Context, companyID string, write func(tx *CompanyTx) error) error {
	// The notification reuses the connection. Waiting for another one could
	// time out while the pool is exhausted.
	return s.DB.WithContext(ctx).Connection(func(connection *gorm.DB) error {
		tx := &CompanyTx{CompanyID: companyID, Notice: ChangeNotice{CompanyID: companyID}}
		err := connection.WithContext(ctx).Transaction(func(db *gorm.DB) error {
			tx.DB = db
			return s.RunLocked(tx, write)
		})
		if err == nil && tx.stamped {
			notifyChange(ctx, connection, tx.Notice)
		}
		return err
	})
}

// RunLocked locks the clock row inside the open transaction tx.DB and runs
// write. It notifies nobody, so use it only for a company created in tx.DB.
func (s *Store) RunLocked(tx *CompanyTx, write func(tx *CompanyTx) error) error {
	var clock struct {
		LastStamp time.Time
		Epoch     string
	}
	err := tx.DB.Raw("SELECT last_stamp, epoch FROM company_clocks WHERE company_id = ? FOR UPDATE", tx.CompanyID).
		Take(&clock).Error
	if err != nil {
		return err
	}
	tx.Epoch, tx.lastStamp = clock.Epoch, clock.LastStamp.UTC()
	tx.Now = s.Now().UTC().Truncate(time.Microsecond)
	if err := write(tx); err != nil || !tx.stamped {
		return err
	}
	return tx.DB.Exec("UPDATE company_clocks SET last_stamp = ? WHERE company_id = ?", tx.lastStamp, tx.CompanyID).Error
}
