package contract

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/outbox"
	"ariya/internal/core/notify"
	"ariya/internal/platform/config"
)

func connectSMSGateway(t *testing.T) (cfg config.Config, recipient string) {
	if gateway := readSettings(t); gateway.SMSGatewayURL != "" {
		t.Log("target: CONTRACT_SMS_GATEWAY_URL")
		require.NotEmpty(t, gateway.SMSRecipient, "CONTRACT_SMS_RECIPIENT is not set")
		return config.Config{SMSGatewayURL: gateway.SMSGatewayURL, SMSGatewayToken: gateway.SMSGatewayToken}, gateway.SMSRecipient
	}
	t.Log("target: fake")
	mux := http.NewServeMux()
	new(outbox.Outbox).RegisterRoutes(mux)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return config.Config{SMSGatewayURL: server.URL + "/sms", SMSGatewayToken: outbox.SMSGatewayToken}, "+2348031234567"
}

func sendSMS(t *testing.T, cfg config.Config, recipient, kind string) error {
	return notify.NewSmsSender(cfg).Send(t.Context(), notify.SMS{ID: uuid.New(), To: recipient, Body: "Ariya contract test: " + kind, Kind: notify.Kind(kind)})
}

func TestSMSGatewayAcceptsCodesAndInvitations(t *testing.T) {
	t.Parallel()
	cfg, recipient := connectSMSGateway(t)

	for _, kind := range []string{"sign_in_code", "invitation"} {
		assert.NoError(t, sendSMS(t, cfg, recipient, kind), kind)
	}
}

func TestSMSGatewayRefusesAWrongTokenTemporarily(t *testing.T) {
	t.Parallel()
	cfg, recipient := connectSMSGateway(t)
	if cfg.SMSGatewayToken == "" {
		t.Skip("CONTRACT_SMS_GATEWAY_TOKEN is not set")
	}
	cfg.SMSGatewayToken = "wrong"

	err := sendSMS(t, cfg, recipient, "invitation")

	require.ErrorContains(t, err, "returned status")
	assert.NotErrorIs(t, err, notify.ErrRejected)
}

func TestSMSGatewayRejectsAnInvalidNumberPermanently(t *testing.T) {
	t.Parallel()
	cfg, _ := connectSMSGateway(t)

	assert.ErrorIs(t, sendSMS(t, cfg, "", "invitation"), notify.ErrRejected)
}
