package giftbook

import (
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
)

// applySearch keeps the gifts whose name or amount matches each term of search, such as "bello 20k".
func applySearch(query *gorm.DB, eventID uuid.UUID, search string) *gorm.DB {
	for _, term := range splitTerms(text.CleanLine(search)) {
		condition := buildNameCondition(eventID, term)
		if amountKobo, isAmount := parseAmount(term); isAmount {
			condition = gorm.Expr("(? OR gifts.amount_kobo = ?)", condition, amountKobo)
		}
		query = query.Where(condition)
	}
	return query
}

// splitTerms returns the words of search, and keeps an amount such as "₦20 000" whole.
func splitTerms(search string) []string {
	if _, isAmount := parseAmount(search); isAmount {
		return []string{search}
	}
	return strings.Fields(search)
}

func parseAmount(term string) (amountKobo int64, isAmount bool) {
	amountKobo, err := money.ParseNaira("search", term)
	return amountKobo, err == nil
}

// buildNameCondition matches term anywhere in the name, or at the start of a word when it is shorter than a trigram.
func buildNameCondition(eventID uuid.UUID, term string) clause.Expr {
	const (
		matchSQL    = "gifts.search_name LIKE fold_for_search(?)"
		trigramsSQL = "list_event_trigrams(gifts.event_id, gifts.search_name)"
	)
	literal, folded := database.EscapeLike(term), text.FoldForSearch(term)
	if utf8.RuneCountInString(folded) < database.TrigramLength {
		return gorm.Expr("(? AND ("+matchSQL+" OR "+matchSQL+"))",
			database.BuildTrigramCondition(trigramsSQL, eventID, "  "+folded), literal+"%", "% "+literal+"%")
	}
	return gorm.Expr("(? AND "+matchSQL+")", database.BuildTrigramCondition(trigramsSQL, eventID, folded), "%"+literal+"%")
}
