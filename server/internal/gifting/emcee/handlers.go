package emcee

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/emcee.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetMcLink(ctx context.Context, request api.GetMcLinkRequestObject) (api.GetMcLinkResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	url, err := h.Service.FindLinkURL(ctx, request.ID)
	return api.GetMcLink200JSONResponse{URL: url}, err
}

func (h Handler) IssueMcLink(ctx context.Context, request api.IssueMcLinkRequestObject) (api.IssueMcLinkResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	url, err := h.Service.IssueLink(ctx, request.ID)
	return api.IssueMcLink200JSONResponse{URL: url}, err
}

func (h Handler) RevokeMcLink(ctx context.Context, request api.RevokeMcLinkRequestObject) (api.RevokeMcLinkResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	return api.RevokeMcLink204Response{}, h.Service.RevokeLink(ctx, request.ID)
}
