package board_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"ariya/dev/testserver"
)

func getLeaderboard(f testserver.EventFixture) []string {
	return formatLeaderboard(f.Host.GetBoard(f.Event).Leaderboard)
}

func TestLeaderboardGroupsSpellingsOfANameUnderTheFirst(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, spelling := range []string{"Chief Adébáyọ̀", "  CHIEF   ADÉBÁYỌ̀ ", norm.NFD.String("chief adébáyọ̀")} {
		payNamedSpray(f, spelling, 1_000)
	}

	assert.Equal(t, []string{"Chief Adébáyọ̀ ₦3,000"}, getLeaderboard(f))
}

func TestLeaderboardSeparatesNamesThatDifferInMarks(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	payNamedSpray(f, "Ola", 500)
	payNamedSpray(f, "Ọlá", 1_000)

	assert.Equal(t, []string{"Ọlá ₦1,000", "Ola ₦500"}, getLeaderboard(f))
}

func TestLeaderboardTieGoesToTheEarlierGift(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, name := range []string{"Musa", "Zainab", "Ada"} {
		payNamedSpray(f, name, 500)
	}

	assert.Equal(t, []string{"Musa ₦500", "Zainab ₦500", "Ada ₦500"}, getLeaderboard(f))
}

func TestLeaderboardHoldsTheTopTen(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for number := 1; number <= 11; number++ {
		payNamedSpray(f, fmt.Sprintf("Guest %d", number), number*100)
	}

	leaderboard := getLeaderboard(f)
	require.Len(t, leaderboard, 10)
	assert.Equal(t, "Guest 2 ₦200", leaderboard[9])
}

func TestLeaderboardSeparatesTheTitlesOfALongName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	payNamedSpray(f, "Chief (Dr) Mrs Fúnkẹ́ Adébáyọ̀", 2_000)
	payNamedSpray(f, "Alhaji Ɗanjuma", 1_000)

	entries := *f.Host.GetBoard(f.Event).Leaderboard

	assert.Equal(t, new("Chief (Dr) Mrs"), entries[0].Honorific)
	assert.Nil(t, entries[1].Honorific)
}
