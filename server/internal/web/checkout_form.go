package web

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// checkoutForm is the state that every form which starts a checkout has.
type checkoutForm struct {
	IdempotencyKey uuid.UUID
	// Errors maps a request field to the message shown beside it.
	Errors map[string]string
	// FormError is a refusal that belongs to no field.
	FormError string
}

// inputField is the data of the inputField partial.
type inputField struct {
	Name, Label, Type, Autocomplete string
	Value, Hint, Error              string
	IsOptional                      bool
}

// newCheckoutForm returns a form that shows refusal, which is the zero value before the first submission.
func newCheckoutForm(refusal api.Error) checkoutForm {
	if refusal.Fields != nil {
		return checkoutForm{IdempotencyKey: uuid.New(), Errors: *refusal.Fields}
	}
	return checkoutForm{IdempotencyKey: uuid.New(), FormError: refusal.Message}
}

// fillField adds the submitted value and its error to field.
func (f checkoutForm) fillField(c fiber.Ctx, field inputField) inputField {
	field.Value, field.Error = c.FormValue(field.Name), f.Errors[field.Name]
	return field
}

// submitCheckout calls startCheckout with the form's idempotency key, and redirects to the checkout.
func submitCheckout(c fiber.Ctx, startCheckout func(idempotencyKey uuid.UUID) (api.Checkout, error)) error {
	idempotencyKey, err := uuid.Parse(c.FormValue("idempotencyKey"))
	if err != nil {
		return apperror.Invalid("This page was out of date. Please check it and pay again.")
	}
	checkout, err := startCheckout(idempotencyKey)
	if err != nil {
		return err
	}
	return c.Redirect().Status(fiber.StatusSeeOther).To(checkout.CheckoutURL)
}

// quantityOption is one entry of a quantity menu.
type quantityOption struct {
	Quantity  int
	TotalKobo int64
}

func listQuantityOptions(maxQuantity int, priceKobo int64) []quantityOption {
	options := make([]quantityOption, maxQuantity)
	for index := range options {
		options[index] = quantityOption{Quantity: index + 1, TotalKobo: priceKobo * int64(index+1)}
	}
	return options
}
