// Package fixedspeech stands in for a speech engine, so that development needs no ffmpeg.
package fixedspeech

import (
	"context"
	"io"

	"clausemark/server/api"
)

// Transcriber returns the same sentence for every recording.
type Transcriber struct{}

// ListLanguages implements speech.Transcriber.
func (Transcriber) ListLanguages() []api.Language {
	return []api.Language{api.LanguageEn, api.LanguageEs}
}

// Transcribe implements speech.Transcriber.
func (Transcriber) Transcribe(_ context.Context, _ io.Reader, language api.Language) (string, error) {
	if language == api.LanguageEs {
		return "Los registros de formación de los nuevos operarios están incompletos.", nil
	}
	return "Training records for the new operators are not complete.", nil
}
