package board

import (
	"context"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/database"
)

// maxCommitDelay is how long before the first read a gift can be confirmed, commit after that read, and still be announced.
const maxCommitDelay = time.Minute

// boardChanges is the difference between two consecutive reads.
type boardChanges struct {
	update api.BoardUpdate
	// needsSnapshot reports a change that an update cannot express.
	needsSnapshot bool
}

// changeTracker finds new gifts by id. A time or sequence cursor would skip a gift that commits late.
type changeTracker struct {
	service *Service
	eventID uuid.UUID
	state   boardState
	// trackedSince is a whole second, like ReceivedAt. A change to an older gift causes a snapshot.
	trackedSince time.Time
	// knownGiftIDs holds every gift from trackedSince on that state counts. It is nil before the first read.
	knownGiftIDs idSet
}

// readChanges replaces state with a new read. After an error state and knownGiftIDs are unchanged.
func (t *changeTracker) readChanges(ctx context.Context, hasOnlyGiftChanges bool) (boardChanges, error) {
	if t.knownGiftIDs == nil {
		t.trackedSince = t.service.Clock.Now().Add(-maxCommitDelay).Truncate(time.Second)
	}
	var current boardState
	var newGifts []api.BoardGift
	giftIDs := t.knownGiftIDs
	err := t.service.runConsistentRead(ctx, func(tx *gorm.DB) (err error) {
		if hasOnlyGiftChanges && t.knownGiftIDs != nil {
			current, err = refreshGifts(tx, t.state)
		} else {
			current, err = t.service.readState(tx, t.eventID)
		}
		if err != nil {
			return err
		}
		newGifts = slices.DeleteFunc(slices.Clone(current.Gifts), func(gift api.BoardGift) bool {
			return giftIDs[gift.ID] || gift.ReceivedAt.Before(t.trackedSince)
		})
		// The feed does not explain the count after a refund, or when a new gift is not among the latest.
		if giftIDs == nil || t.state.GiftCount+len(newGifts) != current.GiftCount {
			giftIDs, newGifts, err = t.compareTrackedGifts(tx, current.Settings)
		}
		return err
	})
	if err != nil {
		return boardChanges{}, err
	}

	for _, gift := range newGifts {
		giftIDs[gift.ID] = true
	}
	changes := compareStates(t.state, current, newGifts)
	t.state, t.knownGiftIDs = current, giftIDs
	return changes, nil
}

// compareTrackedGifts returns the id of every gift from trackedSince on, and those of them that the previous read did not count.
func (t *changeTracker) compareTrackedGifts(tx *gorm.DB, settings api.BoardSettings) (idSet, []api.BoardGift, error) {
	var ids []uuid.UUID
	if err := gifts.SelectCounted(tx, t.eventID).Where("succeeded_at >= ?", t.trackedSince).Pluck("id", &ids).Error; err != nil {
		return nil, nil, err
	}
	allIDs := newIDSet(ids)
	if t.knownGiftIDs == nil {
		return allIDs, nil, nil
	}
	newIDs := slices.DeleteFunc(ids, func(id uuid.UUID) bool { return t.knownGiftIDs[id] })
	newGifts, err := ReadGifts(gifts.SelectCounted(tx, t.eventID).Where("id = ANY(?::uuid[])", database.FormatUUIDArray(newIDs)), settings)
	return allIDs, newGifts, err
}

func compareStates(previous, current boardState, newGifts []api.BoardGift) boardChanges {
	update := api.BoardUpdate{
		TotalKobo: current.TotalKobo, GiftCount: current.GiftCount, SprayCount: current.SprayCount,
		Gifts: newGifts, Fund: current.Fund, Round: current.Round,
	}
	if !reflect.DeepEqual(previous.Leaderboard, current.Leaderboard) {
		update.Leaderboard = current.Leaderboard
	}
	return boardChanges{update: update, needsSnapshot: hasOtherChanges(previous, current, newGifts)}
}

// hasOtherChanges reports a difference that newGifts do not explain, such as a refund or a new setting.
func hasOtherChanges(previous, current boardState, newGifts []api.BoardGift) bool {
	if !slices.Equal(current.hiddenIDs, previous.hiddenIDs) || !reflect.DeepEqual(current.Settings, previous.Settings) {
		return true
	}
	if len(newGifts) == 0 {
		return !reflect.DeepEqual(previous.BoardSnapshot, current.BoardSnapshot)
	}
	// An update cannot remove the round or rename a gift.
	if (previous.Round != nil && current.Round == nil) || hasRenamedGift(previous.Gifts, current.Gifts) {
		return true
	}
	if current.Settings.HideAmounts {
		return current.GiftCount != previous.GiftCount+len(newGifts)
	}
	expectedKobo := *previous.TotalKobo
	for _, gift := range newGifts {
		expectedKobo += *gift.AmountKobo
	}
	return *current.TotalKobo != expectedKobo
}

func hasRenamedGift(previous, current []api.BoardGift) bool {
	previousNames := make(map[uuid.UUID]string, len(previous))
	for _, gift := range previous {
		previousNames[gift.ID] = gift.DisplayName
	}
	return slices.ContainsFunc(current, func(gift api.BoardGift) bool {
		previousName, isKnown := previousNames[gift.ID]
		return isKnown && previousName != gift.DisplayName
	})
}
