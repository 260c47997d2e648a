package jobs

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"clausemark/server/internal/store"
)

const relayBatchSize = 500

// Queue runs Mailer.Deliver for an outbox row until it succeeds. Enqueueing a
// row that is already queued has no effect.
type Queue interface {
	Enqueue(ctx context.Context, outboxID string) error
}

// Timing holds the intervals of the worker.
type Timing struct {
	RelayInterval       time.Duration
	MaintenanceInterval time.Duration
	// RequeueAfter is the age at which a pending row is enqueued again, in
	// case Redis lost it.
	RequeueAfter time.Duration
	// RetryDelay doubles after each failed delivery, up to 64 times its value.
	RetryDelay time.Duration
}

// DefaultTiming returns the intervals for production.
func DefaultTiming() Timing {
	return Timing{
		RelayInterval:       time.Second,
		MaintenanceInterval: 10 * time.Minute,
		RequeueAfter:        5 * time.Minute,
		RetryDelay:          5 * time.Second,
	}
}

// RunScheduler relays the outbox to queue, records reminders and prunes expired
// rows until ctx ends. Several schedulers may run at once.
func RunScheduler(ctx context.Context, database *store.Store, queue Queue, timing Timing) {
	var group sync.WaitGroup
	group.Go(func() {
		runPeriodically(ctx, "outbox relay", timing.RelayInterval, func() error {
			return relayOutbox(ctx, database, queue, timing.RequeueAfter)
		})
	})
	runPeriodically(ctx, "maintenance", timing.MaintenanceInterval, func() error {
		return errors.Join(RecordReminders(ctx, database), PruneExpiredRows(ctx, database))
	})
	group.Wait()
}

func relayOutbox(ctx context.Context, database *store.Store, queue Queue, requeueAfter time.Duration) error {
	db := database.DB.WithContext(ctx)
	var outboxIDs []string
	err := db.Raw(`
		SELECT id FROM outbox
		WHERE completed_at IS NULL AND (enqueued_at IS NULL OR enqueued_at < ?)
		ORDER BY enqueued_at NULLS FIRST, created_at LIMIT ?`,
		database.Now().Add(-requeueAfter), relayBatchSize).Scan(&outboxIDs).Error
	if err != nil {
		return err
	}
	for _, outboxID := range outboxIDs {
		if err := queue.Enqueue(ctx, outboxID); err != nil {
			return err
		}
		if err := db.Exec("UPDATE outbox SET enqueued_at = ? WHERE id = ?", database.Now(), outboxID).Error; err != nil {
			return err
		}
	}
	return nil
}

func runPeriodically(ctx context.Context, name string, interval time.Duration, task func() error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		if err := task(); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "periodic task failed", "task", name, "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}
