package payments_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCallbackDoesNotShowTheDeclineOfAnEarlierAttempt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	checkout := f.StartSpray(nil)
	require.NoError(t, f.Paystack.DeclineCheckout(checkout.CheckoutURL))
	require.Contains(t, f.getPage(checkout, "/cancel"), "Payment declined")

	f.Clock.Advance(time.Second)
	require.NoError(t, f.Paystack.StartBankTransfer(checkout.CheckoutURL))

	assert.Contains(t, f.getPage(checkout, "/return"), "Checking payment…")
}

func TestCallbackLeadsToACurrentDecline(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	checkout := f.StartSpray(nil)
	require.NoError(t, f.Paystack.DeclineCheckout(checkout.CheckoutURL))

	assert.Equal(t, buildReceiptPath(checkout), f.Public.Get(buildReceiptPath(checkout)+"/return").Header.Get("Location"))
}

func TestStatusPageKeepsCheckingUntilThePaymentSucceeds(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	checkout := f.StartSpray(nil)
	assert.Contains(t, f.getPage(checkout, ""), `content="15; url=`)

	f.PayCheckout(checkout)

	assert.NotContains(t, f.getPage(checkout, ""), "refresh")
}

func TestOperaMiniRefreshesWithoutAScript(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	browser := f.Public.WithHeader("User-Agent", "Opera/9.80 (Android; Opera Mini/36.2.2254/119.132; U; en) Presto/2.12.423 Version/12.16")

	html := string(browser.Get(buildReceiptPath(f.StartSpray(nil)) + "/return").Body)

	assert.Contains(t, html, `http-equiv="refresh"`)
	assert.NotContains(t, html, "script>")
}

func TestStatusPageOfACancelledEventDoesNotSayThatATransferCounts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	checkout := f.StartSpray(nil)

	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()

	assert.Contains(t, f.getPage(checkout, ""), "no longer takes this payment")
}
