package gifts

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"ariya/internal/gifting/moderation"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// The limits count code points after NFC.
const (
	MaxNameLength    = 40
	MaxMessageLength = 140
)

// GiverInput holds the request fields displayName, anonymous and message as raw input.
type GiverInput struct {
	DisplayName *string
	Anonymous   *bool
	Message     *string
}

// Giver is a validated GiverInput. DisplayName and LeaderboardKey are nil for an anonymous gift.
// A recorded gift has no LeaderboardKey.
type Giver struct {
	DisplayName    *string
	LeaderboardKey *string
	Message        string
}

// ParseGiver cleans and filters the name and message. The name of an anonymous giver is discarded unread.
func ParseGiver(input GiverInput) (Giver, error) {
	giver := Giver{Message: text.CleanLine(text.FromOptional(input.Message))}
	name := text.CleanLine(text.FromOptional(input.DisplayName))
	isAnonymous := (input.Anonymous != nil && *input.Anonymous) || isAnonymousName(name)
	if !isAnonymous {
		if err := validateText("displayName", "name", name, MaxNameLength); err != nil {
			return Giver{}, err
		}
		giver.DisplayName, giver.LeaderboardKey = &name, new(buildLeaderboardKey(name))
	}
	return giver, validateText("message", "message", giver.Message, MaxMessageLength)
}

func isAnonymousName(name string) bool {
	return isBlank(name) || IsAnonymousLabel(name)
}

// IsAnonymousLabel reports whether name is the word "Anonymous", in any case.
func IsAnonymousLabel(name string) bool {
	return buildLeaderboardKey(text.CleanLine(name)) == "anonymous"
}

// buildLeaderboardKey folds case and keeps marks, which distinguish Yoruba names.
func buildLeaderboardKey(name string) string {
	return norm.NFKC.String(cases.Fold().String(norm.NFKC.String(name)))
}

// isBlank reports whether name draws nothing, as a name of joiners or filler characters does.
func isBlank(name string) bool {
	return !strings.ContainsFunc(name, func(character rune) bool {
		return !unicode.In(character, unicode.White_Space, unicode.Cf, unicode.Mn, unicode.Other_Default_Ignorable_Code_Point)
	})
}

func validateText(field, label, value string, maxLength int) error {
	if utf8.RuneCountInString(value) > maxLength {
		return apperror.InvalidField(field, fmt.Sprintf("Your %s can have at most %d characters.", label, maxLength))
	}
	if phrase, isBlocked := moderation.FindBlockedPhrase(value); isBlocked {
		return apperror.InvalidField(field, fmt.Sprintf("We can’t show “%s” on the board. Please change your %s.", phrase, label))
	}
	return nil
}
