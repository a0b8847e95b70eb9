package tickets

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

func (h Handler) ListTicketTiers(ctx context.Context, request api.ListTicketTiersRequestObject) (api.ListTicketTiersResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets)
	if err != nil {
		return nil, err
	}
	page, err := h.Service.ListTiers(ctx, request.ID, database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor})
	if err != nil {
		return nil, err
	}
	return api.ListTicketTiers200JSONResponse{Items: h.Service.toTierResponses(page.Rows, access.Event), NextCursor: page.NextCursor}, nil
}

func (h Handler) GetTicketSales(ctx context.Context, request api.GetTicketSalesRequestObject) (api.GetTicketSalesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets)
	if err != nil {
		return nil, err
	}
	sales, err := GetSales(h.Service.DB.WithContext(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response := api.GetTicketSales200JSONResponse{
		Sold: sales.Sold, Capacity: sales.Capacity, RevenueKobo: sales.RevenueKobo,
		Tiers: h.Service.toTierResponses(sales.Tiers, access.Event),
	}
	if access.Event.IsPublic() {
		response.SalesURL = new(h.Service.PublicURL + BuildSalesPath(request.ID, ""))
	}
	return response, nil
}

func (h Handler) CreateTicketTier(ctx context.Context, request api.CreateTicketTierRequestObject) (api.CreateTicketTierResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets)
	if err != nil {
		return nil, err
	}
	tier, err := h.Service.CreateTier(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateTicketTier201JSONResponse(h.Service.toTierResponse(tier, access.Event)), nil
}

func (h Handler) UpdateTicketTier(ctx context.Context, request api.UpdateTicketTierRequestObject) (api.UpdateTicketTierResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets)
	if err != nil {
		return nil, err
	}
	tier, err := h.Service.UpdateTier(ctx, request.ID, request.TierID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateTicketTier200JSONResponse(h.Service.toTierResponse(tier, access.Event)), nil
}

func (h Handler) RemoveTicketTier(ctx context.Context, request api.RemoveTicketTierRequestObject) (api.RemoveTicketTierResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageTickets); err != nil {
		return nil, err
	}
	return api.RemoveTicketTier204Response{}, h.Service.RemoveTier(ctx, request.ID, request.TierID)
}

func (s *Service) toTierResponses(tiers []Tier, event events.Event) []api.TicketTier {
	return database.MapRows(tiers, func(tier Tier) api.TicketTier { return s.toTierResponse(tier, event) })
}
