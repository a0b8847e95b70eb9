package giftbook_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestDeletingTheHostErasesTheTextOfRecordedGifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	guest := f.AddGuest()
	f.Host.VoidGift(f.recordGift(apiclient.JSON{"guestId": guest.ID, "note": "Envelope 12"}))
	f.recordGift(itemInput)
	f.EndEvent()

	f.Host.Delete("/me").RequireSuccess()

	var rows string
	require.NoError(t, f.DB.Raw("SELECT lower(json_agg(gifts)::text) FROM gifts").Scan(&rows).Error)
	for _, erasedText := range []string{"bello", "envelope", "cement", "counted twice", guest.ID.String()} {
		assert.NotContains(t, rows, erasedText)
	}
}

func TestDeletingTheRecorderKeepsTheGiftWithoutTheirName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	treasurer := f.CreateStaff(api.StaffRoleTreasurer)
	expected := treasurer.RecordGift(f.Event, nil)

	treasurer.Delete("/me").RequireSuccess()

	expected.RecordedByName = nil
	assert.Equal(t, expected, f.getNewestGift())
}
