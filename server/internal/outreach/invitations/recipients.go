package invitations

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

const (
	hasInvitationSQL = "guests.rsvp IN ('invited', 'accepted', 'declined')"
	isUnsentSQL      = "(invite_status = 'failed' OR (invite_status = 'not_sent' AND rsvp = 'invited'))"
)

// SelectInvitees selects the guests whom a host can message: no unapproved request and no voided entry.
func SelectInvitees(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return guests.SelectGuests(db, eventID).Where(hasInvitationSQL).Where("NOT " + guests.IsVoidedSQL)
}

// findInvitationRecipients leaves out queued invitations, so a double tap with two keys also sends one.
func findInvitationRecipients(tx *gorm.DB, eventID uuid.UUID, input api.SendInvitationsInput) ([]guests.Guest, error) {
	segment := guests.Segment{GroupName: input.GroupName, TableLabel: input.TableLabel}
	query := SelectInvitees(tx, eventID).Scopes(guests.FilterBySegment(segment)).Where("invite_status <> 'queued'")
	switch {
	case input.GuestIds != nil:
		if err := guests.CheckListed(tx, eventID, *input.GuestIds); err != nil {
			return nil, err
		}
		query = query.Scopes(guests.FilterByIDs(*input.GuestIds))
	case input.Channel == api.MessageChannelSms:
		query = query.Where(isUnsentSQL).Where("phone IS NOT NULL")
	default:
		query = query.Where(isUnsentSQL).Where("email IS NOT NULL")
	}
	if optional.GetOr(input.OnlyFailed, false) {
		query = query.Where("invite_status = 'failed'")
	}
	var recipients []guests.Guest
	err := query.Find(&recipients).Error
	return recipients, err
}

// CheckReachable refuses a guest who cannot receive a message on channel, with the cause.
func (s *Service) CheckReachable(guest guests.Guest, channel api.MessageChannel) error {
	switch {
	case channel == api.MessageChannelEmail && guest.Email == nil:
		return apperror.Invalid("This guest has no email address.")
	case channel == api.MessageChannelEmail:
		return nil
	case guest.Phone == nil:
		return apperror.Invalid("This guest has no phone number.")
	default:
		return s.Notify.CheckSMSRecipient(*guest.Phone)
	}
}

// ReserveSMS counts the SMS among messages against the daily limits of the event's host.
func (s *Service) ReserveSMS(tx *gorm.DB, event events.Event, messages []notify.Message) error {
	if smsCount := countSMS(messages); smsCount > 0 {
		return s.Notify.ReserveHostSMS(tx, event.HostID, smsCount)
	}
	return nil
}

func countSMS(messages []notify.Message) int {
	smsCount := 0
	for _, message := range messages {
		if message.Channel == notify.ChannelSMS {
			smsCount++
		}
	}
	return smsCount
}

// QueuePushes queues push once for each user among recipients who has a push token.
func (s *Service) QueuePushes(tx *gorm.DB, recipients []guests.Guest, push notify.Message) error {
	selectTokens := func(joinCondition string) *gorm.DB {
		return tx.Table("guests").Select("users.push_token").Joins("JOIN users ON " + joinCondition).
			Where("users.push_token IS NOT NULL").Scopes(guests.FilterByIDs(guests.CollectIDs(recipients)))
	}
	var pushTokens []string
	err := tx.Raw("? UNION ?", selectTokens("users.phone = guests.phone"), selectTokens("users.email = guests.email")).
		Scan(&pushTokens).Error
	if err != nil {
		return err
	}
	return s.Notify.QueueMessages(tx, database.MapRows(pushTokens, func(pushToken string) notify.Message {
		push.Channel, push.Recipient = notify.ChannelPush, pushToken
		return push
	})...)
}
