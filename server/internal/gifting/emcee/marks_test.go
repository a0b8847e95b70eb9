package emcee_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/gifting/emcee"
)

func TestMarkedGiftsMoveToTheReadListLastFirst(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada", "Bísí", "Chidi", "Dayo")

	f.markRead(f.listUnreadIDs()[0])
	f.markRead(f.listUnreadIDs()[0])

	assert.Equal(t, []string{"Chidi", "Dayo"}, f.listNames("unread"))
	assert.Equal(t, []string{"Bísí", "Ada"}, f.listNames("read"))
}

func TestRepeatedMarkChangesNothing(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada", "Bísí")
	giftID := f.listUnreadIDs()[0]

	f.markRead(giftID)
	f.markRead(giftID)

	assert.Equal(t, []string{"Bísí"}, f.listNames("unread"))
}

func TestUndoTakesBackTheLastBatch(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada", "Bísí", "Chidi")
	f.markRead(f.listUnreadIDs()[0])
	f.markRead(f.listUnreadIDs()...)

	f.postMarks(false, undoIDsPattern.FindStringSubmatch(f.GetPage(f.pageURL))[1])

	assert.Equal(t, []string{"Bísí", "Chidi"}, f.listNames("unread"))
}

func TestGiftThatCommitsAfterANewerOneWasReadIsUnread(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada", "Bísí")
	f.markRead(f.listUnreadIDs()[0])

	f.paySprays("Late")
	require.NoError(t, f.DB.Exec("UPDATE gifts SET succeeded_at = succeeded_at - interval '1 minute' WHERE display_name = 'Late'").Error)

	assert.Equal(t, []string{"Late", "Bísí"}, f.listNames("unread"))
}

func listGuestNames(count int) (names []string) {
	for index := range count {
		names = append(names, fmt.Sprintf("Guest %d", index))
	}
	return names
}

func TestEveryGiftOfABurstIsShownOnceInOrder(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	expected := listGuestNames(210)
	f.paySprays(expected...)

	var actual []string
	for range len(expected)/emcee.PageSize + 1 {
		actual = append(actual, f.listNames("unread")...)
		f.markRead(f.listUnreadIDs()...)
	}

	assert.Equal(t, expected, actual)
}

func TestEarlierReadGiftsAreOnTheNextPage(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays(listGuestNames(emcee.PageSize + 1)...)
	f.markRead(f.listUnreadIDs()...)
	f.markRead(f.listUnreadIDs()...)

	html := f.GetPage(f.pageURL + "?view=read&" + regexp.MustCompile(`cursor=[\w-]+`).FindString(f.GetPage(f.pageURL)))

	assert.Equal(t, []string{"Guest 0"}, findInList(html, "read", giftNamePattern))
}

func TestLinkCannotMarkTheGiftsOfAnotherEvent(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)
	f.paySprays("Ada", "Bísí")
	giftIDs := f.listUnreadIDs()
	f.markRead(giftIDs[0])
	other := pageFixture{EventFixture: f.CreateEventFixture(), t: t}
	other.pageURL = other.Host.IssueMcLink(other.Event)

	other.postMarks(false, giftIDs[0])
	other.markRead(giftIDs[1])

	assert.Equal(t, []string{"Bísí"}, f.listNames("unread"))
}

func TestMalformedGiftIDsAreRefused(t *testing.T) {
	t.Parallel()
	f := startWithLink(t)

	for _, giftIDs := range [][]string{nil, {"first"}, {"\x00"}, slices.Repeat([]string{uuid.NewString()}, emcee.PageSize+1)} {
		assert.Equal(t, http.StatusBadRequest, f.postMarks(true, giftIDs...).Status)
	}
}
