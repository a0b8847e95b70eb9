package paymentpages

import (
	"fmt"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/web/site"
)

// paymentCheckTimeout is how long "Checking payment…" is shown.
const paymentCheckTimeout = 2 * time.Minute

// paymentState is what the page tells the payer. Name selects the text in the template.
type paymentState struct{ Name, Title, Icon, Tone string }

var (
	paymentChecking    = paymentState{"checking", "Checking payment…", "lock", "checking"}
	paymentUnconfirmed = paymentState{"unconfirmed", "Not confirmed yet", "clock", "warning"}
	paymentUnfinished  = paymentState{"unfinished", "Payment not finished", "clock", "warning"}
	paymentDeclined    = paymentState{"declined", "Payment declined", "x", "error"}
	paymentReturned    = paymentState{"returned", "Your transfer was returned", "undo-2", "warning"}
	paymentRefunded    = paymentState{"refunded", "Your refund", "undo-2", "warning"}
	paymentPaid        = paymentState{"paid", "Thank you!", "check", "success"}
)

var paymentKindLabels = map[api.PaymentKind]string{
	api.PaymentKindSpray:        "Spray",
	api.PaymentKindContribution: "Contribution",
	api.PaymentKindRegistry:     "Registry gift",
	api.PaymentKindTicket:       "Tickets",
	api.PaymentKindTopUp:        "Wallet top-up",
}

// purchasePathSuffixes holds, for the kinds that have one, the page that follows a successful payment.
var purchasePathSuffixes = map[api.PaymentKind]string{api.PaymentKindSpray: "/notes", api.PaymentKindTicket: "/tickets"}

type receiptPage struct {
	payments.Receipt
	State     paymentState
	KindLabel string
	// RefreshPath is loaded after a pause by a browser without JavaScript.
	RefreshPath string
}

// CanPay reports whether the page offers the way back to Paystack.
func (page receiptPage) CanPay() bool {
	isCheckoutOpen := page.CheckoutURL != "" && page.ReturnReason != api.ReturnReasonChargeReversed
	return isCheckoutOpen && !page.IsInProgress() && page.FindRestriction(page.Event) == nil
}

// showReceipt shows idleState for a pending payment of which Paystack reports no attempt.
func (p Pages) showReceipt(idleState paymentState) fiber.Handler {
	return func(c fiber.Ctx) error {
		receipt, err := p.loadReceipt(c)
		if err != nil {
			return err
		}
		return p.renderReceipt(c, receiptPage{Receipt: receipt, State: choosePaymentState(receipt, idleState)})
	}
}

// showPaymentCheck is Paystack's callback. Reaching it proves nothing, so it waits for the confirmation.
func (p Pages) showPaymentCheck(c fiber.Ctx) error {
	receipt, err := p.loadReceipt(c)
	if err != nil {
		return err
	}
	receiptPath, now := "/p/"+receipt.ID.String(), p.Clock.Now()
	startedAt := time.Unix(fiber.Query(c, "startedAt", now.Unix()), 0)
	switch {
	case receipt.IsFulfilled() && len(receipt.Refunds) == 0:
		return c.Redirect().To(receiptPath + purchasePathSuffixes[receipt.Kind])
	case receipt.Status != api.PaymentStatusPending || now.Sub(startedAt) >= paymentCheckTimeout:
		return c.Redirect().To(receiptPath)
	}
	refreshPath := fmt.Sprintf("%s/return?startedAt=%d", receiptPath, startedAt.Unix())
	return p.renderReceipt(c, receiptPage{Receipt: receipt, State: paymentChecking, RefreshPath: refreshPath})
}

func (p Pages) loadReceipt(c fiber.Ctx) (payments.Receipt, error) {
	paymentID, err := uuid.Parse(c.Params("paymentId"))
	if err != nil {
		return payments.Receipt{}, apperror.NotFound("payment")
	}
	return p.Payments.GetReceipt(c.Context(), paymentID)
}

func (p Pages) renderReceipt(c fiber.Ctx, page receiptPage) error {
	page.KindLabel = paymentKindLabels[page.Kind]
	return p.Site.RenderPage(c, area, "payment", site.View{Title: page.State.Title, Theme: site.NewTheme(page.Event), Data: page})
}

func choosePaymentState(receipt payments.Receipt, idleState paymentState) paymentState {
	switch {
	case len(receipt.Refunds) > 0:
		return paymentRefunded
	case receipt.Status == api.PaymentStatusSucceeded:
		return paymentPaid
	case receipt.ReturnReason != "":
		return paymentReturned
	case receipt.Status == api.PaymentStatusFailed:
		return paymentDeclined
	case receipt.IsInProgress():
		return paymentUnconfirmed
	default:
		return idleState
	}
}
