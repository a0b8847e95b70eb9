package accesscards

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/accesscards.yaml.
type Handler struct{ Service *Service }

func (h Handler) PrintAccessCards(ctx context.Context, request api.PrintAccessCardsRequestObject) (api.PrintAccessCardsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	link, err := h.Service.PrintCards(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.PrintAccessCards201JSONResponse(link), err
}
