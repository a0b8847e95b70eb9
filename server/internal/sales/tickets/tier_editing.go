package tickets

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/stock"
)

const (
	maxTierCount     = 50
	minPaidPriceKobo = 100_00
)

// CreateTier adds a tier to an event.
func (s *Service) CreateTier(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.TicketTierInput) (Tier, error) {
	tier, err := normalizeTier(Tier{
		EventID: eventID, Name: input.Name, Description: text.FromOptional(input.Description), IsHidden: optional.GetOr(input.IsHidden, false),
		PriceKobo: input.PriceKobo, SalesStart: input.SalesStart, SalesEnd: input.SalesEnd, CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return Tier{}, err
	}
	request := idempotency.NewRequest("ticket-tiers:"+eventID.String(), key, input)
	tier, err = idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, tierID uuid.UUID) (Tier, error) {
		tier.ID = tierID
		event, err := s.Events.LockEvent(tx, eventID)
		if err != nil {
			return Tier{}, err
		}
		if err := checkTierLimit(tx, eventID); err != nil {
			return Tier{}, err
		}
		if err := events.SetTierHidden(tx, event, tierID, tier.IsHidden); err != nil {
			return Tier{}, err
		}
		return tier, stock.Create(tx, tierID, eventID, api.TopicTickets, input.Quantity)
	})
	if err != nil {
		return Tier{}, err
	}
	if err := s.syncRequirementAfterTierChange(ctx, eventID); err != nil {
		return Tier{}, err
	}
	return getTier(s.DB.WithContext(ctx), eventID, tier.ID)
}

// checkTierLimit refuses when the event, which the caller has locked, already has maxTierCount tiers.
func checkTierLimit(tx *gorm.DB, eventID uuid.UUID) error {
	var tierCount int64
	if err := tx.Model(&Tier{}).Where("event_id = ?", eventID).Count(&tierCount).Error; err != nil {
		return err
	}
	if tierCount >= maxTierCount {
		return apperror.Conflict("tier_limit", fmt.Sprintf("An event can have at most %d ticket tiers.", maxTierCount))
	}
	return nil
}

// UpdateTier changes the fields that changes sets. A new price applies to later orders only.
func (s *Service) UpdateTier(ctx context.Context, eventID, tierID uuid.UUID, changes api.TicketTierChanges) (Tier, error) {
	var tier Tier
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.Events.LockEvent(tx, eventID)
		if err != nil {
			return err
		}
		if tier, err = getTier(tx.Clauses(database.ForUpdate), eventID, tierID); err != nil {
			return err
		}
		if tier, err = normalizeTier(s.applyTierChanges(tier, changes)); err != nil {
			return err
		}
		if err := events.SetTierHidden(tx, event, tierID, tier.IsHidden); err != nil {
			return err
		}
		if tier.Counts, err = stock.SetQuantity(tx, tierID, optional.GetOr(changes.Quantity, tier.Quantity)); err != nil {
			return err
		}
		return tx.Select("name", "description", "price_kobo", "sales_start", "sales_end", "is_hidden", "archived_at").Updates(&tier).Error
	})
	if err != nil {
		return Tier{}, err
	}
	return tier, s.syncRequirementAfterTierChange(ctx, eventID)
}

// RemoveTier deletes a tier, or archives it when an order refers to it.
func (s *Service) RemoveTier(ctx context.Context, eventID, tierID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	tier, err := getTier(db, eventID, tierID)
	if err != nil {
		return err
	}
	isDeleted, err := stock.DeleteUnlessOrdered(db, []uuid.UUID{tierID}, func(tx *gorm.DB) error { return tx.Delete(&tier).Error })
	if err != nil {
		return err
	}
	if !isDeleted {
		if err := db.Model(&tier).Update("archived_at", s.Clock.Now()).Error; err != nil {
			return err
		}
	}
	return s.syncRequirementAfterTierChange(ctx, eventID)
}

func (s *Service) applyTierChanges(tier Tier, changes api.TicketTierChanges) Tier {
	tier.Name = optional.GetOr(changes.Name, tier.Name)
	tier.Description = optional.GetOr(changes.Description, tier.Description)
	tier.PriceKobo = optional.GetOr(changes.PriceKobo, tier.PriceKobo)
	tier.IsHidden = optional.GetOr(changes.IsHidden, tier.IsHidden)
	tier.ArchivedAt = optional.ResolveTimestamp(changes.IsArchived, tier.ArchivedAt, s.Clock.Now())
	if changes.ClearSalesWindow != nil && *changes.ClearSalesWindow {
		tier.SalesStart, tier.SalesEnd = nil, nil
	}
	tier.SalesStart = cmp.Or(changes.SalesStart, tier.SalesStart)
	tier.SalesEnd = cmp.Or(changes.SalesEnd, tier.SalesEnd)
	return tier
}

// normalizeTier cleans the text of tier and checks the rules that the OpenAPI schema cannot express.
func normalizeTier(tier Tier) (Tier, error) {
	tier.Name, tier.Description = text.CleanLine(tier.Name), text.CleanLine(tier.Description)
	switch {
	case tier.Name == "":
		return Tier{}, apperror.InvalidField("name", "The name is required.")
	case tier.PriceKobo > 0 && tier.PriceKobo < minPaidPriceKobo:
		return Tier{}, apperror.InvalidField("priceKobo", "A ticket is either free or costs at least ₦100.")
	case isOutOfRange(tier.SalesStart) || isOutOfRange(tier.SalesEnd):
		return Tier{}, apperror.Invalid("Sales times must be between the years 2000 and 2100.")
	case tier.SalesStart != nil && tier.SalesEnd != nil && !tier.SalesEnd.After(*tier.SalesStart):
		return Tier{}, apperror.InvalidField("salesEnd", "Sales must end after they start.")
	}
	return tier, nil
}

// isOutOfRange excludes the extreme years that PostgreSQL stores but JSON cannot encode.
func isOutOfRange(timestamp *time.Time) bool {
	return timestamp != nil && (timestamp.Year() < 2000 || timestamp.Year() > 2100)
}

func getTier(db *gorm.DB, eventID, tierID uuid.UUID) (Tier, error) {
	return database.TakeRow[Tier](selectTiers(db).Where("id = ? AND event_id = ?", tierID, eventID), "ticket tier")
}
