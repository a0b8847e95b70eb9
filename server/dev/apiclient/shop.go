package apiclient

import (
	"maps"

	"ariya/internal/api"
)

// BuildProductInput returns a lace with 10 units each of Indigo at ₦45,000 and Wine at ₦12,000, with overrides applied.
func BuildProductInput(overrides JSON) JSON {
	input := JSON{"name": "Cord lace", "variants": []JSON{
		{"name": "Indigo", "priceKobo": 45_000_00, "quantity": 10}, {"name": "Wine", "priceKobo": 12_000_00, "quantity": 10},
	}}
	maps.Copy(input, overrides)
	return input
}

// CreateProduct creates the product of BuildProductInput.
func (a Account) CreateProduct(event api.Event, overrides JSON) api.Product {
	a.reporter.Helper()
	return Decode[api.Product](a.Post(BuildEventPath(event, "/products"), BuildProductInput(overrides)))
}

// ListProducts returns the products of event as its host sees them.
func (a Account) ListProducts(event api.Event) []api.Product {
	a.reporter.Helper()
	return Decode[api.ProductPage](a.Get(BuildEventPath(event, "/products"))).Items
}

// UpdateShopSettings changes the settings of event's shop.
func (a Account) UpdateShopSettings(event api.Event, changes JSON) api.ShopSettings {
	a.reporter.Helper()
	return Decode[api.ShopSettings](a.Patch(BuildEventPath(event, "/shop"), changes))
}

// BuildProductPath returns the path at which a host changes or removes product.
func BuildProductPath(product api.Product) string {
	return "/events/" + product.EventID.String() + "/products/" + product.ID.String()
}

// BuildBasket returns quantities[index] units of the product's variant at each index. A quantity of zero adds no line.
func BuildBasket(product api.Product, quantities ...int) api.Basket {
	var lines api.Basket
	for index, quantity := range quantities {
		if quantity != 0 {
			lines = append(lines, api.BasketLine{VariantID: product.Variants[index].ID, Quantity: quantity})
		}
	}
	return lines
}

func buildShopOrderInput(lines api.Basket, overrides JSON) JSON {
	input := JSON{"lines": lines, "buyerName": "Chiamaka Nwosu", "buyerPhone": "+2348035550164"}
	maps.Copy(input, overrides)
	return input
}

// PostShopOrder starts the checkout of lines, with overrides applied.
func (c Client) PostShopOrder(event api.Event, lines api.Basket, overrides JSON) Response {
	c.reporter.Helper()
	input := buildShopOrderInput(lines, overrides)
	input["eventId"] = event.ID
	return c.Post("/shop-orders", input)
}

// OrderProducts is PostShopOrder for an order that must succeed.
func (c Client) OrderProducts(event api.Event, lines api.Basket, overrides JSON) api.Checkout {
	c.reporter.Helper()
	return Decode[api.Checkout](c.PostShopOrder(event, lines, overrides))
}

// GetBuyerOrder returns the order of a checkout as its buyer sees it.
func (c Client) GetBuyerOrder(checkout api.Checkout) api.BuyerOrder {
	c.reporter.Helper()
	return Decode[api.BuyerOrder](c.Get("/payments/" + checkout.PaymentID.String() + "/shop-order"))
}

// PostBalancePayment starts the checkout of the whole balance of order, with overrides applied.
func (c Client) PostBalancePayment(order api.ShopOrder, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{}
	maps.Copy(input, overrides)
	return c.Post("/shop-orders/"+order.Token+"/payments", input)
}

// StartBalancePayment is PostBalancePayment for a checkout that must start.
func (c Client) StartBalancePayment(order api.ShopOrder, overrides JSON) api.Checkout {
	c.reporter.Helper()
	return Decode[api.Checkout](c.PostBalancePayment(order, overrides))
}

// AddShopOrder adds an unpaid order as a member of staff, with overrides applied.
func (c Client) AddShopOrder(event api.Event, lines api.Basket, overrides JSON) api.ShopOrder {
	c.reporter.Helper()
	return Decode[api.ShopOrderDetails](c.Post(BuildEventPath(event, "/shop-orders"), buildShopOrderInput(lines, overrides))).Order
}

// ListShopOrders returns the newest 200 orders that query, such as "filter=owing", selects.
func (a Account) ListShopOrders(event api.Event, query string) []api.ShopOrder {
	a.reporter.Helper()
	return Decode[api.ShopOrderPage](a.Get(BuildEventPath(event, "/shop-orders?limit=200&"+query))).Items
}

// GetShopOrder returns the current state of order as staff see it.
func (a Account) GetShopOrder(order api.ShopOrder) api.ShopOrderDetails {
	a.reporter.Helper()
	return Decode[api.ShopOrderDetails](a.Get(BuildShopOrderPath(order, "")))
}

// PostOrderCash records cash for order.
func (c Client) PostOrderCash(order api.ShopOrder, amountKobo int64) Response {
	c.reporter.Helper()
	return c.Post(BuildShopOrderPath(order, "/recorded-payments"), JSON{"method": "cash", "amountKobo": amountKobo})
}

// PostShopRefund refunds the units of input, or the whole order for its zero value.
func (c Client) PostShopRefund(order api.ShopOrder, input api.ShopRefundInput) Response {
	c.reporter.Helper()
	return c.Post(BuildShopOrderPath(order, "/refund"), input)
}

// PostHandBack records that the buyer of order has received amountKobo in person.
func (c Client) PostHandBack(order api.ShopOrder, amountKobo int64) Response {
	c.reporter.Helper()
	return c.Post(BuildShopOrderPath(order, "/hand-backs"), JSON{"amountKobo": amountKobo})
}

// MarkOrderCollected marks order as collected by hand.
func (a Account) MarkOrderCollected(order api.ShopOrder) api.ShopOrder {
	a.reporter.Helper()
	return Decode[api.ShopOrderDetails](a.Put(BuildShopOrderPath(order, "/collection"), nil)).Order
}

// BuildShopOrderPath returns the staff's path of order followed by suffix, such as "/cancel".
func BuildShopOrderPath(order api.ShopOrder, suffix string) string {
	return "/events/" + order.EventID.String() + "/shop-orders/" + order.ID.String() + suffix
}
