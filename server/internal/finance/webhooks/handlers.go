package webhooks

import (
	"context"
	"io"

	"ariya/internal/api"
)

// Handler serves the operation of openapi/webhooks.yaml.
type Handler struct{ Service *Service }

func (h Handler) ReceivePaystackWebhook(
	ctx context.Context, request api.ReceivePaystackWebhookRequestObject,
) (api.ReceivePaystackWebhookResponseObject, error) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	return api.ReceivePaystackWebhook200Response{}, h.Service.HandleWebhook(ctx, Webhook{
		Body: body, LegacySignature: request.Params.XPaystackSignature, TimestampedSignature: request.Params.PaystackSignature,
	})
}
