package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"os"
	"time"

	"github.com/hibiken/asynq"
)

const (
	mailTaskType      = "mail:send"
	workerConcurrency = 4
	deliveryTimeout   = 2 * time.Minute
	maxRetryDoublings = 6
)

// Worker runs the scheduler and the asynq server that sends the mail.
type Worker struct {
	Mailer    Mailer
	Redis     asynq.RedisConnOpt
	QueueName string
	Timing    Timing
}

// Run works until ctx ends, then waits for the running deliveries.
func (w Worker) Run(ctx context.Context) error {
	server := asynq.NewServer(w.Redis, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{w.QueueName: 1},
		TaskCheckInterval:        w.Timing.RelayInterval,
		DelayedTaskCheckInterval: w.Timing.RelayInterval,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return w.Timing.RetryDelay << min(retryCount, maxRetryDoublings)
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, _ *asynq.Task, err error) {
			slog.WarnContext(ctx, "mail delivery failed and will be retried", "error", err)
		}),
		Logger:   asynqLogger{},
		LogLevel: asynq.WarnLevel,
	})
	err := server.Start(asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		return w.Mailer.Deliver(ctx, string(task.Payload()))
	}))
	if err != nil {
		return err
	}
	defer server.Shutdown()

	client := asynq.NewClient(w.Redis)
	defer client.Close()
	RunScheduler(ctx, w.Mailer.Store, redisQueue{client: client, name: w.QueueName}, w.Timing)
	return nil
}

type redisQueue struct {
	client *asynq.Client
	name   string
}

func (q redisQueue) Enqueue(ctx context.Context, outboxID string) error {
	// Mailer.Deliver decides when to abandon a mail, so asynq never does.
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(mailTaskType, []byte(outboxID)),
		asynq.Queue(q.name), asynq.TaskID(outboxID), asynq.MaxRetry(math.MaxInt32), asynq.Timeout(deliveryTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

// asynqLogger writes asynq's messages to slog.
type asynqLogger struct{}

func (asynqLogger) Debug(values ...any) { slog.Debug(fmt.Sprint(values...)) }
func (asynqLogger) Info(values ...any)  { slog.Info(fmt.Sprint(values...)) }
func (asynqLogger) Warn(values ...any)  { slog.Warn(fmt.Sprint(values...)) }
func (asynqLogger) Error(values ...any) { slog.Error(fmt.Sprint(values...)) }
func (logger asynqLogger) Fatal(values ...any) {
	logger.Error(values...)
	os.Exit(1)
}
