package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"

	"github.com/gin-gonic/gin"
	"github.com/hibiken/asynq"
	"golang.org/x/sync/errgroup"

	"clausemark/server/internal/config"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/jobs"
	"clausemark/server/internal/mail"
	"clausemark/server/internal/media"
	"clausemark/server/internal/metrics"
	"clausemark/server/internal/serve"
	"clausemark/server/internal/speech"
	"clausemark/server/internal/store"
)

const bcryptCost = 12

func runServe(ctx context.Context, call invocation) error {
	settings, configError := config.Load[config.Serve](call.environment)
	transcriber, speechError := speech.NewTranscriber(settings.Speech)
	if err := errors.Join(call.parseFlags(nil), configError, speechError); err != nil {
		return err
	}
	mediaStore, err := media.NewStore(settings.MediaDirectory)
	if err != nil {
		return fmt.Errorf("open MEDIA_DIRECTORY: %w", err)
	}
	// Multipart uploads and ffmpeg write to TMPDIR. There, RunMediaCleanup removes what a killed process left.
	if err := os.Setenv("TMPDIR", mediaStore.TemporaryDirectory()); err != nil {
		return err
	}
	gin.SetMode(gin.ReleaseMode)

	return withDatabase(ctx, settings.Base, func(database *store.Store) error {
		return serveAPI(ctx, settings, httpapi.Dependencies{
			Store:          database,
			Logger:         slog.Default(),
			Metrics:        metrics.New(database),
			TokenSecret:    settings.TokenSecret,
			BcryptCost:     bcryptCost,
			AllowedOrigins: settings.AllowedOrigins,
			TrustedProxies: settings.TrustedProxies,
			Media:          mediaStore,
			Transcriber:    transcriber,
		})
	})
}

func serveAPI(ctx context.Context, settings config.Serve, dependencies httpapi.Dependencies) (err error) {
	if dependencies.LiveHub, err = httpapi.StartLiveHub(ctx, dependencies); err != nil {
		return err
	}
	defer dependencies.LiveHub.Close()
	router, err := httpapi.NewRouter(dependencies)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serve.ListenAndServe(ctx, "LISTEN_ADDRESS", settings.ListenAddress, router) })
	if settings.MetricsAddress != "" {
		group.Go(func() error {
			return serve.ListenAndServe(ctx, "METRICS_ADDRESS", settings.MetricsAddress, dependencies.Metrics.NewHandler())
		})
	}
	jobs.RunMediaCleanup(ctx, dependencies.Store, dependencies.Media)
	return group.Wait()
}

func runWorker(ctx context.Context, call invocation) error {
	settings, err := config.Load[config.Worker](call.environment)
	if err := errors.Join(call.parseFlags(nil), err); err != nil {
		return err
	}
	redis, err := asynq.ParseRedisURI(settings.RedisURL)
	if err != nil {
		return err
	}
	return withDatabase(ctx, settings.Base, func(database *store.Store) error {
		slog.InfoContext(ctx, "worker started", "queue", settings.JobQueue)
		return jobs.Worker{
			Mailer:    jobs.Mailer{Store: database, Sender: mail.SMTPSender{Config: settings.SMTPConfig}, TokenSecret: settings.TokenSecret},
			Redis:     redis,
			QueueName: settings.JobQueue,
			Timing:    jobs.DefaultTiming(),
		}.Run(ctx)
	})
}
