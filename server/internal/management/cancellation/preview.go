package cancellation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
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
	refunds, err := tickets.PreviewEventRefunds(db, event.ID)
	if err != nil {
		return api.CancellationPreview{}, err
	}
	giftTotals, err := gifts.GetTotals(db, event.ID)
	return api.CancellationPreview{
		ReachableGuestCount:   audience.ReachableCount,
		UnreachableGuestCount: audience.GuestCount - audience.ReachableCount,
		TicketCount:           refunds.TicketCount,
		TicketRefundKobo:      refunds.RefundKobo,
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
	err := guests.SelectGuests(db, eventID).Where("rsvp IN ('invited', 'accepted', 'pending_request')").
		Select("count(*) AS guest_count, count(coalesce(phone, email)) AS reachable_count").Scan(&counts).Error
	return counts, err
}
