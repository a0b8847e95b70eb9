package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func putHiddenName(f testserver.EventFixture, displayName string, isHidden bool) apiclient.Response {
	return f.Host.Put(f.BuildPath("/hidden-names"), apiclient.JSON{"displayName": displayName, "hidden": isHidden})
}

func TestHidingANameHidesEveryGiftUnderIt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payNamedSpray(f, "Tola", 500)
	payNamedSpray(f, "Heckler", 1_000)
	f.PaySpray(apiclient.JSON{"displayName": "HECKLER", "message": "Heckler was here"})
	stream := f.Host.WatchBoard(f.Event)

	putHiddenName(f, "Heckler", true).RequireSuccess()

	snapshot := string(stream.WaitForEvent("snapshot").Data)
	assert.NotRegexp(t, "(?i)heckler", snapshot)
	assert.Contains(t, snapshot, "Tola")
	assert.Contains(t, snapshot, `"totalKobo":250000`)
}

func TestHidingANameWhoseGiftsHaveLeftTheFeedClearsTheLeaderboard(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payNamedSpray(f, "Heckler", 1_000)
	insertGifts(t, f, 100, f.Clock.Now())
	stream := f.Host.WatchBoard(f.Event)

	putHiddenName(f, "Heckler", true).RequireSuccess()

	assert.Empty(t, *stream.WaitForSnapshot().Leaderboard)
}

func TestLaterGiftUnderAHiddenNameArrivesHidden(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payNamedSpray(f, "Heckler", 1_000)
	putHiddenName(f, "Heckler", true).RequireSuccess()
	stream := f.Host.WatchBoard(f.Event)

	f.PaySpray(apiclient.JSON{"displayName": "heckler", "message": "heckler again"})

	assert.NotContains(t, string(stream.WaitForEvent("update").Data), "heckler")
}

func TestHiddenNameStaysVisibleAtAnotherEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	other := f.CreateEventFixture()
	f.PaySpray(nil)
	other.PaySpray(nil)

	putHiddenName(f, "Tola", true).RequireSuccess()

	assert.Equal(t, []string{"Tola ₦1,000"}, getLeaderboard(other))
	assert.Equal(t, "Tola", other.Host.GetBoard(other.Event).Gifts[0].DisplayName)
}

func TestRestoringANameKeepsAGiftThatWasHiddenByItself(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payNamedSpray(f, "Tola", 500)
	hideGift(f, f.Host.GetBoard(f.Event).Gifts[0])
	payNamedSpray(f, "Tola", 2_000)
	putHiddenName(f, "Tola", true).RequireSuccess()

	putHiddenName(f, "Tola", false).RequireSuccess()

	assert.Equal(t, []string{"Tola ₦2,000"}, getLeaderboard(f))
}

func TestHidingANameTwiceListsItOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(nil)

	putHiddenName(f, "TOLA", true).RequireSuccess()
	putHiddenName(f, "Tola", true).RequireSuccess()

	names := apiclient.Decode[struct{ Items []api.LeaderboardEntry }](f.Host.Get(f.BuildPath("/hidden-names"))).Items
	require.Len(t, names, 1)
	assert.Equal(t, "Tola", names[0].DisplayName)
}

func TestNameWithoutAGiftCannotBeHidden(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	putHiddenName(f, "Nobody", true).RequireError(http.StatusNotFound)
}

func TestShowingAGiftOfAHiddenNameIsRefusedWithTheName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(nil)
	putHiddenName(f, "Tola", true).RequireSuccess()
	giftID := f.Host.GetBoard(f.Event).Gifts[0].ID

	response := f.Host.Patch(f.BuildPath("/gifts/"+giftID.String()), apiclient.JSON{"hidden": false})

	assert.Contains(t, response.RequireError(http.StatusConflict).Message, "“Tola”")
}

func TestDeletingTheGiversAccountErasesTheirHiddenName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	giver := f.CreateAccount()
	f.PayCheckout(giver.StartSpray(f.GetSpraySlug(), nil))
	putHiddenName(f, "Tola", true).RequireSuccess()

	giver.Delete("/me").RequireSuccess()

	assert.Zero(t, f.CountRows("hidden_names"))
}

func TestNotesPageOfAHiddenGiftDoesNotSayThatItIsOnTheBoard(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	path := "/p/" + f.PaySpray(nil).PaymentID.String() + "/notes"
	require.Contains(t, f.GetPage(path), "Your gift is on the board")

	hideGift(f, f.Host.GetBoard(f.Event).Gifts[0])

	assert.NotContains(t, f.GetPage(path), "Your gift is on the board")
}

func TestGuestsSeeNoAmountOfAFundWhileAmountsAreHidden(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	slug, fund := f.GetSpraySlug(), f.Host.CreateFund(f.Event, apiclient.JSON{"goalKobo": 28_000_00})
	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostContribution(slug, fund, apiclient.JSON{"amountKobo": 7_000_00})))

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"hideAmounts": true})

	for _, path := range []string{"/registries/" + slug, "/s/" + slug + "/gifts", "/s/" + slug + "/funds/" + fund.ID.String()} {
		assert.NotRegexp(t, "₦7,000|₦28,000|raisedKobo|goalKobo", string(f.Public.Get(path).RequireSuccess().Body), path)
	}
}

func TestHostSeesTheAmountsOfAFundWhileAmountsAreHidden(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	expected := f.Host.CreateFund(f.Event, nil)

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"hideAmounts": true})

	assert.Equal(t, expected, f.Host.GetRegistry(f.Event).Funds[0])
}
