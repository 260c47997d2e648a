package speech_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/internal/speech"
)

func TestNewTranscriberReturnsNilWithoutEngine(t *testing.T) {
	transcriber, err := speech.NewTranscriber(speech.Config{})

	require.NoError(t, err)
	assert.Equal(t, speech.Transcriber(nil), transcriber)
}

func TestNewTranscriberNamesWhatIsMissing(t *testing.T) {
	t.Setenv("PATH", t.TempDir())
	for expectedError, config := range map[string]speech.Config{
		"SPEECH_ENGINE must be":         {Engine: "other"},
		"requires SPEECH_ENGINE=remote": {URL: "https://speech.invalid"},
		"URL in SPEECH_URL":             {Engine: "remote", URL: "speech.invalid", Model: "small"},
		"requires SPEECH_MODEL":         {Engine: "remote", URL: "https://speech.invalid"},
		"requires ffmpeg":               {Engine: "pocketsphinx"},
	} {
		_, err := speech.NewTranscriber(config)

		assert.ErrorContains(t, err, expectedError)
	}
}
