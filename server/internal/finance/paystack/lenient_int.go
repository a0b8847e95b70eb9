package paystack

import "encoding/json"

// LenientInt decodes an integer that Paystack sends as a number, a numeric string or null.
type LenientInt int64

// UnmarshalJSON implements json.Unmarshaler.
func (i *LenientInt) UnmarshalJSON(data []byte) error {
	var number json.Number
	if err := json.Unmarshal(data, &number); err != nil {
		return err
	}
	if number == "" {
		return nil
	}
	value, err := number.Int64()
	*i = LenientInt(value)
	return err
}
