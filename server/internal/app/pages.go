package app

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/config"
	"ariya/internal/web/accountpages"
	"ariya/internal/web/applinks"
	"ariya/internal/web/boardpages"
	"ariya/internal/web/closingpages"
	"ariya/internal/web/console"
	"ariya/internal/web/emceepages"
	"ariya/internal/web/eventpages"
	"ariya/internal/web/paymentpages"
	"ariya/internal/web/registrypages"
	"ariya/internal/web/shoppages"
	"ariya/internal/web/site"
	"ariya/internal/web/spraypages"
	"ariya/internal/web/staffpages"
	"ariya/internal/web/ticketpages"
)

// registerPages adds every guest page and asset to router.
func registerPages(router fiber.Router, cfg config.Config, r *resources, s *services) {
	guestSite := site.Site{PublicURL: cfg.PublicURL}
	site.RegisterSharedAssets(router)
	eventpages.Pages{
		Site: guestSite, Clock: r.clock, Auth: s.auth, Invitations: s.invitations, InviteLinks: s.invitelinks,
		Discover: s.discover, AccessCards: s.accesscards, Seating: s.seating,
		Questions: s.questions,
	}.RegisterRoutes(router)
	paymentpages.Pages{Site: guestSite, Clock: r.clock, Payments: s.payments}.RegisterRoutes(router)
	spraypages.Pages{Site: guestSite, DB: r.db, Gifts: s.gifts, Sprays: s.sprays, Payments: s.payments}.RegisterRoutes(router)
	boardpages.Pages{Site: guestSite, DB: r.db, Board: s.board, Sprays: s.sprays}.RegisterRoutes(router)
	emceepages.Pages{Site: guestSite, Clock: r.clock, Broker: r.broker, Emcee: s.emcee, Rounds: s.rounds}.RegisterRoutes(router)
	ticketpages.Pages{
		Site: guestSite, DB: r.db, Events: s.events, Tickets: s.tickets, Discounts: s.discounts, Auth: s.auth, Payments: s.payments,
	}.RegisterRoutes(router)
	registrypages.Pages{Site: guestSite, Auth: s.auth, Registry: s.registry, Pledges: s.pledges, Payments: s.payments}.RegisterRoutes(router)
	shoppages.Pages{Site: guestSite, DB: r.db, Auth: s.auth, Shop: s.shop, Payments: s.payments}.RegisterRoutes(router)
	closingpages.Pages{Site: guestSite, ClosingAccounts: s.closing}.RegisterRoutes(router)
	accountpages.Pages{Site: guestSite, SupportURL: cfg.SupportURL, Auth: s.auth, Notify: s.notify, Accounts: s.accounts}.RegisterRoutes(router)
	staffpages.Pages{
		Site: guestSite, StoreURLs: staffpages.StoreURLs{AppStore: cfg.AppStoreURL, PlayStore: cfg.PlayStoreURL}, GateCodes: s.gatecodes,
	}.RegisterRoutes(router)
	applinks.Pages{AppleTeamID: cfg.AppleTeamID, AndroidCertFingerprints: cfg.AndroidCertFingerprints}.RegisterRoutes(router)
	if len(cfg.OperatorEmails) > 0 {
		console.Pages{
			Site: guestSite, DB: r.db, Clock: r.clock,
			Auth: s.auth, Events: s.events, Payments: s.payments, Statements: s.statements, Operator: s.operator,
		}.RegisterRoutes(router)
	}
}
