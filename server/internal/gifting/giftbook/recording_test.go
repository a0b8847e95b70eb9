package giftbook_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
)

const maxAmountKobo = 1_000_000_000_00

func TestRecordedGiftKeepsWhoRecordedItAndHasNoFee(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	treasurer := f.CreateStaff(api.StaffRoleTreasurer)
	treasurer.Patch("/me", apiclient.JSON{"displayName": "Funke Adé"}).RequireSuccess()

	actual := treasurer.RecordGift(f.Event, apiclient.JSON{"note": "Envelope 12"})

	expected := api.Gift{
		ID: actual.ID, EventID: f.Event.ID, Reference: actual.ID.String(), CreatedAt: actual.CreatedAt,
		Kind: api.GiftKindGeneral, Method: api.GiftMethodCash, Status: api.GiftStatusRecorded, AmountKobo: 20_000_00, Quantity: 1,
		DisplayName: new("Mrs Bello"), Note: new("Envelope 12"), RecordedByName: new("Funke Adé"),
	}
	assert.Equal(t, expected, actual)
}

func TestRecordedGiftsChangeNoViewOfConfirmedPayments(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.startRound("Couple’s first dance")
	f.PaySpray(nil)
	mcURL := f.Host.IssueMcLink(f.Event)
	readViews := func() map[string]any {
		views := map[string]any{"board": f.Host.GetBoard(f.Event), "MC page": f.GetPage(mcURL + "/content")}
		for _, suffix := range []string{"/wallet", "/wallet/statement", "/rounds", "/spray-config", "/command-center", "/cancellation-preview"} {
			views[suffix] = string(f.Host.Get(f.BuildPath(suffix)).RequireSuccess().Body)
		}
		return views
	}
	expected := readViews()

	f.recordGift(apiclient.JSON{"kind": "spray", "displayName": "Tola"})
	f.recordGift(itemInput)
	f.Host.VoidGift(f.recordGift(nil))

	assert.Equal(t, expected, readViews())
}

func TestRecordedGiftIsNotInAFundsPaidAmount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.recordGift(apiclient.JSON{"fundId": f.Host.CreateFund(f.Event, nil).ID})

	assert.Zero(t, *f.Host.GetRegistry(f.Event).Funds[0].RaisedKobo)
}

func TestConcurrentRequestsWithOneKeyRecordOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	statuses := apiclient.CountConcurrentStatuses(8, func(int) apiclient.Response { return host.PostRecordedGift(f.Event, nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, statuses)
	assert.Len(t, f.listNames(""), 1)
}

func TestEqualRequestsWithDifferentKeysRecordTwice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.recordGift(nil)
	f.recordGift(nil)

	assert.EqualValues(t, 40_000_00, f.Host.GetGiftTotals(f.Event).CashKobo)
}

func TestInvalidRecordNamesItsField(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for _, testCase := range []struct {
		overrides     apiclient.JSON
		expectedField string
	}{
		{apiclient.JSON{"amountKobo": nil}, "amountKobo"},
		{apiclient.JSON{"amountKobo": 0}, "amountKobo"},
		{apiclient.JSON{"method": "item"}, "amountKobo"},
		{apiclient.JSON{"method": "checkout"}, "method"},
		{apiclient.JSON{"description": "Chest freezer"}, "method"},
		{apiclient.JSON{"method": "item", "amountKobo": nil, "pledgeId": uuid.New()}, "method"},
	} {
		appError := f.Host.PostRecordedGift(f.Event, testCase.overrides).RequireError(http.StatusBadRequest)

		assert.Contains(t, *appError.Fields, testCase.expectedField, testCase.overrides)
	}
}

func TestAmountCanReachTheLimit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	assert.EqualValues(t, maxAmountKobo, f.recordGift(apiclient.JSON{"amountKobo": maxAmountKobo}).AmountKobo)
}

func TestAmountPastTheLimitIsRefusedWithTheLimit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	appError := f.Host.PostRecordedGift(f.Event, apiclient.JSON{"amountKobo": maxAmountKobo + 1}).RequireError(http.StatusBadRequest)

	assert.Contains(t, appError.Message, "₦1,000,000,000")
}

func TestRecordPastTheCountLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordGift(nil)
	require.NoError(t, f.DB.Exec("UPDATE quota_counters SET used = ? WHERE key LIKE 'recorded-gifts:%'", gifts.MaxRecordedCount).Error)

	assert.Equal(t, "gift_limit", f.Host.PostRecordedGift(f.Event, nil).RequireError(http.StatusConflict).Code)
}

func TestItemHasADescriptionAndAQuantityInPlaceOfAnAmount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	gift := f.recordGift(itemInput)

	assert.Equal(t, new("Bag of cement"), gift.Description)
	assert.Equal(t, 50, gift.Quantity)
	assert.Zero(t, gift.AmountKobo)
}

func TestRecordWithoutANameIsAnonymous(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for _, displayName := range []any{nil, " ", "anonymous"} {
		assert.True(t, f.recordGift(apiclient.JSON{"displayName": displayName}).Anonymous, displayName)
	}
}

func TestRecordNamedAnonymousIsTiedToNoGuest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	gift := f.recordGift(apiclient.JSON{"displayName": "Anonymous", "guestId": f.AddGuest().ID})

	assert.Nil(t, gift.DisplayName)
	assert.Nil(t, gift.GuestID)
}

func TestGuestsNameIsTheDefaultName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddGuest()

	gift := f.recordGift(apiclient.JSON{"guestId": guest.ID, "displayName": nil})

	assert.Equal(t, &guest.Name, gift.DisplayName)
}

func TestGiftFollowsItsGuestThroughAReissue(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddGuest()
	f.recordGift(apiclient.JSON{"guestId": guest.ID})

	reissued := f.Host.ReissueGuest(guest)

	assert.Equal(t, &reissued.ID, f.getNewestGift().GuestID)
}

func TestPreviousIDOfAReissuedGuestRecordsForTheCurrentOne(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddGuest()
	reissued := f.Host.ReissueGuest(guest)

	assert.Equal(t, &reissued.ID, f.recordGift(apiclient.JSON{"guestId": guest.ID}).GuestID)
}

func TestIDsAreLookedUpWithinTheEvent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	other := f.CreateEventFixture()

	for field, id := range map[string]uuid.UUID{"guestId": other.AddGuest().ID, "fundId": other.Host.CreateFund(other.Event, nil).ID, "pledgeId": uuid.New()} {
		assert.Equal(t, http.StatusNotFound, f.Host.PostRecordedGift(f.Event, apiclient.JSON{field: id}).Status, field)
	}
}

func TestFundWithARecordedGiftIsArchivedAndNotDeleted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	fund := f.Host.CreateFund(f.Event, nil)
	f.recordGift(apiclient.JSON{"fundId": fund.ID})

	f.Host.Delete(f.BuildPath("/funds/" + fund.ID.String())).RequireSuccess()

	assert.True(t, f.Host.GetRegistry(f.Event).Funds[0].IsArchived)
}

func TestArchivedFundTakesARecordedGift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	fund := f.Host.CreateFund(f.Event, nil)
	f.Host.Patch(f.BuildPath("/funds/"+fund.ID.String()), apiclient.JSON{"isArchived": true}).RequireSuccess()

	assert.Equal(t, &fund.Title, f.recordGift(apiclient.JSON{"fundId": fund.ID}).PurposeTitle)
}

func TestDraftTakesNoRecordedGift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	appError := f.Host.PostRecordedGift(f.Host.CreateDraftEvent(nil), nil).RequireError(http.StatusConflict)

	assert.Equal(t, "event_draft", appError.Code)
}

func TestGiftCanBeRecordedAfterGiftingHasClosed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AdvanceClockTo(f.Event.EndAt.AddDate(0, 0, 31))
	host := f.SignIn(*f.Host.User.Phone)

	assert.Equal(t, http.StatusCreated, host.PostRecordedGift(f.Event, nil).Status)
}

func TestGiftCanBeRecordedAfterACancellation(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CancelEvent()

	assert.Equal(t, http.StatusCreated, f.Host.PostRecordedGift(f.Event, nil).Status)
}
