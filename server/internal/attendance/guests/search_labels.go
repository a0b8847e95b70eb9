package guests

import (
	"database/sql"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/text"
)

// namedTablesSQL lists the labels that are not plain numbers, and have the number of the search or, like it, none.
// It is a loose scan of guests_by_named_table: it reads one entry for each label, where DISTINCT reads every guest.
const namedTablesSQL = `
	WITH RECURSIVE previous (label) AS (
		SELECT ''::text
		UNION ALL
		SELECT following.table_label FROM previous, LATERAL (
			SELECT table_label FROM guests
			WHERE event_id = @event AND removed_at IS NULL AND table_label ~ '^0|\D'
			  AND find_table_number(table_label) = find_table_number(@search) AND table_label > previous.label
			ORDER BY table_label LIMIT 1
		) AS following
	)
	SELECT label FROM previous WHERE label <> ''`

// findTableLabels returns the labels of the event's tables that search names. It runs no query for an empty search.
func findTableLabels(db *gorm.DB, eventID uuid.UUID, search string) ([]string, error) {
	if search = text.FoldForSearch(search); search == "" {
		return nil, nil
	}
	var labels []string
	if err := db.Raw(namedTablesSQL, sql.Named("event", eventID), sql.Named("search", search)).Scan(&labels).Error; err != nil {
		return nil, fmt.Errorf("list table labels of event %s: %w", eventID, err)
	}
	// The only plain number that can match is the one in the search.
	if number := GetTableKey(search); number != "" && !nonDigitPattern.MatchString(number) {
		labels = append(labels, number)
	}
	return slices.DeleteFunc(labels, func(label string) bool { return !isTableMatch(label, search) }), nil
}

// isTableMatch matches a numbered table exactly, so "table 4" leaves out table 40, and a named one by any part.
func isTableMatch(label, search string) bool {
	folded := text.FoldForSearch(label)
	isNumbered := strings.ContainsAny(folded, "0123456789")
	return IsSameTable(folded, search) || (!isNumbered && strings.Contains(folded, search))
}
