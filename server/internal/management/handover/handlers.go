package handover

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/handover.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetHandover(ctx context.Context, request api.GetHandoverRequestObject) (api.GetHandoverResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	handover, err := h.Service.GetHandover(ctx, access.Event)
	return api.GetHandover200JSONResponse(handover), err
}

func (h Handler) OfferHandover(ctx context.Context, request api.OfferHandoverRequestObject) (api.OfferHandoverResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManagePayouts)
	if err != nil {
		return nil, err
	}
	if err := h.Service.OfferEvent(ctx, request.ID, request.Params.IdempotencyKey, *request.Body); err != nil {
		return nil, err
	}
	return api.OfferHandover200JSONResponse(h.Service.Events.ToResponse(access.Event, access.Role)), nil
}

func (h Handler) CancelHandover(ctx context.Context, request api.CancelHandoverRequestObject) (api.CancelHandoverResponseObject, error) {
	received, isRecipient, err := findLatestOffer(selectReceivedOffers(h.Service.DB.WithContext(ctx), auth.GetCaller(ctx)), request.ID)
	if err != nil {
		return nil, err
	}
	// Whoever accepted an offer became the host, and can only cancel one of their own.
	if isRecipient && received.Status != api.HandoverStatusAccepted {
		return api.CancelHandover204Response{}, h.Service.DeclineOffer(ctx, received)
	}
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManagePayouts); err != nil {
		return nil, err
	}
	return api.CancelHandover204Response{}, h.Service.CancelOffer(ctx, request.ID)
}

func (h Handler) AcceptHandover(ctx context.Context, request api.AcceptHandoverRequestObject) (api.AcceptHandoverResponseObject, error) {
	event, err := h.Service.AcceptOffer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.AcceptHandover200JSONResponse(h.Service.Events.ToResponse(event, api.RoleHost)), nil
}

func (h Handler) ListReceivedOffers(ctx context.Context, request api.ListReceivedOffersRequestObject) (api.ListReceivedOffersResponseObject, error) {
	page, err := h.Service.ListReceivedOffers(ctx, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	return api.ListReceivedOffers200JSONResponse(page), err
}

func (h Handler) GetReceivedOffer(ctx context.Context, request api.GetReceivedOfferRequestObject) (api.GetReceivedOfferResponseObject, error) {
	state, err := h.Service.GetReceivedOffer(ctx, request.OfferID)
	return api.GetReceivedOffer200JSONResponse(state), err
}
