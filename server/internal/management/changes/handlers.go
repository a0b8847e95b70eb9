package changes

import (
	"context"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

// Handler serves the operations of openapi/changes.yaml.
type Handler struct {
	Events *events.Service
	Hub    *Hub
}

func (h Handler) StreamChanges(ctx context.Context, request api.StreamChangesRequestObject) (api.StreamChangesResponseObject, error) {
	access, err := h.Events.Authorize(ctx, request.ID, api.PermissionViewEvent)
	if err != nil {
		return nil, err
	}
	if !access.IsMember() {
		return nil, apperror.Forbidden("You’re not on this event’s team.")
	}
	viewer := member{userID: access.User.ID, role: access.Role}
	return streamResponse{h.Hub.Subscribe(request.ID, viewer, auth.FindSessionID(ctx))}, nil
}

// streamResponse replaces the generated response, which can only copy from an io.Reader.
type streamResponse struct{ subscriber *subscriber }

func (r streamResponse) VisitStreamChangesResponse(c fiber.Ctx) error {
	return r.subscriber.SendResponse(c)
}
