package statements

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/clock"
)

// Summary is what the Wallet screen shows above the transactions.
type Summary struct {
	wallet.Totals
	// UnfundedRefundKobo is the gross of the refunds that the wallet cannot cover yet.
	UnfundedRefundKobo int64
	// Recipient is nil until the host adds a bank account.
	Recipient *payouts.Recipient
	// ExpectedSettlementAt is nil when nothing is pending or the usual day has passed.
	ExpectedSettlementAt *time.Time
}

// GetSummary returns an event's balances and bank account.
func (s *Service) GetSummary(ctx context.Context, eventID uuid.UUID) (summary Summary, err error) {
	db := s.DB.WithContext(ctx)
	if summary.Totals, err = wallet.GetTotals(db, eventID); err != nil {
		return Summary{}, err
	}
	if summary.Recipient, err = payouts.FindRecipient(db, eventID); err != nil {
		return Summary{}, err
	}
	if summary.UnfundedRefundKobo, err = payments.SumUnfundedRefunds(db, eventID); err != nil {
		return Summary{}, err
	}
	if summary.PendingKobo > 0 {
		summary.ExpectedSettlementAt, err = s.estimateSettlementDay(db, eventID)
	}
	return summary, err
}

// estimateSettlementDay is for display only. It knows no public holidays and releases nothing.
func (s *Service) estimateSettlementDay(db *gorm.DB, eventID uuid.UUID) (*time.Time, error) {
	var newestCredit wallet.LedgerEntry
	if err := db.Where("event_id = ? AND kind = 'credit'", eventID).Order("sequence DESC").Take(&newestCredit).Error; err != nil {
		return nil, err
	}
	day := findNextWeekday(newestCredit.CreatedAt)
	if day.Before(clock.TruncateToDay(s.Clock.Now())) {
		return nil, nil
	}
	return new(day.UTC()), nil
}

func findNextWeekday(timestamp time.Time) time.Time {
	day := clock.TruncateToDay(timestamp).AddDate(0, 0, 1)
	for day.Weekday() == time.Saturday || day.Weekday() == time.Sunday {
		day = day.AddDate(0, 0, 1)
	}
	return day
}
