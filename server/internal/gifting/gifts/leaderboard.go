package gifts

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Leader is one name on the leaderboard.
type Leader struct {
	DisplayName string
	TotalKobo   int64
}

const rankOrderSQL = "total_kobo DESC, first_gift_at, leaderboard_key"

// leaderboardQuery ranks the first current rows of name_totals together with the stale names, which it sums from their gifts.
// It shows each name as its first gift spelled it.
const leaderboardQuery = `
WITH named_gifts AS NOT MATERIALIZED (
	SELECT * FROM gifts
	WHERE event_id = @eventID AND ` + isCountedSQL + ` AND leaderboard_key IS NOT NULL AND NOT is_hidden
), stale AS (
	SELECT leaderboard_key FROM stale_names WHERE event_id = @eventID
), hidden AS (
	SELECT leaderboard_key FROM hidden_names WHERE event_id = @eventID
), leaders AS (
	(SELECT leaderboard_key, total_kobo, first_gift_at FROM name_totals
	 WHERE event_id = @eventID AND leaderboard_key NOT IN (TABLE stale UNION ALL TABLE hidden)
	 ORDER BY ` + rankOrderSQL + ` LIMIT @size)
	UNION ALL
	SELECT leaderboard_key, sum(amount_kobo)::bigint, min(succeeded_at) FROM named_gifts
	WHERE leaderboard_key = ANY(ARRAY(TABLE stale EXCEPT TABLE hidden)) GROUP BY leaderboard_key
	ORDER BY ` + rankOrderSQL + ` LIMIT @size
)
SELECT total_kobo, (
	SELECT display_name FROM named_gifts WHERE leaderboard_key = leaders.leaderboard_key ORDER BY succeeded_at LIMIT 1)
FROM leaders ORDER BY ` + rankOrderSQL

// ListLeaders returns the maxCount names that have given the most to eventID. Ties go to the earlier gift.
func ListLeaders(db *gorm.DB, eventID uuid.UUID, maxCount int) ([]Leader, error) {
	var leaders []Leader
	if err := db.Raw(leaderboardQuery, sql.Named("eventID", eventID), sql.Named("size", maxCount)).Scan(&leaders).Error; err != nil {
		return nil, fmt.Errorf("read leaderboard of event %s: %w", eventID, err)
	}
	return leaders, nil
}

// RefreshNameTotals sums the names that concurrent writers left stale and no later gift has refreshed. That also removes an erased name.
func (s *Service) RefreshNameTotals(ctx context.Context) error {
	if err := s.DB.WithContext(ctx).Exec("SELECT refresh_name_totals(event_id) FROM stale_names GROUP BY event_id").Error; err != nil {
		return fmt.Errorf("refresh totals of stale names: %w", err)
	}
	return nil
}
