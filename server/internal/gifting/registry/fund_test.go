package registry_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

func TestFundCountsOnlyPaidContributions(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.payContribution(apiclient.JSON{"amountKobo": 7_000_00})
	f.Public.PostContribution(f.slug, f.fund, nil).RequireSuccess()

	assert.EqualValues(t, 7_000_00, *f.getPublicRegistry().Funds[0].RaisedKobo)
}

func TestGoalIsNotACap(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.payContribution(apiclient.JSON{"amountKobo": f.fund.GoalKobo})

	f.payContribution(nil)

	assert.Greater(t, *f.getPublicRegistry().Funds[0].RaisedKobo, *f.fund.GoalKobo)
}

func TestContributionOutsideTheLimitsIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	for _, amountKobo := range []int64{-1, 0, 99_99, 10_000_000_01} {
		appError := f.Public.PostContribution(f.slug, f.fund, apiclient.JSON{"amountKobo": amountKobo}).RequireError(http.StatusBadRequest)
		assert.Equal(t, "Enter an amount from ₦100 to ₦10,000,000.", appError.Message)
	}
}

func TestGiftsCloseThirtyDaysAfterTheEventEnds(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.Clock.Advance(f.Event.EndAt.Sub(f.Clock.Now()) + 30*24*time.Hour - time.Hour)
	f.Public.PostContribution(f.slug, f.fund, nil).RequireSuccess()

	f.Clock.Advance(time.Hour)
	assert.Equal(t, "gifting_closed", f.Public.PostContribution(f.slug, f.fund, nil).RequireError(http.StatusConflict).Code)
	assert.Equal(t, "gifting_closed", f.Public.PostRegistryPurchase(f.slug, f.item, nil).RequireError(http.StatusConflict).Code)
}

func TestPausedSprayingLeavesFundsOpen(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.Host.Patch(f.BuildPath("/spray-config"), apiclient.JSON{"enabled": false}).RequireSuccess()

	f.Public.PostContribution(f.slug, f.fund, nil).RequireSuccess()
}

func TestDraftShowsGuestsNoFunds(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	draft := f.Host.CreateDraftEvent(nil)
	f.Host.CreateFund(draft, nil)
	f.slug = f.Host.GetRegistry(draft).PublicSlug

	assert.Empty(t, f.getPublicRegistry().Funds)
}

func TestGiftLinkDoesNotRevealTheVenue(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	for _, path := range []string{"/registries/" + f.slug, "/s/" + f.slug + "/gifts"} {
		assert.NotContains(t, string(f.Public.Get(path).RequireSuccess().Body), f.Event.Venue)
	}
}

func TestFundOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	other := f.CreateEventFixture()
	f.fund = other.Host.CreateFund(other.Event, nil)

	f.Public.PostContribution(f.slug, f.fund, nil).RequireError(http.StatusNotFound)
	f.Host.Patch(f.buildFundPath(), apiclient.JSON{"title": "Mine"}).RequireError(http.StatusNotFound)
	f.Host.Delete(f.buildFundPath()).RequireError(http.StatusNotFound)
}

func TestEventHasAtMostTwentyFunds(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	for range 19 {
		f.Host.CreateFund(f.Event, nil)
	}

	response := f.Host.Post(f.BuildPath("/funds"), apiclient.JSON{"title": "Honeymoon", "goalKobo": 100_00})

	assert.Contains(t, response.RequireError(http.StatusConflict).Message, "20 funds")
}

func TestFeaturingAFundReplacesTheFeaturedOne(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.Host.Patch(f.buildFundPath(), apiclient.JSON{"isFeatured": true}).RequireSuccess()

	featured := f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})

	funds := f.Host.GetRegistry(f.Event).Funds
	assert.Equal(t, featured, funds[0])
	assert.False(t, funds[1].IsFeatured)
}

func TestFundWithoutPaymentsIsDeleted(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.Host.Delete(f.buildFundPath()).RequireSuccess()

	assert.Empty(t, f.Host.GetRegistry(f.Event).Funds)
}

func TestFundWithPaymentsIsArchived(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.Host.Patch(f.buildFundPath(), apiclient.JSON{"isFeatured": true}).RequireSuccess()
	f.payContribution(nil)

	f.Host.Delete(f.buildFundPath()).RequireSuccess()

	assert.True(t, f.Host.GetRegistry(f.Event).Funds[0].IsArchived)
}

func TestArchivedFundIsClosedToGuests(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.Host.Patch(f.buildFundPath(), apiclient.JSON{"isArchived": true}).RequireSuccess()

	assert.Empty(t, f.getPublicRegistry().Funds)
	f.Public.PostContribution(f.slug, f.fund, nil).RequireError(http.StatusConflict)
}

func TestRestoredFundIsOpenAgain(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	f.Host.Patch(f.buildFundPath(), apiclient.JSON{"isArchived": true}).RequireSuccess()

	f.Host.Patch(f.buildFundPath(), apiclient.JSON{"isArchived": false}).RequireSuccess()

	f.Public.PostContribution(f.slug, f.fund, nil).RequireSuccess()
}

func TestHostDoesNotLearnAnAnonymousGiver(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.payContribution(apiclient.JSON{"displayName": "Tola", "anonymous": true})

	assert.Nil(t, f.listGifts()[0].DisplayName)
}

func TestFundPagePrefersACustomAmountToAPreset(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "preset": {"₦5,000"}, "amount": {"7.5k"}}

	response := f.Public.PostForm("/s/"+f.slug+"/funds/"+f.fund.ID.String(), form)

	require.NoError(t, f.Paystack.PayCheckout(response.Header.Get("Location")))
	assert.EqualValues(t, 7_500_00, f.listGifts()[0].AmountKobo)
}

func TestRefusedFundPageKeepsTheMessage(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "amount": {"50"}, "message": {"For the kitchen"}}

	html := string(f.Public.PostForm("/s/"+f.slug+"/funds/"+f.fund.ID.String(), form).Body)

	assert.Contains(t, html, "Enter an amount from ₦100")
	assert.Contains(t, html, "For the kitchen")
}
