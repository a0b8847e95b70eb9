package site

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// CheckoutForm is the state that every form which starts a checkout has.
type CheckoutForm struct {
	IdempotencyKey uuid.UUID
	// Errors maps a request field to the message shown beside it.
	Errors map[string]string
	// FormError is a refusal that belongs to no field.
	FormError string
}

// InputField is the data of the inputField partial.
type InputField struct {
	Name, Label, Type, Autocomplete string
	Value, Hint, Error              string
	IsOptional                      bool
}

// NewCheckoutForm returns a form that shows apiError, which is the zero value before the first submission.
func NewCheckoutForm(apiError api.Error) CheckoutForm {
	if apiError.Fields != nil {
		return CheckoutForm{IdempotencyKey: uuid.New(), Errors: *apiError.Fields}
	}
	return CheckoutForm{IdempotencyKey: uuid.New(), FormError: apiError.Message}
}

// FillField adds the submitted value and its error to field.
func (f CheckoutForm) FillField(c fiber.Ctx, field InputField) InputField {
	field.Value, field.Error = c.FormValue(field.Name), f.Errors[field.Name]
	return field
}

// SubmitCheckout calls startCheckout with the form's idempotency key, and redirects to the checkout.
func SubmitCheckout(c fiber.Ctx, startCheckout func(idempotencyKey uuid.UUID) (api.Checkout, error)) error {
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

// QuantityOption is one entry of a quantity menu.
type QuantityOption struct {
	Quantity  int
	TotalKobo int64
}

// ListQuantityOptions returns the quantities from 1 to maxQuantity with their totals.
func ListQuantityOptions(maxQuantity int, priceKobo int64) []QuantityOption {
	options := make([]QuantityOption, maxQuantity)
	for index := range options {
		options[index] = QuantityOption{Quantity: index + 1, TotalKobo: priceKobo * int64(index+1)}
	}
	return options
}
