package apiclient

import (
	"maps"

	"ariya/internal/api"
)

// PostRecordedGift records ₦20,000 in cash from Mrs Bello, with overrides applied. A nil override removes its field.
func (c Client) PostRecordedGift(event api.Event, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{"method": "cash", "amountKobo": 20_000_00, "displayName": "Mrs Bello"}
	maps.Copy(input, overrides)
	maps.DeleteFunc(input, func(_ string, value any) bool { return value == nil })
	return c.Post(BuildEventPath(event, "/recorded-gifts"), input)
}

// RecordGift is PostRecordedGift for a request that must succeed.
func (c Client) RecordGift(event api.Event, overrides JSON) api.Gift {
	c.reporter.Helper()
	return Decode[api.Gift](c.PostRecordedGift(event, overrides))
}

// PostVoid voids gift with reason.
func (c Client) PostVoid(gift api.Gift, reason string) Response {
	c.reporter.Helper()
	return c.Post("/events/"+gift.EventID.String()+"/recorded-gifts/"+gift.ID.String()+"/void", JSON{"reason": reason})
}

// VoidGift voids gift with the reason "Counted twice".
func (c Client) VoidGift(gift api.Gift) api.Gift {
	c.reporter.Helper()
	return Decode[api.Gift](c.PostVoid(gift, "Counted twice"))
}

// ListGifts returns the newest 200 gifts that match query, such as "method=cash".
func (c Client) ListGifts(event api.Event, query string) []api.Gift {
	c.reporter.Helper()
	return Decode[api.GiftPage](c.Get(BuildEventPath(event, "/gifts?limit=200&"+query))).Items
}

// GetGiftTotals returns the summary of the gift book.
func (c Client) GetGiftTotals(event api.Event) api.GiftTotals {
	c.reporter.Helper()
	return Decode[api.GiftTotals](c.Get(BuildEventPath(event, "/gift-totals")))
}
