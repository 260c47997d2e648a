package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/store"
	"clausemark/server/internal/store/auditstore"
)

// PushRequest is a push whose changes are valid JSON, and otherwise unchecked.
type PushRequest struct {
	ClientID string
	// Epoch is nil for a device without data.
	Epoch   *string
	Changes []json.RawMessage
}

// Push applies the changes of request in order, in one transaction. A change
// that is invalid or refused gets a result and does not fail the request.
func (s *Service) Push(ctx context.Context, caller auth.Principal, request PushRequest) (api.PushResponse, error) {
	changes, err := s.decodeRequest(request)
	if err != nil {
		return api.PushResponse{}, err
	}
	var response api.PushResponse
	err = s.store.WriteCompany(ctx, caller.CompanyID, func(tx *store.CompanyTx) (err error) {
		if err := checkEpoch(request.Epoch, tx.Epoch); err != nil {
			return err
		}
		tx.Notice.PushingSessionID = caller.SessionID
		b := newBatch(tx, s.decoder)
		response, err = b.push(author{userID: caller.UserID, role: caller.Role, clientID: request.ClientID, receivedAt: b.now}, changes)
		return err
	})
	response.ServerTime = api.FormatTimestamp(s.store.Now())
	return response, err
}

// decodeRequest runs before the company is locked, so that validation does not
// delay other writers.
func (s *Service) decodeRequest(request PushRequest) ([]change, error) {
	if !api.IsValidID(request.ClientID) {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "clientId must be a UUID in lower case", "clientId")
	}
	if request.Epoch != nil && !api.IsValidID(*request.Epoch) {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "X-Sync-Epoch must be a UUID in lower case", "X-Sync-Epoch")
	}
	if request.Changes == nil {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "changes must be an array", "changes")
	}
	return s.decoder.decodeAll(request.Changes)
}

func (b *batch) push(pusher author, changes []change) (api.PushResponse, error) {
	log, err := loadChangeLog(b.company, changes)
	if err != nil {
		return api.PushResponse{}, err
	}
	if err := b.prefetch(changes); err != nil {
		return api.PushResponse{}, err
	}
	results := make([]api.ChangeResult, len(changes))
	for index, change := range changes {
		if results[index], err = b.resolve(log, pusher, change); err != nil {
			return api.PushResponse{}, fmt.Errorf("apply change %s: %w", change.id, err)
		}
	}
	if err := b.finish(); err != nil {
		return api.PushResponse{}, err
	}
	if err := auditstore.AppendToLog(b.tx, pusher.clientID, log.newEntries); err != nil {
		return api.PushResponse{}, fmt.Errorf("append to the change log: %w", err)
	}
	records, err := b.collectRecords(pusher)
	attachWinningAnswers(results, changes, records.Answers)
	return api.PushResponse{Results: results, Records: records, Epoch: b.tx.Epoch}, err
}

// resolve applies change, or returns its stored result if its id is in log.
func (b *batch) resolve(log *changeLog, pusher author, change change) (api.ChangeResult, error) {
	entry, isRepeated := log.entries[change.id]
	if !change.hasValidID || (isRepeated && entry.AuthorID != pusher.userID) {
		return api.ChangeResult{ID: change.id, Status: api.ChangeResultStatusRejected, Reason: new(api.RejectionReasonInvalidChange)}, nil
	}
	if !isRepeated {
		status, reason, err := b.execute(pusher, change)
		if err != nil {
			return api.ChangeResult{}, err
		}
		entry = auditstore.LogEntry{ID: change.id, AuthorID: pusher.userID, Status: status, Reason: reason, Payload: change.rawJSON}
		log.add(entry)
	}

	result := api.ChangeResult{ID: change.id, Status: entry.Status}
	if entry.Status == api.ChangeResultStatusRejected {
		result.Reason = &entry.Reason
	}
	if change.command == nil {
		return result, nil
	}
	return result, b.reportTarget(change, isRepeated || result.Reason != nil)
}

func (b *batch) execute(pusher author, change change) (api.ChangeResultStatus, api.RejectionReason, error) {
	if change.command == nil {
		return api.ChangeResultStatusRejected, api.RejectionReasonInvalidChange, nil
	}
	run := &execution{batch: b, change: change, author: pusher}
	err := change.command.apply(run)
	if reason, isRejection := errors.AsType[rejection](err); isRejection {
		return api.ChangeResultStatusRejected, api.RejectionReason(reason), nil
	}
	if run.hasConflict {
		return api.ChangeResultStatusConflict, "", err
	}
	return api.ChangeResultStatusApplied, "", err
}

// reportTarget adds the record that change names to the response. With
// includeContext it also adds what explains a rejection, or what the lost
// response to a repeated change would have held.
func (b *batch) reportTarget(change change, includeContext bool) error {
	target := change.command.getTarget()
	b.setsByKind[target.kind].report(target.key)
	if !includeContext {
		return nil
	}
	if target.auditID != "" {
		b.audits.report(target.auditID)
		b.lateChanges.report(change.id)
	}
	if _, isDelete := change.command.(deleteRecord); isDelete && target.kind == kindTemplate {
		versions, err := b.company.ListTemplateVersions(target.key)
		for _, version := range versions {
			b.templates.report(version.VersionID)
		}
		return err
	}
	return nil
}

// attachWinningAnswers gives each conflict its answer among readableAnswers.
func attachWinningAnswers(results []api.ChangeResult, changes []change, readableAnswers []api.Answer) {
	answersByID := make(map[string]*api.Answer, len(readableAnswers))
	for index := range readableAnswers {
		answersByID[readableAnswers[index].ID] = &readableAnswers[index]
	}
	for index, change := range changes {
		if results[index].Status == api.ChangeResultStatusConflict && change.command != nil {
			results[index].Answer = answersByID[change.command.getTarget().key]
		}
	}
}
