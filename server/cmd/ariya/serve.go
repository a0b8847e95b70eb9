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
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/config"
)

func runServe(ctx context.Context, _ []string) error {
	application, err := createApp(ctx)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", application.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	application.Logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}

// createApp builds the server from the environment, with the production dependencies.
func createApp(ctx context.Context) (*app.App, error) {
	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return nil, err
	}
	return app.New(ctx, cfg, app.Dependencies{
		Clock:  clock.System{},
		Logger: slog.New(slog.NewJSONHandler(os.Stderr, nil)),
		Senders: notify.Senders{
			SMS:    notify.NewSmsSender(cfg),
			Push:   notify.UnconfiguredPushSender{},
			Mailer: notify.NewMailer(cfg, mail.TLSMandatory),
		},
	})
}
