package media

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData deletes the images that the subject uploaded.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx, "DELETE FROM images WHERE owner_id = @user")
}
