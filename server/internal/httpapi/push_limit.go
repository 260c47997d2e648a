package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
)

const maxChangeCount = 1000

var errChangeCount = apierror.New(api.ErrorCodeInvalidRequest,
	fmt.Sprintf("changes must be an array of at most %d items", maxChangeCount), "changes")

// limitChangeCount refuses a push at its first change past maxChangeCount,
// without reading the rest of the body. The generated handler would first
// allocate every item, and 16 MiB can hold eight million.
func limitChangeCount(c *gin.Context) {
	if c.FullPath() != pushPath {
		return
	}
	var body bytes.Buffer
	switch err := scanPushRequest(json.NewDecoder(io.TeeReader(c.Request.Body, &body))); {
	case errors.Is(err, errChangeCount):
		writeError(c, err)
	case err != nil:
		writeRequestError(c, err)
	default:
		c.Request.Body = io.NopCloser(&body)
	}
}

func scanPushRequest(decoder *json.Decoder) error {
	if token, err := decoder.Token(); token != json.Delim('{') {
		return errors.Join(err, errors.New("the body is not a JSON object"))
	}
	for decoder.More() {
		key, err := decoder.Token()
		if err != nil {
			return err
		}
		// encoding/json ignores the letter case of keys.
		if name, _ := key.(string); strings.EqualFold(name, "changes") {
			err = scanChanges(decoder)
		} else {
			err = decoder.Decode(new(json.RawMessage))
		}
		if err != nil {
			return err
		}
	}
	_, err := decoder.Token()
	return err
}

func scanChanges(decoder *json.Decoder) error {
	token, err := decoder.Token()
	if err != nil {
		return err
	}
	if token != json.Delim('[') {
		return errChangeCount
	}
	var change json.RawMessage
	for changeCount := 0; decoder.More(); changeCount++ {
		if changeCount == maxChangeCount {
			return errChangeCount
		}
		if err := decoder.Decode(&change); err != nil {
			return err
		}
	}
	_, err = decoder.Token()
	return err
}
