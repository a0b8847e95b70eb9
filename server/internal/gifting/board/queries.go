package board

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/transferaccounts"
	"ariya/internal/platform/database"
)

const (
	// LeaderboardSize is the largest number of entries on a leaderboard.
	LeaderboardSize = 10

	anonymousName = "Anonymous"
	hiddenName    = "A guest"
)

const giftColumnsSQL = "id, kind, method, amount_kobo, message, succeeded_at, " +
	transferaccounts.PublicNameSQL + " AS display_name, " + gifts.IsHiddenSQL + " AS is_hidden"

type giftRow struct {
	ID          uuid.UUID
	Kind        api.GiftKind
	Method      api.GiftMethod
	AmountKobo  int64
	DisplayName *string
	Message     string
	IsHidden    bool
	SucceededAt time.Time
}

// ReadGifts returns the gifts of query, newest first, with only the name, message and amount that the hall may see.
func ReadGifts(query *gorm.DB, settings api.BoardSettings) ([]api.BoardGift, error) {
	var rows []giftRow
	err := query.Select(giftColumnsSQL).Order("succeeded_at DESC, id DESC").Find(&rows).Error
	return database.MapRows(rows, func(row giftRow) api.BoardGift { return toBoardGift(row, settings) }), err
}

func readLeaderboard(tx *gorm.DB, state boardState) ([]api.LeaderboardEntry, error) {
	if state.isHidingSenders {
		return []api.LeaderboardEntry{}, nil
	}
	rows, err := gifts.ListLeaders(tx, state.event.ID, LeaderboardSize)
	return database.MapRows(rows, func(row gifts.Leader) api.LeaderboardEntry {
		return api.LeaderboardEntry{
			DisplayName: row.DisplayName, Honorific: findHonorific(row.DisplayName), TotalKobo: ToVisibleAmount(row.TotalKobo, state.Settings),
		}
	}), err
}

func toBoardGift(row giftRow, settings api.BoardSettings) api.BoardGift {
	gift := api.BoardGift{
		ID:         row.ID,
		Kind:       row.Kind,
		Method:     row.Method,
		AmountKobo: ToVisibleAmount(row.AmountKobo, settings),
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

// ToVisibleAmount returns nil while the host hides amounts. Every amount on the board passes through it.
func ToVisibleAmount(kobo int64, settings api.BoardSettings) *int64 {
	if settings.HideAmounts {
		return nil
	}
	return &kobo
}
