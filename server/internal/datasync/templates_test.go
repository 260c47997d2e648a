package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
)

func TestTheServerNumbersTemplateVersions(t *testing.T) {
	f := newFixture(t)

	records := f.planner.apply(newTemplateChange(f.newVersion()), newTemplateChange(f.newVersion()))

	require.Equal(t, []int{2, 3}, []int{records.Templates[0].Version, records.Templates[1].Version})
}

func TestATemplateIsStoredWithItsFalseFlags(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, f.template.Sections, f.outsider.pullAll().Templates[0].Sections)
}

func TestResendingAVersionAddsNone(t *testing.T) {
	f := newFixture(t)

	f.planner.apply(newTemplateChange(f.template))

	require.Len(t, f.planner.pullAll().Templates, 1)
}

func TestATemplateOrSystemInUseCannotBeDeleted(t *testing.T) {
	f := newFixture(t)

	f.planner.requireRejected(api.RejectionReasonInUse, newDelete("template", f.template.ID, nil))
	f.planner.requireRejected(api.RejectionReasonInUse, newDelete("system", f.systemID, nil))
}

func TestDeletingAnUnusedTemplateDeletesEveryVersion(t *testing.T) {
	f := newFixture(t)

	f.planner.apply(newTemplateChange(f.newVersion()), newDelete("audit", f.auditID, f.auditID), newDelete("template", f.template.ID, nil))

	templates := f.lead.pullAll().Templates
	require.Equal(t, []bool{true, true}, []bool{templates[0].Deleted, templates[1].Deleted})
}

func TestADeletedTemplateOrSystemNeverReturns(t *testing.T) {
	f := newFixture(t)
	f.planner.apply(newDelete("audit", f.auditID, f.auditID), newDelete("template", f.template.ID, nil), newDelete("system", f.systemID, nil))

	f.planner.requireRejected(api.RejectionReasonNotFound, newTemplateChange(f.newVersion()))
	f.planner.requireRejected(api.RejectionReasonNotFound, newSystemChange(f.systemID, "Quality"))
	f.planner.requireRejected(api.RejectionReasonNotFound, f.createAudit(newID(), nil))
}

func TestStartFreezesTheDisplayedVersion(t *testing.T) {
	f := newFixture(t)
	f.planner.apply(newTemplateChange(f.newVersion()))

	f.lead.apply(f.start())

	require.Equal(t, new(1), f.readAudit().TemplateVersion)
}

func TestStartCreatesABlankAnswerPerQuestion(t *testing.T) {
	f := newFixture(t)

	f.lead.apply(f.start())

	answers := f.second.pullAll().Answers
	require.Len(t, answers, 3)
	require.Zero(t, answers[0].Rev)
}

func TestASecondStartErasesNoAnswer(t *testing.T) {
	f := newFixture(t)
	f.lead.apply(f.start(), f.answer(0, nil))

	f.second.apply(f.start())

	require.Equal(t, api.AnswerResultPositive, f.readAnswer(0).Result)
}

func TestAFindingFreezesTheNewestVersionThatHasItsQuestion(t *testing.T) {
	f := newFixture(t)
	f.planner.apply(newTemplateChange(f.newVersion()))

	f.lead.apply(f.finding(nil))

	require.Equal(t, &f.template.VersionID, f.readAudit().TemplateVersionID)
}

func TestWorkOnAQuestionOutsideTheFrozenVersionIsRejected(t *testing.T) {
	f := newFixture(t)
	version := f.newVersion()
	f.planner.apply(newTemplateChange(version), f.start())
	newQuestion := object{"questionId": version.Sections[0].Questions[0].ID, "templateVersionId": version.VersionID}

	for _, change := range []object{f.answer(0, newQuestion), f.finding(newQuestion), f.photo(newQuestion)} {
		f.lead.requireRejected(api.RejectionReasonQuestionChanged, change)
	}
}

func TestAnAnswerToAQuestionThatBothVersionsHaveIsAccepted(t *testing.T) {
	f := newFixture(t)
	version := f.template
	version.VersionID = newID()
	f.planner.apply(newTemplateChange(version), f.start())

	f.lead.apply(f.answer(0, object{"templateVersionId": version.VersionID}))

	require.Equal(t, 1, f.readAnswer(0).Rev)
}

func TestARejectedAnswerDoesNotStartTheAudit(t *testing.T) {
	f := newFixture(t)

	f.lead.requireRejected(api.RejectionReasonInvalidChange, f.answer(1, object{"result": "na"}))

	require.Equal(t, api.AuditStatusPlanned, f.readAudit().Status)
}

func TestStartOnAReplacedTemplateIsRejected(t *testing.T) {
	f := newFixture(t)
	replacement := newTemplate(1)
	f.planner.apply(newTemplateChange(replacement), f.editAudit("templateId", f.template.ID, replacement.ID))

	f.lead.requireRejected(api.RejectionReasonQuestionChanged, f.start())
}

func TestTheTemplateOfAStartedAuditCannotChange(t *testing.T) {
	f := newFixture(t)
	replacement := newTemplate(1)
	f.planner.apply(newTemplateChange(replacement), f.start())

	f.planner.requireRejected(api.RejectionReasonAuditStarted, f.editAudit("templateId", f.template.ID, replacement.ID))
}
