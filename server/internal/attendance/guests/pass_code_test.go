package guests_test

import (
	"encoding/hex"
	"encoding/json"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/attendance/guests"
)

type passCodeVector struct {
	Secret   string
	GuestID  uuid.UUID
	PassCode string
	Invalid  []string
}

func loadPassCodeVector(t *testing.T) (vector passCodeVector, secret []byte) {
	content, err := os.ReadFile("../../../testdata/pass-codes.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &vector))
	secret, err = hex.DecodeString(vector.Secret)
	require.NoError(t, err)
	return vector, secret
}

func TestPassCodeMatchesTheVector(t *testing.T) {
	t.Parallel()
	vector, secret := loadPassCodeVector(t)

	assert.Equal(t, vector.PassCode, guests.BuildPassCode(secret, vector.GuestID))
}

func TestValidPassCodeGivesItsGuestID(t *testing.T) {
	t.Parallel()
	vector, secret := loadPassCodeVector(t)

	guestID, isValid := guests.VerifyPassCode(secret, vector.PassCode)

	assert.True(t, isValid)
	assert.Equal(t, vector.GuestID, guestID)
}

func TestAlteredPassCodesAreInvalid(t *testing.T) {
	t.Parallel()
	vector, secret := loadPassCodeVector(t)

	for _, passCode := range vector.Invalid {
		_, isValid := guests.VerifyPassCode(secret, passCode)
		assert.False(t, isValid, passCode)
	}
}
