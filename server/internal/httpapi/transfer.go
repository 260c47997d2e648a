package httpapi

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"
	"time"

	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
)

const (
	// transferIdleTimeout ends a stalled transfer. The total duration has no
	// limit, so that a large video can cross a slow connection.
	transferIdleTimeout = time.Minute
	// maxMultipartMemory is the size above which c.FormFile spools a file to os.TempDir.
	maxMultipartMemory = 256 << 10
	// maxFormOverheadBytes covers the boundaries, part headers and text fields.
	maxFormOverheadBytes = 64 << 10
)

// handleFormFile returns a handler that receives a multipart form, passes its
// "file" part to handle, and sends the result as JSON.
func handleFormFile(maxFileBytes int64, handle func(*gin.Context, io.Reader) (gin.H, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		// net/http removes the spooled files of the original request only, and c.Request is a copy.
		defer removeSpooledFiles(c.Request)
		file, err := receiveFormFile(c, maxFileBytes+maxFormOverheadBytes)
		if err != nil {
			writeError(c, err)
			return
		}
		defer file.Close()
		body, err := handle(c, file)
		if err != nil {
			writeError(c, err)
			return
		}
		c.JSON(http.StatusOK, body)
	}
}

func receiveFormFile(c *gin.Context, maxRequestBytes int64) (multipart.File, error) {
	if c.Request.ContentLength > maxRequestBytes {
		return nil, &http.MaxBytesError{Limit: maxRequestBytes}
	}
	controller := http.NewResponseController(c.Writer)
	c.Request.Body = http.MaxBytesReader(c.Writer, idleTimeoutReader{c.Request.Body, controller}, maxRequestBytes)
	header, err := c.FormFile("file")
	if err != nil {
		return nil, classifyFormError(err)
	}
	// An expired read deadline would cancel the request's context while the file is processed.
	_ = controller.SetReadDeadline(time.Time{})
	return header.Open()
}

func classifyFormError(err error) error {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isDiskFailure := errors.AsType[*fs.PathError](err)
	switch {
	case isTooLarge, isDiskFailure:
		return err
	case errors.Is(err, os.ErrDeadlineExceeded):
		return apierror.New(api.ErrorCodeUnavailable, "the request body stalled")
	default:
		return apierror.New(api.ErrorCodeInvalidRequest, "the body must be a complete multipart form with a file part", "file")
	}
}

func removeSpooledFiles(request *http.Request) {
	if request.MultipartForm != nil {
		_ = request.MultipartForm.RemoveAll()
	}
}

// idleTimeoutReader renews the connection's read deadline before each read.
type idleTimeoutReader struct {
	io.ReadCloser
	controller *http.ResponseController
}

func (r idleTimeoutReader) Read(buffer []byte) (int, error) {
	_ = r.controller.SetReadDeadline(time.Now().Add(transferIdleTimeout))
	return r.ReadCloser.Read(buffer)
}

// idleTimeoutWriter renews the connection's write deadline before each write.
type idleTimeoutWriter struct {
	http.ResponseWriter
	timeout time.Duration
}

func (w idleTimeoutWriter) Write(data []byte) (int, error) {
	_ = http.NewResponseController(w.ResponseWriter).SetWriteDeadline(time.Now().Add(w.timeout))
	return w.ResponseWriter.Write(data)
}
