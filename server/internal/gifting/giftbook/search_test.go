package giftbook_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/platform/text"
)

func TestSQLFoldingMatchesTheSharedVectors(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	content, err := os.ReadFile("../../../testdata/search-folding.json")
	require.NoError(t, err)
	var vectors []struct{ Input, Expected string }
	require.NoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		var actual string
		require.NoError(t, server.DB.Raw("SELECT fold_for_search(?)", text.CleanLine(vector.Input)).Scan(&actual).Error)
		assert.Equal(t, vector.Expected, actual)
	}
}

func TestSearchIgnoresCaseMarksAndWordOrder(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PaySpray(apiclient.JSON{"displayName": "Ọláolúwa Adéṣínà"})
	f.recordGift(nil)

	for _, search := range []string{"adesina ola", "ADÉṢÍNÀ", "oluwa"} {
		assert.Equal(t, []string{"Ọláolúwa Adéṣínà"}, f.searchNames(search), search)
	}
}

func TestShortTermMatchesTheStartOfAWord(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, displayName := range []string{"Olú Bello", "Chief Olú", "Tola"} {
		f.recordGift(apiclient.JSON{"displayName": displayName})
	}

	assert.Equal(t, []string{"Chief Olú", "Olú Bello"}, f.searchNames("ol"))
}

func TestSearchFindsAnAmountAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordGift(nil)
	f.recordGift(apiclient.JSON{"displayName": "Chief Olú", "amountKobo": 200_000_00})

	for _, search := range []string{"20000", "₦20,000", "20k", "N 20 000"} {
		assert.Equal(t, []string{"Mrs Bello"}, f.searchNames(search), search)
	}
}

func TestSearchCombinesANameAndAnAmount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordGift(nil)
	f.recordGift(apiclient.JSON{"displayName": "Zainab Bello", "amountKobo": 5_000_00})
	f.recordGift(apiclient.JSON{"displayName": "Chief Olú"})

	assert.Equal(t, []string{"Mrs Bello"}, f.searchNames("bello 20k"))
}

func TestNumberAlsoMatchesAName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordGift(apiclient.JSON{"displayName": "Table 12"})

	assert.Equal(t, []string{"Table 12"}, f.searchNames("12"))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.recordGift(nil)

	for _, search := range []string{"%", "b_llo", `\`} {
		assert.Empty(t, f.searchNames(search), search)
	}
}

func TestSearchStaysWithinTheEvent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	other := f.CreateEventFixture()
	other.Host.RecordGift(other.Event, nil)

	for _, search := range []string{"bello", "be", "20k"} {
		assert.Empty(t, f.searchNames(search), search)
	}
}

func TestSearchDoesNotFindAnAnonymousGiver(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.PaySpray(apiclient.JSON{"displayName": "Tola", "anonymous": true, "payerEmail": "tola@example.com"})

	assert.Empty(t, f.searchNames("tola"))
}
