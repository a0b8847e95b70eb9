package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/platform/config"
)

func buildRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":        "postgres://127.0.0.1/ariya",
		"REDIS_URL":           "redis://127.0.0.1",
		"PUBLIC_URL":          "https://ariya.example/",
		"AUTH_SECRET":         "0123456789abcdef0123456789abcdef",
		"PAYSTACK_SECRET_KEY": "sk_live_key",
		"SMTP_HOST":           "127.0.0.1",
		"MAIL_FROM":           "Ariya <hello@mail.ariya.example>",
	}
}

func TestEachMissingRequiredVariableIsNamed(t *testing.T) {
	t.Parallel()
	for name := range buildRequiredVariables() {
		variables := buildRequiredVariables()
		delete(variables, name)

		_, err := config.Parse(variables)

		assert.ErrorContains(t, err, name)
	}
}

func TestEachInvalidVariableIsNamed(t *testing.T) {
	t.Parallel()
	invalidValues := map[string]string{
		"AUTH_SECRET": "short", "PUBLIC_URL": "ariya.example", "MAIL_FROM": "Ariya", "SWEEP_INTERVAL": "0s", "OPERATOR_EMAILS": "ada@ariya.example,",
	}
	for name, value := range invalidValues {
		variables := buildRequiredVariables()
		variables[name] = value

		_, err := config.Parse(variables)

		assert.ErrorContains(t, err, name)
	}
}

func TestPayerEmailDomainDefaultsToTheDomainOfMailFrom(t *testing.T) {
	t.Parallel()
	cfg, err := config.Parse(buildRequiredVariables())

	require.NoError(t, err)
	assert.Equal(t, "mail.ariya.example", cfg.PayerEmailDomain)
}

func TestPaystackTestKeyIsRefused(t *testing.T) {
	t.Parallel()
	for _, key := range []string{"sk_test_key", "rk_test_key"} {
		variables := buildRequiredVariables()
		variables["PAYSTACK_SECRET_KEY"] = key

		_, err := config.Parse(variables)

		assert.ErrorContains(t, err, "PAYSTACK_ALLOW_TEST_KEY")
	}
}

func TestPaystackTestKeyCanBeAllowed(t *testing.T) {
	t.Parallel()
	variables := buildRequiredVariables()
	variables["PAYSTACK_SECRET_KEY"], variables["PAYSTACK_ALLOW_TEST_KEY"] = "sk_test_key", "true"

	_, err := config.Parse(variables)

	assert.NoError(t, err)
}

func TestOperatorEmailsAreNormalized(t *testing.T) {
	t.Parallel()
	variables := buildRequiredVariables()
	variables["OPERATOR_EMAILS"] = "Ada@Ariya.example, sani@ariya.example"

	parsed, err := config.Parse(variables)

	require.NoError(t, err)
	assert.Equal(t, []string{"ada@ariya.example", "sani@ariya.example"}, parsed.OperatorEmails)
}
