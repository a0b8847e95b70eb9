package thankyous_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// payFromInvitation opens the personal link of guest in a browser, and pays the form at suffix under the spray link.
func payFromInvitation(f testserver.EventFixture, guest api.Guest, suffix string, form url.Values) api.Checkout {
	browser := f.Public.WithCookies(f.Public.Get(guest.InviteURL + "/spray"))
	form.Set("idempotencyKey", uuid.NewString())
	form.Set("amount", "5000")
	form.Set("displayName", "Aunty C")
	checkout := f.ReadFormCheckout(browser.PostForm("/s/"+f.GetSpraySlug()+suffix, form))
	f.PayCheckout(checkout)
	return checkout
}

func getNewestGuestID(f testserver.EventFixture) *uuid.UUID {
	return f.Host.ListGifts(f.Event, "")[0].GuestID
}

func TestWebGiftFromAPersonalLinkIsTiedToItsGuest(t *testing.T) {
	t.Parallel()
	suffixBuilders := map[string]func(testserver.EventFixture) string{
		"spray": func(testserver.EventFixture) string { return "" },
		"fund":  func(f testserver.EventFixture) string { return "/funds/" + f.Host.CreateFund(f.Event, nil).ID.String() },
		"registry": func(f testserver.EventFixture) string {
			return "/items/" + f.Host.CreateRegistryItem(f.Event, nil).ID.String()
		},
	}
	for name, buildSuffix := range suffixBuilders {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithEvent(t)
			guest := f.AddGuest()

			payFromInvitation(f, guest, buildSuffix(f), url.Values{})

			assert.Equal(t, &guest.ID, getNewestGuestID(f))
		})
	}
}

func TestGiftOfASignedInGuestIsTiedToTheirEntry(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()

	f.PayCheckout(f.SignIn(testserver.GuestPhone).StartSpray(f.GetSpraySlug(), nil))

	assert.Equal(t, &guest.ID, getNewestGuestID(f))
}

func TestAnonymousGiftStoresNoGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()

	payFromInvitation(f, guest, "", url.Values{"anonymous": {"on"}})
	f.SignIn(testserver.GuestPhone).StartSpray(f.GetSpraySlug(), apiclient.JSON{"anonymous": true, "inviteToken": apiclient.GetInviteToken(guest)})

	var untiedCount int64
	require.NoError(t, f.DB.Table("gifts").Where("guest_id IS NULL").Count(&untiedCount).Error)
	assert.EqualValues(t, 2, untiedCount)
}

func TestTokenOfAnotherEventIsIgnored(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.PaySpray(apiclient.JSON{"inviteToken": apiclient.GetInviteToken(f.CreateEventFixture().AddGuest())})

	assert.Nil(t, getNewestGuestID(f))
}

func TestReplacedLinkStillGivesAndTiesNoGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	f.Host.ReissueGuest(guest)

	f.PaySpray(apiclient.JSON{"inviteToken": apiclient.GetInviteToken(guest)})

	assert.Nil(t, getNewestGuestID(f))
}

func TestInviteTokenIsInNoPageLinkOrPayment(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	redirect := f.Public.Get(guest.InviteURL + "/spray")
	browser, sprayPath := f.Public.WithCookies(redirect), redirect.Header.Get("Location")

	paymentID := payFromInvitation(f, guest, "", url.Values{}).PaymentID.String()

	// Everything that Paystack receives is built from this row.
	var paymentRow string
	require.NoError(t, f.DB.Raw("SELECT payments::text FROM payments").Scan(&paymentRow).Error)
	assert.NotContains(t, sprayPath+paymentRow, apiclient.GetInviteToken(guest))
	for _, path := range []string{sprayPath, "/p/" + paymentID, "/p/" + paymentID + "/notes", "/payments/" + paymentID} {
		assert.NotContains(t, string(browser.Get(path).RequireSuccess().Body), apiclient.GetInviteToken(guest), path)
	}
}

func TestInviteTokenCookieReachesOnlyItsEventAndNoScript(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	response := http.Response{Header: f.Public.Get(f.AddGuest().InviteURL + "/gifts").Header}

	cookieByName := map[string]http.Cookie{}
	for _, cookie := range response.Cookies() {
		cookieByName[cookie.Name] = *cookie
	}
	assert.Equal(t, "/s/"+f.GetSpraySlug(), cookieByName["invitation"].Path)
	assert.True(t, cookieByName["invitation"].HttpOnly)
}
