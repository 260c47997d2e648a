package auditstore

import (
	"time"

	"gorm.io/gorm"

	"clausemark/server/api"
	"clausemark/server/internal/audit"
	"clausemark/server/internal/pointers"
	"clausemark/server/internal/store"
)

const answerColumns = "audit_id, question_id, result, score, note, flagged, rev, updated_by, updated_at"

// Answer is a row of answers.
type Answer struct {
	api.Answer
	Limits audit.AnswerLimits
	// ClientID identifies the local database that wrote the answer. It is nil at rev 0.
	ClientID *string
}

// answerTable binds and scans columns directly, because answers outnumber all
// other rows and model reflection would dominate a push or a pull.
type answerTable struct{ tableLayout }

func (t answerTable) Find(company Company, keys []string) ([]*Answer, error) {
	auditIDs, questionIDs := make([]string, len(keys)), make([]string, len(keys))
	for index, key := range keys {
		auditIDs[index], questionIDs[index] = audit.SplitAnswerID(key)
	}
	// The LIMIT forces one index lookup per key, whatever the statistics say.
	query := company.DB.Raw(`
		SELECT answer.* FROM unnest(?::uuid[], ?::uuid[]) AS key (audit_id, question_id), LATERAL (
			SELECT `+answerColumns+`, max_score, allow_na, client_id FROM answers
			WHERE audit_id = key.audit_id AND question_id = key.question_id AND company_id = ? LIMIT 1
		) AS answer`, toUUIDArray(auditIDs), toUUIDArray(questionIDs), company.ID)

	var answers []*Answer
	var row Answer
	err := scanAnswers(query, func(answer api.Answer) {
		row.Answer = answer
		answers = append(answers, new(row))
	}, &row.Limits.MaxScore, &row.Limits.AllowNA, &row.ClientID)
	return answers, t.wrapError("read", err)
}

func (t answerTable) Save(tx *store.CompanyTx, answers []*Answer) error {
	err := tx.DB.Exec(`
		INSERT INTO answers (company_id, `+answerColumns+`, max_score, allow_na, client_id, changed_at)
		SELECT ?::uuid, * FROM unnest(
			?::uuid[], ?::uuid[], ?::text[], ?::smallint[], ?::text[], ?::boolean[], ?::integer[],
			?::uuid[], ?::timestamptz[], ?::smallint[], ?::boolean[], ?::uuid[], ?::timestamptz[])
		ON CONFLICT (audit_id, question_id, company_id) DO UPDATE SET
			result = excluded.result, score = excluded.score, note = excluded.note, flagged = excluded.flagged,
			rev = excluded.rev, updated_by = excluded.updated_by, updated_at = excluded.updated_at,
			client_id = excluded.client_id, changed_at = excluded.changed_at`,
		tx.CompanyID,
		toColumnArray(answers, func(answer *Answer) uuidText { return uuidText(answer.AuditID) }),
		toColumnArray(answers, func(answer *Answer) uuidText { return uuidText(answer.QuestionID) }),
		toColumnArray(answers, func(answer *Answer) string { return string(answer.Result) }),
		toColumnArray(answers, func(answer *Answer) *int { return answer.Score }),
		toColumnArray(answers, func(answer *Answer) string { return answer.Note }),
		toColumnArray(answers, func(answer *Answer) bool { return answer.Flagged }),
		toColumnArray(answers, func(answer *Answer) int { return answer.Rev }),
		toColumnArray(answers, func(answer *Answer) uuidText { return uuidText(pointers.GetOrZero(answer.UpdatedBy)) }),
		toColumnArray(answers, func(answer *Answer) timestampText { return timestampText(answer.UpdatedAt) }),
		toColumnArray(answers, func(answer *Answer) *int { return answer.Limits.MaxScore }),
		toColumnArray(answers, func(answer *Answer) bool { return answer.Limits.AllowNA }),
		toColumnArray(answers, func(answer *Answer) uuidText { return uuidText(pointers.GetOrZero(answer.ClientID)) }),
		toColumnArray(answers, func(*Answer) time.Time { return tx.NextStamp() }),
	).Error
	return t.wrapError("write", err)
}

func (t answerTable) appendRows(query *gorm.DB, records *api.Records) error {
	err := scanAnswers(query.Select(answerColumns), func(answer api.Answer) {
		records.Answers = append(records.Answers, answer)
	})
	return t.wrapError("read", err)
}

// scanAnswers calls visit for each row of query. The row's columns are
// answerColumns followed by those that extraTargets receive.
func scanAnswers(query *gorm.DB, visit func(api.Answer), extraTargets ...any) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	var answer api.Answer
	var updatedAt time.Time
	targets := append([]any{
		&answer.AuditID, &answer.QuestionID, &answer.Result, &answer.Score, &answer.Note,
		&answer.Flagged, &answer.Rev, &answer.UpdatedBy, &updatedAt,
	}, extraTargets...)
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		answer.ID = audit.FormatAnswerID(answer.AuditID, answer.QuestionID)
		answer.UpdatedAt = api.FormatTimestamp(updatedAt)
		visit(answer)
	}
	return rows.Err()
}
