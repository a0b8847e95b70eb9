package giftbook_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestVoidedGiftStaysListedWithItsReasonUserAndTime(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	treasurer, gift := f.CreateStaff(api.StaffRoleTreasurer), f.recordGift(nil)
	treasurer.Patch("/me", apiclient.JSON{"displayName": "Funke Adé"}).RequireSuccess()
	f.Clock.Advance(time.Hour)

	treasurer.PostVoid(gift, "The cheque bounced").RequireSuccess()

	actual := f.getNewestGift()
	assert.Equal(t, api.GiftStatusVoided, actual.Status)
	assert.Equal(t, new("The cheque bounced"), actual.VoidReason)
	assert.Equal(t, new("Funke Adé"), actual.VoidedByName)
	assert.WithinDuration(t, f.Clock.Now(), *actual.VoidedAt, time.Second)
}

func TestVoidRequiresAReason(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	appError := f.Host.PostVoid(f.recordGift(nil), " \n").RequireError(http.StatusBadRequest)

	assert.Contains(t, *appError.Fields, "reason")
}

func TestSecondVoidChangesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	expected := f.Host.VoidGift(f.recordGift(nil))

	actual := apiclient.Decode[api.Gift](f.Host.PostVoid(expected, "Another reason"))

	assert.Equal(t, expected, actual)
}

func TestPaidGiftCannotBeVoided(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PaySpray(nil)

	assert.Equal(t, "gift_paid", f.Host.PostVoid(f.getNewestGift(), "Mistake").RequireError(http.StatusConflict).Code)
}

func TestGiftOfAnotherEventCannotBeVoided(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	gift, other := f.recordGift(nil), f.CreateEventFixture()
	gift.EventID = other.Event.ID

	assert.Equal(t, http.StatusNotFound, other.Host.PostVoid(gift, "Mistake").Status)
}
