// Package standins runs the fake Paystack, SMS gateway and SMTP server on loopback,
// so that the production clients run in development and in tests.
package standins

import (
	"errors"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/wneessen/go-mail"

	"ariya/dev/fakepaystack"
	"ariya/dev/outbox"
	"ariya/internal/app"
	"ariya/internal/core/notify"
	"ariya/internal/platform/config"
)

// PaystackSecretKey is the only key that the fake Paystack accepts.
const PaystackSecretKey = "sk_test_development"

// StandIns is a running set of fakes.
type StandIns struct {
	// ToolsURL serves the outbox page, the SMS gateway and, under /paystack, the fake Paystack.
	ToolsURL string
	ToolsMux *http.ServeMux
	Outbox   *outbox.Outbox
	Paystack *fakepaystack.Server
	Clock    *Clock

	serverURL  string
	smtpPort   int
	httpServer *http.Server
	smtpServer *smtp.Server
}

// Start serves the fakes on toolsAddress. serverURL is the Ariya server that receives their webhooks.
func Start(toolsAddress, serverURL string) (*StandIns, error) {
	toolsListener, err := net.Listen("tcp", toolsAddress)
	if err != nil {
		return nil, err
	}
	smtpListener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}

	s := &StandIns{
		ToolsURL:  "http://" + toolsListener.Addr().String(),
		ToolsMux:  http.NewServeMux(),
		Outbox:    &outbox.Outbox{},
		Clock:     &Clock{},
		serverURL: serverURL,
		smtpPort:  smtpListener.Addr().(*net.TCPAddr).Port,
	}
	s.Paystack = fakepaystack.NewServer(fakepaystack.Options{
		BaseURL:    s.ToolsURL + "/paystack",
		SecretKey:  PaystackSecretKey,
		WebhookURL: serverURL + "/webhooks/paystack",
		Clock:      s.Clock,
	})
	s.Outbox.RegisterRoutes(s.ToolsMux)
	s.ToolsMux.Handle("/paystack/", http.StripPrefix("/paystack", s.Paystack))
	s.httpServer = &http.Server{Handler: s.ToolsMux, ReadHeaderTimeout: time.Minute}
	s.smtpServer = s.Outbox.NewSMTPServer()

	// Each Serve returns only when Close stops it.
	go func() { _ = s.httpServer.Serve(toolsListener) }()
	go func() { _ = s.smtpServer.Serve(smtpListener) }()
	return s, nil
}

// BuildEnvironment returns the variables that configure a server to use these fakes.
func (s *StandIns) BuildEnvironment(databaseURL, redisURL, redisNamespace string) map[string]string {
	return map[string]string{
		"PUBLIC_URL":              s.serverURL,
		"AUTH_SECRET":             "development-only-secret-of-32-characters",
		"DATABASE_URL":            databaseURL,
		"REDIS_URL":               redisURL,
		"REDIS_NAMESPACE":         redisNamespace,
		"PAYSTACK_SECRET_KEY":     PaystackSecretKey,
		"PAYSTACK_ALLOW_TEST_KEY": "true",
		"PAYSTACK_BASE_URL":       s.ToolsURL + "/paystack",
		"PAYSTACK_TRANSFER_BANK":  "wema-bank",
		"SMS_GATEWAY_URL":         s.ToolsURL + "/sms",
		"SMS_GATEWAY_TOKEN":       outbox.SMSGatewayToken,
		"SMTP_HOST":               "127.0.0.1",
		"SMTP_PORT":               strconv.Itoa(s.smtpPort),
		"MAIL_FROM":               "Ariya <hello@example.com>",
		"TERMS_URL":               "https://ariya.example/terms",
		"PRIVACY_URL":             "https://ariya.example/privacy",
		"SUPPORT_URL":             "mailto:support@ariya.example",
		"APP_STORE_URL":           "https://ariya.example/app-store",
		"PLAY_STORE_URL":          "https://ariya.example/play-store",
	}
}

// BuildDependencies returns what an in-process server is handed in place of the production set.
func (s *StandIns) BuildDependencies(cfg config.Config, logger *slog.Logger) app.Dependencies {
	senders := notify.Senders{SMS: notify.NewSmsSender(cfg), Push: s.Outbox, Mailer: notify.NewMailer(cfg, mail.NoTLS)}
	return app.Dependencies{Clock: s.Clock, Logger: logger, Senders: senders}
}

// Close stops the fakes.
func (s *StandIns) Close() error {
	s.Paystack.Close()
	return errors.Join(s.httpServer.Close(), s.smtpServer.Close())
}
