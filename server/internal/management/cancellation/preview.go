package cancellation

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/sales/tickets"
)

// PreviewCancellation computes what CancelEvent would do now.
func (s *Service) PreviewCancellation(ctx context.Context, event events.Event) (api.CancellationPreview, error) {
	if event.Status == api.EventStatusDraft {
		return api.CancellationPreview{}, nil
	}
	db := s.DB.WithContext(ctx)
	audience, err := countAudience(db, event.ID)
	if err != nil {
		return api.CancellationPreview{}, err
	}
	sales, err := tickets.GetSales(db, event.ID)
	if err != nil {
		return api.CancellationPreview{}, err
	}
	funds, err := sumFunds(db, event.ID)
	return api.CancellationPreview{
		ReachableGuestCount:   audience.ReachableCount,
		UnreachableGuestCount: audience.GuestCount - audience.ReachableCount,
		TicketCount:           sales.Sold,
		TicketRefundKobo:      sales.RevenueKobo,
		WalletDebitKobo:       funds.TicketNetKobo,
		ShortfallKobo:         funds.computeShortfall(),
		GiftKobo:              funds.GiftKobo,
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

type eventFunds struct {
	BalanceKobo int64
	// TicketNetKobo is the ticket money that no refund has debited yet.
	TicketNetKobo int64
	GiftKobo      int64
}

func sumFunds(db *gorm.DB, eventID uuid.UUID) (eventFunds, error) {
	var funds eventFunds
	err := db.Raw(`
		SELECT coalesce(sum(pending_kobo + available_kobo), 0) AS balance_kobo,
		       coalesce(sum(pending_kobo + available_kobo) FILTER (WHERE source = 'ticket'), 0) AS ticket_net_kobo,
		       (SELECT coalesce(sum(amount_kobo), 0) FROM gifts WHERE event_id = ? AND status = 'succeeded') AS gift_kobo
		FROM ledger_entries WHERE event_id = ?`, eventID, eventID).Scan(&funds).Error
	return funds, err
}

func (f eventFunds) computeShortfall() int64 {
	if f.TicketNetKobo == 0 {
		return 0
	}
	return max(f.TicketNetKobo-f.BalanceKobo, 0)
}
