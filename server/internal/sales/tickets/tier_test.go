package tickets_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/standins"
	"ariya/internal/api"
)

func TestInvalidTierIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	changesByField := map[string]apiclient.JSON{
		"name":      {"name": "  "},
		"priceKobo": {"priceKobo": 99_00},
		"quantity":  {"quantity": 0},
		"salesEnd":  {"salesStart": f.Event.EndAt, "salesEnd": f.Event.StartAt},
	}

	for field, changes := range changesByField {
		appError := f.Host.Patch(apiclient.BuildTierPath(f.tier), changes).RequireError(http.StatusBadRequest)
		assert.Contains(t, *appError.Fields, field)
	}
}

func TestSalesTimeInAnExtremeYearIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.Host.Patch(apiclient.BuildTierPath(f.tier), apiclient.JSON{"salesEnd": "9999-12-31T23:59:59-01:00"}).RequireError(http.StatusBadRequest)
}

func TestEventHasAtMostFiftyTiers(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	for range 49 {
		f.Host.CreateTicketTier(f.Event, nil)
	}

	response := f.Host.Post(f.BuildPath("/ticket-tiers"), apiclient.JSON{"name": "VIP", "priceKobo": 0, "quantity": 1})

	assert.Contains(t, response.RequireError(http.StatusConflict).Message, "50")
}

func TestQuantityCannotFallBelowSoldPlusReserved(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(apiclient.JSON{"quantity": 2})
	f.Public.OrderTickets(f.tier, nil)

	appError := f.Host.Patch(apiclient.BuildTierPath(f.tier), apiclient.JSON{"quantity": 2}).RequireError(http.StatusConflict)

	assert.Contains(t, appError.Message, "the 3 already sold or in checkout")
}

func TestSalesWindowCanBeCleared(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"salesStart": standins.StoppedTime.Add(time.Hour)})

	f.Host.Patch(apiclient.BuildTierPath(f.tier), apiclient.JSON{"clearSalesWindow": true}).RequireSuccess()

	assert.Equal(t, api.TicketTierStatusOnSale, f.reloadTier().Status)
}

func TestTierWithoutOrdersIsDeleted(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.Host.Delete(apiclient.BuildTierPath(f.tier)).RequireSuccess()

	assert.Empty(t, f.getSales().Tiers)
}

func TestTierWithPaymentsIsArchived(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(nil)

	f.Host.Delete(apiclient.BuildTierPath(f.tier)).RequireSuccess()

	assert.Equal(t, api.TicketTierStatusArchived, f.reloadTier().Status)
}

func TestArchivedTierIsNotOnSale(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.Host.Patch(apiclient.BuildTierPath(f.tier), apiclient.JSON{"isArchived": true}).RequireSuccess()

	assert.Empty(t, apiclient.Decode[api.TicketCatalog](f.Public.Get(f.BuildPath("/ticket-catalog"))).Tiers)
	f.Public.PostTicketOrder(f.tier, nil).RequireError(http.StatusConflict)
}

func TestRevenueUsesThePriceAtCheckout(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.Public.OrderTickets(f.tier, apiclient.JSON{"quantity": 2})
	f.Host.Patch(apiclient.BuildTierPath(f.tier), apiclient.JSON{"priceKobo": 9_000_00}).RequireSuccess()

	f.PayCheckout(checkout)

	assert.Equal(t, 2*priceKobo, f.getSales().RevenueKobo)
}

func TestTierOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	other := f.CreateEventFixture()
	path := other.BuildPath("/ticket-tiers/" + f.tier.ID.String())

	other.Host.Patch(path, apiclient.JSON{"priceKobo": 0}).RequireError(http.StatusNotFound)
	other.Host.Get(path + "/tickets").RequireError(http.StatusNotFound)
	other.Host.Delete(path).RequireError(http.StatusNotFound)
}

func TestCheckerCannotReadSales(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.CreateStaff(api.StaffRoleChecker).Get(f.BuildPath("/ticket-sales")).RequireError(http.StatusForbidden)
}

func TestBuyerListOmitsThePaymentID(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(nil)

	body := string(f.Host.Get(apiclient.BuildTierPath(f.tier) + "/tickets").Body)

	assert.Contains(t, body, "Emeka Okafor")
	assert.NotContains(t, body, checkout.PaymentID.String())
}

func TestBuyerListIsSearchedByHolder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(apiclient.JSON{"quantity": 2, "attendeeNames": []string{"", "Ọláolúwa Adéṣínà"}})

	page := apiclient.Decode[api.TicketPage](f.Host.Get(apiclient.BuildTierPath(f.tier) + "/tickets?search=adesina"))

	assert.Len(t, page.Items, 1)
}
