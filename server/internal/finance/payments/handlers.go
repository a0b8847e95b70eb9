package payments

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/payments.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetPayment(ctx context.Context, request api.GetPaymentRequestObject) (api.GetPaymentResponseObject, error) {
	receipt, err := h.Service.GetReceipt(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPayment200JSONResponse(h.toResponse(receipt)), nil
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
	return response
}
