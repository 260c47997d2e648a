// Command dev runs the server for development and browser tests. It needs only
// PostgreSQL: jobs run in process, mail goes to files, and speech is fixed text.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"clausemark/server/dev/fixedspeech"
	"clausemark/server/internal/accounts"
	"clausemark/server/internal/httpapi"
	"clausemark/server/internal/jobs"
	"clausemark/server/internal/media"
	"clausemark/server/internal/metrics"
	"clausemark/server/internal/serve"
	"clausemark/server/internal/store"
)

const (
	tokenSecret    = "clausemark-development-token-secret"
	maxConnections = 10
)

type settings struct {
	DatabaseURL    string     `env:"DATABASE_URL" envDefault:"postgres://postgres@127.0.0.1:5432/clausemark_dev"`
	ListenAddress  string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	AllowedOrigins []string   `env:"ALLOWED_ORIGINS" envDefault:"http://localhost:8081,http://127.0.0.1:8081"`
	DataDirectory  string     `env:"DATA_DIRECTORY" envDefault:"../.data"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	ManualClock    bool       `env:"MANUAL_CLOCK"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	gin.SetMode(gin.ReleaseMode)
	slog.SetLogLoggerLevel(settings.LogLevel)

	if err := store.CreateDatabaseIfAbsent(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	database, err := store.Open(ctx, settings.DatabaseURL, maxConnections)
	if err != nil {
		return err
	}
	defer database.Close()
	var clock manualClock
	if settings.ManualClock {
		database.Now = clock.getTime
	}
	if err := database.Migrate(ctx); err != nil {
		return err
	}

	mediaStore, err := media.NewStore(filepath.Join(settings.DataDirectory, "media"))
	if err != nil {
		return err
	}
	dependencies := httpapi.Dependencies{
		Media:          mediaStore,
		Transcriber:    fixedspeech.Transcriber{},
		Store:          database,
		Logger:         slog.Default(),
		Metrics:        metrics.New(database),
		TokenSecret:    tokenSecret,
		BcryptCost:     bcrypt.MinCost,
		AllowedOrigins: settings.AllowedOrigins,
	}
	if dependencies.LiveHub, err = httpapi.StartLiveHub(ctx, dependencies); err != nil {
		return err
	}
	defer dependencies.LiveHub.Close()
	router, err := httpapi.NewRouter(dependencies)
	if err != nil {
		return err
	}
	accountService, err := accounts.NewService(database, tokenSecret, bcrypt.MinCost)
	if err != nil {
		return err
	}
	router.POST("/dev/companies", handleCreateCompany(database, accountService))
	if settings.ManualClock {
		router.PUT("/dev/clock", clock.handleSet)
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serve.ListenAndServe(ctx, "LISTEN_ADDRESS", settings.ListenAddress, router) })
	mailer := jobs.Mailer{Store: database, Sender: fileSender{filepath.Join(settings.DataDirectory, "mail")}, TokenSecret: tokenSecret}
	timing := jobs.DefaultTiming()
	timing.RelayInterval = 250 * time.Millisecond
	jobs.RunScheduler(ctx, database, inProcessQueue{mailer}, timing)
	return group.Wait()
}
