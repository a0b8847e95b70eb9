package whatsappqueues

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/whatsappqueues.yaml.
type Handler struct{ Service *Service }

func (h Handler) StartInvitationQueue(ctx context.Context, request api.StartInvitationQueueRequestObject) (api.StartInvitationQueueResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	queue, err := h.Service.StartInvitationQueue(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	// The request can have changed the host's message, which the queue's text quotes.
	if access.Event, err = h.Service.Events.GetEvent(h.Service.DB.WithContext(ctx), request.ID); err != nil {
		return nil, err
	}
	response, err := h.Service.DescribeQueue(ctx, access, queue)
	return api.StartInvitationQueue201JSONResponse(response), err
}

func (h Handler) GetWhatsAppQueue(ctx context.Context, request api.GetWhatsAppQueueRequestObject) (api.GetWhatsAppQueueResponseObject, error) {
	access, queue, err := h.authorizeQueue(ctx, request.ID, request.QueueID)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.DescribeQueue(ctx, access, queue)
	return api.GetWhatsAppQueue200JSONResponse(response), err
}

func (h Handler) UpdateWhatsAppQueue(ctx context.Context, request api.UpdateWhatsAppQueueRequestObject) (api.UpdateWhatsAppQueueResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	queue, err := h.Service.UpdateQueue(ctx, access.Event, request.QueueID, *request.Body)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.DescribeQueue(ctx, access, queue)
	return api.UpdateWhatsAppQueue200JSONResponse(response), err
}

func (h Handler) ListQueueEntries(ctx context.Context, request api.ListQueueEntriesRequestObject) (api.ListQueueEntriesResponseObject, error) {
	access, queue, err := h.authorizeQueue(ctx, request.ID, request.QueueID)
	if err != nil {
		return nil, err
	}
	params := request.Params
	page, err := h.Service.ListEntries(ctx, access.Event, queue, params.Status, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	return api.ListQueueEntries200JSONResponse(page), err
}

func (h Handler) SetQueueEntryStatus(ctx context.Context, request api.SetQueueEntryStatusRequestObject) (api.SetQueueEntryStatusResponseObject, error) {
	access, queue, err := h.authorizeQueue(ctx, request.ID, request.QueueID)
	if err != nil {
		return nil, err
	}
	change := StatusChange{EntryID: request.EntryID, Status: request.Body.Status}
	changed, err := h.Service.SetEntryStatus(ctx, access, queue, request.Params.IdempotencyKey, change)
	if err != nil {
		return nil, err
	}
	response, err := h.Service.DescribeQueue(ctx, access, queue)
	return api.SetQueueEntryStatus200JSONResponse{Entry: changed, Queue: response}, err
}

func (h Handler) authorizeQueue(ctx context.Context, eventID, queueID uuid.UUID) (events.Access, Queue, error) {
	access, err := h.Service.Events.Authorize(ctx, eventID, api.PermissionManageGuests)
	if err != nil {
		return events.Access{}, Queue{}, err
	}
	queue, err := GetQueue(h.Service.DB.WithContext(ctx), eventID, queueID)
	return access, queue, err
}
