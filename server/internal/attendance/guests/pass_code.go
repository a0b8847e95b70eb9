package guests

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"strings"

	"github.com/google/uuid"
)

const passMACBytes = 8

// BuildPassCode returns the guest id, a dot, and the first 16 hex characters of its HMAC-SHA256.
func BuildPassCode(eventSecret []byte, guestID uuid.UUID) string {
	return SignCode(eventSecret, guestID.String())
}

// SignCode appends a dot and the truncated MAC to subject, so that a scanner can verify it offline.
func SignCode(eventSecret []byte, subject string) string {
	mac := hmac.New(sha256.New, eventSecret)
	mac.Write([]byte(subject))
	return subject + "." + hex.EncodeToString(mac.Sum(nil)[:passMACBytes])
}

// VerifyPassCode returns the guest id of a passCode that was built with eventSecret.
func VerifyPassCode(eventSecret []byte, passCode string) (guestID uuid.UUID, isValid bool) {
	encodedID, _, _ := strings.Cut(passCode, ".")
	guestID, err := uuid.Parse(encodedID)
	if err != nil {
		return uuid.Nil, false
	}
	if !hmac.Equal([]byte(passCode), []byte(BuildPassCode(eventSecret, guestID))) {
		return uuid.Nil, false
	}
	return guestID, true
}
