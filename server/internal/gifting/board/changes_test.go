package board

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
)

// buildConsecutiveStates returns two states that differ only by newGifts.
func buildConsecutiveStates() (previous, current boardState, newGifts []api.BoardGift) {
	earlierGift, newGift := api.BoardGift{ID: uuid.New(), DisplayName: "Ada"}, api.BoardGift{ID: uuid.New(), DisplayName: "Tola"}
	previous.Settings.HideAmounts, previous.Round = true, &api.BoardRound{Title: "Everybody"}
	current = previous
	previous.GiftCount, previous.Gifts = 1, []api.BoardGift{earlierGift}
	current.GiftCount, current.Gifts = 2, []api.BoardGift{newGift, earlierGift}
	return previous, current, []api.BoardGift{newGift}
}

func TestNewGiftAloneNeedsNoSnapshot(t *testing.T) {
	t.Parallel()
	assert.False(t, compareStates(buildConsecutiveStates()).needsSnapshot)
}

func TestRoundThatEndsWithANewGiftNeedsASnapshot(t *testing.T) {
	t.Parallel()
	previous, current, newGifts := buildConsecutiveStates()

	current.Round = nil

	assert.True(t, compareStates(previous, current, newGifts).needsSnapshot)
}

func TestNameThatIsRemovedWithANewGiftNeedsASnapshot(t *testing.T) {
	t.Parallel()
	previous, current, newGifts := buildConsecutiveStates()

	current.Gifts[1].DisplayName = anonymousName

	assert.True(t, compareStates(previous, current, newGifts).needsSnapshot)
}
