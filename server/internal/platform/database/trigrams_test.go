package database

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestTrigramConditionRequiresOnlyTrigramsThatEveryMatchHas(t *testing.T) {
	t.Parallel()
	eventID := uuid.MustParse("0a1b2c3d-0000-4000-8000-000000000000")
	for fragment, expected := range map[string][]any{
		"bola":    {"0a1b2c3dbol,0a1b2c3dola"},
		"  bo":    {"0a1b2c3d  b,0a1b2c3d bo"},
		"o'ade@x": {"0a1b2c3dade"},
		"bo":      nil,
		"李明":      nil,
	} {
		assert.Equal(t, expected, BuildTrigramCondition("keys", eventID, fragment).Vars, fragment)
	}
}
