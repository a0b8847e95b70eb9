package tickets

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/tickets.yaml and openapi/tickettransfers.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetTicketCatalog(ctx context.Context, request api.GetTicketCatalogRequestObject) (api.GetTicketCatalogResponseObject, error) {
	catalog, err := h.Service.GetCatalog(ctx, request.ID, text.FromOptional(request.Params.InviteToken), text.FromOptional(request.Params.DiscountCode))
	return api.GetTicketCatalog200JSONResponse(catalog), err
}

func (h Handler) CreateTicketOrder(ctx context.Context, request api.CreateTicketOrderRequestObject) (api.CreateTicketOrderResponseObject, error) {
	checkout, err := h.Service.CreateOrder(ctx, request.Params.IdempotencyKey, *request.Body)
	return api.CreateTicketOrder201JSONResponse(checkout), err
}

func (h Handler) GetTicketOrder(ctx context.Context, request api.GetTicketOrderRequestObject) (api.GetTicketOrderResponseObject, error) {
	order, err := h.Service.GetOrder(ctx, request.ID)
	return api.GetTicketOrder200JSONResponse(order), err
}

func (h Handler) ListTickets(ctx context.Context, request api.ListTicketsRequestObject) (api.ListTicketsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	pageRequest := database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	page, err := h.Service.ListTickets(ctx, request.ID, request.TierID, text.FromOptional(request.Params.Search), pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListTickets200JSONResponse{Items: database.MapRows(page.Rows, h.Service.toTicketResponse), NextCursor: page.NextCursor}, nil
}

func (h Handler) PreviewTicketRefund(
	ctx context.Context, request api.PreviewTicketRefundRequestObject,
) (api.PreviewTicketRefundResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	preview, err := h.Service.PreviewTicketRefund(ctx, request.ID, request.TicketID)
	return api.PreviewTicketRefund200JSONResponse{WalletDebitKobo: preview.DebitKobo, ShortfallKobo: preview.ShortfallKobo}, err
}

func (h Handler) RefundTicket(ctx context.Context, request api.RefundTicketRequestObject) (api.RefundTicketResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	ticket, err := h.Service.RefundTicket(ctx, request.ID, request.TicketID, request.Params.IdempotencyKey)
	return api.RefundTicket200JSONResponse(h.Service.toTicketResponse(ticket)), err
}

func (h Handler) IssueComplimentaryTickets(
	ctx context.Context, request api.IssueComplimentaryTicketsRequestObject,
) (api.IssueComplimentaryTicketsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets)
	if err != nil {
		return nil, err
	}
	issued, err := h.Service.IssueComplimentaryTickets(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.IssueComplimentaryTickets201JSONResponse(issued), err
}

func (s *Service) toTicketResponse(ticket TicketDetails) api.Ticket {
	return api.Ticket{
		ID: ticket.ID, TierID: ticket.TierID, GuestID: ticket.GuestID, Status: ticket.Status, RefundStatus: ticket.RefundStatus,
		IsDisputed: ticket.IsDisputed, PriceKobo: ticket.PriceKobo, HolderName: ticket.HolderName, CheckedInAt: ticket.CheckedInAt,
		HolderPhone: ticket.HolderPhone, HolderEmail: ticket.HolderEmail, TransferredAt: optional.ConvertToUTC(ticket.TransferredAt),
		BuyerName: ticket.BuyerName, BuyerPhone: ticket.BuyerPhone, BuyerEmail: ticket.BuyerEmail, CreatedAt: ticket.CreatedAt.UTC(),
		DiscountCode: ticket.DiscountCode, IsComplimentary: &ticket.IsComplimentary, InviteURL: s.findSharedPassURL(ticket),
	}
}
