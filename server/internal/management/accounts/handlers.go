package accounts

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/auth"
)

// Handler serves the operations of openapi/accounts.yaml.
type Handler struct{ Service *Service }

func (h Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Service.DeleteAccount(ctx, auth.GetCaller(ctx))
}

func (h Handler) GetHelpLinks(context.Context, api.GetHelpLinksRequestObject) (api.GetHelpLinksResponseObject, error) {
	return api.GetHelpLinks200JSONResponse(h.Service.HelpLinks), nil
}
