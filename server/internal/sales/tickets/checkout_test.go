package tickets_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/standins"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestServerPricesTheOrder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	checkout := f.Public.OrderTickets(f.tier, apiclient.JSON{"quantity": 3})

	assert.Equal(t, 3*priceKobo, f.GetPayment(checkout).AmountKobo)
}

func TestUnpaidOrderHasNoPasses(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	assert.Empty(t, f.Public.ListPasses(f.Public.OrderTickets(f.tier, nil)))
}

func TestEachTicketIsOneGuestWithItsOwnPass(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	passes := f.Public.ListPasses(f.buyTickets(apiclient.JSON{"quantity": 2, "attendeeNames": []string{"", "Zainab Bello"}}))

	holders := f.Host.ListGuests(f.Event, "")
	require.Len(t, holders, 2)
	for index, expectedName := range []string{"Emeka Okafor", "Zainab Bello"} {
		assert.Equal(t, expectedName, holders[index].Name)
		assert.Equal(t, *holders[index].PassCode, *passes[index].PassCode)
	}
}

func TestInvalidOrderIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	overridesByField := map[string]apiclient.JSON{
		"buyerName":     {"buyerName": " "},
		"buyerPhone":    {"buyerPhone": ""},
		"payerEmail":    {"payerEmail": "emeka"},
		"quantity":      {"quantity": 11},
		"attendeeNames": {"attendeeNames": []string{"Ada", "Obi"}},
	}

	for field, overrides := range overridesByField {
		assert.Contains(t, *f.Public.PostTicketOrder(f.tier, overrides).RequireError(http.StatusBadRequest).Fields, field)
	}
}

func TestOrderBeforeTheSalesWindowIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"salesStart": standins.StoppedTime.Add(time.Hour)})

	assert.Equal(t, "sales_not_started", f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusConflict).Code)
}

func TestOrderAfterTheSalesWindowIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"salesEnd": standins.StoppedTime.Add(time.Hour)})

	f.Clock.Advance(time.Hour)

	assert.Equal(t, "sales_ended", f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusConflict).Code)
}

func TestSalesEndWithTheEvent(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.Clock.Advance(48 * time.Hour)

	assert.Equal(t, "sales_ended", f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusConflict).Code)
}

func TestDraftSellsNoTickets(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	draftTier := f.Host.CreateTicketTier(f.Host.CreateDraftEvent(nil), nil)

	assert.Equal(t, "sales_not_started", f.Host.PostTicketOrder(draftTier, nil).RequireError(http.StatusConflict).Code)
}

func TestRepeatedKeyReturnsTheCheckoutOfTheLastTicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	buyer := f.Public.WithHeader("Idempotency-Key", uuid.NewString())
	expected := buyer.OrderTickets(f.tier, nil)

	assert.Equal(t, expected, buyer.OrderTickets(f.tier, nil))
}

func TestFreeOrderIssuesPassesWithoutPaystack(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0})

	checkout := f.CreateAccount().OrderTickets(f.tier, apiclient.JSON{"quantity": 2})

	assert.Len(t, f.Public.ListPasses(checkout), 2)
	assert.Zero(t, f.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestSMSOfOneTicketLinksToItsPass(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	passes := f.Public.ListPasses(f.buyTickets(nil))

	assert.Contains(t, f.WaitForMessage(buyerPhone).Body, passes[0].InviteURL)
}

func TestSMSOfSeveralTicketsLinksToTheOrder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	checkout := f.buyTickets(apiclient.JSON{"quantity": 3})

	assert.Contains(t, f.WaitForMessage(buyerPhone).Body, "/p/"+checkout.PaymentID.String()+"/tickets")
}

func TestEachPassIsEmailedWithItsOwnQRCode(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.buyTickets(apiclient.JSON{"quantity": 2, "payerEmail": "emeka@example.com"})

	f.WaitUntil("both emails are sent", func() bool { return len(f.Outbox.ListMessages("emeka@example.com")) == 2 })
	emails := f.Outbox.ListMessages("emeka@example.com")
	assert.NotEqual(t, emails[0].InlinePNG, emails[1].InlinePNG)
}

func TestExhaustedSMSBudgetBlocksNoSale(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t, map[string]string{"SMS_DAILY_BUDGET": "1"})
	tier := f.Host.CreateTicketTier(f.Event, nil)
	f.PayCheckout(f.Host.OrderTickets(tier, nil))
	checkout := f.Host.OrderTickets(tier, nil)

	f.PayCheckout(checkout)
	f.RunSweeps()

	assert.Equal(t, api.TicketStatusValid, f.Public.ListPasses(checkout)[0].Status)
}

func TestTicketCreatesNoGiftForTheBoard(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.buyTickets(nil)

	assert.Zero(t, f.CountRows("gifts"))
}

func TestTicketHolderCannotDecline(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(nil)
	inviteToken := apiclient.GetInviteToken(f.Host.ListGuests(f.Event, "")[0])

	f.Public.Post("/invitations/"+inviteToken+"/rsvp", apiclient.JSON{"rsvp": "declined"}).RequireError(http.StatusConflict)
}
