package moderation

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func assertVerdicts(t *testing.T, expected bool, inputs ...string) {
	t.Helper()
	for _, input := range inputs {
		assert.Equal(t, expected, ContainsProfanity(input), input)
	}
}

func TestNamesThatContainABlockedWordAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "Shittu", "Fagbemi", "Fagbenle", "Dickson", "Titilayo", "Assumpta", "Hassan", "Bassey",
		"Cockburn", "Analike", "Shitta-Bey", "Tamuno A. Dick", "Mumuni")
}

func TestBlessingsAndAmountsAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "God bless your union", "Ẹ kú oríire 🎉", "N455,000 for the couple", "455", "$455", "₦455",
		"Class of 2005!!!", "Hipppp hurray", "")
}

func TestAmbiguousWordsAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "Ijebu-Ode", "We were there", "ewu", "aboki")
}

func TestOneWordOfAPhraseIsAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "Olorì Adé", "Ọmọ Alere", "Dan Musa", "Onye nkuzi")
}

func TestEnglishProfanityIsRejectedWithInflectionsAndPunctuation(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, true, "fuck", "Fucking hell", "what a load of shit!", "(bitches)", "you,bastard", "ass-hole", "shit's")
}

func TestNigerianInsultsAreRejected(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, true, "ashawo", "ashewo", "You be mumu", "oloshi", "oponu", "karuwa")
}

func TestPhrasesAreRejectedAcrossSpacingAndHyphens(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, true, "olori buruku", "omo   ale", "Onye-nzuzu", "kai, dan iska!")
}

func TestCaseAndMarksAreFolded(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, true, "olóṣì", "ỌMỌ ÀLÈ", "Ɗan iska", "ｆｕｃｋ")
}

func TestObfuscatedWordsAreRejected(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, true, "sh1t", "b!tch!", "f.u.c.k", "f*ck", "mumuuuu", "a$$", "assssss", "fu\u200dck", "mu\u00admu")
}

func TestEveryListEntryIsShortEnoughToMatch(t *testing.T) {
	t.Parallel()
	for phrase := range blockedPhrases {
		assert.LessOrEqual(t, len(strings.Fields(phrase)), maxPhraseWordCount, phrase)
	}
}
