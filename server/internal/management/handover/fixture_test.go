package handover_test

import (
	"testing"
	"time"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const (
	recipientPhone = "+2348025550187"
	recipientName  = "Bisi Akin"
	otherEmail     = "segun@example.com"
	offerLifetime  = 7 * 24 * time.Hour
)

// fixture is a published event, and a user who has no relation to it.
type fixture struct {
	testserver.WalletFixture
	t         *testing.T
	recipient apiclient.Account
}

func newFixture(t *testing.T, wallet testserver.WalletFixture) fixture {
	return fixture{WalletFixture: wallet, t: t, recipient: wallet.Public.SignIn(wallet.Outbox, recipientPhone, recipientName)}
}

func startWithEmptyWallet(t *testing.T, overrides ...map[string]string) fixture {
	return newFixture(t, testserver.StartWithWallet(t, overrides...))
}

// startWithOffer has a bank account, testserver.GiftNetKobo available and an open offer to the recipient.
func startWithOffer(t *testing.T) fixture {
	f := newFixture(t, testserver.StartWithFundedWallet(t))
	f.postOffer().RequireSuccess()
	return f
}

func (f fixture) postOffer() apiclient.Response {
	return f.Host.PostHandoverOffer(f.Event, apiclient.JSON{"phone": recipientPhone})
}

func (f fixture) postAcceptance() apiclient.Response {
	return f.recipient.PostHandoverAcceptance(f.Event)
}

func (f fixture) handOverEvent() {
	f.postOffer().RequireSuccess()
	f.postAcceptance().RequireSuccess()
}

func (f fixture) getRole(account apiclient.Account) api.Role {
	return apiclient.Decode[api.Event](account.Get(f.BuildPath(""))).Role
}

func (f fixture) getHandover() api.Handover {
	return apiclient.Decode[api.Handover](f.Host.Get(f.BuildPath("/handover")))
}

func (f fixture) getOfferState(offer api.ReceivedOffer) api.ReceivedOfferState {
	return apiclient.Decode[api.ReceivedOfferState](f.recipient.Get("/me/handover-offers/" + offer.ID.String()))
}

// getNewestMessage returns the text of the last message to account, once all are delivered.
func (f fixture) getNewestMessage(account apiclient.Account) string {
	f.WaitForDeliveries()
	return f.WaitForMessage(*account.User.Phone).Body
}
