// Package media stores uploaded images in PostgreSQL.
package media

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"image"
	"image/jpeg"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/quota"
)

const maxDailyUploadsPerUser = 200

// Image is an immutable JPEG. Its random id is its only access control.
type Image struct {
	ID        uuid.UUID
	OwnerID   uuid.UUID
	JPEG      []byte `gorm:"column:jpeg"`
	Width     int
	Height    int
	CreatedAt time.Time
}

// Service stores and serves images.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
}

// StoreImage re-encodes upload and stores it for the caller.
func (s *Service) StoreImage(ctx context.Context, key *uuid.UUID, upload []byte) (Image, error) {
	db, owner, now := s.DB.WithContext(ctx), auth.GetCaller(ctx), s.Clock.Now()
	uploads := quota.Quota{
		Key:           "images:" + owner.ID.String(),
		WindowStart:   clock.TruncateToDay(now),
		Limit:         maxDailyUploadsPerUser,
		ExceededError: apperror.RateLimited("You can upload 200 photos a day. Please continue tomorrow."),
	}
	if err := uploads.Consume(db, 1); err != nil {
		return Image{}, err
	}
	encoded, err := reencodeImage(ctx, upload)
	if err != nil {
		return Image{}, err
	}
	request := idempotency.NewRequest("images:"+owner.ID.String(), key, sha256.Sum256(upload))
	return idempotency.CreateOnce(ctx, s.DB, request, func(_ *gorm.DB, imageID uuid.UUID) (Image, error) {
		encoded.ID, encoded.OwnerID, encoded.CreatedAt = imageID, owner.ID, now
		return encoded, nil
	})
}

func getImage(db *gorm.DB, imageID uuid.UUID) (Image, error) {
	return database.TakeRow[Image](db.Where("id = ?", imageID), "photo")
}

// GetDimensions returns the width and height of an image without reading its content.
func GetDimensions(db *gorm.DB, imageID uuid.UUID) (width, height int, err error) {
	stored, err := getImage(db.Select("width", "height"), imageID)
	return stored.Width, stored.Height, err
}

// DecodeImage returns the pixels of an image. Call it within RunRender.
func DecodeImage(db *gorm.DB, imageID uuid.UUID) (image.Image, error) {
	stored, err := getImage(db, imageID)
	if err != nil {
		return nil, err
	}
	return jpeg.Decode(bytes.NewReader(stored.JPEG))
}

// ResolveImageID checks the image id in the request field named field. An empty value is no image.
// The image cannot be deleted until tx ends.
func (s *Service) ResolveImageID(tx *gorm.DB, field, value string) (*uuid.UUID, error) {
	if value == "" {
		return nil, nil
	}
	errUnknownImage := apperror.InvalidField(field, "We couldn’t find this photo. Add it again.")
	imageID, err := uuid.Parse(value)
	if err != nil {
		return nil, errUnknownImage
	}
	result := tx.Exec("SELECT FROM images WHERE id = ? FOR KEY SHARE", imageID)
	if result.Error != nil {
		return nil, fmt.Errorf("lock image %s: %w", imageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errUnknownImage
	}
	return &imageID, nil
}

// BuildURL returns the public URL of an image, or nil when imageID is nil.
func (s *Service) BuildURL(imageID *uuid.UUID) *string {
	if imageID == nil {
		return nil
	}
	return new(s.PublicURL + "/images/" + imageID.String())
}
