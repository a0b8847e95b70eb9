package gifts

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/gifts.yaml.
type Handler struct{ Service *Service }

func (h Handler) UpdateGift(ctx context.Context, request api.UpdateGiftRequestObject) (api.UpdateGiftResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	return api.UpdateGift204Response{}, h.Service.SetHidden(ctx, request.ID, request.GiftID, request.Body.Hidden)
}
