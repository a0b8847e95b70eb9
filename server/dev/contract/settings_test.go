package contract

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"
)

// settings are read with a prefix, so a shell that holds the server's own variables reaches no real service.
type settings struct {
	PaystackBaseURL   string `env:"PAYSTACK_BASE_URL" envDefault:"https://api.paystack.co"`
	PaystackSecretKey string `env:"PAYSTACK_SECRET_KEY"`
	// PaidReference is a successful test charge with at least refundKobo left to refund.
	PaidReference    string `env:"PAID_REFERENCE"`
	PayerEmailDomain string `env:"PAYER_EMAIL_DOMAIN" envDefault:"example.com"`
	BankCode         string `env:"BANK_CODE"`
	AccountNumber    string `env:"ACCOUNT_NUMBER"`

	SMSGatewayURL   string `env:"SMS_GATEWAY_URL"`
	SMSGatewayToken string `env:"SMS_GATEWAY_TOKEN"`
	SMSRecipient    string `env:"SMS_RECIPIENT"`

	SMTPHost      string `env:"SMTP_HOST"`
	SMTPPort      int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername  string `env:"SMTP_USERNAME"`
	SMTPPassword  string `env:"SMTP_PASSWORD"`
	MailFrom      string `env:"MAIL_FROM"`
	MailRecipient string `env:"MAIL_RECIPIENT"`
}

func readSettings(t *testing.T) settings {
	parsed, err := env.ParseAsWithOptions[settings](env.Options{Prefix: "CONTRACT_"})
	require.NoError(t, err)
	return parsed
}
