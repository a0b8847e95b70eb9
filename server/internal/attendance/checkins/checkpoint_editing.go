package checkins

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// maxCheckpointCount is the limit for one sub-event, besides its entry.
const maxCheckpointCount = 10

var errEntryCheckpoint = apperror.Conflict("entry_checkpoint", "An entry follows its session. Edit the session instead.")

// CreateCheckpoint adds a checkpoint to the sub-event of input, or else to the original one.
func (s *Service) CreateCheckpoint(ctx context.Context, eventID uuid.UUID, key *uuid.UUID, input api.CheckpointInput) (Checkpoint, error) {
	request := idempotency.NewRequest("checkpoints:"+eventID.String(), key, input)
	return idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, checkpointID uuid.UUID) (Checkpoint, error) {
		event, err := s.lockForEditing(tx, eventID)
		if err != nil {
			return Checkpoint{}, err
		}
		subEvent, hasOriginal := event.FindSubEvent(eventID)
		if !hasOriginal {
			subEvent = event.GetCurrentSubEvent()
		}
		checkpoint := applyInput(Checkpoint{
			ID: checkpointID, EventID: eventID, SubEventID: subEvent.ID, Kind: api.CheckpointKindPerPerson, Audience: events.Audience{IsForEveryone: true},
		}, input)
		return checkpoint, checkCheckpoint(tx, event, checkpoint)
	})
}

// UpdateCheckpoint changes the fields that input sets.
func (s *Service) UpdateCheckpoint(ctx context.Context, eventID, checkpointID uuid.UUID, input api.CheckpointInput) (edited Checkpoint, err error) {
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.lockForEditing(tx, eventID)
		if err != nil {
			return err
		}
		previous, err := GetCheckpoint(tx, event, checkpointID)
		if err != nil {
			return err
		}
		edited = applyInput(previous, input)
		edited.Audience = edited.Audience.RecordReplacement(previous.Audience, s.Clock.Now())
		if err := checkEdit(tx, previous, edited); err != nil {
			return err
		}
		if err := checkCheckpoint(tx, event, edited); err != nil {
			return err
		}
		if err := tx.Select("sub_event_id", "name", "kind", "audience").Updates(&edited).Error; err != nil {
			return fmt.Errorf("update checkpoint %s: %w", checkpointID, err)
		}
		return s.reinstateScans(tx, eventID, selectRefusedScans(tx, eventID))
	})
	return edited, err
}

// RemoveCheckpoint hides a checkpoint from scanners and reports. A retry succeeds.
func (s *Service) RemoveCheckpoint(ctx context.Context, eventID, checkpointID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.lockForEditing(tx, eventID)
		if err != nil {
			return err
		}
		if _, isEntry := event.FindSubEvent(checkpointID); isEntry {
			return errEntryCheckpoint
		}
		if checkpointID == deriveOrderCheckpointID(eventID) {
			return errOrderCheckpoint
		}
		result := tx.Model(&Checkpoint{}).Where("event_id = ? AND id = ?", eventID, checkpointID).Update("is_removed", true)
		if result.Error != nil {
			return fmt.Errorf("remove checkpoint %s: %w", checkpointID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.NotFound("checkpoint")
		}
		return nil
	})
}

// RenameGroup implements guests.GroupRenameHook. A merged group has the checkpoints of both.
func RenameGroup(tx *gorm.DB, eventID uuid.UUID, groupName, newName string) error {
	var rows []Checkpoint
	if err := tx.Where("event_id = ?", eventID).Find(&rows).Error; err != nil {
		return fmt.Errorf("list checkpoints of event %s: %w", eventID, err)
	}
	for _, row := range rows {
		groupNames := row.Audience.GroupNames
		index := slices.Index(groupNames, groupName)
		if index < 0 {
			continue
		}
		groupNames[index] = newName
		slices.Sort(groupNames)
		row.Audience.GroupNames = slices.Compact(groupNames)
		if err := tx.Select("audience").Updates(&row).Error; err != nil {
			return fmt.Errorf("rename a group of checkpoint %s: %w", row.ID, err)
		}
	}
	return nil
}

