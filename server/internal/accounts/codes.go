package accounts

import (
	"context"
	"slices"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/ratelimit"
)

var errInvalidCode = apierror.New(api.ErrorCodeInvalidCode, "code is wrong, used or expired", "code")

// verifyCode returns the id of the unexpired row of table that code belongs to.
func (s *Service) verifyCode(ctx context.Context, table, email, code string, counters []ratelimit.Counter) (rowID string, err error) {
	err = s.limiter.CountFailure(ctx, counters, func() error {
		var rowIDs []string
		err := s.store.DB.WithContext(ctx).Table(table).
			Where("email = ? AND expires_at > ?", email, s.store.Now()).Pluck("id", &rowIDs).Error
		if err != nil {
			return err
		}
		index := slices.IndexFunc(rowIDs, func(id string) bool { return auth.MatchesCode(s.secret, id, code) })
		if index < 0 {
			return errInvalidCode
		}
		rowID = rowIDs[index]
		return nil
	})
	return rowID, err
}
