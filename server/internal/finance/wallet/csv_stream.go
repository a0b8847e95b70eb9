package wallet

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"time"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"ariya/internal/platform/clock"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
	"ariya/internal/platform/infra"
	"ariya/internal/platform/money"
)

const (
	exportPageSize    = 1000
	exportPageTimeout = 15 * time.Second
)

// csvStream queries one page each time its reader has consumed the previous one,
// so a slow download holds neither the whole file nor a database connection.
type csvStream[Row any] struct {
	resources *infra.Resources
	header    []string
	findPage  func(db *gorm.DB, request database.PageRequest) (database.Page[Row], error)
	toRecord  func(row Row) []string

	buffer     bytes.Buffer
	writer     *csv.Writer
	cursor     *string
	isFinished bool
}

func (s *csvStream[Row]) Read(output []byte) (int, error) {
	if s.buffer.Len() == 0 && !s.isFinished {
		if err := s.fillBuffer(); err != nil {
			s.resources.Logger.Error("CSV export failed after its response began", "error", err)
			return 0, err
		}
	}
	return s.buffer.Read(output)
}

func (s *csvStream[Row]) fillBuffer() (err error) {
	if s.writer != nil {
		return s.writeNextPage()
	}
	if s.writer, err = csvexport.NewWriter(&s.buffer); err != nil {
		return err
	}
	return s.writer.WriteAll([][]string{s.header})
}

func (s *csvStream[Row]) writeNextPage() error {
	// The request's context ends when the handler returns, which is before the body is read.
	ctx, cancel := context.WithTimeout(context.Background(), exportPageTimeout)
	defer cancel()
	page, err := s.findPage(s.resources.DB.WithContext(ctx), database.PageRequest{Limit: new(exportPageSize), Cursor: s.cursor})
	if err != nil {
		return err
	}
	s.cursor, s.isFinished = page.NextCursor, page.NextCursor == nil
	return s.writer.WriteAll(database.MapRows(page.Rows, s.toRecord))
}

// csvResponse replaces the generated responses, which copy the whole body into memory.
type csvResponse struct{ body io.Reader }

func (r csvResponse) VisitExportStatementResponse(c fiber.Ctx) error {
	return r.sendFile(c, "statement.csv")
}

func (r csvResponse) VisitExportGiftListResponse(c fiber.Ctx) error {
	return r.sendFile(c, "gift-list.csv")
}

func (r csvResponse) sendFile(c fiber.Ctx, fileName string) error {
	c.Attachment(fileName)
	c.Set(fiber.HeaderContentType, "text/csv; charset=utf-8")
	return c.SendStream(r.body)
}

// formatAmountCell writes kobo as "-1024.10", which a spreadsheet reads as a number.
func formatAmountCell(kobo int64) string {
	if kobo < 0 {
		return "-" + formatAmountCell(-kobo)
	}
	return fmt.Sprintf("%d.%02d", kobo/money.KoboPerNaira, kobo%money.KoboPerNaira)
}

func formatTimeCell(moment time.Time) string {
	return moment.In(clock.WAT).Format(time.DateTime)
}

func formatNameCell(name string) string {
	if name == "" {
		return "Anonymous"
	}
	return csvexport.EscapeText(name)
}
