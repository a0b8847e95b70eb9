package giftbook_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func (f fixture) getOptions() api.GiftOptions {
	return apiclient.Decode[api.GiftOptions](f.Host.Get(f.BuildPath("/gift-options")))
}

func (f fixture) suggestGivers(search string) []api.GiverSuggestion {
	return apiclient.Decode[api.GiverSuggestionPage](f.Host.Get(f.BuildPath("/giver-suggestions?search=" + url.QueryEscape(search)))).Items
}

func TestOptionsListArchivedFundsLast(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	home, roof := f.Host.CreateFund(f.Event, nil), f.Host.CreateFund(f.Event, apiclient.JSON{"title": "Roof", "isFeatured": true})

	f.Host.Patch(f.BuildPath("/funds/"+home.ID.String()), apiclient.JSON{"isArchived": true}).RequireSuccess()

	expected := []api.FundOption{{ID: roof.ID, Title: "Roof", IsFeatured: true}, {ID: home.ID, Title: home.Title, IsArchived: true}}
	assert.Equal(t, expected, f.getOptions().Funds)
}

func TestOptionsListOnlyRoundsWithGifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	round := f.startRound("Mother of the bride")
	f.PaySpray(nil)
	f.Host.CreateRound(f.Event, "Friends")

	assert.Equal(t, []api.RoundOption{{ID: round.ID, Title: round.Title}}, f.getOptions().Rounds)
}

func TestSuggestionHasTheGuestsGroupAndTable(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Chief Olú Akínwándé", "groupName": "Groom’s family", "tableLabel": "2"})

	expected := []api.GiverSuggestion{{ID: guest.ID, Name: guest.Name, GroupName: "Groom’s family", TableLabel: "2"}}
	assert.Equal(t, expected, f.suggestGivers("akin olu"))
}

func TestSuggestionsMatchNoContactAndNoBlankSearch(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()

	for _, search := range []string{testserver.GuestPhone, "4567", testserver.GuestEmail, "", "%%"} {
		assert.Empty(t, f.suggestGivers(search), search)
	}
}
