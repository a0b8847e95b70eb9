package shoppages

import (
	"cmp"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/httpserver"
	"ariya/internal/sales/orders"
	"ariya/internal/sales/shop"
	"ariya/internal/web/site"
)

const (
	// receiptCookieName holds the payment from which this browser opened an order. Staff know the order's URL, so that cannot hold it.
	receiptCookieName     = "receipt"
	receiptCookieLifetime = 90 * 24 * time.Hour
)

// orderPage is the data of templates/order.html.
type orderPage struct {
	api.BuyerOrder
	site.CheckoutForm
	opened    shop.BuyerOrder
	Card      collectionCard
	IsAsoEbi  bool
	ReceiptID *uuid.UUID
	// PartAmount is the field of a part of the balance.
	PartAmount site.InputField
}

// CanPay reports whether the page takes the balance.
func (page orderPage) CanPay() bool {
	return page.Order.Status == api.ShopOrderStatusOwing && page.Restriction == nil
}

func (p Pages) showOrder(c fiber.Ctx) error {
	page, err := p.loadOrderPage(c)
	if err != nil {
		return err
	}
	return p.renderOrder(c, page, api.Error{})
}

func (p Pages) submitBalancePayment(c fiber.Ctx) error {
	page, err := p.loadOrderPage(c)
	if err != nil {
		return err
	}
	httpserver.SetErrorRenderer(c, func(c fiber.Ctx, apiError api.Error) error { return p.renderOrder(c, page, apiError) })

	return p.Site.SubmitCheckout(c, func(idempotencyKey uuid.UUID) (api.Checkout, error) {
		partAmountKobo, err := readPartAmount(c)
		if err != nil {
			return api.Checkout{}, err
		}
		input := api.BalancePaymentInput{PartAmountKobo: partAmountKobo, ExpectedAmountKobo: site.ReadExpectedAmount(c, 1)}
		return p.Shop.PayBalance(c.Context(), page.opened, idempotencyKey, input)
	})
}

func (p Pages) loadOrderPage(c fiber.Ctx) (orderPage, error) {
	opened, err := p.Shop.GetOrderByToken(c.Context(), c.Params("token"))
	if err != nil {
		return orderPage{}, err
	}
	described, err := p.Shop.DescribeForBuyer(c.Context(), opened)
	return orderPage{BuyerOrder: described, opened: opened, Card: newCollectionCard(described), IsAsoEbi: shop.SellsAsoEbi(opened.Event.Type)}, err
}

func (p Pages) renderOrder(c fiber.Ctx, page orderPage, apiError api.Error) error {
	page.CheckoutForm = site.NewCheckoutForm(c, apiError)
	page.PartAmount = page.FillField(c, site.InputField{Name: partAmountField})
	if !page.CanPay() || !page.AllowsPartPayment {
		page.FormError = cmp.Or(page.FormError, page.PartAmount.Error)
	}
	if paymentID, err := uuid.Parse(c.Cookies(receiptCookieName)); err == nil {
		page.ReceiptID = &paymentID
	}
	return p.Site.RenderPage(c, area, "order", site.View{
		Title: "Your order for " + page.EventTitle, Theme: site.NewTheme(page.opened.Event), Data: page,
		PreviewDescription: "See your order, pay any balance and get your collection code.",
	})
}

// redirectToOrder leads a payer to their order, or to their payment while that has placed none.
func (p Pages) redirectToOrder(c fiber.Ctx) error {
	paymentID, _ := uuid.Parse(c.Params("id")) // A malformed id matches no order.
	opened, err := p.Shop.GetOrderByPayment(c.Context(), paymentID)
	if err != nil {
		return err
	}
	if opened.Order.Status == orders.StatusPending {
		return c.Redirect().To("/p/" + paymentID.String())
	}
	orderPath := shop.OrderPathPrefix + opened.Order.Token
	p.Site.SetCookie(c, site.Cookie{Name: receiptCookieName, Value: paymentID.String(), Path: orderPath, Lifetime: receiptCookieLifetime})
	return c.Redirect().To(orderPath)
}
