// Package datasync implements the pull and the push of docs/sync.md.
package datasync

import (
	"context"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

// Service serves the sync operations. It keeps no state between requests.
type Service struct {
	store   *store.Store
	decoder *changeDecoder
}

// NewService returns a Service on database.
func NewService(database *store.Store) (*Service, error) {
	decoder, err := newChangeDecoder()
	if err != nil {
		return nil, err
	}
	return &Service{store: database, decoder: decoder}, nil
}

func (s *Service) openCompany(ctx context.Context, companyID string) auditstore.Company {
	return auditstore.Company{DB: s.store.DB.WithContext(ctx), ID: companyID}
}

// checkEpoch refuses a device whose data predates a restore from backup. A
// device without data sends no epoch.
func checkEpoch(deviceEpoch *string, epoch string) error {
	if deviceEpoch != nil && *deviceEpoch != epoch {
		return apierror.New(api.ErrorCodeEpochChanged, "X-Sync-Epoch is not the current epoch: the server was restored from a backup")
	}
	return nil
}
