package auditstore

import (
	"time"

	"gorm.io/gorm"

	"clausemark/server/internal/store"
)

// DeletedFile is the stored file of deleted evidence.
type DeletedFile struct {
	CompanyID  string
	AuditID    string
	EvidenceID string
	SHA256     string `gorm:"column:sha256"`
}

// ListDeletedFiles returns, for all companies, the stored files of deleted
// evidence whose row was last written before changedBefore.
func ListDeletedFiles(db *gorm.DB, changedBefore time.Time) ([]DeletedFile, error) {
	var files []DeletedFile
	err := db.Raw(`
		SELECT company_id, audit_id, id AS evidence_id, file ->> 'sha256' AS sha256 FROM evidence
		WHERE deleted AND remote_key IS NOT NULL AND file IS NOT NULL AND changed_at < ?`, changedBefore).Find(&files).Error
	return files, err
}

// ClearRemoteKey records that the file of evidenceID is no longer stored.
func ClearRemoteKey(tx *store.CompanyTx, evidenceID string) error {
	return tx.DB.Exec("UPDATE evidence SET remote_key = NULL, changed_at = ? WHERE company_id = ? AND id = ?",
		tx.NextStamp(), tx.CompanyID, evidenceID).Error
}
