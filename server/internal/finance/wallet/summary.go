package wallet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/clock"
)

// Summary is what the Wallet screen shows above the transactions.
type Summary struct {
	Totals
	// UnfundedRefundKobo is the gross of the refunds that the wallet cannot cover yet.
	UnfundedRefundKobo int64
	// Recipient is nil until the host adds a bank account.
	Recipient *Recipient
	// ExpectedSettlementAt is nil when nothing is pending or the usual day has passed.
	ExpectedSettlementAt *time.Time
}

// GetSummary returns an event's balances and bank account.
func (s *Service) GetSummary(ctx context.Context, eventID uuid.UUID) (summary Summary, err error) {
	db := s.DB.WithContext(ctx)
	if summary.Totals, err = GetTotals(db, eventID); err != nil {
		return Summary{}, err
	}
	if summary.Recipient, err = findRecipient(db, eventID); err != nil {
		return Summary{}, err
	}
	err = db.Table("refunds").Select("coalesce(sum(amount_kobo), 0)").
		Where("status = 'awaiting_funds' AND event_id = ?", eventID).Scan(&summary.UnfundedRefundKobo).Error
	if err != nil {
		return Summary{}, err
	}
	if summary.PendingKobo > 0 {
		summary.ExpectedSettlementAt, err = s.estimateSettlementDay(db, eventID)
	}
	return summary, err
}

// estimateSettlementDay is for display only. It knows no public holidays and releases nothing.
func (s *Service) estimateSettlementDay(db *gorm.DB, eventID uuid.UUID) (*time.Time, error) {
	var newestCredit LedgerEntry
	if err := db.Where("event_id = ? AND kind = 'credit'", eventID).Order("sequence DESC").Take(&newestCredit).Error; err != nil {
		return nil, err
	}
	day := findNextWeekday(newestCredit.CreatedAt)
	if day.Before(clock.TruncateToDay(s.Clock.Now())) {
		return nil, nil
	}
	return new(day.UTC()), nil
}

func findNextWeekday(moment time.Time) time.Time {
	day := clock.TruncateToDay(moment).AddDate(0, 0, 1)
	for day.Weekday() == time.Saturday || day.Weekday() == time.Sunday {
		day = day.AddDate(0, 0, 1)
	}
	return day
}
