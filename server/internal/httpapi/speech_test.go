package httpapi_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/speech"
)

// echoTranscriber returns its inputs as the transcript, with err.
type echoTranscriber struct{ err error }

func (*echoTranscriber) ListLanguages() []api.Language {
	return []api.Language{api.LanguageEn, api.LanguageEs}
}

func (e *echoTranscriber) Transcribe(_ context.Context, audio io.Reader, language api.Language) (string, error) {
	content, _ := io.ReadAll(audio)
	return string(language) + ":" + string(content), e.err
}

type speechFixture struct {
	*apitest.Server
	auditor apitest.Member
}

func newSpeechFixture(t *testing.T, transcriber speech.Transcriber) speechFixture {
	server := apitest.NewServer(t, func(dependencies *httpapi.Dependencies) { dependencies.Transcriber = transcriber })
	return speechFixture{server, server.CreateMember(server.CreateCompany(), api.RoleAuditor)}
}

func (f speechFixture) transcribeAudio(language, audio string) *httptest.ResponseRecorder {
	return f.Serve(f.NewFormRequest(f.auditor, "/transcribe", map[string]string{"language": language}, strings.NewReader(audio)))
}

func TestCapabilitiesListNoLanguageWithoutEngine(t *testing.T) {
	fixture := newSpeechFixture(t, nil)

	response := fixture.Send(fixture.auditor, http.MethodGet, "/capabilities", nil)

	assert.JSONEq(t, `{"dictationLanguages":[]}`, response.Body.String())
}

func TestCapabilitiesListOnlyTheLanguagesOfTheEngine(t *testing.T) {
	fixture := newSpeechFixture(t, speech.NewService(speech.PocketSphinx{}, speech.DefaultLimits()))

	response := fixture.Send(fixture.auditor, http.MethodGet, "/capabilities", nil)

	assert.JSONEq(t, `{"dictationLanguages":["en"]}`, response.Body.String())
}

func TestTranscribeRejectsLanguageThatTheEngineLacks(t *testing.T) {
	fixture := newSpeechFixture(t, speech.NewService(speech.PocketSphinx{}, speech.DefaultLimits()))

	apitest.RequireError(t, fixture.transcribeAudio("es", "audio"), api.ErrorCodeSpeechNotConfigured)
}

func TestTranscribePassesAudioAndLanguage(t *testing.T) {
	response := newSpeechFixture(t, &echoTranscriber{}).transcribeAudio("es", "samples")

	assert.JSONEq(t, `{"text":"es:samples"}`, response.Body.String())
}

func TestTranscribeDefaultsToEnglish(t *testing.T) {
	response := newSpeechFixture(t, &echoTranscriber{}).transcribeAudio("", "audio")

	assert.JSONEq(t, `{"text":"en:audio"}`, response.Body.String())
}

func TestTranscribeRejectsUnknownLanguage(t *testing.T) {
	response := newSpeechFixture(t, &echoTranscriber{}).transcribeAudio("fr", "audio")

	apitest.RequireError(t, response, api.ErrorCodeInvalidRequest)
}

func TestTranscribeRequiresEngine(t *testing.T) {
	response := newSpeechFixture(t, nil).transcribeAudio("en", "audio")

	apitest.RequireError(t, response, api.ErrorCodeSpeechNotConfigured)
}

func TestTranscribeRequiresSession(t *testing.T) {
	fixture := newSpeechFixture(t, &echoTranscriber{})
	fixture.auditor.SessionToken = ""

	apitest.RequireError(t, fixture.transcribeAudio("en", "audio"), api.ErrorCodeUnauthenticated)
}

func TestTranscribeRejectsOversizedRequest(t *testing.T) {
	fixture := newSpeechFixture(t, &echoTranscriber{})
	request := fixture.NewFormRequest(fixture.auditor, "/transcribe", nil, strings.NewReader("audio"))
	request.ContentLength = 33 << 20

	apitest.RequireError(t, fixture.Serve(request), api.ErrorCodeBodyTooLarge)
}

func TestTranscribeMapsFailureToErrorCode(t *testing.T) {
	transcriber := &echoTranscriber{}
	fixture := newSpeechFixture(t, transcriber)
	for cause, expectedCode := range map[error]api.ErrorCode{
		speech.ErrInvalidAudio: api.ErrorCodeUnsupportedMedia,
		speech.ErrTooLong:      api.ErrorCodeBodyTooLarge,
		speech.ErrBusy:         api.ErrorCodeRateLimited,
		assert.AnError:         api.ErrorCodeSpeechFailed,
	} {
		transcriber.err = cause

		apitest.RequireError(t, fixture.transcribeAudio("en", "audio"), expectedCode)
	}
}
