package sprays

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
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
		InviteToken:    input.InviteToken,
		IdempotencyKey: idempotencyKey,
		RequestBody:    input,
		OriginPath:     "/s/" + config.PublicSlug,
		// A replay skips Prepare, so it returns its checkout even after the settings have changed.
		Prepare: func(*gorm.DB, payments.Payment) error { return config.validateSpray(event, input.AmountKobo) },
	})
}

// CheckOrigin is the payments.OriginChecker of the pages under a spray link.
func (s *Service) CheckOrigin(ctx context.Context, payment payments.Payment) error {
	publicSlug, _, _ := strings.Cut(strings.TrimPrefix(payment.OriginPath, "/s/"), "/")
	_, err := database.TakeRow[SprayConfig](s.DB.WithContext(ctx).Where("public_slug = ?", publicSlug), "link")
	return err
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
