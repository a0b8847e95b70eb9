package pledges

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// PledgedKoboSQL is an expression on a row of funds: the sum of the balances of its pledges.
const PledgedKoboSQL = "(SELECT coalesce(sum(" + balanceKoboSQL + "), 0) FROM pledges WHERE pledges.fund_id = funds.id)"

// Totals sums an event's pledges. BalanceKobo is what is still pledged.
type Totals struct {
	api.PledgeTotals
	// BalanceKoboByFundID holds the pledges without a fund under uuid.Nil.
	BalanceKoboByFundID map[uuid.UUID]int64
}

// GetTotals sums the pledges of eventID. db may be a transaction.
func GetTotals(db *gorm.DB, eventID uuid.UUID) (Totals, error) {
	var rows []struct {
		api.PledgeTotals
		FundID uuid.NullUUID
	}
	// MATERIALIZED keeps each aggregate from summing the gifts again.
	err := db.Raw(`
		WITH balances AS MATERIALIZED (?)
		SELECT fund_id, count(*) AS count, count(*) FILTER (WHERE balance_kobo > 0) AS open_count,
		       sum(amount_kobo) AS amount_kobo, sum(paid_kobo) AS paid_kobo, sum(balance_kobo) AS balance_kobo
		FROM balances GROUP BY fund_id`, selectPledges(db).Where("event_id = ?", eventID)).Scan(&rows).Error
	if err != nil {
		return Totals{}, fmt.Errorf("sum pledges of event %s: %w", eventID, err)
	}
	totals := Totals{BalanceKoboByFundID: make(map[uuid.UUID]int64, len(rows))}
	for _, row := range rows {
		totals.Count += row.Count
		totals.OpenCount += row.OpenCount
		totals.AmountKobo += row.AmountKobo
		totals.PaidKobo += row.PaidKobo
		totals.BalanceKobo += row.BalanceKobo
		totals.BalanceKoboByFundID[row.FundID.UUID] = row.BalanceKobo
	}
	return totals, nil
}
