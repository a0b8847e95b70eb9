// Package staffpages serves the links of ushers and staff to a phone on which the app did not open them.
package staffpages

import (
	"embed"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/attendance/gatecodes"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/web/site"
)

//go:embed templates
var files embed.FS

var area = site.NewArea(files)

// StoreURLs holds the addresses of the app's listings. Either can be empty.
type StoreURLs struct{ AppStore, PlayStore string }

// Pages holds what the pages call.
type Pages struct {
	Site      site.Site
	StoreURLs StoreURLs
	GateCodes *gatecodes.Service
}

type linkPage struct {
	StoreURLs StoreURLs
	GateCode  api.GateCodePreview
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	router.Get("/g/:token", site.UseErrorPage, p.showGateCode)
	router.Get("/t/:id", site.UseErrorPage, p.showStaffInvitation)
}

func (p Pages) showGateCode(c fiber.Ctx) error {
	code, err := p.GateCodes.PreviewCode(c.Context(), c.Params("token"))
	if err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "gate-code", site.View{
		Title: "Usher at " + code.EventTitle,
		Theme: site.NewTheme(events.Event{ThemeColor: code.ThemeColor, CoverPattern: code.CoverPattern}),
		Data:  linkPage{StoreURLs: p.StoreURLs, GateCode: code},
	})
}

// showStaffInvitation does not read the event, because its id is no proof of an invitation.
func (p Pages) showStaffInvitation(c fiber.Ctx) error {
	if uuid.Validate(c.Params("id")) != nil {
		return apperror.NotFound("page")
	}
	return p.Site.RenderPage(c, area, "staff-invitation", site.View{Title: "Join the team on Ariya", Data: linkPage{StoreURLs: p.StoreURLs}})
}
