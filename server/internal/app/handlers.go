package app

import (
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/gatecodes"
	"ariya/internal/attendance/guestfiles"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/attendance/seating"
	"ariya/internal/attendance/subevents"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/statements"
	"ariya/internal/finance/webhooks"
	"ariya/internal/gifting/board"
	"ariya/internal/gifting/emcee"
	"ariya/internal/gifting/giftbook"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/pledges"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/rounds"
	"ariya/internal/gifting/sprays"
	"ariya/internal/gifting/thankyous"
	"ariya/internal/gifting/transferaccounts"
	"ariya/internal/management/accounts"
	"ariya/internal/management/analytics"
	"ariya/internal/management/cancellation"
	"ariya/internal/management/changes"
	"ariya/internal/management/closingaccount"
	"ariya/internal/management/handover"
	"ariya/internal/management/safety"
	"ariya/internal/management/vendors"
	"ariya/internal/outreach/accesscards"
	"ariya/internal/outreach/announcements"
	"ariya/internal/outreach/deliveries"
	"ariya/internal/outreach/discover"
	"ariya/internal/outreach/invitations"
	"ariya/internal/outreach/invitelinks"
	"ariya/internal/outreach/whatsappqueues"
	"ariya/internal/sales/discounts"
	"ariya/internal/sales/shop"
	"ariya/internal/sales/tickets"
)

// The aliases give each embedded Handler a distinct field name.
type (
	accesscardsHandler   = accesscards.Handler
	accountsHandler      = accounts.Handler
	analyticsHandler     = analytics.Handler
	announcementsHandler = announcements.Handler
	authHandler          = auth.Handler
	boardHandler         = board.Handler
	cancellationHandler  = cancellation.Handler
	changesHandler       = changes.Handler
	checkinsHandler      = checkins.Handler
	closingHandler       = closingaccount.Handler
	deliveriesHandler    = deliveries.Handler
	discountsHandler     = discounts.Handler
	discoverHandler      = discover.Handler
	emceeHandler         = emcee.Handler
	eventsHandler        = events.Handler
	gatecodesHandler     = gatecodes.Handler
	giftbookHandler      = giftbook.Handler
	giftsHandler         = gifts.Handler
	guestfilesHandler    = guestfiles.Handler
	guestlistsHandler    = guestlists.Handler
	guestsHandler        = guests.Handler
	handoverHandler      = handover.Handler
	invitationsHandler   = invitations.Handler
	invitelinksHandler   = invitelinks.Handler
	mediaHandler         = media.Handler
	paymentsHandler      = payments.Handler
	payoutsHandler       = payouts.Handler
	pledgesHandler       = pledges.Handler
	questionsHandler     = questions.Handler
	registryHandler      = registry.Handler
	roundsHandler        = rounds.Handler
	safetyHandler        = safety.Handler
	seatingHandler       = seating.Handler
	shopHandler          = shop.Handler
	spraysHandler        = sprays.Handler
	statementsHandler    = statements.Handler
	thankyousHandler     = thankyous.Handler
	subeventsHandler     = subevents.Handler
	ticketsHandler       = tickets.Handler
	transfersHandler     = transferaccounts.Handler
	vendorsHandler       = vendors.Handler
	webhooksHandler      = webhooks.Handler
	whatsAppHandler      = whatsappqueues.Handler
)

// apiHandler combines the features' handlers into the interface generated from openapi.yaml.
type apiHandler struct {
	probeHandler
	accesscardsHandler
	accountsHandler
	analyticsHandler
	announcementsHandler
	authHandler
	boardHandler
	cancellationHandler
	changesHandler
	checkinsHandler
	closingHandler
	deliveriesHandler
	discountsHandler
	discoverHandler
	emceeHandler
	eventsHandler
	gatecodesHandler
	giftbookHandler
	giftsHandler
	guestfilesHandler
	guestlistsHandler
	guestsHandler
	handoverHandler
	invitationsHandler
	invitelinksHandler
	mediaHandler
	paymentsHandler
	payoutsHandler
	pledgesHandler
	questionsHandler
	registryHandler
	roundsHandler
	safetyHandler
	seatingHandler
	shopHandler
	spraysHandler
	statementsHandler
	thankyousHandler
	subeventsHandler
	ticketsHandler
	transfersHandler
	vendorsHandler
	webhooksHandler
	whatsAppHandler
}

func createAPIHandler(r *resources, s *services) apiHandler {
	return apiHandler{
		probeHandler:         probeHandler{db: r.db},
		accesscardsHandler:   accesscards.Handler{Service: s.accesscards},
		accountsHandler:      accounts.Handler{Service: s.accounts},
		analyticsHandler:     analytics.Handler{Service: s.analytics},
		announcementsHandler: announcements.Handler{Service: s.announcements},
		authHandler:          auth.Handler{Service: s.auth},
		boardHandler:         board.Handler{Service: s.board, Hub: s.boardHub},
		cancellationHandler:  cancellation.Handler{Service: s.cancellation},
		changesHandler:       changes.Handler{Events: s.events, Hub: s.changesHub},
		checkinsHandler:      checkins.Handler{Service: s.checkins},
		closingHandler:       closingaccount.Handler{Service: s.closing},
		deliveriesHandler:    deliveries.Handler{Service: s.deliveries},
		discountsHandler:     discounts.Handler{Service: s.discounts},
		discoverHandler:      discover.Handler{Service: s.discover},
		emceeHandler:         emcee.Handler{Service: s.emcee},
		eventsHandler:        events.Handler{Service: s.events},
		gatecodesHandler:     gatecodes.Handler{Service: s.gatecodes},
		giftbookHandler:      giftbook.Handler{Service: s.giftbook},
		giftsHandler:         gifts.Handler{Service: s.gifts},
		guestfilesHandler:    guestfiles.Handler{Service: s.guestfiles},
		guestlistsHandler:    guestlists.Handler{Service: s.guestlists},
		guestsHandler:        guests.Handler{Service: s.guests},
		handoverHandler:      handover.Handler{Service: s.handover},
		invitationsHandler:   invitations.Handler{Service: s.invitations},
		invitelinksHandler:   invitelinks.Handler{Service: s.invitelinks},
		mediaHandler:         media.Handler{Service: s.media},
		paymentsHandler:      payments.Handler{Service: s.payments},
		payoutsHandler:       payouts.Handler{Service: s.payouts},
		pledgesHandler:       pledges.Handler{Service: s.pledges},
		questionsHandler:     questions.Handler{Service: s.questions},
		registryHandler:      registry.Handler{Service: s.registry},
		roundsHandler:        rounds.Handler{Service: s.rounds},
		safetyHandler:        safety.Handler{Service: s.safety},
		seatingHandler:       seating.Handler{Service: s.seating},
		shopHandler:          shop.Handler{Service: s.shop},
		spraysHandler:        sprays.Handler{Service: s.sprays},
		statementsHandler:    statements.Handler{Service: s.statements},
		thankyousHandler:     thankyous.Handler{Service: s.thankyous},
		subeventsHandler:     subevents.Handler{Service: s.subevents},
		ticketsHandler:       tickets.Handler{Service: s.tickets},
		transfersHandler:     transferaccounts.Handler{Service: s.transfers},
		vendorsHandler:       vendors.Handler{Service: s.vendors},
		webhooksHandler:      webhooks.Handler{Service: s.webhooks},
		whatsAppHandler:      whatsappqueues.Handler{Service: s.queues},
	}
}
