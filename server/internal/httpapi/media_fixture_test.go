package httpapi_test

import (
	"bytes"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/media"
)

const videoContent = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42 frames"

// mediaFixture is a company with one started audit of one question.
type mediaFixture struct {
	*apitest.Server
	t                              *testing.T
	planner, auditor, unassigned   apitest.Member
	auditID, questionID, versionID string
	mediaDirectory, timestamp      string
}

func newMediaFixture(t *testing.T) *mediaFixture {
	f := &mediaFixture{t: t, mediaDirectory: t.TempDir(), timestamp: api.FormatTimestamp(time.Now())}
	mediaStore, err := media.NewStore(f.mediaDirectory)
	require.NoError(t, err)
	f.Server = apitest.NewServer(t, func(dependencies *httpapi.Dependencies) { dependencies.Media = mediaStore })
	companyID := f.CreateCompany()
	f.planner = f.CreateMember(companyID, api.RolePlanner)
	f.auditor = f.CreateMember(companyID, api.RoleAuditor)
	f.unassigned = f.CreateMember(companyID, api.RoleAuditor)

	f.auditID = f.CreateAudit(f.planner, gin.H{"auditorIds": []string{f.auditor.UserID}})
	template := f.pullPage("").Templates[0]
	f.versionID, f.questionID = template.VersionID, template.Sections[0].Questions[0].ID
	f.applyUpsert("auditStart", f.auditID, gin.H{"auditId": f.auditID, "templateVersionId": f.versionID, "startedAt": f.timestamp})
	return f
}

// pushChange pushes one change as the planner.
func (f *mediaFixture) pushChange(operation, entity, entityID string, payload gin.H) api.ChangeResult {
	f.t.Helper()
	response := f.PushChange(f.planner, operation, entity, entityID, payload)
	return apitest.DecodeOK[api.PushResponse](f.t, response).Results[0]
}

func (f *mediaFixture) applyUpsert(entity, entityID string, payload gin.H) {
	f.t.Helper()
	require.Nil(f.t, f.pushChange("upsert", entity, entityID, payload).Reason, entity)
}

// pushVideo declares content as the auditor's video evidence and returns its id with the result.
func (f *mediaFixture) pushVideo(content io.Reader) (string, api.ChangeResult) {
	evidenceID, hash := uuid.NewString(), sha256.New()
	byteSize, err := io.Copy(hash, content)
	require.NoError(f.t, err)
	response := f.PushChange(f.auditor, "upsert", "evidence", evidenceID, gin.H{
		"id": evidenceID, "auditId": f.auditID, "questionId": f.questionID, "kind": "video", "durationSec": 1,
		"file":     api.EvidenceFile{MimeType: "video/mp4", ByteSize: byteSize, Sha256: fmt.Sprintf("%x", hash.Sum(nil))},
		"actionId": nil, "annotatedOf": nil, "findingId": nil, "text": nil, "caption": "",
		"revisionId": uuid.NewString(), "updatedAt": f.timestamp,
	})
	return evidenceID, apitest.DecodeOK[api.PushResponse](f.t, response).Results[0]
}

func (f *mediaFixture) unassignAuditor() {
	f.applyUpsert("audit", f.auditID, gin.H{
		"id":     f.auditID,
		"fields": gin.H{"auditorIds": []string{f.planner.UserID}},
		"base":   gin.H{"auditorIds": []string{f.auditor.UserID}},
	})
}

func (f *mediaFixture) createVideo(content string) string {
	evidenceID, result := f.pushVideo(strings.NewReader(content))
	require.Nil(f.t, result.Reason)
	return evidenceID
}

func (f *mediaFixture) createUploadedVideo() string {
	evidenceID := f.createVideo(videoContent)
	apitest.RequireStatus(f.t, f.uploadFile(f.auditor, evidenceID, videoContent), http.StatusOK)
	return evidenceID
}

// uploadPhoto declares a photo of 2,048 pixels and uploads one of width.
func (f *mediaFixture) uploadPhoto(width int) *httptest.ResponseRecorder {
	var photo bytes.Buffer
	require.NoError(f.t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, width, 1)), nil))
	evidenceID := f.Upsert(f.auditor, "evidence", gin.H{
		"auditId": f.auditID, "questionId": f.questionID, "kind": "photo", "durationSec": nil,
		"file": api.EvidenceFile{
			MimeType: "image/jpeg", ByteSize: int64(photo.Len()), Sha256: fmt.Sprintf("%x", sha256.Sum256(photo.Bytes())),
			Width: new(2048), Height: new(1),
		},
		"actionId": nil, "annotatedOf": nil, "findingId": nil, "text": nil, "caption": "",
		"revisionId": uuid.NewString(), "updatedAt": f.timestamp,
	})
	return f.uploadFile(f.auditor, evidenceID, photo.String())
}

func (f *mediaFixture) closeAudit() {
	f.applyUpsert("answer", f.auditID+":"+f.questionID, gin.H{
		"auditId": f.auditID, "questionId": f.questionID, "result": "positive", "score": nil, "note": "", "flagged": false,
		"templateVersionId": f.versionID, "baseRev": 0, "updatedAt": f.timestamp,
	})
	records := f.pullPage("")
	contentHash := audit.Content{Answers: records.Answers, Evidence: records.Evidence}.ComputeHash()
	var drawing bytes.Buffer
	require.NoError(f.t, png.Encode(&drawing, image.NewGray(image.Rect(0, 0, 1, 1))))
	signatureID := uuid.NewString()
	f.applyUpsert("signature", signatureID, gin.H{
		"id": signatureID, "auditId": f.auditID, "operatorName": "Operator", "operatorRole": "Supervisor",
		"imagePngBase64": base64.StdEncoding.EncodeToString(drawing.Bytes()), "contentHash": contentHash, "signedAt": f.timestamp,
	})
	f.applyUpsert("auditClose", f.auditID, gin.H{"auditId": f.auditID, "contentHash": contentHash, "closedAt": f.timestamp})
}

func (f *mediaFixture) pullPage(query string) api.SyncPage {
	return apitest.DecodeOK[api.SyncPage](f.t, f.Send(f.planner, http.MethodGet, "/sync"+query, nil))
}

func (f *mediaFixture) newUploadRequest(caller apitest.Member, evidenceID string, content io.Reader) *http.Request {
	return f.NewFormRequest(caller, "/media", map[string]string{"auditId": f.auditID, "evidenceId": evidenceID}, content)
}

func (f *mediaFixture) uploadFile(caller apitest.Member, evidenceID, content string) *httptest.ResponseRecorder {
	return f.Serve(f.newUploadRequest(caller, evidenceID, strings.NewReader(content)))
}

func (f *mediaFixture) downloadFile(caller apitest.Member, remoteKey string) *httptest.ResponseRecorder {
	return f.Send(caller, http.MethodGet, "/media/"+remoteKey, nil)
}
