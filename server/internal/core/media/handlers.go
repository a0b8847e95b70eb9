package media

import (
	"bytes"
	"context"

	"ariya/internal/api"
	"ariya/internal/platform/httpserver"
)

// Handler serves the operations of openapi/media.yaml.
type Handler struct{ Service *Service }

func (h Handler) UploadImage(ctx context.Context, request api.UploadImageRequestObject) (api.UploadImageResponseObject, error) {
	upload, err := httpserver.ReadUpload(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := h.Service.StoreImage(ctx, request.Params.IdempotencyKey, upload)
	if err != nil {
		return nil, err
	}
	return api.UploadImage201JSONResponse{ID: image.ID, URL: *h.Service.BuildURL(&image.ID), Width: image.Width, Height: image.Height}, nil
}

func (h Handler) GetImage(ctx context.Context, request api.GetImageRequestObject) (api.GetImageResponseObject, error) {
	content, err := h.Service.GetJPEG(ctx, request.ID, request.Params.Size)
	if err != nil {
		return nil, err
	}
	return api.GetImage200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetImage200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, nil
}
