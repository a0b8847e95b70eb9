package registry

import (
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
)

var giftListHeader = []string{"Name", "Gift", "For", "Amount (NGN)", "Message", "Date (WAT)"}

type listedGift struct {
	ID          uuid.UUID
	DisplayName string
	Kind        wallet.Source
	// Purpose is the fund's title or the registry item's name.
	Purpose     string
	AmountKobo  int64
	Message     string
	SucceededAt time.Time
}

var giftListOrder = database.KeysetOrder[listedGift, time.Time]{
	KeyColumn:   "gifts.succeeded_at",
	IDColumn:    "gifts.id",
	GetPosition: func(gift listedGift) (time.Time, uuid.UUID) { return gift.SucceededAt, gift.ID },
}

// OpenGiftList streams an event's gifts as CSV. Tickets and refunded gifts are left out.
func (s *Service) OpenGiftList(eventID uuid.UUID) io.Reader {
	return &csvexport.Stream[listedGift]{
		DB:     s.DB,
		Logger: s.Logger,
		Header: giftListHeader,
		FindPage: func(db *gorm.DB, request database.PageRequest) (database.Page[listedGift], error) {
			return database.FindPage(selectListedGifts(db, eventID), giftListOrder, request)
		},
		ToRecord: listedGift.toRecord,
	}
}

func selectListedGifts(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return gifts.SelectCounted(db, eventID).
		Select(`gifts.id, gifts.display_name, gifts.kind, gifts.amount_kobo, gifts.message, gifts.succeeded_at,
			coalesce(funds.title, registry_items.name) AS purpose`).
		Joins("LEFT JOIN funds ON funds.id = gifts.fund_id").
		Joins("LEFT JOIN registry_items ON registry_items.id = gifts.registry_item_id")
}

func (g listedGift) toRecord() []string {
	return []string{
		csvexport.FormatNameCell(g.DisplayName), g.Kind.FormatLabel(), csvexport.EscapeText(g.Purpose),
		csvexport.FormatAmountCell(g.AmountKobo), csvexport.EscapeText(g.Message), csvexport.FormatTimeCell(g.SucceededAt),
	}
}
