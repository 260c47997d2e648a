package audit_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
)

// runVectors compares compute's result with each case of a file that the app's
// tests read too.
func runVectors[Input, Output any](t *testing.T, fileName string, compute func(Input) Output) {
	t.Helper()
	source, err := os.ReadFile(filepath.Join("..", "..", "api", "vectors", fileName))
	require.NoError(t, err)
	var inputs []Input
	require.NoError(t, json.Unmarshal(source, &inputs))
	var cases []struct {
		Name     string
		Expected Output
	}
	require.NoError(t, json.Unmarshal(source, &cases))
	require.NotEmpty(t, cases)

	for index, vector := range cases {
		t.Run(vector.Name, func(t *testing.T) { require.Equal(t, vector.Expected, compute(inputs[index])) })
	}
}

func TestStatusVectors(t *testing.T) {
	runVectors(t, "status.json", func(input struct {
		StartedAt, ClosedAt *string
		ToDoCount           int
	}) api.AuditStatus {
		return audit.DeriveStatus(input.StartedAt, input.ClosedAt, input.ToDoCount > 0)
	})
}

func TestAnswerValidityVectors(t *testing.T) {
	runVectors(t, "answer-validity.json", func(input struct {
		Question api.Question
		Answer   api.Answer
	}) bool {
		return audit.GetAnswerLimits(input.Question).Allows(input.Answer.Result, input.Answer.Score)
	})
}

func TestContentHashVectors(t *testing.T) {
	runVectors(t, "content-hash.json", audit.Content.ComputeHash)
}

func TestFindingOrdinalVectors(t *testing.T) {
	runVectors(t, "finding-ordinals.json", func(input struct{ Findings []api.Finding }) map[string]int {
		return audit.AssignOrdinals(input.Findings)
	})
}

func TestPreviousAuditVectors(t *testing.T) {
	runVectors(t, "previous-audit.json", func(input struct {
		Audit  api.Audit
		Audits []api.Audit
	}) *string {
		return audit.NewHistory(input.Audits).FindPreviousID(input.Audit)
	})
}

func TestEmailValidityVectors(t *testing.T) {
	runVectors(t, "email-validity.json", func(input struct{ Email string }) bool {
		return api.IsValidEmail(input.Email)
	})
}
