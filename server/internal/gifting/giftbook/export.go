package giftbook

import (
	"cmp"
	"io"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

var exportHeader = []string{
	"Name", "Gift", "Purpose", "Amount (NGN)", "Message", "Date (WAT)", "Round", "Method", "Quantity", "Reference", "Item", "Note", "Recorded by",
}

var methodLabels = map[api.GiftMethod]string{
	api.GiftMethodCheckout:     "Ariya checkout",
	api.GiftMethodBankTransfer: "Ariya bank transfer",
	api.GiftMethodCash:         "Cash",
	api.GiftMethodTransfer:     "Transfer",
	api.GiftMethodCheque:       "Cheque",
	api.GiftMethodItem:         "Item",
}

// OpenExport streams an event's gifts as CSV. Refunded and voided gifts are left out, so the amounts sum to the totals.
func (s *Service) OpenExport(eventID uuid.UUID) io.Reader {
	return &csvexport.Stream[Entry]{
		DB:     s.DB,
		Logger: s.Logger,
		Header: exportHeader,
		FindPage: func(db *gorm.DB, request database.PageRequest) (database.Page[Entry], error) {
			return database.FindPage(selectListed(db, eventID).Where(gifts.IsReceivedSQL).Select(descriptionColumnsSQL), oldestFirst, request)
		},
		ToRecord: Entry.toRecord,
	}
}

func (e Entry) toRecord() []string {
	return []string{
		csvexport.FormatNameCell(text.FromOptional(e.DisplayName)), formatKind(e.Kind), csvexport.EscapeText(cmp.Or(e.PurposeTitle, formatKind(e.Kind))),
		csvexport.FormatAmountCell(e.AmountKobo), csvexport.EscapeText(e.Message), csvexport.FormatTimeCell(*e.SucceededAt),
		csvexport.EscapeText(e.RoundTitle), methodLabels[e.Method], strconv.Itoa(e.Quantity), csvexport.EscapeText(e.Reference),
		csvexport.EscapeText(e.ItemDescription), csvexport.EscapeText(e.Note), csvexport.EscapeText(e.RecordedByName),
	}
}

func formatKind(kind api.GiftKind) string {
	if kind == api.GiftKindGeneral {
		return "General gift"
	}
	return wallet.Source(kind).FormatLabel()
}
