package jobs_test

import (
	"context"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"clausemark/server/api"
	"clausemark/server/internal/httpapi/apitest"
	"clausemark/server/internal/jobs"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// redisServer is a Redis process of the test's own that stores nothing on disk.
type redisServer struct {
	t          *testing.T
	socketPath string
	process    *exec.Cmd
}

func newRedisServer(t *testing.T) *redisServer {
	t.Helper()
	// t.TempDir can exceed the length limit of a socket path.
	directory, err := os.MkdirTemp("", "redis")
	require.NoError(t, err)
	server := &redisServer{t: t, socketPath: filepath.Join(directory, "socket")}
	t.Cleanup(func() {
		server.stop()
		require.NoError(t, os.RemoveAll(directory))
	})
	return server
}

func (s *redisServer) start() {
	s.t.Helper()
	process := exec.CommandContext(context.Background(), "redis-server", "--port", "0", "--unixsocket", s.socketPath, "--save", "")
	require.NoError(s.t, process.Start(), "the tests need redis-server on PATH")
	s.process = process
	require.Eventually(s.t, func() bool {
		connection, err := new(net.Dialer).DialContext(s.t.Context(), "unix", s.socketPath)
		return err == nil && connection.Close() == nil
	}, waitTimeout, pollInterval)
}

func (s *redisServer) stop() {
	if s.process != nil {
		require.NoError(s.t, s.process.Process.Kill())
		require.Error(s.t, s.process.Wait())
		s.process = nil
	}
}

func (f *fixture) startWorker(redis *redisServer) {
	worker := jobs.Worker{
		Mailer:    f.mailer,
		Redis:     asynq.RedisClientOpt{Network: "unix", Addr: redis.socketPath},
		QueueName: "test",
		Timing: jobs.Timing{
			RelayInterval: 20 * time.Millisecond, MaintenanceInterval: time.Hour,
			RequeueAfter: 100 * time.Millisecond, RetryDelay: 20 * time.Millisecond,
		},
	}
	result := make(chan error)
	go func() { result <- worker.Run(f.t.Context()) }()
	f.t.Cleanup(func() { require.NoError(f.t, <-result) })
}

func (f *fixture) waitForRefusals(count int32) {
	f.t.Helper()
	require.Eventually(f.t, func() bool { return f.smtp.RefusalCount.Load() >= count }, waitTimeout, pollInterval)
}

func (f *fixture) waitForEmptyOutbox() {
	f.t.Helper()
	require.Eventually(f.t, func() bool { return len(f.listPendingIDs()) == 0 }, waitTimeout, pollInterval)
}

func TestTwoWorkersSendEachMailOnce(t *testing.T) {
	t.Parallel()
	f, redis := newFixture(t), newRedisServer(t)
	for _, name := range []string{"a", "b", "c", "d", "e", "f"} {
		f.inviteMember(name+"@example.com", api.LanguageEn)
	}
	redis.start()

	f.startWorker(redis)
	f.startWorker(redis)

	f.waitForEmptyOutbox()
	require.Len(t, f.smtp.GetMessages(), 6)
}

func TestRedisOutageDelaysOnlyMail(t *testing.T) {
	t.Parallel()
	f, redis := newFixture(t), newRedisServer(t)
	f.startWorker(redis)

	f.inviteMember(invitedEmail, api.LanguageEn)
	credentials := jsonObject{"email": f.planner.Email, "password": apitest.Password}
	apitest.RequireStatus(t, f.Send(apitest.Member{}, http.MethodPost, "/auth/sign-in", credentials), http.StatusOK)
	apitest.RequireStatus(t, f.Send(f.planner, http.MethodGet, "/sync", nil), http.StatusOK)
	require.Empty(t, f.smtp.GetMessages())
	redis.start()

	f.waitForEmptyOutbox()
	require.Len(t, f.smtp.GetMessages(), 1)
}

func TestSMTPOutageDelaysMail(t *testing.T) {
	t.Parallel()
	f, redis := newFixture(t), newRedisServer(t)
	f.smtp.RefusalStatus.Store(421)
	redis.start()
	f.startWorker(redis)
	f.inviteMember(invitedEmail, api.LanguageEn)
	f.waitForRefusals(2)

	f.smtp.RefusalStatus.Store(0)

	f.waitForEmptyOutbox()
	require.Len(t, f.smtp.GetMessages(), 1)
}

func TestMailSurvivesTheLossOfRedisData(t *testing.T) {
	t.Parallel()
	f, redis := newFixture(t), newRedisServer(t)
	f.smtp.RefusalStatus.Store(421)
	redis.start()
	f.startWorker(redis)
	f.inviteMember(invitedEmail, api.LanguageEn)
	f.waitForRefusals(1)

	redis.stop()
	f.smtp.RefusalStatus.Store(0)
	redis.start()

	f.waitForEmptyOutbox()
	require.NotEmpty(t, f.smtp.GetMessages())
}
