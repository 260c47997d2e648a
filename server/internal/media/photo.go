package media

import (
	"fmt"
	"image/jpeg"
	"io"

	"clausemark/server/internal/audit"
)

// ErrPhotoTooLarge means that a photo has more pixels than its record may declare.
var ErrPhotoTooLarge = fmt.Errorf("photo exceeds %d pixels a side", audit.MaxPhotoSidePixels)

// checkPhotoSize reads the size in the JPEG header, because every device on the audit downloads and
// decodes the photo. It accepts a header that image/jpeg cannot read, since that package lacks
// some valid encodings and a refused upload loses evidence.
func checkPhotoSize(content io.Reader) error {
	header, err := jpeg.DecodeConfig(content)
	if err == nil && max(header.Width, header.Height) > audit.MaxPhotoSidePixels {
		return ErrPhotoTooLarge
	}
	return nil
}
