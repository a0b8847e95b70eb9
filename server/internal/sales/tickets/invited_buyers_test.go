package tickets_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// invitedBuyerFixture has a guest whom the host invited with a party of up to 4, and who bought one VIP ticket.
type invitedBuyerFixture struct {
	fixture
	guest    api.Guest
	checkout api.Checkout
}

var (
	noReply           = apiclient.JSON{"rsvp": "invited"}
	acceptanceOfThree = apiclient.JSON{"rsvp": "accepted", "partySize": 3}
)

func startWithInvitedBuyer(t *testing.T, replyBeforePurchase apiclient.JSON) invitedBuyerFixture {
	f := startWithTier(t, apiclient.JSON{"name": "VIP"})
	f.updateEvent(apiclient.JSON{"visibility": "private"})
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Ada Buyer", "maxPartySize": 4})
	f.Public.RecordRsvp(guest, replyBeforePurchase).RequireSuccess()
	return invitedBuyerFixture{fixture: f, guest: guest, checkout: f.buyFromInvitation(guest, "")}
}

func (f invitedBuyerFixture) getScannerEntry() api.ScannerGuest {
	return f.Host.GetScannerList(f.Event, 0).Guests[0]
}

func (f invitedBuyerFixture) getInvitationPage() string {
	return string(f.Public.Get("/i/" + apiclient.GetInviteToken(f.guest)).RequireSuccess().Body)
}

func TestInvitedBuyerKeepsHerParty(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 3, startWithInvitedBuyer(t, acceptanceOfThree).getScannerEntry().PartySize)
}

func TestGateSeesThatATicketCoversOneOfAnInvitedParty(t *testing.T) {
	t.Parallel()
	assert.Equal(t, new("VIP for 1"), startWithInvitedBuyer(t, acceptanceOfThree).getScannerEntry().TicketTierName)
}

func TestInvitedBuyerCanChooseHerPartyButNotDecline(t *testing.T) {
	t.Parallel()

	html := startWithInvitedBuyer(t, noReply).getInvitationPage()

	assert.Contains(t, html, `name="partySize"`)
	assert.NotContains(t, html, `value="declined"`)
}

func TestHostCanEnlargeTheInvitationOfAnInvitedBuyer(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, noReply)

	assert.Equal(t, 5, f.Host.UpdateGuest(f.guest, apiclient.JSON{"maxPartySize": 5}).MaxPartySize)
}

func TestRefundTakesOnlyTheTicketFromAGuestWhoHadAccepted(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, acceptanceOfThree)

	f.refundFirstTicket()

	entry := f.getScannerEntry()
	assert.Equal(t, api.ScannerGuestStatusAccepted, entry.Status)
	assert.Nil(t, entry.TicketTierName)
}

func TestRefundLeavesThePassOfAGuestWhoAcceptedAfterBuying(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, noReply)
	f.Public.RecordRsvp(f.guest, acceptanceOfThree).RequireSuccess()

	f.refundFirstTicket()

	assert.Equal(t, api.ScannerGuestStatusAccepted, f.getScannerEntry().Status)
}

func TestRefundRevokesAPassThatOnlyTheTicketGave(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, noReply)

	f.refundFirstTicket()

	assert.Equal(t, api.ScannerGuestStatusRefunded, f.getScannerEntry().Status)
}

func TestRefundedGuestCanStillAcceptHerInvitation(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, noReply)
	f.refundFirstTicket()
	require.Contains(t, f.getInvitationPage(), `value="accepted"`)

	f.Public.RecordRsvp(f.guest, acceptanceOfThree).RequireSuccess()

	entry := f.getScannerEntry()
	assert.Equal(t, api.ScannerGuestStatusAccepted, entry.Status)
	assert.Nil(t, entry.TicketTierName)
}

func TestRefundedGuestBuysAgainOnTheSameEntry(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, noReply)
	f.refundFirstTicket()

	checkout := f.buyFromInvitation(f.guest, "")

	assert.Equal(t, f.guest.ID, f.Public.ListPasses(checkout)[0].GuestID)
}

func TestWonDisputeReturnsTheTicketToAnInvitedBuyer(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, acceptanceOfThree)
	require.NoError(t, f.Paystack.OpenDispute(f.checkout.CheckoutURL))
	require.Nil(t, f.getScannerEntry().TicketTierName)

	require.NoError(t, f.Paystack.ResolveDispute(f.checkout.CheckoutURL, 0))

	assert.NotNil(t, f.getScannerEntry().TicketTierName)
}

func TestLostDisputeLeavesTheHoldersNewerTicket(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, noReply)
	require.NoError(t, f.Paystack.OpenDispute(f.checkout.CheckoutURL))
	f.buyFromInvitation(f.guest, "")

	require.NoError(t, f.Paystack.ResolveDispute(f.checkout.CheckoutURL, priceKobo))

	assert.Equal(t, api.ScannerGuestStatusAccepted, f.getScannerEntry().Status)
}

func TestDisputeWonAfterItsHolderBoughtAgainRefundsTheBuyer(t *testing.T) {
	t.Parallel()
	f := startWithInvitedBuyer(t, noReply)
	require.NoError(t, f.Paystack.OpenDispute(f.checkout.CheckoutURL))
	f.buyFromInvitation(f.guest, "")

	require.NoError(t, f.Paystack.ResolveDispute(f.checkout.CheckoutURL, 0))

	assert.Equal(t, priceKobo, f.WaitForRefunds(f.checkout, 1)[0].AmountKobo)
}
