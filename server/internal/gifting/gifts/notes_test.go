package gifts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func buildNotesPath(checkout api.Checkout) string {
	return "/payments/" + checkout.PaymentID.String() + "/notes"
}

func getStack(f testserver.EventFixture, checkout api.Checkout) api.NoteStack {
	return apiclient.Decode[api.NoteStack](f.Public.Get(buildNotesPath(checkout)))
}

func throwNotes(f testserver.EventFixture, checkout api.Checkout, thrownCount int) apiclient.Response {
	return f.Public.Put(buildNotesPath(checkout), apiclient.JSON{"thrownCount": thrownCount})
}

func TestSprayBecomesAStackOfAtMost50Notes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	for _, expected := range []struct {
		amountKobo, noteKobo int64
		noteCount            int
	}{
		{100_00, 10_00, 10},
		{1_024_10, 102_41, 10},
		{1_250_00, 50_00, 25},
		{5_000_00, 500_00, 10},
		{20_000_00, 1_000_00, 20},
		{1_000_000_00, 20_000_00, 50},
	} {
		actual := getStack(f, f.PaySpray(apiclient.JSON{"amountKobo": expected.amountKobo}))

		assert.Equal(t, expected.noteCount, actual.NoteCount)
		assert.Equal(t, expected.noteKobo, actual.NoteKobo)
	}
}

func TestUnpaidSprayHasNoNotes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	appError := throwNotes(f, f.StartSpray(nil), 1).RequireError(http.StatusConflict)

	assert.Equal(t, "gift_not_counted", appError.Code)
}

func TestThrowsAreBoundedByTheNoteCount(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.PaySpray(nil)

	throwNotes(f, checkout, 50).RequireSuccess()

	assert.Equal(t, 10, getStack(f, checkout).ThrownCount)
}

func TestRepeatedAndLateThrowsSendNoNotesToTheBoard(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checkout := f.PaySpray(nil)
	stream := f.Host.WatchBoard(f.Event)
	throwNotes(f, checkout, 3).RequireSuccess()
	stream.WaitForNotes()

	for _, thrownCount := range []int{3, 2, 7} {
		throwNotes(f, checkout, thrownCount).RequireSuccess()
	}

	assert.Equal(t, api.BoardNotes{Count: 4, NoteKobo: new(int64(100_00))}, stream.WaitForNotes())
}

func TestThrowingChangesNoTotal(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	throwNotes(f, f.PaySpray(nil), 4).RequireSuccess()

	assert.EqualValues(t, 100_000, f.Host.GetSprayConfig(f.Event).SprayTotalKobo)
}

func TestPayerOfARevokedLinkDoesNotLearnItsReplacement(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	earlierCheckout := f.PaySpray(nil)

	config := f.Host.ReplaceSprayLink(f.Event, api.SprayLinkSpray)

	assert.Nil(t, getStack(f, earlierCheckout).PublicSlug)
	assert.Equal(t, &config.PublicSlug, getStack(f, f.PaySpray(nil)).PublicSlug)
}
