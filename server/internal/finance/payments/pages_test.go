package payments_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

var refreshPathPattern = regexp.MustCompile(`url=([^"]+)`)

func buildReceiptPath(checkout api.Checkout) string {
	return "/p/" + checkout.PaymentID.String()
}

func (f paymentFixture) getPage(checkout api.Checkout, suffix string) string {
	return string(f.Public.Get(buildReceiptPath(checkout) + suffix).RequireSuccess().Body)
}

func TestCallbackAloneDoesNotConfirmAPayment(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	assert.Contains(t, fixture.getPage(fixture.StartSpray(nil), "/return?reference=A"), "Checking payment…")
}

func TestCallbackOfAPaidSprayLeadsToItsNotes(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	receiptPath := buildReceiptPath(fixture.PaySpray(nil))

	assert.Equal(t, receiptPath+"/notes", fixture.Public.Get(receiptPath+"/return").Header.Get("Location"))
}

func TestCheckingEndsAsNotConfirmedAfterTwoMinutes(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	refreshPath := refreshPathPattern.FindStringSubmatch(fixture.getPage(fixture.StartSpray(nil), "/return"))[1]

	fixture.Clock.Advance(2 * time.Minute)

	location := fixture.Public.Get(refreshPath).Header.Get("Location")
	assert.Contains(t, string(fixture.Public.Get(location).Body), "Not confirmed yet")
}

func TestCancelPageDoesNotOfferToPayAgainDuringATransfer(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)
	checkout := fixture.StartSpray(nil)
	require.NoError(t, fixture.Paystack.StartBankTransfer(checkout.CheckoutURL))

	assert.NotContains(t, fixture.getPage(checkout, "/cancel"), checkout.CheckoutURL)
}

func TestReceiptOfAnAnonymousGiftHasNoName(t *testing.T) {
	t.Parallel()
	fixture := startFixture(t)

	checkout := fixture.PaySpray(apiclient.JSON{"displayName": "Zainab", "anonymous": true})

	assert.NotContains(t, fixture.getPage(checkout, ""), "Zainab")
}

func TestReceiptShowsARefundThatAwaitsFunds(t *testing.T) {
	t.Parallel()
	fixture := startUnfundedRefund(t)

	assert.Contains(t, fixture.getPage(fixture.checkout, ""), "₦5,000 is awaiting funds")
}

func TestMalformedReceiptLinkIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, startFixture(t).Public.Get("/p/123").Status)
}
