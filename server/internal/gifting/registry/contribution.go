package registry

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

var contributionPresetsKobo = []int64{5_000_00, 10_000_00, 20_000_00, 50_000_00}

// CreateContribution starts the checkout of a gift to a fund.
func (s *Service) CreateContribution(ctx context.Context, idempotencyKey uuid.UUID, input api.ContributionInput) (api.Checkout, error) {
	config, event, err := s.Sprays.GetConfigBySlug(s.DB.WithContext(ctx), input.PublicSlug)
	if err != nil {
		return api.Checkout{}, err
	}
	if err := gifts.ValidateContribution(input.AmountKobo); err != nil {
		return api.Checkout{}, err
	}
	return s.Gifts.StartCheckout(ctx, gifts.Order{
		Event: event, Kind: api.GiftKindContribution, FundID: &input.FundID, AmountKobo: input.AmountKobo,
		Giver:       gifts.GiverInput{DisplayName: input.DisplayName, Anonymous: input.Anonymous, Message: input.Message},
		InviteToken: input.InviteToken,
		PayerEmail:  input.PayerEmail, IdempotencyKey: idempotencyKey, RequestBody: input, OriginPath: buildRegistryPath(config),
		Prepare: func(tx *gorm.DB, _ payments.Payment) error {
			// The lock keeps the fund from being deleted, and blocks no other contribution.
			query := tx.Clauses(database.ForKeyShare).Where("id = ? AND event_id = ?", input.FundID, event.ID)
			fund, err := database.TakeRow[Fund](query, "fund")
			if err != nil {
				return err
			}
			return s.checkOpen(event, fund.ArchivedAt != nil)
		},
	})
}

func (s *Service) checkOpen(event events.Event, isArchived bool) error {
	if err := event.CheckAction(api.EventActionGive); err != nil {
		return err
	}
	if isArchived {
		return apperror.Conflict("gifting_closed", "The host has taken this off the gift list.")
	}
	return nil
}
