package moderation

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func assertVerdicts(t *testing.T, expected bool, inputs ...string) {
	t.Helper()
	for _, input := range inputs {
		_, actual := FindBlockedPhrase(input)
		assert.Equal(t, expected, actual, input)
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
	assertVerdicts(t, true, "ashawo", "ashewo", "You be mumu", "oloshi", "oponu", "karuwa", "werey", "ode buruku", "agbaya")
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
	assertVerdicts(t, true, "sh1t", "b!tch!", "f.u.c.k", "f*ck", "sh*t", "mumuuuu", "a$$", "assssss", "fu\u200dck", "mu\u00admu")
}

func TestPossessivesAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "Anu", "Anu's mum", "Ànú’s Dad", "ANU'S FRIENDS", "Anu S. Bello", "Shittu's family")
}

func TestAbbreviatedTitlesAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "Ass. Pastor Femi", "ass pastor femi", "Ass.Prof. Okafor", "Igbobi Old Boys Ass.")
}

func TestUnlistedAbbreviationsBesideACapitalizedWordAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "Ass. Parish Pastor Tunde", "love from Ass. Zonal Missioner", "Ass.Matron Ngozi", "Aba Tailors Ass.")
}

func TestContractionsAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "From those who're far away", "All of us who’re in Canada", "Anu´s mum")
}

func TestTitlesAndPlacesThatEqualAnInsultAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "HRM the Olosi of Osi", "RCCG Olodo Parish", "Olodo Baptist Church", "Sh. T. Bello", "Chief Oponu-Wusu")
}

func TestPrayersAndSayingsAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "Nothing shall retard your progress", "Joy from cock crow to sunset", "Let nobody fool you", "A fool-proof love")
}

func TestAcceptedPhraseExcusesNoOtherWord(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, true, "Ass. Pastor Femi is an ass", "You are an ass. Femi agrees", "A. S. S. Mumu")
}

func TestInitialsAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "M. K. O. Abiola", "A.S.S. Bello", "W T F Adeyemi", "Okoro F.A.G.", "H.O.E. OBI")
}

func TestEnglishInsultsAreRejected(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, true, "stupid fool", "Useless man", "go to hell")
}

func TestSpacedOutLettersAreRejected(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, true, "f u c k", "M U M U Femi", "s. h. i. t.", "a s s", "A S S", "he is a b i t c h", "f u c k u",
		"s t u p i d f o o l", "o l o r i b u r u k u", "d a n i s k a")
}

func TestSpacedOutHarmlessWordsAreAccepted(t *testing.T) {
	t.Parallel()
	assertVerdicts(t, false, "C O N G R A T S", "C L A S S of 2005", "S H I T T U", "y o u")
}

func TestEveryListEntryIsShortEnoughToMatch(t *testing.T) {
	t.Parallel()
	for phrase := range blockedPhrases {
		assert.LessOrEqual(t, len(strings.Fields(phrase)), maxPhraseWordCount, phrase)
	}
}
