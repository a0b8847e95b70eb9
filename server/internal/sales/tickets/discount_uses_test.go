package tickets_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestOrderWithoutEnoughUsesReservesNoTicket(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20, "maxUses": 2})
	f.Public.OrderTickets(f.tier, withCode)

	response := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"discountCode": "EARLY", "quantity": 2})

	assert.Equal(t, "discount_used_up", response.RequireError(http.StatusConflict).Code)
	assert.Equal(t, 1, f.reloadTier().Reserved)
}

func TestAbandonedCheckoutReturnsItsUse(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20, "maxUses": 1})
	f.Public.OrderTickets(f.tier, withCode)

	f.expireReservations()

	assert.Equal(t, http.StatusCreated, f.Public.PostTicketOrder(f.tier, withCode).Status)
}

func TestBuyerWhoOrdersAgainTakesOverTheirUse(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20, "maxUses": 1})
	first := f.Public.OrderTickets(f.tier, withCode)

	f.buyTickets(apiclient.JSON{"discountCode": "EARLY", "previousPaymentId": first.PaymentID})

	assert.Equal(t, api.DiscountCodeStatusUsedUp, f.reloadCode().Status)
}

// startWithTakenUse has an expired checkout whose code another buyer has used up since.
func startWithTakenUse(t *testing.T) (fixture, api.Checkout) {
	t.Helper()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20, "maxUses": 1})
	late := f.Public.OrderTickets(f.tier, withCode)
	f.expireReservations()
	f.buyTickets(withCode)
	return f, late
}

func TestLatePaymentIsRefundedWhenItsUseIsTaken(t *testing.T) {
	t.Parallel()
	f, late := startWithTakenUse(t)

	f.PayCheckout(late)

	assert.Equal(t, int64(4_000_00), f.WaitForRefunds(late, 1)[0].AmountKobo)
	assert.Equal(t, 1, f.reloadCode().UseCount)
}

func TestLatePayerIsToldThatTheCodeWasUsedUp(t *testing.T) {
	t.Parallel()
	f, late := startWithTakenUse(t)

	f.PayCheckout(late)

	assert.Contains(t, f.GetPage("/p/"+late.PaymentID.String()), "Your code was used up")
}

func TestLatePaymentKeepsTheDiscountOfAnExpiredAndEndedCode(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})
	late := f.Public.OrderTickets(f.tier, withCode)
	f.Host.Patch(apiclient.BuildDiscountCodePath(code), apiclient.JSON{"expiresAt": f.Clock.Now().Add(time.Minute), "isArchived": true}).RequireSuccess()
	f.expireReservations()

	f.PayCheckout(late)

	assert.Equal(t, int64(4_000_00), f.getSales().RevenueKobo)
}

func TestUnpaidOrdersOfOneAddressHoldOnlyAShareOfACode(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20, "maxUses": 25})
	for range 2 {
		f.Public.OrderTickets(f.tier, apiclient.JSON{"discountCode": "EARLY", "quantity": 10})
	}

	assert.Equal(t, "address_limit", f.Public.PostTicketOrder(f.tier, withCode).RequireError(http.StatusTooManyRequests).Code)
}

func TestCodeSurvivesTheVerificationPastTheAddressLimit(t *testing.T) {
	t.Parallel()
	f, _ := startAtTheAddressLimit(t)
	code := f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"percentOff": 20})

	response := f.Public.PostForm(f.buildFormPath(), f.requestBuyerCode(buildDiscountedForm(code.Token)))

	assert.Equal(t, int64(4_000_00), f.GetPayment(f.ReadFormCheckout(response)).AmountKobo)
}

func TestConcurrentCheckoutsReserveNoMoreUsesThanTheCodeHas(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20, "maxUses": 5})

	statusCounts := apiclient.CountConcurrentStatuses(40, func(int) apiclient.Response { return f.Public.PostTicketOrder(f.tier, withCode) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 35}, statusCounts)
	assert.Equal(t, 5, f.reloadTier().Reserved)
}

func TestConcurrentFreeOrdersSellNoMoreUsesThanTheCodeHas(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 100, "maxUses": 5})

	statusCounts := apiclient.CountConcurrentStatuses(30, func(int) apiclient.Response { return f.Host.PostTicketOrder(f.tier, withCode) })

	assert.Equal(t, 25, statusCounts[http.StatusConflict]+statusCounts[http.StatusBadRequest])
	assert.Equal(t, 5, f.CountRows("tickets"))
}

func TestOrdersAndEditsAcrossCodesAndTiersDoNotDeadlock(t *testing.T) {
	t.Parallel()
	f, paidCode := startWithCode(t, apiclient.JSON{"percentOff": 20})
	codes := []api.DiscountCode{paidCode, f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"code": "FREE", "percentOff": 100})}
	tiers := []api.TicketTier{f.tier, f.Host.CreateTicketTier(f.Event, apiclient.JSON{"quantity": 100})}

	statusCounts := apiclient.CountConcurrentStatuses(60, func(index int) apiclient.Response {
		code, tier := codes[index%2], tiers[index/2%2]
		switch index % 5 {
		case 0:
			return f.Host.Patch(apiclient.BuildDiscountCodePath(code), apiclient.JSON{"maxUses": 100 + index, "code": fmt.Sprint("CODE", index)})
		case 1:
			return f.Host.Patch(apiclient.BuildTierPath(tier), apiclient.JSON{"quantity": 100 + index})
		case 2:
			return f.Host.PostComplimentaryTickets(tier, nil)
		default:
			return f.Host.PostTicketOrder(tier, apiclient.JSON{"discountCode": code.Token})
		}
	})

	assert.Equal(t, map[int]int{http.StatusOK: 24, http.StatusCreated: 36}, statusCounts)
}
