// Package httpapi serves the operations of the OpenAPI contract on Gin.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/accounts"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/auth"
	"clausemark/server/internal/datasync"
	"clausemark/server/internal/live"
	"clausemark/server/internal/media"
	"clausemark/server/internal/metrics"
	"clausemark/server/internal/speech"
	"clausemark/server/internal/store"
)

// Dependencies is everything that the router needs from its entry point.
type Dependencies struct {
	Store   *store.Store
	Logger  *slog.Logger
	Metrics *metrics.Metrics
	// TokenSecret signs tokens and one-time codes.
	TokenSecret    string
	BcryptCost     int
	AllowedOrigins []string
	TrustedProxies []string
	Media          *media.Store
	// Transcriber is nil if dictation is not set up.
	Transcriber speech.Transcriber
	LiveHub     *live.Hub
}

// handlers implements the operations, one file per subject.
type handlers struct {
	Dependencies
	sessions *auth.Sessions
	accounts *accounts.Service
	sync     *datasync.Service
}

// NewRouter returns the handler of the whole API.
func NewRouter(dependencies Dependencies) (*gin.Engine, error) {
	accountService, err := accounts.NewService(dependencies.Store, dependencies.TokenSecret, dependencies.BcryptCost)
	if err != nil {
		return nil, err
	}
	syncService, err := datasync.NewService(dependencies.Store)
	if err != nil {
		return nil, err
	}
	h := &handlers{
		sync:         syncService,
		accounts:     accountService,
		Dependencies: dependencies,
		sessions:     auth.NewSessions(dependencies.Store, dependencies.TokenSecret),
	}
	operations, err := indexOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.MaxMultipartMemory = maxMultipartMemory
	if err := router.SetTrustedProxies(dependencies.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(h.logRequest(operations), gin.CustomRecoveryWithWriter(nil, recoverPanic), allowOrigins(dependencies.AllowedOrigins))
	router.NoRoute(func(c *gin.Context) {
		writeError(c, apierror.New(api.ErrorCodeNotFound, "no operation has this method and path"))
	})

	// authenticate follows the contract: it requires a session unless the
	// operation has `security: []`, and a membership if it takes X-Company-Id.
	authenticated := router.Group("", h.authenticate(operations))
	h.registerStreamingRoutes(authenticated)
	// A push validates each change on its own, so that an invalid one does not fail the batch.
	authenticated.POST(pushPath, limitRequest, compressResponse, h.pushChanges)

	jsonRoutes := authenticated.Group("", limitRequest, validateRequest(operations), compressResponse)
	strictHandler := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(jsonRoutes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	return router, nil
}

// copyContext gives each operation its own context. Gin reuses the original for
// the next request, while database/sql may still be reading it.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

// registerStreamingRoutes adds the operations tagged `streaming`. They set
// their own body limits and timeouts, and are not compressed.
func (h *handlers) registerStreamingRoutes(routes gin.IRoutes) {
	routes.POST("/media", handleFormFile(media.MaxFileBytes, h.uploadMedia))
	routes.GET("/media/:key", h.downloadMedia)
	routes.POST("/transcribe", h.requireTranscriber, handleFormFile(speech.MaxFileBytes, h.transcribeAudio))
	routes.GET("/live", h.openLiveSocket)
}

func allowOrigins(allowedOrigins []string) gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc: func(origin string) bool { return slices.Contains(allowedOrigins, origin) },
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Range", companyHeader, epochHeader},
		ExposeHeaders:   []string{requestIDHeader, "Retry-After", "Content-Range"},
		MaxAge:          2 * time.Hour,
	})
}
