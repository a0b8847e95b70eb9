package rounds_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func listTitles(f testserver.EventFixture) []string {
	return database.MapRows(f.Host.ListRounds(f.Event).Items, func(round api.Round) string { return round.Title })
}

func startNewRound(f testserver.EventFixture, title string) api.Round {
	return f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, title))
}

func removeRound(f testserver.EventFixture, round api.Round) {
	f.Host.Delete(apiclient.BuildRoundPath(f.Event, round, "")).RequireSuccess()
}

func TestRoundMovesToTheGivenIndex(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateRound(f.Event, "Couple")
	f.Host.CreateRound(f.Event, "Parents")
	path := apiclient.BuildRoundPath(f.Event, f.Host.CreateRound(f.Event, "Friends"), "")

	for index, expected := range map[int][]string{
		0:  {"Friends", "Couple", "Parents"},
		1:  {"Couple", "Friends", "Parents"},
		99: {"Couple", "Parents", "Friends"},
	} {
		f.Host.Patch(path, apiclient.JSON{"index": index}).RequireSuccess()

		assert.Equal(t, expected, listTitles(f))
	}
}

func TestRenamedRoundStaysActive(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	path := apiclient.BuildRoundPath(f.Event, startNewRound(f, "Mum"), "")

	round := apiclient.Decode[api.Round](f.Host.Patch(path, apiclient.JSON{"title": " Ìyá  ìyàwó "}))

	assert.Equal(t, "Ìyá ìyàwó", round.Title)
	assert.True(t, round.IsActive)
}

func TestBlankOrLongTitleIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, title := range []string{" ", strings.Repeat("a", 61)} {
		appError := f.Host.Post(f.BuildPath("/rounds"), apiclient.JSON{"title": title}).RequireError(http.StatusBadRequest)

		assert.Contains(t, *appError.Fields, "title")
	}
}

func TestConcurrentCreatesStopAtTheLimit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	require.NoError(t, f.DB.Exec("INSERT INTO rounds SELECT gen_random_uuid(), ?, 'Round', generate_series(1, 98), false", f.Event.ID).Error)

	statusCounts := apiclient.CountConcurrentStatuses(5, func(int) apiclient.Response {
		return f.Host.Post(f.BuildPath("/rounds"), apiclient.JSON{"title": "Friends"})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 3}, statusCounts)
}

func TestRemovedRoundWithoutGiftsIsNotListed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	removeRound(f, f.Host.CreateRound(f.Event, "Never started"))
	removeRound(f, startNewRound(f, "Started"))

	assert.Empty(t, listTitles(f))
}

func TestRemovedRoundKeepsACheckoutThatIsPaidLater(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	round, checkout := startNewRound(f, "Parents"), f.StartSpray(nil)
	removeRound(f, round)

	f.PayCheckout(checkout)

	actual := f.Host.ListRounds(f.Event).Items[0]
	assert.True(t, actual.IsRemoved)
	assert.EqualValues(t, 1_000_00, actual.TotalKobo)
}

func TestRemovingTheActiveRoundEndsIt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	removeRound(f, startNewRound(f, "Parents"))
	f.PaySpray(nil)

	assert.Equal(t, 1, f.Host.ListRounds(f.Event).OutsideRounds.GiftCount)
}

func TestRoundOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	round, other := f.Host.CreateRound(f.Event, "Parents"), f.CreateEventFixture()

	other.Host.Post(apiclient.BuildRoundPath(other.Event, round, "/start"), nil).RequireError(http.StatusNotFound)

	assert.Empty(t, listTitles(other))
}

func TestDeletingADraftDeletesItsRoundsAndLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	draft := f.Host.CreateDraftEvent(nil)
	f.Host.CreateRound(draft, "Parents")
	f.Host.IssueMcLink(draft)

	f.Host.Delete(apiclient.BuildEventPath(draft, "")).RequireSuccess()

	assert.Zero(t, f.CountRows("rounds")+f.CountRows("mc_links"))
}

func TestDeletingTheHostErasesTheTitles(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	startNewRound(f, "Mummy Fúnkẹ́")
	f.EndEvent()

	f.Host.Delete("/me").RequireSuccess()

	var titles []string
	require.NoError(t, f.DB.Table("rounds").Pluck("title", &titles).Error)
	assert.Equal(t, []string{"Round"}, titles)
}
