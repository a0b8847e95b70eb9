package wallet

import (
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
)

var giftListHeader = []string{"Name", "Gift", "For", "Amount (NGN)", "Message", "Date (WAT)"}

type listedGift struct {
	ID          uuid.UUID
	DisplayName string
	Kind        Source
	// Purpose is the fund's title or the registry item's name.
	Purpose     string
	AmountKobo  int64
	Message     string
	SucceededAt time.Time
}

var giftListOrder = database.Order[listedGift, time.Time]{
	KeyColumn:   "gifts.succeeded_at",
	IDColumn:    "gifts.id",
	GetPosition: func(gift listedGift) (time.Time, uuid.UUID) { return gift.SucceededAt, gift.ID },
}

// OpenGiftList streams an event's gifts as CSV. Tickets and refunded gifts are left out.
func (s *Service) OpenGiftList(eventID uuid.UUID) io.Reader {
	return &csvStream[listedGift]{
		resources: s.Resources,
		header:    giftListHeader,
		findPage: func(db *gorm.DB, request database.PageRequest) (database.Page[listedGift], error) {
			return database.FindPage(selectListedGifts(db, eventID), giftListOrder, request)
		},
		toRecord: listedGift.toRecord,
	}
}

func selectListedGifts(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Table("gifts").
		Select(`gifts.id, gifts.display_name, gifts.kind, gifts.amount_kobo, gifts.message, gifts.succeeded_at,
			coalesce(funds.title, registry_items.name) AS purpose`).
		Joins("LEFT JOIN funds ON funds.id = gifts.fund_id").
		Joins("LEFT JOIN registry_items ON registry_items.id = gifts.registry_item_id").
		Where("gifts.event_id = ? AND gifts.status = 'succeeded'", eventID)
}

func (g listedGift) toRecord() []string {
	return []string{
		formatNameCell(g.DisplayName), sourceLabels[g.Kind], csvexport.EscapeText(g.Purpose),
		formatAmountCell(g.AmountKobo), csvexport.EscapeText(g.Message), formatTimeCell(g.SucceededAt),
	}
}
