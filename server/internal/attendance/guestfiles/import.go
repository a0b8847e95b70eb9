package guestfiles

import (
	"context"
	"crypto/sha256"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/listparser"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
)

const minRowsForStatisticsRefresh = 1000

var errListChanged = apperror.Conflict("list_changed", "Your guest list changed while you were reviewing. Check the rows again before you save.")

// PreviewImport reports what ImportGuests would do with content, and changes nothing.
func (s *Service) PreviewImport(ctx context.Context, event events.Event, content []byte, choices api.ImportChoices) (api.GuestImport, error) {
	file, rows, err := readRows(event, content, choices)
	if err != nil {
		return api.GuestImport{}, err
	}
	db := s.DB.WithContext(ctx)
	review, err := reviewRows(db, event.ID, file, rows)
	if err != nil {
		return api.GuestImport{}, err
	}
	return review, guests.CheckCapacity(db, event.ID, len(listAdditions(rows, choices.Actions)))
}

// guestImport holds the counts of one import, which a repeated Idempotency-Key returns again.
type guestImport struct {
	ID           uuid.UUID
	CreatedCount int
	UpdatedCount int
}

// ImportGuests adds and updates the guests of content in one transaction.
// A repeated key returns the first counts, with the rows as they compare to the list now.
func (s *Service) ImportGuests(
	ctx context.Context, event events.Event, key *uuid.UUID, content []byte, choices api.ImportChoices,
) (api.GuestImport, error) {
	file, rows, err := readRows(event, content, choices)
	if err != nil {
		return api.GuestImport{}, err
	}
	create := func(tx *gorm.DB, importID uuid.UUID) (api.GuestImport, error) {
		result, err := s.writeRows(tx, event.ID, file, rows, choices)
		if err != nil {
			return api.GuestImport{}, err
		}
		return result, tx.Create(&guestImport{ID: importID, CreatedCount: result.CreatedCount, UpdatedCount: result.UpdatedCount}).Error
	}
	load := func(tx *gorm.DB, importID uuid.UUID) (api.GuestImport, error) {
		var first guestImport
		if err := tx.Where("id = ?", importID).Take(&first).Error; err != nil {
			return api.GuestImport{}, err
		}
		result, err := reviewRows(tx, event.ID, file, rows)
		result.CreatedCount, result.UpdatedCount = first.CreatedCount, first.UpdatedCount
		return result, err
	}
	request := idempotency.NewRequest("guest-imports:"+event.ID.String(), key, []any{sha256.Sum256(content), choices})
	result, err := idempotency.RunOnce(ctx, s.DB, request, create, load)
	if err != nil {
		return api.GuestImport{}, err
	}
	if result.CreatedCount >= minRowsForStatisticsRefresh {
		s.Jobs.EnqueueTask(guests.AnalyzeTaskName, event.ID)
	}
	return result, nil
}

func (s *Service) writeRows(
	tx *gorm.DB, eventID uuid.UUID, file parsedFile, rows []*row, choices api.ImportChoices,
) (api.GuestImport, error) {
	list, err := s.Guests.LockList(tx, eventID)
	if err != nil {
		return api.GuestImport{}, err
	}
	result, err := reviewRows(tx, eventID, file, rows)
	if err != nil {
		return api.GuestImport{}, err
	}
	additions := listAdditions(rows, choices.Actions)
	updates, err := listUpdates(rows, choices.Actions)
	if err != nil {
		return api.GuestImport{}, err
	}
	// A repeat without an Idempotency-Key also has an outdated token, but nothing left to write.
	if choices.ReviewToken != nil && *choices.ReviewToken != result.ReviewToken && len(additions)+len(updates) > 0 {
		return api.GuestImport{}, errListChanged
	}
	result.CreatedCount, result.UpdatedCount = len(additions), len(updates)
	if err := list.UpdateDetails(updates); err != nil {
		return api.GuestImport{}, err
	}
	return result, list.AddInvitedGuests(additions)
}

type parsedFile struct {
	listparser.File
	subEventColumnByKey map[string]api.SubEventColumn
}

func readRows(event events.Event, content []byte, choices api.ImportChoices) (parsedFile, []*row, error) {
	subEvents := subEventColumns{names: listSubEventNames(event), choices: choices, columnByKey: map[string]api.SubEventColumn{}}
	mapping := listparser.Mapping{SheetNames: choices.Sheets, FieldByColumnKey: map[string]listparser.Field{}, ClaimColumn: subEvents.claimColumn}
	for key, field := range choices.Columns {
		mapping.FieldByColumnKey[key] = listparser.Field(field)
	}
	file, err := listparser.Parse(content, mapping)
	rows := database.MapRows(file.Entries, func(entry listparser.Entry) *row { return newRow(&event, entry, choices.Corrections[entry.Key]) })
	subEvents.applyTo(rows, file)
	return parsedFile{File: file, subEventColumnByKey: subEvents.columnByKey}, rows, err
}

func reviewRows(db *gorm.DB, eventID uuid.UUID, file parsedFile, rows []*row) (api.GuestImport, error) {
	stored, err := guests.ListWithRemoved(db, eventID)
	if err != nil {
		return api.GuestImport{}, err
	}
	matchRows(rows, stored)
	return buildReview(file, rows)
}

func listAdditions(rows []*row, actionByKey map[string]api.ImportAction) []guests.Invitee {
	var additions []guests.Invitee
	for _, current := range rows {
		if current.resolveAction(actionByKey[current.key]) == api.ImportActionAdd {
			additions = append(additions, guests.Invitee{Details: current.details, SubEventInvitations: current.buildNewGuest().SubEventInvitations})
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
		if merged := current.mergeDetails(); merged != current.match.details || current.changesSubEvents() {
			updates = append(updates, guests.DetailsUpdate{Guest: current.buildUpdatedGuest(), Details: merged})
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
