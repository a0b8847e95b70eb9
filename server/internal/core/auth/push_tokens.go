package auth

import (
	"encoding/json"

	"gorm.io/gorm"
)

// FindPushTokens implements notify.PushTokenFinder.
func FindPushTokens(db *gorm.DB, contacts []string) (map[string]string, error) {
	encodedContacts, err := json.Marshal(contacts)
	if err != nil {
		return nil, err
	}
	var rows []struct{ Contact, PushToken string }
	err = db.Raw(`
		WITH contacts AS (SELECT json_array_elements_text(?::json) AS contact)
		SELECT contact, push_token FROM contacts JOIN users ON phone = contact WHERE push_token IS NOT NULL
		UNION
		SELECT contact, push_token FROM contacts JOIN users ON email = contact WHERE push_token IS NOT NULL`,
		string(encodedContacts)).Scan(&rows).Error
	tokenByContact := make(map[string]string, len(rows))
	for _, row := range rows {
		tokenByContact[row.Contact] = row.PushToken
	}
	return tokenByContact, err
}
