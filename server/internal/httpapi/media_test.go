package httpapi_test

import (
	"io"
	"math/rand/v2"
	"net/http"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
)

func TestUploadedFileDownloadsOnAnotherDevice(t *testing.T) {
	f := newMediaFixture(t)

	response := f.uploadFile(f.auditor, f.createVideo(videoContent), videoContent)

	download := f.downloadFile(f.planner, apitest.DecodeOK[map[string]string](t, response)["remoteKey"])
	assert.Equal(t, videoContent, download.Body.String())
	assert.Equal(t, "video/mp4", download.Header().Get("Content-Type"))
}

func TestUploadPublishesRemoteKeyToNextPull(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createVideo(videoContent)
	cursor := f.pullPage("").Cursor

	f.uploadFile(f.auditor, evidenceID, videoContent)

	evidence := f.pullPage("?since=" + cursor).Evidence
	require.Len(t, evidence, 1)
	assert.Equal(t, &evidenceID, evidence[0].RemoteKey)
}

func TestRepeatedUploadChangesNothing(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createUploadedVideo()
	cursor := f.pullPage("").Cursor

	response := f.uploadFile(f.auditor, evidenceID, videoContent)

	assert.JSONEq(t, `{"remoteKey":"`+evidenceID+`"}`, response.Body.String())
	assert.Empty(t, f.pullPage("?since="+cursor).Evidence)
}

func TestUploadSetsRemoteKeyAgainAfterDatabaseRestore(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createUploadedVideo()
	require.NoError(t, f.Store.DB.Exec("UPDATE evidence SET remote_key = NULL").Error)

	f.uploadFile(f.auditor, evidenceID, videoContent)

	assert.Equal(t, &evidenceID, f.pullPage("").Evidence[0].RemoteKey)
}

func TestUploadReplacesMissingFile(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createUploadedVideo()
	require.NoError(t, os.RemoveAll(filepath.Join(f.mediaDirectory, f.auditor.CompanyID)))
	apitest.RequireError(t, f.downloadFile(f.auditor, evidenceID), api.ErrorCodeNotFound)

	f.uploadFile(f.auditor, evidenceID, videoContent)

	assert.Equal(t, videoContent, f.downloadFile(f.auditor, evidenceID).Body.String())
}

func TestUploadSucceedsAfterClose(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createVideo(videoContent)
	f.closeAudit()

	f.uploadFile(f.auditor, evidenceID, videoContent)

	assert.Equal(t, &evidenceID, f.pullPage("").Evidence[0].RemoteKey)
}

func TestUploadSucceedsForLateEvidence(t *testing.T) {
	f := newMediaFixture(t)
	f.closeAudit()
	evidenceID, result := f.pushVideo(strings.NewReader(videoContent))
	require.Equal(t, new(api.RejectionReasonAuditClosed), result.Reason)

	f.uploadFile(f.auditor, evidenceID, videoContent)

	assert.Equal(t, videoContent, f.downloadFile(f.planner, evidenceID).Body.String())
}

func TestUploadSucceedsForUnassignedAuthor(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createVideo(videoContent)
	f.unassignAuditor()

	f.uploadFile(f.auditor, evidenceID, videoContent)

	assert.Equal(t, videoContent, f.downloadFile(f.planner, evidenceID).Body.String())
}

func TestUploadSucceedsForUnassignedAuthorOfLateEvidence(t *testing.T) {
	f := newMediaFixture(t)
	f.closeAudit()
	evidenceID, _ := f.pushVideo(strings.NewReader(videoContent))
	f.applyUpsert("auditReopen", f.auditID, gin.H{"auditId": f.auditID, "reason": "Late video", "reopenedAt": f.timestamp})
	f.unassignAuditor()

	f.uploadFile(f.auditor, evidenceID, videoContent)

	assert.Equal(t, videoContent, f.downloadFile(f.planner, evidenceID).Body.String())
}

func TestDownloadRefusesUnassignedAuthor(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createUploadedVideo()
	f.unassignAuditor()

	apitest.RequireError(t, f.downloadFile(f.auditor, evidenceID), api.ErrorCodeNotFound)
}

func TestUploadRejectsOtherContent(t *testing.T) {
	f := newMediaFixture(t)

	response := f.uploadFile(f.auditor, f.createVideo(videoContent), strings.ToUpper(videoContent))

	apitest.RequireError(t, response, api.ErrorCodeHashMismatch)
	assert.Nil(t, f.pullPage("").Evidence[0].RemoteKey)
}

func TestUploadRejectsOtherContainer(t *testing.T) {
	f := newMediaFixture(t)

	response := f.uploadFile(f.auditor, f.createVideo("<html></html>"), "<html></html>")

	apitest.RequireError(t, response, api.ErrorCodeUnsupportedMedia)
}

