package datasync_test

import (
	"encoding/json"
	"image"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
)

func TestAnInvalidChangeIsRejected(t *testing.T) {
	f := newFixture(t)
	other := f.scheduleAnother(nil)
	finding, photo, text, signature := f.finding(nil), f.photo(nil), f.textEvidence(nil), f.signature(nil)
	action := f.createAction(finding.getEntityID(), nil)
	f.lead.apply(finding, photo, text, signature, action)

	editTemplate := func(edit func(template *api.TemplatePayload, questions []api.Question)) object {
		template := newTemplate(2)
		edit(&template, template.Sections[0].Questions)
		return newTemplateChange(template)
	}
	oversized := newTemplate(5000)
	oversized.Sections = append(oversized.Sections, newTemplate(1).Sections...)
	recording := func(kind, mimeType string, seconds any) object {
		return f.photo(object{"kind": kind, "durationSec": seconds, "file": newFile(object{"mimeType": mimeType})})
	}
	completePNG := encodePNG(image.NewGray(image.Rect(0, 0, 4, 4)))

	cases := map[string]any{
		"null":                      nil,
		"a number":                  7,
		"no id":                     f.start().with(object{"id": nil}),
		"an id with U+0000":         f.start().with(object{"id": "\x00"}),
		"an id in upper case":       f.start().with(object{"id": "0000000A-0000-7000-8000-000000000000"}),
		"an unknown entity":         f.start().with(object{"entity": "member"}),
		"an unknown op":             f.start().with(object{"op": "merge"}),
		"no payload":                f.start().with(object{"payload": nil}),
		"another entityId":          f.answer(0, nil).with(object{"entityId": f.auditID}),
		"a delete of an answer":     newDelete("answer", newID(), f.auditID),
		"a delete without an audit": newDelete("finding", finding.getEntityID(), nil),

		"a blank system name":     newSystemChange(newID(), " "),
		"a repeated question id":  editTemplate(func(_ *api.TemplatePayload, questions []api.Question) { questions[1].ID = questions[0].ID }),
		"a repeated question key": editTemplate(func(_ *api.TemplatePayload, questions []api.Question) { questions[1].Key = questions[0].Key }),
		"U+0000 in a question":    editTemplate(func(_ *api.TemplatePayload, questions []api.Question) { questions[1].Guidance = "\x00" }),
		"a maxScore of 11":        editTemplate(func(_ *api.TemplatePayload, questions []api.Question) { questions[1].MaxScore = 11 }),
		"a rewritten version":     editTemplate(func(template *api.TemplatePayload, _ []api.Question) { template.VersionID = f.template.VersionID }),
		"5,001 questions":         newTemplateChange(oversized),

		"an audit without fields":     newRecordUpsert("audit", object{"id": newID(), "fields": object{}}),
		"30 February":                 f.createAudit(newID(), object{"startDate": "2027-02-30"}),
		"the year 0":                  f.createAudit(newID(), object{"startDate": "0000-01-01"}),
		"an end before the start":     f.editAudit("endDate", "2027-03-31", "2027-02-28"),
		"an unknown auditor":          f.createAudit(newID(), object{"auditorIds": []string{newID()}}),
		"a repeated auditor":          f.createAudit(newID(), object{"auditorIds": []string{f.lead.UserID, f.lead.UserID}}),
		"a lead who is not assigned":  f.createAudit(newID(), object{"leadAuditorId": f.outsider.UserID}),
		"a reopening without reasons": revise(f.reopen(), object{"reason": " "}),

		"the hour 25":                   f.answer(0, object{"updatedAt": "2027-01-01T25:00:00.000Z"}),
		"a score above the maximum":     f.answer(0, object{"score": 6}),
		"a fractional score":            f.answer(0, object{"score": 2.5}),
		"a score that is not allowed":   f.answer(1, object{"score": 1}),
		"N/A that is not allowed":       f.answer(1, object{"result": "na"}),
		"N/A with a score":              f.answer(0, object{"result": "na", "score": 0}),
		"a note over the limit":         f.answer(0, object{"note": strings.Repeat("x", 10001)}),
		"a baseRev past 32 bits":        f.answer(0, object{"baseRev": 1 << 40}),
		"a blank finding":               f.finding(object{"description": "\n"}),
		"a finding that moves":          revise(finding, object{"revisionId": newID(), "questionId": f.questionIDs[1]}),
		"a finding id of another audit": other.finding(object{"id": finding.getEntityID()}),
		"another author's revision id":  revise(finding, object{"description": "Overwritten"}),

		"text evidence with a file":       f.textEvidence(object{"file": newFile(nil)}),
		"text evidence without text":      f.textEvidence(object{"text": nil}),
		"a photo without a file":          f.photo(object{"file": nil}),
		"a photo over 2048 px":            f.photo(object{"file": newFile(object{"height": 2049})}),
		"a photo over 16 MiB":             f.photo(object{"file": newFile(object{"byteSize": 17 << 20})}),
		"a video over its limit":          recording("video", "video/mp4", 131),
		"a video over 256 MiB":            f.photo(object{"kind": "video", "durationSec": 1, "file": newFile(object{"mimeType": "video/mp4", "byteSize": 256<<20 + 1})}),
		"a negative baseRev":              f.answer(0, object{"baseRev": -1}),
		"a number past float64":           f.answer(0, object{"baseRev": json.Number("1e999")}),
		"a number as a note":              f.answer(0, object{"note": 7}),
		"a video without a duration":      recording("video", "video/mp4", nil),
		"audio over its limit":            recording("audio", "audio/mp4", 611),
		"audio with a video file":         recording("audio", "video/mp4", 5),
		"an annotation of text":           f.photo(object{"annotatedOf": text.getEntityID()}),
		"an annotation across an action":  f.photo(object{"annotatedOf": photo.getEntityID(), "actionId": action.getEntityID()}),
		"a replaced file":                 revise(photo, object{"revisionId": newID(), "file": newFile(object{"byteSize": 5})}),
		"an evidence id of another audit": other.photo(object{"id": photo.getEntityID()}),

		"a signature that is not base64":  f.signature(object{"imagePngBase64": `"><script>`}),
		"a signature that is not a PNG":   f.signature(object{"imagePngBase64": "R0lGODlhAQABAAAAACw="}),
		"a truncated signature":           f.signature(object{"imagePngBase64": completePNG[:60]}),
		"a signature over 4096 px":        f.signature(object{"imagePngBase64": encodePNG(image.NewGray(image.Rect(0, 0, 4097, 1)))}),
		"a rewritten signature":           revise(signature, object{"operatorName": "Someone Else"}),
		"a signature id of another audit": other.signature(object{"id": signature.getEntityID()}),

		"an action without an owner":  f.createAction(finding.getEntityID(), object{"ownerId": ""}),
		"an action of a non-member":   f.createAction(finding.getEntityID(), object{"ownerId": "not an id"}),
		"an action due on 31 April":   f.createAction(finding.getEntityID(), object{"dueDate": "2027-04-31"}),
		"a header in an owner's mail": f.createAction(finding.getEntityID(), object{"ownerId": "", "ownerName": "Owner", "ownerEmail": "a@example.com\r\nBcc: b@example.com"}),
	}
	f.planner.pullChanges()
	for name, change := range cases {
		t.Run(name, func(t *testing.T) {
			planner := *f.planner
			planner.t = t

			planner.requireRejected(api.RejectionReasonInvalidChange, change)

			require.Equal(t, f.planner.cursor, planner.pullChanges().Cursor, "the rejected change stamped a row")
		})
	}
}

