package main

import (
	"context"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"time"

	"clausemark/server/internal/jobs"
	"clausemark/server/internal/mail"
)

// inProcessQueue stands in for Redis: it delivers at once.
type inProcessQueue struct{ mailer jobs.Mailer }

func (q inProcessQueue) Enqueue(ctx context.Context, outboxID string) error {
	return q.mailer.Deliver(ctx, outboxID)
}

// fileSender stands in for SMTP: it writes <time>-<recipient>.txt to directory.
type fileSender struct{ directory string }

func (s fileSender) Send(_ context.Context, message mail.Message) error {
	if err := os.MkdirAll(s.directory, 0o700); err != nil {
		return err
	}
	name := fmt.Sprintf("%s-%.200s.txt", time.Now().UTC().Format("20060102T150405.000000"), url.PathEscape(message.To))
	content := fmt.Sprintf("To: %s\nSubject: %s\n\n%s", message.To, message.Subject, message.Body)
	// The rename keeps a reader from seeing a partial file.
	partialPath := filepath.Join(s.directory, ".partial")
	if err := os.WriteFile(partialPath, []byte(content), 0o600); err != nil {
		return err
	}
	return os.Rename(partialPath, filepath.Join(s.directory, name))
}
