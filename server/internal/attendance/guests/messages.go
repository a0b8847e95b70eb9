package guests

import (
	"fmt"
	"regexp"

	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

var invitePathPattern = regexp.MustCompile(fmt.Sprintf(`/i/[A-Z2-7]{%d}\b`, inviteTokenLength))

// ToRecipient addresses content to the guest.
func (g Guest) ToRecipient(content notify.Content) notify.Recipient {
	return notify.Recipient{Content: content, Phone: g.Phone, Email: g.Email, GuestID: g.ID}
}

// RefreshLinks returns content, which was written for the guest earlier, with their current link and pass.
func (g Guest) RefreshLinks(event events.Event, content notify.Content) notify.Content {
	for _, field := range []*string{&content.Body, &content.SMSBody, &content.Layout.Text, &content.Layout.ButtonURL} {
		*field = invitePathPattern.ReplaceAllLiteralString(*field, "/i/"+g.InviteToken)
	}
	if content.Layout.PassCode != "" {
		content.Layout.PassCode = BuildPassCode(event.Secret, g.ID)
	}
	return content
}

// BuildPassContent returns the message that gives guest their link, and their pass if they have one.
func (s *Service) BuildPassContent(event events.Event, guest Guest) notify.Content {
	layout, subject := s.buildPassLayout(event, guest), "Your invitation to "+event.Title
	layout.Text, layout.ButtonLabel = "Keep this link. It shows the event and your reply.", "Open your invitation"
	if guest.HasPass() {
		subject = "Your pass for " + event.Title
		layout.Kicker, layout.Text, layout.ButtonLabel = "You’re going", "This pass admits "+guest.Name+". Show it at the gate.", "View your pass"
	}
	return notify.Content{Subject: subject, Body: subject + ": " + layout.ButtonURL, Layout: layout}
}

func (s *Service) notifyApproval(tx *gorm.DB, event events.Event, guest Guest) error {
	layout := s.buildPassLayout(event, guest)
	layout.Kicker, layout.Text, layout.ButtonLabel = "Request approved", "You can now get your ticket.", "Get your ticket"
	if guest.HasPass() {
		layout.Text, layout.ButtonLabel = "Your pass is ready.", "View your pass"
	}
	subject := "You’re approved for " + event.Title
	_, err := s.Notify.SendMessages(tx, event.NewDispatch(notify.KindApproval), guest.ToRecipient(notify.Content{
		Subject: subject, Body: subject + ". " + layout.Text + " " + layout.ButtonURL, Layout: layout, PushBody: layout.Text,
	}))
	return err
}

func (s *Service) buildPassLayout(event events.Event, guest Guest) notify.EmailLayout {
	layout := notify.EmailLayout{
		HeaderColor: string(event.ThemeColor), Heading: event.Title, Subheading: clock.FormatDateTime(event.StartAt),
		ButtonURL: s.BuildInviteURL(guest),
	}
	if event.HasSeveralSubEvents() {
		layout.Subheading = NarrowEvent(event, guest).DescribeTimesAndVenues()
	}
	if guest.HasPass() {
		layout.PassCode = BuildPassCode(event.Secret, guest.ID)
	}
	return layout
}
