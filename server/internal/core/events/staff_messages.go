package events

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

var staffRoleLabels = map[api.StaffRole]string{
	api.StaffRoleCoHost:        "co-host",
	api.StaffRoleChecker:       "checker",
	api.StaffRoleVendorManager: "vendor manager",
}

// memberContacts is where the host or a staff member receives messages.
type memberContacts struct{ Phone, Email, PushToken *string }

func (s *Service) notifyNewStaff(tx *gorm.DB, event Event, assignment StaffAssignment, pushToken *string) (isDeferred bool, err error) {
	subject := fmt.Sprintf("You’re a %s at %s", staffRoleLabels[assignment.Role], event.Title)
	body := subject
	if assignment.Responsibility != "" {
		body += " (" + assignment.Responsibility + ")"
	}
	body += fmt.Sprintf(". Sign in to the Ariya app with %s to get started.", *cmp.Or(assignment.Phone, assignment.Email))
	member := memberContacts{Phone: assignment.Phone, Email: assignment.Email, PushToken: pushToken}
	return s.notifyMember(tx, event, member, notify.Message{Kind: "staff_assignment", Subject: subject, Body: body})
}

// NotifyMembersOfCancellation tells the host and the staff of event, except the user cancellerID.
func (s *Service) NotifyMembersOfCancellation(tx *gorm.DB, event Event, cancellerID uuid.UUID) error {
	staff := selectStaff(tx, event.ID).Select("staff.phone, staff.email, users.push_token").Where("users.id IS DISTINCT FROM ?", cancellerID)
	host := tx.Table("users").Select("phone, email, push_token").Where("id = ? AND id <> ?", event.HostID, cancellerID)
	var members []memberContacts
	if err := tx.Raw("? UNION ALL ?", host, staff).Scan(&members).Error; err != nil {
		return fmt.Errorf("read members of event %s: %w", event.ID, err)
	}
	notice := notify.Message{
		Kind: "cancellation", Subject: "Cancelled: " + event.Title,
		Body: fmt.Sprintf("%s, planned for %s, has been cancelled. Staff are no longer needed.", event.Title, clock.FormatDateTime(event.StartAt)),
	}
	for _, member := range members {
		if _, err := s.notifyMember(tx, event, member, notice); err != nil {
			return fmt.Errorf("queue cancellation notice of event %s: %w", event.ID, err)
		}
	}
	return nil
}

// notifyMember queues message as a push and as an SMS or email. isDeferred reports an SMS past a daily limit.
func (s *Service) notifyMember(tx *gorm.DB, event Event, member memberContacts, message notify.Message) (isDeferred bool, err error) {
	message.EventID, message.Layout = &event.ID, notify.EmailLayout{HeaderColor: string(event.ThemeColor)}
	var messages []notify.Message
	if member.PushToken != nil {
		message.Channel, message.Recipient = notify.ChannelPush, *member.PushToken
		messages = append(messages, message)
	}
	if channel, recipient, isReachable := s.Notify.ChooseRecipient(member.Phone, member.Email); isReachable {
		message.Channel, message.Recipient = channel, recipient
		messages = append(messages, message)
	}
	deferredPhones, err := s.Notify.QueueHostMessages(tx, event.HostID, messages)
	return len(deferredPhones) > 0, err
}
