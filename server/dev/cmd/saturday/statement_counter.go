package main

import (
	"context"
	"io"
	"net"
	"net/url"
	"strings"
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgproto3"
)

// statementCounter is a proxy for PostgreSQL that counts statements, including BEGIN and COMMIT.
type statementCounter struct{ count atomic.Int64 }

// startProxy returns the URL that reaches databaseURL through the counter until ctx ends.
func (c *statementCounter) startProxy(ctx context.Context, databaseURL string) (string, error) {
	config, err := pgconn.ParseConfig(databaseURL)
	if err != nil {
		return "", err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	context.AfterFunc(ctx, func() { _ = listener.Close() })
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go c.relayConnection(client, config)
		}
	}()
	proxyURL := url.URL{
		Scheme: "postgres", User: url.UserPassword(config.User, config.Password),
		Host: listener.Addr().String(), Path: config.Database, RawQuery: "sslmode=disable",
	}
	return proxyURL.String(), nil
}

// relayConnection closes client on any error, which the server then reports.
func (c *statementCounter) relayConnection(client net.Conn, config *pgconn.Config) {
	defer client.Close()
	server, err := net.Dial(pgconn.NetworkAddress(config.Host, config.Port))
	if err != nil {
		return
	}
	defer server.Close()
	go func() { _, _ = io.Copy(client, server) }()

	messages := pgproto3.NewBackend(io.TeeReader(client, server), io.Discard)
	for message, err := messages.ReceiveStartupMessage(); err == nil; message, err = messages.Receive() {
		switch message := message.(type) {
		case *pgproto3.Execute:
			c.count.Add(1)
		case *pgproto3.Query:
			// The driver checks an idle connection with a query that is only a comment.
			if !strings.HasPrefix(message.String, "-- ping") {
				c.count.Add(1)
			}
		}
	}
}
