// Package eventpages serves an event to its guests: the invitation, the invite link, the public page, the request to attend, and printed cards and lists.
package eventpages

import (
	"embed"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/attendance/questions"
	"ariya/internal/attendance/seating"
	"ariya/internal/core/auth"
	"ariya/internal/outreach/accesscards"
	"ariya/internal/outreach/discover"
	"ariya/internal/outreach/invitations"
	"ariya/internal/outreach/invitelinks"
	"ariya/internal/platform/clock"
	"ariya/internal/web/site"
)

//go:embed templates styles
var files embed.FS

var area = site.NewArea(files)

// Pages holds what the pages call.
type Pages struct {
	Site        site.Site
	Clock       clock.Clock
	Auth        *auth.Service
	Invitations *invitations.Service
	InviteLinks *invitelinks.Service
	Discover    *discover.Service
	AccessCards *accesscards.Service
	Seating     *seating.Service
	Questions   *questions.Service
}

// RegisterRoutes adds the pages to router.
func (p Pages) RegisterRoutes(router fiber.Router) {
	router.Get("/i/:token", site.UseErrorPage, p.showInvitation)
	router.Post("/i/:token", site.UseErrorPage, p.submitReply)
	router.Post("/i/:token/answers", site.UseErrorPage, p.submitAnswers)
	router.Get("/i/:token/calendar.ics", site.UseErrorPage, p.sendInvitationCalendar)
	router.Get("/i/:token/pass.png", site.UseErrorPage, p.sendPassImage)
	router.Get("/i/:token/spray", site.UseErrorPage, p.newInvitationRedirect(""))
	router.Get("/i/:token/gifts", site.UseErrorPage, p.newInvitationRedirect("/gifts"))
	router.Get("/j/:token", site.UseErrorPage, p.showInviteLink)
	router.Post("/j/:token", site.UseErrorPage, p.submitLinkReply)
	router.Get("/j/:token/calendar.ics", site.UseErrorPage, p.sendInviteLinkCalendar)
	router.Get("/e/:id", site.UseErrorPage, p.showPublicEvent)
	router.Get("/e/:id/calendar.ics", site.UseErrorPage, p.sendPublicCalendar)
	router.Get("/e/:id/spray", site.UseErrorPage, p.newPublicEventRedirect(""))
	router.Get("/e/:id/gifts", site.UseErrorPage, p.newPublicEventRedirect("/gifts"))
	router.Get("/e/:id/request", site.UseErrorPage, p.showAttendanceRequest)
	router.Post("/e/:id/request", site.UseErrorPage, p.submitAttendanceRequest)
	router.Get("/cards/:token", site.UseErrorPage, reservePrintMemory, p.showAccessCards)
	router.Get("/guest-lists/:token", site.UseErrorPage, reservePrintMemory, p.showGuestList)
}
