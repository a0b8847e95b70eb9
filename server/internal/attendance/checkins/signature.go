package checkins

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/optional"
)

// signature names the author of a scan or an undo that a linked device uploads.
// Its text is "<user id>.<device id>.<MAC>".
type signature struct {
	userID   uuid.UUID
	deviceID string
	mac      string
}

// parseSignature returns the zero value, which names no checker, for malformed text.
func parseSignature(text string) signature {
	parts := strings.Split(text, ".")
	if len(parts) != 3 || uuid.Validate(parts[0]) != nil || uuid.Validate(parts[1]) != nil {
		return signature{}
	}
	return signature{userID: uuid.MustParse(parts[0]), deviceID: parts[1], mac: parts[2]}
}

func (s signature) isValid(signingKey []byte, statement string) bool {
	return hmac.Equal([]byte(s.mac), []byte(hex.EncodeToString(computeMAC(signingKey, s.deviceID+":"+statement))))
}

// formatScanStatement and formatVoidStatement return what the app signs. testdata/scan-signatures.json tests both sides.
// The original entry, which has eventID, is not named.
func formatScanStatement(upload api.ScanUpload, eventID, scannedID uuid.UUID) string {
	statement := fmt.Sprintf("scan:%s:%s:%d:%d", upload.ID, scannedID, upload.ScannedAt.UnixMilli(), optional.GetOr(upload.AdmittedCount, 0))
	if checkpointID := optional.GetOr(upload.CheckpointID, eventID); checkpointID != eventID {
		return statement + ":" + checkpointID.String()
	}
	return statement
}

func formatVoidStatement(upload api.ScanUpload) string {
	return fmt.Sprintf("void:%s:%d", upload.ID, upload.VoidedAt.UnixMilli())
}

// deriveSigningKey does not use the event's secret, because every checker holds that.
func deriveSigningKey(authSecret string, eventID, userID uuid.UUID) []byte {
	return computeMAC([]byte(authSecret), fmt.Sprintf("scan signing key:%s:%s", eventID, userID))
}

func computeMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
