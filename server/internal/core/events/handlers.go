package events

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/events.yaml and openapi/staff.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	page, err := h.Service.ListMemberships(ctx, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	items := database.MapRows(page.Rows, func(row Membership) api.Event { return h.Service.ToResponse(row.Event, row.Role) })
	return api.ListEvents200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func (h Handler) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	event, err := h.Service.CreateEvent(ctx, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateEvent201JSONResponse(h.Service.toDetailedResponse(event, api.RoleHost)), nil
}

func (h Handler) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	access, err := h.Service.Authorize(ctx, request.ID, api.PermissionViewEvent)
	if err != nil {
		return nil, err
	}
	if err := h.Service.RecordStaffVisit(ctx, access); err != nil {
		return nil, err
	}
	if access.Role == api.RoleGuest {
		if access.Event, err = h.Service.NarrowForUser(h.Service.DB.WithContext(ctx), access.Event, access.User); err != nil {
			return nil, err
		}
	}
	responsibility, err := h.Service.FindResponsibility(ctx, access)
	response := h.Service.toDetailedResponse(access.Event, access.Role)
	response.Responsibility = text.ToOptional(responsibility)
	return api.GetEvent200JSONResponse(response), err
}

func (h Handler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	access, err := h.Service.Authorize(ctx, request.ID, api.PermissionManageEvent)
	if err != nil {
		return nil, err
	}
	event, err := h.Service.UpdateEvent(ctx, request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateEvent200JSONResponse(h.Service.toDetailedResponse(event, access.Role)), nil
}

func (h Handler) DeleteEvent(ctx context.Context, request api.DeleteEventRequestObject) (api.DeleteEventResponseObject, error) {
	if _, err := h.Service.Authorize(ctx, request.ID, api.PermissionManageEvent); err != nil {
		return nil, err
	}
	return api.DeleteEvent204Response{}, h.Service.DeleteDraft(ctx, request.ID)
}

func (h Handler) PublishEvent(ctx context.Context, request api.PublishEventRequestObject) (api.PublishEventResponseObject, error) {
	event, err := h.changeStatus(ctx, request.ID, api.EventStatusPublished)
	return api.PublishEvent200JSONResponse(event), err
}

func (h Handler) StartEvent(ctx context.Context, request api.StartEventRequestObject) (api.StartEventResponseObject, error) {
	event, err := h.changeStatus(ctx, request.ID, api.EventStatusLive)
	return api.StartEvent200JSONResponse(event), err
}

func (h Handler) EndEvent(ctx context.Context, request api.EndEventRequestObject) (api.EndEventResponseObject, error) {
	event, err := h.changeStatus(ctx, request.ID, api.EventStatusEnded)
	return api.EndEvent200JSONResponse(event), err
}

func (h Handler) changeStatus(ctx context.Context, eventID uuid.UUID, target api.EventStatus) (api.Event, error) {
	access, err := h.Service.Authorize(ctx, eventID, api.PermissionManageEvent)
	if err != nil {
		return api.Event{}, err
	}
	var event Event
	err = database.RunTransaction(ctx, h.Service.DB, func(tx *gorm.DB) (err error) {
		event, err = h.Service.ChangeStatus(tx, eventID, target)
		return err
	})
	return h.Service.toDetailedResponse(event, access.Role), err
}
