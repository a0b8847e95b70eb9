package shop

import (
	"context"
	"io"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
	"ariya/internal/sales/orders"
)

var exportHeader = []string{
	"Order", "Buyer", "Phone", "Email", "Status", "Items",
	"Total (NGN)", "Paid online (NGN)", "Paid to the host (NGN)", "Owing (NGN)", "To hand back (NGN)", "Ordered (WAT)", "Collected (WAT)",
}

var statusLabels = map[orders.Status]string{
	orders.StatusPending: "Not paid", orders.StatusOwing: "Owing", orders.StatusPaid: "Paid",
	orders.StatusCollected: "Collected", orders.StatusCancelled: "Cancelled",
}

// DescribeStatus returns the order's status in users' words.
func (o Order) DescribeStatus() string {
	return statusLabels[o.Status]
}

// ExportOrders returns an event's placed orders as CSV. Each variant has a column of quantities, which a spreadsheet can sum.
func (s *Service) ExportOrders(ctx context.Context, eventID uuid.UUID) (io.Reader, error) {
	products, err := ListAllProducts(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return nil, err
	}
	header := slices.Clone(exportHeader)
	var variantIDs []uuid.UUID
	for _, product := range products {
		for _, variant := range product.Variants {
			header = append(header, csvexport.EscapeText(orders.Line{Name: product.Name, VariantName: variant.Name}.FormatName()))
			variantIDs = append(variantIDs, variant.ID)
		}
	}
	oldestOrderFirst := newestOrderFirst
	oldestOrderFirst.IsDescending = false
	return &csvexport.Stream[Order]{
		DB: s.DB, Logger: s.Logger, Header: header,
		FindPage: func(db *gorm.DB, request database.PageRequest) (database.Page[Order], error) {
			return database.FindPage(SelectPlacedOrders(db, eventID), oldestOrderFirst, request)
		},
		ToRecord: func(order Order) []string { return append(order.toRecord(), order.listQuantityCells(variantIDs)...) },
	}, nil
}

func (o Order) toRecord() []string {
	collectedAt := ""
	if o.CollectedAt != nil {
		collectedAt = csvexport.FormatTimeCell(*o.CollectedAt)
	}
	var recordedKobo int64
	for _, payment := range o.Payments {
		if payment.Method != orders.MethodOnline {
			recordedKobo += payment.KeptKobo
		}
	}
	return []string{
		strconv.Itoa(*o.Number), csvexport.EscapeText(o.BuyerName),
		csvexport.EscapeText(text.FromOptional(o.BuyerPhone)), csvexport.EscapeText(text.FromOptional(o.BuyerEmail)),
		o.DescribeStatus(), csvexport.EscapeText(o.describeKeptLines()),
		csvexport.FormatAmountCell(o.TotalKobo), csvexport.FormatAmountCell(o.PaidKobo - recordedKobo), csvexport.FormatAmountCell(recordedKobo),
		csvexport.FormatAmountCell(o.ComputeOwedKobo()), csvexport.FormatAmountCell(o.SumHandBackKobo()),
		csvexport.FormatTimeCell(*o.PlacedAt), collectedAt,
	}
}

// listQuantityCells leaves the cell of a variant empty when the order has no line of it.
func (o Order) listQuantityCells(variantIDs []uuid.UUID) []string {
	cells := make([]string, len(variantIDs))
	for _, line := range o.Lines {
		// A variant that was created during the download has no column.
		if index := slices.Index(variantIDs, line.StockID); index >= 0 {
			cells[index] = strconv.Itoa(line.CountKept())
		}
	}
	return cells
}
