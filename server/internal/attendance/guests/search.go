package guests

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/platform/text"
)

// phoneSuffixLength digits or fewer match only the start or the end of a number, because many numbers contain them.
const phoneSuffixLength = 4

var (
	likeEscaper        = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)
	phoneSearchPattern = regexp.MustCompile(`^[+( ]*\d[\d ()-]*$`)
	nonDigitPattern    = regexp.MustCompile(`\D`)
)

// searchLabels holds an event's group names and table labels, each with its folded form.
// They are matched here, because only a guest's name is stored folded.
type searchLabels struct {
	foldedByGroupName  map[string]string
	foldedByTableLabel map[string]string
}

// FilterBySearch keeps the guests whose name or email contains every word of search, or whose phone matches it.
func FilterBySearch(search string) Scope {
	return searchLabels{}.filterBySearch(search)
}

// loadSearchLabels runs no query for an empty search.
func loadSearchLabels(db *gorm.DB, eventID uuid.UUID, search string) (searchLabels, error) {
	labels := searchLabels{foldedByGroupName: map[string]string{}, foldedByTableLabel: map[string]string{}}
	if search == "" {
		return labels, nil
	}
	var rows []Segment
	err := SelectGuests(db, eventID).Select("group_name", "table_label").Group("GROUPING SETS (group_name, table_label)").Scan(&rows).Error
	if err != nil {
		return labels, fmt.Errorf("list groups and tables of event %s: %w", eventID, err)
	}
	for _, row := range rows {
		if row.GroupName != nil {
			labels.foldedByGroupName[*row.GroupName] = text.FoldForSearch(*row.GroupName)
		} else {
			labels.foldedByTableLabel[*row.TableLabel] = text.FoldForSearch(*row.TableLabel)
		}
	}
	return labels, nil
}

// filterBySearch is FilterBySearch in which a word can also match the group, and the whole search the table.
func (l searchLabels) filterBySearch(search string) Scope {
	const matchSQL = "guests.search_name LIKE ? OR guests.group_name IN ? OR guests.table_label IN ? OR "
	search = text.FoldForSearch(search)
	tableLabels := l.findTables(search)
	return func(query *gorm.DB) *gorm.DB {
		if phoneSearchPattern.MatchString(search) {
			return query.Where(matchSQL+"?", "%"+search+"%", l.findGroups(search), tableLabels, buildPhoneCondition(search))
		}
		for word := range strings.FieldsSeq(search) {
			pattern := "%" + likeEscaper.Replace(word) + "%"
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

func (l searchLabels) findGroups(word string) []string {
	var groupNames []string
	for groupName, folded := range l.foldedByGroupName {
		if strings.Contains(folded, word) {
			groupNames = append(groupNames, groupName)
		}
	}
	return groupNames
}

// findTables matches a numbered table exactly, so "table 4" leaves out table 40, and a named one by any part.
func (l searchLabels) findTables(search string) []string {
	var tableLabels []string
	for tableLabel, folded := range l.foldedByTableLabel {
		isNumbered := strings.ContainsAny(folded, "0123456789")
		if IsSameTable(folded, search) || (!isNumbered && strings.Contains(folded, search)) {
			tableLabels = append(tableLabels, tableLabel)
		}
	}
	return tableLabels
}

// buildPhoneCondition matches the stored +234803… when it is typed as 0803… or as the app shows it, +234 803….
func buildPhoneCondition(search string) clause.Expr {
	digits := nonDigitPattern.ReplaceAllString(search, "")
	if strings.Contains(search, "+") {
		return gorm.Expr("guests.phone LIKE ?", "+"+digits+"%")
	}
	pattern := "%" + digits
	if len(digits) > phoneSuffixLength {
		pattern += "%"
	}
	return gorm.Expr("guests.phone LIKE ? OR guests.phone LIKE ?", pattern, "+234"+strings.TrimPrefix(digits, "0")+"%")
}
