package board_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestStreamOpensWithASnapshotOfEmptyLists(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	event, _ := f.Host.OpenStream(f.BuildPath("/board")).ReadEvent()

	assert.Equal(t, "snapshot", event.Name)
	assert.Contains(t, string(event.Data), `"giftCount":0,"gifts":[],"leaderboard":[]`)
	assert.Contains(t, string(event.Data), `"totalKobo":0`)
}

func TestSnapshotCountsOnlyPaidGifts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(apiclient.JSON{"message": "Dance well!"})
	f.StartSpray(nil)

	board := f.Host.GetBoard(f.Event)

	assert.EqualValues(t, 1_000_00, *board.TotalKobo)
	require.Len(t, board.Gifts, 1)
	assert.Equal(t, "Dance well!", board.Gifts[0].Message)
}

func TestUpdateHoldsOnlyNewGiftsWithAbsoluteTotals(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payNamedSpray(f, "Tola", 1_000)
	stream := f.Host.WatchBoard(f.Event)

	payNamedSpray(f, "Zainab", 5_000)

	update := stream.WaitForUpdate()
	require.Len(t, update.Gifts, 1)
	assert.Equal(t, "Zainab", update.Gifts[0].DisplayName)
	assert.Equal(t, 2, update.GiftCount)
	assert.EqualValues(t, 6_000_00, *update.TotalKobo)
	assert.Equal(t, []string{"Zainab ₦5,000", "Tola ₦1,000"}, formatLeaderboard(update.Leaderboard))
}

func TestUpdateForAnAnonymousGiftOmitsTheLeaderboard(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchBoard(f.Event)

	f.PaySpray(apiclient.JSON{"anonymous": true})

	update := stream.WaitForUpdate()
	assert.Equal(t, "Anonymous", update.Gifts[0].DisplayName)
	assert.Nil(t, update.Leaderboard)
}

func TestBurstLargerThanTheFeedLosesNoGift(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	insertGifts(t, f, 150, f.Clock.Now())
	stream := f.Host.WatchBoard(f.Event)

	insertGifts(t, f, 700, f.Clock.Now())

	assert.Len(t, stream.WaitForUpdate().Gifts, 700)
}

func TestGiftThatCommitsAfterNewerGiftsIsSent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	insertGifts(t, f, 150, f.Clock.Now())
	stream := f.Host.WatchBoard(f.Event)
	paidAt := f.Clock.Now().Add(-time.Minute).UTC().Truncate(time.Second)

	insertGifts(t, f, 1, paidAt)

	gifts := stream.WaitForUpdate().Gifts
	require.Len(t, gifts, 1)
	assert.Equal(t, paidAt, gifts[0].ReceivedAt)
}

func TestGiftConfirmedLongBeforeTheBoardOpenedSendsASnapshot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchBoard(f.Event)

	insertGifts(t, f, 1, f.Clock.Now().Add(-time.Hour))

	assert.Equal(t, 1, stream.WaitForSnapshot().GiftCount)
}

func TestHidingSendsASnapshotWithTheMoneyButNotTheText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(apiclient.JSON{"displayName": "Heckler", "message": "Heckler was here"})
	stream := f.Host.WatchBoard(f.Event)

	hideGift(f, f.Host.GetBoard(f.Event).Gifts[0])

	snapshot := string(stream.WaitForEvent("snapshot").Data)
	assert.NotContains(t, snapshot, "Heckler")
	assert.Contains(t, snapshot, `"totalKobo":100000`)
}

func TestHidingAGiftThatHasLeftTheFeedSendsASnapshot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(apiclient.JSON{"anonymous": true})
	gift := f.Host.GetBoard(f.Event).Gifts[0]
	insertGifts(t, f, 100, f.Clock.Now())
	stream := f.Host.WatchBoard(f.Event)

	hideGift(f, gift)

	assert.Equal(t, 101, stream.WaitForSnapshot().GiftCount)
}

func TestRefundSendsASnapshotWithTheLowerTotal(t *testing.T) {
	t.Parallel()
	for name, refundKobo := range map[string]int64{"full": 1_000_00, "partial": 400_00} {
		t.Run(name, func(t *testing.T) {
			f := testserver.StartWithEvent(t)
			checkout := payNamedSpray(f, "Tola", 1_000)
			stream := f.Host.WatchBoard(f.Event)

			require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, refundKobo))
			require.NoError(t, f.Paystack.FinishRefunds(checkout.CheckoutURL, "processed"))

			assert.Equal(t, 1_000_00-refundKobo, *stream.WaitForSnapshot().TotalKobo)
		})
	}
}

func TestThrownNotesReachTheStream(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := payNamedSpray(f, "Tola", 5_000)
	stream := f.Host.WatchBoard(f.Event)

	throwNotes(f, checkout, 3)

	assert.Equal(t, 3, stream.WaitForNotes().Count)
}

func TestIdleStreamGetsOnlyAHeartbeat(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(nil)
	stream := f.Host.WatchBoard(f.Event)

	f.Clock.Advance(10 * time.Second)

	event, _ := stream.ReadEvent()
	assert.Equal(t, "heartbeat", event.Name)
}
