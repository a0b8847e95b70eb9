package tickets

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/orders"
	"ariya/internal/sales/stock"
)

// ticketOrder is an order of one tier, with one payment.
type ticketOrder struct {
	orders.Order
	Delivery
}

// Delivery says who gets the tickets of an order.
type Delivery struct {
	PaymentID uuid.UUID `gorm:"primaryKey"`
	TierID    uuid.UUID
	// AttendeeNames has one name for each ticket, until the buyer deletes their account.
	AttendeeNames []string `gorm:"serializer:json"`
	// AttendeeContacts holds, by ticket index, the contacts that are not the buyer's, until their passes are sent.
	AttendeeContacts map[int]contact.Contact `gorm:"serializer:json"`
	// AttendeeAnswers has one element for each ticket, or none.
	AttendeeAnswers []api.Answers `gorm:"serializer:json"`
	// BuyerGuestID is the guest whose approval or invitation the order depends on.
	BuyerGuestID *uuid.UUID
	// OwnGuestIDs are the buyer's entries on the guest list. Each holds the ticket that is in its name.
	OwnGuestIDs []uuid.UUID `gorm:"serializer:json"`
	// ClaimantID is the user, guest or verified contact whose allowance a free order uses.
	ClaimantID *uuid.UUID
	// IsComplimentary marks an order that the host placed. Its buyer is its holder, who may have no contact.
	IsComplimentary bool
	// IsDeliveryDue is true from the payment until the messages with the passes are queued.
	IsDeliveryDue bool
}

// TableName implements gorm's schema.Tabler.
func (Delivery) TableName() string { return "ticket_orders" }

const orderColumnsSQL = "ticket_orders.*, " + orders.ColumnsSQL

func (o ticketOrder) getLine() orders.Line {
	return o.Lines[0]
}

// listHolderNames returns a name for each ticket. They are blank when AttendeeNames was erased.
func (o ticketOrder) listHolderNames() []string {
	names := make([]string, o.getLine().Quantity)
	copy(names, o.AttendeeNames)
	return names
}

func selectOrders(db *gorm.DB) *gorm.DB {
	return db.Table("ticket_orders").Select(orderColumnsSQL).Joins("JOIN order_payments USING (payment_id) JOIN orders ON orders.id = order_id")
}

func getOrder(db *gorm.DB, paymentID uuid.UUID) (ticketOrder, error) {
	return database.TakeRow[ticketOrder](selectOrders(db).Where("payment_id = ?", paymentID), "order")
}

// refersToNoGuestSQL is a condition on a row of ticket_orders: its buyer is not on the guest list.
const refersToNoGuestSQL = "buyer_guest_id IS NULL AND own_guest_ids -> 0 IS NULL"

// setDeliveryDue returns the order of paymentID, unless its IsDeliveryDue already equals isDue or it fails one of conditions.
func setDeliveryDue(tx *gorm.DB, paymentID uuid.UUID, isDue bool, conditions ...string) (order ticketOrder, isChanged bool, err error) {
	update := tx.Raw(`
		UPDATE ticket_orders SET is_delivery_due = ? FROM orders
		WHERE payment_id = ? AND is_delivery_due <> ? AND `+strings.Join(append(conditions, orders.HasPaymentSQL), " AND ")+`
		RETURNING `+orderColumnsSQL, isDue, paymentID, isDue, paymentID).Scan(&order)
	return order, update.RowsAffected == 1, update.Error
}

// parseOrder validates all of input, because the web form does not pass through the OpenAPI schema.
func parseOrder(tier Tier, input api.TicketOrderInput) (ticketOrder, error) {
	if err := stock.CheckOrderQuantity(input.Quantity); err != nil {
		return ticketOrder{}, err
	}
	buyer, err := buyers.ParseBuyer(input.BuyerName, input.BuyerPhone, input.PayerEmail)
	if err != nil {
		return ticketOrder{}, err
	}
	if !buyer.HasContact() {
		return ticketOrder{}, apperror.InvalidField("buyerPhone", "Enter a phone number or an email address, so we can send your passes.")
	}
	order := newTicketOrder(tier, buyer, input.Quantity)
	order.AttendeeNames, err = parseAttendeeNames(input, buyer.BuyerName)
	return order, err
}

// newTicketOrder returns an unsaved order at the tier's price, without attendees.
func newTicketOrder(tier Tier, buyer buyers.Buyer, quantity int) ticketOrder {
	line := orders.Line{StockID: tier.ID, Name: tier.Name, UnitPriceKobo: tier.PriceKobo, Quantity: quantity}
	return ticketOrder{Order: orders.NewOrder(tier.EventID, api.PaymentKindTicket, buyer, line), Delivery: Delivery{TierID: tier.ID}}
}

func parseAttendeeNames(input api.TicketOrderInput, buyerName string) (names []string, err error) {
	inputNames := optional.GetOr(input.AttendeeNames, nil)
	if len(inputNames) > input.Quantity {
		return nil, apperror.InvalidField("attendeeNames", "There are more names than tickets.")
	}
	names = make([]string, input.Quantity)
	copy(names, inputNames)
	for index, name := range names {
		if names[index], err = buyers.ParseName(fmt.Sprintf("attendeeNames.%d", index), name, buyerName); err != nil {
			return nil, err
		}
	}
	return names, nil
}
