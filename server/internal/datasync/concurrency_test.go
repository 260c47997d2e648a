package datasync_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"clausemark/server/internal/httpapi/apitest"
)

// serveInOrder serves requests on the caller's goroutine, which need not be the test's.
func (f *fixture) serveInOrder(requests ...*http.Request) error {
	for _, request := range requests {
		if response := f.server.Serve(request); response.Code != http.StatusOK {
			return fmt.Errorf("status %d: %s", response.Code, response.Body)
		}
	}
	return nil
}

func TestAPagingReaderMissesNoRowOfEightConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, pushesPerWriter = 8, 20
	f := newCompany(t, apitest.NewServer(t), writerCount*pushesPerWriter)
	f.lead.apply(f.start())
	f.second.pullChanges()

	var writers errgroup.Group
	for writerIndex := range writerCount {
		writer := *f.lead
		writer.clientID = newID()
		requests := make([]*http.Request, pushesPerWriter)
		for index := range requests {
			requests[index] = writer.newPushRequest(f.answer(writerIndex*pushesPerWriter+index, nil), f.finding(nil))
		}
		writers.Go(func() error { return f.serveInOrder(requests...) })
	}
	writersDone := make(chan error, 1)
	go func() { writersDone <- writers.Wait() }()

	answerCount, findingCount := 0, 0
	for isLastPage := false; !isLastPage; {
		hadFinished := len(writersDone) > 0
		page := f.second.pullNext(7)
		answerCount, findingCount = answerCount+len(page.Answers), findingCount+len(page.Findings)
		isLastPage = hadFinished && !page.HasMore
	}

	require.NoError(t, <-writersDone)
	require.Equal(t, writerCount*pushesPerWriter, answerCount)
	require.Equal(t, writerCount*pushesPerWriter, findingCount)
}

func TestAPushThatRacesItsOwnRetryAppliesOnce(t *testing.T) {
	f := newFixture(t)
	change := f.answer(0, nil)

	var attempts errgroup.Group
	for range 4 {
		request := f.lead.newPushRequest(change)
		attempts.Go(func() error { return f.serveInOrder(request) })
	}

	require.NoError(t, attempts.Wait())
	require.Equal(t, 1, f.readAnswer(0).Rev)
}
