package closingaccount

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/sprays"
	"ariya/internal/sales/shop"
)

// IncomeLine is the money that was received for one purpose, by method. It is before fees and after refunds.
type IncomeLine struct {
	Purpose string
	// PaidKobo came through Ariya. The other amounts were recorded by hand.
	PaidKobo     int64
	CashKobo     int64
	TransferKobo int64
	ChequeKobo   int64
}

// SumRecorded adds the amounts that Ariya never held.
func (l IncomeLine) SumRecorded() int64 { return l.CashKobo + l.TransferKobo + l.ChequeKobo }

// SumMethods adds every amount of the line.
func (l IncomeLine) SumMethods() int64 { return l.PaidKobo + l.SumRecorded() }

// Income is everything that an event has received. A purpose without money has no line.
type Income struct {
	Gifts []IncomeLine
	Sales []IncomeLine
	// ItemCount is the number of recorded items, which have no amount.
	ItemCount int
}

// SumGifts returns the subtotal of Gifts.
func (i Income) SumGifts() IncomeLine { return sumLines("All gifts", i.Gifts) }

// SumAll returns the total of Gifts and Sales.
func (i Income) SumAll() IncomeLine {
	return sumLines("Total received", slices.Concat(i.Gifts, i.Sales))
}

// salesReaders each return the line of one kind of sale.
var salesReaders = []func(db *gorm.DB, eventID uuid.UUID) (IncomeLine, error){readTicketLine, readShopLine}

// ReadIncome returns the income of event. db may be a transaction.
func ReadIncome(db *gorm.DB, event events.Event) (Income, error) {
	breakdown, err := gifts.GetBreakdown(db, event.ID)
	if err != nil {
		return Income{}, err
	}
	giftLines, err := readGiftLines(db, event, breakdown)
	if err != nil {
		return Income{}, err
	}
	salesLines := make([]IncomeLine, len(salesReaders))
	for index, readLine := range salesReaders {
		if salesLines[index], err = readLine(db, event.ID); err != nil {
			return Income{}, err
		}
	}
	return Income{Gifts: removeEmptyLines(giftLines), Sales: removeEmptyLines(salesLines), ItemCount: breakdown.CountItems()}, nil
}

func readGiftLines(db *gorm.DB, event events.Event, breakdown gifts.Breakdown) ([]IncomeLine, error) {
	giftStyle, err := sprays.ReadGiftStyle(db, event)
	if err != nil {
		return nil, err
	}
	funds, err := registry.ListFunds(db, event.ID)
	if err != nil {
		return nil, err
	}
	lines := []IncomeLine{newGiftLine(wallet.SourceSpray.FormatLabel(giftStyle), breakdown.FilterByKind(api.GiftKindSpray))}
	for _, fund := range funds {
		lines = append(lines, newGiftLine(fund.Title, breakdown.FilterByFund(fund.ID)))
	}
	return append(lines,
		newGiftLine("Registry", breakdown.FilterByKind(api.GiftKindRegistry)),
		newGiftLine("General gifts", breakdown.FilterByKind(api.GiftKindGeneral)),
	), nil
}

func newGiftLine(purpose string, breakdown gifts.Breakdown) IncomeLine {
	return IncomeLine{
		Purpose:      purpose,
		PaidKobo:     breakdown.FilterPaid().Sum().Kobo,
		CashKobo:     breakdown.FilterByMethod(api.GiftMethodCash).Sum().Kobo,
		TransferKobo: breakdown.FilterByMethod(api.GiftMethodTransfer).Sum().Kobo,
		ChequeKobo:   breakdown.FilterByMethod(api.GiftMethodCheque).Sum().Kobo,
	}
}

// readTicketLine asks the ledger and not the tickets, which differ from the money after a partial or an unfunded refund.
func readTicketLine(db *gorm.DB, eventID uuid.UUID) (IncomeLine, error) {
	paidKobo, err := wallet.SumRemainingGross(db, eventID, wallet.SourceTicket)
	return IncomeLine{Purpose: "Tickets", PaidKobo: paidKobo}, err
}

func readShopLine(db *gorm.DB, eventID uuid.UUID) (IncomeLine, error) {
	paidKobo, err := wallet.SumRemainingGross(db, eventID, wallet.SourceShop)
	if err != nil {
		return IncomeLine{}, err
	}
	recorded, err := shop.GetRecordedTotals(db, eventID)
	return IncomeLine{Purpose: "Shop", PaidKobo: paidKobo, CashKobo: recorded.CashKobo, TransferKobo: recorded.TransferKobo}, err
}

func removeEmptyLines(lines []IncomeLine) []IncomeLine {
	return slices.DeleteFunc(lines, func(line IncomeLine) bool { return line.SumMethods() == 0 })
}

func sumLines(purpose string, lines []IncomeLine) IncomeLine {
	total := IncomeLine{Purpose: purpose}
	for _, line := range lines {
		total.PaidKobo += line.PaidKobo
		total.CashKobo += line.CashKobo
		total.TransferKobo += line.TransferKobo
		total.ChequeKobo += line.ChequeKobo
	}
	return total
}
