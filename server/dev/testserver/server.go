// Package testserver starts a complete server for one test or benchmark, with its own
// database, Redis namespace, port and stand-ins.
package testserver

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ariya/dev/apiclient"
	"ariya/dev/outbox"
	"ariya/dev/ownership"
	"ariya/dev/standins"
	"ariya/internal/app"
	"ariya/internal/platform/config"
	"ariya/internal/platform/database"
)

const (
	poolSize     = "8"
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Server is a running server with its stand-ins.
type Server struct {
	*standins.StandIns
	URL string
	// Public is a client without a session.
	Public apiclient.Client
	// DB is for state that the API can neither set up nor show.
	DB *gorm.DB
	// Environment holds the variables that configure the server.
	Environment map[string]string

	tb           testing.TB
	app          *app.App
	accountCount atomic.Int64
}

// Start runs a server in this process, on a stopped clock. Its sweeps run only through
// RunSweeps. Each map in overrides replaces configuration variables.
func Start(tb testing.TB, overrides ...map[string]string) *Server {
	tb.Helper()
	return startInProcess(tb, claimDatabase(tb), overrides)
}

// StartAfterUpgrade is Start on a database that held the rows of rowsSQL at schemaVersion and was then migrated.
func StartAfterUpgrade(tb testing.TB, schemaVersion int64, rowsSQL string) *Server {
	tb.Helper()
	claimed := claimDatabase(tb)
	restoreDatabase(tb, claimed.url, schemaVersion, rowsSQL)
	require.NoError(tb, database.Migrate(tb.Context(), claimed.url))
	return startInProcess(tb, claimed, nil)
}

func startInProcess(tb testing.TB, claimed lockedDatabase, overrides []map[string]string) *Server {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	defaults := map[string]string{"SWEEP_INTERVAL": "10m", "DATABASE_POOL_SIZE": poolSize}
	server := prepareServer(tb, listener.Addr().String(), claimed, append([]map[string]string{defaults}, overrides...))
	server.Public = apiclient.New(tb, server.URL, &contractTransport{tb: tb, serverURL: server.URL, next: newTransport(tb)}).WithClock(server.Clock)

	if !isBenchmark(tb) {
		server.Clock.Stop()
	}

	cfg, err := config.Parse(server.Environment)
	require.NoError(tb, err)
	logger := slog.New(slog.NewTextHandler(newLogBuffer(tb), &slog.HandlerOptions{Level: slog.LevelWarn}))
	server.app, err = app.New(tb.Context(), cfg, server.BuildDependencies(cfg, logger))
	require.NoError(tb, err)

	if !isBenchmark(tb) {
		require.NoError(tb, ownership.Watch(server.app.DB, func(violation error) { tb.Error(violation) }))
	}

	serveResult := make(chan error, 1)
	go func() { serveResult <- server.app.Serve(tb.Context(), listener) }()
	tb.Cleanup(func() { assert.NoError(tb, <-serveResult) })
	server.Public.Get("/healthz").RequireSuccess()
	return server
}

func prepareServer(tb testing.TB, listenAddress string, claimed lockedDatabase, overrides []map[string]string) *Server {
	tb.Helper()
	addresses, err := findAddresses()
	require.NoError(tb, err)

	serverURL := "http://" + listenAddress
	standIns, err := standins.Start("127.0.0.1:0", serverURL)
	require.NoError(tb, err)
	// The test's context ends before any cleanup, so the fakes stop while the server drains.
	context.AfterFunc(tb.Context(), func() { _ = standIns.Close() })

	environment := standIns.BuildEnvironment(claimed.url, addresses.RedisURL, createRedisNamespace(tb, addresses))
	if !isBenchmark(tb) {
		environment["DATABASE_POOL_SIZE"] = poolSize
	}
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	return &Server{StandIns: standIns, URL: serverURL, DB: claimed.db, Environment: environment, tb: tb}
}

// SignIn signs in with an E.164 phone number or an email address.
func (s *Server) SignIn(destination string) apiclient.Account {
	s.tb.Helper()
	return s.Public.SignIn(s.Outbox, destination, "Tola Adé")
}

// CreateAccount signs in a new user with a phone number of its own.
func (s *Server) CreateAccount() apiclient.Account {
	s.tb.Helper()
	return s.SignIn(fmt.Sprintf("+234809%07d", s.accountCount.Add(1)))
}

// RunSweeps runs every sweep of an in-process server once, and returns when they have finished.
func (s *Server) RunSweeps() {
	s.tb.Helper()
	require.NoError(s.tb, s.app.RunSweeps(s.tb.Context()))
}

// InterruptSweeps runs the sweeps until condition holds. As after a crash, they write nothing from then on.
func (s *Server) InterruptSweeps(description string, condition func() bool) {
	s.tb.Helper()
	ctx, cancel := context.WithCancel(s.tb.Context())
	result := make(chan error, 1)
	go func() { result <- s.app.RunSweeps(ctx) }()
	s.WaitUntil(description, condition)
	cancel()
	require.ErrorIs(s.tb, <-result, context.Canceled)
}

// WaitUntil polls condition and fails the test with description on timeout.
func (s *Server) WaitUntil(description string, condition func() bool) {
	s.tb.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			s.tb.Fatalf("timeout after %s waiting until %s", waitTimeout, description)
		}
	}
}

// WaitForMessage returns the newest message to recipient that is not a sign-in code.
func (s *Server) WaitForMessage(recipient string) outbox.Message {
	s.tb.Helper()
	var newest outbox.Message
	s.WaitUntil("a message is sent to "+recipient, func() bool {
		for _, newest = range s.Outbox.ListMessages(recipient) {
			if newest.Code == "" {
				return true
			}
		}
		return false
	})
	return newest
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.tb.Helper()
	var rowCount int64
	require.NoError(s.tb, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
