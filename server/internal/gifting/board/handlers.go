package board

import (
	"context"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/httpserver"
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
	return streamResponse{h.Hub.subscribe(request.ID, viewer)}, nil
}

// streamResponse replaces the generated response, which can only copy from an io.Reader.
type streamResponse struct{ subscriber *subscriber }

func (r streamResponse) VisitStreamBoardResponse(c fiber.Ctx) error {
	return httpserver.SendEventStream(c, r.subscriber.messages, r.subscriber.cancel)
}
