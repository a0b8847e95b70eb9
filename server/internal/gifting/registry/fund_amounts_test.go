package registry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// startWithThreeAmounts is a calm event whose fund has ₦10,000 paid, ₦20,000 given directly and ₦35,000 still pledged.
func startWithThreeAmounts(t *testing.T) fixture {
	t.Helper()
	f := startWithLeadFund(t)
	f.PayPledge(f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 45_000_00, FundID: &f.fund.ID}), 10_000_00)
	f.Host.RecordGift(f.Event, apiclient.JSON{"fundId": f.fund.ID, "amountKobo": 20_000_00})
	return f
}

func (f fixture) showDirectAndPledged() {
	f.Host.Patch(f.buildFundPath(), apiclient.JSON{"showsDirectAndPledged": true}).RequireSuccess()
}

// readGuestViews returns, by path, each response that shows the fund to guests.
func (f fixture) readGuestViews() map[string]string {
	f.UpdateEvent(apiclient.JSON{"visibility": "public"})
	guest, bigScreenURL := f.AddAcceptedGuest(), f.Host.GetSprayConfig(f.Event).BigScreenURL
	stream := f.Public.OpenStream(apiclient.BuildBigScreenStreamPath(f.Event, bigScreenURL))
	bodyByPath := map[string]string{"/board": string(stream.WaitForEvent("snapshot").Data)}
	for _, path := range []string{
		"/registries/" + f.slug, "/s/" + f.slug + "/gifts", f.buildFundPagePath(), "/e/" + f.Event.ID.String(),
		guest.InviteURL, "/invitations/" + apiclient.GetInviteToken(guest), bigScreenURL,
	} {
		bodyByPath[path] = string(f.Public.Get(path).RequireSuccess().Body)
	}
	return bodyByPath
}

func TestHostSeesTheThreeAmountsApart(t *testing.T) {
	t.Parallel()
	f := startWithThreeAmounts(t)

	actual := f.Host.GetRegistry(f.Event).Funds[0]

	assert.Equal(t, []int64{10_000_00, 20_000_00, 35_000_00}, []int64{*actual.RaisedKobo, *actual.DirectKobo, *actual.PledgedKobo})
	assert.Equal(t, 30, actual.Percentage)
}

func TestGuestsSeeNeitherDirectGiftsNorPledgesByDefault(t *testing.T) {
	t.Parallel()
	f := startWithThreeAmounts(t)

	for path, body := range f.readGuestViews() {
		assert.NotRegexp(t, `directKobo|pledgedKobo|receivedKobo|₦30,000|₦35,000|"percentage":30|>30%`, body, path)
	}
}

func TestGuestsSeeTheThreeAmountsOnceTheHostShowsThem(t *testing.T) {
	t.Parallel()
	f := startWithThreeAmounts(t)

	f.showDirectAndPledged()

	for path, body := range f.readGuestViews() {
		assert.Regexp(t, `"pledgedKobo":3500000|Still pledged</dt><dd[^>]*>₦35,000<`, body, path)
	}
}

func TestHiddenAmountsHideTheThreeAmountsToo(t *testing.T) {
	t.Parallel()
	f := startWithThreeAmounts(t)
	f.showDirectAndPledged()

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"hideAmounts": true})

	for path, body := range f.readGuestViews() {
		assert.NotRegexp(t, `(raised|direct|pledged|received|goal)Kobo|₦30,000|₦35,000`, body, path)
	}
}

func TestBoardCountsOnlyPaidGifts(t *testing.T) {
	t.Parallel()
	f := startWithThreeAmounts(t)
	f.showDirectAndPledged()

	board := f.Host.GetBoard(f.Event)

	assert.EqualValues(t, 10_000_00, *board.TotalKobo)
	assert.Len(t, board.Gifts, 1)
	assert.Len(t, *board.Leaderboard, 1)
}

func TestNewPledgeReachesAnOpenBoard(t *testing.T) {
	t.Parallel()
	f := startWithThreeAmounts(t)
	f.showDirectAndPledged()
	stream := f.Host.WatchBoard(f.Event)

	f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Musa", AmountKobo: 5_000_00, FundID: &f.fund.ID})

	assert.EqualValues(t, 40_000_00, *stream.WaitForSnapshot().Fund.PledgedKobo)
}
