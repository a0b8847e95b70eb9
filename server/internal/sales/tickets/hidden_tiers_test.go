package tickets_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// startWithHiddenTier has only the free tier Sponsor, which the code EARLY unlocks for one ticket.
func startWithHiddenTier(t *testing.T) (fixture, api.DiscountCode) {
	t.Helper()
	f := startWithTier(t, apiclient.JSON{"name": "Sponsor", "priceKobo": 0, "isHidden": true})
	return f, f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"tierIds": []uuid.UUID{f.tier.ID}, "maxUses": 1})
}

func TestHiddenTierIsShownOnlyWithItsCode(t *testing.T) {
	t.Parallel()
	f, _ := startWithHiddenTier(t)
	f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"code": "EVERYONE", "percentOff": 10})

	assert.NotContains(t, f.GetPage(f.buildSalesPath()), "Sponsor")
	assert.Empty(t, f.Public.GetTicketCatalog(f.Event, "EVERYONE").Tiers)
	assert.Len(t, f.Public.GetTicketCatalog(f.Event, "EARLY").Tiers, 1)
}

func TestHiddenTierIsSoldOnlyWithItsCode(t *testing.T) {
	t.Parallel()
	f, _ := startWithHiddenTier(t)
	buyer := f.CreateAccount()

	assert.Equal(t, http.StatusNotFound, buyer.PostTicketOrder(f.tier, nil).Status)
	assert.Equal(t, http.StatusCreated, buyer.PostTicketOrder(f.tier, withCode).Status)
}

func TestPriceOfAHiddenTierIsNotRevealedByItsID(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"isHidden": true})

	assert.Equal(t, http.StatusNotFound, f.Public.PostTicketOrder(f.tier, apiclient.JSON{"expectedAmountKobo": 100_00}).Status)
	assert.Equal(t, http.StatusNotFound, f.Public.Get(f.buildFormPath()).Status)
}

func TestHiddenTierDoesNotMakeTheEventRequireATicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	eventPath := "/e/" + f.Event.ID.String()
	require.Contains(t, f.GetPage(eventPath), "/tickets")

	f.Host.Patch(apiclient.BuildTierPath(f.tier), apiclient.JSON{"isHidden": true}).RequireSuccess()

	assert.NotContains(t, f.GetPage(eventPath), "/tickets")
}

func TestVisitorSeesNoSessionOfAHiddenTier(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	sponsor, visitor := f.Host.CreateTicketTier(f.Event, nil), f.CreateAccount()
	f.Host.CreateSubEvent(f.Event, apiclient.JSON{"venue": "Boardroom", "tierIds": []uuid.UUID{sponsor.ID}})
	f.Host.UpdateSubEvent(f.Event, f.Event.ID, apiclient.JSON{"tierIds": []uuid.UUID{f.tier.ID}})
	require.Contains(t, string(visitor.Get("/discover?search=boardroom").Body), f.Event.ID.String())

	f.Host.Patch(apiclient.BuildTierPath(sponsor), apiclient.JSON{"isHidden": true}).RequireSuccess()

	assert.NotContains(t, f.GetPage("/e/"+f.Event.ID.String()), "Boardroom")
	assert.NotContains(t, string(visitor.Get("/discover?search=boardroom").Body), f.Event.ID.String())
}
