package guestfiles

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/listparser"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// maxNoteItemCount is the number of sheets, columns or headings that one note names.
const maxNoteItemCount = 12

// buildReview describes an import before it is applied, so its counts are 0.
func buildReview(file parsedFile, rows []*row) (api.GuestImport, error) {
	review := api.GuestImport{
		Rows:    database.MapRows(rows, func(current *row) api.ImportRow { return current.describeSubEvents(current.toResponse()) }),
		Columns: database.MapRows(file.Columns, file.toColumnResponse), Notes: listNotes(file),
		Sheets: database.MapRows(file.Sheets, func(sheet listparser.Sheet) api.ImportSheet {
			return api.ImportSheet{Name: sheet.Name, RowCount: sheet.RowCount, IsSelected: sheet.IsSelected}
		}),
	}
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(review.Rows); err != nil {
		return api.GuestImport{}, fmt.Errorf("hash %d import rows: %w", len(rows), err)
	}
	review.ReviewToken = hex.EncodeToString(hash.Sum(nil))
	return review, nil
}

func (r *row) toResponse() api.ImportRow {
	response := api.ImportRow{
		Key: r.key, SheetName: text.ToOptional(r.sheetName), RowNumber: r.number, Status: r.status, Message: r.message, InvalidField: r.invalidField,
		Name: truncateCell(r.details.Name), Phone: truncateCell(r.details.Phone), Email: truncateCell(r.details.Email),
		MaxPartySize: r.details.MaxPartySize, GroupName: truncateCell(r.details.GroupName), TableLabel: truncateCell(r.details.TableLabel),
		Note: fmt.Sprintf("%.*s", guests.MaxNoteLength, r.details.Note),
	}
	if r.match == nil {
		return response
	}
	response.Match = &api.ImportMatch{Name: r.match.details.Name, Changes: []api.ImportChange{}}
	if guest := r.match.guest; guest != nil {
		response.Match.GuestID, response.Match.IsRemoved = &guest.ID, guest.RemovedAt != nil
	}
	if r.hasListedMatch() {
		response.Match.Changes = listChanges(r.match.details, r.mergeDetails())
	}
	return response
}

func (f parsedFile) toColumnResponse(column listparser.Column) api.ImportColumn {
	response := api.ImportColumn{
		Key: column.Key, Label: truncateCell(column.Label), Samples: database.MapRows(column.Samples, truncateCell),
		SheetNames: append([]string{}, column.SheetNames...), Field: api.ImportField(column.Field), IsUncertain: column.IsUncertain,
	}
	if meaning, isClaimed := f.subEventColumnByKey[column.Key]; isClaimed {
		response.SubEventColumn = &meaning
	}
	return response
}

func listNotes(file parsedFile) []string {
	var skippedSheets, skippedColumns []string
	for _, sheet := range file.Sheets {
		if !sheet.IsSelected {
			skippedSheets = append(skippedSheets, sheet.Name)
		}
	}
	for _, column := range file.Columns {
		isInSelectedSheet := len(column.SheetNames) == 0 ||
			slices.ContainsFunc(column.SheetNames, func(name string) bool { return !slices.Contains(skippedSheets, name) })
		if _, isClaimed := file.subEventColumnByKey[column.Key]; column.Field == listparser.FieldIgnored && !isClaimed && isInSelectedSheet {
			skippedColumns = append(skippedColumns, column.Label)
		}
	}
	notes := appendNote([]string{}, "Sheets not imported", skippedSheets)
	notes = appendNote(notes, "Columns not imported", skippedColumns)
	return appendNote(notes, "Read as headings, not guests", file.Headings)
}

func appendNote(notes []string, subject string, items []string) []string {
	if len(items) == 0 {
		return notes
	}
	note := subject + ": " + strings.Join(database.MapRows(items[:min(len(items), maxNoteItemCount)], truncateCell), ", ")
	if len(items) > maxNoteItemCount {
		note += " and " + text.FormatCount(len(items)-maxNoteItemCount) + " more"
	}
	return append(notes, note+".")
}

// truncateCell keeps an overlong cell from filling a response.
func truncateCell(cell string) string {
	return fmt.Sprintf("%.100s", cell)
}
