package transferaccounts_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/money"
)

func (f fixture) readPages(fund api.Fund) map[string]string {
	sprayPath := "/s/" + f.GetSpraySlug()
	tableCards := apiclient.Decode[api.SignTableCardsLink200JSONResponse](f.Host.Post(f.BuildPath("/spray-config/table-cards"), nil))
	pages := map[string]string{}
	for name, path := range map[string]string{"spray": sprayPath, "fund": sprayPath + "/funds/" + fund.ID.String(), "cards": tableCards.URL} {
		pages[name] = string(f.Public.Get(path).RequireSuccess().Body)
	}
	return pages
}

func TestNumberShowsOnlyWhileGiftingIsOpen(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		isFundFeatured bool
		changeState    func(fixture)
		expectedPages  []string
	}{
		"open":                           {false, func(fixture) {}, []string{"spray", "fund", "cards"}},
		"switched off":                   {true, func(f fixture) { f.updateAccount(switchOff) }, nil},
		"paused":                         {false, fixture.pauseSpraying, nil},
		"ended":                          {false, fixture.EndEvent, nil},
		"ended with a featured fund":     {true, fixture.EndEvent, []string{"fund"}},
		"cancelled with a featured fund": {true, fixture.cancelEvent, nil},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithAccount(t)
			fund := f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": testCase.isFundFeatured})

			testCase.changeState(f)

			var actualPages []string
			for pageName, page := range f.readPages(fund) {
				if strings.Contains(page, money.FormatAccountNumber(*f.account.AccountNumber)) {
					actualPages = append(actualPages, pageName)
				}
			}
			assert.ElementsMatch(t, testCase.expectedPages, actualPages)
		})
	}
}

func TestEveryPageSaysThatTheSendersNameAppears(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	for name, page := range f.readPages(f.Host.CreateFund(f.Event, nil)) {
		assert.Contains(t, page, "appears on the big screen", name)
	}
}

func TestFundPageSaysWhereATransferGoes(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	fund := f.Host.CreateFund(f.Event, nil)
	assert.Contains(t, f.readPages(fund)["fund"], "It reaches the host as a general gift")

	featured := f.Host.CreateFund(f.Event, apiclient.JSON{"title": "Honeymoon", "isFeatured": true})

	assert.Contains(t, f.readPages(fund)["fund"], "It goes to “Honeymoon”")
	assert.Contains(t, f.readPages(featured)["fund"], "Your transfer goes to “Honeymoon”")
}
