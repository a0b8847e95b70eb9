package pledges

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"ariya/internal/platform/clock"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/text"
)

var exportHeader = []string{"Name", "Phone", "Purpose", "Pledged (NGN)", "Paid (NGN)", "Written off (NGN)", "Balance (NGN)", "Due", "Recorded (WAT)"}

// ExportPledges returns an event's pledges as CSV, without their personal links. maxPledgeCount bounds its size.
func (s *Service) ExportPledges(ctx context.Context, eventID uuid.UUID) (io.Reader, error) {
	db := s.DB.WithContext(ctx)
	var pledges []Pledge
	if err := selectPledges(db).Where("event_id = ?", eventID).Order("sequence").Find(&pledges).Error; err != nil {
		return nil, fmt.Errorf("read pledges of event %s: %w", eventID, err)
	}
	titleByFundID, err := s.ListFundTitles(db, eventID)
	if err != nil {
		return nil, err
	}
	records := [][]string{exportHeader}
	for _, pledge := range pledges {
		records = append(records, pledge.toRecord(text.FromOptional(findFundTitle(pledge, titleByFundID))))
	}
	var file bytes.Buffer
	writer, err := csvexport.NewWriter(&file)
	if err != nil {
		return nil, err
	}
	return &file, writer.WriteAll(records)
}

func (p Pledge) toRecord(fundTitle string) []string {
	dueDate := ""
	if p.DueAt != nil {
		dueDate = p.DueAt.In(clock.WAT).Format(time.DateOnly)
	}
	return []string{
		csvexport.EscapeText(p.DisplayName), csvexport.EscapeText(text.FromOptional(p.Phone)), csvexport.EscapeText(fundTitle),
		csvexport.FormatAmountCell(p.AmountKobo), csvexport.FormatAmountCell(p.PaidKobo),
		csvexport.FormatAmountCell(p.computeWrittenOffKobo()), csvexport.FormatAmountCell(p.BalanceKobo),
		dueDate, csvexport.FormatTimeCell(p.CreatedAt),
	}
}
