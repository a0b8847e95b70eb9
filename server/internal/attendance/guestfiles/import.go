package guestfiles

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
)

const minRowsForStatisticsRefresh = 1000

// PreviewImport reports what ImportGuests would do with content, and changes nothing.
func (s *Service) PreviewImport(ctx context.Context, eventID uuid.UUID, content []byte) (api.GuestImport, error) {
	file, err := parseFile(content)
	if err != nil {
		return api.GuestImport{}, err
	}
	db := s.DB.WithContext(ctx)
	newGuests, err := markDuplicates(db, eventID, file.rows)
	if err != nil {
		return api.GuestImport{}, err
	}
	return file.toResponse(0), guests.CheckCapacity(db, eventID, len(newGuests))
}

// ImportGuests adds the valid rows of content in one transaction.
func (s *Service) ImportGuests(ctx context.Context, eventID uuid.UUID, content []byte) (api.GuestImport, error) {
	file, err := parseFile(content)
	if err != nil {
		return api.GuestImport{}, err
	}
	var newGuests []guests.Details
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		list, err := s.Guests.LockList(tx, eventID)
		if err != nil {
			return err
		}
		if newGuests, err = markDuplicates(tx, eventID, file.rows); err != nil {
			return err
		}
		return list.AddInvitedGuests(newGuests)
	})
	if err != nil {
		return api.GuestImport{}, err
	}
	if len(newGuests) >= minRowsForStatisticsRefresh {
		s.Jobs.EnqueueTask(guests.AnalyzeTaskName, eventID)
	}
	return file.toResponse(len(newGuests)), nil
}

// markDuplicates marks the rows that repeat a listed guest or an earlier row, and returns the other valid rows.
func markDuplicates(db *gorm.DB, eventID uuid.UUID, rows []row) ([]guests.Details, error) {
	stored, err := guests.ListWithRemoved(db, eventID)
	if err != nil {
		return nil, err
	}
	listed, imported := identitySet{}, identitySet{}
	for _, guest := range stored {
		if guest.RemovedAt == nil {
			listed.Add(guest.GetDetails())
		}
	}
	var newGuests []guests.Details
	for index := range rows {
		switch row := &rows[index]; {
		case row.status == api.ImportRowStatusInvalid:
		case listed.Contains(row.details):
			row.status, row.message = api.ImportRowStatusDuplicate, "Already on your guest list."
		case imported.Contains(row.details):
			row.status, row.message = api.ImportRowStatusDuplicate, "Repeats an earlier row."
		default:
			imported.Add(row.details)
			newGuests = append(newGuests, row.details)
		}
	}
	return newGuests, nil
}

func (f parsedFile) toResponse(createdCount int) api.GuestImport {
	return api.GuestImport{CreatedCount: createdCount, Rows: database.MapRows(f.rows, row.toResponse), Notes: append([]string{}, f.notes...)}
}

func (r row) toResponse() api.ImportRow {
	return api.ImportRow{
		RowNumber: r.number, Status: r.status, Message: r.message, MaxPartySize: r.details.MaxPartySize,
		Name: truncateCell(r.details.Name), Phone: truncateCell(r.details.Phone), Email: truncateCell(r.details.Email),
		GroupName: truncateCell(r.details.GroupName), TableLabel: truncateCell(r.details.TableLabel),
	}
}

// truncateCell keeps an overlong cell from filling a response.
func truncateCell(cell string) string {
	return fmt.Sprintf("%.100s", cell)
}
