package datasync_test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/png"
	"maps"
	"strconv"
	"strings"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
)

// object is a JSON object. Tests build changes from it, so that they can also
// build what the generated types cannot hold.
type object map[string]any

func (o object) with(overrides object) object {
	merged := maps.Clone(o)
	maps.Copy(merged, overrides)
	return merged
}

func (o object) getID() string { return o["id"].(string) }

func (o object) getEntityID() string { return o["entityId"].(string) }

func newUpsert(entity, entityID string, payload any) object {
	return object{"id": newID(), "entity": entity, "entityId": entityID, "op": "upsert", "payload": payload}
}

func newRecordUpsert(entity string, payload object) object {
	return newUpsert(entity, payload.getID(), payload)
}

func newDelete(entity, entityID string, auditID any) object {
	return object{"id": newID(), "entity": entity, "entityId": entityID, "op": "delete", "payload": object{"auditId": auditID}}
}

// revise returns a new change that is change with overrides in its payload.
func revise(change, overrides object) object {
	return change.with(object{"id": newID(), "payload": change["payload"].(object).with(overrides)})
}

func newSystemChange(id, name string) object {
	return newRecordUpsert("system", object{"id": id, "name": name, "category": "quality"})
}

func newTemplate(questionCount int) api.TemplatePayload {
	questions := make([]api.Question, questionCount)
	for index := range questions {
		questions[index] = api.Question{
			ID: newID(), Key: newID(), Text: "Question " + strconv.Itoa(index+1), Order: index,
			MaxScore: 5, Scorable: index == 0, AllowNA: index == 0,
		}
	}
	return api.TemplatePayload{
		ID: newID(), VersionID: newID(), Name: "ISO 9001", CreatedAt: minutesAgo(60),
		Sections: []api.Section{{ID: newID(), Title: "Operation", Questions: questions}},
	}
}

// newVersion returns a version of the fixture's template with new questions.
func (f *fixture) newVersion() api.TemplatePayload {
	version := newTemplate(2)
	version.ID = f.template.ID
	return version
}

func newTemplateChange(template api.TemplatePayload) object {
	return newUpsert("template", template.VersionID, template)
}

func (f *fixture) createAudit(id string, fields object) object {
	return newRecordUpsert("audit", object{"id": id, "fields": object{
		"systemId": f.systemID, "templateId": f.template.ID, "title": "Annual audit", "site": "North plant",
		"startDate": "2027-03-01", "endDate": "2027-03-31", "auditorIds": f.getAuditorIDs(),
	}.with(fields)})
}

func (f *fixture) getAuditorIDs() []string { return []string{f.lead.UserID, f.second.UserID} }

func (f *fixture) editAudit(field string, base, value any) object {
	return newRecordUpsert("audit", object{"id": f.auditID, "fields": object{field: value}, "base": object{field: base}})
}

func (f *fixture) assignOnly(auditor *device) object {
	return f.editAudit("auditorIds", f.getAuditorIDs(), []string{auditor.UserID})
}

func (f *fixture) start() object {
	return newUpsert("auditStart", f.auditID, object{"auditId": f.auditID, "templateVersionId": f.template.VersionID, "startedAt": minutesAgo(50)})
}

func (f *fixture) close(contentHash string) object {
	return newUpsert("auditClose", f.auditID, object{"auditId": f.auditID, "contentHash": contentHash, "closedAt": minutesAgo(0)})
}

func (f *fixture) reopen() object {
	return newUpsert("auditReopen", f.auditID, object{"auditId": f.auditID, "reason": "Late photos", "reopenedAt": minutesAgo(0)})
}

func (f *fixture) answer(questionIndex int, overrides object) object {
	payload := object{
		"auditId": f.auditID, "questionId": f.questionIDs[questionIndex], "result": "positive", "score": nil, "note": "",
		"flagged": false, "templateVersionId": f.template.VersionID, "baseRev": 0, "updatedAt": minutesAgo(30),
	}.with(overrides)
	return newUpsert("answer", audit.FormatAnswerID(f.auditID, payload["questionId"].(string)), payload)
}

func (f *fixture) finding(overrides object) object {
	return newRecordUpsert("finding", object{
		"id": newID(), "auditId": f.auditID, "questionId": f.questionIDs[0], "revisionId": newID(),
		"description": "Label missing", "severity": "minor", "updatedAt": minutesAgo(30),
	}.with(overrides))
}

func (f *fixture) textEvidence(overrides object) object {
	return newRecordUpsert("evidence", object{
		"id": newID(), "auditId": f.auditID, "questionId": f.questionIDs[0], "actionId": nil, "kind": "text",
		"annotatedOf": nil, "durationSec": nil, "file": nil, "revisionId": newID(), "text": "Log for March",
		"caption": "", "findingId": nil, "updatedAt": minutesAgo(30),
	}.with(overrides))
}

var sampleHash = strings.Repeat("ab", 32)

func newFile(overrides object) object {
	return object{"mimeType": "image/jpeg", "byteSize": 1024, "sha256": sampleHash, "width": 2048, "height": 1536}.with(overrides)
}

func (f *fixture) photo(overrides object) object {
	return f.textEvidence(object{"kind": "photo", "text": nil, "file": newFile(nil)}.with(overrides))
}

func encodePNG(picture image.Image) string {
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, picture); err != nil {
		panic(err)
	}
	return base64.StdEncoding.EncodeToString(encoded.Bytes())
}

func (f *fixture) signature(overrides object) object {
	return newRecordUpsert("signature", object{
		"id": newID(), "auditId": f.auditID, "operatorName": "Line Operator", "operatorRole": "Packing",
		"imagePngBase64": encodePNG(image.NewGray(image.Rect(0, 0, 4, 4))), "contentHash": sampleHash, "signedAt": minutesAgo(10),
	}.with(overrides))
}

func (f *fixture) createAction(findingID string, fields object) object {
	return newRecordUpsert("action", object{
		"id": newID(), "auditId": f.auditID, "findingId": findingID, "updatedAt": minutesAgo(10),
		"fields": object{"ownerId": f.outsider.UserID, "dueDate": "2027-04-30", "action": "Relabel the drums"}.with(fields),
	})
}

func editAction(creation object, field string, base, value any) object {
	return revise(creation, object{"fields": object{field: value}, "base": object{field: base}, "updatedAt": minutesAgo(5)})
}

func (f *fixture) applyLate(lateChange object) object {
	return newRecordUpsert("lateChangeApply", object{"id": lateChange.getID(), "auditId": f.auditID})
}
