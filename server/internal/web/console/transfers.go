package console

import (
	"errors"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/finance/payments"
	"ariya/internal/management/operator"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
	"ariya/internal/web/site"
)

var resolutionTexts = actionTexts{
	Label: "Mark as resolved", Icon: "check",
	Consequence:  "The task is closed and no money moves. Say whose money it was and where it went.",
	Confirmation: "The transfer is marked as resolved.",
}

// transfersPage lists the transfers that matched no event.
type transfersPage struct {
	frame
	Transfers    database.Page[payments.UnmatchedTransfer]
	Confirmation string
	// These three describe a resolution that failed. Its dialog keeps the reason that was typed.
	RefusalMessage    string
	RefusedTransferID uuid.UUID
	RefusedReason     string
}

// BuildDialog returns the dialog that resolves transfer.
func (t transfersPage) BuildDialog(transfer payments.UnmatchedTransfer) actionDialog {
	dialog := actionDialog{
		actionTexts: resolutionTexts, ElementID: "resolve-" + transfer.ID.String(), Subject: "Transaction " + transfer.ProviderRef,
		FormPath: operator.TransfersPath + "/" + transfer.ID.String(), CSRFToken: t.Session.CSRFToken,
	}
	if transfer.ID == t.RefusedTransferID {
		dialog.Reason = t.RefusedReason
	}
	return dialog
}

func (p Pages) showTransfers(c fiber.Ctx) error {
	var page transfersPage
	if c.Query("done") != "" {
		page.Confirmation = resolutionTexts.Confirmation
	}
	return p.renderTransfers(c, page)
}

func (p Pages) submitResolution(c fiber.Ctx) error {
	transferID, reason := parseID(c.Params("transferId")), c.FormValue("reason")
	err := p.Operator.ResolveTransfer(c.Context(), transferID, getSession(c).Email, reason)
	if appError, isRefused := errors.AsType[*apperror.Error](err); isRefused {
		status, _ := httpserver.DescribeError(appError)
		return p.renderTransfers(c.Status(status), transfersPage{RefusalMessage: appError.Message, RefusedTransferID: transferID, RefusedReason: reason})
	}
	if err != nil {
		return err
	}
	return c.Redirect().To(operator.TransfersPath + "?done=resolve")
}

func (p Pages) renderTransfers(c fiber.Ctx, page transfersPage) (err error) {
	request := database.PageRequest{Cursor: new(c.Query("cursor"))}
	if page.Transfers, err = payments.ListUnmatchedTransfers(p.DB.WithContext(c.Context()), request); err != nil {
		return err
	}
	if page.frame, err = p.loadFrame(c, operator.TransfersPath); err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "transfers", site.View{Title: "Transfers without an event · Operator console", Data: page})
}
