package audit

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
	"strconv"

	"clausemark/server/api"
	"clausemark/server/internal/pointers"
)

const contentHashVersion = "clausemark-content-v1"

// Content is what a signature attests and what Close fixes.
type Content struct {
	Answers       []api.Answer
	Findings      []api.Finding
	Evidence      []api.Evidence
	Conclusion    string
	Disagreements string
}

// ComputeHash returns the SHA-256 of the content's canonical form, in hex.
func (c Content) ComputeHash() api.Sha256 {
	hash := sha256.New()
	write := func(values ...string) {
		for _, value := range values {
			fmt.Fprintf(hash, "%d:%s", len(value), value)
		}
	}

	write(contentHashVersion)
	for _, answer := range sortByKey(c.Answers, func(answer api.Answer) string { return answer.QuestionID }) {
		if !isBlankAnswer(answer) {
			write("answer", answer.QuestionID, string(answer.Result), formatScore(answer.Score), answer.Note, formatFlag(answer.Flagged))
		}
	}
	for _, finding := range sortByKey(c.Findings, getFindingID) {
		if !finding.Deleted {
			write("finding", finding.ID, pointers.GetOrZero(finding.QuestionID), string(finding.Severity), finding.Description)
		}
	}
	for _, evidence := range sortByKey(c.Evidence, func(evidence api.Evidence) string { return evidence.ID }) {
		if !evidence.Deleted && evidence.ActionID == nil {
			write("evidence", evidence.ID, pointers.GetOrZero(evidence.QuestionID), pointers.GetOrZero(evidence.FindingID),
				string(evidence.Kind), pointers.GetOrZero(evidence.Text), evidence.Caption, pointers.GetOrZero(evidence.File).Sha256)
		}
	}
	write("conclusion", c.Conclusion, "disagreements", c.Disagreements)
	return hex.EncodeToString(hash.Sum(nil))
}

// FindCloseBlocker returns the first reason that forbids Close, if there is one.
// reviewedHash is the hash of the content that the closer saw.
func (c Content) FindCloseBlocker(reviewedHash api.Sha256, signatures []api.Signature) (api.RejectionReason, bool) {
	hasFinding := map[string]bool{}
	for _, finding := range c.Findings {
		if !finding.Deleted {
			hasFinding[pointers.GetOrZero(finding.QuestionID)] = true
		}
	}
	isToDo := func(answer api.Answer) bool { return answer.Result == api.AnswerResultNone }
	lacksFinding := func(answer api.Answer) bool {
		return answer.Result == api.AnswerResultNegative && !hasFinding[answer.QuestionID]
	}

	switch {
	case c.ComputeHash() != reviewedHash:
		return api.RejectionReasonContentChanged, true
	case len(c.Answers) == 0 || slices.ContainsFunc(c.Answers, isToDo):
		return api.RejectionReasonQuestionsToDo, true
	case slices.ContainsFunc(c.Answers, lacksFinding):
		return api.RejectionReasonFindingMissing, true
	case !slices.ContainsFunc(signatures, func(signature api.Signature) bool { return !signature.Deleted }):
		return api.RejectionReasonSignatureMissing, true
	default:
		return "", false
	}
}

// AssignOrdinals returns the ordinal of each live finding, by id. Findings
// without a stored ordinal take, per question and in id order, the numbers after
// the highest stored one, so that a reference is never reused.
func AssignOrdinals(findings []api.Finding) map[string]int {
	highestByQuestion := map[string]int{}
	for _, finding := range findings {
		questionID := pointers.GetOrZero(finding.QuestionID)
		highestByQuestion[questionID] = max(highestByQuestion[questionID], pointers.GetOrZero(finding.Ordinal))
	}
	ordinals := map[string]int{}
	for _, finding := range sortByKey(findings, getFindingID) {
		if finding.Deleted {
			continue
		}
		if finding.Ordinal != nil {
			ordinals[finding.ID] = *finding.Ordinal
			continue
		}
		questionID := pointers.GetOrZero(finding.QuestionID)
		highestByQuestion[questionID]++
		ordinals[finding.ID] = highestByQuestion[questionID]
	}
	return ordinals
}

func isBlankAnswer(answer api.Answer) bool {
	return answer.Result == api.AnswerResultNone && answer.Score == nil && answer.Note == "" && !answer.Flagged
}

func formatScore(score *int) string {
	if score == nil {
		return ""
	}
	return strconv.Itoa(*score)
}

func formatFlag(flagged bool) string {
	if flagged {
		return "1"
	}
	return "0"
}

func getFindingID(finding api.Finding) string { return finding.ID }

func sortByKey[Item any](items []Item, getKey func(Item) string) []Item {
	return slices.SortedFunc(slices.Values(items), func(a, b Item) int { return cmp.Compare(getKey(a), getKey(b)) })
}
