// Package app assembles the server from its configuration and dependencies.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/notify"
	"ariya/internal/management/operator"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/config"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/metrics"
)

// Requests and jobs drain side by side, so a shutdown stays below 10 s.
const (
	requestDrainTimeout = 6 * time.Second
	// jobDrainTimeout outlasts a call to the SMS gateway, so that its outcome is recorded.
	jobDrainTimeout = 8500 * time.Millisecond
)

// Dependencies holds what an entry point hands in.
type Dependencies struct {
	Clock   clock.Clock
	Logger  *slog.Logger
	Senders notify.Senders
}

// App is one server instance.
type App struct {
	Config config.Config
	Logger *slog.Logger
	DB     *gorm.DB
	// Operator serves the operator commands.
	Operator *operator.Service

	auth      *auth.Service
	resources *resources
	server    *fiber.App
	metrics   *metrics.Metrics
}

// New connects to the databases and registers every route and job.
func New(ctx context.Context, cfg config.Config, dependencies Dependencies) (*App, error) {
	resources, err := openResources(ctx, cfg, dependencies)
	if err != nil {
		return nil, err
	}
	if err := database.ScheduleConnections(resources.db); err != nil {
		return nil, errors.Join(err, resources.close())
	}
	services := createServices(cfg, resources)
	registerHooks(resources, services)
	registerJobs(resources.jobs, services)
	registerRetentionJobs(resources, services)

	validator, err := httpserver.NewValidator(services.auth.Authenticate)
	if err != nil {
		return nil, errors.Join(err, resources.close())
	}

	server := httpserver.New(dependencies.Logger, cfg.TrustedProxies, cfg.AuthSecret)
	serverMetrics := createMetrics(server, resources, services)
	// The pages come first because the validator refuses every path outside openapi.yaml.
	registerPages(server, cfg, resources, services)
	server.Use(validator)
	api.RegisterHandlers(server, api.NewStrictHandler(createAPIHandler(resources, services), nil))
	return &App{
		Config: cfg, Logger: resources.logger, DB: resources.db, Operator: services.operator, auth: services.auth,
		resources: resources, server: server, metrics: serverMetrics,
	}, nil
}

// Serve runs the jobs and serves listener until ctx is cancelled, then shuts down gracefully.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if a.Config.MetricsAddress != "" {
		metricsServer, err := a.metrics.StartServer(a.Config.MetricsAddress, a.Logger)
		if err != nil {
			return errors.Join(fmt.Errorf("listen on METRICS_ADDRESS: %w", err), a.Close())
		}
		defer func() { _ = metricsServer.Close() }()
	}
	if err := a.resources.jobs.Start(jobDrainTimeout); err != nil {
		return errors.Join(err, a.Close())
	}
	listenResult := make(chan error, 1)
	go func() { listenResult <- a.server.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()

	var listenError error
	select {
	case listenError = <-listenResult:
	case <-ctx.Done():
	}
	close(a.resources.shutdownSignal)
	var jobShutdown sync.WaitGroup
	jobShutdown.Go(a.resources.jobs.Shutdown)
	if err := a.server.ShutdownWithTimeout(requestDrainTimeout); err != nil {
		a.Logger.Warn("connections were still open at shutdown", "error", err)
	}
	jobShutdown.Wait()
	a.WaitForCodeDeliveries()
	return errors.Join(listenError, a.Close())
}

// RunSweeps runs every sweep once in the calling goroutine.
func (a *App) RunSweeps(ctx context.Context) error {
	return a.resources.jobs.RunSweeps(ctx)
}

// WaitForCodeDeliveries returns when the sign-in codes that are sent outside their request have been sent or dropped.
func (a *App) WaitForCodeDeliveries() {
	a.auth.WaitForDeliveries()
}

// Close closes the connections.
func (a *App) Close() error {
	return a.resources.close()
}
