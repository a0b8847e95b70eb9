package pledges_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const (
	giverName  = "Ọ̀túnba Bánkọ́lé"
	giverPhone = "+2348055550119"
)

// fixture has a fund with a goal of ₦1,000,000, and a pledge of ₦500,000 to it that is due in 60 days.
type fixture struct {
	testserver.EventFixture
	fund   api.Fund
	pledge api.Pledge
}

func startWithPledge(t *testing.T, overrides ...map[string]string) fixture {
	t.Helper()
	f := fixture{EventFixture: testserver.StartWithEvent(t, overrides...)}
	f.fund = f.Host.CreateFund(f.Event, apiclient.JSON{"goalKobo": 1_000_000_00})
	f.pledge = f.Host.CreatePledge(f.Event, api.PledgeInput{
		DisplayName: giverName, AmountKobo: 500_000_00, FundID: &f.fund.ID, Phone: new("0805 555 0119"), DueAt: new(f.Clock.Now().AddDate(0, 0, 60)),
	})
	return f
}

// startWithClosedWallet is startWithPledge 90 days after the host closed the wallet.
func startWithClosedWallet(t *testing.T) fixture {
	t.Helper()
	f := startWithPledge(t)
	f.PaySpray(nil)
	f.SettlePayments()
	f.Host.AddBankAccount(f.Event)
	f.EndEvent()
	f.Host.Post(f.BuildPath("/wallet/close"), nil).RequireSuccess()
	f.Clock.Advance(90 * 24 * time.Hour)
	return f
}

// payWithHiddenName pays ₦5,000 with "Keep my name off the board".
func (f fixture) payWithHiddenName() {
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "amount": {"5000"}, "displayName": {giverName}, "anonymous": {"on"}}
	f.PayCheckout(f.ReadFormCheckout(f.Public.PostForm(f.pledge.PayURL, form)))
}

func (f fixture) getPledge() api.Pledge {
	return f.Host.GetPledge(f.Event, f.pledge.ID)
}

func (f fixture) updatePledge(changes api.PledgeChanges) api.Pledge {
	return f.Host.UpdatePledge(f.Event, f.pledge.ID, changes)
}

func (f fixture) recordPayment(amountKobo int64) api.Gift {
	return f.Host.RecordGift(f.Event, apiclient.JSON{"pledgeId": f.pledge.ID, "amountKobo": amountKobo, "displayName": nil})
}

func (f fixture) buildPledgePath(suffix string) string {
	return apiclient.BuildPledgePath(f.Event, f.pledge.ID, suffix)
}

func (f fixture) listNames(query string) (names []string) {
	for _, pledge := range apiclient.Decode[api.PledgePage](f.Host.Get(f.BuildPath("/pledges?" + query))).Items {
		names = append(names, pledge.DisplayName)
	}
	return names
}
