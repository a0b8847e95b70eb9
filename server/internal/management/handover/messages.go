package handover

import (
	"cmp"
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

func (s *Service) notifyOffered(tx *gorm.DB, event events.Event, offer Offer) error {
	sender, err := auth.GetUser(tx, offer.SenderID)
	if err != nil {
		return err
	}
	subject := fmt.Sprintf("%s is handing you %s", getSenderName(sender), event.Title)
	return s.notifyRecipient(tx, event, offer, subject, fmt.Sprintf(
		"%s. To become its host, sign in to the Ariya app with %s by %s.", subject, offer.getContact(), clock.FormatDateTime(offer.ExpiresAt)))
}

func (s *Service) notifyCancelled(tx *gorm.DB, event events.Event, offer Offer) error {
	return s.notifyRecipient(tx, event, offer, "The handover was cancelled",
		fmt.Sprintf("The host of %s has cancelled its handover to you. You don’t need to do anything.", event.Title))
}

func (s *Service) notifyDeclined(tx *gorm.DB, event events.Event, offer Offer) error {
	return s.notifyHost(tx, event, "Your handover was declined",
		fmt.Sprintf("%s declined to take over %s. You’re still the host.", cmp.Or(offer.RecipientName, offer.getContact()), event.Title))
}

func (s *Service) notifyExpired(tx *gorm.DB, event events.Event) error {
	return s.notifyHost(tx, event, "Your handover has expired",
		fmt.Sprintf("Your request to hand over %s has expired. You’re still the host, and can send a new one.", event.Title))
}

func (s *Service) notifyAccepted(tx *gorm.DB, event events.Event, sender, recipient auth.User) error {
	senderBody := fmt.Sprintf("%s is now the host of %s. You’re a co-host, and can no longer withdraw from it. If you didn’t expect this, contact Ariya support now.",
		cmp.Or(recipient.DisplayName, "The person you chose"), event.Title)
	recipientBody := fmt.Sprintf("You’re now the host of %s. Add your bank account in its Wallet to withdraw.", event.Title)
	return s.notifyUsers(tx, event,
		sender.ToRecipient(buildContent(event, "You’ve handed over "+event.Title, senderBody)),
		recipient.ToRecipient(buildContent(event, "You’re now the host of "+event.Title, recipientBody)))
}

func (s *Service) notifyRecipient(tx *gorm.DB, event events.Event, offer Offer, subject, body string) error {
	dispatch := event.NewDispatch(notify.KindHandoverOffer)
	dispatch.StaleAt = &offer.ExpiresAt
	_, err := s.Notify.SendMessages(tx, dispatch, notify.Recipient{Content: buildContent(event, subject, body), Phone: offer.Phone, Email: offer.Email})
	return err
}

func (s *Service) notifyHost(tx *gorm.DB, event events.Event, subject, body string) error {
	host, err := auth.GetUser(tx, event.HostID)
	if err != nil {
		return err
	}
	return s.notifyUsers(tx, event, host.ToRecipient(buildContent(event, subject, body)))
}

func (s *Service) notifyUsers(tx *gorm.DB, event events.Event, recipients ...notify.Recipient) error {
	dispatch := event.NewDispatch(notify.KindHandover)
	dispatch.Route = notify.RouteSMSAndEmail
	_, err := s.Notify.SendMessages(tx, dispatch, recipients...)
	return err
}

func buildContent(event events.Event, subject, body string) notify.Content {
	return notify.Content{Subject: subject, Body: body, PushBody: body, Layout: notify.EmailLayout{HeaderColor: string(event.ThemeColor)}}
}

func getSenderName(sender auth.User) string {
	return cmp.Or(sender.DisplayName, "Someone")
}
