package audit

import (
	"strings"

	"clausemark/server/api"
)

const answerIDSeparator = ":"

// FormatAnswerID returns the id of the answer to questionID in auditID.
func FormatAnswerID(auditID, questionID string) string {
	return auditID + answerIDSeparator + questionID
}

// SplitAnswerID is the inverse of FormatAnswerID.
func SplitAnswerID(answerID string) (auditID, questionID string) {
	auditID, questionID, _ = strings.Cut(answerID, answerIDSeparator)
	return auditID, questionID
}

// AnswerLimits is the part of a question that restricts its answer.
type AnswerLimits struct {
	// MaxScore is nil for a question that is not scorable.
	MaxScore *int
	AllowNA  bool
}

// GetAnswerLimits returns the limits that question sets.
func GetAnswerLimits(question api.Question) AnswerLimits {
	limits := AnswerLimits{AllowNA: question.AllowNA}
	if question.Scorable {
		limits.MaxScore = new(question.MaxScore)
	}
	return limits
}

// Allows reports whether result and score are a valid answer.
func (l AnswerLimits) Allows(result api.AnswerResult, score *int) bool {
	if result == api.AnswerResultNa {
		return l.AllowNA && score == nil
	}
	return score == nil || (l.MaxScore != nil && *score >= 0 && *score <= *l.MaxScore)
}

// NewBlankAnswer returns the answer at rev 0 that Start creates for questionID.
func NewBlankAnswer(auditID, questionID string, startedAt api.Timestamp) api.Answer {
	return api.Answer{
		ID:         FormatAnswerID(auditID, questionID),
		AuditID:    auditID,
		QuestionID: questionID,
		Result:     api.AnswerResultNone,
		UpdatedAt:  startedAt,
	}
}

// AnswerEdit is one save of an answer, with what the server knows about it.
type AnswerEdit struct {
	api.AnswerPayload
	AuthorID   string
	ReceivedAt api.Timestamp
	// IsSameClient reports that the edit's client also wrote the current answer.
	IsSameClient bool
}

// AnswerMerge is the outcome of MergeAnswer.
type AnswerMerge struct {
	// Winner is the answer to store. It is the current one unless EditWins.
	Winner   api.Answer
	EditWins bool
	// Displaced is the version to keep as a snapshot, or nil.
	Displaced *api.Answer
	// IsReviewed reports that the author compared Displaced before replacing it.
	IsReviewed bool
	IsConflict bool
}

// MergeAnswer decides between the current answer and edit. An edit that is
// based on the current rev wins; otherwise the later one does.
func MergeAnswer(current api.Answer, edit AnswerEdit) AnswerMerge {
	edited := current
	edited.Result, edited.Score, edited.Note, edited.Flagged = edit.Result, edit.Score, edit.Note, edit.Flagged
	edited.UpdatedBy = &edit.AuthorID
	edited.UpdatedAt = min(edit.UpdatedAt, edit.ReceivedAt)
	edited.Rev = current.Rev + 1

	// A blank carries the time of Start, which says nothing about any edit.
	if current.Rev == 0 {
		return AnswerMerge{Winner: edited, EditWins: true}
	}
	isBasedOnCurrent := edit.BaseRev == current.Rev
	if !isBasedOnCurrent && edited.UpdatedAt < current.UpdatedAt {
		edited.Rev = edit.BaseRev
		return AnswerMerge{Winner: current, Displaced: &edited, IsConflict: true}
	}

	edited.UpdatedAt = max(edited.UpdatedAt, current.UpdatedAt)
	merge := AnswerMerge{Winner: edited, EditWins: true}
	if !edit.IsSameClient {
		merge.Displaced = &current
		merge.IsReviewed = isBasedOnCurrent && edit.Reviewed != nil && *edit.Reviewed
		merge.IsConflict = current.Rev > edit.BaseRev
	}
	return merge
}
