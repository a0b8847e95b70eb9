package guestfiles

import (
	"context"
	"io"
	"strconv"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

var (
	// An import reads the first six columns and the last two.
	exportHeader = []string{
		"Name", "Phone", "Email", "Party size", "Group", "Table", "Reply", "Coming", "Ticket", "Invitation", "Checked in (WAT)", "Admitted",
		"Note", "Guest ID",
	}
	replyLabels = map[api.Rsvp]string{
		api.RsvpInvited: "No reply", api.RsvpPendingRequest: "Requested", api.RsvpAccepted: "Accepted",
		api.RsvpDeclined: "Declined", api.RsvpRejected: "Rejected",
	}
	inviteLabels = map[api.InviteStatus]string{
		api.InviteStatusNotSent: "Not sent", api.InviteStatusQueued: "Sending", api.InviteStatusSent: "Sent", api.InviteStatusFailed: "Failed",
	}
)

// ExportGuests writes the guests of segment as CSV. It leaves out links and pass codes, because exports get forwarded.
func (s *Service) ExportGuests(ctx context.Context, eventID uuid.UUID, segment guests.Segment, output io.Writer) error {
	var listed []guests.Guest
	if err := guests.SelectGuests(s.DB.WithContext(ctx), eventID).Scopes(guests.FilterBySegment(segment)).Order("search_name, id").Find(&listed).Error; err != nil {
		return err
	}
	writer, err := csvexport.NewWriter(output)
	if err != nil {
		return err
	}
	return writer.WriteAll(append([][]string{exportHeader}, database.MapRows(listed, formatGuest)...))
}

func formatGuest(guest guests.Guest) []string {
	reply, comingCount, checkedInAt := replyLabels[guest.Rsvp], 0, ""
	if guest.IsRefunded {
		reply = "Refunded"
	}
	if guest.HasPass() {
		comingCount = guest.PartySize
	}
	if guest.CheckedInAt != nil {
		checkedInAt = guest.CheckedInAt.In(clock.WAT).Format("2006-01-02 15:04")
	}
	return database.MapRows([]string{
		guest.Name, text.FromOptional(guest.Phone), text.FromOptional(guest.Email), strconv.Itoa(guest.MaxPartySize),
		guest.GroupName, guest.TableLabel, reply, strconv.Itoa(comingCount), text.FromOptional(guest.TicketTierName),
		inviteLabels[guest.InviteStatus], checkedInAt, strconv.Itoa(guest.AdmittedCount), guest.Note, guest.ID.String(),
	}, csvexport.EscapeText)
}