func TestUploadAcceptsPhotoAtTheSizeLimit(t *testing.T) {
	apitest.RequireStatus(t, newMediaFixture(t).uploadPhoto(2048), http.StatusOK)
}

func TestUploadRejectsPhotoWiderThanItsRecordDeclares(t *testing.T) {
	apitest.RequireError(t, newMediaFixture(t).uploadPhoto(2049), api.ErrorCodeUnsupportedMedia)
}

func TestUploadNamesInvalidField(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createVideo(videoContent)
	for _, testCase := range []struct{ auditID, evidenceID, expectedField string }{
		{"", evidenceID, "auditId"},
		{uuid.NewString(), evidenceID, "auditId"},
		{f.auditID, "1", "evidenceId"},
	} {
		fields := map[string]string{"auditId": testCase.auditID, "evidenceId": testCase.evidenceID}

		response := f.Serve(f.NewFormRequest(f.auditor, "/media", fields, strings.NewReader(videoContent)))

		assert.Equal(t, &[]string{testCase.expectedField}, apitest.RequireError(t, response, api.ErrorCodeInvalidRequest).Fields)
	}
}

func TestUploadRejectsOversizedRequest(t *testing.T) {
	f := newMediaFixture(t)
	request := f.newUploadRequest(f.auditor, uuid.NewString(), strings.NewReader(videoContent))
	request.ContentLength = 257 << 20

	apitest.RequireError(t, f.Serve(request), api.ErrorCodeBodyTooLarge)
}

func TestUploadRequiresEvidenceRecord(t *testing.T) {
	f := newMediaFixture(t)

	apitest.RequireError(t, f.uploadFile(f.auditor, uuid.NewString(), videoContent), api.ErrorCodeNotFound)
}

func TestMediaRequiresReadAccess(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createUploadedVideo()
	otherPlanner := f.CreateMember(f.CreateCompany(), api.RolePlanner)
	for name, testCase := range map[string]struct {
		caller       apitest.Member
		expectedCode api.ErrorCode
	}{
		"anonymous":          {apitest.Member{CompanyID: f.auditor.CompanyID}, api.ErrorCodeUnauthenticated},
		"unassigned auditor": {f.unassigned, api.ErrorCodeNotFound},
		"other company":      {otherPlanner, api.ErrorCodeNotFound},
		"not a member":       {apitest.Member{Tokens: otherPlanner.Tokens, CompanyID: f.auditor.CompanyID}, api.ErrorCodeNotAMember},
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireError(t, f.uploadFile(testCase.caller, evidenceID, videoContent), testCase.expectedCode)
			apitest.RequireError(t, f.downloadFile(testCase.caller, evidenceID), testCase.expectedCode)
		})
	}
}

func TestDownloadServesUncompressedRange(t *testing.T) {
	f := newMediaFixture(t)
	content := videoContent + strings.Repeat("a", 4096-len(videoContent))
	evidenceID := f.createVideo(content)
	f.uploadFile(f.auditor, evidenceID, content)
	request := f.NewRequest(f.auditor, http.MethodGet, "/media/"+evidenceID, http.NoBody)
	request.Header.Set("Range", "bytes=4-")
	request.Header.Set("Accept-Encoding", "gzip")

	response := f.Serve(request)

	apitest.RequireStatus(t, response, http.StatusPartialContent)
	assert.Equal(t, "bytes 4-4095/4096", response.Header().Get("Content-Range"))
	assert.Equal(t, content[4:], response.Body.String())
}

func TestDownloadHidesDeletedEvidence(t *testing.T) {
	f := newMediaFixture(t)
	evidenceID := f.createUploadedVideo()

	f.pushChange("delete", "evidence", evidenceID, gin.H{"auditId": f.auditID})

	apitest.RequireError(t, f.downloadFile(f.auditor, evidenceID), api.ErrorCodeNotFound)
}

func TestDownloadRejectsMalformedKey(t *testing.T) {
	f := newMediaFixture(t)

	apitest.RequireError(t, f.downloadFile(f.auditor, "1"), api.ErrorCodeNotFound)
}

// This test is not parallel, because it reads the allocations of the whole process.
func TestUploadDoesNotBufferFileInMemory(t *testing.T) {
	const fileBytes = 64 << 20
	generateContent := func() io.Reader {
		return io.MultiReader(strings.NewReader(videoContent), io.LimitReader(rand.NewChaCha8([32]byte{}), fileBytes))
	}
	f := newMediaFixture(t)
	evidenceID, result := f.pushVideo(generateContent())
	require.Nil(t, result.Reason)
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	response := f.Serve(f.newUploadRequest(f.auditor, evidenceID, generateContent()))
	runtime.ReadMemStats(&after)

	apitest.RequireStatus(t, response, http.StatusOK)
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(fileBytes/8))
}
