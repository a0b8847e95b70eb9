package registry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
)

func startWithLeadFund(t *testing.T) fixture {
	t.Helper()
	f := startWithRegistry(t)
	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"giftStyle": "calm"})
	return f
}

func (f fixture) buildFundPagePath() string {
	return "/s/" + f.slug + "/funds/" + f.fund.ID.String()
}

func TestCalmSprayLinkOpensTheFund(t *testing.T) {
	t.Parallel()
	f := startWithLeadFund(t)

	assert.Equal(t, f.buildFundPagePath(), f.Public.Get("/s/"+f.slug).Header.Get("Location"))
}

func TestCalmBigScreenLeadsToAFundThatIsNotFeatured(t *testing.T) {
	t.Parallel()
	f := startWithLeadFund(t)

	assert.Contains(t, f.Host.GetBoard(f.Event).Settings.GiftURL, f.buildFundPagePath())
}

func TestCalmTransferGoesToTheFundOnTheBigScreen(t *testing.T) {
	t.Parallel()
	f := startWithLeadFund(t)

	f.SendTransfer(f.OpenTransferAccount(), 5_000_00, "ADA EZE")

	assert.EqualValues(t, 5_000_00, *f.getPublicRegistry().Funds[0].RaisedKobo)
}

func TestFeaturedFundLeadsBeforeAnOlderOne(t *testing.T) {
	t.Parallel()
	f := startWithLeadFund(t)

	featured := f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})

	assert.Equal(t, featured.ID, f.GetInvitation(f.AddGuest()).Links.LeadFund.ID)
}

func TestInvitationStillOffersAGeneralGift(t *testing.T) {
	t.Parallel()
	f := startWithLeadFund(t)

	location := f.Public.Get(f.AddGuest().InviteURL + "/spray?general=1").Header.Get("Location")

	assert.Contains(t, f.GetPage(location), `id="spray-form"`)
}

func TestArchivedFundDoesNotLead(t *testing.T) {
	t.Parallel()
	f := startWithLeadFund(t)

	f.Host.Patch(f.buildFundPath(), apiclient.JSON{"isArchived": true}).RequireSuccess()

	f.Public.Get("/s/" + f.slug).RequireSuccess()
}

func TestFestiveEventDoesNotLeadWithItsFund(t *testing.T) {
	t.Parallel()
	f := startWithRegistry(t)

	f.Public.Get("/s/" + f.slug).RequireSuccess()
	assert.Nil(t, f.Host.GetBoard(f.Event).Fund)
}
