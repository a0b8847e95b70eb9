package guestnames_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/attendance/guestnames"
)

func TestSpellingsOfOneNameAreTheSame(t *testing.T) {
	t.Parallel()
	for _, pair := range [][2]string{
		{"Mr. Tayo Sowole", "Mr Tayo Sowole"}, {"Mr. Tayo Sowole", "Sowole Tayo"}, {"SOWOLE, Tayo", "Táyọ̀ Ṣówọlé"},
		{"Chief & Mrs Okafor", "Chief and Mrs. Okafor"}, {"Dr. Dr. Ngozi Umeh", "Doctor Ngozi Umeh"},
		{"Sa’id Ɗanjuma", "Said Danjuma"}, {"Bisi Ade-Ola", "Bisi Ade Ola"}, {"Alhaji", "alhaji."},
	} {
		assert.True(t, guestnames.IsSame(pair[0], pair[1]), pair)
	}
}

func TestRelativesAreNotTheSame(t *testing.T) {
	t.Parallel()
	for _, pair := range [][2]string{
		{"Mr Tayo Sowole", "Mrs Tayo Sowole"}, {"Mrs Okafor", "Okafor"}, {"Tayo Sowole", "Tayo Sowole Jr"},
		{"Mama Titi", "Titi"}, {"Alhaji", "Alhaja"}, {"🙂", "🎉"},
	} {
		assert.False(t, guestnames.IsSame(pair[0], pair[1]), pair)
	}
}

func TestSimilarity(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		first, second              string
		hasSharedContact, expected bool
	}{
		{"Chinedu Okafor", "Chinedu Okafo", false, true},
		{"Chinedu Okafor", "Chindeu Okafor", false, true},
		{"Bisi Adeyemi", "Bisi Funke Adeyemi", false, true},
		{"Dr Ngozi Umeh", "Mrs Ngozi Umeh", false, true},
		{"Chief & Mrs Akinwande", "Chief Olu Akinwande", true, true},
		{"Chief & Mrs Akinwande", "Chief Olu Akinwande", false, false},
		{"T. Sowole", "Tayo Sowole", true, true},
		{"Bisi Ajayi", "Kunle Ajayi", true, false},
		{"Mr Okafor", "Mrs Okafor", true, false},
		{"Ada Obi", "Ade Obi", false, false},
		{"Usher 1001", "Usher 1002", true, false},
	} {
		actual := guestnames.Parse(testCase.first).IsSimilar(guestnames.Parse(testCase.second), testCase.hasSharedContact)

		assert.Equal(t, testCase.expected, actual, testCase)
	}
}