func TestMediaAtItsLimitIsAccepted(t *testing.T) {
	f := newFixture(t)

	records := f.lead.apply(
		f.photo(nil),
		f.photo(object{"kind": "video", "durationSec": 121, "file": newFile(object{"mimeType": "video/quicktime"})}),
		f.photo(object{"kind": "audio", "durationSec": 601, "file": newFile(object{"mimeType": "audio/mp4", "width": nil, "height": nil})}),
	)

	require.Len(t, records.Evidence, 3)
}

func TestIntegersAtTheirMaximumAreAccepted(t *testing.T) {
	f := newFixture(t)
	template := newTemplate(1)
	template.Sections[0].Order = 1_000_000

	records := f.planner.apply(
		newTemplateChange(template),
		f.answer(0, object{"baseRev": 2_000_000_000}),
		f.photo(object{"file": newFile(object{"byteSize": 16 << 20})}),
		f.photo(object{"kind": "video", "durationSec": 120, "file": newFile(object{"mimeType": "video/mp4", "byteSize": 256 << 20})}),
	)

	require.EqualValues(t, 256<<20, records.Evidence[1].File.ByteSize)
}

func TestAMissingReferenceIsNotFound(t *testing.T) {
	f := newFixture(t)
	otherFinding := f.scheduleAnother(nil).finding(nil)
	f.lead.apply(otherFinding)

	for name, change := range map[string]object{
		"system":               f.createAudit(newID(), object{"systemId": newID()}),
		"template":             f.createAudit(newID(), object{"templateId": newID()}),
		"audit":                f.finding(object{"auditId": newID()}),
		"original photo":       f.photo(object{"annotatedOf": newID()}),
		"action":               f.photo(object{"actionId": newID()}),
		"finding of evidence":  f.photo(object{"findingId": otherFinding.getEntityID()}),
		"finding of an action": f.createAction(otherFinding.getEntityID(), nil),
		"finding to delete":    newDelete("finding", otherFinding.getEntityID(), f.auditID),
		"template to delete":   newDelete("template", newID(), nil),
		"late change to apply": f.applyLate(f.start()),
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, new(api.RejectionReasonNotFound), f.planner.push(change).Results[0].Reason)
		})
	}
}
