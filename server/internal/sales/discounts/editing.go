package discounts

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/slug"
	"ariya/internal/sales/stock"
)

const (
	maxCodeCount  = 500
	maxExpiryYear = 2100
	tokenLength   = 16
)

// CreateCode adds a code to an event.
func (s *Service) CreateCode(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.DiscountCodeInput) (Code, error) {
	request := idempotency.NewRequest("discount-codes:"+eventID.String(), key, input)
	code, err := idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, codeID uuid.UUID) (Code, error) {
		if err := s.checkCodeLimit(tx, eventID); err != nil {
			return Code{}, err
		}
		blank := Code{ID: codeID, EventID: eventID, Token: slug.Generate(tokenLength), CreatedAt: s.Clock.Now()}
		code, err := s.applyChanges(tx, blank, api.DiscountCodeChanges{
			Code: &input.Code, PercentOff: input.PercentOff, AmountOffKobo: input.AmountOffKobo, ExpiresAt: input.ExpiresAt,
			TierIds: new(optional.GetOr(input.TierIds, []uuid.UUID{})),
		})
		if err != nil {
			return Code{}, err
		}
		return code, stock.Create(tx, codeID, eventID, api.TopicTickets, optional.GetOr(input.MaxUses, unlimitedUseCount))
	})
	if err != nil {
		return Code{}, describeDuplicate(err)
	}
	return getCode(s.DB.WithContext(ctx), eventID, code.ID)
}

// checkCodeLimit locks the event, and refuses when it already has maxCodeCount codes.
func (s *Service) checkCodeLimit(tx *gorm.DB, eventID uuid.UUID) error {
	if _, err := s.Events.LockEvent(tx, eventID); err != nil {
		return err
	}
	var codeCount int64
	if err := tx.Model(&Code{}).Where("event_id = ?", eventID).Count(&codeCount).Error; err != nil {
		return fmt.Errorf("count discount codes of event %s: %w", eventID, err)
	}
	if codeCount >= maxCodeCount {
		return apperror.Conflict("discount_code_limit", fmt.Sprintf("An event can have at most %d codes.", maxCodeCount))
	}
	return nil
}

// UpdateCode changes the fields that changes sets. An open checkout keeps the terms that it started with.
func (s *Service) UpdateCode(ctx context.Context, eventID, codeID uuid.UUID, changes api.DiscountCodeChanges) (Code, error) {
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		code, err := database.TakeRow[Code](tx.Clauses(database.ForUpdate).Where("id = ? AND event_id = ?", codeID, eventID), "code")
		if err != nil {
			return err
		}
		if code, err = s.applyChanges(tx, code, changes); err != nil {
			return err
		}
		if err := tx.Select("text", "percent_off", "amount_off_kobo", "tier_ids", "expires_at", "archived_at").Updates(&code).Error; err != nil {
			return fmt.Errorf("update discount code %s: %w", codeID, err)
		}
		return setMaxUses(tx, codeID, changes)
	})
	if err != nil {
		return Code{}, describeDuplicate(err)
	}
	return getCode(s.DB.WithContext(ctx), eventID, codeID)
}

func setMaxUses(tx *gorm.DB, codeID uuid.UUID, changes api.DiscountCodeChanges) error {
	if changes.MaxUses == nil && !optional.GetOr(changes.ClearMaxUses, false) {
		return nil
	}
	_, err := stock.SetQuantity(tx, codeID, optional.GetOr(changes.MaxUses, unlimitedUseCount))
	if refusal, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		refusal.Fields = map[string]string{"maxUses": refusal.Message}
	}
	return err
}

// RemoveCode deletes a code, or archives it when an order refers to it.
func (s *Service) RemoveCode(ctx context.Context, eventID, codeID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	code, err := getCode(db, eventID, codeID)
	if err != nil {
		return err
	}
	isDeleted, err := stock.DeleteUnlessOrdered(db, []uuid.UUID{codeID}, func(tx *gorm.DB) error { return tx.Delete(&code).Error })
	if err != nil {
		return err
	}
	if isDeleted {
		return nil
	}
	return db.Model(&code).Update("archived_at", s.Clock.Now()).Error
}

// applyChanges validates only what changes sets, so a code whose expiry has passed or whose tier is gone can still be edited.
func (s *Service) applyChanges(tx *gorm.DB, code Code, changes api.DiscountCodeChanges) (Code, error) {
	var isValid bool
	if code.Text, isValid = normalizeText(optional.GetOr(changes.Code, code.Text)); !isValid {
		return Code{}, apperror.InvalidField("code", "Use 3 to 32 letters, numbers or hyphens, like EARLY20.")
	}

	now := s.Clock.Now()
	if expiry := changes.ExpiresAt; expiry != nil && (!expiry.After(now) || expiry.Year() > maxExpiryYear) {
		return Code{}, apperror.InvalidField("expiresAt", fmt.Sprintf("Choose a time between now and the year %d.", maxExpiryYear))
	}
	if changes.ExpiresAt != nil || optional.GetOr(changes.ClearExpiry, false) {
		code.ExpiresAt = optional.ConvertToUTC(changes.ExpiresAt)
	}
	code.ArchivedAt = optional.ResolveTimestamp(changes.IsArchived, code.ArchivedAt, now)

	isDiscountChanged := changes.PercentOff != nil || changes.AmountOffKobo != nil || optional.GetOr(changes.ClearDiscount, false)
	if isDiscountChanged {
		code.PercentOff, code.AmountOffKobo = changes.PercentOff, changes.AmountOffKobo
	}
	if !isDiscountChanged && changes.TierIds == nil {
		return code, nil
	}
	tiers, err := s.ListTiers(tx, code.EventID)
	if err != nil {
		return Code{}, err
	}
	for _, tierID := range optional.GetOr(changes.TierIds, nil) {
		if !slices.ContainsFunc(tiers, func(tier Tier) bool { return tier.ID == tierID }) {
			return Code{}, apperror.InvalidField("tierIds", "One of these tiers no longer exists. Choose again.")
		}
	}
	code.TierIDs = optional.GetOr(changes.TierIds, code.TierIDs)
	return code, code.checkDiscount(tiers)
}

// checkDiscount refuses a code with two discounts, or with no effect on any of tiers.
func (c Code) checkDiscount(tiers []Tier) error {
	if c.PercentOff != nil && c.AmountOffKobo != nil {
		return apperror.Invalid("A code takes off a percentage or an amount, not both.")
	}
	if c.PercentOff == nil && c.AmountOffKobo == nil && !slices.ContainsFunc(tiers, c.AppliesTo) {
		return apperror.InvalidField("tierIds", "Choose a hidden tier for this code to unlock, or give it a discount.")
	}
	return nil
}

// describeDuplicate turns a violation of the unique text into a refusal, and returns any other err unchanged.
func describeDuplicate(err error) error {
	if !errors.Is(err, gorm.ErrDuplicatedKey) {
		return err
	}
	refusal := apperror.Conflict("discount_code_taken", "This event already has that code. Choose another.")
	refusal.Fields = map[string]string{"code": refusal.Message}
	return refusal
}
