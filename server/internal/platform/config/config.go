// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"ariya/internal/platform/contact"
)

const minAuthSecretLength = 32

// Config holds every setting of `ariya serve`.
type Config struct {
	ListenAddress  string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES" envDefault:"127.0.0.0/8,::1"`
	AuthSecret     string   `env:"AUTH_SECRET,notEmpty"`

	// MetricsAddress serves GET /metrics without authentication. Empty, no metrics are served.
	MetricsAddress string `env:"METRICS_ADDRESS"`

	DatabaseURL      string        `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int           `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RedisURL         string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace   string        `env:"REDIS_NAMESPACE" envDefault:"ariya"`
	SweepInterval    time.Duration `env:"SWEEP_INTERVAL" envDefault:"30s"`

	PaystackSecretKey     string `env:"PAYSTACK_SECRET_KEY,notEmpty"`
	PaystackAllowTestKey  bool   `env:"PAYSTACK_ALLOW_TEST_KEY"`
	PaystackWebhookSecret string `env:"PAYSTACK_WEBHOOK_SECRET"`
	PaystackBaseURL       string `env:"PAYSTACK_BASE_URL" envDefault:"https://api.paystack.co"`
	PayerEmailDomain      string `env:"PAYER_EMAIL_DOMAIN"`
	CheckoutsPerMinute    int    `env:"CHECKOUTS_PER_MINUTE" envDefault:"600"`
	// PaystackTransferBank is the preferred_bank of events' transfer accounts, which are not offered without it.
	PaystackTransferBank string `env:"PAYSTACK_TRANSFER_BANK"`

	SMTPHost     string `env:"SMTP_HOST,notEmpty"`
	SMTPPort     int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
	MailFrom     string `env:"MAIL_FROM,notEmpty"`

	SMSGatewayURL        string   `env:"SMS_GATEWAY_URL"`
	SMSGatewayToken      string   `env:"SMS_GATEWAY_TOKEN"`
	SMSAllowedRegions    []string `env:"SMS_ALLOWED_REGIONS" envDefault:"NG"`
	SMSDailyBudget       int      `env:"SMS_DAILY_BUDGET" envDefault:"100000"`
	SignInSMSDailyBudget int      `env:"SIGN_IN_SMS_DAILY_BUDGET" envDefault:"20000"`

	// OperatorEmails can sign in to the operator console, which is not served without any.
	OperatorEmails []string `env:"OPERATOR_EMAILS"`

	TermsURL                string   `env:"TERMS_URL"`
	PrivacyURL              string   `env:"PRIVACY_URL"`
	SupportURL              string   `env:"SUPPORT_URL"`
	AppStoreURL             string   `env:"APP_STORE_URL"`
	PlayStoreURL            string   `env:"PLAY_STORE_URL"`
	AppleTeamID             string   `env:"APPLE_TEAM_ID"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// Parse builds a Config from the given variables and validates it.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	if len(config.AuthSecret) < minAuthSecretLength {
		return Config{}, fmt.Errorf("AUTH_SECRET must have at least %d characters", minAuthSecretLength)
	}
	if IsPaystackTestKey(config.PaystackSecretKey) && !config.PaystackAllowTestKey {
		return Config{}, errors.New("PAYSTACK_SECRET_KEY is a test key, with which Paystack's public test card buys real passes; " +
			"use a live key, or set PAYSTACK_ALLOW_TEST_KEY=true on a test deployment")
	}
	if config.SweepInterval <= 0 {
		return Config{}, fmt.Errorf("SWEEP_INTERVAL must be positive, not %s", config.SweepInterval)
	}
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil {
		return Config{}, fmt.Errorf("PUBLIC_URL must be a URL: %w", err)
	}
	if publicURL.Host == "" {
		return Config{}, fmt.Errorf("PUBLIC_URL must be an absolute URL, not %q", config.PublicURL)
	}
	sender, err := mail.ParseAddress(config.MailFrom)
	if err != nil {
		return Config{}, fmt.Errorf("MAIL_FROM must be an email address, not %q", config.MailFrom)
	}
	for index, email := range config.OperatorEmails {
		if config.OperatorEmails[index], err = contact.NormalizeEmail("OPERATOR_EMAILS", email); err != nil {
			return Config{}, fmt.Errorf("OPERATOR_EMAILS must be email addresses separated by commas, not %q", email)
		}
	}

	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	if config.PayerEmailDomain == "" {
		_, config.PayerEmailDomain, _ = strings.Cut(sender.Address, "@")
	}
	return config, nil
}

// IsPaystackTestKey reports whether key is a secret or restricted key of Paystack's test mode.
func IsPaystackTestKey(key string) bool {
	return strings.HasPrefix(key, "sk_test_") || strings.HasPrefix(key, "rk_test_")
}
