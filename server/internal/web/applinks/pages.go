// Package applinks serves the files with which iOS and Android open links in the app.
package applinks

import "github.com/gofiber/fiber/v3"

// applicationID is the bundle identifier on iOS and the application id on Android.
const applicationID = "ng.ariya.app"

// appleLinkPatterns open a shop, an invitation, an invite link, a spray page, a public event, a discount code, a gate code,
// a staff link or an order in the app. The first match wins, so other deep paths, such as a calendar file, stay in the browser.
var appleLinkPatterns = []fiber.Map{
	{"/": "/e/*/shop"}, {"/": "/i/*/shop"},
	{"/": "/*/*/*", "exclude": true},
	{"/": "/i/*"}, {"/": "/j/*"}, {"/": "/s/*"}, {"/": "/e/*"}, {"/": "/d/*"}, {"/": "/g/*"}, {"/": "/t/*"}, {"/": "/o/*"},
}

// Pages holds what the pages call.
type Pages struct {
	AppleTeamID             string
	AndroidCertFingerprints []string
}

// RegisterRoutes adds the association file of each configured platform to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	if teamID := p.AppleTeamID; teamID != "" {
		router.Get("/.well-known/apple-app-site-association", func(c fiber.Ctx) error {
			details := fiber.Map{"appIDs": []string{teamID + "." + applicationID}, "components": appleLinkPatterns}
			return c.JSON(fiber.Map{"applinks": fiber.Map{"details": []fiber.Map{details}}})
		})
	}
	if fingerprints := p.AndroidCertFingerprints; len(fingerprints) > 0 {
		router.Get("/.well-known/assetlinks.json", func(c fiber.Ctx) error {
			return c.JSON([]fiber.Map{{
				"relation": []string{"delegate_permission/common.handle_all_urls"},
				"target":   fiber.Map{"namespace": "android_app", "package_name": applicationID, "sha256_cert_fingerprints": fingerprints},
			}})
		})
	}
}
