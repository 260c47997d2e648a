// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across
// instances and does not depend on Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"clausemark/server/api"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/store"
)

// Rule allows MaxAttempts in a Window that starts at the first attempt.
type Rule struct {
	Name        string
	MaxAttempts int
	Window      time.Duration
}

// Counter is a rule applied to one subject.
type Counter struct {
	rule Rule
	key  string
}

// For returns the rule's counter for subject. The key is a hash, so the table
// holds no e-mail or network address.
func (r Rule) For(subject ...string) Counter {
	key := sha256.Sum256(fmt.Appendf(nil, "%s%q", r.Name, subject))
	return Counter{rule: r, key: hex.EncodeToString(key[:])}
}

// Limiter applies counters.
type Limiter struct{ store *store.Store }

// New returns a Limiter on database.
func New(database *store.Store) *Limiter { return &Limiter{store: database} }

// CountAttempt increments counters in order and fails at the first that is
// exhausted. List the narrowest first, so that one blocked caller does not
// exhaust a counter that others share.
func (l *Limiter) CountAttempt(ctx context.Context, counters ...Counter) error {
	now := l.store.Now()
	for _, counter := range counters {
		var attempts int
		var expiresAt time.Time
		err := l.store.DB.WithContext(ctx).Raw(`
			INSERT INTO rate_limits AS counter (key, attempts, expires_at) VALUES (@key, 1, @expiresAt)
			ON CONFLICT (key) DO UPDATE SET
				attempts   = CASE WHEN counter.expires_at > @now THEN counter.attempts + 1 ELSE 1 END,
				expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE @expiresAt END
			RETURNING attempts, expires_at`,
			map[string]any{"key": counter.key, "now": now, "expiresAt": now.Add(counter.rule.Window)}).
			Row().Scan(&attempts, &expiresAt)
		if err != nil {
			return err
		}
		if attempts > counter.rule.MaxAttempts {
			apiError := apierror.New(api.ErrorCodeRateLimited, "too many attempts")
			apiError.RetryAfter = expiresAt.Sub(now)
			return apiError
		}
	}
	return nil
}

// CountFailure runs attempt unless a counter is exhausted, and counts it only
// if it fails. The count is taken first and refunded on success, so that
// concurrent attempts cannot exceed the limit.
func (l *Limiter) CountFailure(ctx context.Context, counters []Counter, attempt func() error) error {
	if err := l.CountAttempt(ctx, counters...); err != nil {
		return err
	}
	if err := attempt(); err != nil {
		return err
	}
	return l.updateCounters(ctx, "UPDATE rate_limits SET attempts = attempts - 1 WHERE key = ? AND attempts > 0", counters)
}

// Reset sets counters to zero.
func (l *Limiter) Reset(ctx context.Context, counters ...Counter) error {
	return l.updateCounters(ctx, "DELETE FROM rate_limits WHERE key = ?", counters)
}

// updateCounters runs one statement per counter, which rules out deadlocks.
func (l *Limiter) updateCounters(ctx context.Context, statement string, counters []Counter) error {
	for _, counter := range counters {
		if err := l.store.DB.WithContext(ctx).Exec(statement, counter.key).Error; err != nil {
			return err
		}
	}
	return nil
}
