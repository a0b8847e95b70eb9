package discover

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/auth"
)

// Handler serves the operations of openapi/discover.yaml.
type Handler struct{ Service *Service }

func (h Handler) DiscoverEvents(ctx context.Context, request api.DiscoverEventsRequestObject) (api.DiscoverEventsResponseObject, error) {
	page, err := h.Service.ListPublicEvents(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	items, err := h.Service.toDiscoveredEvents(ctx, page.Rows...)
	return api.DiscoverEvents200JSONResponse{Items: items, NextCursor: page.NextCursor}, err
}

func (h Handler) GetPublicEvent(ctx context.Context, request api.GetPublicEventRequestObject) (api.GetPublicEventResponseObject, error) {
	page, err := h.Service.GetPublicEvent(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	items, err := h.Service.toDiscoveredEvents(ctx, page.Event)
	return api.GetPublicEvent200JSONResponse{Event: items[0], HostName: page.HostName, PageURL: page.PageURL, Links: page.Links}, err
}

func (h Handler) RequestAttendance(ctx context.Context, request api.RequestAttendanceRequestObject) (api.RequestAttendanceResponseObject, error) {
	page, err := h.Service.GetPublicEvent(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	guest, err := h.Service.RequestAttendance(ctx, page, auth.GetCaller(ctx), request.Body.Answers)
	if err != nil {
		return nil, err
	}
	return api.RequestAttendance201JSONResponse(h.Service.Invitations.ToGuestResponse(page.Event, guest)), nil
}
