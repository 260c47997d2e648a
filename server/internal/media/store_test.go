package media_test

import (
	"crypto/sha256"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"clausemark/server/internal/media"
)

const (
	jpegContent      = "\xff\xd8\xff\xe0\x00\x10JFIF\x00 pixels"
	mp4Content       = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42"
	m4aContent       = "\x00\x00\x00\x18ftypM4A \x00\x00\x00\x00M4A mp42"
	quickTimeContent = "\x00\x00\x00\x14ftypqt  \x00\x00\x00\x00qt  "
	heicContent      = "\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"
	webmContent      = "\x1a\x45\xdf\xa3\x9f\x42\x86\x81\x01\x42\x82\x84webm\x42\x87\x81\x04"
)

func createStore(t *testing.T) *media.Store {
	t.Helper()
	store, err := media.NewStore(t.TempDir())
	require.NoError(t, err)
	return store
}

func describeContent(mimeType, content string) media.Descriptor {
	return media.Descriptor{
		CompanyID: "c0", AuditID: "a0", EvidenceID: "e0",
		MIMEType: mimeType,
		ByteSize: int64(len(content)),
		SHA256:   fmt.Sprintf("%x", sha256.Sum256([]byte(content))),
	}
}

func readStoredContent(t *testing.T, store *media.Store, descriptor media.Descriptor) string {
	t.Helper()
	file, err := store.Open(descriptor)
	require.NoError(t, err)
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	require.NoError(t, file.Close())
	return string(content)
}

func assertNothingStored(t *testing.T, store *media.Store, descriptor media.Descriptor) {
	t.Helper()
	_, err := store.Open(descriptor)
	require.ErrorIs(t, err, media.ErrNotFound)
	temporaryFiles, err := os.ReadDir(store.TemporaryDirectory())
	require.NoError(t, err)
	assert.Empty(t, temporaryFiles)
}

func TestSaveAcceptsEachRecorderFormat(t *testing.T) {
	for name, testCase := range map[string]struct{ mimeType, content string }{
		"photo":                {"image/jpeg", jpegContent},
		"Android video":        {"video/mp4", mp4Content},
		"Android audio":        {"audio/mp4", mp4Content},
		"iOS video":            {"video/quicktime", quickTimeContent},
		"iOS video named .mp4": {"video/mp4", quickTimeContent},
		"iOS audio":            {"audio/mp4", m4aContent},
		"WebM video":           {"video/webm", webmContent},
		"WebM audio":           {"audio/webm", webmContent},
	} {
		t.Run(name, func(t *testing.T) {
			store, descriptor := createStore(t), describeContent(testCase.mimeType, testCase.content)

			require.NoError(t, store.Save(descriptor, strings.NewReader(testCase.content)))

			assert.Equal(t, testCase.content, readStoredContent(t, store, descriptor))
		})
	}
}

func TestSaveRejectsAnotherContainer(t *testing.T) {
	for name, testCase := range map[string]struct{ mimeType, content string }{
		"HTML as photo":  {"image/jpeg", "<html><body>text</body></html>"},
		"video as photo": {"image/jpeg", mp4Content},
		"HEIC as video":  {"video/mp4", heicContent},
		"WebM as MP4":    {"audio/mp4", webmContent},
		"unlisted type":  {"text/plain", "text"},
	} {
		t.Run(name, func(t *testing.T) {
			store, descriptor := createStore(t), describeContent(testCase.mimeType, testCase.content)

			err := store.Save(descriptor, strings.NewReader(testCase.content))

			require.ErrorIs(t, err, media.ErrTypeMismatch)
			assertNothingStored(t, store, descriptor)
		})
	}
}

func TestSaveRejectsOtherContent(t *testing.T) {
	for name, content := range map[string]string{
		"altered":   strings.Replace(jpegContent, "pixels", "PIXELS", 1),
		"truncated": jpegContent[:8],
		"extended":  jpegContent + "!",
		"empty":     "",
	} {
		t.Run(name, func(t *testing.T) {
			store, descriptor := createStore(t), describeContent("image/jpeg", jpegContent)

			err := store.Save(descriptor, strings.NewReader(content))

			require.ErrorIs(t, err, media.ErrHashMismatch)
			assertNothingStored(t, store, descriptor)
		})
	}
}

func TestInterruptedSaveStoresNothing(t *testing.T) {
	store, descriptor := createStore(t), describeContent("image/jpeg", jpegContent)

	err := store.Save(descriptor, io.MultiReader(strings.NewReader(jpegContent[:8]), iotest.ErrReader(io.ErrUnexpectedEOF)))

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assertNothingStored(t, store, descriptor)
}

func TestFailedSaveKeepsStoredCopy(t *testing.T) {
	store, descriptor := createStore(t), describeContent("image/jpeg", jpegContent)
	require.NoError(t, store.Save(descriptor, strings.NewReader(jpegContent)))

	require.Error(t, store.Save(descriptor, strings.NewReader("other content")))

	assert.Equal(t, jpegContent, readStoredContent(t, store, descriptor))
}

func TestConcurrentSavesOfOneFileSucceed(t *testing.T) {
	store, descriptor := createStore(t), describeContent("image/jpeg", jpegContent)

	var group errgroup.Group
	for range 8 {
		group.Go(func() error { return store.Save(descriptor, strings.NewReader(jpegContent)) })
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, jpegContent, readStoredContent(t, store, descriptor))
}

func TestSaveRejectsPathSeparatorInID(t *testing.T) {
	store, descriptor := createStore(t), describeContent("image/jpeg", jpegContent)
	descriptor.AuditID = "../a0"

	assert.ErrorContains(t, store.Save(descriptor, strings.NewReader(jpegContent)), "path component")
}

func TestCleanupRemovesOnlyAbandonedFiles(t *testing.T) {
	store := createStore(t)
	activePath := filepath.Join(store.TemporaryDirectory(), "active")
	abandonedPath := filepath.Join(store.TemporaryDirectory(), "abandoned")
	require.NoError(t, os.WriteFile(activePath, nil, 0o600))
	require.NoError(t, os.WriteFile(abandonedPath, nil, 0o600))
	require.NoError(t, os.Chtimes(abandonedPath, time.Time{}, time.Now().Add(-2*time.Hour)))

	require.NoError(t, store.RemoveAbandonedFiles())

	assert.FileExists(t, activePath)
	assert.NoFileExists(t, abandonedPath)
}
