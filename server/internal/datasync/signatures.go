package datasync

import (
	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/store/auditstore"
)

type addSignature api.SignaturePayload

func (c addSignature) isValid() bool {
	return audit.HasText(c.OperatorName, c.OperatorRole) && audit.IsValidTimestamp(c.SignedAt) &&
		audit.IsValidSignatureImage(c.ImagePngBase64)
}

func (c addSignature) getTarget() target {
	return target{kind: kindSignature, key: c.ID, auditID: c.AuditID}
}

func (c addSignature) apply(run *execution) error {
	if _, err := run.requireOpenAudit(c.AuditID); err != nil {
		return err
	}
	existing, err := run.signatures.findInAudit(c.ID, c.AuditID)
	if err != nil {
		return err
	}
	if existing != nil {
		// A signature is immutable, so only an exact repeat is accepted.
		if existing.OperatorName != c.OperatorName || existing.OperatorRole != c.OperatorRole ||
			existing.ImagePngBase64 != c.ImagePngBase64 || existing.ContentHash != c.ContentHash {
			return errInvalidChange
		}
		return nil
	}
	run.signatures.put(&auditstore.Signature{
		ID: c.ID, AuditID: c.AuditID, OperatorName: c.OperatorName, OperatorRole: c.OperatorRole,
		ImagePngBase64: c.ImagePngBase64, ContentHash: c.ContentHash,
		SignedAt: run.author.clampTime(c.SignedAt), CreatedBy: run.author.userID,
	})
	return nil
}

func (run *execution) deleteSignature(signatureID, auditID string) error {
	if _, err := run.requireOpenAudit(auditID); err != nil {
		return err
	}
	signature, err := run.signatures.require(signatureID, auditID)
	if err != nil {
		return err
	}
	signature.Deleted = true
	run.signatures.put(signature)
	return nil
}
