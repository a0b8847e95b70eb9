package questions

import (
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Handler serves the operations of openapi/questions.yaml.
type Handler struct{ Service *Service }

func (h Handler) ListQuestions(ctx context.Context, request api.ListQuestionsRequestObject) (api.ListQuestionsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	pageRequest := database.PageRequest{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	page, err := database.FindPage(selectQuestions(h.Service.DB.WithContext(ctx), request.ID), questionOrder, pageRequest)
	return api.ListQuestions200JSONResponse{Items: database.MapRows(page.Rows, toResponse), NextCursor: page.NextCursor}, err
}

func (h Handler) CreateQuestion(ctx context.Context, request api.CreateQuestionRequestObject) (api.CreateQuestionResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	created, err := h.Service.CreateQuestion(ctx, access.Event, request.Params.IdempotencyKey, *request.Body)
	return api.CreateQuestion201JSONResponse(created), err
}

func (h Handler) UpdateQuestion(ctx context.Context, request api.UpdateQuestionRequestObject) (api.UpdateQuestionResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	updated, err := h.Service.UpdateQuestion(ctx, access.Event, request.QuestionID, *request.Body)
	return api.UpdateQuestion200JSONResponse(updated), err
}

func (h Handler) RemoveQuestion(ctx context.Context, request api.RemoveQuestionRequestObject) (api.RemoveQuestionResponseObject, error) {
	access, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests)
	if err != nil {
		return nil, err
	}
	_, err = h.Service.UpdateQuestion(ctx, access.Event, request.QuestionID, api.QuestionInput{IsRemoved: new(true)})
	return api.RemoveQuestion204Response{}, err
}

func (h Handler) ListAnswers(ctx context.Context, request api.ListAnswersRequestObject) (api.ListAnswersResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	page, err := ListAnswers(h.Service.DB.WithContext(ctx), request.ID, request.QuestionID, request.Params)
	return api.ListAnswers200JSONResponse(page), err
}

func (h Handler) GetAnswerTotals(ctx context.Context, request api.GetAnswerTotalsRequestObject) (api.GetAnswerTotalsResponseObject, error) {
	if _, err := h.Service.Events.Authorize(ctx, request.ID, api.PermissionManageGuests); err != nil {
		return nil, err
	}
	totals, err := GetTotals(h.Service.DB.WithContext(ctx), request.ID)
	return api.GetAnswerTotals200JSONResponse(totals), err
}

func (h Handler) UpdateOwnAnswers(ctx context.Context, request api.UpdateOwnAnswersRequestObject) (api.UpdateOwnAnswersResponseObject, error) {
	return api.UpdateOwnAnswers204Response{}, h.Service.UpdateOwnAnswers(ctx, request.Token, request.Body.Answers)
}
