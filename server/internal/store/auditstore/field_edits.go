package auditstore

import (
	"encoding/json"

	"clausemark/server/api"
)

// FieldEdit is one device's patch of an audit or a corrective action.
type FieldEdit struct {
	RecordID string
	ClientID string
	// Fields encodes to a JSON object whose keys are the patched fields.
	Fields any
}

func (c Company) buildFieldEditParameters(edit FieldEdit, time api.Timestamp) (map[string]any, error) {
	fields, err := json.Marshal(edit.Fields)
	return map[string]any{
		"company": c.ID, "record": edit.RecordID, "client": edit.ClientID, "fields": string(fields), "time": time,
	}, err
}

// HasFieldEditAfter reports whether another device patched one of the fields of
// edit after time.
func (c Company) HasFieldEditAfter(edit FieldEdit, time api.Timestamp) (bool, error) {
	parameters, err := c.buildFieldEditParameters(edit, time)
	if err != nil {
		return false, err
	}
	var exists bool
	err = c.DB.Raw(`
		SELECT EXISTS (
			SELECT FROM field_edits
			WHERE company_id = @company AND record_id = @record AND client_id <> @client
				AND edited_at > CAST(CAST(@time AS text) AS timestamptz)
				AND field IN (SELECT json_object_keys(CAST(CAST(@fields AS text) AS json))))`,
		parameters).Scan(&exists).Error
	return exists, err
}

// RecordFieldEdit notes edit for each of its fields that has no newer one.
func (c Company) RecordFieldEdit(edit FieldEdit, editedAt api.Timestamp) error {
	parameters, err := c.buildFieldEditParameters(edit, editedAt)
	if err != nil {
		return err
	}
	return c.DB.Exec(`
		INSERT INTO field_edits (company_id, record_id, field, client_id, edited_at)
		SELECT @company, @record, field, @client, CAST(CAST(@time AS text) AS timestamptz)
		FROM json_object_keys(CAST(CAST(@fields AS text) AS json)) AS field
		ON CONFLICT (company_id, record_id, field) DO UPDATE
		SET client_id = excluded.client_id, edited_at = excluded.edited_at
		WHERE field_edits.edited_at <= excluded.edited_at`,
		parameters).Error
}
