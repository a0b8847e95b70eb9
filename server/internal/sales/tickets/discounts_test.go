package tickets_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

var withCode = apiclient.JSON{"discountCode": "EARLY"}

// startWithCode adds the code EARLY to a tier of 100 tickets.
func startWithCode(t *testing.T, terms apiclient.JSON) (fixture, api.DiscountCode) {
	t.Helper()
	f := startWithTier(t, apiclient.JSON{"quantity": 100})
	return f, f.Host.CreateDiscountCode(f.Event, terms)
}

func (f fixture) reloadCode() api.DiscountCode {
	return f.Host.ListDiscountCodes(f.Event)[0]
}

func TestCatalogShowsThePriceWithTheCode(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20})

	tier := f.Public.GetTicketCatalog(f.Event, " ear ly").Tiers[0]

	assert.Equal(t, new(int64(4_000_00)), tier.DiscountedPriceKobo)
}

func TestCatalogOffersNoMoreTicketsThanTheCodeCovers(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20, "maxUses": 3})

	assert.Equal(t, 3, f.Public.GetTicketCatalog(f.Event, "EARLY").Tiers[0].MaxOrderQuantity)
}

func TestAmountComesOffEachTicket(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"amountOffKobo": 1_500_00})

	checkout := f.buyTickets(apiclient.JSON{"discountCode": "early", "quantity": 2})

	assert.Equal(t, int64(7_000_00), f.GetPayment(checkout).AmountKobo)
}

func TestReceiptShowsTheDiscountToTheKobo(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 4_999_00})
	f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"percentOff": 15})

	checkout := f.buyTickets(apiclient.JSON{"discountCode": "EARLY", "quantity": 3})

	assert.Regexp(t, `(?s)₦14,997<.*Discount.*−₦2,249\.55<.*Total.*₦12,747\.45<`, f.GetPage("/p/"+checkout.PaymentID.String()))
}

func TestRevenueIsWhatWasPaid(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20})

	f.buyTickets(withCode)
	f.buyTickets(nil)

	assert.Equal(t, int64(9_000_00), f.getSales().RevenueKobo)
	assert.Equal(t, int64(4_000_00), f.reloadCode().RevenueKobo)
}

func TestRefundReturnsWhatWasPaid(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20})
	checkout := f.buyTickets(apiclient.JSON{"discountCode": "EARLY", "quantity": 2})

	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(f.tier)[0]).RequireSuccess()

	assert.Equal(t, int64(4_000_00), f.WaitForRefunds(checkout, 1)[0].AmountKobo)
	assert.Equal(t, int64(4_000_00), f.reloadCode().RevenueKobo)
}

func TestTicketNamesItsCode(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20})

	f.buyTickets(withCode)

	assert.Equal(t, new("EARLY"), f.Host.ListTickets(f.tier)[0].DiscountCode)
}

func TestNearlyFreeTicketCostsTheSmallestCharge(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"amountOffKobo": 4_999_00})

	assert.Equal(t, int64(50_00), f.GetPayment(f.buyTickets(withCode)).AmountKobo)
}

func TestFullDiscountNeedsAnIdentifiedBuyer(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 100})

	assert.Equal(t, http.StatusUnauthorized, f.Public.PostTicketOrder(f.tier, withCode).Status)
}

func TestFullDiscountSkipsPaystack(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 100})

	checkout := f.CreateAccount().OrderTickets(f.tier, withCode)

	assert.Len(t, f.Public.ListPasses(checkout), 1)
	assert.Zero(t, f.Paystack.CountRequests(fakepaystack.RouteInitialize))
}

func TestFullDiscountHasTheFreeAllowance(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 100})
	buyer := f.CreateAccount()
	buyer.OrderTickets(f.tier, apiclient.JSON{"discountCode": "EARLY", "quantity": 10})

	appError := buyer.PostTicketOrder(f.tier, withCode).RequireError(http.StatusConflict)

	assert.Equal(t, "free_ticket_limit", appError.Code)
}

func TestCodeForAnotherTierIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"percentOff": 20, "tierIds": []uuid.UUID{f.Host.CreateTicketTier(f.Event, nil).ID}})

	appError := f.Public.PostTicketOrder(f.tier, withCode).RequireError(http.StatusBadRequest)

	assert.Equal(t, "This code takes nothing off this ticket.", appError.Message)
}

func TestCodeOfAnotherEventIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	other := f.CreateEventFixture()
	code := other.Host.CreateDiscountCode(other.Event, apiclient.JSON{"percentOff": 90})

	assert.Equal(t, http.StatusBadRequest, f.Public.PostTicketOrder(f.tier, apiclient.JSON{"discountCode": code.Token}).Status)
}

func TestExpiredCodeIsReportedInsteadOfAPriceChange(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"percentOff": 20, "expiresAt": f.Clock.Now().Add(time.Hour)})
	f.Clock.Advance(time.Hour)

	response := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"discountCode": "EARLY", "expectedAmountKobo": 4_000_00})

	assert.Equal(t, "invalid_discount_code", response.RequireError(http.StatusBadRequest).Code)
}

func TestOpenCheckoutKeepsItsDiscountWhenTheCodeEnds(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})
	checkout := f.Public.OrderTickets(f.tier, withCode)
	f.Host.Delete(apiclient.BuildDiscountCodePath(code)).RequireSuccess()

	f.PayCheckout(checkout)

	assert.Len(t, f.Public.ListPasses(checkout), 1)
}

func TestOrderThatTookTheLastUseCanBeReplayed(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 100, "maxUses": 1})
	buyer := f.CreateAccount().WithHeader("Idempotency-Key", uuid.NewString())

	expected := buyer.OrderTickets(f.tier, withCode)

	assert.Equal(t, expected, buyer.OrderTickets(f.tier, withCode))
}
