package board

import (
	"slices"
	"strings"
	"unicode/utf8"

	"ariya/internal/platform/text"
)

// maxOneLineNameLength is about the number of letters that fit beside an amount on the big screen.
const maxOneLineNameLength = 18

var honorificWords = strings.Fields(`& and mr mrs ms miss dr prof engr barr arc pharm hon sen sir lady dame high chief
	otunba prince princess lolo mazi alhaji alhaja hajia hajiya mallam imam pastor rev revd bishop evang elder deacon deaconess`)

// findHonorific returns the titles that a long displayName starts with, so that a screen can wrap after them.
func findHonorific(displayName string) *string {
	if utf8.RuneCountInString(displayName) <= maxOneLineNameLength {
		return nil
	}
	words := strings.Fields(displayName)
	nameIndex := slices.IndexFunc(words, func(word string) bool {
		return !slices.Contains(honorificWords, strings.Trim(text.FoldForSearch(word), "().,"))
	})
	if nameIndex <= 0 {
		return nil
	}
	return new(strings.Join(words[:nameIndex], " "))
}
