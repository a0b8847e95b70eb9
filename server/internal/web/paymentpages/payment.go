package paymentpages

import (
	"fmt"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/pledges"
	"ariya/internal/platform/apperror"
	"ariya/internal/sales/shop"
	"ariya/internal/web/site"
)

const (
	// paymentCheckTimeout is how long "Checking payment…" is shown.
	paymentCheckTimeout = 2 * time.Minute
	fastRefreshSeconds  = 2
	slowRefreshSeconds  = 15
)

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

type receiptPage struct {
	payments.Receipt
	payments.ReceiptDetails
	State    paymentState
	HasNotes bool
	// BackPath is the page that the payment started on. It is empty once that link is revoked.
	BackPath string
	// Refresh is nil once the payment has succeeded.
	Refresh *refreshPlan
	// IsOperaMini marks a browser that runs scripts, and so ignores noscript, but stops their timers.
	IsOperaMini bool
}

// refreshPlan is how a page follows its payment. static/payment.js polls, and other browsers reload.
type refreshPlan struct {
	Path            string
	IntervalSeconds int
	// Status is the one that the page shows. The script loads Path when the payment has another.
	Status api.PaymentStatus
	// TimeoutMs is when the script loads Path in any case, or 0 for never.
	TimeoutMs int64
}

// CanPay reports whether the page offers the way back to Paystack.
func (page receiptPage) CanPay() bool {
	return page.IsPayable() && !page.IsInProgress()
}

// IsForPledge reports whether BackPath is a pledge's page.
func (page receiptPage) IsForPledge() bool {
	return pledges.IsLinkPayment(page.Payment)
}

// DescribeBackPath completes "Back to".
func (page receiptPage) DescribeBackPath() string {
	switch {
	case page.IsForPledge():
		return "your pledge"
	case strings.HasPrefix(page.BackPath, shop.OrderPathPrefix):
		return "your order"
	case page.Kind == api.PaymentKindShop:
		return "the shop"
	default:
		return "the event"
	}
}

// showReceipt shows idleState for a pending payment of which Paystack reports no attempt.
func (p Pages) showReceipt(idleState paymentState) fiber.Handler {
	return func(c fiber.Ctx) error {
		receipt, err := p.loadReceipt(c)
		if err != nil {
			return err
		}
		page := receiptPage{Receipt: receipt, State: choosePaymentState(receipt, idleState)}
		if receipt.Status != api.PaymentStatusSucceeded {
			page.Refresh = &refreshPlan{Path: c.Path(), IntervalSeconds: slowRefreshSeconds, Status: receipt.Status}
		}
		return p.renderReceipt(c, page)
	}
}

// showPaymentCheck is Paystack's callback. Reaching it proves nothing, so it waits for the confirmation.
func (p Pages) showPaymentCheck(c fiber.Ctx) error {
	now := p.Clock.Now()
	startedAt := time.UnixMilli(fiber.Query(c, "startedAt", now.UnixMilli()))
	receipt, err := p.loadReceipt(c)
	if err != nil {
		return err
	}
	receiptPath, remainingTime := "/p/"+receipt.ID.String(), paymentCheckTimeout-now.Sub(startedAt)
	switch {
	case receipt.IsFulfilled() && len(receipt.Refunds) == 0 && !pledges.IsLinkPayment(receipt.Payment):
		return c.Redirect().To(receiptPath + receipt.Registration.PurchasePathSuffix)
	case hasOutcomeSince(receipt.Payment, startedAt) || remainingTime < time.Millisecond:
		return c.Redirect().To(receiptPath)
	}
	return p.renderReceipt(c, receiptPage{Receipt: receipt, State: paymentChecking, Refresh: &refreshPlan{
		Path:            fmt.Sprintf("%s/return?startedAt=%d", receiptPath, startedAt.UnixMilli()),
		IntervalSeconds: fastRefreshSeconds, Status: api.PaymentStatusPending, TimeoutMs: remainingTime.Milliseconds(),
	}})
}

// hasOutcomeSince ignores a decline that Paystack has not confirmed since startedAt: it can be that of an earlier attempt.
func hasOutcomeSince(payment payments.Payment, startedAt time.Time) bool {
	if payment.Status == api.PaymentStatusFailed && payment.ReturnReason == "" {
		return payment.PolledAt != nil && !payment.PolledAt.Before(startedAt)
	}
	return payment.Status != api.PaymentStatusPending
}

func (p Pages) loadReceipt(c fiber.Ctx) (payments.Receipt, error) {
	paymentID, err := uuid.Parse(c.Params("paymentId"))
	if err != nil {
		return payments.Receipt{}, apperror.NotFound("payment")
	}
	return p.Payments.GetReceipt(c.Context(), paymentID)
}

func (p Pages) renderReceipt(c fiber.Ctx, page receiptPage) (err error) {
	if page.BackPath, err = p.Payments.FindOriginPath(c.Context(), page.Payment); err != nil {
		return err
	}
	if page.ReceiptDetails, err = p.Payments.GetReceiptDetails(c.Context(), page.Receipt); err != nil {
		return err
	}
	giftStyle, err := p.Payments.FindGiftStyle(c.Context(), page.Receipt)
	if err != nil {
		return err
	}
	page.HasNotes = giftStyle != nil && *giftStyle == api.GiftStyleFestive && !page.IsForPledge()
	page.IsOperaMini = strings.Contains(c.Get(fiber.HeaderUserAgent), "Opera Mini")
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
