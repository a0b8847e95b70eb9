package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/wneessen/go-mail"

	"ariya/internal/app"
	"ariya/internal/clock"
	"ariya/internal/config"
	"ariya/internal/notify"
)

func runServe(ctx context.Context, _ []string) error {
	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	senders := notify.Senders{
		SMS:    notify.NewSmsSender(cfg),
		Push:   notify.UnconfiguredPushSender{},
		Mailer: notify.Mailer{Config: cfg, TLSPolicy: mail.TLSMandatory},
	}

	application, err := app.New(ctx, cfg, app.Dependencies{Clock: clock.System{}, Logger: logger, Senders: senders})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}
