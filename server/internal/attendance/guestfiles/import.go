package guestfiles

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/listparser"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

const minRowsForStatisticsRefresh = 1000

var errListChanged = apperror.Conflict("list_changed", "Your guest list changed while you were reviewing. Check the rows again before you save.")

// PreviewImport reports what ImportGuests would do with content, and changes nothing.
func (s *Service) PreviewImport(ctx context.Context, eventID uuid.UUID, content []byte, choices api.ImportChoices) (api.GuestImport, error) {
	file, rows, err := readRows(content, choices)
	if err != nil {
		return api.GuestImport{}, err
	}
	db := s.DB.WithContext(ctx)
	review, err := reviewRows(db, eventID, file, rows)
	if err != nil {
		return api.GuestImport{}, err
	}
	return review, guests.CheckCapacity(db, eventID, len(listAdditions(rows, choices.Actions)))
}

// ImportGuests adds and updates the guests of content in one transaction.
func (s *Service) ImportGuests(ctx context.Context, eventID uuid.UUID, content []byte, choices api.ImportChoices) (api.GuestImport, error) {
	file, rows, err := readRows(content, choices)
	if err != nil {
		return api.GuestImport{}, err
	}
	var result api.GuestImport
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		list, err := s.Guests.LockList(tx, eventID)
		if err != nil {
			return err
		}
		if result, err = reviewRows(tx, eventID, file, rows); err != nil {
			return err
		}
		additions := listAdditions(rows, choices.Actions)
		updates, err := listUpdates(rows, choices.Actions)
		if err != nil {
			return err
		}
		// A repeat after a lost response also has an outdated token, but nothing left to write.
		if choices.ReviewToken != nil && *choices.ReviewToken != result.ReviewToken && len(additions)+len(updates) > 0 {
			return errListChanged
		}
		result.CreatedCount, result.UpdatedCount = len(additions), len(updates)
		if err := list.UpdateDetails(updates); err != nil {
			return err
		}
		return list.AddInvitedGuests(additions)
	})
	if err != nil {
		return api.GuestImport{}, err
	}
	if result.CreatedCount >= minRowsForStatisticsRefresh {
		s.Jobs.EnqueueTask(guests.AnalyzeTaskName, eventID)
	}
	return result, nil
}

func readRows(content []byte, choices api.ImportChoices) (listparser.File, []*row, error) {
	mapping := listparser.Mapping{SheetNames: choices.Sheets, FieldByColumnKey: map[string]listparser.Field{}}
	for key, field := range choices.Columns {
		mapping.FieldByColumnKey[key] = listparser.Field(field)
	}
	file, err := listparser.Parse(content, mapping)
	rows := database.MapRows(file.Entries, func(entry listparser.Entry) *row { return newRow(entry, choices.Corrections[entry.Key]) })
	return file, rows, err
}

func reviewRows(db *gorm.DB, eventID uuid.UUID, file listparser.File, rows []*row) (api.GuestImport, error) {
	stored, err := guests.ListWithRemoved(db, eventID)
	if err != nil {
		return api.GuestImport{}, err
	}
	matchRows(rows, stored)
	return buildReview(file, rows)
}

func listAdditions(rows []*row, actionByKey map[string]api.ImportAction) []guests.Details {
	var additions []guests.Details
	for _, current := range rows {
		if current.resolveAction(actionByKey[current.key]) == api.ImportActionAdd {
			additions = append(additions, current.details)
		}
	}
	return additions
}

func listUpdates(rows []*row, actionByKey map[string]api.ImportAction) ([]guests.DetailsUpdate, error) {
	var updates []guests.DetailsUpdate
	rowByMatch := map[*person]*row{}
	for _, current := range rows {
		if current.resolveAction(actionByKey[current.key]) != api.ImportActionUpdate {
			continue
		}
		if earlier := rowByMatch[current.match]; earlier != nil {
			return nil, apperror.Invalid(fmt.Sprintf("Both %s and %s are marked as %s. Choose “Different” for one of them.",
				earlier.location, current.location, current.match.details.Name))
		}
		rowByMatch[current.match] = current
		if merged := current.mergeDetails(); merged != current.match.details {
			updates = append(updates, guests.DetailsUpdate{Guest: *current.match.guest, Details: merged})
		}
	}
	return updates, nil
}

// resolveAction returns what the import does with the row. chosen is empty if the host made no choice.
func (r *row) resolveAction(chosen api.ImportAction) api.ImportAction {
	isUndecided := r.status == api.ImportRowStatusPossibleDuplicate
	switch {
	case chosen == api.ImportActionSkip:
		return api.ImportActionSkip
	case r.status == api.ImportRowStatusValid, isUndecided && chosen == api.ImportActionAdd:
		return api.ImportActionAdd
	case r.status == api.ImportRowStatusUpdated, isUndecided && chosen == api.ImportActionUpdate && r.hasListedMatch():
		return api.ImportActionUpdate
	default:
		return api.ImportActionSkip
	}
}
