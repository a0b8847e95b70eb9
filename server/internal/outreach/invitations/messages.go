package invitations

import (
	"fmt"
	"strings"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/placeholders"
	"ariya/internal/platform/text"
)

const smsEllipsis = "..."

// subEventsPlaceholder stands for each guest's own sub-events, so that an edited template names nobody else's.
const subEventsPlaceholder = "{sessions}"

func (s *Service) buildInvitationContent(event events.Event, guest guests.Guest, channel api.MessageChannel) notify.Content {
	event = guests.NarrowEvent(event, guest)
	content := notify.Content{Subject: "You’re invited to " + event.Title, PushBody: event.SummarizeTimesAndVenues()}
	if channel == api.MessageChannelSms {
		content.SMSBody = buildInvitationSMS(event, guest.Name, s.Guests.BuildInviteURL(guest))
		return content
	}
	content.Body = s.buildPlainInvitation(event, guest)
	content.Layout = s.BuildEmailLayout(event, guest, "You’re invited", buildInvitationText(event, guest.Name))
	if guest.HasPass() {
		content.Subject = "Your pass for " + event.Title
		content.Layout.PassCode = guests.BuildPassCode(event.Secret, guest.ID)
	}
	return content
}

// RefreshInvitation returns a queued invitation with the details that event has now.
func (s *Service) RefreshInvitation(message notify.Message, event events.Event, guest guests.Guest) notify.Message {
	return message.WithContent(s.buildInvitationContent(event, guest, api.MessageChannel(message.Channel)))
}

// BuildUpdateContent returns news about event for guest. label introduces the title, as in "Cancelled: Ade’s 40th".
func (s *Service) BuildUpdateContent(event events.Event, guest guests.Guest, label, body string) notify.Content {
	layout := s.BuildEmailLayout(event, guest, label, body)
	return notify.Content{
		Subject: label + ": " + event.Title, Body: body + "\n\n" + layout.ButtonURL, Layout: layout,
		SMSBody: event.Title + ": " + body, PushBody: body,
	}
}

// BuildEmailLayout returns the branded layout of an email that links to the invitation of guest.
func (s *Service) BuildEmailLayout(event events.Event, guest guests.Guest, kicker, body string) notify.EmailLayout {
	return notify.EmailLayout{
		HeaderColor: string(event.ThemeColor), Kicker: kicker, Heading: event.Title,
		Subheading: guests.NarrowEvent(event, guest).DescribeTimesAndVenues(),
		Text:       body, ButtonLabel: "Open your invitation", ButtonURL: s.Guests.BuildInviteURL(guest),
	}
}

func buildInvitationText(event events.Event, guestName string) string {
	return text.JoinNonEmpty("\n\n", fmt.Sprintf("%s, you’re invited to %s.", guestName, event.Title), event.InvitationMessage)
}

// BuildInvitationTemplate returns the whole invitation with placeholders, for WhatsApp and the text part of an email.
func BuildInvitationTemplate(event events.Event, hasPass bool) string {
	linkLabel := "Reply and get your pass: "
	if hasPass {
		linkLabel = "Your pass: "
	} else if event.ReplyBy != nil {
		linkLabel = "Reply by " + clock.FormatShortDate(*event.ReplyBy) + " and get your pass: "
	}
	details := subEventsPlaceholder
	if !event.HasSeveralSubEvents() {
		details = event.DescribeTimesAndVenues()
	}
	return text.JoinNonEmpty("\n\n", buildInvitationText(event, placeholders.Name), details, linkLabel+placeholders.Link)
}

// FillTemplate returns template with the name, the link and the sub-events of guest.
func (s *Service) FillTemplate(template string, event events.Event, guest guests.Guest) string {
	template = strings.ReplaceAll(template, subEventsPlaceholder, guests.NarrowEvent(event, guest).DescribeTimesAndVenues())
	return placeholders.Fill(template, guest.Name, s.Guests.BuildInviteURL(guest))
}

func (s *Service) buildPlainInvitation(event events.Event, guest guests.Guest) string {
	return s.FillTemplate(BuildInvitationTemplate(event, guest.HasPass()), event, guest)
}

// buildInvitationSMS returns the fullest wording that fits one GSM-7 segment with inviteURL.
// It drops the host's message, then guestName, and then shortens the title.
func buildInvitationSMS(event events.Event, guestName, inviteURL string) string {
	title, name := convertToSMSLine(event.Title), convertToSMSLine(guestName)
	date, link := ", "+event.GetDates().Format()+".", "RSVP: "+inviteURL
	opening := "You're invited to "

	personalOpening := opening
	if name != "" {
		personalOpening = name + ", you're invited to "
	}
	for _, body := range []string{
		text.JoinNonEmpty(" ", personalOpening+title+date, convertToSMSLine(event.InvitationMessage), link),
		text.JoinNonEmpty(" ", personalOpening+title+date, link),
		text.JoinNonEmpty(" ", opening+title+date, link),
	} {
		if len(body) <= notify.SegmentLength {
			return body
		}
	}
	ending := smsEllipsis + date + " " + link
	titleLength := max(notify.SegmentLength-len(opening)-len(ending), 0)
	return opening + title[:titleLength] + ending
}

func convertToSMSLine(value string) string {
	return text.CleanLine(notify.TransliterateToGSM(value))
}
