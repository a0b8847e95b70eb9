package giftbook

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/pledges"
)

// GetTotals sums the gift book of eventID. It reads every gift, which is why a page of the list does not include it.
func (s *Service) GetTotals(ctx context.Context, eventID uuid.UUID) (api.GiftTotals, error) {
	breakdown, err := gifts.GetBreakdown(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return api.GiftTotals{}, err
	}
	pledgeTotals, err := pledges.GetTotals(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return api.GiftTotals{}, err
	}
	paid := breakdown.FilterPaid().Sum()
	return api.GiftTotals{
		PaidCount:     paid.Count,
		PaidKobo:      paid.Kobo,
		RecordedCount: breakdown.FilterRecorded().Sum().Count,
		CashKobo:      breakdown.FilterByMethod(api.GiftMethodCash).Sum().Kobo,
		TransferKobo:  breakdown.FilterByMethod(api.GiftMethodTransfer).Sum().Kobo,
		ChequeKobo:    breakdown.FilterByMethod(api.GiftMethodCheque).Sum().Kobo,
		ItemCount:     breakdown.CountItems(),
		PledgeCount:   pledgeTotals.Count,
		PledgedKobo:   pledgeTotals.BalanceKobo,
	}, nil
}
