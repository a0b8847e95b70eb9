package gifts

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/gifts.yaml.
type Handler struct{ Service *Service }

func (h Handler) UpdateGift(ctx context.Context, request api.UpdateGiftRequestObject) (api.UpdateGiftResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	return api.UpdateGift204Response{}, h.Service.SetHidden(ctx, request.ID, request.GiftID, request.Body.Hidden)
}

func (h Handler) ListHiddenNames(ctx context.Context, request api.ListHiddenNamesRequestObject) (api.ListHiddenNamesResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	page, err := h.Service.ListHiddenNames(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	items := database.MapRows(page.Rows, func(name HiddenName) api.HiddenName {
		return api.HiddenName{ID: name.ID, DisplayName: name.DisplayName}
	})
	return api.ListHiddenNames200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h Handler) SetNameHidden(ctx context.Context, request api.SetNameHiddenRequestObject) (api.SetNameHiddenResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	return api.SetNameHidden204Response{}, h.Service.SetNameHidden(ctx, request.ID, request.Body.DisplayName, request.Body.Hidden)
}
