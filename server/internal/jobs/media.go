package jobs

import (
	"context"
	"errors"
	"time"

	"clausemark/server/internal/media"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

const (
	mediaCleanupInterval = 15 * time.Minute
	// deletedFileRetention lets a database backup from before a deletion find the file.
	deletedFileRetention = 30 * 24 * time.Hour
)

// RunMediaCleanup removes abandoned temporary files and the files of deleted
// evidence until ctx ends. Several instances may run it at once.
func RunMediaCleanup(ctx context.Context, database *store.Store, files *media.Store) {
	runPeriodically(ctx, "media cleanup", mediaCleanupInterval, func() error {
		return errors.Join(files.RemoveAbandonedFiles(), RemoveDeletedFiles(ctx, database, files))
	})
}

// RemoveDeletedFiles removes the files of evidence that was deleted more than
// deletedFileRetention ago. One file that cannot be removed does not stop the others.
func RemoveDeletedFiles(ctx context.Context, database *store.Store, files *media.Store) error {
	deletedFiles, err := auditstore.ListDeletedFiles(database.DB.WithContext(ctx), database.Now().Add(-deletedFileRetention))
	if err != nil {
		return err
	}
	var failures []error
	for _, file := range deletedFiles {
		err := files.Remove(media.Descriptor{CompanyID: file.CompanyID, AuditID: file.AuditID, EvidenceID: file.EvidenceID, SHA256: file.SHA256})
		if err == nil {
			err = database.WriteCompany(ctx, file.CompanyID, func(tx *store.CompanyTx) error {
				return auditstore.ClearRemoteKey(tx, file.EvidenceID)
			})
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}
