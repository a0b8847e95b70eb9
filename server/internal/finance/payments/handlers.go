package payments

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/payments.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetPayment(ctx context.Context, request api.GetPaymentRequestObject) (api.GetPaymentResponseObject, error) {
	receipt, err := h.Service.GetReceipt(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response := h.toResponse(receipt)
	if response.GiftStyle, err = h.Service.FindGiftStyle(ctx, receipt); err != nil {
		return nil, err
	}
	details, err := h.Service.GetReceiptDetails(ctx, receipt)
	if err != nil {
		return nil, err
	}
	response.HostName, response.Purpose = text.ToOptional(details.HostName), text.ToOptional(details.Purpose)
	response.Order = details.Order
	originPath, err := h.Service.FindOriginPath(ctx, receipt.Payment)
	if originPath != "" {
		response.OriginURL = new(h.Service.PublicURL + originPath)
	}
	return api.GetPayment200JSONResponse(response), err
}

func (h Handler) ListOwnPayments(ctx context.Context, request api.ListOwnPaymentsRequestObject) (api.ListOwnPaymentsResponseObject, error) {
	pageRequest := database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	page, err := h.Service.ListOwnPayments(ctx, auth.GetCaller(ctx).ID, request.Body.PaymentIds, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListOwnPayments200JSONResponse{Items: database.MapRows(page.Rows, h.toResponse), NextCursor: page.NextCursor}, nil
}

func (h Handler) ListOwedRefunds(ctx context.Context, request api.ListOwedRefundsRequestObject) (api.ListOwedRefundsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewWallet); err != nil {
		return nil, err
	}
	page, err := h.Service.ListOwedRefunds(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return api.ListOwedRefunds200JSONResponse{Items: database.MapRows(page.Rows, toOwedRefundResponse), NextCursor: page.NextCursor}, nil
}

func (h Handler) RetryRefund(ctx context.Context, request api.RetryRefundRequestObject) (api.RetryRefundResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent); err != nil {
		return nil, err
	}
	return api.RetryRefund204Response{}, h.Service.RetryRefundOnce(ctx, request.ID, request.RefundID, request.Params.IdempotencyKey)
}

func (h Handler) StartTopUp(ctx context.Context, request api.StartTopUpRequestObject) (api.StartTopUpResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageEvent)
	if err != nil {
		return nil, err
	}
	checkout, err := h.Service.StartTopUp(ctx, access, request.Params.IdempotencyKey)
	return api.StartTopUp201JSONResponse(checkout), err
}

// toOwedRefundResponse omits PaymentID, which opens the payer's receipt.
func toOwedRefundResponse(refund OwedRefund) api.OwedRefund {
	return api.OwedRefund{
		ID: refund.ID, PayerName: refund.PayerName, AmountKobo: refund.AmountKobo, Status: refund.Status, CreatedAt: refund.CreatedAt.UTC(),
	}
}

func (h Handler) toResponse(receipt Receipt) api.Payment {
	response := api.Payment{
		ID:           receipt.ID,
		Status:       receipt.Status,
		AmountKobo:   receipt.AmountKobo,
		Kind:         receipt.Kind,
		EventTitle:   receipt.Event.Title,
		ProviderRef:  receipt.ProviderRef,
		ReceiptURL:   h.Service.BuildReceiptURL(receipt.ID),
		IsInProgress: receipt.IsInProgress(),
		CreatedAt:    receipt.CreatedAt.UTC(),
		Refunds: database.MapRows(receipt.Refunds, func(refund Refund) api.PaymentRefund {
			return api.PaymentRefund{AmountKobo: refund.AmountKobo, Status: refund.Status}
		}),
	}
	if receipt.CompletedAt != nil {
		response.CompletedAt = new(receipt.CompletedAt.UTC())
	}
	if receipt.DeclineReason != "" {
		response.DeclineReason = &receipt.DeclineReason
	}
	if receipt.RefusalReason != "" {
		response.RefusalReason = &receipt.RefusalReason
	}
	if receipt.IsPayable() {
		response.CheckoutURL = &receipt.CheckoutURL
	}
	if receipt.ReturnReason != "" {
		response.ReturnReason = &receipt.ReturnReason
	}
	return response
}
