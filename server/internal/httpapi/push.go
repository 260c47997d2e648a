package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/datasync"
)

const (
	epochHeader    = "X-Sync-Epoch"
	maxChangeCount = 1000
)

var errChangeCount = apierror.New(api.ErrorCodeInvalidRequest,
	fmt.Sprintf("changes must be an array of at most %d items", maxChangeCount), "changes")

// pushChanges reads its own body. A generated handler would allocate every item
// before they could be counted, and 16 MiB can hold eight million.
func (h *handlers) pushChanges(c *gin.Context) {
	request, err := readPushRequest(c.Request.Body)
	if errors.Is(err, errChangeCount) {
		writeError(c, err)
		return
	}
	if err != nil {
		writeRequestError(c, err)
		return
	}
	if epoch := c.GetHeader(epochHeader); epoch != "" {
		request.Epoch = &epoch
	}
	ctx := c.Request.Context()
	response, err := h.sync.Push(ctx, getPrincipal(ctx), request)
	if err != nil {
		writeError(c, err)
		return
	}
	c.JSON(http.StatusOK, response)
}

// readPushRequest splits the OpenAPI schema PushRequest into undecoded changes.
func readPushRequest(body io.Reader) (request datasync.PushRequest, err error) {
	decoder := json.NewDecoder(body)
	if token, err := decoder.Token(); token != json.Delim('{') {
		return request, errors.Join(err, errors.New("the body is not a JSON object"))
	}
	for decoder.More() {
		key, err := decoder.Token()
		if err != nil {
			return request, err
		}
		switch key {
		case "clientId":
			err = decoder.Decode(&request.ClientID)
		case "changes":
			request.Changes, err = readChanges(decoder)
		default:
			err = decoder.Decode(new(json.RawMessage))
		}
		if err != nil {
			return request, err
		}
	}
	_, err = decoder.Token()
	return request, err
}

// readChanges stops reading at the first change past maxChangeCount.
func readChanges(decoder *json.Decoder) ([]json.RawMessage, error) {
	token, err := decoder.Token()
	if err != nil {
		return nil, err
	}
	if token != json.Delim('[') {
		return nil, errChangeCount
	}
	changes := []json.RawMessage{}
	for decoder.More() {
		if len(changes) == maxChangeCount {
			return nil, errChangeCount
		}
		var change json.RawMessage
		if err := decoder.Decode(&change); err != nil {
			return nil, err
		}
		changes = append(changes, change)
	}
	_, err = decoder.Token()
	return changes, err
}
