package media

import (
	"context"
	"fmt"
	"image"

	"github.com/google/uuid"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"ariya/internal/api"
)

// imageVariant is an image in one size. It is rendered on its first request and deleted with the image,
// so requests can cause at most one render and one row for each image and size.
type imageVariant struct {
	ImageID uuid.UUID
	Size    api.ImageSize
	JPEG    []byte `gorm:"column:jpeg"`
}

type variantFormat struct {
	frame    image.Point
	resize   func(photo image.Image, frame image.Point) image.Image
	maxBytes int
}

var formatsBySize = map[api.ImageSize]variantFormat{
	api.ImageSizeThumbnail: {image.Pt(240, 240), cropToFill, 15_000},
	api.ImageSizeSmall:     {image.Pt(560, 420), reduceToFit, 28_000},
	api.ImageSizeMedium:    {image.Pt(880, 720), reduceToFit, 41_000},
	api.ImageSizeLarge:     {image.Pt(1200, 1200), reduceToFit, 160_000},
	// WhatsApp shows no preview image above 300 KB.
	api.ImageSizePreview: {image.Pt(1200, 630), centerOnBackdrop, 250_000},
}

// variantRenders makes concurrent requests for one variant share a render.
var variantRenders singleflight.Group

// GetJPEG returns an image in size, or as it is stored when size is nil.
func (s *Service) GetJPEG(ctx context.Context, imageID uuid.UUID, size *api.ImageSize) ([]byte, error) {
	db := s.DB.WithContext(ctx)
	if size == nil {
		stored, err := getImage(db, imageID)
		return stored.JPEG, err
	}
	content, err, _ := variantRenders.Do(imageID.String()+string(*size), func() (any, error) {
		var variant imageVariant
		result := db.Where("image_id = ? AND size = ?", imageID, *size).Find(&variant)
		if result.Error != nil {
			return nil, result.Error
		}
		if result.RowsAffected > 0 {
			return variant.JPEG, nil
		}
		return RunRender(ctx, func() ([]byte, error) { return createVariant(db, imageID, *size) })
	})
	if err != nil {
		return nil, err
	}
	return content.([]byte), nil
}

func createVariant(db *gorm.DB, imageID uuid.UUID, size api.ImageSize) ([]byte, error) {
	photo, err := DecodeImage(db, imageID)
	if err != nil {
		return nil, err
	}
	format := formatsBySize[size]
	content, err := EncodeJPEG(format.resize(photo, format.frame), format.maxBytes)
	if err != nil {
		return nil, err
	}
	// The image may have been deleted meanwhile, and another instance may have stored the variant.
	err = db.Exec(`
		INSERT INTO image_variants (image_id, size, jpeg)
		SELECT id, ?, ? FROM images WHERE id = ? FOR KEY SHARE
		ON CONFLICT DO NOTHING`, size, content, imageID).Error
	if err != nil {
		return nil, fmt.Errorf("store size %s of image %s: %w", size, imageID, err)
	}
	return content, nil
}
