package guestlists

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// confirmedGroup counts the confirmed guests who share a group and a ticket tier, and so every audience.
type confirmedGroup struct {
	GroupName    string
	TicketTierID *uuid.UUID
	PassCount    int
	PeopleCount  int
}

// CountCheckpoints returns what each checkpoint of a sub-event, besides its entry, has admitted and expects.
func CountCheckpoints(db *gorm.DB, event events.Event, subEventID uuid.UUID) (api.CheckpointCounts, error) {
	checkpoints, err := checkins.ListCheckpoints(db, event)
	if err != nil {
		return nil, err
	}
	checkpoints = slices.DeleteFunc(checkpoints, func(checkpoint checkins.Checkpoint) bool {
		return checkpoint.SubEventID != subEventID || checkpoint.Kind == api.CheckpointKindEntry
	})
	if len(checkpoints) == 0 {
		return nil, nil
	}
	admittedCounts, err := checkins.CountAdmitted(db, event.ID)
	if err != nil {
		return nil, err
	}
	var groups []confirmedGroup
	totals, attendance := selectTotals(db, event, guests.Segment{SubEventID: &subEventID})
	err = totals.Where(attendance.buildIsConfirmedSQL()).
		Select("group_name, ticket_tier_id, sum(guest_count) AS pass_count, sum(" + buildExpectedPeopleSQL(attendance.reply) + ") AS people_count").
		Group("group_name, ticket_tier_id").Scan(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("count confirmed guests of sub-event %s: %w", subEventID, err)
	}
	return database.MapRows(checkpoints, func(checkpoint checkins.Checkpoint) api.CheckpointCount {
		admittedCount := admittedCounts[checkpoint.ID]
		return api.CheckpointCount{
			ID: checkpoint.ID, Name: checkpoint.Name, Kind: checkpoint.Kind,
			AdmittedCount: admittedCount, ExpectedCount: max(admittedCount, countExpected(checkpoint, groups)),
		}
	}), nil
}

func countExpected(checkpoint checkins.Checkpoint, groups []confirmedGroup) (expectedCount int) {
	for _, group := range groups {
		switch {
		case !checkpoint.Audience.Includes(group.GroupName, group.TicketTierID):
		case checkpoint.Kind == api.CheckpointKindPerParty:
			expectedCount += group.PassCount
		default:
			expectedCount += group.PeopleCount
		}
	}
	return expectedCount
}
