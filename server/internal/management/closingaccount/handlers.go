package closingaccount

import (
	"context"

	"ariya/internal/api"
)

// Handler serves the operations of openapi/closingaccount.yaml.
type Handler struct{ Service *Service }

func (h Handler) SignClosingAccountLink(ctx context.Context, request api.SignClosingAccountLinkRequestObject) (api.SignClosingAccountLinkResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionViewGiftBook)
	if err != nil {
		return nil, err
	}
	url, err := h.Service.SignURL(access)
	return api.SignClosingAccountLink200JSONResponse{URL: url}, err
}
