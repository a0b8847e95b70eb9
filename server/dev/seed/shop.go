package seed

import (
	"fmt"
	"slices"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/core/patterns"
)

// sampleShop holds the wedding's products.
type sampleShop struct{ lace, gele, fila api.Product }

func (s *seeder) seedShop() {
	s.host.UpdateShopSettings(s.wedding, apiclient.JSON{
		"collectionAddress": "14 Bode Thomas, Surulere", "collectionTimes": "Saturdays, 10 AM to 4 PM", "allowsPartPayment": true,
	})
	shop := sampleShop{
		lace: s.createProduct("Cord lace, 5 yards", "", patterns.BuildTilePath(api.CoverPatternLace, api.ThemeColorIndigo), []api.VariantInput{
			{Name: "Indigo", PriceKobo: 45_000_00, Quantity: 32}, {Name: "Wine", PriceKobo: 45_000_00, Quantity: 30},
		}),
		gele: s.createProduct("Aso-oke gele", "Handwoven in Ìsẹ́yìn", patterns.BuildTilePath(api.CoverPatternAsoOkeStripe, api.ThemeColorBronze), []api.VariantInput{
			{Name: "Gold", PriceKobo: 12_000_00, Quantity: 40}, {Name: "Indigo", PriceKobo: 12_000_00, Quantity: 20},
		}),
		fila: s.createProduct("Men’s fìlà", "", patterns.BuildTilePath(api.CoverPatternAkweteWeave, api.ThemeColorWine), []api.VariantInput{
			{Name: "M", PriceKobo: 8_000_00, Quantity: 20}, {Name: "L", PriceKobo: 8_000_00, Quantity: 20}, {Name: "XL", PriceKobo: 8_000_00, Quantity: 4},
		}),
	}
	s.seedPaidOrders(shop)
	s.seedOwingOrders(shop)
}

// createProduct uploads the cloth pattern at tilePath as the product's photo.
func (s *seeder) createProduct(name, description, tilePath string, variants []api.VariantInput) api.Product {
	tile, err := patterns.Files.ReadFile(tilePath)
	if err != nil {
		fatalReporter{}.Fatalf("%v", err)
	}
	photo := apiclient.Decode[api.UploadedImage](s.host.PostFile("/images", "cloth.png", tile))
	return s.host.CreateProduct(s.wedding, apiclient.JSON{"name": name, "description": description, "imageId": photo.ID, "variants": variants})
}

// seedPaidOrders pays half of the orders online and the rest by cash or transfer. Every third one is collected.
func (s *seeder) seedPaidOrders(shop sampleShop) {
	indigoLace, wineLace, mediumFila := apiclient.BuildBasket(shop.lace, 1), apiclient.BuildBasket(shop.lace, 0, 1), apiclient.BuildBasket(shop.fila, 1)
	baskets := slices.Concat(
		repeatBasket(20, indigoLace, apiclient.BuildBasket(shop.gele, 1)),
		repeatBasket(8, wineLace, apiclient.BuildBasket(shop.gele, 0, 1)),
		repeatBasket(4, wineLace, apiclient.BuildBasket(shop.fila, 0, 0, 1)),
		repeatBasket(3, indigoLace, mediumFila),
		repeatBasket(3, mediumFila),
		repeatBasket(3, apiclient.BuildBasket(shop.fila, 0, 1)),
		repeatBasket(2, indigoLace),
		repeatBasket(1, wineLace),
	)
	methods := []string{"online", "cash", "online", "transfer"}
	for index, lines := range baskets {
		name := attendeeFirstNames[index%len(attendeeFirstNames)] + " " + buyerSurnames[index%len(buyerSurnames)]
		order := s.placePaidOrder(lines, methods[index%len(methods)], apiclient.JSON{"buyerName": name, "buyerPhone": fmt.Sprintf("+23480755501%02d", index)})
		if index%3 == 0 {
			s.coHost.MarkOrderCollected(order)
		}
	}
}

func repeatBasket(count int, parts ...api.Basket) []api.Basket {
	return slices.Repeat([]api.Basket{slices.Concat(parts...)}, count)
}

// placePaidOrder adds the order as staff, because the sample buyers have no invitation.
func (s *seeder) placePaidOrder(lines api.Basket, method string, buyer apiclient.JSON) api.ShopOrder {
	order := s.treasurer.AddShopOrder(s.wedding, lines, buyer)
	if method == "online" {
		s.payForPurchase(s.public.PostBalancePayment(order, nil))
	} else {
		s.treasurer.Post(apiclient.BuildShopOrderPath(order, "/recorded-payments"), apiclient.JSON{"method": method, "amountKobo": order.TotalKobo}).RequireSuccess()
	}
	return order
}

func (s *seeder) seedOwingOrders(shop sampleShop) {
	goldGele := apiclient.BuildBasket(shop.gele, 1)
	s.host.AddShopOrder(s.wedding, apiclient.BuildBasket(shop.fila, 0, 2), apiclient.JSON{
		"buyerName": "Ifeanyi Obi", "buyerPhone": "+2348075550150", "payment": apiclient.JSON{"method": "cash", "amountKobo": 8_000_00},
	})
	s.host.AddShopOrder(s.wedding, slices.Concat(apiclient.BuildBasket(shop.lace, 1), goldGele), apiclient.JSON{
		"buyerName": "Hauwa Yusuf", "buyerPhone": "+2348075550151", "payment": apiclient.JSON{"method": "transfer", "amountKobo": 37_000_00},
	})
	s.host.AddShopOrder(s.wedding, apiclient.BuildBasket(shop.lace, 0, 1), apiclient.JSON{"buyerName": "Bísí Adéléké", "buyerPhone": "+2348075550152"})
	s.payForPurchase(s.guest.PostShopOrder(s.wedding, slices.Concat(apiclient.BuildBasket(shop.lace, 2), goldGele), apiclient.JSON{
		"buyerName": guestLogin.Name, "buyerPhone": guestLogin.Phone, "partAmountKobo": 60_000_00,
	}))
}
