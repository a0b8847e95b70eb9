package site

import (
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
)

// CheckoutForm is the state that every form which starts a checkout has.
type CheckoutForm struct {
	IdempotencyKey uuid.UUID
	// Errors maps a request field to the message shown beside it.
	Errors map[string]string
	// FormError is a refusal that belongs to no field.
	FormError string
	// SentPayment is the form's previous payment, when its money is on its way or has arrived.
	SentPayment *payments.Receipt
	// CompanyField is the data of the companyField partial.
	CompanyField InputField
}

var companyField = InputField{Name: "companyName", Label: "Company name", Type: "text", Autocomplete: "organization", IsOptional: true}

// InputField is the data of the inputField partial.
type InputField struct {
	Name, Label, Type, Autocomplete string
	Value, Hint, Error              string
	IsOptional                      bool
}

// NewCheckoutForm returns a form that shows apiError, which is the zero value before the first submission.
func NewCheckoutForm(c fiber.Ctx, apiError api.Error) CheckoutForm {
	form := CheckoutForm{IdempotencyKey: uuid.New(), SentPayment: getDraft(c).sentPayment}
	if apiError.Fields != nil {
		form.Errors = *apiError.Fields
	} else {
		form.FormError = apiError.Message
	}
	form.CompanyField = form.FillField(c, companyField)
	return form
}

// ReadCompanyName returns the value of the companyField partial.
func ReadCompanyName(c fiber.Ctx) *string {
	return new(c.FormValue(companyField.Name))
}

// FillField adds the payer's input and its error to field.
func (f CheckoutForm) FillField(c fiber.Ctx, field InputField) InputField {
	field.Value, field.Error = ReadField(c, field.Name), f.Errors[field.Name]
	return field
}

// ReadIdempotencyKey returns the key of the checkoutFormState partial.
func ReadIdempotencyKey(c fiber.Ctx) (uuid.UUID, error) {
	idempotencyKey, err := uuid.Parse(c.FormValue("idempotencyKey"))
	if err != nil {
		return uuid.Nil, apperror.Invalid("This page was out of date. Please check it and pay again.")
	}
	return idempotencyKey, nil
}

// ReadExpectedAmount returns the total of quantity units at the price that the form showed, or nil without one.
func ReadExpectedAmount(c fiber.Ctx, quantity int) *int64 {
	priceKobo, err := strconv.ParseInt(c.FormValue("priceKobo"), 10, 64)
	if err != nil {
		return nil
	}
	return new(priceKobo * int64(quantity))
}

// SubmitCheckout calls startCheckout with the form's idempotency key, saves the form's draft, and redirects to the checkout.
func (s Site) SubmitCheckout(c fiber.Ctx, startCheckout func(idempotencyKey uuid.UUID) (api.Checkout, error)) error {
	idempotencyKey, err := ReadIdempotencyKey(c)
	if err != nil {
		return err
	}
	checkout, err := startCheckout(idempotencyKey)
	if err != nil {
		s.SaveDraft(c, FindPreviousPaymentID(c))
		return err
	}
	s.SaveDraft(c, &checkout.PaymentID)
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
