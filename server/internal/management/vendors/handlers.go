package vendors

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/vendors.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListVendors(ctx context.Context, request api.ListVendorsRequestObject) (api.ListVendorsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionMarkVendors)
	if err != nil {
		return nil, err
	}
	pageRequest := database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	page, err := ListVendors(h.Service.DB.WithContext(ctx), request.ID, request.Params.Filter, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListVendors200JSONResponse{Items: toResponses(page.Rows, access), NextCursor: page.NextCursor}, nil
}

func (h Handler) GetVendorTotals(ctx context.Context, request api.GetVendorTotalsRequestObject) (api.GetVendorTotalsResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionMarkVendors)
	if err != nil {
		return nil, err
	}
	totals, err := GetTotals(h.Service.DB.WithContext(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	response := api.GetVendorTotals200JSONResponse{VendorCount: totals.VendorCount, ArrivedCount: totals.ArrivedCount}
	if access.HasPermission(api.PermissionManageVendors) {
		response.FeeKobo, response.PaidKobo, response.OwedKobo = &totals.FeeKobo, &totals.PaidKobo, &totals.OwedKobo
	}
	return response, nil
}

func (h Handler) CreateVendor(ctx context.Context, request api.CreateVendorRequestObject) (api.CreateVendorResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageVendors)
	if err != nil {
		return nil, err
	}
	vendor, err := h.Service.CreateVendor(ctx, request.ID, request.Params.IdempotencyKey, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateVendor201JSONResponse(toResponse(vendor, access)), nil
}

func (h Handler) UpdateVendor(ctx context.Context, request api.UpdateVendorRequestObject) (api.UpdateVendorResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageVendors)
	if err != nil {
		return nil, err
	}
	vendor, err := h.Service.UpdateVendor(ctx, request.ID, request.VendorID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateVendor200JSONResponse(toResponse(vendor, access)), nil
}

func (h Handler) RemoveVendor(ctx context.Context, request api.RemoveVendorRequestObject) (api.RemoveVendorResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageVendors); err != nil {
		return nil, err
	}
	return api.RemoveVendor204Response{}, h.Service.RemoveVendor(ctx, request.ID, request.VendorID)
}

func (h Handler) MarkVendorArrived(ctx context.Context, request api.MarkVendorArrivedRequestObject) (api.MarkVendorArrivedResponseObject, error) {
	vendor, err := h.setArrival(ctx, request.ID, request.VendorID, true)
	return api.MarkVendorArrived200JSONResponse(vendor), err
}

func (h Handler) UndoVendorArrival(ctx context.Context, request api.UndoVendorArrivalRequestObject) (api.UndoVendorArrivalResponseObject, error) {
	vendor, err := h.setArrival(ctx, request.ID, request.VendorID, false)
	return api.UndoVendorArrival200JSONResponse(vendor), err
}

func (h Handler) setArrival(ctx context.Context, eventID, vendorID uuid.UUID, hasArrived bool) (api.Vendor, error) {
	access, err := h.Service.Events.Authorize(ctx, eventID, api.PermissionMarkVendors)
	if err != nil {
		return api.Vendor{}, err
	}
	vendor, err := h.Service.SetArrival(ctx, eventID, vendorID, hasArrived)
	return toResponse(vendor, access), err
}
