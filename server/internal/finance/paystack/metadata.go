package paystack

import (
	"encoding/json"

	"github.com/google/uuid"
)

// Metadata is what InitializeTransaction attached to a charge. It only schedules work: the stored payment decides who is credited.
type Metadata struct {
	// EventID is uuid.Nil for a charge that began elsewhere, such as a transfer to a DedicatedAccount.
	EventID uuid.UUID `json:"event_id"`
}

// UnmarshalJSON never fails, because Paystack also sends "" and 0, and another product on the account can send anything.
func (m *Metadata) UnmarshalJSON(data []byte) error {
	type fields Metadata
	_ = json.Unmarshal(data, (*fields)(m))
	return nil
}
