package guestfiles

import (
	"context"
	"io"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/listparser"
	"ariya/internal/attendance/questions"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/csvexport"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

var (
	// An import reads the first six columns and the last two. One column for each question and checkpoint follows them.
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
func (s *Service) ExportGuests(ctx context.Context, event events.Event, segment guests.Segment, output io.Writer) error {
	var listed []guests.Guest
	if err := guests.SelectGuests(s.DB.WithContext(ctx), event.ID).Scopes(guests.FilterBySegment(event, segment)).Order("search_name, id").Find(&listed).Error; err != nil {
		return err
	}
	exportedQuestions, err := s.listExportedQuestions(ctx, event.ID, listed)
	if err != nil {
		return err
	}
	if err := (checkins.Entries{EventID: event.ID}).LoadCheckIns(s.DB.WithContext(ctx), listed); err != nil {
		return err
	}
	admissions, err := checkins.ListAdmissions(s.DB.WithContext(ctx), event)
	if err != nil {
		return err
	}
	records := [][]string{slices.Concat(exportHeader, database.MapRows(exportedQuestions, func(question api.Question) string {
		return listparser.AnswerHeaderPrefix + question.Prompt
	}), formatCheckpointHeaders(admissions))}
	for _, guest := range listed {
		records = append(records, slices.Concat(formatGuest(guest), formatAnswers(guest, exportedQuestions), formatAdmissions(guest, admissions)))
	}
	appendSubEventColumns(records, event, listed)
	writer, err := csvexport.NewWriter(output)
	if err != nil {
		return err
	}
	return writer.WriteAll(records)
}

// listExportedQuestions returns the asked questions, and the removed ones that one of listed has answered.
func (s *Service) listExportedQuestions(ctx context.Context, eventID uuid.UUID, listed []guests.Guest) ([]api.Question, error) {
	eventQuestions, err := questions.ListAll(s.DB.WithContext(ctx), eventID)
	return slices.DeleteFunc(eventQuestions, func(question api.Question) bool {
		key := question.ID.String()
		return question.IsRemoved && !slices.ContainsFunc(listed, func(guest guests.Guest) bool { return guest.Answers[key] != "" })
	}), err
}

// appendSubEventColumns adds the invitation and the reply to each of several sub-events. records is the header, followed by listed.
func appendSubEventColumns(records [][]string, event events.Event, listed []guests.Guest) {
	for subEventIndex, name := range listSubEventNames(event) {
		records[0] = append(records[0], listparser.SubEventHeaderPrefix+name.label, listparser.SubEventReplyHeaderPrefix+name.label)
		for index, guest := range listed {
			cells := []string{"No", ""}
			if guest.IsInvitedTo(event.SubEvents[subEventIndex]) {
				cells = []string{"Yes", replyLabels[guest.GetReplyTo(name.id)]}
			}
			records[index+1] = append(records[index+1], cells...)
		}
	}
}

func formatAnswers(guest guests.Guest, exportedQuestions []api.Question) []string {
	return database.MapRows(exportedQuestions, func(question api.Question) string {
		return csvexport.EscapeText(guest.Answers[question.ID.String()])
	})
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
