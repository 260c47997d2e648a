package speech_test

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/speech"
)

type engineFunc func(ctx context.Context, wavPath string) (string, error)

func (engineFunc) ListLanguages() []api.Language { return []api.Language{api.LanguageEn} }

func (f engineFunc) Recognize(ctx context.Context, wavPath string, _ api.Language) (string, error) {
	return f(ctx, wavPath)
}

var fixedTextEngine = engineFunc(func(context.Context, string) (string, error) { return " first\n second ", nil })

// encodeTone returns a 48 kHz stereo recording in the format of the file extension.
func encodeTone(t *testing.T, extension string, seconds int) *bytes.Reader {
	t.Helper()
	path := filepath.Join(t.TempDir(), "tone."+extension)
	source := fmt.Sprintf("sine=duration=%d:sample_rate=48000", seconds)
	require.NoError(t, exec.CommandContext(t.Context(), "ffmpeg", "-f", "lavfi", "-i", source, "-ac", "2", path).Run())
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return bytes.NewReader(content)
}

func TestTranscribeConvertsTo16kHzMono(t *testing.T) {
	for _, extension := range []string{"m4a", "webm", "wav"} {
		t.Run(extension, func(t *testing.T) {
			var wav []byte
			engine := engineFunc(func(_ context.Context, wavPath string) (text string, err error) {
				wav, err = os.ReadFile(wavPath)
				return "", err
			})

			_, err := speech.NewService(engine, speech.DefaultLimits()).Transcribe(t.Context(), encodeTone(t, extension, 1), "en")

			require.NoError(t, err)
			assert.EqualValues(t, 1, binary.LittleEndian.Uint16(wav[22:]), "channel count")
			assert.EqualValues(t, 16000, binary.LittleEndian.Uint32(wav[24:]), "sample rate")
			assert.Equal(t, "data", string(wav[36:40]), "last chunk of a 44-byte header")
			assert.InEpsilon(t, 32000, len(wav), 0.05, "byte count of one second")
		})
	}
}

func TestTranscribeNormalizesWhitespace(t *testing.T) {
	text, err := speech.NewService(fixedTextEngine, speech.DefaultLimits()).Transcribe(t.Context(), encodeTone(t, "wav", 1), "en")

	require.NoError(t, err)
	assert.Equal(t, "first second", text)
}

func TestTranscribeRejectsText(t *testing.T) {
	_, err := speech.NewService(fixedTextEngine, speech.DefaultLimits()).Transcribe(t.Context(), strings.NewReader("text"), "en")

	assert.ErrorIs(t, err, speech.ErrInvalidAudio)
}

func TestTranscribeRejectsUnlistedContainer(t *testing.T) {
	// The codec, raw AAC, is allowed, so only the container list can reject this file.
	_, err := speech.NewService(fixedTextEngine, speech.DefaultLimits()).Transcribe(t.Context(), encodeTone(t, "aac", 1), "en")

	assert.ErrorIs(t, err, speech.ErrInvalidAudio)
}

func TestTranscribeEnforcesMaxDuration(t *testing.T) {
	limits := speech.DefaultLimits()
	limits.MaxDuration = 2 * time.Second
	service := speech.NewService(fixedTextEngine, limits)

	_, errorAtLimit := service.Transcribe(t.Context(), encodeTone(t, "wav", 2), "en")
	_, errorPastLimit := service.Transcribe(t.Context(), encodeTone(t, "wav", 5), "en")

	require.NoError(t, errorAtLimit)
	assert.ErrorIs(t, errorPastLimit, speech.ErrTooLong)
}

func TestTranscribeEnforcesConversionTimeout(t *testing.T) {
	limits := speech.DefaultLimits()
	limits.ConversionTimeout = time.Nanosecond

	_, err := speech.NewService(fixedTextEngine, limits).Transcribe(t.Context(), encodeTone(t, "wav", 1), "en")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestTranscribeEnforcesRecognitionTimeout(t *testing.T) {
	limits := speech.DefaultLimits()
	limits.RecognitionTimeout = time.Millisecond
	engine := engineFunc(func(ctx context.Context, _ string) (string, error) {
		<-ctx.Done()
		return "", ctx.Err()
	})

	_, err := speech.NewService(engine, limits).Transcribe(t.Context(), encodeTone(t, "wav", 1), "en")

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestTranscribeEnforcesMaxConcurrency(t *testing.T) {
	limits := speech.DefaultLimits()
	limits.MaxConcurrency = 1
	limits.QueueTimeout = 500 * time.Millisecond
	var service *speech.Service
	// The engine starts a second transcription while the first one runs.
	service = speech.NewService(engineFunc(func(ctx context.Context, _ string) (string, error) {
		return service.Transcribe(ctx, strings.NewReader(""), "en")
	}), limits)

	_, err := service.Transcribe(t.Context(), encodeTone(t, "wav", 1), "en")

	assert.ErrorIs(t, err, speech.ErrBusy)
}

func TestTranscribeRemovesRecordingAfterFailure(t *testing.T) {
	var workDirectory string
	engine := engineFunc(func(_ context.Context, wavPath string) (string, error) {
		workDirectory = filepath.Dir(wavPath)
		return "", assert.AnError
	})

	_, err := speech.NewService(engine, speech.DefaultLimits()).Transcribe(t.Context(), encodeTone(t, "wav", 1), "en")

	require.ErrorIs(t, err, assert.AnError)
	assert.NoDirExists(t, workDirectory)
}
