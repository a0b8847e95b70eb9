package rounds

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
)

// totalsByRoundID holds the gifts outside rounds under uuid.Nil.
type totalsByRoundID map[uuid.UUID]api.RoundTotal

func (t totalsByRoundID) sumAll() api.RoundTotal {
	var sum api.RoundTotal
	for _, total := range t {
		sum.GiftCount += total.GiftCount
		sum.TotalKobo += total.TotalKobo
		sum.NetKobo += total.NetKobo
	}
	return sum
}

// sumByRound reads the running totals of the gifts, and adds the ledger's fee corrections, refunds and disputes to their net.
func sumByRound(db *gorm.DB, eventID uuid.UUID) (totalsByRoundID, error) {
	var rows []struct {
		api.RoundTotal
		RoundID uuid.UUID
	}
	credits := gifts.SelectCountedTotals(db, eventID).Select("round_id, gift_count, amount_kobo, credited_kobo AS net_kobo")
	adjustments := gifts.SelectCounted(db, eventID).Select("round_id, 0, 0, net_kobo").
		Joins("JOIN (?) AS adjustments USING (payment_id)", wallet.SelectAdjustments(db, eventID))
	err := db.Table("(? UNION ALL ?) AS amounts", credits, adjustments).
		Select("round_id, sum(gift_count) AS gift_count, sum(amount_kobo) AS total_kobo, sum(net_kobo) AS net_kobo").
		Group("round_id").Having("sum(gift_count) > 0").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum rounds of event %s: %w", eventID, err)
	}
	totals := make(totalsByRoundID, len(rows))
	for _, row := range rows {
		totals[row.RoundID] = row.RoundTotal
	}
	return totals, nil
}

// SumGrossByRound returns the gross kobo of each round of eventID that has had gifts. It does not read the ledger.
func SumGrossByRound(db *gorm.DB, eventID uuid.UUID) (map[uuid.UUID]int64, error) {
	var rows []struct {
		RoundID   uuid.UUID
		GrossKobo int64
	}
	err := gifts.SelectCountedTotals(db, eventID).Where("round_id IS NOT NULL").
		Select("round_id, sum(amount_kobo) AS gross_kobo").Group("round_id").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("sum gross of rounds of event %s: %w", eventID, err)
	}
	grossByRoundID := make(map[uuid.UUID]int64, len(rows))
	for _, row := range rows {
		grossByRoundID[row.RoundID] = row.GrossKobo
	}
	return grossByRoundID, nil
}
