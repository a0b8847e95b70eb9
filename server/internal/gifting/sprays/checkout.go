package sprays

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/apperror"
)

// StartSpray creates a pending spray and its checkout.
func (s *Service) StartSpray(ctx context.Context, idempotencyKey uuid.UUID, input api.SprayInput) (api.Checkout, error) {
	config, event, err := s.GetConfigBySlug(s.DB.WithContext(ctx), input.PublicSlug)
	if err != nil {
		return api.Checkout{}, err
	}
	return s.Gifts.StartCheckout(ctx, gifts.Order{
		Event:          event,
		Kind:           api.GiftKindSpray,
		AmountKobo:     input.AmountKobo,
		Giver:          gifts.GiverInput{DisplayName: input.DisplayName, Anonymous: input.Anonymous, Message: input.Message},
		PayerEmail:     input.PayerEmail,
		IdempotencyKey: idempotencyKey,
		RequestBody:    input,
		OriginPath:     "/s/" + config.PublicSlug,
		// A replay skips Prepare, so it returns its checkout even after the settings have changed.
		Prepare: func(*gorm.DB, payments.Payment) error { return config.validateSpray(event, input.AmountKobo) },
	})
}

func (c SprayConfig) validateSpray(event events.Event, amountKobo int64) error {
	if restriction := c.FindRestriction(event); restriction != nil {
		return apperror.Conflict("gifting_closed", "Gifting is closed. "+restriction.Reason+".")
	}
	if c.isOutOfRange(amountKobo) {
		return apperror.InvalidField("amountKobo", "Enter an amount from "+c.formatRange()+".")
	}
	return nil
}
