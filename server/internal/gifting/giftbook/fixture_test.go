package giftbook_test

import (
	"net/url"
	"testing"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

var itemInput = apiclient.JSON{"method": "item", "amountKobo": nil, "description": "Bag of cement", "quantity": 50}

type fixture struct{ testserver.WalletFixture }

func startFixture(t *testing.T) fixture {
	t.Helper()
	return fixture{testserver.StartWithWallet(t)}
}

func (f fixture) recordGift(overrides apiclient.JSON) api.Gift {
	return f.Host.RecordGift(f.Event, overrides)
}

func (f fixture) getNewestGift() api.Gift {
	return f.Host.ListGifts(f.Event, "")[0]
}

// listNames returns the givers of the gifts that match query, newest first.
func (f fixture) listNames(query string) []string {
	return database.MapRows(f.Host.ListGifts(f.Event, query), func(gift api.Gift) string { return optional.GetOr(gift.DisplayName, "Anonymous") })
}

func (f fixture) searchNames(search string) []string {
	return f.listNames("search=" + url.QueryEscape(search))
}

func (f fixture) hideGift(gift api.Gift) {
	f.Host.Patch(f.BuildPath("/gifts/"+gift.ID.String()), apiclient.JSON{"hidden": true}).RequireSuccess()
}

func (f fixture) hideName(displayName string) {
	f.Host.Put(f.BuildPath("/hidden-names"), apiclient.JSON{"displayName": displayName, "hidden": true}).RequireSuccess()
}

func (f fixture) payContribution(fund api.Fund) {
	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostContribution(f.GetSpraySlug(), fund, nil)))
}

func (f fixture) startRound(title string) api.Round {
	return f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, title))
}
