package payments_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
)

const signingSecret = "whsec_test"

func TestForgedWebhookIsRefusedAndCreditsNothing(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	body := fixture.encodeWebhook(fixture.payWithoutWebhook(fixture.StartSpray(nil)))
	clients := map[string]apiclient.Client{
		"no signature":              fixture.Public,
		"empty signature":           fixture.Public.WithHeader("X-Paystack-Signature", ""),
		"wrong signature":           fixture.Public.WithHeader("X-Paystack-Signature", strings.Repeat("0", 128)),
		"signature of another body": fixture.Public.WithHeader(fixture.Paystack.SignWebhook([]byte("{}"))),
	}

	for name, client := range clients {
		assert.Equal(t, http.StatusUnauthorized, postWebhook(client, body).Status, name)
	}
	assert.Zero(t, fixture.CountRows("ledger_entries"))
}

func TestTimestampedWebhookIsAcceptedWithASigningSecret(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"PAYSTACK_WEBHOOK_SECRET": signingSecret})
	fixture.Paystack.SetSigningSecret(signingSecret)

	fixture.PaySpray(nil)

	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestLegacyWebhookIsRefusedWithASigningSecret(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"PAYSTACK_WEBHOOK_SECRET": signingSecret})

	err := fixture.Paystack.PayCheckout(fixture.StartSpray(nil).CheckoutURL)

	assert.ErrorContains(t, err, "status 401")
}

func TestStaleTimestampedWebhookIsRefused(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t, map[string]string{"PAYSTACK_WEBHOOK_SECRET": signingSecret})
	fixture.Paystack.SetSigningSecret(signingSecret)
	body := fixture.encodeWebhook(fixture.payWithoutWebhook(fixture.StartSpray(nil)))
	client := fixture.Public.WithHeader(fixture.Paystack.SignWebhook(body))

	fixture.Clock.Advance(6 * time.Minute)

	assert.Equal(t, http.StatusUnauthorized, postWebhook(client, body).Status)
}

func TestConcurrentlyRepeatedWebhookCreditsOnce(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	body := fixture.encodeWebhook(fixture.payWithoutWebhook(fixture.StartSpray(nil)))
	client := fixture.Public.WithHeader(fixture.Paystack.SignWebhook(body))

	statusCounts := apiclient.CountConcurrentStatuses(16, func(int) apiclient.Response { return postWebhook(client, body) })

	assert.Equal(t, map[int]int{http.StatusOK: 16}, statusCounts)
	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestWebhookDelayedPastTheSweepCreditsNothingMore(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	webhook := fixture.payWithoutWebhook(fixture.StartSpray(nil))
	fixture.runDueSweeps()

	require.NoError(t, fixture.Paystack.DeliverWebhooks(webhook))

	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}

func TestWebhookWithoutAnEffectIsAcknowledged(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	data := fakepaystack.JSON{"reference": "unknown", "transaction_reference": "unknown", "status": "success"}

	for _, event := range []string{"invoice.create", "charge.success", "charge.failed", "refund.processed", "charge.dispute.create", "transfer.success"} {
		assert.NoError(t, fixture.Paystack.DeliverWebhooks(fakepaystack.Webhook{Event: event, Data: data}))
	}
}

func TestUnreadableSignedWebhookIsRefused(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	body := []byte(`{"event":`)

	response := postWebhook(fixture.Public.WithHeader(fixture.Paystack.SignWebhook(body)), body)

	assert.Equal(t, http.StatusBadRequest, response.Status)
}

func TestWebhookWhoseCreditFailsCanBeDeliveredAgain(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	webhook := fixture.payWithoutWebhook(fixture.StartSpray(nil))
	require.NoError(t, fixture.DB.Exec("ALTER TABLE ledger_entries ADD CONSTRAINT reject_all CHECK (false)").Error)
	require.ErrorContains(t, fixture.Paystack.DeliverWebhooks(webhook), "status 500")
	require.NoError(t, fixture.DB.Exec("ALTER TABLE ledger_entries DROP CONSTRAINT reject_all").Error)

	require.NoError(t, fixture.Paystack.DeliverWebhooks(webhook))

	assert.Equal(t, sprayKobo, fixture.getTotals().CollectedKobo)
}
