package cancellation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
	"ariya/internal/outreach/announcements"
	"ariya/internal/sales/shop"
	"ariya/internal/sales/tickets"
)

// PreviewCancellation computes what CancelEvent would do now.
func (s *Service) PreviewCancellation(ctx context.Context, event events.Event) (api.CancellationPreview, error) {
	if !event.WasPublished() {
		return api.CancellationPreview{}, nil
	}
	db := s.DB.WithContext(ctx)
	audience, err := countAudience(db, event.ID)
	if err != nil {
		return api.CancellationPreview{}, err
	}
	ticketCount, err := tickets.CountValidTickets(db, event.ID)
	if err != nil {
		return api.CancellationPreview{}, err
	}
	shopTotals, err := shop.GetTotals(db, event.ID)
	if err != nil {
		return api.CancellationPreview{}, err
	}
	refunds, err := s.Orders.PreviewCancellation(db, event.ID)
	if err != nil {
		return api.CancellationPreview{}, err
	}
	giftTotals, err := gifts.GetTotals(db, event.ID)
	return api.CancellationPreview{
		ReachableGuestCount:   audience.ReachableCount,
		UnreachableGuestCount: audience.GuestCount - audience.ReachableCount,
		TicketCount:           ticketCount,
		TicketRefundKobo:      refunds.OnlineKoboByKind[api.PaymentKindTicket],
		ShopOrderCount:        shopTotals.UncollectedCount,
		ShopRefundKobo:        refunds.OnlineKoboByKind[api.PaymentKindShop],
		HandBackKobo:          refunds.HandBackKobo,
		WalletDebitKobo:       refunds.DebitKobo,
		UnfundedDebitKobo:     refunds.UnfundedDebitKobo,
		ShortfallKobo:         refunds.ShortfallKobo,
		GiftKobo:              giftTotals.SumAll().Kobo,
	}, err
}

type audienceCounts struct {
	GuestCount     int
	ReachableCount int
}

func countAudience(db *gorm.DB, eventID uuid.UUID) (audienceCounts, error) {
	var counts audienceCounts
	if err := announcements.SelectPossibleAttendees(db, eventID).Select("count(*)").Scan(&counts.GuestCount).Error; err != nil {
		return counts, err
	}
	err := announcements.SelectCancellationAudience(db, eventID).Select("count(coalesce(phone, email))").Scan(&counts.ReachableCount).Error
	return counts, err
}
