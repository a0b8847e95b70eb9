package handover

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// receivedOffer is an Offer with the rows from which its recipient's view is built.
type receivedOffer struct {
	Offer
	Event  events.Event `gorm:"foreignKey:EventID"`
	Sender auth.User    `gorm:"foreignKey:SenderID"`
}

var newestOfferFirst = database.KeysetOrder[receivedOffer, int64]{
	KeyColumn:    "sequence",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(row receivedOffer) (int64, uuid.UUID) { return row.Sequence, row.ID },
}

// GetHandover returns the host's view of the handover of event.
func (s *Service) GetHandover(ctx context.Context, event events.Event) (api.Handover, error) {
	db := s.DB.WithContext(ctx)
	totals, err := wallet.GetTotals(db, event.ID)
	if err != nil {
		return api.Handover{}, err
	}
	handover := api.Handover{BalanceKobo: totals.BalanceKobo()}
	bankAccount, err := payouts.FindRecipient(db, event.ID)
	if err != nil {
		return api.Handover{}, err
	}
	if bankAccount != nil {
		handover.BankAccount = new(payouts.ToBankAccountResponse(*bankAccount))
	}
	offer, isFound, err := findLatestOffer(db, event.ID)
	if err != nil {
		return api.Handover{}, err
	}
	if isFound && offer.SenderID == event.HostID {
		handover.Offer = &api.SentOffer{
			Name: offer.RecipientName, Phone: offer.Phone, Email: offer.Email, Status: offer.getStatusAt(s.Clock.Now()), ExpiresAt: offer.ExpiresAt.UTC(),
		}
	}
	handover.Refusal, err = extractRefusal(s.checkEvent(db, event))
	return handover, err
}

// ListReceivedOffers returns a page of the caller's open offers, without those of a blocked host or a removed event.
func (s *Service) ListReceivedOffers(ctx context.Context, request database.PageRequest) (api.ReceivedOfferPage, error) {
	db, caller := s.DB.WithContext(ctx), auth.GetCaller(ctx)
	visibleEvent := db.Table("events").Select("1").Where("events.id = event_id AND NOT is_taken_down").Scopes(events.ExcludeBlockedHosts(caller.ID))
	query := selectWithEventAndSender(db, caller).Where("status = 'open' AND expires_at > ? AND EXISTS (?)", s.Clock.Now(), visibleEvent)
	page, err := database.FindPage(query, newestOfferFirst, request)
	return api.ReceivedOfferPage{Items: database.MapRows(page.Rows, s.toOfferResponse), NextCursor: page.NextCursor}, err
}

// GetReceivedOffer returns one of the caller's offers. Once that has ended, it says nothing about the event.
func (s *Service) GetReceivedOffer(ctx context.Context, offerID uuid.UUID) (api.ReceivedOfferState, error) {
	db, caller := s.DB.WithContext(ctx), auth.GetCaller(ctx)
	offer, err := database.TakeRow[receivedOffer](selectWithEventAndSender(db, caller).Where("id = ?", offerID), "handover")
	if err != nil {
		return api.ReceivedOfferState{}, err
	}
	state := api.ReceivedOfferState{EventID: offer.EventID, Status: offer.getStatusAt(s.Clock.Now())}
	if state.Status != api.HandoverStatusOpen {
		return state, nil
	}
	totals, err := wallet.GetTotals(db, offer.EventID)
	if err != nil {
		return api.ReceivedOfferState{}, err
	}
	refusal, err := extractRefusal(s.checkAcceptance(db, offer.Event, caller.ID))
	state.Terms = &api.OfferTerms{Offer: s.toOfferResponse(offer), BalanceKobo: totals.BalanceKobo(), Refusal: refusal}
	return state, err
}

func selectWithEventAndSender(db *gorm.DB, user auth.User) *gorm.DB {
	return selectReceivedOffers(db, user).Model(&receivedOffer{}).Preload("Event").Preload("Sender")
}

func (s *Service) toOfferResponse(offer receivedOffer) api.ReceivedOffer {
	event := s.Events.ToResponse(offer.Event, api.RoleVisitor)
	return api.ReceivedOffer{
		ID: offer.ID, HostName: getSenderName(offer.Sender), ExpiresAt: offer.ExpiresAt.UTC(),
		Title: event.Title, StartAt: event.StartAt, Venue: event.Venue, EventStatus: event.Status,
		ThemeColor: event.ThemeColor, CoverPattern: event.CoverPattern, CoverURL: event.CoverURL,
	}
}

// extractRefusal returns the message of checkError if users may see it, and otherwise checkError itself.
func extractRefusal(checkError error) (*string, error) {
	if refusal, isRefused := errors.AsType[*apperror.Error](checkError); isRefused {
		return &refusal.Message, nil
	}
	return nil, checkError
}