// lockForEditing also locks the guest list, so that no upload applies the rules that the edit replaces.
func (s *Service) lockForEditing(tx *gorm.DB, eventID uuid.UUID) (events.Event, error) {
	event, err := s.Events.LockEvent(tx, eventID)
	if err != nil {
		return events.Event{}, err
	}
	if err := event.CheckAction(api.EventActionEdit); err != nil {
		return events.Event{}, err
	}
	_, err = s.Guests.LockList(tx, eventID)
	return event, err
}

func applyInput(checkpoint Checkpoint, input api.CheckpointInput) Checkpoint {
	checkpoint.Name = text.CleanLine(optional.GetOr(input.Name, checkpoint.Name))
	checkpoint.Kind = optional.GetOr(input.Kind, checkpoint.Kind)
	checkpoint.SubEventID = optional.GetOr(input.SubEventID, checkpoint.SubEventID)
	checkpoint.Audience = checkpoint.Audience.ApplyChanges(events.AudienceChanges{
		IsForEveryone: input.IsForEveryone, GroupNames: input.GroupNames, TierIDs: input.TierIds,
	})
	return checkpoint
}

// checkEdit refuses a change that would give the admissions of a checkpoint another meaning.
func checkEdit(tx *gorm.DB, previous, edited Checkpoint) error {
	if previous.Kind == api.CheckpointKindEntry {
		return errEntryCheckpoint
	}
	if previous.isForOrders() {
		return errOrderCheckpoint
	}
	if edited.Kind == previous.Kind && edited.SubEventID == previous.SubEventID {
		return nil
	}
	admittedCounts, err := CountAdmitted(tx, previous.EventID)
	if admittedCounts[previous.ID] > 0 {
		return apperror.Conflict("checkpoint_in_use",
			"Passes have been scanned here, so its rule and session can’t change. Undo those scans, or add another checkpoint.")
	}
	return err
}

func checkCheckpoint(tx *gorm.DB, event events.Event, checkpoint Checkpoint) error {
	audience := checkpoint.Audience
	switch {
	case checkpoint.Name == "":
		return apperror.InvalidField("name", "Give this checkpoint a name.")
	case checkpoint.Kind == api.CheckpointKindEntry:
		return apperror.InvalidField("kind", "Each session already has its entry.")
	case slices.Contains(audience.GroupNames, ""):
		return apperror.InvalidField("groupNames", "Enter each group’s name.")
	case !audience.IsForEveryone && len(audience.GroupNames)+len(audience.TierIDs) == 0:
		return apperror.InvalidField("groupNames", "Choose at least one group or ticket tier.")
	}
	if _, err := event.GetSubEvent(checkpoint.SubEventID); err != nil {
		return err
	}
	return checkSiblings(tx, event, checkpoint)
}

// checkSiblings compares checkpoint with the other checkpoints of its sub-event, one of which is the entry.
func checkSiblings(tx *gorm.DB, event events.Event, checkpoint Checkpoint) error {
	checkpoints, err := ListCheckpoints(tx, event)
	if err != nil {
		return err
	}
	siblings := slices.DeleteFunc(checkpoints, func(other Checkpoint) bool {
		return other.SubEventID != checkpoint.SubEventID || other.ID == checkpoint.ID
	})
	if slices.ContainsFunc(siblings, func(other Checkpoint) bool { return strings.EqualFold(other.Name, checkpoint.Name) }) {
		return apperror.InvalidField("name", "There’s already a checkpoint called “"+checkpoint.Name+"”.")
	}
	if len(siblings) > maxCheckpointCount {
		return apperror.Conflict("checkpoint_limit", fmt.Sprintf("A session can have at most %d checkpoints.", maxCheckpointCount))
	}
	return nil
}
