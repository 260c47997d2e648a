// Package speech transcribes recorded audio with a configurable engine.
package speech

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"
	"time"

	"golang.org/x/sync/semaphore"

	"clausemark/server/api"
)

// MaxFileBytes exceeds the size of a 10-minute recording at 320 kbit/s.
const MaxFileBytes = 32 << 20

var (
	// ErrInvalidAudio means that the file has no decodable audio in a supported container.
	ErrInvalidAudio = errors.New("file has no decodable audio in an MP4, WebM or WAV container")
	// ErrTooLong means that the audio exceeds Limits.MaxDuration.
	ErrTooLong = errors.New("audio exceeds the maximum duration")
	// ErrBusy means that Limits.MaxConcurrency transcriptions ran for all of Limits.QueueTimeout.
	ErrBusy = errors.New("concurrent transcription limit reached")
)

// Transcriber turns a recording into text. language is one of ListLanguages.
type Transcriber interface {
	ListLanguages() []api.Language
	Transcribe(ctx context.Context, audio io.Reader, language api.Language) (string, error)
}

// Engine recognizes speech in a 16 kHz, mono, 16-bit WAV file. It may write other files in the
// directory of wavPath, which the caller removes.
type Engine interface {
	ListLanguages() []api.Language
	Recognize(ctx context.Context, wavPath string, language api.Language) (string, error)
}

// Limits bounds the resources that transcription uses on one instance.
type Limits struct {
	MaxConcurrency     int
	MaxDuration        time.Duration
	QueueTimeout       time.Duration
	ConversionTimeout  time.Duration
	RecognitionTimeout time.Duration
}

// DefaultLimits returns the production limits. MaxDuration is the maximum of Evidence.durationSec
// in the OpenAPI file.
func DefaultLimits() Limits {
	return Limits{
		MaxConcurrency:     2,
		MaxDuration:        610 * time.Second,
		QueueTimeout:       20 * time.Second,
		ConversionTimeout:  30 * time.Second,
		RecognitionTimeout: 5 * time.Minute,
	}
}

// Service is the Transcriber that converts a recording with ffmpeg and passes it to an Engine.
type Service struct {
	engine    Engine
	limits    Limits
	semaphore *semaphore.Weighted
}

// NewService returns a Service for engine.
func NewService(engine Engine, limits Limits) *Service {
	return &Service{engine: engine, limits: limits, semaphore: semaphore.NewWeighted(int64(limits.MaxConcurrency))}
}

// ListLanguages returns the languages of the engine.
func (s *Service) ListLanguages() []api.Language { return s.engine.ListLanguages() }

// Transcribe returns the text with single spaces between words. Silence gives an empty string.
func (s *Service) Transcribe(ctx context.Context, audio io.Reader, language api.Language) (string, error) {
	queueContext, cancelQueue := context.WithTimeout(ctx, s.limits.QueueTimeout)
	defer cancelQueue()
	if s.semaphore.Acquire(queueContext, 1) != nil {
		return "", ErrBusy
	}
	defer s.semaphore.Release(1)

	workDirectory, err := os.MkdirTemp("", "speech-")
	if err != nil {
		return "", fmt.Errorf("create work directory: %w", err)
	}
	defer os.RemoveAll(workDirectory)

	wavPath, err := convertToWAV(ctx, audio, workDirectory, s.limits)
	if err != nil {
		return "", err
	}
	recognitionContext, cancelRecognition := context.WithTimeout(ctx, s.limits.RecognitionTimeout)
	defer cancelRecognition()
	text, err := s.engine.Recognize(recognitionContext, wavPath, language)
	if err != nil {
		return "", err
	}
	return strings.Join(strings.Fields(text), " "), nil
}
