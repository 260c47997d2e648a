package apitest

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"
)

// NewFormRequest returns a multipart POST that streams file as the part "file", before fields.
func (s *Server) NewFormRequest(caller Member, path string, fields map[string]string, file io.Reader) *http.Request {
	s.t.Helper()
	var envelope bytes.Buffer
	form := multipart.NewWriter(&envelope)
	_, err := form.CreateFormFile("file", "capture")
	require.NoError(s.t, err)
	fileOffset := envelope.Len()
	for name, value := range fields {
		require.NoError(s.t, form.WriteField(name, value))
	}
	require.NoError(s.t, form.Close())

	body := io.MultiReader(io.LimitReader(&envelope, int64(fileOffset)), file, &envelope)
	request := s.NewRequest(caller, http.MethodPost, path, body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}
