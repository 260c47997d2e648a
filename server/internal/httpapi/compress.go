package httpapi

import (
	"bytes"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzip"
)

const minCompressedBytes = 1024

var compressors = sync.Pool{New: func() any {
	compressor, _ := gzip.NewWriterLevel(nil, gzip.BestSpeed) // Only an invalid level fails.
	return compressor
}}

// compressResponse gzips a large response. A compressor takes over 1 MB, so it
// is not held while the request waits for the database or for the client, as
// gin-contrib/gzip would hold it.
func compressResponse(c *gin.Context) {
	if !strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") {
		return
	}
	body := captureBody(c)
	if len(body) >= minCompressedBytes {
		body = compressBody(body)
		c.Header("Content-Encoding", "gzip")
	}
	_, _ = c.Writer.Write(body) // A failure means that the client is gone.
}

// captureBody runs the remaining handlers and returns what they wrote.
func captureBody(c *gin.Context) []byte {
	writer := &bufferingWriter{ResponseWriter: c.Writer}
	c.Writer = writer
	defer func() { c.Writer = writer.ResponseWriter }()
	c.Next()
	return writer.body.Bytes()
}

func compressBody(body []byte) []byte {
	compressor := compressors.Get().(*gzip.Writer)
	defer compressors.Put(compressor)
	var compressed bytes.Buffer
	compressor.Reset(&compressed)
	// Writes to a bytes.Buffer do not fail.
	_, _ = compressor.Write(body)
	_ = compressor.Close()
	return compressed.Bytes()
}

type bufferingWriter struct {
	gin.ResponseWriter
	body bytes.Buffer
}

func (w *bufferingWriter) Write(data []byte) (int, error) { return w.body.Write(data) }

func (w *bufferingWriter) WriteString(text string) (int, error) { return w.body.WriteString(text) }
