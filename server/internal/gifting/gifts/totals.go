package gifts

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Total is the number and the gross amount of some gifts.
type Total struct {
	Count int
	Kobo  int64
}

// Totals sums the gifts of an event that count, by kind.
type Totals struct {
	Sprays        Total
	Contributions Total
	Purchases     Total
}

// SumRegistry returns the total of the contributions and registry purchases.
func (t Totals) SumRegistry() Total { return t.Contributions.add(t.Purchases) }

// SumAll returns the total that the board shows.
func (t Totals) SumAll() Total { return t.Sprays.add(t.SumRegistry()) }

func (t Total) add(other Total) Total {
	return Total{Count: t.Count + other.Count, Kobo: t.Kobo + other.Kobo}
}

// isCountedSQL holds for a gift that is paid and not refunded. It is a literal so that the partial indexes apply.
const isCountedSQL = "gifts.status = 'succeeded'"

// SelectCounted selects the gifts of eventID that count.
func SelectCounted(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("gifts").Where("gifts.event_id = ?", eventID).Where(isCountedSQL)
}

// GetTotals sums the gifts of eventID. db may be a transaction.
func GetTotals(db *gorm.DB, eventID uuid.UUID) (Totals, error) {
	var t Totals
	err := SelectCounted(db, eventID).Select(`
		count(*) FILTER (WHERE kind = 'spray'), coalesce(sum(amount_kobo) FILTER (WHERE kind = 'spray'), 0)::bigint,
		count(*) FILTER (WHERE kind = 'contribution'), coalesce(sum(amount_kobo) FILTER (WHERE kind = 'contribution'), 0)::bigint,
		count(*) FILTER (WHERE kind = 'registry'), coalesce(sum(amount_kobo) FILTER (WHERE kind = 'registry'), 0)::bigint`).
		Row().Scan(&t.Sprays.Count, &t.Sprays.Kobo, &t.Contributions.Count, &t.Contributions.Kobo, &t.Purchases.Count, &t.Purchases.Kobo)
	if err != nil {
		return Totals{}, fmt.Errorf("sum gifts of event %s: %w", eventID, err)
	}
	return t, nil
}

// RaisedKoboSQL is an expression on a row of funds: the sum of its contributions.
const RaisedKoboSQL = "(SELECT coalesce(sum(amount_kobo), 0) FROM gifts WHERE fund_id = funds.id AND " + isCountedSQL + ")"

// DirectKoboSQL is an expression on a row of funds: the sum of its recorded gifts.
const DirectKoboSQL = "(SELECT coalesce(sum(amount_kobo), 0) FROM gifts WHERE fund_id = funds.id AND status = 'recorded')"

// Leader is one name on the leaderboard.
type Leader struct {
	DisplayName string
	TotalKobo   int64
}

// leaderboardQuery shows each name as its first gift spelled it.
const leaderboardQuery = `
WITH named_gifts AS NOT MATERIALIZED (
	SELECT * FROM gifts
	WHERE event_id = @eventID AND ` + isCountedSQL + ` AND leaderboard_key IS NOT NULL AND NOT is_hidden
), leaders AS (
	SELECT leaderboard_key, sum(amount_kobo) AS total_kobo, min(succeeded_at) AS first_gift_at
	FROM named_gifts GROUP BY leaderboard_key
	HAVING leaderboard_key NOT IN (SELECT leaderboard_key FROM hidden_names WHERE event_id = @eventID)
	ORDER BY total_kobo DESC, first_gift_at, leaderboard_key LIMIT @size
)
SELECT total_kobo, (
	SELECT display_name FROM named_gifts WHERE leaderboard_key = leaders.leaderboard_key ORDER BY succeeded_at LIMIT 1)
FROM leaders ORDER BY total_kobo DESC, first_gift_at, leaderboard_key`

// ListLeaders returns the maxCount names that have given the most to eventID. Ties go to the earlier gift.
func ListLeaders(db *gorm.DB, eventID uuid.UUID, maxCount int) ([]Leader, error) {
	var leaders []Leader
	err := db.Raw(leaderboardQuery, sql.Named("eventID", eventID), sql.Named("size", maxCount)).Scan(&leaders).Error
	return leaders, err
}
