package gifts_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/gifting/gifts"
)

func parseName(t *testing.T, name string) gifts.Giver {
	t.Helper()
	giver, err := gifts.ParseGiver(gifts.GiverInput{DisplayName: &name})
	require.NoError(t, err)
	return giver
}

func TestBlankNamesAndTheWordAnonymousAreAnonymous(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"", "   ", "\u3164", "\u200d", "Anonymous", " ANONYMOUS "} {
		assert.Equal(t, gifts.Giver{}, parseName(t, name), "%q", name)
	}
}

func TestAnAnonymousGiversNameIsNeitherCheckedNorKept(t *testing.T) {
	t.Parallel()
	giver, err := gifts.ParseGiver(gifts.GiverInput{DisplayName: new("mumu"), Anonymous: new(true), Message: new("Enjoy")})

	require.NoError(t, err)
	assert.Equal(t, gifts.Giver{Message: "Enjoy"}, giver)
}

func TestLeaderboardKeyIgnoresCaseSpacingAndNormalization(t *testing.T) {
	t.Parallel()
	assert.Equal(t, parseName(t, "Adé Ọlá").LeaderboardKey, parseName(t, " ADE\u0301   O\u0323LA\u0301").LeaderboardKey)
}

func TestLeaderboardKeyKeepsMarks(t *testing.T) {
	t.Parallel()
	assert.NotEqual(t, parseName(t, "Ọlá").LeaderboardKey, parseName(t, "Ola").LeaderboardKey)
}

func TestControlAndBidirectionalCharactersAreRemoved(t *testing.T) {
	t.Parallel()
	giver, err := gifts.ParseGiver(gifts.GiverInput{DisplayName: new("To\u202ela\x00"), Message: new("Dance\r\nwell\u2066\x07")})

	require.NoError(t, err)
	assert.Equal(t, "Tola", *giver.DisplayName)
	assert.Equal(t, "Dance well", giver.Message)
}

func TestMessageLimitCountsCodePointsAfterNFC(t *testing.T) {
	t.Parallel()
	for _, character := range []string{"🎉", "e\u0301"} {
		_, err := gifts.ParseGiver(gifts.GiverInput{Message: new(strings.Repeat(character, 140))})
		require.NoError(t, err)

		_, err = gifts.ParseGiver(gifts.GiverInput{Message: new(strings.Repeat(character, 141))})
		assert.ErrorContains(t, err, "at most 140 characters")
	}
}

func TestNameHasAtMost40CodePoints(t *testing.T) {
	t.Parallel()
	parseName(t, strings.Repeat("ọ", 40))

	_, err := gifts.ParseGiver(gifts.GiverInput{DisplayName: new(strings.Repeat("ọ", 41))})

	assert.ErrorContains(t, err, "at most 40 characters")
}

func TestRefusalNamesTheWordAsItWasTyped(t *testing.T) {
	t.Parallel()
	for message, expected := range map[string]string{
		"You be Olóṣì!": "“Olóṣì”", "kai, dan iska": "“dan iska”", "oh sh1t": "“sh1t”", "well m u m u": "“m u m u”",
	} {
		_, err := gifts.ParseGiver(gifts.GiverInput{Message: &message})

		assert.ErrorContains(t, err, expected)
	}
}
