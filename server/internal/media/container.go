package media

import (
	"fmt"
	"io"

	"github.com/gabriel-vasile/mimetype"
)

// containerByMIMEType maps declared and detected types to their container format. Only containers
// are compared, because a header does not tell audio from video: Android writes the same MP4 brand
// for both, and the brand differs between manufacturers.
var containerByMIMEType = map[string]string{
	"image/jpeg":       "JPEG",
	"audio/mp4":        "ISO BMFF",
	"audio/x-m4a":      "ISO BMFF",
	"video/3gpp":       "ISO BMFF",
	"video/3gpp2":      "ISO BMFF",
	"video/mp4":        "ISO BMFF",
	"video/quicktime":  "ISO BMFF",
	"video/x-m4v":      "ISO BMFF",
	"audio/webm":       "Matroska",
	"video/webm":       "Matroska",
	"video/x-matroska": "Matroska",
}

func checkContainer(content io.Reader, declaredType string) error {
	detectedType, err := mimetype.DetectReader(content)
	if err != nil {
		return fmt.Errorf("detect content type: %w", err)
	}
	container, isSupported := containerByMIMEType[detectedType.String()]
	if !isSupported || container != containerByMIMEType[declaredType] {
		return fmt.Errorf("%w: declared %s, detected %s", ErrTypeMismatch, declaredType, detectedType)
	}
	return nil
}
