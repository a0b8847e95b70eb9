package shop

import (
	"context"

	"ariya/internal/api"
)

func (h Handler) GetShopTotals(ctx context.Context, request api.GetShopTotalsRequestObject) (api.GetShopTotalsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	totals, err := GetTotals(h.Service.DB.WithContext(ctx), request.ID)
	return api.GetShopTotals200JSONResponse(totals), err
}

func (h Handler) GetShopQuantities(ctx context.Context, request api.GetShopQuantitiesRequestObject) (api.GetShopQuantitiesResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	quantities, err := h.Service.GetQuantities(ctx, request.ID)
	return api.GetShopQuantities200JSONResponse(quantities), err
}

func (h Handler) ListShopOrders(ctx context.Context, request api.ListShopOrdersRequestObject) (api.ListShopOrdersResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	page, err := h.Service.ListOrders(ctx, request.ID, request.Params)
	return api.ListShopOrders200JSONResponse(page), err
}

func (h Handler) GetShopOrder(ctx context.Context, request api.GetShopOrderRequestObject) (api.GetShopOrderResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, request.OrderID)
	return api.GetShopOrder200JSONResponse(details), err
}

func (h Handler) AddShopOrder(ctx context.Context, request api.AddShopOrderRequestObject) (api.AddShopOrderResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	orderID, err := h.Service.AddOrder(ctx, access, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, orderID)
	return api.AddShopOrder201JSONResponse(details), err
}

func (h Handler) RecordOrderPayment(ctx context.Context, request api.RecordOrderPaymentRequestObject) (api.RecordOrderPaymentResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	if err := h.Service.RecordPayment(ctx, access, request.OrderID, request.Params.IdempotencyKey, *request.Body); err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, request.OrderID)
	return api.RecordOrderPayment201JSONResponse(details), err
}

func (h Handler) VoidOrderPayment(ctx context.Context, request api.VoidOrderPaymentRequestObject) (api.VoidOrderPaymentResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	if err := h.Service.VoidPayment(ctx, request.ID, request.OrderID, request.RecordedPaymentID, request.Body.Reason); err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, request.OrderID)
	return api.VoidOrderPayment200JSONResponse(details), err
}

func (h Handler) CancelShopOrder(ctx context.Context, request api.CancelShopOrderRequestObject) (api.CancelShopOrderResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	if err := h.Service.CancelOrder(ctx, request.ID, request.OrderID); err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, request.OrderID)
	return api.CancelShopOrder200JSONResponse(details), err
}

func (h Handler) PreviewShopRefund(ctx context.Context, request api.PreviewShopRefundRequestObject) (api.PreviewShopRefundResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageShop); err != nil {
		return nil, err
	}
	input := api.ShopRefundInput{VariantID: request.Params.VariantID, Quantity: request.Params.Quantity}
	preview, err := h.Service.PreviewRefund(ctx, request.ID, request.OrderID, input)
	return api.PreviewShopRefund200JSONResponse(preview), err
}

func (h Handler) RefundShopOrder(ctx context.Context, request api.RefundShopOrderRequestObject) (api.RefundShopOrderResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageShop); err != nil {
		return nil, err
	}
	if err := h.Service.RefundOrder(ctx, request.ID, request.OrderID, request.Params.IdempotencyKey, *request.Body); err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, request.OrderID)
	return api.RefundShopOrder200JSONResponse(details), err
}

func (h Handler) RecordOrderHandBack(ctx context.Context, request api.RecordOrderHandBackRequestObject) (api.RecordOrderHandBackResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	if err := h.Service.RecordHandBack(ctx, request.ID, request.OrderID, request.Params.IdempotencyKey, request.Body.AmountKobo); err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, request.OrderID)
	return api.RecordOrderHandBack201JSONResponse(details), err
}

func (h Handler) MarkOrderCollected(ctx context.Context, request api.MarkOrderCollectedRequestObject) (api.MarkOrderCollectedResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	if err := h.Service.MarkCollected(ctx, access, request.OrderID); err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, request.OrderID)
	return api.MarkOrderCollected200JSONResponse(details), err
}

func (h Handler) UndoOrderCollection(ctx context.Context, request api.UndoOrderCollectionRequestObject) (api.UndoOrderCollectionResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	if err := h.Service.UndoCollection(ctx, access.Event, request.OrderID); err != nil {
		return nil, err
	}
	details, err := h.Service.GetOrderDetails(ctx, request.ID, request.OrderID)
	return api.UndoOrderCollection200JSONResponse(details), err
}
