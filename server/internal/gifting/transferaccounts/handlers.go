package transferaccounts

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

// Handler serves the operations of openapi/transferaccounts.yaml.
type Handler struct{ Service *Service }

func (h Handler) GetTransferAccount(ctx context.Context, request api.GetTransferAccountRequestObject) (api.GetTransferAccountResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	response, err := h.buildResponse(ctx, access.Event)
	return api.GetTransferAccount200JSONResponse{TransferAccountResultJSONResponse: response}, err
}

func (h Handler) UpdateTransferAccount(
	ctx context.Context, request api.UpdateTransferAccountRequestObject,
) (api.UpdateTransferAccountResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts)
	if err != nil {
		return nil, err
	}
	if err := h.Service.UpdateAccount(ctx, access.Event, *request.Body); err != nil {
		return nil, err
	}
	response, err := h.buildResponse(ctx, access.Event)
	return api.UpdateTransferAccount200JSONResponse{TransferAccountResultJSONResponse: response}, err
}

func (h Handler) CloseTransferAccount(
	ctx context.Context, request api.CloseTransferAccountRequestObject,
) (api.CloseTransferAccountResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGifts); err != nil {
		return nil, err
	}
	return api.CloseTransferAccount204Response{}, h.Service.CloseAccount(ctx, request.ID)
}

func (h Handler) buildResponse(ctx context.Context, event events.Event) (response api.TransferAccountResultJSONResponse, err error) {
	db := h.Service.DB.WithContext(ctx)
	account, err := getAccount(db, event.ID)
	if err != nil {
		return response, err
	}
	response.Enabled, response.Status, response.HideSenderNames = account.IsEnabled, account.Status, account.HideSenderNames
	switch {
	// The sweep that closes the account of such an event may not have run yet.
	case account.ClosedAt != nil || (account.isOpen() && !event.Allows(api.EventActionGive)):
		response.Enabled, response.Status = false, api.TransferAccountStatusClosed
	case account.Status == api.TransferAccountStatusCreating:
		response.IsDelayed = account.AttemptCount > 1
	case account.Status == api.TransferAccountStatusActive:
		response.BankName, response.AccountNumber, response.AccountName = &account.BankName, &account.AccountNumber, &account.AccountName
		config, err := h.Service.Sprays.GetConfig(db, event.ID)
		if err != nil {
			return response, err
		}
		response.Details, err = FindDetails(db, event, config)
		return response, err
	case h.Service.BankSlug == "":
		response.Status = api.TransferAccountStatusUnavailable
	case account.Status == api.TransferAccountStatusFailed:
		response.FailureReason = &account.FailureReason
	}
	return response, nil
}
