package auth

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/contact"
)

// Handler serves the operations of openapi/auth.yaml.
type Handler struct{ Service *Service }

func (h Handler) SendCode(ctx context.Context, request api.SendCodeRequestObject) (api.SendCodeResponseObject, error) {
	destination, err := contact.Parse(request.Body.Phone, request.Body.Email)
	if err != nil {
		return nil, err
	}
	return api.SendCode204Response{}, h.Service.SendCode(ctx, destination)
}

func (h Handler) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	destination, err := contact.Parse(request.Body.Phone, request.Body.Email)
	if err != nil {
		return nil, err
	}
	user, token, err := h.Service.SignIn(ctx, destination, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse{Token: token, User: toUserResponse(user)}, nil
}

func (h Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Service.SignOut(ctx)
}

func (h Handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	return api.GetProfile200JSONResponse(toUserResponse(GetCaller(ctx))), nil
}

func (h Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	user, err := h.Service.UpdateProfile(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateProfile200JSONResponse(toUserResponse(user)), nil
}

func (h Handler) AddContact(ctx context.Context, request api.AddContactRequestObject) (api.AddContactResponseObject, error) {
	destination, err := contact.Parse(request.Body.Phone, request.Body.Email)
	if err != nil {
		return nil, err
	}
	user, err := h.Service.SetContact(ctx, destination, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.AddContact200JSONResponse(toUserResponse(user)), nil
}

func (h Handler) VerifyFreshCode(ctx context.Context, request api.VerifyFreshCodeRequestObject) (api.VerifyFreshCodeResponseObject, error) {
	destination, err := contact.Parse(request.Body.Phone, request.Body.Email)
	if err != nil {
		return nil, err
	}
	return api.VerifyFreshCode204Response{}, h.Service.VerifyFreshCode(ctx, destination, request.Body.Code)
}

func toUserResponse(user User) api.User {
	return api.User{
		ID: user.ID, DisplayName: user.DisplayName, Phone: user.Phone, Email: user.Email,
		PushToken: user.PushToken, CreatedAt: user.CreatedAt,
	}
}
