package auth

import (
	"gorm.io/gorm"

	"ariya/internal/platform/erasure"
)

// ErasePersonalData ends the subject's sessions and leaves an empty users row, to which events and scans refer.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		"DELETE FROM sign_in_codes WHERE destination IN (@phone, @email)",
		"DELETE FROM sessions WHERE user_id = @user",
		"UPDATE users SET display_name = '', phone = NULL, email = NULL, push_token = NULL WHERE id = @user",
	)
}
