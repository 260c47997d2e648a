// Package serve runs an HTTP listener with timeouts and graceful shutdown.
package serve

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	headerTimeout   = 10 * time.Second
	readTimeout     = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 16 << 10
)

// ListenAndServe serves handler on address until ctx ends. variable is the
// environment variable that holds address.
func ListenAndServe(ctx context.Context, variable, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", variable, err)
	}
	slog.InfoContext(ctx, "listening", "variable", variable, "address", listener.Addr().String())
	return Serve(ctx, listener, handler)
}

// Serve serves handler until ctx ends, then waits for the running requests.
// Upload routes extend the read timeout while their body makes progress.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownContext)
	if errors.Is(err, context.DeadlineExceeded) {
		slog.WarnContext(ctx, "closing connections that outlasted the shutdown timeout")
		return server.Close()
	}
	return err
}
