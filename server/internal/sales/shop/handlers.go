package shop

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/shop.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetShopCatalog(ctx context.Context, request api.GetShopCatalogRequestObject) (api.GetShopCatalogResponseObject, error) {
	catalog, err := h.Service.GetCatalog(ctx, request.ID, text.FromOptional(request.Params.InviteToken))
	return api.GetShopCatalog200JSONResponse(catalog), err
}

func (h Handler) CreateShopOrder(ctx context.Context, request api.CreateShopOrderRequestObject) (api.CreateShopOrderResponseObject, error) {
	checkout, err := h.Service.CreateOrder(ctx, request.Params.IdempotencyKey, *request.Body)
	return api.CreateShopOrder201JSONResponse(checkout), err
}

func (h Handler) GetBuyerOrder(ctx context.Context, request api.GetBuyerOrderRequestObject) (api.GetBuyerOrderResponseObject, error) {
	opened, err := h.Service.GetOrderByToken(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.DescribeForBuyer(ctx, opened)
	return api.GetBuyerOrder200JSONResponse(response), err
}

func (h Handler) GetBuyerOrderByPayment(
	ctx context.Context, request api.GetBuyerOrderByPaymentRequestObject,
) (api.GetBuyerOrderByPaymentResponseObject, error) {
	opened, err := h.Service.GetOrderByPayment(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.DescribeForBuyer(ctx, opened)
	return api.GetBuyerOrderByPayment200JSONResponse(response), err
}

func (h Handler) PayOrderBalance(ctx context.Context, request api.PayOrderBalanceRequestObject) (api.PayOrderBalanceResponseObject, error) {
	opened, err := h.Service.GetOrderByToken(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	checkout, err := h.Service.PayBalance(ctx, opened, request.Params.IdempotencyKey, *request.Body)
	return api.PayOrderBalance201JSONResponse(checkout), err
}
