package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/media"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

// errFileNotFound also answers a caller who may not read the audit, so that
// the response does not reveal which evidence exists.
var errFileNotFound = apierror.New(api.ErrorCodeNotFound, "no readable evidence file has this id")

// uploadMedia needs only read access: the record fixes the file's hash, so an
// upload cannot change an audit's content, even after Close. The record's author
// needs none, because an auditor who was unassigned since has the only copy.
func (h *handlers) uploadMedia(c *gin.Context, content io.Reader) (gin.H, error) {
	for _, field := range []string{"auditId", "evidenceId"} {
		if !api.IsValidID(c.PostForm(field)) {
			return nil, apierror.New(api.ErrorCodeInvalidRequest, field+" must be a lower-case UUID", field)
		}
	}
	evidenceID := c.PostForm("evidenceId")
	record, err := h.findFile(c.Request.Context(), evidenceID)
	if err != nil {
		return nil, err
	}
	if !record.isReadable && record.CreatedBy != getPrincipal(c.Request.Context()).UserID {
		return nil, errFileNotFound
	}
	if record.AuditID != c.PostForm("auditId") {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "auditId differs from that of the evidence record", "auditId")
	}

	switch err := h.Media.Save(record.descriptor, content); {
	case errors.Is(err, media.ErrHashMismatch):
		return nil, apierror.New(api.ErrorCodeHashMismatch, err.Error(), "file")
	case errors.Is(err, media.ErrTypeMismatch), errors.Is(err, media.ErrPhotoTooLarge):
		return nil, apierror.New(api.ErrorCodeUnsupportedMedia, err.Error(), "file")
	case err != nil:
		return nil, err
	}

	// The file is durable, so the key is recorded even if the client has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), requestTimeout)
	defer cancel()
	remoteKey := evidenceID
	err = h.Store.WriteCompany(ctx, record.descriptor.CompanyID, func(tx *store.CompanyTx) error {
		return auditstore.SetRemoteKey(tx, evidenceID, remoteKey)
	})
	return gin.H{"remoteKey": remoteKey}, err
}

func (h *handlers) downloadMedia(c *gin.Context) {
	if err := h.serveFile(c, c.Param("key")); err != nil {
		writeError(c, err)
	}
}

func (h *handlers) serveFile(c *gin.Context, evidenceID string) error {
	if !api.IsValidID(evidenceID) {
		return errFileNotFound
	}
	record, err := h.findFile(c.Request.Context(), evidenceID)
	if err != nil {
		return err
	}
	if !record.isReadable || record.Deleted {
		return errFileNotFound
	}
	file, err := h.Media.Open(record.descriptor)
	if errors.Is(err, media.ErrNotFound) {
		return errFileNotFound
	}
	if err != nil {
		return err
	}
	defer file.Close()

	c.Header("Content-Type", record.descriptor.MIMEType)
	c.Header("ETag", `"`+record.descriptor.SHA256+`"`)
	http.ServeContent(idleTimeoutWriter{c.Writer, transferIdleTimeout}, c.Request, "", time.Time{}, file)
	return nil
}

// fileRecord is an evidence file with the caller's access to its audit.
type fileRecord struct {
	*auditstore.EvidenceFile
	descriptor media.Descriptor
	isReadable bool
}

func (h *handlers) findFile(ctx context.Context, evidenceID string) (*fileRecord, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	principal := getPrincipal(ctx)
	company := auditstore.Company{DB: h.Store.DB.WithContext(ctx), ID: principal.CompanyID}
	record, err := company.FindEvidenceFile(evidenceID)
	if err != nil {
		return nil, err
	}
	if record == nil {
		return nil, errFileNotFound
	}
	access, err := company.GetAccess(principal.UserID, principal.Role, record.AuditID)
	if err != nil {
		return nil, err
	}
	descriptor := media.Descriptor{
		CompanyID:  principal.CompanyID,
		AuditID:    record.AuditID,
		EvidenceID: evidenceID,
		MIMEType:   string(record.File.MimeType),
		ByteSize:   record.File.ByteSize,
		SHA256:     record.File.Sha256,
	}
	return &fileRecord{EvidenceFile: record, descriptor: descriptor, isReadable: access.CanRead()}, nil
}
