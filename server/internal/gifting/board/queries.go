package board

import (
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

const (
	// LeaderboardSize is the largest number of entries on a leaderboard.
	LeaderboardSize = 10

	anonymousName = "Anonymous"
	hiddenName    = "A guest"
)

// leaderboardQuery shows each name as its first gift spelled it.
const leaderboardQuery = `
WITH named_gifts AS NOT MATERIALIZED (
	SELECT * FROM gifts
	WHERE event_id = @eventID AND status = 'succeeded' AND leaderboard_key IS NOT NULL AND NOT is_hidden
), leaders AS (
	SELECT leaderboard_key, sum(amount_kobo) AS total_kobo, min(succeeded_at) AS first_gift_at
	FROM named_gifts GROUP BY leaderboard_key
	ORDER BY total_kobo DESC, first_gift_at, leaderboard_key LIMIT @size
)
SELECT total_kobo, (
	SELECT display_name FROM named_gifts WHERE leaderboard_key = leaders.leaderboard_key ORDER BY succeeded_at LIMIT 1)
FROM leaders ORDER BY total_kobo DESC, first_gift_at, leaderboard_key`

type giftTotals struct {
	GiftCount           int
	TotalKobo           int64
	HiddenGiftsChecksum int64
}

type giftRow struct {
	ID          uuid.UUID
	Kind        api.GiftKind
	AmountKobo  int64
	DisplayName *string
	Message     string
	IsHidden    bool
	SucceededAt time.Time
}

type leaderboardRow struct {
	DisplayName string
	TotalKobo   int64
}

// selectGifts selects the gifts that count. The status is a literal so that the partial indexes apply.
func selectGifts(tx *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return tx.Table("gifts").Where("event_id = ? AND status = 'succeeded'", eventID)
}

func readTotals(tx *gorm.DB, eventID uuid.UUID) (giftTotals, error) {
	var totals giftTotals
	err := selectGifts(tx, eventID).Select(`
		count(*) AS gift_count,
		coalesce(sum(amount_kobo), 0) AS total_kobo,
		coalesce(sum(uuid_hash(id)) FILTER (WHERE is_hidden), 0) AS hidden_gifts_checksum`).Scan(&totals).Error
	return totals, err
}

// readGifts returns the gifts of query, newest first.
func readGifts(query *gorm.DB, settings api.BoardSettings) ([]api.BoardGift, error) {
	var rows []giftRow
	err := query.Select("id, kind, amount_kobo, display_name, message, is_hidden, succeeded_at").
		Order("succeeded_at DESC, id DESC").Find(&rows).Error
	return database.MapRows(rows, func(row giftRow) api.BoardGift { return toBoardGift(row, settings) }), err
}

func readLeaderboard(tx *gorm.DB, eventID uuid.UUID, settings api.BoardSettings) ([]api.LeaderboardEntry, error) {
	var rows []leaderboardRow
	err := tx.Raw(leaderboardQuery, sql.Named("eventID", eventID), sql.Named("size", LeaderboardSize)).Scan(&rows).Error
	return database.MapRows(rows, func(row leaderboardRow) api.LeaderboardEntry {
		return api.LeaderboardEntry{DisplayName: row.DisplayName, TotalKobo: toVisibleAmount(row.TotalKobo, settings)}
	}), err
}

func toBoardGift(row giftRow, settings api.BoardSettings) api.BoardGift {
	gift := api.BoardGift{
		ID:         row.ID,
		Kind:       row.Kind,
		AmountKobo: toVisibleAmount(row.AmountKobo, settings),
		ReceivedAt: row.SucceededAt.UTC().Truncate(time.Second),
	}
	switch {
	case row.IsHidden:
		gift.DisplayName, gift.Hidden = hiddenName, true
	case row.DisplayName == nil:
		gift.DisplayName, gift.Message, gift.Anonymous = anonymousName, row.Message, true
	default:
		gift.DisplayName, gift.Message = *row.DisplayName, row.Message
	}
	return gift
}

// toVisibleAmount returns nil while the host hides amounts. Every amount on the board passes through it.
func toVisibleAmount(kobo int64, settings api.BoardSettings) *int64 {
	if settings.HideAmounts {
		return nil
	}
	return &kobo
}
