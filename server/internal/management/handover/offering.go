package handover

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/quota"
	"ariya/internal/platform/text"
)

const (
	offerLifetime = 7 * 24 * time.Hour
	// maxDailyOffersPerHost keeps a host from using offers to message strangers.
	maxDailyOffersPerHost = 20
)

// OfferEvent offers eventID, which the caller hosts, to the contact in input.
func (s *Service) OfferEvent(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.HandoverInput) error {
	sender := auth.GetCaller(ctx)
	destination, err := s.parseDestination(sender, input)
	if err != nil {
		return err
	}
	if err := s.Auth.RequireFreshCode(ctx); err != nil {
		return err
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		offerID, isReplay, err := idempotency.ClaimKey(tx, idempotency.NewRequest("handover:"+eventID.String(), key, input))
		if err != nil {
			return err
		}
		if isReplay {
			return nil
		}
		return s.openOffer(tx, Offer{
			ID: offerID, EventID: eventID, SenderID: sender.ID,
			Phone: text.ToOptional(destination.Phone), Email: text.ToOptional(destination.Email), RecipientName: text.CleanLine(text.FromOptional(input.Name)),
			Status: api.HandoverStatusOpen, ExpiresAt: s.Clock.Now().Add(offerLifetime),
		})
	})
}

func (s *Service) parseDestination(sender auth.User, input api.HandoverInput) (contact.Contact, error) {
	destination, err := contact.Parse(input.Phone, input.Email)
	switch {
	case err != nil:
		return destination, err
	case destination.String() == text.FromOptional(sender.Phone):
		return destination, apperror.InvalidField("phone", "That’s your own number. Enter the new host’s.")
	case destination.String() == text.FromOptional(sender.Email):
		return destination, apperror.InvalidField("email", "That’s your own address. Enter the new host’s.")
	case destination.Phone != "":
		// A number that receives no SMS gets neither the offer nor a sign-in code.
		return destination, s.Notify.CheckSMSRecipient(destination.Phone)
	default:
		return destination, nil
	}
}

// openOffer does nothing when the same contact already has the event's open offer.
func (s *Service) openOffer(tx *gorm.DB, offer Offer) error {
	event, latest, err := s.lockLatestOffer(tx, offer.EventID, offer.SenderID)
	if err != nil {
		return err
	}
	if latest.getStatusAt(s.Clock.Now()) == api.HandoverStatusOpen {
		if latest.getContact() == offer.getContact() {
			return nil
		}
		return apperror.Conflict("handover_pending", "You’ve already offered this event to "+latest.getContact()+". Cancel that request first.")
	}
	if err := s.checkEvent(tx, event); err != nil {
		return err
	}
	if latest.Status == api.HandoverStatusOpen {
		if err := s.closeOffer(tx, latest, api.HandoverStatusExpired); err != nil {
			return err
		}
	}
	return s.insertOffer(tx, event, offer)
}

// lockLatestOffer locks an event that hostID must still host, and its newest offer. That is the zero Offer when it has none.
func (s *Service) lockLatestOffer(tx *gorm.DB, eventID, hostID uuid.UUID) (events.Event, Offer, error) {
	event, err := s.Events.LockEvent(tx, eventID)
	if err != nil {
		return events.Event{}, Offer{}, err
	}
	if err := event.CheckHost(hostID); err != nil {
		return events.Event{}, Offer{}, err
	}
	offer, _, err := findLatestOffer(tx.Clauses(database.ForUpdate), eventID)
	return event, offer, err
}

func (s *Service) insertOffer(tx *gorm.DB, event events.Event, offer Offer) error {
	dailyOffers := quota.Quota{
		Key: "handover-offers:" + offer.SenderID.String(), WindowStart: clock.TruncateToDay(s.Clock.Now()), Limit: maxDailyOffersPerHost,
		ExceededError: apperror.RateLimited(fmt.Sprintf("You can send %d handover requests a day. Please continue tomorrow.", maxDailyOffersPerHost)),
	}
	if err := dailyOffers.Consume(tx, 1); err != nil {
		return err
	}
	if err := tx.Create(&offer).Error; err != nil {
		return fmt.Errorf("create offer of event %s: %w", event.ID, err)
	}
	if err := s.recordStatus(tx, offer, api.HandoverStatusOpen); err != nil {
		return err
	}
	return s.notifyOffered(tx, event, offer)
}

// checkEvent returns a conflict, written for the host, unless event can be handed over now.
func (s *Service) checkEvent(db *gorm.DB, event events.Event) error {
	if event.IsTakenDown {
		return apperror.Conflict("event_removed", "Ariya has removed this event. Contact support to find out more.")
	}
	return s.Payouts.CheckHandover(db, event)
}
