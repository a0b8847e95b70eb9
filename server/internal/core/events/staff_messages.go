package events

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/notify"
)

var staffRoleLabels = map[api.StaffRole]string{
	api.StaffRoleCoHost:        "co-host",
	api.StaffRoleChecker:       "checker",
	api.StaffRoleVendorManager: "vendor manager",
}

// notifyNewStaff queues a push and an SMS or email.
func (s *Service) notifyNewStaff(tx *gorm.DB, event Event, assignment StaffAssignment, pushToken *string) error {
	subject := fmt.Sprintf("You’re a %s at %s", staffRoleLabels[assignment.Role], event.Title)
	queueMessage := func(channel notify.Channel, recipient, body string) error {
		return s.Notify.QueueHostMessage(tx, event.HostID, notify.Message{
			Channel: channel, Recipient: recipient, Kind: "staff_assignment", Subject: subject, Body: body,
			Layout: notify.EmailLayout{HeaderColor: string(event.ThemeColor)},
		})
	}
	if pushToken != nil {
		if err := queueMessage(notify.ChannelPush, *pushToken, "Open Ariya to see the event."); err != nil {
			return err
		}
	}

	channel, recipient, isReachable := s.Notify.ChooseRecipient(assignment.Phone, assignment.Email)
	if !isReachable {
		return nil
	}
	return queueMessage(channel, recipient, fmt.Sprintf("%s. Sign in to the Ariya app with %s to get started.", subject, recipient))
}
