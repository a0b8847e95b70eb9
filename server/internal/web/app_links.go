package web

import "github.com/gofiber/fiber/v3"

// applicationID is the bundle identifier on iOS and the application id on Android.
const applicationID = "ng.ariya.app"

// appleLinkPatterns open an invitation, a spray page or a public event in the app. The first match
// wins, so deeper paths, such as a calendar file, stay in the browser.
var appleLinkPatterns = []fiber.Map{{"/": "/*/*/*", "exclude": true}, {"/": "/i/*"}, {"/": "/s/*"}, {"/": "/e/*"}}

// registerAppLinkRoutes serves the association file of each platform that is configured.
func (p *Pages) registerAppLinkRoutes(router fiber.Router) {
	if teamID := p.Config.AppleTeamID; teamID != "" {
		router.Get("/.well-known/apple-app-site-association", func(c fiber.Ctx) error {
			details := fiber.Map{"appIDs": []string{teamID + "." + applicationID}, "components": appleLinkPatterns}
			return c.JSON(fiber.Map{"applinks": fiber.Map{"details": []fiber.Map{details}}})
		})
	}
	if fingerprints := p.Config.AndroidCertFingerprints; len(fingerprints) > 0 {
		router.Get("/.well-known/assetlinks.json", func(c fiber.Ctx) error {
			return c.JSON([]fiber.Map{{
				"relation": []string{"delegate_permission/common.handle_all_urls"},
				"target":   fiber.Map{"namespace": "android_app", "package_name": applicationID, "sha256_cert_fingerprints": fingerprints},
			}})
		})
	}
}
