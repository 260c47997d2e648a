package datasync

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/bytedance/sonic"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/runtime"
	"golang.org/x/sync/errgroup"

	"clausemark/server/api"
)

const decodeChunkSize = 64

var changeParser = sonic.Config{
	// As a float64, an integer of seven digits would not bind to an int field.
	UseNumber: true,
	// Replaces invalid UTF-8, which PostgreSQL refuses, as encoding/json does.
	ValidateString: true,
}.Froze()

// change is one item of a push.
type change struct {
	id string
	// hasValidID is false if id cannot key the change log.
	hasValidID bool
	// rawJSON is the change as it arrived.
	rawJSON []byte
	// properties is the value of rawJSON that was validated.
	properties map[string]any
	// command is nil for an invalid change.
	command command
}

type changeType struct {
	schemaName string
	decode     func(properties map[string]any) (command, error)
}

var (
	deleteType  = changeType{"DeleteChange", decodeDelete}
	upsertTypes = map[string]changeType{
		"system":          {"SystemChange", decodePayload[saveSystem]},
		"template":        {"TemplateChange", decodePayload[addTemplateVersion]},
		"audit":           {"AuditChange", decodePayload[saveAudit]},
		"auditStart":      {"AuditStartChange", decodePayload[startAudit]},
		"auditClose":      {"AuditCloseChange", decodePayload[closeAudit]},
		"auditReopen":     {"AuditReopenChange", decodePayload[reopenAudit]},
		"answer":          {"AnswerChange", decodePayload[saveAnswer]},
		"finding":         {"FindingChange", decodePayload[saveFinding]},
		"evidence":        {"EvidenceChange", decodePayload[saveEvidence]},
		"signature":       {"SignatureChange", decodePayload[addSignature]},
		"snapshotReview":  {"SnapshotReviewChange", decodePayload[reviewSnapshot]},
		"action":          {"ActionChange", decodePayload[saveAction]},
		"lateChangeApply": {"LateChangeApplyChange", decodePayload[applyLateChange]},
	}
)

// changeDecoder validates changes against the OpenAPI contract, one by one.
type changeDecoder struct{ schemas openapi3.Schemas }

func newChangeDecoder() (*changeDecoder, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return &changeDecoder{schemas: spec.Components.Schemas}, nil
}

// decodeAll decodes chunks of items in parallel, and keeps their order.
func (d *changeDecoder) decodeAll(items []json.RawMessage) ([]change, error) {
	changes := make([]change, len(items))
	var group errgroup.Group
	for start := 0; start < len(items); start += decodeChunkSize {
		end := min(start+decodeChunkSize, len(items))
		group.Go(func() error { return d.decodeChunk(items[start:end], changes[start:end]) })
	}
	return changes, group.Wait()
}

func (d *changeDecoder) decodeChunk(items []json.RawMessage, changes []change) (err error) {
	// Gin recovers a panic only on the request's own goroutine.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("decode changes: panic: %v", cause)
		}
	}()
	for index, item := range items {
		changes[index] = d.decode(item)
	}
	return nil
}

// decode never fails: whatever rawJSON holds, the result is a change, and an
// invalid one has no command.
func (d *changeDecoder) decode(rawJSON []byte) change {
	decoded := change{rawJSON: rawJSON}
	var properties map[string]any
	if changeParser.Unmarshal(rawJSON, &properties) != nil {
		return decoded
	}
	decoded.id, _ = properties["id"].(string)
	decoded.hasValidID = api.IsValidID(decoded.id)

	entity, _ := properties["entity"].(string)
	changeType, isKnown := upsertTypes[entity]
	if properties["op"] == "delete" {
		changeType, isKnown = deleteType, true
	}
	if !isKnown {
		return decoded
	}
	if !d.schemas[changeType.schemaName].Value.IsMatching(properties) || containsNUL(properties) {
		return decoded
	}
	command, err := changeType.decode(properties)
	if err == nil && command.isValid() && matchesEntityID(command, properties["entityId"]) {
		decoded.properties, decoded.command = properties, command
	}
	return decoded
}

// decodePayload binds the validated value. encoding/json ignores letter case, so
// it would accept an unvalidated "NOTE" in place of "note".
func decodePayload[Command command](properties map[string]any) (command, error) {
	var payload Command
	err := runtime.BindJSONValue(properties["payload"], &payload)
	return payload, err
}

// matchesEntityID accepts either id of a template version: its own or its template's.
func matchesEntityID(command command, entityID any) bool {
	version, isVersion := command.(addTemplateVersion)
	return entityID == command.getTarget().key || (isVersion && entityID == version.ID)
}

// containsNUL reports whether value holds U+0000, which PostgreSQL refuses in text.
func containsNUL(value any) bool {
	switch value := value.(type) {
	case string:
		return strings.ContainsRune(value, 0)
	case map[string]any:
		for _, property := range value {
			if containsNUL(property) {
				return true
			}
		}
	case []any:
		for _, item := range value {
			if containsNUL(item) {
				return true
			}
		}
	}
	return false
}
