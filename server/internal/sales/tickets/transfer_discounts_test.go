package tickets_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// startWithTransferredDiscount has a ticket that cost ₦4,000 with a code, and its second holder.
func startWithTransferredDiscount(t *testing.T) (transferFixture, api.Guest) {
	t.Helper()
	codeFixture, _ := startWithCode(t, apiclient.JSON{"percentOff": 20})
	f := codeFixture.buyOneTicket(withCode)
	return f, f.transferTicket()
}

func TestRefundOfATransferredDiscountedTicketReturnsWhatWasPaid(t *testing.T) {
	t.Parallel()
	f, newHolder := startWithTransferredDiscount(t)

	f.Host.PostTicketRefund(f.Event, f.ticket).RequireSuccess()

	assert.Equal(t, int64(4_000_00), f.WaitForRefunds(f.checkout, 1)[0].AmountKobo)
	assert.Equal(t, api.ScanStatusRevoked, f.scanGuest(newHolder))
}

func TestCancellationRefundsWhatWasPaidForATransferredTicket(t *testing.T) {
	t.Parallel()
	f, _ := startWithTransferredDiscount(t)
	f.giveTickets(nil)

	f.CancelEvent()
	f.RunSweeps()

	assert.Equal(t, int64(4_000_00), f.WaitForRefunds(f.checkout, 1)[0].AmountKobo)
}

func TestWonDisputeRestoresThePassOfTheCurrentHolder(t *testing.T) {
	t.Parallel()
	f, newHolder := startWithTransferredDiscount(t)
	require.NoError(t, f.Paystack.OpenDispute(f.checkout.CheckoutURL))

	require.NoError(t, f.Paystack.ResolveDispute(f.checkout.CheckoutURL, 0))

	assert.Equal(t, api.ScanStatusRevoked, f.scanGuest(f.holder))
	assert.Equal(t, api.ScanStatusCheckedIn, f.scanGuest(newHolder))
}

func TestRevokingATransferredComplimentaryTicketTellsItsHolder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	ticket := f.giveTickets(nil).Tickets[0]
	f.Public.PostOwnTicketTransfer(*ticket.InviteURL, nil).RequireSuccess()

	f.Host.PostTicketRefund(f.Event, ticket).RequireSuccess()

	assert.Contains(t, f.waitForMessage(recipientPhone, "was revoked by the host"), "Zainab Bello")
}

func TestTransferredFreeTicketStaysInItsBuyersAllowance(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 100})
	checkout := f.CreateAccount().OrderTickets(f.tier, apiclient.JSON{"discountCode": "EARLY", "quantity": 10})
	f.Public.PostOwnTicketTransfer(f.Public.ListPasses(checkout)[0].InviteURL, nil).RequireSuccess()
	inviteToken := apiclient.GetInviteToken(f.Host.ListGuests(f.Event, "search=zainab")[0])

	response := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"discountCode": "EARLY", "inviteToken": inviteToken})

	assert.Equal(t, "free_ticket_limit", response.RequireError(http.StatusConflict).Code)
}
