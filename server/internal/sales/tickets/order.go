package tickets

import (
	"cmp"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/stock"
)

const maxNameLength = 100

// ticketOrder is the tickets of one tier that one payment buys.
type ticketOrder struct {
	PaymentID uuid.UUID `gorm:"primaryKey"`
	EventID   uuid.UUID
	TierID    uuid.UUID
	// TierName and PriceKobo are those of the tier at checkout.
	TierName   string
	PriceKobo  int64
	Quantity   int
	BuyerName  string
	BuyerPhone *string
	BuyerEmail *string
	// AttendeeNames has one name for each ticket, until the buyer deletes their account.
	AttendeeNames []string `gorm:"serializer:json"`
	// AttendeeAnswers has one element for each ticket, or none.
	AttendeeAnswers []api.Answers `gorm:"serializer:json"`
	// BuyerGuestID is the guest whose approval or invitation the order depends on.
	BuyerGuestID *uuid.UUID
	// OwnGuestIDs are the buyer's entries on the guest list. Each holds the ticket that is in its name.
	OwnGuestIDs []uuid.UUID `gorm:"serializer:json"`
	// ClaimantID is the user, guest or verified contact whose allowance a free order uses.
	ClaimantID *uuid.UUID
	// IsDeliveryDue is true from the payment until the messages with the passes are queued.
	IsDeliveryDue bool
	CreatedAt     time.Time
}

func (o ticketOrder) toStockOrder() stock.Order {
	return stock.Order{PaymentID: o.PaymentID, ProductID: o.TierID, Quantity: o.Quantity}
}

func (o ticketOrder) computeTotalKobo() int64 {
	return o.PriceKobo * int64(o.Quantity)
}

// listHolderNames returns Quantity names. They are blank when AttendeeNames was erased.
func (o ticketOrder) listHolderNames() []string {
	names := make([]string, o.Quantity)
	copy(names, o.AttendeeNames)
	return names
}

func getOrder(db *gorm.DB, paymentID uuid.UUID) (ticketOrder, error) {
	return database.TakeRow[ticketOrder](db.Where("payment_id = ?", paymentID), "order")
}

// parseOrder validates all of input, because the web form does not pass through the OpenAPI schema.
func parseOrder(tier Tier, input api.TicketOrderInput) (order ticketOrder, err error) {
	if err := stock.CheckOrderQuantity(input.Quantity); err != nil {
		return ticketOrder{}, err
	}
	order = ticketOrder{EventID: tier.EventID, TierID: tier.ID, TierName: tier.Name, PriceKobo: tier.PriceKobo, Quantity: input.Quantity}
	if order.BuyerName, err = parseName("buyerName", input.BuyerName, ""); err != nil {
		return ticketOrder{}, err
	}
	if order.BuyerPhone, order.BuyerEmail, err = parseContacts(input); err != nil {
		return ticketOrder{}, err
	}
	order.AttendeeNames, err = parseAttendeeNames(input, order.BuyerName)
	return order, err
}

func parseContacts(input api.TicketOrderInput) (buyerPhone, buyerEmail *string, err error) {
	phone, email := text.CleanLine(text.FromOptional(input.BuyerPhone)), text.CleanLine(text.FromOptional(input.PayerEmail))
	if phone == "" && email == "" {
		return nil, nil, apperror.InvalidField("buyerPhone", "Enter a phone number or an email address, so we can send your passes.")
	}
	if phone != "" {
		if phone, err = contact.NormalizePhone("buyerPhone", phone); err != nil {
			return nil, nil, err
		}
	}
	if email != "" {
		email, err = contact.NormalizeEmail("payerEmail", email)
	}
	return text.ToOptional(phone), text.ToOptional(email), err
}

func parseAttendeeNames(input api.TicketOrderInput, buyerName string) (names []string, err error) {
	inputNames := optional.GetOr(input.AttendeeNames, nil)
	if len(inputNames) > input.Quantity {
		return nil, apperror.InvalidField("attendeeNames", "There are more names than tickets.")
	}
	names = make([]string, input.Quantity)
	copy(names, inputNames)
	for index, name := range names {
		if names[index], err = parseName(fmt.Sprintf("attendeeNames.%d", index), name, buyerName); err != nil {
			return nil, err
		}
	}
	return names, nil
}

// parseName returns fallback for a blank input. A refusal is attached to the request field named field.
func parseName(field, input, fallback string) (string, error) {
	name := cmp.Or(text.CleanLine(input), fallback)
	if name == "" {
		return "", apperror.InvalidField(field, "Enter your name.")
	}
	if utf8.RuneCountInString(name) > maxNameLength {
		return "", apperror.InvalidField(field, fmt.Sprintf("A name can have at most %d characters.", maxNameLength))
	}
	return name, nil
}
