package guests

import (
	"regexp"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// phoneSuffixLength digits or fewer match only the start or the end of a number, because many numbers contain them.
const phoneSuffixLength = 4

var (
	phoneSearchPattern = regexp.MustCompile(`^[+( ]*\d[\d ()-]*$`)
	nonDigitPattern    = regexp.MustCompile(`\D`)
)

// FilterBySearch keeps the guests whose name or email contains every word of search, or whose phone matches it.
func FilterBySearch(search string) Scope {
	return searchLabels{}.filterBySearch(search)
}

// FilterByName keeps the guests whose name contains every word of search.
func FilterByName(search string) Scope {
	return func(query *gorm.DB) *gorm.DB {
		for word := range strings.FieldsSeq(text.FoldForSearch(search)) {
			query = query.Where("guests.search_name LIKE ?", "%"+database.EscapeLike(word)+"%")
		}
		return query
	}
}

// filterBySearch is FilterBySearch in which a word can also match the group, and the whole search the table.
func (l searchLabels) filterBySearch(search string) Scope {
	const matchSQL = "guests.search_name LIKE ? OR guests.group_name IN ? OR guests.table_label IN ? OR "
	search = text.FoldForSearch(search)
	tableLabels := l.findTables(search)
	return func(query *gorm.DB) *gorm.DB {
		if phoneSearchPattern.MatchString(search) {
			return query.Where(matchSQL+"?", "%"+search+"%", l.findGroups(search), tableLabels, BuildPhoneCondition("guests.phone", search))
		}
		for word := range strings.FieldsSeq(search) {
			pattern := "%" + database.EscapeLike(word) + "%"
			// A plain word matches only before the @, or "mai" would find every Gmail address.
			emailPattern := pattern + "@%"
			if strings.ContainsAny(word, "@.") {
				emailPattern = pattern
			}
			query = query.Where(matchSQL+"guests.email LIKE ?", pattern, l.findGroups(word), tableLabels, emailPattern)
		}
		return query
	}
}

// IsPhoneSearch reports whether search is a phone number or a part of one.
func IsPhoneSearch(search string) bool {
	return phoneSearchPattern.MatchString(search)
}

// BuildPhoneCondition matches the +234803… in column when it is typed as 0803… or as the app shows it, +234 803….
func BuildPhoneCondition(column, search string) clause.Expr {
	digits := nonDigitPattern.ReplaceAllString(search, "")
	if strings.Contains(search, "+") {
		return gorm.Expr(column+" LIKE ?", "+"+digits+"%")
	}
	pattern := "%" + digits
	if len(digits) > phoneSuffixLength {
		pattern += "%"
	}
	return gorm.Expr(column+" LIKE ? OR "+column+" LIKE ?", pattern, "+234"+strings.TrimPrefix(digits, "0")+"%")
}
