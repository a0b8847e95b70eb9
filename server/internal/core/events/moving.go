package events

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// applyMove returns edited with the status that its times imply. It refuses an end that moved
// into the past, which would end the event irreversibly.
func applyMove(previous, edited Event, now time.Time) (Event, error) {
	if !edited.EndAt.Equal(previous.EndAt) && !edited.EndAt.After(now) {
		return Event{}, apperror.InvalidField("endAt", describePastEnd(edited))
	}
	isPostponed := !edited.StartAt.Equal(previous.StartAt) && edited.StartAt.After(now)
	if isPostponed && edited.Status == api.EventStatusLive {
		edited.Status = api.EventStatusPublished
	}
	return edited.AdvanceStatus(now), nil
}

func describePastEnd(event Event) string {
	return fmt.Sprintf("This event would end on %s, which has passed. Choose a later date.", clock.FormatLongDateTime(event.EndAt))
}

func shiftSchedule(schedule []api.ScheduleItem, offset time.Duration) []api.ScheduleItem {
	return database.MapRows(schedule, func(item api.ScheduleItem) api.ScheduleItem {
		item.Time = item.Time.Add(offset)
		return item
	})
}

func (s *Service) runMoveHooks(tx *gorm.DB, previous, edited Event) error {
	if edited.StartAt.Equal(previous.StartAt) && edited.EndAt.Equal(previous.EndAt) {
		return nil
	}
	for _, hook := range s.MoveHooks {
		if err := hook(tx, previous, edited); err != nil {
			return err
		}
	}
	return nil
}
