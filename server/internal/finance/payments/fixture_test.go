package payments_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/finance/wallet"
)

// The gross and net of apiclient.BuildSprayInput.
const (
	sprayKobo    int64 = 1_000_00
	sprayNetKobo int64 = 965_00
)

// immediateFaults omits FaultTimeout, which takes 10 seconds.
var immediateFaults = []fakepaystack.Fault{
	fakepaystack.FaultLostResponse, fakepaystack.FaultHTMLForbidden, fakepaystack.FaultHTMLNotFound,
	fakepaystack.FaultRateLimited, fakepaystack.FaultServerError,
}

type paymentFixture struct {
	testserver.EventFixture
	t *testing.T
}

func startFixture(t *testing.T, overrides ...map[string]string) paymentFixture {
	return paymentFixture{testserver.StartWithEvent(t, overrides...), t}
}

func (f paymentFixture) getTotals() wallet.Totals {
	totals, err := wallet.GetTotals(f.DB, f.Event.ID)
	require.NoError(f.t, err)
	return totals
}

// runDueSweeps advances the clock past the longest backoff, then runs the sweeps.
func (f paymentFixture) runDueSweeps() {
	f.Clock.Advance(time.Hour)
	f.RunSweeps()
}

// payWithoutWebhook pays a checkout and returns the webhook that was withheld.
func (f paymentFixture) payWithoutWebhook(checkout api.Checkout) fakepaystack.Webhook {
	f.Paystack.HoldWebhooks()
	f.PayCheckout(checkout)
	return f.Paystack.TakeHeldWebhooks()[0]
}

func (f paymentFixture) encodeWebhook(webhook fakepaystack.Webhook) []byte {
	body, err := json.Marshal(webhook)
	require.NoError(f.t, err)
	return body
}

func (f paymentFixture) cancelEvent() {
	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()
}

// waitForRefundStatus runs the sweeps until the checkout's first refund has the expected status.
func (f paymentFixture) waitForRefundStatus(checkout api.Checkout, expected api.RefundStatus) {
	f.WaitUntil("the refund is "+string(expected), func() bool {
		f.runDueSweeps()
		return f.GetPayment(checkout).Refunds[0].Status == expected
	})
}

func postWebhook(client apiclient.Client, body []byte) apiclient.Response {
	return client.Send(http.MethodPost, "/webhooks/paystack", "application/json", body)
}
