// Package media stores evidence files in a directory that all server instances share.
package media

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
)

// MaxFileBytes is the maximum of EvidenceFile.byteSize in the OpenAPI file.
const MaxFileBytes = 256 << 20

const directoryMode = 0o750

var (
	// ErrHashMismatch means that the content's size or SHA-256 differs from the descriptor's.
	ErrHashMismatch = errors.New("content does not match byteSize and sha256")
	// ErrTypeMismatch means that the content's container format differs from the descriptor's.
	ErrTypeMismatch = errors.New("content does not match mimeType")
	// ErrNotFound means that no file is stored for the descriptor.
	ErrNotFound = errors.New("file is not stored")

	pathComponentPattern = regexp.MustCompile(`^[0-9a-f-]+$`)
)

// Descriptor identifies a file and holds the properties that its evidence record declares.
type Descriptor struct {
	CompanyID  string
	AuditID    string
	EvidenceID string
	MIMEType   string
	ByteSize   int64
	SHA256     string
}

// Store reads and writes files below one root directory. It is safe for concurrent use, also by
// several processes.
type Store struct {
	rootDirectory string
}

// NewStore creates rootDirectory and its temporary directory if they are absent.
func NewStore(rootDirectory string) (*Store, error) {
	absoluteDirectory, err := filepath.Abs(rootDirectory)
	if err != nil {
		return nil, fmt.Errorf("resolve media directory %q: %w", rootDirectory, err)
	}
	store := &Store{rootDirectory: absoluteDirectory}
	if err := os.MkdirAll(store.TemporaryDirectory(), directoryMode); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	return store, nil
}

// TemporaryDirectory holds incomplete files. It is on the stored files' file system, so that
// rename is atomic.
func (s *Store) TemporaryDirectory() string {
	return filepath.Join(s.rootDirectory, "tmp")
}

// Save verifies content against descriptor and stores it durably. A failure leaves any stored copy
// unchanged. A repeated call replaces the stored copy, which repairs a damaged one.
func (s *Store) Save(descriptor Descriptor, content io.Reader) error {
	path, err := s.buildPath(descriptor)
	if err != nil {
		return err
	}
	temporaryFile, err := os.CreateTemp(s.TemporaryDirectory(), "upload-")
	if err != nil {
		return fmt.Errorf("create temporary file: %w", err)
	}
	defer os.Remove(temporaryFile.Name()) // The name no longer exists after the rename.
	defer temporaryFile.Close()

	if err := copyVerified(temporaryFile, content, descriptor); err != nil {
		return err
	}
	if err := checkContainer(io.NewSectionReader(temporaryFile, 0, descriptor.ByteSize), descriptor.MIMEType); err != nil {
		return err
	}
	if err := checkPhotoSize(io.NewSectionReader(temporaryFile, 0, descriptor.ByteSize)); err != nil {
		return err
	}
	if err := temporaryFile.Sync(); err != nil {
		return fmt.Errorf("fsync temporary file: %w", err)
	}
	return s.renameDurably(temporaryFile.Name(), path)
}

// Open returns the stored file, which the caller closes, or ErrNotFound.
func (s *Store) Open(descriptor Descriptor) (*os.File, error) {
	path, err := s.buildPath(descriptor)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open stored file: %w", err)
	}
	return file, nil
}

// Remove deletes the stored file. It succeeds if there is none.
func (s *Store) Remove(descriptor Descriptor) error {
	path, err := s.buildPath(descriptor)
	if err != nil {
		return err
	}
	if err := os.Remove(path); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("remove stored file: %w", err)
	}
	return nil
}

// buildPath includes the hash, so that a path never refers to two different contents, even if a
// database restore lets an evidence id be declared again.
func (s *Store) buildPath(descriptor Descriptor) (string, error) {
	for _, component := range []string{descriptor.CompanyID, descriptor.AuditID, descriptor.EvidenceID, descriptor.SHA256} {
		if !pathComponentPattern.MatchString(component) {
			return "", fmt.Errorf("path component %q does not match %s", component, pathComponentPattern)
		}
	}
	fileName := descriptor.EvidenceID + "." + descriptor.SHA256
	return filepath.Join(s.rootDirectory, descriptor.CompanyID, descriptor.AuditID, fileName), nil
}

func (s *Store) renameDurably(temporaryPath, path string) error {
	auditDirectory := filepath.Dir(path)
	if err := os.MkdirAll(auditDirectory, directoryMode); err != nil {
		return fmt.Errorf("create audit directory: %w", err)
	}
	if err := os.Rename(temporaryPath, path); err != nil {
		return fmt.Errorf("rename temporary file: %w", err)
	}
	// Each of these directories may have a new entry.
	for _, directory := range []string{auditDirectory, filepath.Dir(auditDirectory), s.rootDirectory} {
		if err := syncDirectory(directory); err != nil {
			return fmt.Errorf("fsync directory: %w", err)
		}
	}
	return nil
}

func copyVerified(destination io.Writer, content io.Reader, descriptor Descriptor) error {
	hash := sha256.New()
	// One extra byte reveals oversized content without reading all of it.
	byteCount, err := io.Copy(io.MultiWriter(destination, hash), io.LimitReader(content, descriptor.ByteSize+1))
	if err != nil {
		return fmt.Errorf("copy content to temporary file: %w", err)
	}
	if byteCount != descriptor.ByteSize || hex.EncodeToString(hash.Sum(nil)) != descriptor.SHA256 {
		return ErrHashMismatch
	}
	return nil
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
