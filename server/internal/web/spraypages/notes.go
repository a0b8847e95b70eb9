package spraypages

import (
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/money"
	"ariya/internal/web/site"
)

// notesPage is the data of templates/notes.html, and of thanks.html in the calm style.
type notesPage struct {
	api.NoteStack
	PaymentID       uuid.UUID
	NoteClass       string
	IsNoteRounded   bool
	RemainingCount  int
	NextThrownCount int
}

func (p Pages) showNotes(c fiber.Ctx) error {
	paymentID, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return apperror.NotFound("spray")
	}
	stack, event, err := p.Sprays.GetNoteStack(c.Context(), paymentID)
	if apperror.HasKind(err, apperror.KindConflict) {
		return c.Redirect().Status(fiber.StatusSeeOther).To("/p/" + paymentID.String())
	}
	if err != nil {
		return err
	}
	if stack.Event.GiftStyle == api.GiftStyleCalm {
		view := site.View{Title: "Thank you", Theme: site.NewTheme(event), Data: notesPage{NoteStack: stack, PaymentID: paymentID}}
		return p.Site.RenderPage(c, area, "thanks", view)
	}
	return p.Site.RenderPage(c, area, "notes", site.View{Title: "Spray " + event.Title, Theme: site.NewTheme(event), Data: notesPage{
		NoteStack:       stack,
		PaymentID:       paymentID,
		NoteClass:       selectNoteClass(stack.NoteKobo),
		IsNoteRounded:   stack.NoteKobo*int64(stack.NoteCount) != stack.AmountKobo,
		RemainingCount:  stack.NoteCount - stack.ThrownCount,
		NextThrownCount: stack.ThrownCount + 1,
	}})
}

// submitNotes throws notes for a browser without JavaScript.
func (p Pages) submitNotes(c fiber.Ctx) error {
	paymentID, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return apperror.NotFound("spray")
	}
	thrownCount, err := strconv.Atoi(c.FormValue("thrownCount"))
	if err != nil {
		return apperror.Invalid("We couldn’t throw your notes. Go back and try again.")
	}
	if err := p.Gifts.ThrowNotes(c.Context(), paymentID, thrownCount); err != nil {
		return err
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To("/p/" + paymentID.String() + "/notes")
}

// selectNoteClass returns the class in styles/note.css of the largest note within amountKobo.
func selectNoteClass(amountKobo int64) string {
	for _, naira := range []int{5000, 1000, 500} {
		if amountKobo >= int64(naira)*money.KoboPerNaira {
			return "note-" + strconv.Itoa(naira)
		}
	}
	return "note-200"
}
