package events

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const secretLength = 32

// CreateEvent creates a draft that the caller hosts.
func (s *Service) CreateEvent(ctx context.Context, key *uuid.UUID, input api.EventInput) (Event, error) {
	if input.Type == nil {
		return Event{}, apperror.InvalidField("type", "Choose the type of event.")
	}
	event := Event{
		HostID:        auth.GetCaller(ctx).ID,
		Schedule:      []api.ScheduleItem{},
		CoverPattern:  cmp.Or(patternsByType[*input.Type], api.CoverPatternAdireRings),
		ThemeColor:    api.ThemeColorIndigo,
		Visibility:    api.VisibilityPrivate,
		RequireTicket: true,
		Status:        api.EventStatusDraft,
		Secret:        make([]byte, secretLength),
		CreatedAt:     s.Clock.Now(),
	}
	rand.Read(event.Secret)

	insertEvent := func(tx *gorm.DB, eventID uuid.UUID) (Event, error) {
		event.ID = eventID
		if err := s.applyInput(tx, &event, input); err != nil {
			return Event{}, err
		}
		if err := tx.Create(&event).Error; err != nil {
			return Event{}, err
		}
		return event, runHooks(tx, s.CreateHooks, eventID)
	}
	request := idempotency.NewRequest("events:"+event.HostID.String(), key, input)
	created, err := idempotency.RunOnce(ctx, s.DB, request, insertEvent, s.GetEvent)
	if err != nil {
		return Event{}, err
	}
	// A repeated request loads the event as it is now, which can have another host.
	return created, created.CheckHost(event.HostID)
}

// UpdateEvent changes the fields that input sets.
func (s *Service) UpdateEvent(ctx context.Context, eventID uuid.UUID, input api.EventInput) (Event, error) {
	var event Event
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		previous, err := s.LockEvent(tx, eventID)
		if err != nil {
			return err
		}
		if err := previous.CheckAction(api.EventActionEdit); err != nil {
			return err
		}
		if event, err = moveSubEvents(previous, input); err != nil {
			return err
		}
		if input.StartAt != nil {
			event.Schedule = shiftSchedule(previous.Schedule, input.StartAt.Sub(previous.StartAt))
		}
		if err := s.applyInput(tx, &event, input); err != nil {
			return err
		}
		if event, err = s.storeEdit(tx, previous, event); err != nil {
			return err
		}
		return s.runMoveHooks(tx, previous, event)
	})
	return event, err
}

// storeEdit stores edited with the status that its times imply, and runs UpdateHooks.
func (s *Service) storeEdit(tx *gorm.DB, previous, edited Event) (Event, error) {
	event, err := applyMove(previous, edited, s.Clock.Now())
	if err != nil {
		return Event{}, err
	}
	event.Revision++
	if err := tx.Select("*").Omit("id").Updates(&event).Error; err != nil {
		return Event{}, fmt.Errorf("update event %s: %w", event.ID, err)
	}
	return event, runHooks(tx, s.UpdateHooks, event.ID)
}

// DeleteDraft deletes an event that was never published. The foreign keys delete every owner's rows with it.
func (s *Service) DeleteDraft(ctx context.Context, eventID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.LockEvent(tx, eventID)
		if err != nil {
			return err
		}
		if err := event.CheckAction(api.EventActionDelete); err != nil {
			return err
		}
		return tx.Delete(&event).Error
	})
}

// RemoveContent deletes what the host wrote or uploaded for an event, and makes it private.
func RemoveContent(db *gorm.DB, eventID uuid.UUID) error {
	const erasedSubEvent = `{"title": "Removed session", "venue": "", "groupNames": [], "history": []}`
	return db.Exec(`
		UPDATE events SET title = 'Removed event', venue = '', search_text = '', description = '', invitation_message = '',
		                  hosted_by = '', livestream_url = '', schedule = '[]', cover_image_id = NULL, visibility = 'private',
		                  sub_events = (SELECT jsonb_agg(item || ?::jsonb) FROM jsonb_array_elements(sub_events) AS item),
		                  removed_sub_events = (SELECT jsonb_agg(item || ?::jsonb) FROM jsonb_array_elements(removed_sub_events) AS item)
		WHERE id = ?`, erasedSubEvent, erasedSubEvent, eventID).Error
}

func (s *Service) applyInput(db *gorm.DB, event *Event, input api.EventInput) (err error) {
	previous := *event
	event.Title = text.CleanLine(optional.GetOr(input.Title, event.Title))
	event.Type = optional.GetOr(input.Type, event.Type)
	event.StartAt = optional.GetOr(input.StartAt, event.StartAt)
	event.EndAt = optional.GetOr(input.EndAt, event.EndAt)
	event.Venue = text.CleanLine(optional.GetOr(input.Venue, event.Venue))
	event.Description = text.CleanParagraphs(optional.GetOr(input.Description, event.Description))
	event.InvitationMessage = text.CleanParagraphs(optional.GetOr(input.InvitationMessage, event.InvitationMessage))
	event.HostedBy = text.CleanLine(optional.GetOr(input.HostedBy, event.HostedBy))
	event.Schedule = optional.GetOr(input.Schedule, event.Schedule)
	event.CoverPattern = optional.GetOr(input.CoverPattern, event.CoverPattern)
	event.ThemeColor = optional.GetOr(input.ThemeColor, event.ThemeColor)
	event.Visibility = optional.GetOr(input.Visibility, event.Visibility)
	event.RequireApproval = optional.GetOr(input.RequireApproval, event.RequireApproval)
	event.RequireTicket = optional.GetOr(input.RequireTicket, event.RequireTicket)
	if event.LivestreamURL, err = normalizeLivestreamURL(optional.GetOr(input.LivestreamURL, event.LivestreamURL)); err != nil {
		return err
	}
	if input.CoverImageID != nil {
		if err := s.applyCover(db, event, *input.CoverImageID); err != nil {
			return err
		}
	}

	event.SearchText = event.buildSearchText()
	for index, item := range event.Schedule {
		if err := event.checkItemSubEvent(item); err != nil {
			return err
		}
		event.Schedule[index] = event.normalizeItem(item)
	}
	// An error names an item by its index in input, so sorting follows validation.
	if err := validateEvent(*event); err != nil {
		return err
	}
	sortSchedule(event.Schedule)
	event.ReplyBy, err = resolveReplyBy(previous, *event, input.ReplyBy, s.Clock.Now())
	return err
}

func validateEvent(event Event) error {
	switch {
	case event.Title == "":
		return apperror.InvalidField("title", "Give your event a title.")
	case event.StartAt.IsZero():
		return apperror.InvalidField("startAt", "Choose when the event starts.")
	case !event.EndAt.After(event.StartAt):
		return apperror.InvalidField("endAt", "The event must end after it starts.")
	}
	for index, item := range event.Schedule {
		if item.Label == "" {
			return apperror.InvalidField(fmt.Sprintf("schedule.%d.label", index), "Give each schedule item a name.")
		}
	}
	return nil
}

func runHooks(tx *gorm.DB, hooks []Hook, eventID uuid.UUID) error {
	for _, hook := range hooks {
		if err := hook(tx, eventID); err != nil {
			return err
		}
	}
	return nil
}
