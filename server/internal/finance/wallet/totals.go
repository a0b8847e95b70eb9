package wallet

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Totals sums an event's ledger: Collected + ToppedUp − Fees − Refunded − PaidOut = Pending + Available.
type Totals struct {
	// CollectedKobo is the gross of every guest's credited payment, refunded or not.
	CollectedKobo int64
	// ToppedUpKobo is the gross that the hosts have paid in.
	ToppedUpKobo    int64
	ProviderFeeKobo int64
	PlatformFeeKobo int64
	// RefundedKobo is the net that refunds and disputes took from the wallet.
	RefundedKobo int64
	// PaidOutKobo counts every payout that has not failed.
	PaidOutKobo   int64
	PendingKobo   int64
	AvailableKobo int64
}

// BalanceKobo returns pending plus available.
func (t Totals) BalanceKobo() int64 { return t.PendingKobo + t.AvailableKobo }

// standardSources are listed even without a payment.
var standardSources = []api.SourceRevenueSource{
	api.SourceRevenueSourceTicket, api.SourceRevenueSourceSpray, api.SourceRevenueSourceContribution, api.SourceRevenueSourceRegistry,
}

// selectTotals selects the running totals of an event, which a trigger keeps equal to its ledger for each kind and source.
func selectTotals(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("ledger_totals").Where("event_id = ?", eventID)
}

// GetTotals reads the totals of an event in one statement. db may be a transaction.
func GetTotals(db *gorm.DB, eventID uuid.UUID) (Totals, error) {
	var totals Totals
	err := SelectTotals(db, eventID).Find(&totals).Error
	return totals, err
}

// SelectTotals selects the Totals of an event.
func SelectTotals(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Raw(`
		SELECT coalesce(sum(gross_kobo) FILTER (WHERE kind = 'credit' AND source <> 'top_up'), 0) AS collected_kobo,
		       coalesce(sum(gross_kobo) FILTER (WHERE kind = 'credit' AND source = 'top_up'), 0) AS topped_up_kobo,
		       coalesce(sum(provider_fee_kobo), 0) AS provider_fee_kobo,
		       coalesce(sum(platform_fee_kobo), 0) AS platform_fee_kobo,
		       coalesce(-sum(pending_kobo + available_kobo)
		           FILTER (WHERE kind IN ('refund', 'refund_reversal', 'dispute', 'dispute_reversal')), 0) AS refunded_kobo,
		       coalesce(-sum(available_kobo) FILTER (WHERE kind IN ('payout', 'payout_reversal')), 0) AS paid_out_kobo,
		       coalesce(sum(pending_kobo), 0) AS pending_kobo,
		       coalesce(sum(available_kobo), 0) AS available_kobo
		FROM ledger_totals WHERE event_id = ?`, eventID)
}

// ListRevenue splits Totals.CollectedKobo by source. The shop is listed only once it has a payment.
func ListRevenue(db *gorm.DB, eventID uuid.UUID) ([]api.SourceRevenue, error) {
	var collected []api.SourceRevenue
	err := selectTotals(db, eventID).Select("source, sum(gross_kobo) AS collected_kobo").
		Where("kind = 'credit' AND source <> 'top_up'").Group("source").Scan(&collected).Error
	if err != nil {
		return nil, fmt.Errorf("sum revenue of event %s: %w", eventID, err)
	}
	revenue := database.MapRows(standardSources, func(source api.SourceRevenueSource) api.SourceRevenue { return api.SourceRevenue{Source: source} })
	for _, row := range collected {
		if index := slices.Index(standardSources, row.Source); index >= 0 {
			revenue[index] = row
		} else {
			revenue = append(revenue, row)
		}
	}
	return revenue, nil
}

// Overdraft describes a wallet whose pending plus available balance is negative.
type Overdraft struct {
	EventTitle string
	DebtKobo   int64
}

// FindOverdraft returns one overdrawn wallet among the events of hostID, if there is one.
func FindOverdraft(db *gorm.DB, hostID uuid.UUID) (overdraft Overdraft, isFound bool, err error) {
	result := db.Raw(`
		SELECT events.title AS event_title, -sum(pending_kobo + available_kobo) AS debt_kobo
		FROM events JOIN ledger_totals ON ledger_totals.event_id = events.id
		WHERE events.host_id = ?
		GROUP BY events.id HAVING sum(pending_kobo + available_kobo) < 0 LIMIT 1`, hostID).Scan(&overdraft)
	return overdraft, result.RowsAffected == 1, result.Error
}

// SelectNetByPayment selects payment_id and net_kobo: what each payment of an event has left in the
// wallet after fees, fee corrections, refunds and disputes.
func SelectNetByPayment(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&LedgerEntry{}).Select("payment_id, sum(pending_kobo + available_kobo)::bigint AS net_kobo").
		Where("event_id = ? AND kind <> 'settlement'", eventID).Group("payment_id")
}

// SelectAdjustments selects payment_id and net_kobo of each entry that changed a payment's net after its credit.
func SelectAdjustments(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&LedgerEntry{}).Select("payment_id, pending_kobo + available_kobo AS net_kobo").
		Where("event_id = ? AND kind IN ('fee_correction', 'refund', 'refund_reversal', 'dispute', 'dispute_reversal')", eventID)
}
