package events

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

var staffRoleLabels = map[api.StaffRole]string{
	api.StaffRoleCoHost:        "co-host",
	api.StaffRoleChecker:       "checker",
	api.StaffRoleVendorManager: "vendor manager",
	api.StaffRoleTreasurer:     "treasurer",
}

// memberContacts is where the host or a staff member receives messages.
type memberContacts struct{ Phone, Email *string }

func (s *Service) notifyNewStaff(tx *gorm.DB, event Event, assignment StaffAssignment) (isDeferred bool, err error) {
	subject := fmt.Sprintf("You’re a %s at %s", staffRoleLabels[assignment.Role], event.Title)
	body := subject
	if assignment.Responsibility != "" {
		body += " (" + assignment.Responsibility + ")"
	}
	body += fmt.Sprintf(". Sign in to the Ariya app with %s to get started.", *cmp.Or(assignment.Phone, assignment.Email))
	member := memberContacts{Phone: assignment.Phone, Email: assignment.Email}
	recipient, link := member.toRecipient(event, subject, body), s.PublicURL+"/t/"+event.ID.String()
	recipient.Body += " " + link
	recipient.Layout.Text, recipient.Layout.ButtonLabel, recipient.Layout.ButtonURL = body, "Open Ariya", link
	summary, err := s.Notify.SendMessages(tx, event.NewDispatch(notify.KindStaffAssignment), recipient)
	return summary.DeferredCount > 0, err
}

// NotifyMembersOfCancellation tells the host and the staff of event, except the user cancellerID.
func (s *Service) NotifyMembersOfCancellation(tx *gorm.DB, event Event, cancellerID uuid.UUID) error {
	staff := selectStaff(tx, event.ID).Select("staff.phone, staff.email").Where("usher_id IS NULL AND users.id IS DISTINCT FROM ?", cancellerID)
	host := tx.Table("users").Select("phone, email").Where("id = ? AND id <> ?", event.HostID, cancellerID)
	var members []memberContacts
	if err := tx.Raw("? UNION ALL ?", host, staff).Scan(&members).Error; err != nil {
		return fmt.Errorf("read members of event %s: %w", event.ID, err)
	}
	body := fmt.Sprintf("%s, planned for %s, has been cancelled. Staff are no longer needed.", event.Title, clock.FormatDateTime(event.StartAt))
	_, err := s.Notify.SendMessages(tx, event.NewDispatch(notify.KindCancellation), database.MapRows(members, func(member memberContacts) notify.Recipient {
		return member.toRecipient(event, "Cancelled: "+event.Title, body)
	})...)
	return err
}

func (m memberContacts) toRecipient(event Event, subject, body string) notify.Recipient {
	content := notify.Content{Subject: subject, Body: body, PushBody: body, Layout: notify.EmailLayout{HeaderColor: string(event.ThemeColor)}}
	return notify.Recipient{Content: content, Phone: m.Phone, Email: m.Email}
}
