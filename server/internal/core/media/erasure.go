package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ImageUse is an image that an event of HostID shows.
type ImageUse struct{ ImageID, HostID uuid.UUID }

// TransferImages makes each host the owner of the image that they use, so it outlives its uploader's account.
func TransferImages(tx *gorm.DB, uses []ImageUse) error {
	for _, use := range uses {
		if err := tx.Model(&Image{ID: use.ImageID}).Update("owner_id", use.HostID).Error; err != nil {
			return fmt.Errorf("transfer image %s: %w", use.ImageID, err)
		}
	}
	return nil
}

// DeleteImages deletes images, so their URLs stop working. The foreign keys clear every reference to them.
func DeleteImages(tx *gorm.DB, imageIDs []uuid.UUID) error {
	return tx.Where("id IN ?", imageIDs).Delete(&Image{}).Error
}

// ErasePersonalData deletes the images that the subject owns.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM images WHERE owner_id = @user")
}
