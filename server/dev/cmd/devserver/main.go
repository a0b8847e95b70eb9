// Command devserver runs the server on loopback with stand-ins and seed data.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/redis/go-redis/v9/logging"

	"ariya/dev/localservices"
	"ariya/dev/seed"
	"ariya/dev/standins"
	"ariya/internal/app"
	"ariya/internal/platform/config"
)

var (
	apiAddress   = "127.0.0.1:" + cmp.Or(os.Getenv("ARIYA_API_PORT"), "8080")
	toolsAddress = "127.0.0.1:" + cmp.Or(os.Getenv("ARIYA_TOOLS_PORT"), "8090")

	databaseFlag = flag.String("database", "", "database name, in place of the one in DATABASE_URL")
	resetFlag    = flag.Bool("reset", false, "drop the database first")
)

func main() {
	flag.Parse()
	logging.Disable() // The Redis client would repeat the connection error that is returned below.
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	listener, err := net.Listen("tcp", apiAddress)
	if err != nil {
		return fmt.Errorf("listen on ARIYA_API_PORT: %w", err)
	}
	standIns, err := standins.Start(toolsAddress, "http://"+apiAddress)
	if err != nil {
		return fmt.Errorf("listen on ARIYA_TOOLS_PORT: %w", err)
	}
	defer standIns.Close()
	application, err := createApp(ctx, standIns)
	if err != nil {
		return err
	}
	standIns.Paystack.ProcessRefundsAfter(5 * time.Second)
	if err := standIns.Paystack.RestoreTransactions(application.DB); err != nil {
		return fmt.Errorf("restore the fake Paystack's transactions: %w", err)
	}
	if err := standIns.Paystack.RestoreAccounts(application.DB); err != nil {
		return fmt.Errorf("restore the fake Paystack's accounts: %w", err)
	}

	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, listener) }()
	if err := seed.FillEmptyDatabase(application.DB, standIns, application.Config.PublicURL); err != nil {
		return fmt.Errorf("seed the database: %w", err)
	}
	standIns.ToolsMux.Handle("DELETE /sign-in-codes/{destination}", codeResetHandler{application.DB})
	standIns.ToolsMux.Handle("GET /panel", panelHandler{application.DB, application.Config.PublicURL, standIns.Outbox, time.Now()})
	fmt.Printf("API and guest pages: http://%s\nOutbox:              %s\n", apiAddress, standIns.ToolsURL)
	return <-serveResult
}

func createApp(ctx context.Context, standIns *standins.StandIns) (*app.App, error) {
	addresses, err := localservices.FindAddresses(ctx)
	if err != nil {
		return nil, err
	}
	databaseName := cmp.Or(*databaseFlag, addresses.GetDatabaseName())
	if *resetFlag {
		if err := addresses.DropDatabase(ctx, databaseName); err != nil {
			return nil, err
		}
	}
	if err := addresses.EnsureDatabase(ctx, databaseName); err != nil {
		return nil, err
	}

	environment := standIns.BuildEnvironment(addresses.BuildDatabaseURL(databaseName), addresses.RedisURL, databaseName)
	environment["SWEEP_INTERVAL"] = "2s"
	environment["DATABASE_POOL_SIZE"] = "8" // The Go tests share PostgreSQL's 100 connections.
	environment["OPERATOR_EMAILS"] = seed.OperatorEmail
	cfg, err := config.Parse(environment)
	if err != nil {
		return nil, err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	return app.New(ctx, cfg, standIns.BuildDependencies(cfg, logger))
}
