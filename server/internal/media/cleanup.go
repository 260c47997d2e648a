package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"time"
)

// maxTemporaryFileAge exceeds every request's idle timeout, so an older file has no writer on any
// instance.
const maxTemporaryFileAge = time.Hour

// RemoveAbandonedFiles removes the temporary files that a killed process left.
func (s *Store) RemoveAbandonedFiles() error {
	entries, err := os.ReadDir(s.TemporaryDirectory())
	if err != nil {
		return fmt.Errorf("list temporary directory: %w", err)
	}
	var failures []error
	for _, entry := range entries {
		info, err := entry.Info()
		if err == nil && time.Since(info.ModTime()) > maxTemporaryFileAge {
			err = os.RemoveAll(filepath.Join(s.TemporaryDirectory(), entry.Name()))
		}
		// An upload may have completed since the listing.
		if !errors.Is(err, fs.ErrNotExist) {
			failures = append(failures, err)
		}
	}
	return errors.Join(failures...)
}
