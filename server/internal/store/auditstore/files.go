package auditstore

import (
	"encoding/json"

	"clausemark/server/api"
	"clausemark/server/internal/store"
)

// EvidenceFile describes the file of an evidence record, or of evidence that so
// far exists only in a late change.
type EvidenceFile struct {
	AuditID   string
	CreatedBy string
	File      api.EvidenceFile `gorm:"serializer:json"`
	RemoteKey *string
	Deleted   bool
	// ActionOwnerID is nil unless the evidence belongs to a corrective action.
	ActionOwnerID *string
}

// FindEvidenceFile returns the file of evidenceID, which must be a UUID, or nil
// if the evidence does not exist or has no file.
func (c Company) FindEvidenceFile(evidenceID string) (*EvidenceFile, error) {
	var files []*EvidenceFile
	err := c.DB.Raw(`
		SELECT evidence.audit_id, evidence.created_by, file, remote_key, evidence.deleted, action.owner_id AS action_owner_id
		FROM evidence LEFT JOIN corrective_actions AS action ON (action.company_id, action.id) = (evidence.company_id, action_id)
		WHERE evidence.company_id = @company AND evidence.id = @id AND file IS NOT NULL
		UNION ALL
		SELECT audit_id, created_by, file, remote_key, false, NULL FROM late_evidence_files
		WHERE company_id = @company AND evidence_id = @id`,
		map[string]any{"company": c.ID, "id": evidenceID}).Find(&files).Error
	if err != nil || len(files) == 0 {
		return nil, err
	}
	return files[0], nil
}

// SetRemoteKey records that the file of evidenceID is stored. It changes nothing
// if a key is already set.
func SetRemoteKey(tx *store.CompanyTx, evidenceID, remoteKey string) error {
	records, err := Evidences.Find(InTransaction(tx), []string{evidenceID})
	if err != nil {
		return err
	}
	if len(records) == 0 {
		return tx.DB.Exec("UPDATE late_evidence_files SET remote_key = ? WHERE company_id = ? AND evidence_id = ? AND remote_key IS NULL",
			remoteKey, tx.CompanyID, evidenceID).Error
	}
	if records[0].RemoteKey != nil {
		return nil
	}
	records[0].RemoteKey = &remoteKey
	return Evidences.Save(tx, records)
}

// AddLateEvidenceFile allows the upload of a file whose evidence arrived after Close.
func (c Company) AddLateEvidenceFile(evidenceID, auditID, authorID string, file api.EvidenceFile) error {
	fileJSON, err := json.Marshal(file)
	if err != nil {
		return err
	}
	return c.DB.Exec(`
		INSERT INTO late_evidence_files (company_id, evidence_id, audit_id, created_by, file) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT DO NOTHING`, c.ID, evidenceID, auditID, authorID, string(fileJSON)).Error
}

// TakeLateEvidenceFile removes the late file that matches new evidence. It
// returns that file's remote key, or nil if there is no uploaded file.
func (c Company) TakeLateEvidenceFile(evidenceID, auditID string, sha256 api.Sha256) (*string, error) {
	var file struct{ RemoteKey *string }
	err := c.DB.Raw(`
		DELETE FROM late_evidence_files
		WHERE company_id = ? AND evidence_id = ? AND audit_id = ? AND file ->> 'sha256' = ?
		RETURNING remote_key`, c.ID, evidenceID, auditID, sha256).Find(&file).Error
	return file.RemoteKey, err
}
