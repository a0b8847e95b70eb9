package payments_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func listOwnPaymentIDs(account apiclient.Account, keptIDs ...uuid.UUID) []uuid.UUID {
	response := account.Post("/me/payments/search", apiclient.JSON{"paymentIds": append([]uuid.UUID{}, keptIDs...)})
	return database.MapRows(apiclient.Decode[api.PaymentPage](response).Items, func(payment api.Payment) uuid.UUID { return payment.ID })
}

func TestOwnPaymentsAreTheCallersNewestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateAccount().StartSpray(f.GetSpraySlug(), nil)
	spray := f.Host.StartSpray(f.GetSpraySlug(), nil)
	f.Clock.Advance(time.Second)
	order := f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil)

	assert.Equal(t, []uuid.UUID{order.PaymentID, spray.PaymentID}, listOwnPaymentIDs(f.Host))
}

func TestAnonymousGiftIsListedOnlyWhileItsIDIsSent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	giver := f.CreateAccount()
	paymentID := giver.StartSpray(f.GetSpraySlug(), apiclient.JSON{"anonymous": true}).PaymentID

	assert.Equal(t, []uuid.UUID{paymentID}, listOwnPaymentIDs(giver, paymentID))
	assert.Empty(t, listOwnPaymentIDs(giver))
}

func TestUnpaidCheckoutLeavesOwnPaymentsAfterThreeDays(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Host.StartSpray(f.GetSpraySlug(), nil)
	paid := f.Host.StartSpray(f.GetSpraySlug(), nil)
	f.PayCheckout(paid)

	f.Clock.Advance(73 * time.Hour)

	assert.Equal(t, []uuid.UUID{paid.PaymentID}, listOwnPaymentIDs(f.Host))
}
