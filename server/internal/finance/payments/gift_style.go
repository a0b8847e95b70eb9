package payments

import (
	"context"

	"ariya/internal/api"
)

// FindGiftStyle returns the style that decides whether a paid spray has notes to throw. It is nil for any other receipt.
func (s *Service) FindGiftStyle(ctx context.Context, receipt Receipt) (*api.GiftStyle, error) {
	if receipt.Kind != api.PaymentKindSpray || receipt.Status != api.PaymentStatusSucceeded {
		return nil, nil
	}
	style, err := s.ReadGiftStyle(s.DB.WithContext(ctx), receipt.Event)
	return &style, err
}
