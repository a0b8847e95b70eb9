package giftbook

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/registry"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// RecordGift records a gift that was given directly. Only a repeated key makes two equal requests one gift.
func (s *Service) RecordGift(ctx context.Context, access events.Access, key *uuid.UUID, input api.RecordedGiftInput) (Entry, error) {
	if err := access.Event.CheckAction(api.EventActionRecordGifts); err != nil {
		return Entry{}, err
	}
	if err := validateMethodFields(input); err != nil {
		return Entry{}, err
	}
	loadEntry := func(tx *gorm.DB, giftID uuid.UUID) (Entry, error) { return getEntry(tx, access.Event.ID, giftID) }
	createEntry := func(tx *gorm.DB, giftID uuid.UUID) (Entry, error) {
		if err := s.insertGift(tx, newRecordedGift(giftID, access, input)); err != nil {
			return Entry{}, err
		}
		return loadEntry(tx, giftID)
	}
	request := idempotency.NewRequest("recorded-gifts:"+access.Event.ID.String(), key, input)
	request.CanExpire = false // A repetition would count the gift twice.
	return idempotency.RunOnce(ctx, s.DB, request, createEntry, loadEntry)
}

// VoidGift stops a recorded gift from counting, and returns it.
func (s *Service) VoidGift(ctx context.Context, access events.Access, giftID uuid.UUID, reason string) (Entry, error) {
	db := s.DB.WithContext(ctx)
	if err := s.Gifts.VoidRecorded(db, access.Event.ID, giftID, access.User.ID, reason); err != nil {
		return Entry{}, err
	}
	return getEntry(db, access.Event.ID, giftID)
}

func validateMethodFields(input api.RecordedGiftInput) error {
	isItem := input.Method == api.RecordedGiftMethodItem
	switch {
	case isItem && input.AmountKobo != nil:
		return apperror.InvalidField("amountKobo", "An item has no amount. Put its value in the note.")
	case isItem && input.PledgeID != nil:
		return apperror.InvalidField("method", "A pledge is paid with money, not with an item.")
	case !isItem && input.AmountKobo == nil:
		return apperror.InvalidField("amountKobo", "The amount is required.")
	case !isItem && (input.Description != nil || input.Quantity != nil):
		return apperror.InvalidField("method", "Only an item has a description and a quantity.")
	default:
		return nil
	}
}

func newRecordedGift(giftID uuid.UUID, access events.Access, input api.RecordedGiftInput) gifts.Gift {
	gift := gifts.Gift{
		ID:         giftID,
		EventID:    access.Event.ID,
		Kind:       api.GiftKind(optional.GetOr(input.Kind, api.RecordedGiftKindGeneral)),
		FundID:     input.FundID,
		GuestID:    input.GuestID,
		PledgeID:   input.PledgeID,
		Method:     api.GiftMethod(input.Method),
		AmountKobo: optional.GetOr(input.AmountKobo, 0),
		Giver:      gifts.Giver{DisplayName: gifts.ParseRecordedName(text.FromOptional(input.DisplayName))},
		Record:     gifts.Record{Note: text.CleanLine(text.FromOptional(input.Note)), RecordedBy: &access.User.ID},
	}
	if gifts.IsAnonymousLabel(text.FromOptional(input.DisplayName)) {
		gift.GuestID = nil
	}
	if input.Method == api.RecordedGiftMethodItem {
		gift.ItemDescription, gift.ItemQuantity = text.CleanLine(text.FromOptional(input.Description)), optional.GetOr(input.Quantity, 1)
	}
	return gift
}

// insertGift looks up each id of gift within its event, and stores it.
func (s *Service) insertGift(tx *gorm.DB, gift gifts.Gift) error {
	if gift.GuestID != nil {
		if err := applyGuest(tx, &gift); err != nil {
			return err
		}
	}
	if gift.PledgeID != nil {
		if err := s.ApplyPledge(tx, &gift); err != nil {
			return err
		}
	}
	if gift.FundID != nil {
		if err := applyFund(tx, &gift); err != nil {
			return err
		}
	}
	return s.Gifts.InsertRecorded(tx, gift)
}

// applyGuest accepts a guest who was removed or reissued after the form suggested them.
func applyGuest(tx *gorm.DB, gift *gifts.Gift) error {
	guest, err := guests.LockCurrentVersion(tx, gift.EventID, *gift.GuestID)
	if err != nil {
		return err
	}
	gift.GuestID, gift.DisplayName = &guest.ID, cmp.Or(gift.DisplayName, &guest.Name)
	return nil
}

// applyFund accepts an archived fund, because envelopes are counted after an appeal has closed.
func applyFund(tx *gorm.DB, gift *gifts.Gift) error {
	gift.Kind = api.GiftKindContribution
	_, err := database.TakeRow[registry.Fund](tx.Clauses(database.ForKeyShare).Where("id = ? AND event_id = ?", gift.FundID, gift.EventID), "fund")
	return err
}
