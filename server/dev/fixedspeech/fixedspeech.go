// Package fixedspeech stands in for a speech engine, so that development needs no ffmpeg.
package fixedspeech

import (
	"context"
	"io"
)

// Transcriber returns the same sentence for every recording.
type Transcriber struct{}

// Transcribe implements speech.Transcriber.
func (Transcriber) Transcribe(_ context.Context, _ io.Reader, language string) (string, error) {
	if language == "es" {
		return "Los registros de formación de los nuevos operarios están incompletos.", nil
	}
	return "Training records for the new operators are not complete.", nil
}
