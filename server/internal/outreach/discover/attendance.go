package discover

import (
	"context"
	"fmt"
	"unicode/utf8"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

const maxRequesterNameLength = 80

// RequestAttendanceByCode is RequestAttendance for a visitor without the app, who proves
// destination with a sign-in code. It creates no account.
func (s *Service) RequestAttendanceByCode(
	ctx context.Context, page PublicEvent, name string, destination contact.Contact, code string, answers api.Answers,
) (guests.Guest, error) {
	name = text.CleanLine(name)
	if name == "" || utf8.RuneCountInString(name) > maxRequesterNameLength {
		return guests.Guest{}, apperror.InvalidField("name", fmt.Sprintf("Enter your name, in at most %d characters.", maxRequesterNameLength))
	}
	// A refused answer must not use up the code.
	if _, err := questions.ParseReplyAnswers(s.DB.WithContext(ctx), page.Event.ID, answers); err != nil {
		return guests.Guest{}, err
	}
	if err := s.Auth.ConsumeCode(ctx, destination, code); err != nil {
		return guests.Guest{}, err
	}
	user, hasAccount, err := auth.FindUserByContact(s.DB.WithContext(ctx), destination)
	if err != nil {
		return guests.Guest{}, err
	}
	if !hasAccount {
		user = auth.User{Phone: text.ToOptional(destination.Phone), Email: text.ToOptional(destination.Email)}
	}
	user.DisplayName = name
	return s.RequestAttendance(ctx, page, user, answers)
}

// RequestAttendance puts user on the list of a public event. Where a ticket is required,
// a request only asks for the approval that precedes the purchase.
func (s *Service) RequestAttendance(ctx context.Context, page PublicEvent, user auth.User, input api.Answers) (guests.Guest, error) {
	event := page.Event
	if err := event.CheckAction(api.EventActionRequest); err != nil {
		return guests.Guest{}, err
	}
	roles, err := events.FindOwnRoles(s.DB.WithContext(ctx), user, event)
	if err != nil {
		return guests.Guest{}, err
	}
	if _, isMember := roles[event.ID]; isMember {
		return guests.Guest{}, apperror.Conflict("own_event", "You’re on this event’s team, so you don’t need to ask.")
	}
	if page.IsTicketOnly() {
		return guests.Guest{}, apperror.Conflict("ticket_required", "You need a ticket to attend this event.")
	}
	if err := event.CheckRepliesOpen(); err != nil {
		return guests.Guest{}, err
	}
	answers, err := questions.ParseReplyAnswers(s.DB.WithContext(ctx), event.ID, input)
	if err != nil {
		return guests.Guest{}, err
	}
	var guest guests.Guest
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		list, err := s.Guests.LockList(tx, event.ID)
		if err != nil {
			return err
		}
		guest, err = list.RequestAttendance(guests.AttendanceRequest{
			User: user, NeedsApproval: event.RequireApproval, NeedsTicket: page.IsTicketRequired,
		})
		if err != nil {
			return err
		}
		if guest, err = list.SaveAnswers(guest, answers); err != nil {
			return err
		}
		return checkins.LoadCheckIns(tx, &guest)
	})
	return guest, err
}
