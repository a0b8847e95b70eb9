package tickets

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/quota"
	"ariya/internal/platform/text"
	"ariya/internal/sales/buyers"
)

// maxDailyFreeTicketSMS is the number of other people's phones to which one address can send free tickets in a day.
const maxDailyFreeTicketSMS = 50

// BuildContactField returns the request field that holds the contact for the ticket at index.
func BuildContactField(index int) string {
	return fmt.Sprintf("attendeeContacts.%d", index)
}

// parseAttendeeContacts returns the contacts that are not those of buyer by ticket index, or nil without any.
func (s *Service) parseAttendeeContacts(input api.TicketOrderInput, buyer buyers.Buyer) (contactByIndex map[int]contact.Contact, err error) {
	inputContacts, inputNames := optional.GetOr(input.AttendeeContacts, nil), optional.GetOr(input.AttendeeNames, nil)
	if len(inputContacts) > input.Quantity {
		return nil, apperror.InvalidField("attendeeContacts", "There are more contacts than tickets.")
	}
	for index, inputContact := range inputContacts {
		if text.CleanLine(inputContact) == "" {
			continue
		}
		destination, err := contact.ParseText(BuildContactField(index), inputContact)
		if err != nil {
			return nil, err
		}
		if buyer.IsReachedAt(destination.String()) {
			continue
		}
		// A ticket without a name is the buyer's own, and can be the pass of their whole party.
		if index >= len(inputNames) || text.CleanLine(inputNames[index]) == "" {
			return nil, apperror.InvalidField(fmt.Sprintf("attendeeNames.%d", index), "Enter the name of the person who gets this pass.")
		}
		if err := s.checkReachable(BuildContactField(index), destination); err != nil {
			return nil, err
		}
		if contactByIndex == nil {
			contactByIndex = map[int]contact.Contact{}
		}
		contactByIndex[index] = destination
	}
	return contactByIndex, nil
}

// checkReachable refuses, at the request field named field, a destination to which no pass can be sent.
func (s *Service) checkReachable(field string, destination contact.Contact) error {
	if !s.Notify.CanReach(text.ToOptional(destination.Phone), text.ToOptional(destination.Email)) {
		return apperror.InvalidField(field, "We can’t text this number. Use their email address instead.")
	}
	return nil
}

// limitAttendeeSMS applies limitFreeTicketSMS to an order that no host makes.
func (s *Service) limitAttendeeSMS(tx *gorm.DB, order ticketOrder, access buyers.Access) error {
	if order.TotalKobo > 0 || order.AttendeeContacts == nil || events.HasPermission(access.Role, api.PermissionManageTickets) {
		return nil
	}
	// A free order is fulfilled in tx, and the list's lock precedes that of a quota counter.
	if _, err := s.Guests.LockList(tx, order.EventID); err != nil {
		return err
	}
	for _, destination := range order.AttendeeContacts {
		if err := s.limitFreeTicketSMS(tx, order.TotalKobo, destination); err != nil {
			return err
		}
	}
	return nil
}

// limitFreeTicketSMS counts a free ticket that goes to a phone against the caller's address, because accounts cost nothing to make.
func (s *Service) limitFreeTicketSMS(tx *gorm.DB, priceKobo int64, destination contact.Contact) error {
	if priceKobo > 0 || destination.Phone == "" {
		return nil
	}
	message := fmt.Sprintf("Free tickets can be texted to %d people a day from one network. Use an email address instead.", maxDailyFreeTicketSMS)
	return quota.Quota{
		Key: "free-ticket-sms:" + httpserver.GetClientAddress(tx.Statement.Context), WindowStart: clock.TruncateToDay(s.Clock.Now()),
		Limit: maxDailyFreeTicketSMS, ExceededError: apperror.RateLimited(message),
	}.Consume(tx, 1)
}

// getPassContacts returns where the pass of the ticket at index is sent.
func (o ticketOrder) getPassContacts(index int) (phone, email *string) {
	if destination, isOwn := o.AttendeeContacts[index]; isOwn {
		return text.ToOptional(destination.Phone), text.ToOptional(destination.Email)
	}
	return o.BuyerPhone, o.BuyerEmail
}

// clearAttendeeContacts follows the delivery. The guest list keeps each contact, where its owner's erasure finds it.
func clearAttendeeContacts(tx *gorm.DB, order ticketOrder) error {
	if order.AttendeeContacts == nil {
		return nil
	}
	return tx.Exec("UPDATE ticket_orders SET attendee_contacts = NULL WHERE payment_id = ?", order.PaymentID).Error
}
