package csvexport

import (
	"bytes"
	"context"
	"encoding/csv"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

const (
	exportPageSize    = 1000
	exportPageTimeout = 15 * time.Second
)

// Stream queries one page each time its reader has consumed the previous one,
// so a slow download holds neither the whole file nor a database connection.
type Stream[Row any] struct {
	DB       *gorm.DB
	Logger   *slog.Logger
	Header   []string
	FindPage func(db *gorm.DB, request database.PageRequest) (database.Page[Row], error)
	ToRecord func(row Row) []string

	buffer     bytes.Buffer
	writer     *csv.Writer
	cursor     *string
	isFinished bool
}

func (s *Stream[Row]) Read(output []byte) (int, error) {
	if s.buffer.Len() == 0 && !s.isFinished {
		if err := s.fillBuffer(); err != nil {
			s.Logger.Error("CSV export failed after its response began", "error", err)
			return 0, err
		}
	}
	return s.buffer.Read(output)
}

func (s *Stream[Row]) fillBuffer() (err error) {
	if s.writer != nil {
		return s.writeNextPage()
	}
	if s.writer, err = NewWriter(&s.buffer); err != nil {
		return err
	}
	return s.writer.WriteAll([][]string{s.Header})
}

func (s *Stream[Row]) writeNextPage() error {
	// The request's context ends when the handler returns, which is before the body is read.
	ctx, cancel := context.WithTimeout(database.WithWorkload(context.Background(), database.WorkloadBackground), exportPageTimeout)
	defer cancel()
	page, err := s.FindPage(s.DB.WithContext(ctx), database.PageRequest{Limit: new(exportPageSize), Cursor: s.cursor})
	if err != nil {
		return err
	}
	s.cursor, s.isFinished = page.NextCursor, page.NextCursor == nil
	return s.writer.WriteAll(database.MapRows(page.Rows, s.ToRecord))
}
