package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// usageCheckInterval separates an upload from its first check, and each check from the next.
const usageCheckInterval = 14 * 24 * time.Hour

// DeleteUnusedImages deletes the images that two consecutive checks have found unused.
func (s *Service) DeleteUnusedImages(ctx context.Context) error {
	return database.PruneInBatches(func() (imageCount int, err error) {
		err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
			imageCount, err = checkDueImages(tx, s.Clock.Now())
			return err
		})
		return imageCount, err
	})
}

func checkDueImages(tx *gorm.DB, now time.Time) (imageCount int, err error) {
	// FOR UPDATE conflicts with the lock that a new reference takes, so the later statements see every reference.
	var imageIDs []uuid.UUID
	err = tx.Raw(`
		SELECT id FROM images WHERE coalesce(checked_at, created_at) <= ?
		ORDER BY coalesce(checked_at, created_at) LIMIT ? FOR UPDATE SKIP LOCKED`,
		now.Add(-usageCheckInterval), database.PruneBatchSize).Scan(&imageIDs).Error
	if err != nil {
		return 0, fmt.Errorf("lock images to check: %w", err)
	}
	imageArray := database.FormatUUIDArray(imageIDs)
	isDue, isUnused := gorm.Expr("id = ANY(?::uuid[])", imageArray), gorm.Expr("id NOT IN (SELECT find_used_images(?::uuid[]))", imageArray)
	if err := tx.Exec("DELETE FROM images WHERE ? AND is_unused AND ?", isDue, isUnused).Error; err != nil {
		return 0, fmt.Errorf("delete unused images: %w", err)
	}
	return len(imageIDs), tx.Exec("UPDATE images SET checked_at = ?, is_unused = ? WHERE ?", now, isUnused, isDue).Error
}
