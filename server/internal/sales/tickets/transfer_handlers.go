package tickets

import (
	"context"

	"ariya/internal/api"
)

func (h Handler) TransferOwnTicket(ctx context.Context, request api.TransferOwnTicketRequestObject) (api.TransferOwnTicketResponseObject, error) {
	_, err := h.Service.TransferOwnTicket(ctx, request.Token, request.Params.IdempotencyKey, *request.Body)
	return api.TransferOwnTicket204Response{}, err
}

func (h Handler) TransferTicket(ctx context.Context, request api.TransferTicketRequestObject) (api.TransferTicketResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	return api.TransferTicket204Response{}, h.Service.TransferTicket(ctx, request.ID, request.TicketID, request.Params.IdempotencyKey, *request.Body)
}
