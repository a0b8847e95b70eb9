package wallet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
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

// SourceTotal is one source's part of Totals.CollectedKobo.
type SourceTotal struct {
	Source        Source
	PaymentCount  int64
	CollectedKobo int64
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

// GetTotalsBySource splits what an event collected by source. A source without payments is absent.
func GetTotalsBySource(db *gorm.DB, eventID uuid.UUID) (map[Source]SourceTotal, error) {
	var rows []SourceTotal
	err := selectTotals(db, eventID).Select("source, sum(entry_count) AS payment_count, sum(gross_kobo) AS collected_kobo").
		Where("kind = 'credit' AND source <> 'top_up'").Group("source").Scan(&rows).Error
	totals := make(map[Source]SourceTotal, len(rows))
	for _, row := range rows {
		totals[row.Source] = row
	}
	return totals, err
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
