package buyers

import (
	"cmp"
	"fmt"
	"unicode/utf8"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/text"
)

const maxNameLength = 100

// Buyer is the name and the normalized contacts on an order.
type Buyer struct {
	BuyerName  string
	BuyerPhone *string
	BuyerEmail *string
	// CompanyName is shown only on the receipt.
	CompanyName string
}

// HasContact reports whether the buyer gave a phone number or an email address.
func (b Buyer) HasContact() bool {
	return b.BuyerPhone != nil || b.BuyerEmail != nil
}

// IsReachedAt reports whether address, a normalized phone number or email address, is one of the buyer's.
func (b Buyer) IsReachedAt(address string) bool {
	return address != "" && (address == text.FromOptional(b.BuyerPhone) || address == text.FromOptional(b.BuyerEmail))
}

// ParseBuyer validates the request fields buyerName, buyerPhone and payerEmail. Both contacts are optional.
func ParseBuyer(buyerName string, buyerPhone, payerEmail *string) (Buyer, error) {
	name, err := ParseName("buyerName", buyerName, "")
	if err != nil {
		return Buyer{}, err
	}
	phone, email := text.CleanLine(text.FromOptional(buyerPhone)), text.CleanLine(text.FromOptional(payerEmail))
	if phone != "" {
		if phone, err = contact.NormalizePhone("buyerPhone", phone); err != nil {
			return Buyer{}, err
		}
	}
	if email != "" {
		email, err = contact.NormalizeEmail("payerEmail", email)
	}
	return Buyer{BuyerName: name, BuyerPhone: text.ToOptional(phone), BuyerEmail: text.ToOptional(email)}, err
}

// ParseName returns fallback for a blank input. A refusal is attached to the request field named field.
func ParseName(field, input, fallback string) (string, error) {
	name := cmp.Or(text.CleanLine(input), fallback)
	if name == "" {
		return "", apperror.InvalidField(field, "Enter your name.")
	}
	if utf8.RuneCountInString(name) > maxNameLength {
		return "", apperror.InvalidField(field, fmt.Sprintf("A name can have at most %d characters.", maxNameLength))
	}
	return name, nil
}

// ParseCompanyName validates the optional request field companyName.
func ParseCompanyName(input *string) (string, error) {
	if text.CleanLine(text.FromOptional(input)) == "" {
		return "", nil
	}
	return ParseName("companyName", *input, "")
}
