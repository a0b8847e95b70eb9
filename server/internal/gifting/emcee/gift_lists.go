package emcee

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/gifting/board"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/database"
)

// PageSize is the largest number of gifts in a GiftList, and in a batch of marks.
const PageSize = 50

const (
	oldestFirstSQL  = "succeeded_at, gifts.id"
	entryColumnsSQL = "gifts.id, coalesce((SELECT title FROM rounds WHERE rounds.id = gifts.round_id), '') AS round_title"
)

// Gift is a gift as the board shows it, with its round.
type Gift struct {
	api.BoardGift
	// RoundTitle is empty for a gift outside rounds.
	RoundTitle string
	// BatchID is uuid.Nil for an unread gift.
	BatchID uuid.UUID
}

// GiftList is one page of the read or the unread gifts.
type GiftList struct {
	Gifts []Gift
	// TotalCount includes the gifts of the other pages.
	TotalCount int
	// NextCursor is set only on the read gifts. Marking the unread ones reveals the next.
	NextCursor *string
}

// listEntry is a gift's position in a list. It holds nothing that the host can hide.
type listEntry struct {
	ID         uuid.UUID
	RoundTitle string
	BatchID    uuid.UUID
	Sequence   int64
}

var lastReadFirst = database.KeysetOrder[listEntry, int64]{
	KeyColumn:    "read_marks.sequence",
	IDColumn:     "gifts.id",
	IsDescending: true,
	GetPosition:  func(entry listEntry) (int64, uuid.UUID) { return entry.Sequence, entry.ID },
}

func countGifts(tx *gorm.DB, eventID uuid.UUID, isReadOut bool) (giftCount int, err error) {
	err = gifts.SelectCountedTotals(tx, eventID).Where("is_read_out = ?", isReadOut).Select("coalesce(sum(gift_count), 0)").Scan(&giftCount).Error
	return giftCount, err
}

// listUnread selects by is_read_out, which a trigger copies from the marks. A time or sequence cursor would skip a gift that commits late.
func listUnread(tx *gorm.DB, eventID uuid.UUID, settings api.BoardSettings) (GiftList, error) {
	totalCount, err := countGifts(tx, eventID, false)
	if err != nil {
		return GiftList{}, err
	}
	unread := gifts.SelectCounted(tx, eventID).Where("NOT is_read_out")
	var entries []listEntry
	if err := unread.Select(entryColumnsSQL).Order(oldestFirstSQL).Limit(PageSize).Find(&entries).Error; err != nil {
		return GiftList{}, err
	}
	listed, err := loadGifts(gifts.SelectCounted(tx, eventID), entries, settings)
	return GiftList{Gifts: listed, TotalCount: totalCount}, err
}

func listRead(tx *gorm.DB, eventID uuid.UUID, settings api.BoardSettings, cursor string) (GiftList, error) {
	totalCount, err := countGifts(tx, eventID, true)
	if err != nil {
		return GiftList{}, err
	}
	read := gifts.SelectCounted(tx, eventID).Joins("JOIN read_marks ON read_marks.event_id = gifts.event_id AND gift_id = gifts.id")
	request := database.PageRequest{Limit: new(PageSize), Cursor: &cursor}
	page, err := database.FindPage(read.Select(entryColumnsSQL+", batch_id, read_marks.sequence"), lastReadFirst, request)
	if err != nil {
		return GiftList{}, err
	}
	listed, err := loadGifts(gifts.SelectCounted(tx, eventID), page.Rows, settings)
	return GiftList{Gifts: listed, TotalCount: totalCount, NextCursor: page.NextCursor}, err
}

// loadGifts reads the gifts of entries from counted, in the order of entries.
func loadGifts(counted *gorm.DB, entries []listEntry, settings api.BoardSettings) ([]Gift, error) {
	if len(entries) == 0 {
		return nil, nil
	}
	ids := database.MapRows(entries, func(entry listEntry) uuid.UUID { return entry.ID })
	boardGifts, err := board.ReadGifts(counted.Where("gifts.id = ANY(?::uuid[])", database.FormatUUIDArray(ids)), settings)
	giftsByID := make(map[uuid.UUID]api.BoardGift, len(boardGifts))
	for _, gift := range boardGifts {
		giftsByID[gift.ID] = gift
	}
	return database.MapRows(entries, func(entry listEntry) Gift {
		return Gift{BoardGift: giftsByID[entry.ID], RoundTitle: entry.RoundTitle, BatchID: entry.BatchID}
	}), err
}
