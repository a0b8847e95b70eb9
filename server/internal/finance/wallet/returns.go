package wallet

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// signedGrossKoboSQL is LedgerEntry.SignedGrossKobo as an expression.
const signedGrossKoboSQL = "CASE WHEN kind IN ('refund', 'dispute', 'payout') THEN -gross_kobo ELSE gross_kobo END"

// Returns is what refunds and disputes have taken back. RefundKobo + DisputeKobo = Totals.RefundedKobo.
type Returns struct {
	RefundKobo  int64
	DisputeKobo int64
	// CollectedKobo is their part of Totals.CollectedKobo, and so includes the fees.
	CollectedKobo int64
}

// GetReturns sums the refunds and disputes of an event, less their reversals.
func GetReturns(db *gorm.DB, eventID uuid.UUID) (Returns, error) {
	var returns Returns
	err := db.Raw(`
		SELECT coalesce(-sum(pending_kobo + available_kobo) FILTER (WHERE kind IN ('refund', 'refund_reversal')), 0) AS refund_kobo,
		       coalesce(-sum(pending_kobo + available_kobo) FILTER (WHERE kind IN ('dispute', 'dispute_reversal')), 0) AS dispute_kobo,
		       coalesce(-sum(`+signedGrossKoboSQL+`) FILTER (WHERE source <> 'top_up'), 0) AS collected_kobo
		FROM ledger_totals WHERE event_id = ? AND kind IN ('refund', 'refund_reversal', 'dispute', 'dispute_reversal')`, eventID).Scan(&returns).Error
	return returns, err
}

// SumRemainingGross returns the gross of the payments of source that no refund or dispute has debited.
func SumRemainingGross(db *gorm.DB, eventID uuid.UUID, source Source) (int64, error) {
	var grossKobo int64
	err := selectTotals(db, eventID).Select("coalesce(sum("+signedGrossKoboSQL+"), 0)").
		Where("source = ?", source).Scan(&grossKobo).Error
	return grossKobo, err
}
