//go:build speech

package httpapi_test

import (
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/internal/speech"
)

func runProgram(t *testing.T, name string, arguments ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, string(output))
}

// transcribeAsM4A encodes ffmpeg's input as the app records it and posts it to PocketSphinx.
func transcribeAsM4A(t *testing.T, inputArguments ...string) *httptest.ResponseRecorder {
	t.Helper()
	m4aPath := filepath.Join(t.TempDir(), "recording.m4a")
	runProgram(t, "ffmpeg", append(inputArguments, "-ar", "44100", "-c:a", "aac", m4aPath)...)
	recording, err := os.ReadFile(m4aPath)
	require.NoError(t, err)
	transcriber, err := speech.NewTranscriber(speech.Config{Engine: "pocketsphinx"})
	require.NoError(t, err)
	return newSpeechFixture(t, transcriber).transcribeAudio("en", string(recording))
}

func TestPocketSphinxTranscribesSentence(t *testing.T) {
	const sentence = "training records for the new operators are not complete"
	wavPath := filepath.Join(t.TempDir(), "sentence.wav")
	runProgram(t, "flite", "-voice", "rms", "-t", sentence, "-o", wavPath)

	response := transcribeAsM4A(t, "-i", wavPath)

	assert.JSONEq(t, `{"text":"`+sentence+`"}`, response.Body.String())
}

func TestPocketSphinxTranscribesSilenceAsEmptyText(t *testing.T) {
	response := transcribeAsM4A(t, "-f", "lavfi", "-i", "anullsrc=duration=2")

	assert.JSONEq(t, `{"text":""}`, response.Body.String())
}
