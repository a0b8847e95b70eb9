package registry

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const maxFundCount = 20

// CreateFund adds a fund to an event.
func (s *Service) CreateFund(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.FundInput) (Fund, error) {
	fund := Fund{
		EventID: eventID, Title: input.Title, Description: text.FromOptional(input.Description),
		GoalKobo: input.GoalKobo, IsFeatured: optional.GetOr(input.IsFeatured, false), CreatedAt: s.Clock.Now(),
		ShowsDirectAndPledged: optional.GetOr(input.ShowsDirectAndPledged, false),
	}
	request := idempotency.NewRequest("funds:"+eventID.String(), key, input)
	return idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, fundID uuid.UUID) (Fund, error) {
		if err := s.checkLimit(tx, eventID, &Fund{}, maxFundCount, "funds"); err != nil {
			return Fund{}, err
		}
		fund.ID = fundID
		err := s.prepareFund(tx, &fund)
		return fund, err
	})
}

// UpdateFund changes the fields that changes sets.
func (s *Service) UpdateFund(ctx context.Context, eventID, fundID uuid.UUID, changes api.FundChanges) (Fund, error) {
	var fund Fund
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if _, err := s.Events.LockEvent(tx, eventID); err != nil {
			return err
		}
		if fund, err = database.TakeRow[Fund](selectFunds(tx, eventID).Where("id = ?", fundID), "fund"); err != nil {
			return err
		}
		fund.Title = optional.GetOr(changes.Title, fund.Title)
		fund.Description = optional.GetOr(changes.Description, fund.Description)
		fund.GoalKobo = optional.GetOr(changes.GoalKobo, fund.GoalKobo)
		fund.ShowsDirectAndPledged = optional.GetOr(changes.ShowsDirectAndPledged, fund.ShowsDirectAndPledged)
		fund.ArchivedAt = optional.ResolveTimestamp(changes.IsArchived, fund.ArchivedAt, s.Clock.Now())
		fund.IsFeatured = optional.GetOr(changes.IsFeatured, fund.IsFeatured) && fund.ArchivedAt == nil
		if err := s.prepareFund(tx, &fund); err != nil {
			return err
		}
		return tx.Select("title", "description", "goal_kobo", "is_featured", "shows_direct_and_pledged", "archived_at").Updates(&fund).Error
	})
	return fund, err
}

// RemoveFund deletes a fund, or archives it when a gift or a pledge refers to it.
func (s *Service) RemoveFund(ctx context.Context, eventID, fundID uuid.UUID) error {
	deletion := s.DB.WithContext(ctx).Where("id = ? AND event_id = ?", fundID, eventID).Delete(&Fund{})
	if errors.Is(deletion.Error, gorm.ErrForeignKeyViolated) {
		_, err := s.UpdateFund(ctx, eventID, fundID, api.FundChanges{IsArchived: new(true)})
		return err
	}
	if deletion.Error != nil {
		return deletion.Error
	}
	if deletion.RowsAffected == 0 {
		return apperror.NotFound("fund")
	}
	return nil
}

// prepareFund validates fund before a write, and takes any other fund off the big screen when fund
// is featured. The caller holds the event's lock.
func (s *Service) prepareFund(tx *gorm.DB, fund *Fund) error {
	fund.Title, fund.Description = text.CleanLine(fund.Title), text.CleanLine(fund.Description)
	if fund.Title == "" {
		return apperror.InvalidField("title", "The title is required.")
	}
	if fund.IsFeatured {
		if err := tx.Model(&Fund{}).Where("event_id = ? AND is_featured", fund.EventID).Update("is_featured", false).Error; err != nil {
			return err
		}
	}
	return nil
}

// checkLimit locks the event, and refuses when it already has maxCount rows of model.
func (s *Service) checkLimit(tx *gorm.DB, eventID uuid.UUID, model any, maxCount int64, pluralName string) error {
	if _, err := s.Events.LockEvent(tx, eventID); err != nil {
		return err
	}
	var rowCount int64
	err := tx.Model(model).Where("event_id = ?", eventID).Count(&rowCount).Error
	if err != nil {
		return err
	}
	if rowCount >= maxCount {
		return apperror.Conflict("registry_limit", fmt.Sprintf("An event can have at most %d %s.", maxCount, pluralName))
	}
	return nil
}
