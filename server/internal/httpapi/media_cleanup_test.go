package httpapi_test

import (
	"path/filepath"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"clausemark/server/internal/jobs"
)

func (f *mediaFixture) createDeletedVideo() {
	f.pushChange("delete", "evidence", f.createUploadedVideo(), gin.H{"auditId": f.auditID})
}

func (f *mediaFixture) removeDeletedFilesAfter(dayCount time.Duration) {
	f.AdvanceClock(dayCount * 24 * time.Hour)
	f.planner = f.StartSession(f.planner)
	require.NoError(f.t, jobs.RemoveDeletedFiles(f.t.Context(), f.Store, f.Dependencies.Media))
}

func (f *mediaFixture) listStoredFiles() []string {
	paths, err := filepath.Glob(filepath.Join(f.mediaDirectory, f.planner.CompanyID, f.auditID, "*"))
	require.NoError(f.t, err)
	return paths
}

func TestFileOfDeletedEvidenceIsKeptFor30Days(t *testing.T) {
	f := newMediaFixture(t)
	f.createDeletedVideo()

	f.removeDeletedFilesAfter(29)

	require.Len(t, f.listStoredFiles(), 1)
}

func TestFileOfDeletedEvidenceIsRemovedAfter30Days(t *testing.T) {
	f := newMediaFixture(t)
	f.createDeletedVideo()

	f.removeDeletedFilesAfter(31)

	require.Empty(t, f.listStoredFiles())
}

func TestRemovalOfAFileReachesDevices(t *testing.T) {
	f := newMediaFixture(t)
	f.createDeletedVideo()
	cursor := f.pullPage("").Cursor

	f.removeDeletedFilesAfter(31)

	require.Nil(t, f.pullPage("?since=" + cursor).Evidence[0].RemoteKey)
}

func TestFileOfLiveEvidenceIsNeverRemoved(t *testing.T) {
	f := newMediaFixture(t)
	f.createUploadedVideo()

	f.removeDeletedFilesAfter(3650)

	require.Len(t, f.listStoredFiles(), 1)
}
