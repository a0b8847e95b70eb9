package tickets_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// startWithTierDinner returns an event whose tier also admits to a "Dinner", before the "Talks" for everyone.
func startWithTierDinner(t *testing.T) fixture {
	t.Helper()
	f := startWithTier(t, nil)
	f.Host.CreateSubEvent(f.Event, apiclient.JSON{"title": "Dinner", "venue": "Sky Lounge", "tierIds": []uuid.UUID{f.tier.ID}, "originalTitle": "Talks"})
	return f
}

func TestCatalogListsTheSubEventsOfEachTier(t *testing.T) {
	t.Parallel()
	f := startWithTierDinner(t)
	f.Host.CreateTicketTier(f.Event, apiclient.JSON{"name": "Regular"})

	catalog := apiclient.Decode[api.TicketCatalog](f.Public.Get(f.BuildPath("/ticket-catalog")))

	actual := database.MapRows(catalog.Tiers, func(tier api.TicketTier) []string {
		return database.MapRows(*tier.SubEvents, func(subEvent api.TierSubEvent) string { return subEvent.Title })
	})
	assert.Equal(t, [][]string{{"Dinner", "Talks"}, {"Talks"}}, actual)
}

func TestVenueOfATiersSubEventNeedsAPaidOrder(t *testing.T) {
	t.Parallel()
	f := startWithTierDinner(t)
	checkout := f.Public.OrderTickets(f.tier, nil)
	orderPath := "/ticket-orders/" + checkout.PaymentID.String()
	require.NotContains(t, f.GetPage(f.BuildPath("/ticket-catalog"))+f.GetPage(orderPath), "Sky Lounge")

	f.PayCheckout(checkout)

	assert.Contains(t, f.GetPage(orderPath), "Sky Lounge")
}

// startAfterFirstDay returns an event whose sub-event for everyone has ended, and the tier that also admits to the next day.
func startAfterFirstDay(t *testing.T) (f fixture, fullPass api.TicketTier) {
	t.Helper()
	f = startWithTier(t, nil)
	fullPass = f.Host.CreateTicketTier(f.Event, apiclient.JSON{"name": "Full pass"})
	f.Host.CreateSubEvent(f.Event, apiclient.JSON{
		"startAt": f.Event.StartAt.Add(24 * time.Hour), "endAt": f.Event.EndAt.Add(24 * time.Hour), "tierIds": []uuid.UUID{fullPass.ID},
	})
	f.AdvanceClockTo(f.Event.EndAt)
	return f, fullPass
}

func TestTierWhoseSubEventsAreOverIsNotSold(t *testing.T) {
	t.Parallel()
	f, _ := startAfterFirstDay(t)

	assert.Equal(t, http.StatusConflict, f.Public.PostTicketOrder(f.tier, nil).Status)
}

func TestTierOfALaterSubEventStaysOnSale(t *testing.T) {
	t.Parallel()
	f, fullPass := startAfterFirstDay(t)

	f.Public.PostTicketOrder(fullPass, nil).RequireSuccess()
}
