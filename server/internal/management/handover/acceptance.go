package handover

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/transferaccounts"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// AcceptOffer makes the caller the host of eventID. Repeating it returns the event and needs no fresh code.
func (s *Service) AcceptOffer(ctx context.Context, eventID uuid.UUID) (event events.Event, err error) {
	caller := auth.GetCaller(ctx)
	received, isFound, err := findLatestOffer(selectReceivedOffers(s.DB.WithContext(ctx), caller), eventID)
	if err != nil {
		return events.Event{}, err
	}
	if !isFound {
		return events.Event{}, apperror.NotFound("handover")
	}
	switch status := received.getStatusAt(s.Clock.Now()); status {
	case api.HandoverStatusOpen:
		if err := s.Auth.RequireFreshCode(ctx); err != nil {
			return events.Event{}, err
		}
	case api.HandoverStatusDeclined, api.HandoverStatusCancelled, api.HandoverStatusExpired:
		return events.Event{}, newClosedError(status)
	case api.HandoverStatusAccepted:
	}
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		event, err = s.lockAndAccept(tx, received, caller.ID)
		return err
	})
	return event, err
}

// lockAndAccept locks both users first. Deleting either account, or replacing the offer's contact, has ended the offer by then or waits.
func (s *Service) lockAndAccept(tx *gorm.DB, received Offer, recipientID uuid.UUID) (events.Event, error) {
	usersByID, err := auth.LockUsers(tx, received.SenderID, recipientID)
	if err != nil {
		return events.Event{}, err
	}
	if err := transferaccounts.LockHostLimits(tx, received.SenderID, recipientID); err != nil {
		return events.Event{}, err
	}
	event, offer, err := s.lockOffer(tx, received)
	if err != nil {
		return events.Event{}, err
	}
	if event.HostID == recipientID {
		return event, nil
	}
	if status := offer.getStatusAt(s.Clock.Now()); status != api.HandoverStatusOpen {
		return events.Event{}, newClosedError(status)
	}
	// An erasure sets ExpiresAt by the clock of its own instance, which can be ahead of this one.
	if offer.getContact() == "" {
		return events.Event{}, newClosedError(api.HandoverStatusExpired)
	}
	return s.transferEvent(tx, event, offer, usersByID[offer.SenderID], usersByID[recipientID])
}

func (s *Service) transferEvent(tx *gorm.DB, event events.Event, offer Offer, sender, recipient auth.User) (events.Event, error) {
	if err := payments.LockRefunds(tx, event.ID); err != nil {
		return events.Event{}, err
	}
	if err := wallet.Lock(tx, event.ID); err != nil {
		return events.Event{}, err
	}
	if err := s.checkAcceptance(tx, event, recipient.ID); err != nil {
		return events.Event{}, err
	}
	if err := payouts.RemoveBankAccount(tx, event.ID); err != nil {
		return events.Event{}, err
	}
	event, err := s.Events.ChangeHost(tx, event, sender, recipient)
	if err != nil {
		return events.Event{}, err
	}
	if err := s.closeOffer(tx, offer, api.HandoverStatusAccepted); err != nil {
		return events.Event{}, err
	}
	return event, s.notifyAccepted(tx, event, sender, recipient)
}

// checkAcceptance is checkEvent for the recipient, who must not read about the host's other events.
func (s *Service) checkAcceptance(db *gorm.DB, event events.Event, recipientID uuid.UUID) error {
	err := s.checkEvent(db, event)
	if refusal, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		return apperror.Conflict(refusal.Code, "The host has something to settle first, such as a withdrawal or a refund. Ask them, and try again.")
	}
	if err != nil {
		return err
	}
	return transferaccounts.CheckHandover(db, event.ID, recipientID)
}
