package handover

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

const offersPerSweep = 200

// CancelOffer ends the open offer of eventID, which the caller hosts. It does nothing when there is none.
func (s *Service) CancelOffer(ctx context.Context, eventID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, offer, err := s.lockLatestOffer(tx, eventID, auth.GetCaller(ctx).ID)
		if err != nil {
			return err
		}
		if offer.getStatusAt(s.Clock.Now()) != api.HandoverStatusOpen {
			return nil
		}
		if err := s.closeOffer(tx, offer, api.HandoverStatusCancelled); err != nil {
			return err
		}
		return s.notifyCancelled(tx, event, offer)
	})
}

// DeclineOffer ends an offer that the caller received. It does nothing when that has already ended unaccepted.
func (s *Service) DeclineOffer(ctx context.Context, received Offer) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, offer, err := s.lockOffer(tx, received)
		if err != nil {
			return err
		}
		if offer.Status == api.HandoverStatusAccepted {
			return newClosedError(offer.Status)
		}
		if offer.getStatusAt(s.Clock.Now()) != api.HandoverStatusOpen {
			return nil
		}
		if err := s.closeOffer(tx, offer, api.HandoverStatusDeclined); err != nil {
			return err
		}
		return s.notifyDeclined(tx, event, offer)
	})
}

// ExpireOffers stores the expiry that Offer.getStatusAt applies on read, and tells each sender.
func (s *Service) ExpireOffers(ctx context.Context) error {
	var dueOffers []Offer
	err := s.DB.WithContext(ctx).Where("status = 'open' AND expires_at <= ?", s.Clock.Now()).Limit(offersPerSweep).Find(&dueOffers).Error
	for _, due := range dueOffers {
		err = errors.Join(err, s.expireOffer(ctx, due))
	}
	return err
}

func (s *Service) expireOffer(ctx context.Context, due Offer) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, offer, err := s.lockOffer(tx, due)
		if err != nil {
			return err
		}
		if offer.Status != api.HandoverStatusOpen {
			return nil
		}
		if err := s.closeOffer(tx, offer, api.HandoverStatusExpired); err != nil {
			return err
		}
		return s.notifyExpired(tx, event)
	})
}

// lockOffer locks the event of offer and then offer, and returns both as they are now.
func (s *Service) lockOffer(tx *gorm.DB, offer Offer) (events.Event, Offer, error) {
	event, err := s.Events.LockEvent(tx, offer.EventID)
	if err != nil {
		return events.Event{}, Offer{}, err
	}
	current, err := database.TakeRow[Offer](tx.Clauses(database.ForUpdate).Where("id = ?", offer.ID), "handover")
	return event, current, err
}
