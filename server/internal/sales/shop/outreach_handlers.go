package shop

import (
	"context"
	"io"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/platform/httpserver"
)

func (h Handler) PreviewShopReminders(ctx context.Context, request api.PreviewShopRemindersRequestObject) (api.PreviewShopRemindersResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	preview, err := h.Service.PreviewReminders(ctx, access.Event)
	return api.PreviewShopReminders200JSONResponse(preview), err
}

func (h Handler) RemindOwingOrders(ctx context.Context, request api.RemindOwingOrdersRequestObject) (api.RemindOwingOrdersResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	return api.RemindOwingOrders204Response{}, h.Service.RemindOwingOrders(ctx, access.Event, request.Params.IdempotencyKey)
}

func (h Handler) RemindShopOrder(ctx context.Context, request api.RemindShopOrderRequestObject) (api.RemindShopOrderResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders)
	if err != nil {
		return nil, err
	}
	return api.RemindShopOrder204Response{}, h.Service.RemindOrder(ctx, access.Event, request.OrderID, request.Params.IdempotencyKey)
}

func (h Handler) ExportShopOrders(ctx context.Context, request api.ExportShopOrdersRequestObject) (api.ExportShopOrdersResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageOrders); err != nil {
		return nil, err
	}
	file, err := h.Service.ExportOrders(ctx, request.ID)
	return exportResponse{file}, err
}

// exportResponse replaces the generated response, which names no file.
type exportResponse struct{ body io.Reader }

func (r exportResponse) VisitExportShopOrdersResponse(c fiber.Ctx) error {
	return httpserver.SendCSV(c, "orders.csv", r.body)
}
