package discounts

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/discounts.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListDiscountCodes(ctx context.Context, request api.ListDiscountCodesRequestObject) (api.ListDiscountCodesResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	page, err := h.Service.ListCodes(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return api.ListDiscountCodes200JSONResponse{Items: database.MapRows(page.Rows, h.Service.toResponse), NextCursor: page.NextCursor}, nil
}

func (h Handler) CreateDiscountCode(ctx context.Context, request api.CreateDiscountCodeRequestObject) (api.CreateDiscountCodeResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	code, err := h.Service.CreateCode(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	return api.CreateDiscountCode201JSONResponse(h.Service.toResponse(code)), err
}

func (h Handler) UpdateDiscountCode(ctx context.Context, request api.UpdateDiscountCodeRequestObject) (api.UpdateDiscountCodeResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	code, err := h.Service.UpdateCode(ctx, request.ID, request.CodeID, *request.Body)
	return api.UpdateDiscountCode200JSONResponse(h.Service.toResponse(code)), err
}

func (h Handler) RemoveDiscountCode(ctx context.Context, request api.RemoveDiscountCodeRequestObject) (api.RemoveDiscountCodeResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	return api.RemoveDiscountCode204Response{}, h.Service.RemoveCode(ctx, request.ID, request.CodeID)
}

func (h Handler) GetDiscountLink(ctx context.Context, request api.GetDiscountLinkRequestObject) (api.GetDiscountLinkResponseObject, error) {
	link, err := h.Service.GetLink(ctx, request.Token)
	return api.GetDiscountLink200JSONResponse{EventID: link.Event.ID, NeedsInvitation: link.NeedsInvitation, Code: link.Text}, err
}
