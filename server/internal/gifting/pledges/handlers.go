package pledges

import (
	"context"
	"io"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/httpserver"
)

// Handler serves the operations of openapi/pledges.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListPledges(ctx context.Context, request api.ListPledgesRequestObject) (api.ListPledgesResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook); err != nil {
		return nil, err
	}
	page, err := h.Service.ListPledges(ctx, request.ID, request.Params)
	return api.ListPledges200JSONResponse(page), err
}

func (h Handler) GetPledgeTotals(ctx context.Context, request api.GetPledgeTotalsRequestObject) (api.GetPledgeTotalsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook); err != nil {
		return nil, err
	}
	totals, err := GetTotals(h.Service.DB.WithContext(ctx), request.ID)
	return api.GetPledgeTotals200JSONResponse(totals.PledgeTotals), err
}

func (h Handler) GetPledge(ctx context.Context, request api.GetPledgeRequestObject) (api.GetPledgeResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook)
	if err != nil {
		return nil, err
	}
	pledge, err := h.Service.GetPledge(ctx, access.Event, request.PledgeID)
	return api.GetPledge200JSONResponse(pledge), err
}

func (h Handler) CreatePledge(ctx context.Context, request api.CreatePledgeRequestObject) (api.CreatePledgeResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts)
	if err != nil {
		return nil, err
	}
	pledgeID, err := h.Service.CreatePledge(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	pledge, err := h.Service.GetPledge(ctx, access.Event, pledgeID)
	return api.CreatePledge201JSONResponse(pledge), err
}

func (h Handler) UpdatePledge(ctx context.Context, request api.UpdatePledgeRequestObject) (api.UpdatePledgeResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts)
	if err != nil {
		return nil, err
	}
	if err := h.Service.UpdatePledge(ctx, request.ID, request.PledgeID, *request.Body); err != nil {
		return nil, err
	}
	pledge, err := h.Service.GetPledge(ctx, access.Event, request.PledgeID)
	return api.UpdatePledge200JSONResponse(pledge), err
}

func (h Handler) RemovePledge(ctx context.Context, request api.RemovePledgeRequestObject) (api.RemovePledgeResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts); err != nil {
		return nil, err
	}
	return api.RemovePledge204Response{}, h.Service.RemovePledge(ctx, request.ID, request.PledgeID)
}

func (h Handler) ReplacePledgeLink(ctx context.Context, request api.ReplacePledgeLinkRequestObject) (api.ReplacePledgeLinkResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts); err != nil {
		return nil, err
	}
	return api.ReplacePledgeLink204Response{}, h.Service.ReplaceLink(ctx, request.ID, request.PledgeID)
}

func (h Handler) RemindPledge(ctx context.Context, request api.RemindPledgeRequestObject) (api.RemindPledgeResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts)
	if err != nil {
		return nil, err
	}
	return api.RemindPledge204Response{}, h.Service.RemindPledge(ctx, access.Event, request.PledgeID, request.Params.IdempotencyKey)
}

func (h Handler) RemindOpenPledges(ctx context.Context, request api.RemindOpenPledgesRequestObject) (api.RemindOpenPledgesResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionRecordGifts)
	if err != nil {
		return nil, err
	}
	return api.RemindOpenPledges204Response{}, h.Service.RemindOpenPledges(ctx, access.Event, request.Params.IdempotencyKey)
}

func (h Handler) ExportPledges(ctx context.Context, request api.ExportPledgesRequestObject) (api.ExportPledgesResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook); err != nil {
		return nil, err
	}
	file, err := h.Service.ExportPledges(ctx, request.ID)
	return exportResponse{file}, err
}

// exportResponse replaces the generated response, which names no file.
type exportResponse struct{ body io.Reader }

func (r exportResponse) VisitExportPledgesResponse(c fiber.Ctx) error {
	return httpserver.SendCSV(c, "pledges.csv", r.body)
}
