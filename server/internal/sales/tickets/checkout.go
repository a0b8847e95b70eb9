package tickets

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/discounts"
	"ariya/internal/sales/stock"
)

// orderRequest is a valid order of an identified buyer.
type orderRequest struct {
	input  api.TicketOrderInput
	tier   Tier
	access buyers.Access
	order  ticketOrder
	// codeError is why the buyer's code was not accepted. A replay ignores it, because the first request used the code.
	codeError error
	// discount is nil without a working discount code.
	discount *discounts.Code
	// discountError refuses the discount code, or its absence. A replay ignores it, because the first request may have taken the last use.
	discountError error
}

// CreateOrder reserves the tickets of input and starts their checkout. A free order is fulfilled at once.
func (s *Service) CreateOrder(ctx context.Context, idempotencyKey uuid.UUID, input api.TicketOrderInput) (api.Checkout, error) {
	request, err := s.parseRequest(ctx, input)
	if err != nil {
		return api.Checkout{}, err
	}
	return s.startCheckout(ctx, idempotencyKey, request)
}

// CreateOrderByCode is CreateOrder for a visitor who proves with code that destination is theirs.
func (s *Service) CreateOrderByCode(
	ctx context.Context, idempotencyKey uuid.UUID, input api.TicketOrderInput, destination contact.Contact, code string,
) (api.Checkout, error) {
	input.BuyerPhone, input.PayerEmail = &destination.Phone, &destination.Email
	request, err := s.parseRequest(ctx, input)
	if err != nil {
		return api.Checkout{}, err
	}
	if request.access.BuyerID, err = identifyContact(s.DB.WithContext(ctx), request.tier, destination); err != nil {
		return api.Checkout{}, err
	}
	request.codeError = s.Auth.ConsumeCode(ctx, destination, code)
	return s.startCheckout(ctx, idempotencyKey, request)
}

func (s *Service) parseRequest(ctx context.Context, input api.TicketOrderInput) (orderRequest, error) {
	tier, err := database.TakeRow[Tier](selectTiers(s.DB.WithContext(ctx)).Where("id = ?", input.TierID), "ticket")
	if err != nil {
		return orderRequest{}, err
	}
	access, err := s.Buyers.Authorize(ctx, tier.EventID, text.FromOptional(input.InviteToken))
	if err != nil {
		return orderRequest{}, err
	}
	order, err := parseOrder(tier, input)
	if err != nil {
		return orderRequest{}, err
	}
	if order.AttendeeAnswers, err = parseAttendeeAnswers(s.DB.WithContext(ctx), order, input.AttendeeAnswers); err != nil {
		return orderRequest{}, err
	}
	if order.CompanyName, err = buyers.ParseCompanyName(input.CompanyName); err != nil {
		return orderRequest{}, err
	}
	if order.AttendeeContacts, err = s.parseAttendeeContacts(input, order.Buyer); err != nil {
		return orderRequest{}, err
	}
	order.OwnGuestIDs = listHolderIDs(access)
	if dependsOnGuest(access) {
		order.BuyerGuestID = &access.OwnGuests[0].ID
	}
	request := orderRequest{input: input, tier: tier, access: access, order: order}
	request.discount, request.discountError = s.findTierDiscount(ctx, tier, text.FromOptional(input.DiscountCode))
	if request.discount != nil {
		applyDiscount(&request.order, *request.discount)
	}
	return request, nil
}

func (s *Service) startCheckout(ctx context.Context, idempotencyKey uuid.UUID, request orderRequest) (api.Checkout, error) {
	input, order := request.input, request.order
	// A repeated web form names its own first checkout as the previous one, and is still the same request.
	requestBody := input
	requestBody.PreviousPaymentID = nil
	// The buyer is told about their code, and not about the price without it.
	if request.discountError != nil {
		input.ExpectedAmountKobo = nil
	}

	checkout, err := s.Payments.StartCheckout(ctx, payments.Order{
		Event: request.access.Event, Kind: api.PaymentKindTicket, AmountKobo: order.TotalKobo,
		ExpectedAmountKobo: input.ExpectedAmountKobo, PreviousPaymentID: input.PreviousPaymentID,
		IdempotencyKey: idempotencyKey, RequestBody: requestBody,
		PayerName: order.BuyerName, PayerPhone: order.BuyerPhone, PayerEmail: order.BuyerEmail, PayerUserID: buyers.FindUserID(ctx),
		OriginPath: BuildSalesPath(order.EventID, text.FromOptional(input.InviteToken)),
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			if err := cmp.Or(request.discountError, request.codeError); err != nil {
				return err
			}
			if err := s.checkOrderable(request.tier, request.access, order.TotalKobo); err != nil {
				return err
			}
			if err := claimFreeTickets(tx, &order, request.access); err != nil {
				return err
			}
			if err := s.checkBuyerSeat(tx, request.access); err != nil {
				return err
			}
			if err := s.limitAttendeeSMS(tx, order, request.access); err != nil {
				return err
			}
			return s.openOrder(tx, order, payment, input.PreviousPaymentID)
		},
	})
	if request.discount != nil {
		err = request.discount.DescribeShortage(err)
	}
	return checkout, err
}

// BuildSalesPath returns the web page that sells an event's tickets. inviteToken may be empty.
func BuildSalesPath(eventID uuid.UUID, inviteToken string) string {
	return buyers.BuildPagePath(eventID, inviteToken, "tickets")
}

func (s *Service) checkOrderable(tier Tier, access buyers.Access, totalKobo int64) error {
	if err := buyers.CheckSalesOpen(access.Event, api.EventActionSellTickets); err != nil {
		return err
	}
	status := tier.computeStatus(access.Event, s.Clock.Now())
	switch {
	case access.NeedsApproval():
		return apperror.Forbidden("The host approves guests first. Ask to attend, and get your ticket once you’re approved.")
	case status == api.TicketTierStatusSoldOut:
		return stock.NewSoldOutError(tier.ID, tier.Counts, 0)
	case status == api.TicketTierStatusEnded, status == api.TicketTierStatusArchived:
		return apperror.Conflict("sales_ended", "Sales ended")
	case status == api.TicketTierStatusScheduled:
		return apperror.Conflict("sales_not_started", "Sales start "+clock.FormatDateTime(*tier.SalesStart)+".")
	case totalKobo == 0 && access.BuyerID == uuid.Nil:
		return &apperror.Error{
			Kind: apperror.KindUnauthenticated, Code: "unauthenticated",
			Message: "To get a free ticket, confirm your phone number or email address.",
		}
	}
	return nil
}

func (s *Service) openOrder(tx *gorm.DB, order ticketOrder, payment payments.Payment, previousPaymentID *uuid.UUID) error {
	if err := guests.CheckCapacity(tx, order.EventID, order.getLine().Quantity); err != nil {
		return err
	}
	// The insert locks the buyer's guest row, so a free order, which is fulfilled in tx, takes the list first.
	if order.TotalKobo == 0 && order.BuyerGuestID != nil {
		if _, err := s.Guests.LockList(tx, order.EventID); err != nil {
			return err
		}
	}
	order.PaymentID = payment.ID
	err := tx.Create(&order.Delivery).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) { // The host has just deleted the tier.
		return apperror.NotFound("ticket")
	}
	if err != nil {
		return err
	}
	return s.Orders.OpenOrder(tx, order.Order, payment, previousPaymentID)
}
