package operator

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/notify"
	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

const (
	// ConsolePath is the console's first page, and the prefix of its others.
	ConsolePath = "/operator"
	// TransfersPath lists the transfers that matched no event.
	TransfersPath = ConsolePath + "/transfers"

	// maxSeparateEmails is the number of groups in one sweep above which one digest replaces their emails.
	maxSeparateEmails = 5
	maxDigestLines    = 20
	maxEmailDetails   = 5
)

// BuildEventPath returns the path of an event's page in the console.
func BuildEventPath(eventID uuid.UUID) string {
	return ConsolePath + "/events/" + eventID.String()
}

func (s *Service) queueAlertEmails(tx *gorm.DB, tasks []reconcile.Task) error {
	groups, err := addEventTitles(tx, groupTasks(tasks))
	if err != nil {
		return err
	}
	var recipients []notify.Recipient
	for _, content := range s.buildAlertEmails(groups) {
		for _, email := range s.OperatorEmails {
			recipients = append(recipients, notify.Recipient{Content: content, Email: &email})
		}
	}
	_, err = s.Notify.SendMessages(tx, notify.Dispatch{Kind: notify.KindOperatorAlert}, recipients...)
	return err
}

func (s *Service) buildAlertEmails(groups []TaskGroup) []notify.Content {
	if len(groups) > maxSeparateEmails {
		return []notify.Content{s.buildDigestEmail(groups)}
	}
	return database.MapRows(groups, func(group TaskGroup) notify.Content {
		lines := append([]string{summarizeGroup(group), group.Advice, ""}, group.ListDetails(maxEmailDetails)...)
		return buildEmail(group.FormatHeadline()+": "+group.EventTitle, lines, s.PublicURL+group.BuildPath())
	})
}

func (s *Service) buildDigestEmail(groups []TaskGroup) notify.Content {
	subject := groups[0].FormatHeadline() + ", and " + text.FormatCount(len(groups)-1) + " more new tasks"
	return buildEmail(subject, database.MapRows(groups[:min(len(groups), maxDigestLines)], summarizeGroup), s.PublicURL+ConsolePath)
}

func summarizeGroup(group TaskGroup) string {
	summary := group.EventTitle + ": " + group.FormatHeadline() + "."
	if group.DeadlineAt != nil {
		summary += " Respond by " + clock.FormatDateTime(*group.DeadlineAt) + "."
	}
	return summary
}

func buildEmail(subject string, lines []string, url string) notify.Content {
	body := strings.Join(lines, "\n")
	return notify.Content{
		Subject: subject, Body: body + "\n\n" + url,
		Layout: notify.EmailLayout{Kicker: "For Ariya’s operators", Text: body, ButtonLabel: "Open the console", ButtonURL: url},
	}
}
