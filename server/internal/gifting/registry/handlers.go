package registry

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/registry.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetRegistry(ctx context.Context, request api.GetRegistryRequestObject) (api.GetRegistryResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	registry, err := h.Service.GetRegistry(ctx, access.Event)
	return api.GetRegistry200JSONResponse(registry), err
}

func (h Handler) CreateFund(ctx context.Context, request api.CreateFundRequestObject) (api.CreateFundResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	fund, err := h.Service.CreateFund(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateFund201JSONResponse(toFundResponse(fund)), nil
}

func (h Handler) UpdateFund(ctx context.Context, request api.UpdateFundRequestObject) (api.UpdateFundResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	fund, err := h.Service.UpdateFund(ctx, request.ID, request.FundID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateFund200JSONResponse(toFundResponse(fund)), nil
}

func (h Handler) RemoveFund(ctx context.Context, request api.RemoveFundRequestObject) (api.RemoveFundResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	return api.RemoveFund204Response{}, h.Service.RemoveFund(ctx, request.ID, request.FundID)
}

func (h Handler) CreateRegistryItem(ctx context.Context, request api.CreateRegistryItemRequestObject) (api.CreateRegistryItemResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	item, err := h.Service.CreateItem(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	return api.CreateRegistryItem201JSONResponse(h.Service.toItemResponse(item)), err
}

func (h Handler) UpdateRegistryItem(ctx context.Context, request api.UpdateRegistryItemRequestObject) (api.UpdateRegistryItemResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	item, err := h.Service.UpdateItem(ctx, request.ID, request.ItemID, *request.Body)
	return api.UpdateRegistryItem200JSONResponse(h.Service.toItemResponse(item)), err
}

func (h Handler) RemoveRegistryItem(ctx context.Context, request api.RemoveRegistryItemRequestObject) (api.RemoveRegistryItemResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	return api.RemoveRegistryItem204Response{}, h.Service.RemoveItem(ctx, request.ID, request.ItemID)
}

func (h Handler) GetPublicRegistry(ctx context.Context, request api.GetPublicRegistryRequestObject) (api.GetPublicRegistryResponseObject, error) {
	registry, _, err := h.Service.GetPublicRegistry(ctx, request.PublicSlug)
	return api.GetPublicRegistry200JSONResponse(registry), err
}

func (h Handler) CreateContribution(ctx context.Context, request api.CreateContributionRequestObject) (api.CreateContributionResponseObject, error) {
	checkout, err := h.Service.CreateContribution(ctx, request.Params.IdempotencyKey, *request.Body)
	return api.CreateContribution201JSONResponse(checkout), err
}

func (h Handler) CreateRegistryPurchase(ctx context.Context, request api.CreateRegistryPurchaseRequestObject) (api.CreateRegistryPurchaseResponseObject, error) {
	checkout, err := h.Service.CreatePurchase(ctx, request.Params.IdempotencyKey, *request.Body)
	return api.CreateRegistryPurchase201JSONResponse(checkout), err
}
