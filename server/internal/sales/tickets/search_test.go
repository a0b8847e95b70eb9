package tickets_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// searchHolderNames reads every page of a search, two tickets at a time.
func (f fixture) searchHolderNames(search string) (names []string) {
	for cursor := new(""); cursor != nil; {
		query := url.Values{"search": {search}, "limit": {"2"}}
		if *cursor != "" {
			query.Set("cursor", *cursor)
		}
		page := apiclient.Decode[api.TicketPage](f.Host.Get(apiclient.BuildTierPath(f.tier) + "/tickets?" + query.Encode()))
		for _, ticket := range page.Items {
			names = append(names, ticket.HolderName)
		}
		cursor = page.NextCursor
	}
	return names
}

func TestSearchFindsATicketByItsBuyer(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(apiclient.JSON{"buyerPhone": otherBuyerPhone})
	f.buyTickets(apiclient.JSON{"buyerName": "Ọláolúwa Adéṣínà", "attendeeNames": []string{"Zainab"}, "attendeeContacts": []string{attendeePhone}})

	for _, search := range []string{"adesina ola", "4567"} {
		assert.Equal(t, []string{"Zainab"}, f.searchHolderNames(search), search)
	}
}

func TestSearchPagesListEachMatchOfHolderOrBuyerOnce(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.buyTickets(apiclient.JSON{"quantity": 3, "buyerName": "Musa Bello", "attendeeNames": []string{"", "Ada", "Tola"}})
	f.buyTickets(apiclient.JSON{"quantity": 3, "attendeeNames": []string{"", "Zainab Bello", "Sani Bello"}})

	assert.ElementsMatch(t, []string{"Musa Bello", "Ada", "Tola", "Zainab Bello", "Sani Bello"}, f.searchHolderNames("bello"))
	assert.ElementsMatch(t, []string{"Musa Bello", "Ada", "Tola"}, f.searchHolderNames("musa"))
}
