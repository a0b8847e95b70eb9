package registrypages

import (
	"cmp"
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/money"
	"ariya/internal/web/site"
)

// amountField is the data of the "amountField" partial.
type amountField struct {
	PresetsKobo []int64
	// SelectedPreset is a formatted amount. A non-empty CustomAmount replaces it.
	SelectedPreset string
	CustomAmount   string
	Error          string
}

func newAmountField(c fiber.Ctx, form site.GiftForm, presetsKobo []int64) amountField {
	return amountField{
		PresetsKobo: presetsKobo, SelectedPreset: site.ReadField(c, "preset"), CustomAmount: site.ReadField(c, "amount"), Error: form.Errors["amountKobo"],
	}
}

// FormatRange returns the field's placeholder.
func (amountField) FormatRange() string {
	return money.FormatNaira(gifts.MinContributionKobo) + " to " + money.FormatNaira(gifts.MaxContributionKobo)
}

func parseAmountField(c fiber.Ctx) (amountKobo int64, err error) {
	return money.ParseNaira("amountKobo", cmp.Or(strings.TrimSpace(c.FormValue("amount")), c.FormValue("preset")))
}
