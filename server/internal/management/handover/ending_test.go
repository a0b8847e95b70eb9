package handover_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

var endingsByStatus = map[api.HandoverStatus]func(f fixture){
	api.HandoverStatusCancelled: func(f fixture) { f.Host.DeleteHandoverOffer(f.Event).RequireSuccess() },
	api.HandoverStatusDeclined:  func(f fixture) { f.recipient.DeleteHandoverOffer(f.Event).RequireSuccess() },
	api.HandoverStatusExpired:   func(f fixture) { f.Clock.Advance(offerLifetime) },
}

// runForEachEnding ends each offer twice, as a client does after a lost response.
func runForEachEnding(t *testing.T, check func(t *testing.T, f fixture, offer api.ReceivedOffer, status api.HandoverStatus)) {
	for status, endOffer := range endingsByStatus {
		t.Run(string(status), func(t *testing.T) {
			t.Parallel()
			f := startWithEmptyWallet(t)
			f.postOffer().RequireSuccess()
			offer := f.recipient.ListReceivedOffers()[0]
			endOffer(f)
			endOffer(f)
			check(t, f, offer, status)
		})
	}
}

func TestEndedOfferCannotBeAccepted(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f fixture, _ api.ReceivedOffer, _ api.HandoverStatus) {
		assert.Equal(t, "handover_closed", f.postAcceptance().RequireError(http.StatusConflict).Code)
	})
}

func TestEndedOfferShowsOnlyItsStatus(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f fixture, offer api.ReceivedOffer, status api.HandoverStatus) {
		assert.Equal(t, api.ReceivedOfferState{EventID: f.Event.ID, Status: status}, f.getOfferState(offer))
		assert.Empty(t, f.recipient.ListReceivedOffers())
	})
}

func TestEndedOfferCanBeMadeAgain(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f fixture, _ api.ReceivedOffer, _ api.HandoverStatus) {
		f.Clock.Advance(time.Minute)
		f.Host = f.SignIn(*f.Host.User.Phone)

		f.postOffer().RequireSuccess()

		assert.Len(t, f.recipient.ListReceivedOffers(), 1)
	})
}

func TestRecipientIsToldOfACancellation(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.WaitForDeliveries()

	f.Host.DeleteHandoverOffer(f.Event).RequireSuccess()

	assert.Contains(t, f.getNewestMessage(f.recipient), "has cancelled its handover")
}

func TestHostIsToldOfADecline(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.WaitForDeliveries()

	f.recipient.DeleteHandoverOffer(f.Event).RequireSuccess()

	assert.Contains(t, f.getNewestMessage(f.Host), recipientPhone+" declined")
}

func TestHostIsToldOfAnExpiry(t *testing.T) {
	t.Parallel()
	f := startWithOffer(t)
	f.WaitForDeliveries()
	f.Clock.Advance(offerLifetime)

	f.RunSweeps()

	assert.Contains(t, f.getNewestMessage(f.Host), "has expired")
}

func TestDeletingADraftDeletesItsOffer(t *testing.T) {
	t.Parallel()
	f := startWithEmptyWallet(t)
	f.Event = f.Host.CreateDraftEvent(nil)
	f.postOffer().RequireSuccess()

	f.Host.Delete(f.BuildPath("")).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, f.postAcceptance().Status)
}

func TestNextHolderOfAReplacedNumberCannotAccept(t *testing.T) {
	t.Parallel()
	const newPhone = "+2348025550188"
	f := startWithOffer(t)
	f.recipient.Post("/auth/code", apiclient.JSON{"phone": newPhone}).RequireSuccess()
	f.recipient.Post("/me/contacts", apiclient.JSON{"phone": newPhone, "code": f.Outbox.FindCode(newPhone)}).RequireSuccess()
	f.Clock.Advance(time.Minute)

	response := f.SignIn(recipientPhone).PostHandoverAcceptance(f.Event)

	assert.Equal(t, "handover_closed", response.RequireError(http.StatusConflict).Code)
}
