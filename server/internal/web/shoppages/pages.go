// Package shoppages serves an event's shop, its basket, and the pages of an order.
package shoppages

import (
	"embed"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/finance/payments"
	"ariya/internal/sales/shop"
	"ariya/internal/web/site"
)

//go:embed templates styles static
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site     site.Site
	DB       *gorm.DB
	Auth     *auth.Service
	Shop     *shop.Service
	Payments *payments.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	area.RegisterAssets(router)
	loadDraft := site.NewDraftLoader(p.Payments)
	// The products and the basket have one path, and therefore one draft, which a buyer who returns from Paystack finds on both.
	for _, shopPath := range []string{"/e/:id/shop", "/i/:token/shop"} {
		router.Get(shopPath, site.UseErrorPage, loadDraft, p.showShop)
		router.Post(shopPath, site.UseErrorPage, loadDraft, p.Site.NewBuyerVerifier(p.Auth), p.submitBasket)
		router.Post(shopPath+"/selection", site.UseErrorPage, p.submitSelection)
	}
	router.Get(shop.OrderPathPrefix+":token", site.UseErrorPage, loadDraft, p.showOrder)
	router.Post(shop.OrderPathPrefix+":token", site.UseErrorPage, loadDraft, p.submitBalancePayment)
	router.Get("/p/:id/order", site.UseErrorPage, p.redirectToOrder)
	router.Get(shop.CollectionPathPrefix+":key", site.UseErrorPage, p.showCollection)
	router.Get(shop.CollectionPathPrefix+":key/code.png", site.UseErrorPage, p.sendCollectionImage)
}
