package live

import (
	"encoding/json"
	"errors"
	"fmt"

	"clausemark/server/api"
)

const (
	typeAuthenticate = "authenticate"
	typeReady        = "ready"
	typeChanged      = "changed"
	typePresence     = "presence"
)

var errInvalidMessage = errors.New("invalid message")

// location is the question that a client has open. The zero value means none.
type location struct {
	AuditID    string `json:"auditId"`
	QuestionID string `json:"questionId"`
}

// viewer is the OpenAPI schema Viewer.
type viewer struct {
	UserID string `json:"userId"`
	location
}

// clientMessage is the OpenAPI schema LiveClientMessage.
type clientMessage struct {
	Type      string `json:"type"`
	Token     string `json:"token"`
	CompanyID string `json:"companyId"`
	location
}

// serverMessage is the OpenAPI schema LiveServerMessage.
type serverMessage struct {
	Type    string   `json:"type"`
	Viewers []viewer `json:"viewers,omitzero"`
}

func parseClientMessage(data []byte, expectedType string) (clientMessage, error) {
	var message clientMessage
	if json.Unmarshal(data, &message) != nil || message.Type != expectedType {
		return clientMessage{}, fmt.Errorf("%w: expected a JSON object with type %q", errInvalidMessage, expectedType)
	}
	if message.Type == typeAuthenticate && message.CompanyID == "" {
		return clientMessage{}, fmt.Errorf("%w: companyId is required", errInvalidMessage)
	}
	if message.QuestionID != "" && message.AuditID == "" {
		return clientMessage{}, fmt.Errorf("%w: questionId requires auditId", errInvalidMessage)
	}
	for name, id := range map[string]string{"companyId": message.CompanyID, "auditId": message.AuditID, "questionId": message.QuestionID} {
		if id != "" && !api.IsValidID(id) {
			return clientMessage{}, fmt.Errorf("%w: %s is not a lower-case UUID", errInvalidMessage, name)
		}
	}
	return message, nil
}
