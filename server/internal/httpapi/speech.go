package httpapi

import (
	"cmp"
	"context"
	"errors"
	"io"
	"slices"

	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/speech"
)

func (h *handlers) GetCapabilities(context.Context, api.GetCapabilitiesRequestObject) (api.GetCapabilitiesResponseObject, error) {
	languages := []api.Language{}
	if h.Transcriber != nil {
		languages = h.Transcriber.ListLanguages()
	}
	return api.GetCapabilities200JSONResponse{DictationLanguages: languages}, nil
}

func (h *handlers) requireTranscriber(c *gin.Context) {
	if h.Transcriber == nil {
		writeError(c, apierror.New(api.ErrorCodeSpeechNotConfigured, "SPEECH_ENGINE is not set"))
	}
}

func (h *handlers) transcribeAudio(c *gin.Context, audio io.Reader) (gin.H, error) {
	language := cmp.Or(api.Language(c.PostForm("language")), api.LanguageEn)
	if !language.Valid() {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "language is not a value of the Language schema", "language")
	}
	if !slices.Contains(h.Transcriber.ListLanguages(), language) {
		return nil, apierror.New(api.ErrorCodeSpeechNotConfigured, "the speech engine has no model for language", "language")
	}
	text, err := h.Transcriber.Transcribe(c.Request.Context(), audio, language)
	switch {
	case err == nil:
		return gin.H{"text": text}, nil
	case errors.Is(err, speech.ErrInvalidAudio):
		return nil, apierror.New(api.ErrorCodeUnsupportedMedia, err.Error(), "file")
	case errors.Is(err, speech.ErrTooLong):
		return nil, apierror.New(api.ErrorCodeBodyTooLarge, err.Error(), "file")
	case errors.Is(err, speech.ErrBusy):
		return nil, apierror.New(api.ErrorCodeRateLimited, err.Error())
	default:
		return nil, apierror.Wrap(err, api.ErrorCodeSpeechFailed, "transcription failed")
	}
}
