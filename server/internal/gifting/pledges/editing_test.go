package pledges_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestInvalidFieldIsNamed(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	for field, value := range (apiclient.JSON{
		"displayName": " ", "amountKobo": 99_00, "phone": "12", "dueAt": "0001-01-01T00:00:00Z", "fundId": "roof",
	}) {
		appError := f.Host.Patch(f.buildPledgePath(""), apiclient.JSON{field: value}).RequireError(http.StatusBadRequest)
		assert.Contains(t, *appError.Fields, field)
	}
}

func TestFundAndGuestAreLookedUpWithinTheEvent(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	other := f.CreateEventFixture()

	for field, id := range (apiclient.JSON{"fundId": other.Host.CreateFund(other.Event, nil).ID, "guestId": other.AddGuest().ID}) {
		f.Host.Post(f.BuildPath("/pledges"), apiclient.JSON{"displayName": "Tola", "amountKobo": 5_000_00, field: id}).RequireError(http.StatusNotFound)
	}
}

func TestDraftTakesNoPledge(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	response := f.Host.Post(apiclient.BuildEventPath(f.Host.CreateDraftEvent(nil), "/pledges"), api.PledgeInput{DisplayName: "Tola", AmountKobo: 5_000_00})

	assert.Equal(t, "event_draft", response.RequireError(http.StatusConflict).Code)
}

func TestEditKeepsTheFieldsThatItOmits(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	assert.Equal(t, f.pledge, f.updatePledge(api.PledgeChanges{}))
}

func TestEmptyStringClearsAField(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	actual := f.updatePledge(api.PledgeChanges{FundID: new(""), Phone: new(""), DueAt: new("")})

	for _, value := range []any{actual.FundID, actual.Phone, actual.DueAt, actual.RemindAt} {
		assert.Nil(t, value)
	}
}

func TestPledgeWithPaymentsCannotBeRemoved(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.recordPayment(1_000_00)

	assert.Equal(t, "pledge_has_payments", f.Host.Delete(f.buildPledgePath("")).RequireError(http.StatusConflict).Code)
}

func TestCheckoutOfARemovedPledgeIsAnOrdinaryGift(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	checkout := f.ReadFormCheckout(f.Public.PostPledgePayment(f.pledge, 150_000_00))
	f.Host.Delete(f.buildPledgePath("")).RequireSuccess()

	f.PayCheckout(checkout)

	assert.EqualValues(t, 150_000_00, *f.Host.GetRegistry(f.Event).Funds[0].RaisedKobo)
}

func TestListFiltersByStatus(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.PayPledge(f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 5_000_00}), 5_000_00)
	writtenOff := f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Musa", AmountKobo: 5_000_00})
	f.Host.UpdatePledge(f.Event, writtenOff.ID, api.PledgeChanges{IsWrittenOff: new(true)})

	assert.Equal(t, []string{f.pledge.DisplayName}, f.listNames("status=open"))
	assert.Equal(t, []string{"Tola"}, f.listNames("status=paid"))
	assert.Equal(t, []string{"Musa"}, f.listNames("status=written_off"))
}

func TestSearchIgnoresMarksAndWordOrder(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola Bankole", AmountKobo: 5_000_00})

	assert.Equal(t, []string{f.pledge.DisplayName}, f.listNames("search=BANKOLE+otunba"))
}

func TestListPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 5_000_00})

	firstPage := apiclient.Decode[api.PledgePage](f.Host.Get(f.BuildPath("/pledges?limit=1")))

	assert.Equal(t, []string{f.pledge.DisplayName}, f.listNames("cursor="+*firstPage.NextCursor))
}

func TestExportHasTheBalanceAndKeepsAFormulaAsText(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.updatePledge(api.PledgeChanges{DisplayName: new("=1+1")})
	f.recordPayment(200_000_00)

	records := f.Host.Get(f.BuildPath("/pledge-list")).ReadCSVRecords()

	assert.Equal(t, []string{"'=1+1", "'" + giverPhone, f.fund.Title, "500000.00", "200000.00", "0.00", "300000.00"}, records[0][:7])
}
