package datasync_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

// serveConcurrently serves each of requests on its own goroutine. The channel
// receives one value when all have finished.
func (f *fixture) serveConcurrently(requests []*http.Request) <-chan error {
	var group errgroup.Group
	for _, request := range requests {
		group.Go(func() error {
			if response := f.server.Serve(request); response.Code != http.StatusOK {
				return fmt.Errorf("status %d: %s", response.Code, response.Body)
			}
			return nil
		})
	}
	done := make(chan error, 1)
	go func() { done <- group.Wait() }()
	return done
}

func TestAPagingReaderMissesNoRowOfEightConcurrentWriters(t *testing.T) {
	f := newFixture(t)
	const writerCount, roundCount = 8, 15
	f.lead.apply(f.start())
	f.second.pullChanges()

	// Rows are missed only at the newest stamps, so each round lets the reader catch up.
	for range roundCount {
		var requests []*http.Request
		var expectedIDs, actualIDs []string
		for range writerCount {
			finding := f.finding(nil)
			requests, expectedIDs = append(requests, f.lead.newPushRequest(finding)), append(expectedIDs, finding.getEntityID())
		}

		writersDone := f.serveConcurrently(requests)
		for isLastPage := false; !isLastPage; {
			hadFinished := len(writersDone) > 0
			page := f.second.pullNext(3)
			for _, finding := range page.Findings {
				actualIDs = append(actualIDs, finding.ID)
			}
			isLastPage = hadFinished && !page.HasMore
		}

		require.NoError(t, <-writersDone)
		require.ElementsMatch(t, expectedIDs, actualIDs)
	}
}

func TestAPushThatRacesItsOwnRetryAppliesOnce(t *testing.T) {
	f := newFixture(t)
	change := f.answer(0, nil)
	attempts := []*http.Request{f.lead.newPushRequest(change), f.lead.newPushRequest(change), f.lead.newPushRequest(change)}

	require.NoError(t, <-f.serveConcurrently(attempts))

	require.Equal(t, 1, f.readAnswer(0).Rev)
}
