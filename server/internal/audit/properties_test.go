package audit_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
)

const serverMinute = 50

func formatMinute(minute int) api.Timestamp {
	return api.FormatTimestamp(time.Date(2027, 3, 1, 9, minute, 0, 0, time.UTC))
}

// drawEdits returns edits from three clients. Each has its index as its note.
func drawEdits(t *rapid.T, maxBaseRev int) []audit.AnswerEdit {
	edits := make([]audit.AnswerEdit, rapid.IntRange(1, 12).Draw(t, "editCount"))
	for index := range edits {
		edits[index] = audit.AnswerEdit{
			AnswerPayload: api.AnswerPayload{
				Note:      strconv.Itoa(index),
				BaseRev:   rapid.IntRange(0, maxBaseRev).Draw(t, "baseRev"),
				UpdatedAt: formatMinute(rapid.IntRange(0, serverMinute+10).Draw(t, "minute")),
			},
			AuthorID:   rapid.SampledFrom([]string{"a", "b", "c"}).Draw(t, "author"),
			ReceivedAt: formatMinute(serverMinute),
		}
	}
	return edits
}

// mergeAll merges edits in order and calls visit with each answer and its merge.
func mergeAll(edits []audit.AnswerEdit, visit func(before api.Answer, edit audit.AnswerEdit, merge audit.AnswerMerge)) api.Answer {
	current := audit.NewBlankAnswer("audit", "question", formatMinute(serverMinute))
	for _, edit := range edits {
		edit.IsSameClient = current.UpdatedBy != nil && *current.UpdatedBy == edit.AuthorID
		merge := audit.MergeAnswer(current, edit)
		visit(current, edit, merge)
		current = merge.Winner
	}
	return current
}

func TestEveryEditIsCurrentKeptOrSupersededByItsAuthor(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		edits := drawEdits(t, 5)
		var accountedNotes []string

		final := mergeAll(edits, func(before api.Answer, edit audit.AnswerEdit, merge audit.AnswerMerge) {
			if merge.Displaced != nil {
				accountedNotes = append(accountedNotes, merge.Displaced.Note)
			} else if edit.IsSameClient {
				accountedNotes = append(accountedNotes, before.Note)
			}
		})

		for _, edit := range edits {
			require.Contains(t, append(accountedNotes, final.Note), edit.Note)
		}
	})
}

func TestUpdatedAtNeverGoesBackOrPastTheServerTime(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		mergeAll(drawEdits(t, 5), func(before api.Answer, _ audit.AnswerEdit, merge audit.AnswerMerge) {
			require.LessOrEqual(t, merge.Winner.UpdatedAt, formatMinute(serverMinute))
			require.True(t, before.Rev == 0 || merge.Winner.UpdatedAt >= before.UpdatedAt)
		})
	})
}

func TestTheLatestOfflineEditWinsInAnyArrivalOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		edits := drawEdits(t, 0)
		for index := range edits {
			edits[index].UpdatedAt = formatMinute(index)
		}

		final := mergeAll(rapid.Permutation(edits).Draw(t, "arrivalOrder"), func(api.Answer, audit.AnswerEdit, audit.AnswerMerge) {})

		require.Equal(t, edits[len(edits)-1].Note, final.Note)
	})
}

func drawFindings(t *rapid.T) []api.Finding {
	findings := make([]api.Finding, rapid.IntRange(0, 9).Draw(t, "findingCount"))
	for index := range findings {
		findings[index] = api.Finding{
			ID:          strconv.Itoa(index),
			QuestionID:  rapid.Ptr(rapid.SampledFrom([]string{"q1", "q2"}), true).Draw(t, "questionId"),
			Description: rapid.String().Draw(t, "description"),
			Deleted:     rapid.Bool().Draw(t, "deleted"),
		}
	}
	return findings
}

func TestTheContentHashIgnoresRecordOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		findings := drawFindings(t)
		shuffled := rapid.Permutation(findings).Draw(t, "order")

		require.Equal(t, audit.Content{Findings: findings}.ComputeHash(), audit.Content{Findings: shuffled}.ComputeHash())
	})
}

func TestMovingTextBetweenFieldsChangesTheContentHash(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		text, moved := rapid.String().Draw(t, "text"), rapid.StringN(1, -1, -1).Draw(t, "moved")

		require.NotEqual(t,
			audit.Content{Conclusion: text + moved}.ComputeHash(),
			audit.Content{Conclusion: text, Disagreements: moved}.ComputeHash())
	})
}

func TestLaterFindingsNeverChangeAStoredOrdinal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		findings := rapid.Permutation(drawFindings(t)).Draw(t, "arrivalOrder")
		atClose := findings[:rapid.IntRange(0, len(findings)).Draw(t, "countAtClose")]
		stored := audit.AssignOrdinals(atClose)
		for index, finding := range atClose {
			if !finding.Deleted {
				atClose[index].Ordinal = new(stored[finding.ID])
			}
		}

		require.Subset(t, audit.AssignOrdinals(findings), stored)
	})
}

func TestRevisionsConvergeInAnyArrivalOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		revisions := make([]api.FindingRevision, rapid.IntRange(1, 6).Draw(t, "revisionCount"))
		for index := range revisions {
			id := strconv.Itoa(index)
			revisions[index] = api.FindingRevision{ID: id, Description: id, CreatedAt: formatMinute(rapid.IntRange(0, 3).Draw(t, "minute"))}
		}
		revise := func(revisions []api.FindingRevision) (finding api.Finding) {
			for _, revision := range revisions {
				require.True(t, audit.ReviseFinding(&finding, revision))
			}
			return finding
		}

		require.Equal(t, revise(revisions), revise(rapid.Permutation(revisions).Draw(t, "arrivalOrder")))
	})
}
