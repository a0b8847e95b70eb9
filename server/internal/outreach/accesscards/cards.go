package accesscards

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const (
	cardLinkPurpose = "access-cards"
	maxCardCount    = 5000
	// cardsPerPart bounds the size of one print page, which a phone's browser has to lay out.
	cardsPerPart = 1000
	cardOrder    = "card_number NULLS FIRST, search_name, id"
)

type cardBatch struct {
	ID       uuid.UUID
	EventID  uuid.UUID
	GuestIDs []uuid.UUID `gorm:"column:guest_ids;serializer:json"`
}

// CardPart is the share of a print link's cards that one page shows.
type CardPart struct {
	Event     events.Event
	Guests    []guests.Guest
	PartCount int
}

// PrintCards returns the signed link of the page that prints the cards that input selects. It changes no reply.
func (s *Service) PrintCards(ctx context.Context, event events.Event, key uuid.UUID, input api.AccessCardInput) (api.AccessCardLink, error) {
	if input.GuestIds != nil && input.NumberedCount != nil {
		return api.AccessCardLink{}, apperror.Invalid("Choose either guests or numbered cards.")
	}
	if err := event.CheckAction(api.EventActionInvite); err != nil {
		return api.AccessCardLink{}, err
	}
	request := idempotency.NewRequest("access-cards:"+event.ID.String(), &key, input)
	batch, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, batchID uuid.UUID) (cardBatch, error) {
		guestIDs, err := s.issueCards(tx, event, input)
		return cardBatch{ID: batchID, EventID: event.ID, GuestIDs: guestIDs}, err
	})
	if err != nil {
		return api.AccessCardLink{}, err
	}
	token, err := s.Auth.SignLink(cardLinkPurpose, batch.ID.String())
	return api.AccessCardLink{ID: batch.ID, URL: s.PublicURL + "/cards/" + token, CardCount: len(batch.GuestIDs)}, err
}

// GetCardPart returns part partNumber, from 1, of a print link. It leaves out passes revoked since.
func (s *Service) GetCardPart(ctx context.Context, token string, partNumber int) (CardPart, error) {
	batchID, err := s.Auth.VerifyLink(cardLinkPurpose, token)
	if err != nil {
		return CardPart{}, err
	}
	db := s.DB.WithContext(ctx)
	batch, err := database.TakeRow[cardBatch](db.Where("id = ?", batchID), "page")
	if err != nil {
		return CardPart{}, err
	}
	guestIDsByPart := slices.Collect(slices.Chunk(batch.GuestIDs, cardsPerPart))
	if partNumber < 1 || partNumber > len(guestIDsByPart) {
		return CardPart{}, apperror.NotFound("page")
	}
	part := CardPart{PartCount: len(guestIDsByPart)}
	if part.Event, err = s.Events.GetEvent(db, batch.EventID); err != nil {
		return CardPart{}, err
	}
	if err := part.Event.CheckAction(api.EventActionInvite); err != nil {
		return CardPart{}, err
	}
	err = selectCardHolders(db, batch.EventID).Scopes(guests.FilterByIDs(guestIDsByPart[partNumber-1])).Find(&part.Guests).Error
	return part, err
}

// issueCards returns the ids of the guests who get a card, in print order.
func (s *Service) issueCards(tx *gorm.DB, event events.Event, input api.AccessCardInput) ([]uuid.UUID, error) {
	if input.NumberedCount == nil {
		return findCardHolders(tx, event, input)
	}
	list, err := s.Guests.LockList(tx, event.ID)
	if err != nil {
		return nil, err
	}
	cards, err := list.CreateNumberedCards(*input.NumberedCount, optional.GetOr(input.PartySize, 1))
	return guests.CollectIDs(cards), err
}

// findCardHolders includes a numbered card only when input selects it by id, group or table.
func findCardHolders(tx *gorm.DB, event events.Event, input api.AccessCardInput) ([]uuid.UUID, error) {
	segment := guests.Segment{GroupName: input.GroupName, TableLabel: input.TableLabel, SubEventID: input.SubEventID}
	query := selectCardHolders(tx, event.ID).Scopes(guests.FilterBySegment(event, segment))
	if input.GuestIds != nil {
		if err := guests.CheckSelection(tx, event.ID, *input.GuestIds); err != nil {
			return nil, err
		}
		query = query.Scopes(guests.FilterByIDs(*input.GuestIds))
	} else if segment.GroupName == nil && segment.TableLabel == nil {
		query = query.Where("card_number IS NULL")
	}
	var holderIDs []uuid.UUID
	switch err := query.Limit(maxCardCount+1).Pluck("id", &holderIDs).Error; {
	case err != nil:
		return nil, fmt.Errorf("find card holders of event %s: %w", event.ID, err)
	case len(holderIDs) == 0:
		return nil, apperror.Conflict("no_cards", "There are no cards to print. Only guests who have accepted or haven’t replied get one.")
	case len(holderIDs) > maxCardCount:
		return nil, apperror.Conflict("too_many_cards",
			"You can print "+text.FormatCount(maxCardCount)+" cards at a time. Choose a group, or select the guests to print.")
	default:
		return holderIDs, nil
	}
}

func selectCardHolders(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return guests.SelectGuests(db, eventID).Where(guests.NeedsSeatSQL).Order(cardOrder)
}
