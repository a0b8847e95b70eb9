package site

import (
	"github.com/google/uuid"

	"ariya/internal/api"
)

// TransferTab is the data of the "transferTab" partial.
type TransferTab struct {
	// Account is nil when the page offers only its checkout.
	Account *api.TransferDetails
	// FundID is the fund of the page, if it has one.
	FundID *uuid.UUID
	// StatusPath is the API route whose transferAccount the page polls.
	StatusPath string
}

// MissesFund reports whether a transfer would not go to the fund of the page.
func (t TransferTab) MissesFund() bool {
	return t.FundID != nil && (t.Account.Fund == nil || t.Account.Fund.ID != *t.FundID)
}
