package datasync

import (
	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/pointers"
	"clausemark/server/internal/store/auditstore"
)

type saveAnswer api.AnswerPayload

func (c saveAnswer) isValid() bool { return audit.IsValidTimestamp(c.UpdatedAt) }

func (c saveAnswer) getTarget() target {
	return target{kind: kindAnswer, key: audit.FormatAnswerID(c.AuditID, c.QuestionID), auditID: c.AuditID}
}

func (c saveAnswer) apply(run *execution) error {
	record, err := run.requireOpenAudit(c.AuditID)
	if err != nil {
		return err
	}
	if record.StartedAt == nil {
		if err := c.startAudit(run, record); err != nil {
			return err
		}
	}
	current, err := run.requireAnswer(c.AuditID, c.QuestionID)
	if err != nil {
		return err
	}
	if !current.Limits.Allows(c.Result, c.Score) {
		if c.TemplateVersionID != *record.TemplateVersionID {
			return errQuestionChanged
		}
		return errInvalidChange
	}

	merge := audit.MergeAnswer(current.Answer, audit.AnswerEdit{
		AnswerPayload: api.AnswerPayload(c),
		AuthorID:      run.author.userID,
		ReceivedAt:    run.author.receivedAt,
		IsSameClient:  pointers.GetOrZero(current.ClientID) == run.author.clientID,
	})
	run.hasConflict = merge.IsConflict
	if merge.EditWins {
		if (current.Result == api.AnswerResultNone) != (c.Result == api.AnswerResultNone) {
			run.auditsToDeriveStatus.add(c.AuditID)
		}
		current.Answer, current.ClientID = merge.Winner, new(run.author.clientID)
		run.answers.put(current)
	}
	if merge.Displaced == nil {
		return nil
	}
	return run.addSnapshot(*merge.Displaced, merge.IsReviewed)
}

// startAudit freezes the version that the author saw, unless the answer is invalid in it.
func (c saveAnswer) startAudit(run *execution, record *auditstore.Audit) error {
	version, err := run.requireVersion(record, c.TemplateVersionID)
	if err != nil {
		return err
	}
	question := findQuestion(version, c.QuestionID)
	if question == nil {
		return errQuestionChanged
	}
	if !audit.GetAnswerLimits(*question).Allows(c.Result, c.Score) {
		return errInvalidChange
	}
	run.freezeVersion(record, version, c.UpdatedAt)
	return nil
}

// requireAnswer returns an answer of a started audit. Start created one for
// each question of the frozen version, so any other question is outside it.
func (run *execution) requireAnswer(auditID, questionID string) (*auditstore.Answer, error) {
	answer, err := run.answers.find(audit.FormatAnswerID(auditID, questionID))
	if err == nil && answer == nil {
		return nil, errQuestionChanged
	}
	return answer, err
}
