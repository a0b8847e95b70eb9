package giftbook

import (
	"cmp"
	"context"
	"io"
	"strconv"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

var exportHeader = []string{
	"Name", "Gift", "Purpose", "Amount (NGN)", "Message", "Date (WAT)", "Round", "Method", "Quantity", "Reference", "Item", "Note", "Recorded by",
}

// exportColumnsSQL reads the fields that toRecord uses.
const exportColumnsSQL = "id, display_name, kind, amount_kobo, message, succeeded_at, method, item_description, note," + descriptionColumnsSQL

var methodLabels = map[api.GiftMethod]string{
	api.GiftMethodCheckout:     "Ariya checkout",
	api.GiftMethodBankTransfer: "Ariya bank transfer",
	api.GiftMethodCash:         "Cash",
	api.GiftMethodTransfer:     "Transfer",
	api.GiftMethodCheque:       "Cheque",
	api.GiftMethodItem:         "Item",
}

// OpenExport streams an event's gifts as CSV. Refunded and voided gifts are left out, so the amounts sum to the totals.
func (s *Service) OpenExport(ctx context.Context, event events.Event) (io.Reader, error) {
	giftStyle, err := sprays.ReadGiftStyle(s.DB.WithContext(ctx), event)
	if err != nil {
		return nil, err
	}
	return &csvexport.Stream[Entry]{
		DB:     s.DB,
		Logger: s.Logger,
		Header: exportHeader,
		FindPage: func(db *gorm.DB, request database.PageRequest) (database.Page[Entry], error) {
			return database.FindPage(selectListed(db, event.ID).Where(gifts.IsReceivedSQL).Select(exportColumnsSQL), oldestFirst, request)
		},
		ToRecord: func(entry Entry) []string { return entry.toRecord(giftStyle) },
	}, nil
}

func (e Entry) toRecord(giftStyle api.GiftStyle) []string {
	kindLabel := formatKind(e.Kind, giftStyle)
	return []string{
		csvexport.FormatNameCell(text.FromOptional(e.DisplayName)), kindLabel, csvexport.EscapeText(cmp.Or(e.PurposeTitle, kindLabel)),
		csvexport.FormatAmountCell(e.AmountKobo), csvexport.EscapeText(e.Message), csvexport.FormatTimeCell(*e.SucceededAt),
		csvexport.EscapeText(e.RoundTitle), methodLabels[e.Method], strconv.Itoa(e.Quantity), csvexport.EscapeText(e.Reference),
		csvexport.EscapeText(e.ItemDescription), csvexport.EscapeText(e.Note), csvexport.EscapeText(e.RecordedByName),
	}
}

func formatKind(kind api.GiftKind, giftStyle api.GiftStyle) string {
	if kind == api.GiftKindGeneral {
		return "General gift"
	}
	return wallet.Source(kind).FormatLabel(giftStyle)
}
