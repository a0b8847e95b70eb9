package payouts

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
)

func (s *Service) notifyHost(tx *gorm.DB, eventID uuid.UUID, kind notify.Kind, content notify.Content) error {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return err
	}
	return s.notifyUser(tx, event.HostID, event.NewDispatch(kind), addEventHeading(event, content))
}

func (s *Service) notifyCoHosts(tx *gorm.DB, eventID uuid.UUID, kind notify.Kind, content notify.Content) error {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return err
	}
	coHosts, err := events.ListCoHosts(tx, eventID)
	if err != nil {
		return err
	}
	for _, coHost := range coHosts {
		if err := s.notifyCoHost(tx, coHost, event.NewDispatch(kind), addEventHeading(event, content)); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) notifyCoHost(tx *gorm.DB, coHost events.StaffAssignment, dispatch notify.Dispatch, content notify.Content) error {
	if coHost.UserID != nil {
		return s.notifyUser(tx, *coHost.UserID, dispatch, content)
	}
	// An SMS to a number that nobody has verified counts against the host's daily limit.
	dispatch.Kind = notify.KindStaffNotice
	_, err := s.Notify.SendMessages(tx, dispatch, notify.Recipient{Content: content, Phone: coHost.Phone, Email: coHost.Email})
	return err
}

// notifyUser uses every channel that the user has, so that losing one phone or mailbox hides nothing.
func (s *Service) notifyUser(tx *gorm.DB, userID uuid.UUID, dispatch notify.Dispatch, content notify.Content) error {
	user, err := auth.GetUser(tx, userID)
	if err != nil {
		return err
	}
	dispatch.Route, content.PushBody = notify.RouteSMSAndEmail, content.Body
	_, err = s.Notify.SendMessages(tx, dispatch, user.ToRecipient(content))
	return err
}

func addEventHeading(event events.Event, content notify.Content) notify.Content {
	content.Body = event.Title + ": " + content.Body
	content.Layout = notify.EmailLayout{HeaderColor: string(event.ThemeColor)}
	return content
}
