package shop

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func (h Handler) GetShopSettings(ctx context.Context, request api.GetShopSettingsRequestObject) (api.GetShopSettingsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	settings, err := GetSettings(h.Service.DB.WithContext(ctx), request.ID)
	return api.GetShopSettings200JSONResponse(h.Service.toSettingsResponse(settings, access.Event)), err
}

func (h Handler) UpdateShopSettings(ctx context.Context, request api.UpdateShopSettingsRequestObject) (api.UpdateShopSettingsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageShop)
	if err != nil {
		return nil, err
	}
	settings, err := h.Service.UpdateSettings(ctx, request.ID, *request.Body)
	return api.UpdateShopSettings200JSONResponse(h.Service.toSettingsResponse(settings, access.Event)), err
}

func (h Handler) ListProducts(ctx context.Context, request api.ListProductsRequestObject) (api.ListProductsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListProducts(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	settings, err := GetSettings(h.Service.DB.WithContext(ctx), request.ID)
	items := database.MapRows(page.Rows, func(product Product) api.Product { return h.Service.toProductResponse(product, access.Event, settings) })
	return api.ListProducts200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h Handler) CreateProduct(ctx context.Context, request api.CreateProductRequestObject) (api.CreateProductResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageShop)
	if err != nil {
		return nil, err
	}
	product, err := h.Service.CreateProduct(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	settings, err := GetSettings(h.Service.DB.WithContext(ctx), request.ID)
	return api.CreateProduct201JSONResponse(h.Service.toProductResponse(product, access.Event, settings)), err
}

func (h Handler) UpdateProduct(ctx context.Context, request api.UpdateProductRequestObject) (api.UpdateProductResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageShop)
	if err != nil {
		return nil, err
	}
	product, err := h.Service.UpdateProduct(ctx, request.ID, request.ProductID, *request.Body)
	if err != nil {
		return nil, err
	}
	settings, err := GetSettings(h.Service.DB.WithContext(ctx), request.ID)
	return api.UpdateProduct200JSONResponse(h.Service.toProductResponse(product, access.Event, settings)), err
}

func (h Handler) RemoveProduct(ctx context.Context, request api.RemoveProductRequestObject) (api.RemoveProductResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageShop); err != nil {
		return nil, err
	}
	return api.RemoveProduct204Response{}, h.Service.RemoveProduct(ctx, request.ID, request.ProductID)
}
