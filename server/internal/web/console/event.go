package console

import (
	"errors"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/core/audit"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/statements"
	"ariya/internal/management/operator"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/web/site"
)

const refundsPerPage = 20

type eventPage struct {
	frame
	Event   events.Event
	Host    auth.User
	Wallet  statements.Summary
	Refunds database.Page[payments.OwedRefund]
	Trail   database.Page[operator.TrailEntry]
	// Confirmation reports the action that redirected to this page.
	Confirmation string
	Refusal      refusal
}

// refusal is an action that failed. Its dialog keeps the reason that was typed.
type refusal struct {
	operator.ActionRequest
	Message string
}

// ComputeNetKobo returns what the event collected after fees.
func (e eventPage) ComputeNetKobo() int64 {
	return e.Wallet.CollectedKobo - e.Wallet.ProviderFeeKobo - e.Wallet.PlatformFeeKobo
}

func (p Pages) showEvent(c fiber.Ctx) error {
	return p.renderEvent(c, eventPage{Confirmation: textsByAction[audit.Action(c.Query("done"))].Confirmation})
}

func (p Pages) submitAction(c fiber.Ctx) error {
	request := operator.ActionRequest{
		Operator: getSession(c).Email, Action: audit.Action(c.FormValue("action")), Reason: c.FormValue("reason"),
		EventID: parseID(c.Params("eventId")), RefundID: parseID(c.FormValue("refundId")),
	}
	err := p.Operator.PerformAction(c.Context(), request)
	if appError, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		status, _ := httpserver.DescribeError(appError)
		return p.renderEvent(c.Status(status), eventPage{Refusal: refusal{ActionRequest: request, Message: appError.Message}})
	}
	if err != nil {
		return err
	}
	return c.Redirect().To(operator.BuildEventPath(request.EventID) + "?done=" + string(request.Action))
}

func (p Pages) renderEvent(c fiber.Ctx, page eventPage) (err error) {
	ctx, eventID := c.Context(), parseID(c.Params("eventId"))
	if page.Event, err = p.Events.GetEvent(p.DB.WithContext(ctx), eventID); err != nil {
		return err
	}
	if page.Host, err = auth.GetUser(p.DB.WithContext(ctx), page.Event.HostID); err != nil {
		return err
	}
	if page.Wallet, err = p.Statements.GetSummary(ctx, page.Event); err != nil {
		return err
	}
	refundRequest := database.PageRequest{Limit: new(refundsPerPage), Cursor: new(c.Query("refundCursor"))}
	if page.Refunds, err = p.Payments.ListOwedRefunds(ctx, eventID, refundRequest); err != nil {
		return err
	}
	if page.Trail, err = p.Operator.ListTrail(ctx, eventID, database.PageRequest{Cursor: new(c.Query("trailCursor"))}); err != nil {
		return err
	}
	if page.frame, err = p.loadFrame(c, operator.BuildEventPath(eventID)); err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "event", site.View{Title: page.Event.Title + " · Operator console", Theme: site.NewTheme(page.Event), Data: page})
}

// parseID returns uuid.Nil, which no row has, for a malformed value.
func parseID(value string) uuid.UUID {
	id, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil
	}
	return id
}
