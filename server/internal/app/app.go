// Package app assembles the server from its configuration and dependencies.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/core/notify"
	"ariya/internal/management/safety"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/config"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/infra"
)

// requestDrainTimeout and the job runner's own timeout together stay below 10 s.
const requestDrainTimeout = 6 * time.Second

// Dependencies holds what an entry point hands in.
type Dependencies struct {
	Clock   clock.Clock
	Logger  *slog.Logger
	Senders notify.Senders
}

// App is one server instance.
type App struct {
	*infra.Resources
	// Safety serves the operator commands.
	Safety *safety.Service
	server *fiber.App
}

// New connects to the databases and registers every route and job.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	resources, err := infra.Open(ctx, cfg, dependencies.Clock, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	services := wireServices(resources, dependencies.Senders)
	validator, err := httpserver.NewValidator(services.pages.Auth.Authenticate)
	if err != nil {
		return nil, errors.Join(err, resources.Close())
	}

	server := httpserver.New(dependencies.Logger, cfg.TrustedProxies)
	// The pages come first because the validator refuses every path outside openapi.yaml.
	services.pages.RegisterRoutes(server)
	server.Use(validator)
	api.RegisterHandlers(server, api.NewStrictHandler(services.handler, nil))
	return &App{Resources: resources, Safety: services.safety, server: server}, nil
}

// Serve runs the jobs and serves listener until ctx is cancelled, then shuts down gracefully.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.Jobs.Start(); err != nil {
		return errors.Join(err, a.Close())
	}
	listenResult := make(chan error, 1)
	go func() { listenResult <- a.server.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()

	var listenError error
	select {
	case listenError = <-listenResult:
	case <-ctx.Done():
	}
	close(a.ShutdownSignal)
	if err := a.server.ShutdownWithTimeout(requestDrainTimeout); err != nil {
		a.Logger.Warn("connections were still open at shutdown", "error", err)
	}
	a.Jobs.Shutdown()
	return errors.Join(listenError, a.Close())
}
