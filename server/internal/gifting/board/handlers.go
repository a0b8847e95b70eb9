package board

import (
	"context"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/board.yaml.
type Handler struct {
	Service *Service
	Hub     *Hub
}

func (h Handler) StreamBoard(ctx context.Context, request api.StreamBoardRequestObject) (api.StreamBoardResponseObject, error) {
	viewer, err := h.Service.authorizeViewer(ctx, request.ID, text.FromOptional(request.Params.Token))
	if err != nil {
		return nil, err
	}
	return streamResponse{h.Hub.Subscribe(request.ID, viewer, auth.FindSessionID(ctx))}, nil
}

// streamResponse replaces the generated response, which can only copy from an io.Reader.
type streamResponse struct{ subscriber *subscriber }

func (r streamResponse) VisitStreamBoardResponse(c fiber.Ctx) error {
	return r.subscriber.SendResponse(c)
}
