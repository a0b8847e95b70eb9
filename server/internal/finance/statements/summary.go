package statements

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
)

// Summary is what the Wallet screen shows above the transactions.
type Summary struct {
	wallet.Totals
	payments.Obligations
	Revenue []api.SourceRevenue
	// ShortfallKobo is what a top-up would add.
	ShortfallKobo int64
	CanClose      bool
	GiftStyle     api.GiftStyle
	// Recipient is nil until the host adds a bank account.
	Recipient *payouts.Recipient
	// ExpectedSettlementAt is nil when nothing is pending or the usual day has passed.
	ExpectedSettlementAt *time.Time
}

// GetSummary returns an event's balances, debts and bank account.
func (s *Service) GetSummary(ctx context.Context, event events.Event) (summary Summary, err error) {
	db := s.DB.WithContext(ctx)
	if summary.Totals, err = wallet.GetTotals(db, event.ID); err != nil {
		return Summary{}, err
	}
	if summary.Revenue, err = wallet.ListRevenue(db, event.ID); err != nil {
		return Summary{}, err
	}
	if summary.Recipient, err = payouts.FindRecipient(db, event.ID); err != nil {
		return Summary{}, err
	}
	if summary.Obligations, err = payments.GetObligations(db, event.ID); err != nil {
		return Summary{}, err
	}
	if summary.GiftStyle, err = s.Payments.ReadGiftStyle(db, event); err != nil {
		return Summary{}, err
	}
	preview, err := payments.PreviewRefunds(db, event.ID, summary.Totals, nil)
	if err != nil {
		return Summary{}, err
	}
	closingError := s.Payouts.CheckClosable(db, event, summary.Totals)
	if closingError != nil && !apperror.HasKind(closingError, apperror.KindConflict) {
		return Summary{}, closingError
	}
	summary.ShortfallKobo, summary.CanClose = preview.ShortfallKobo, closingError == nil
	if summary.PendingKobo > 0 {
		summary.ExpectedSettlementAt, err = s.estimateSettlementDay(db, event.ID)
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
