package shop

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestnames"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
	"ariya/internal/sales/buyers"
)

// orderRequest is a valid basket of an identified buyer.
type orderRequest struct {
	input    api.ShopOrderInput
	access   buyers.Access
	settings Settings
	basket   basket
	order    Order
}

// CreateOrder reserves every line of input, or none, and starts their checkout.
func (s *Service) CreateOrder(ctx context.Context, idempotencyKey uuid.UUID, input api.ShopOrderInput) (api.Checkout, error) {
	request, err := s.parseRequest(ctx, input)
	if err != nil {
		return api.Checkout{}, err
	}
	order := request.order
	amountKobo, err := chooseAmount(input.PartAmountKobo, order.TotalKobo)
	if err != nil {
		return api.Checkout{}, err
	}
	// A repeated web form names its own first checkout as the previous one, and is still the same request.
	requestBody := input
	requestBody.PreviousPaymentID = nil

	return s.Payments.StartCheckout(ctx, payments.Order{
		Event: request.access.Event, Kind: api.PaymentKindShop, AmountKobo: amountKobo, PreviousPaymentID: input.PreviousPaymentID,
		IdempotencyKey: idempotencyKey, RequestBody: requestBody,
		PayerName: order.BuyerName, PayerPhone: order.BuyerPhone, PayerEmail: order.BuyerEmail, PayerUserID: order.UserID,
		OriginPath: BuildShopPath(order.EventID, text.FromOptional(input.InviteToken)),
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			if err := s.checkOrderable(request, payment.AmountKobo); err != nil {
				return err
			}
			return storeOrder(tx, order, request.basket, func() error {
				return s.Orders.OpenOrder(tx, order.Order, payment, input.PreviousPaymentID)
			})
		},
	})
}

func (s *Service) parseRequest(ctx context.Context, input api.ShopOrderInput) (orderRequest, error) {
	access, err := s.Buyers.Authorize(ctx, input.EventID, text.FromOptional(input.InviteToken))
	if err != nil {
		return orderRequest{}, err
	}
	db := s.DB.WithContext(ctx)
	lines, err := parseBasket(db, input.EventID, input.Lines, maxBuyerQuantity)
	if err != nil {
		return orderRequest{}, err
	}
	buyer, err := buyers.ParseBuyer(input.BuyerName, input.BuyerPhone, input.PayerEmail)
	if err != nil {
		return orderRequest{}, err
	}
	if !buyer.HasContact() {
		return orderRequest{}, apperror.InvalidField("buyerPhone", "Enter your phone number, so we can send you your order.")
	}
	if buyer.CompanyName, err = buyers.ParseCompanyName(input.CompanyName); err != nil {
		return orderRequest{}, err
	}
	order := newOrder(input.EventID, buyer, lines)
	order.GuestID, order.UserID = findGuestID(access.ListTrustedGuests(), buyer.BuyerName), buyers.FindUserID(ctx)
	settings, err := GetSettings(db, input.EventID)
	return orderRequest{input: input, access: access, settings: settings, basket: lines, order: order}, err
}

// findGuestID returns the buyer's among entries, which share a contact. In a family it prefers the one named buyerName.
func findGuestID(entries []guests.Guest, buyerName string) *uuid.UUID {
	if len(entries) == 0 {
		return nil
	}
	index := slices.IndexFunc(entries, func(entry guests.Guest) bool { return guestnames.IsSame(entry.Name, buyerName) })
	return &entries[max(index, 0)].ID
}

// checkOrderable holds the checks that a replay skips, because their result can change after the first request.
func (s *Service) checkOrderable(request orderRequest, amountKobo int64) error {
	event, settings, totalKobo := request.access.Event, request.settings, request.order.TotalKobo
	if err := buyers.CheckSalesOpen(event, api.EventActionSellProducts); err != nil {
		return err
	}
	if request.access.NeedsApproval() {
		return apperror.Forbidden("The host approves guests first. Ask to attend, and order once you’re approved.")
	}
	if err := request.basket.checkNotArchived(); err != nil {
		return err
	}
	for index, line := range request.basket {
		if line.product.computeStatus(event, settings, s.Clock.Now()) == api.ProductStatusClosed {
			return request.basket.attachToLine(apperror.Conflict("sales_ended", "The order deadline has passed."), index)
		}
	}
	if err := payments.CheckExpectedAmount(request.input.ExpectedAmountKobo, totalKobo); err != nil {
		return err
	}
	return settings.checkAmount(amountKobo, ComputeMinFirstPayment(totalKobo, settings.MinPaymentPercent), totalKobo)
}
