package guestfiles

import (
	"strconv"

	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/listparser"
	"ariya/internal/platform/database"
)

func formatCheckpointHeaders(admissions []checkins.CheckpointAdmissions) []string {
	return database.MapRows(admissions, func(column checkins.CheckpointAdmissions) string {
		return listparser.CheckpointHeaderPrefix + column.Label
	})
}

func formatAdmissions(guest guests.Guest, admissions []checkins.CheckpointAdmissions) []string {
	return database.MapRows(admissions, func(column checkins.CheckpointAdmissions) string {
		return strconv.Itoa(column.CountByGuestID[guest.ID])
	})
}
