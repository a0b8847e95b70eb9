package handover_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestOfferReachesAContactWithoutAnAccount(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)

	f.Host.PostHandoverOffer(f.Event, apiclient.JSON{"email": "Segun@Example.com"}).RequireSuccess()

	assert.Contains(t, f.WaitForMessage(otherEmail).Body, "Tola Adé is handing you "+f.Event.Title)
	assert.Len(t, f.SignIn(otherEmail).ListReceivedOffers(), 1)
}

func TestOfferShowsItsSenderAndTheBalance(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	terms := f.getOfferState(f.recipient.ListReceivedOffers()[0]).Terms

	assert.Equal(t, f.Host.User.DisplayName, terms.Offer.HostName)
	assert.Equal(t, f.Event.Title, terms.Offer.Title)
	assert.Equal(t, testserver.GiftNetKobo, terms.BalanceKobo)
}

func TestOfferGivesNoAccessToTheEvent(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	for _, suffix := range []string{"", "/wallet", "/guests", "/handover"} {
		assert.Equal(t, http.StatusNotFound, f.recipient.Get(f.BuildPath(suffix)).Status, suffix)
	}
}

func TestOfferIsHiddenFromEveryoneButItsRecipient(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	offerPath := "/me/handover-offers/" + f.recipient.ListReceivedOffers()[0].ID.String()

	for _, account := range []apiclient.Account{f.Host, f.CreateStaff(api.StaffRoleCoHost), f.CreateAccount()} {
		assert.Empty(t, account.ListReceivedOffers())
		assert.Equal(t, http.StatusNotFound, account.Get(offerPath).Status)
		assert.Equal(t, http.StatusNotFound, account.PostHandoverAcceptance(f.Event).Status)
	}
}

func TestOfferDoesNotRevealTheNameBehindAContact(t *testing.T) {
	t.Parallel()

	assert.Empty(t, startWithOffer(t).getHandover().Offer.Name)
}

func TestOfferOfABlockedHostIsNotListed(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	require.NoError(t, f.DB.Exec("INSERT INTO host_blocks (user_id, host_id) VALUES (?, ?)", f.recipient.User.ID, f.Host.User.ID).Error)

	assert.Empty(t, f.recipient.ListReceivedOffers())
}

func TestOfferNeedsAFreshCode(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	f.Clock.Advance(15 * time.Minute)

	assert.Equal(t, "verification_required", f.postOffer().RequireError(http.StatusForbidden).Code)
}

func TestOfferRefusesAnUnusableContact(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)

	for expected, input := range map[string]apiclient.JSON{
		"your own number":   {"phone": f.Host.User.Phone},
		"full phone number": {"phone": "0802"},
		"to this country":   {"phone": "+447400123456"},
		"either a phone":    {"phone": recipientPhone, "email": otherEmail},
	} {
		assert.Contains(t, f.Host.PostHandoverOffer(f.Event, input).RequireError(http.StatusBadRequest).Message, expected)
	}
}

func TestRepeatedOfferCreatesNoSecondOne(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)

	statusCounts := apiclient.CountConcurrentStatuses(4, func(int) apiclient.Response { return f.postOffer() })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statusCounts)
	assert.Equal(t, 1, f.CountRows("handover_offers"))
}

func TestRepeatedKeyDoesNotReopenADeclinedOffer(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	host, input := f.Host.WithHeader("Idempotency-Key", uuid.NewString()), apiclient.JSON{"phone": recipientPhone}
	host.PostHandoverOffer(f.Event, input).RequireSuccess()
	f.recipient.DeleteHandoverOffer(f.Event).RequireSuccess()

	host.PostHandoverOffer(f.Event, input).RequireSuccess()

	assert.Empty(t, f.recipient.ListReceivedOffers())
}

func TestEventHasOneOpenOffer(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)

	response := f.Host.PostHandoverOffer(f.Event, apiclient.JSON{"email": otherEmail})

	assert.Equal(t, "handover_pending", response.RequireError(http.StatusConflict).Code)
}

func TestHostSendsTwentyOffersADay(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	for range 20 {
		f.postOffer().RequireSuccess()
		f.Host.DeleteHandoverOffer(f.Event).RequireSuccess()
	}

	assert.Contains(t, f.postOffer().RequireError(http.StatusTooManyRequests).Message, "20 handover requests a day")
}
