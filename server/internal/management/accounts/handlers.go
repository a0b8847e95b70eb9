package accounts

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/text"
)

// Handler serves the operations of openapi/accounts.yaml.
type Handler struct{ Service *Service }

func (h Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Service.DeleteAccount(ctx, auth.GetCaller(ctx))
}

func (h Handler) GetHelpLinks(context.Context, api.GetHelpLinksRequestObject) (api.GetHelpLinksResponseObject, error) {
	cfg := h.Service.Config
	return api.GetHelpLinks200JSONResponse{
		TermsURL: text.ToOptional(cfg.TermsURL), PrivacyURL: text.ToOptional(cfg.PrivacyURL), SupportURL: text.ToOptional(cfg.SupportURL),
	}, nil
}
