package guests

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/text"
)

// These repeat the conditions of the partial indexes guests_by_group and guests_by_named_table.
const (
	hasGroupSQL      = "group_name <> ''"
	hasNamedTableSQL = `table_label ~ '^0|\D'`
)

// searchLabels holds the group names and the table labels that a search can match.
// They are matched here, because only a guest's name is stored folded.
type searchLabels struct {
	groupNames  []string
	tableLabels []string
}

// loadSearchLabels runs no query for an empty search.
func loadSearchLabels(db *gorm.DB, eventID uuid.UUID, search string) (labels searchLabels, err error) {
	if search == "" {
		return labels, nil
	}
	if labels.groupNames, err = listDistinctValues(db, eventID, "group_name", hasGroupSQL); err != nil {
		return labels, err
	}
	if labels.tableLabels, err = listDistinctValues(db, eventID, "table_label", hasNamedTableSQL); err != nil {
		return labels, err
	}
	// The only plain number that can match is the one in the search.
	if number := GetTableKey(text.FoldForSearch(search)); number != "" && !nonDigitPattern.MatchString(number) {
		labels.tableLabels = append(labels.tableLabels, number)
	}
	return labels, nil
}

// listDistinctValues is a loose index scan: it reads one index entry for each value, where DISTINCT reads every guest.
func listDistinctValues(db *gorm.DB, eventID uuid.UUID, column, condition string) ([]string, error) {
	var values []string
	err := db.Raw(fmt.Sprintf(`
		WITH RECURSIVE previous (value) AS (
			SELECT ''::text
			UNION ALL
			SELECT following.value FROM previous, LATERAL (
				SELECT %[1]s AS value FROM guests
				WHERE event_id = ? AND removed_at IS NULL AND %[2]s AND %[1]s > previous.value
				ORDER BY %[1]s LIMIT 1
			) AS following
		)
		SELECT value FROM previous WHERE value <> ''`, column, condition), eventID).Scan(&values).Error
	if err != nil {
		return nil, fmt.Errorf("list each %s of event %s: %w", column, eventID, err)
	}
	return values, nil
}

func (l searchLabels) findGroups(word string) []string {
	var groupNames []string
	for _, groupName := range l.groupNames {
		if strings.Contains(text.FoldForSearch(groupName), word) {
			groupNames = append(groupNames, groupName)
		}
	}
	return groupNames
}

// findTables matches a numbered table exactly, so "table 4" leaves out table 40, and a named one by any part.
func (l searchLabels) findTables(search string) []string {
	var tableLabels []string
	for _, tableLabel := range l.tableLabels {
		folded := text.FoldForSearch(tableLabel)
		isNumbered := strings.ContainsAny(folded, "0123456789")
		if IsSameTable(folded, search) || (!isNumbered && strings.Contains(folded, search)) {
			tableLabels = append(tableLabels, tableLabel)
		}
	}
	return tableLabels
}
