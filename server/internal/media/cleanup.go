package media

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"time"
)

const (
	cleanupInterval = 15 * time.Minute
	// maxTemporaryFileAge exceeds every request's idle timeout, so an older file has no writer on
	// any instance.
	maxTemporaryFileAge = time.Hour
)

// RunCleanup removes the temporary files that a killed process left, at once and then
// periodically, until ctx is done.
func (s *Store) RunCleanup(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(cleanupInterval)
	defer ticker.Stop()
	for {
		if err := s.removeTemporaryFiles(time.Now().Add(-maxTemporaryFileAge)); err != nil {
			logger.ErrorContext(ctx, "temporary file cleanup failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (s *Store) removeTemporaryFiles(modifiedBefore time.Time) error {
	entries, err := os.ReadDir(s.TemporaryDirectory())
	if err != nil {
		return fmt.Errorf("list temporary directory: %w", err)
	}
	var failures []error
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(modifiedBefore) {
			err = os.RemoveAll(filepath.Join(s.TemporaryDirectory(), entry.Name()))
		}
		// An upload may have completed since the listing.
		if !errors.Is(err, fs.ErrNotExist) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}
