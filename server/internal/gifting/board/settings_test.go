package board_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestNoEventHoldsAnAmountWhileAmountsAreHidden(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})
	f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, "Everybody"))
	f.PaySpray(nil)
	stream := f.Host.WatchBoard(f.Event)

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"hideAmounts": true})
	assert.NotContains(t, string(stream.WaitForEvent("snapshot").Data), "Kobo")

	checkout := f.PaySpray(nil)
	assert.NotContains(t, string(stream.WaitForEvent("update").Data), "Kobo")

	throwNotes(f, checkout, 1)
	assert.NotContains(t, string(stream.WaitForEvent("notes").Data), "Kobo")
}

func TestNoEventHoldsTheLeaderboardWhileItIsHidden(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchBoard(f.Event)

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"hideLeaderboard": true})
	assert.Nil(t, stream.WaitForSnapshot().Leaderboard)

	f.PaySpray(nil)
	assert.Nil(t, stream.WaitForUpdate().Leaderboard)
}

func TestPausingClosesGifting(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchBoard(f.Event)

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"enabled": false})

	assert.False(t, stream.WaitForSnapshot().Settings.IsGiftingOpen)
}

func TestGiftingClosesByTheClockWithoutASweep(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchBoard(f.Event)

	f.Clock.Advance(f.Event.EndAt.Sub(f.Clock.Now()) + 6*time.Hour)

	assert.False(t, stream.WaitForSnapshot().Settings.IsGiftingOpen)
}

func TestReplacedSprayLinkBecomesTheQRTarget(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchBoard(f.Event)

	config := f.Host.ReplaceSprayLink(f.Event, api.SprayLinkSpray)

	assert.Equal(t, config.SprayURL, stream.WaitForSnapshot().Settings.GiftURL)
}

func TestFeaturedFundBecomesTheQRTarget(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchBoard(f.Event)

	fund := f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})

	expectedURL := f.Host.GetSprayConfig(f.Event).SprayURL + "/funds/" + fund.ID.String()
	assert.Equal(t, expectedURL, stream.WaitForSnapshot().Settings.GiftURL)
}

func TestContributionAdvancesTheFeaturedFund(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	fund := f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true, "goalKobo": 20_000_00})
	stream := f.Host.WatchBoard(f.Event)

	response := f.Public.PostContribution(f.GetSpraySlug(), fund, apiclient.JSON{"amountKobo": 5_000_00})
	f.PayCheckout(apiclient.Decode[api.Checkout](response))

	assert.Equal(t, 25, stream.WaitForUpdate().Fund.Percentage)
}

func TestFeaturedFundStaysOpenWhileSprayingIsPaused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"enabled": false})

	settings := f.Host.GetBoard(f.Event).Settings
	assert.True(t, settings.IsGiftingOpen)
	assert.False(t, settings.IsSprayingOpen)
}

func TestContributionIsNotCountedAsASpray(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(nil)

	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostContribution(f.GetSpraySlug(), f.Host.CreateFund(f.Event, nil), nil)))

	board := f.Host.GetBoard(f.Event)
	assert.Equal(t, 2, board.GiftCount)
	assert.Equal(t, 1, board.SprayCount)
}

func TestUpdateHoldsTheTotalOfTheActiveRound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payNamedSpray(f, "Ada", 500)
	round := f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, "Mother of the bride"))
	stream := f.Host.WatchBoard(f.Event)

	payNamedSpray(f, "Tola", 2_000)

	expected := &api.BoardRound{ID: round.ID, Title: round.Title, GiftCount: 1, TotalKobo: new(int64(2_000_00))}
	assert.Equal(t, expected, stream.WaitForUpdate().Round)
}

func TestEndedRoundLeavesTheBoard(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	round := f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, "Mother of the bride"))
	stream := f.Host.WatchBoard(f.Event)

	f.Host.EndRound(f.Event, round)

	assert.Nil(t, stream.WaitForSnapshot().Round)
}

func TestTransferAccountLeavesTheBoardDuringAPause(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	account := f.OpenTransferAccount()
	stream := f.Host.OpenStream(f.BuildPath("/board"))
	assert.Equal(t, *account.AccountNumber, stream.WaitForSnapshot().Settings.TransferAccount.AccountNumber)

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"enabled": false})

	assert.Nil(t, stream.WaitForSnapshot().Settings.TransferAccount)
}
