package emceepages

import (
	"context"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/gifting/emcee"
	"ariya/internal/platform/apperror"
	"ariya/internal/web/site"
)

func (p Pages) submitMarks(c fiber.Ctx) error {
	event, err := p.Emcee.GetEventByToken(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	giftIDs, err := parseGiftIDs(c.FormValue("giftIds"))
	if err != nil {
		return err
	}
	markGifts := p.Emcee.MarkUnread
	if c.FormValue("isRead") == "true" {
		markGifts = p.Emcee.MarkRead
	}
	if err := markGifts(c.Context(), event.ID, giftIDs); err != nil {
		return err
	}
	return finishForm(c)
}

func (p Pages) newRoundHandler(changeRound func(ctx context.Context, eventID, roundID uuid.UUID) error) fiber.Handler {
	return func(c fiber.Ctx) error {
		event, err := p.Emcee.GetEventByToken(c.Context(), c.Params("token"))
		if err != nil {
			return err
		}
		roundID, err := uuid.Parse(c.Params("roundId"))
		if err != nil {
			return apperror.NotFound("round")
		}
		err = changeRound(c.Context(), event.ID, roundID)
		// A 404 would tell the MC that the link is revoked.
		if apperror.HasKind(err, apperror.KindNotFound) {
			return apperror.Conflict("round_removed", "The host has removed this round.")
		}
		if err != nil {
			return err
		}
		return finishForm(c)
	}
}

// parseGiftIDs parses from 1 to emcee.PageSize ids that are separated by commas.
func parseGiftIDs(input string) ([]uuid.UUID, error) {
	if strings.Count(input, ",") >= emcee.PageSize {
		return nil, apperror.Invalid(fmt.Sprintf("You can mark at most %d gifts at once.", emcee.PageSize))
	}
	var giftIDs []uuid.UUID
	for part := range strings.SplitSeq(input, ",") {
		giftID, err := uuid.Parse(part)
		if err != nil {
			return nil, apperror.Invalid("We couldn’t tell which gift to mark. Reload the page and try again.")
		}
		giftIDs = append(giftIDs, giftID)
	}
	return giftIDs, nil
}

// useErrorPageForForms leaves the errors of the script's requests as JSON.
func useErrorPageForForms(c fiber.Ctx) error {
	if c.XHR() {
		return c.Next()
	}
	return site.UseErrorPage(c)
}

func finishForm(c fiber.Ctx) error {
	if c.XHR() {
		return c.SendStatus(fiber.StatusNoContent)
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(buildPagePath(c))
}
