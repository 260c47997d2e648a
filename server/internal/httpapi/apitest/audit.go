package apitest

import (
	"maps"
	"net/http"
	"net/http/httptest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
)

type jsonObject = map[string]any

// PushChange pushes one change from caller.
func (s *Server) PushChange(caller Member, op, entity, entityID string, payload jsonObject) *httptest.ResponseRecorder {
	s.t.Helper()
	change := jsonObject{"id": uuid.NewString(), "op": op, "entity": entity, "entityId": entityID, "payload": payload}
	return s.Send(caller, http.MethodPost, "/sync/changes", jsonObject{"clientId": caller.UserID, "changes": []any{change}})
}

// Upsert requires that the upsert of a record is applied, and returns the
// record's id. It adds an id to payload if payload has none.
func (s *Server) Upsert(caller Member, entity string, payload jsonObject) string {
	s.t.Helper()
	if payload["id"] == nil {
		payload["id"] = uuid.NewString()
	}
	id := payload["id"].(string)
	response := s.PushChange(caller, "upsert", entity, id, payload)
	require.Equal(s.t, api.ChangeResultStatusApplied, DecodeOK[api.PushResponse](s.t, response).Results[0].Status, response.Body.String())
	return id
}

// GetTimestamp returns the server's current time as an api.Timestamp.
func (s *Server) GetTimestamp() api.Timestamp { return api.FormatTimestamp(s.Store.Now()) }

// CreateAudit schedules an audit of one question, assigned to planner, and
// returns its id. overrides replaces fields of the audit.
func (s *Server) CreateAudit(planner Member, overrides jsonObject) string {
	s.t.Helper()
	question := api.Question{ID: uuid.NewString(), Key: uuid.NewString(), Text: "Are records kept?", MaxScore: 1}
	sections := []api.Section{{ID: uuid.NewString(), Title: "Records", Questions: []api.Question{question}}}
	fields := jsonObject{
		"systemId": s.Upsert(planner, "system", jsonObject{"name": "Quality", "category": "quality"}),
		"templateId": s.Upsert(planner, "template",
			jsonObject{"versionId": uuid.NewString(), "name": "Checklist", "sections": sections, "createdAt": s.GetTimestamp()}),
		"title": "Line 2 audit", "site": "North plant", "startDate": "2100-01-01", "endDate": "2100-01-02",
		"auditorIds": []string{planner.UserID},
	}
	maps.Copy(fields, overrides)
	return s.Upsert(planner, "audit", jsonObject{"fields": fields})
}
