package speech

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"os"

	"clausemark/server/api"
)

const maxResponseBytes = 1 << 20

// RemoteEngine is the Engine that posts to the operator's own speech server.
type RemoteEngine struct {
	// URL is the full address of the transcription endpoint.
	URL   string
	Model string
	// Token is sent as a bearer token unless it is empty.
	Token string
}

// ListLanguages implements Engine.
func (RemoteEngine) ListLanguages() []api.Language {
	return []api.Language{api.LanguageEn, api.LanguageEs}
}

// Recognize implements Engine. Its errors omit the response body, which may hold a transcript.
func (e RemoteEngine) Recognize(ctx context.Context, wavPath string, language api.Language) (string, error) {
	body, contentType, err := e.encodeForm(wavPath, language)
	if err != nil {
		return "", fmt.Errorf("encode speech request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, e.URL, body)
	if err != nil {
		return "", fmt.Errorf("create speech request: %w", err)
	}
	request.Header.Set("Content-Type", contentType)
	if e.Token != "" {
		request.Header.Set("Authorization", "Bearer "+e.Token)
	}

	// A redirect would send the recording to an address that the operator did not configure.
	client := http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	response, err := client.Do(request)
	if err != nil {
		return "", fmt.Errorf("send speech request: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("speech server returned status %d", response.StatusCode)
	}

	// Older whisper.cpp servers report errors with status 200 and no "text".
	var result struct {
		Text *string `json:"text"`
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result)
	if err != nil || result.Text == nil {
		return "", errors.New(`speech server response is not a JSON object with a string "text"`)
	}
	return *result.Text, nil
}

// encodeForm buffers the form, at most 20 MB, so that the request has a Content-Length.
func (e RemoteEngine) encodeForm(wavPath string, language api.Language) (body *bytes.Buffer, contentType string, err error) {
	wav, err := os.ReadFile(wavPath)
	if err != nil {
		return nil, "", err
	}
	body = &bytes.Buffer{}
	form := multipart.NewWriter(body)
	for name, value := range map[string]string{"model": e.Model, "language": string(language), "response_format": "json"} {
		if err := form.WriteField(name, value); err != nil {
			return nil, "", err
		}
	}
	filePart, err := form.CreateFormFile("file", "speech.wav")
	if err != nil {
		return nil, "", err
	}
	if _, err := filePart.Write(wav); err != nil {
		return nil, "", err
	}
	return body, form.FormDataContentType(), form.Close()
}
