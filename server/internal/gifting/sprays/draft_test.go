package sprays_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

// reopenSprayForm returns the spray page in the browser that received response.
func reopenSprayForm(f testserver.EventFixture, response apiclient.Response) string {
	return string(f.Public.WithCookies(response).Get("/s/" + f.GetSpraySlug()).RequireSuccess().Body)
}

func TestCancelledCheckoutKeepsTheAmountAndMessage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	message := strings.Repeat("🎉", 140)

	html := reopenSprayForm(f, submitSprayForm(f, url.Values{"preset": {""}, "amount": {"2.5k"}, "message": {message}}))

	assert.Contains(t, html, `value="2.5k"`)
	assert.Contains(t, html, message)
}

func TestPaidCheckoutClearsTheForm(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	response := submitSprayForm(f, url.Values{"message": {"Dance well"}})

	require.NoError(t, f.Paystack.PayCheckout(response.Header.Get("Location")))

	assert.NotContains(t, reopenSprayForm(f, response), "Dance well")
}

func TestFormShowsATransferThatIsUnderWay(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	response := submitSprayForm(f, nil)

	require.NoError(t, f.Paystack.StartBankTransfer(response.Header.Get("Location")))

	assert.Contains(t, reopenSprayForm(f, response), "Your ₦1,000 payment isn’t confirmed yet")
}

func TestFormLeadsBackToATransferThatWasNeverSent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	response := submitSprayForm(f, nil)
	checkoutURL := response.Header.Get("Location")

	require.NoError(t, f.Paystack.StartBankTransfer(checkoutURL))

	assert.Contains(t, reopenSprayForm(f, response), checkoutURL)
}

func TestFormShowsAPaymentThatHasArrived(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	response := submitSprayForm(f, nil)

	require.NoError(t, f.Paystack.PayCheckout(response.Header.Get("Location")))

	assert.Contains(t, reopenSprayForm(f, response), "Your ₦1,000 payment is confirmed")
}

func TestBrowserKeepsNoDraftOfAPaymentThatItHasShown(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	submission := submitSprayForm(f, nil)
	require.NoError(t, f.Paystack.PayCheckout(submission.Header.Get("Location")))

	response := f.Public.WithCookies(submission).Get("/s/" + f.GetSpraySlug())

	assert.Regexp(t, `^draft-\w+=; max-age=0`, response.Header.Get("Set-Cookie"))
}

// The server stores a hash of each request, which a name would let its reader match against the guest list.
func TestNameOfAnAnonymousGiverIsNoPartOfTheRequest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	form := buildSprayForm(url.Values{"anonymous": {"on"}})
	first := submitSprayForm(f, form)
	form.Set("displayName", "")

	replay := submitSprayForm(f, form)

	assert.Equal(t, first.Header.Get("Location"), replay.Header.Get("Location"))
}

func TestFormRefusedDuringAPauseStaysAnonymous(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Patch(f.BuildPath("/spray-config"), apiclient.JSON{"enabled": false}).RequireSuccess()
	response := submitSprayForm(f, url.Values{"anonymous": {"on"}})

	f.Host.Patch(f.BuildPath("/spray-config"), apiclient.JSON{"enabled": true}).RequireSuccess()

	assert.Contains(t, reopenSprayForm(f, response), `name="anonymous" checked`)
}

func TestMalformedDraftLeavesTheFormEmpty(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	response := submitSprayForm(f, url.Values{"message": {"Dance well"}})
	cookies := response.Header["Set-Cookie"]
	cookies[1] = strings.Replace(cookies[1], "=", "=x", 1)

	assert.NotContains(t, reopenSprayForm(f, response), "Dance well")
}

func TestSprayFromAnInvitationHasTheGuestsName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Aunty Ngọzị"})

	html := reopenSprayForm(f, f.Public.Get("/i/"+apiclient.GetInviteToken(guest)+"/spray"))

	assert.Contains(t, html, `name="displayName" value="Aunty Ngọzị"`)
}

func TestReceiptLinksToNeitherAReplacedLinkNorItsReplacement(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	receiptPath := "/p/" + f.PaySpray(nil).PaymentID.String()
	require.Contains(t, string(f.Public.Get(receiptPath).Body), `href="/s/`)

	f.Host.Post(f.BuildPath("/spray-config/replace-link"), apiclient.JSON{"link": "spray"}).RequireSuccess()

	assert.NotContains(t, string(f.Public.Get(receiptPath).RequireSuccess().Body), `href="/s/`)
}
