package thankyous_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/gifting/thankyous"
)

// startWithGift returns an event with one gift from Mrs Bello, and that gift's id.
func startWithGift(t *testing.T) (testserver.EventFixture, uuid.UUID) {
	t.Helper()
	f := testserver.StartWithEvent(t)
	return f, f.Host.RecordGift(f.Event, nil).ID
}

func setStatus(f testserver.EventFixture, giftID uuid.UUID, status api.QueueEntryStatus) {
	f.Host.PutThankYouStatus(f.Event, giftID, status).RequireSuccess()
}

func getCounts(f testserver.EventFixture) thankyous.Counts {
	queue := f.Host.GetThankYouQueue(f.Event)
	return thankyous.Counts{PendingCount: queue.PendingCount, SentCount: queue.SentCount, SkippedCount: queue.SkippedCount}
}

func TestThankingMarksEveryGiftOfThatGiverOnly(t *testing.T) {
	t.Parallel()
	f, giftID := startWithGift(t)
	f.PaySpray(apiclient.JSON{"displayName": "Mrs Bello"})
	f.PaySpray(apiclient.JSON{"displayName": "Tola"})

	setStatus(f, giftID, api.QueueEntryStatusSent)

	assert.Len(t, f.Host.ListGifts(f.Event, "thanked=true"), 2)
	assert.Equal(t, []string{"Tola"}, listNames(f.Host.GetThankYouQueue(f.Event).Upcoming))
}

func TestSkippedGiverIsNeitherPendingNorThanked(t *testing.T) {
	t.Parallel()
	f, giftID := startWithGift(t)

	setStatus(f, giftID, api.QueueEntryStatusSkipped)

	assert.Equal(t, thankyous.Counts{SkippedCount: 1}, getCounts(f))
}

func TestSkippedGiverCanBeThanked(t *testing.T) {
	t.Parallel()
	f, giftID := startWithGift(t)
	setStatus(f, giftID, api.QueueEntryStatusSkipped)

	setStatus(f, giftID, api.QueueEntryStatusSent)

	assert.Equal(t, thankyous.Counts{SentCount: 1}, getCounts(f))
}

func TestUndoReturnsTheGiverToTheQueue(t *testing.T) {
	t.Parallel()
	f, giftID := startWithGift(t)

	for _, status := range []api.QueueEntryStatus{api.QueueEntryStatusSent, api.QueueEntryStatusSkipped} {
		setStatus(f, giftID, status)
		setStatus(f, giftID, api.QueueEntryStatusPending)

		assert.Equal(t, thankyous.Counts{PendingCount: 1}, getCounts(f), status)
	}
}

func TestLaterGiftReturnsTheGiverToTheQueue(t *testing.T) {
	t.Parallel()
	f, giftID := startWithGift(t)

	for _, status := range []api.QueueEntryStatus{api.QueueEntryStatusSent, api.QueueEntryStatusSkipped} {
		setStatus(f, giftID, status)
		f.Host.RecordGift(f.Event, nil)

		assert.Equal(t, thankyous.Counts{PendingCount: 1}, getCounts(f), status)
	}
}

func TestRepeatedUndoKeepsAnEarlierThankYou(t *testing.T) {
	t.Parallel()
	f, firstGiftID := startWithGift(t)
	setStatus(f, firstGiftID, api.QueueEntryStatusSent)
	setStatus(f, f.Host.RecordGift(f.Event, nil).ID, api.QueueEntryStatusSent)

	setStatus(f, firstGiftID, api.QueueEntryStatusPending)
	setStatus(f, firstGiftID, api.QueueEntryStatusPending)

	thankedGifts := f.Host.ListGifts(f.Event, "thanked=true")
	require.Len(t, thankedGifts, 1)
	assert.Equal(t, firstGiftID, thankedGifts[0].ID)
}

func TestCoHostCannotThankTheSameGiverAgain(t *testing.T) {
	t.Parallel()
	f, giftID := startWithGift(t)
	setStatus(f, giftID, api.QueueEntryStatusSent)

	response := f.CreateStaff(api.StaffRoleCoHost).PutThankYouStatus(f.Event, giftID, api.QueueEntryStatusSent)

	assert.Equal(t, "already_thanked", response.RequireError(http.StatusConflict).Code)
}

func TestRetryAfterALostResponseReturnsTheChat(t *testing.T) {
	t.Parallel()
	f, giftID := startWithGift(t)
	phone := f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	expected := apiclient.Decode[api.ThankYouChange](phone.PutThankYouStatus(f.Event, giftID, api.QueueEntryStatusSent))

	actual := apiclient.Decode[api.ThankYouChange](phone.PutThankYouStatus(f.Event, giftID, api.QueueEntryStatusSent))

	assert.Equal(t, expected, actual)
}

func TestQueueOffersEachHostTheirOwnLastGiverToUndo(t *testing.T) {
	t.Parallel()
	f, giftID := startWithGift(t)
	otherGift := f.Host.RecordGift(f.Event, apiclient.JSON{"displayName": "Tola"})
	setStatus(f, giftID, api.QueueEntryStatusSent)

	f.CreateStaff(api.StaffRoleCoHost).PutThankYouStatus(f.Event, otherGift.ID, api.QueueEntryStatusSent).RequireSuccess()

	assert.Equal(t, "Mrs Bello", f.Host.GetThankYouQueue(f.Event).Previous.Name)
}

func TestGuestStaysThankedWhenTheirPassIsReplaced(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	setStatus(f, f.Host.RecordGift(f.Event, apiclient.JSON{"guestId": guest.ID}).ID, api.QueueEntryStatusSent)

	f.Host.ReissueGuest(guest)

	assert.Equal(t, thankyous.Counts{SentCount: 1}, getCounts(f))
}
