package app

import (
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guestfiles"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/board"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/sprays"
	"ariya/internal/management/accounts"
	"ariya/internal/management/analytics"
	"ariya/internal/management/cancellation"
	"ariya/internal/management/safety"
	"ariya/internal/management/vendors"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/infra"
	"ariya/internal/platform/pubsub"
	"ariya/internal/sales/tickets"
	"ariya/internal/web"
)

// The aliases give each embedded Handler a distinct field name.
type (
	authHandler         = auth.Handler
	mediaHandler        = media.Handler
	eventsHandler       = events.Handler
	guestsHandler       = guests.Handler
	guestfilesHandler   = guestfiles.Handler
	invitationsHandler  = invitations.Handler
	checkinsHandler     = checkins.Handler
	walletHandler       = wallet.Handler
	paymentsHandler     = payments.Handler
	giftsHandler        = gifts.Handler
	spraysHandler       = sprays.Handler
	ticketsHandler      = tickets.Handler
	registryHandler     = registry.Handler
	boardHandler        = board.Handler
	cancellationHandler = cancellation.Handler
	vendorsHandler      = vendors.Handler
	analyticsHandler    = analytics.Handler
	safetyHandler       = safety.Handler
	accountsHandler     = accounts.Handler
)

// apiHandler combines the features' handlers into the interface generated from openapi.yaml.
type apiHandler struct {
	probeHandler
	authHandler
	mediaHandler
	eventsHandler
	guestsHandler
	guestfilesHandler
	invitationsHandler
	checkinsHandler
	walletHandler
	paymentsHandler
	giftsHandler
	spraysHandler
	ticketsHandler
	registryHandler
	boardHandler
	cancellationHandler
	vendorsHandler
	analyticsHandler
	safetyHandler
	accountsHandler
}

// entryPoints holds what the API, the guest pages and the operator commands call.
type entryPoints struct {
	handler apiHandler
	pages   *web.Pages
	safety  *safety.Service
}

// wireServices creates every service, each after the ones it depends on.
func wireServices(resources *infra.Resources, senders notify.Senders) entryPoints {
	paystackClient := paystack.NewClient(resources.Config.PaystackBaseURL, resources.Config.PaystackSecretKey)
	broker := pubsub.NewBroker(resources)
	notifyService := notify.NewService(resources, senders)
	authService := auth.NewService(resources, notifyService)
	mediaService := media.NewService(resources)
	eventsService := events.NewService(resources, mediaService, notifyService)
	guestsService := guests.NewService(resources, authService, eventsService, notifyService)
	guestfilesService := guestfiles.NewService(resources, eventsService, guestsService)
	checkinsService := checkins.NewService(resources, eventsService, guestsService)
	walletService := wallet.NewService(resources, eventsService, notifyService, paystackClient)
	paymentsService := payments.NewService(resources, eventsService, notifyService, paystackClient, walletService)
	giftsService := gifts.NewService(resources, eventsService, paymentsService, broker)
	spraysService := sprays.NewService(resources, authService, eventsService, giftsService, paymentsService, broker)
	invitationsService := invitations.NewService(resources, authService, eventsService, guestsService, notifyService, spraysService)
	ticketsService := tickets.NewService(resources, eventsService, guestsService, notifyService, paymentsService)
	registryService := registry.NewService(resources, eventsService, giftsService, guestsService, mediaService, paymentsService, broker, spraysService)
	boardService := board.NewService(resources, eventsService, broker, spraysService)
	cancellationService := cancellation.NewService(resources, eventsService, invitationsService, ticketsService)
	vendorsService := vendors.NewService(resources, eventsService)
	analyticsService := analytics.NewService(resources, eventsService)
	safetyService := safety.NewService(resources, eventsService, cancellationService)
	accountsService := accounts.NewService(resources, authService, guestsService)

	handler := apiHandler{
		probeHandler{resources},
		auth.Handler{Service: authService},
		media.Handler{Service: mediaService},
		events.Handler{Service: eventsService},
		guests.Handler{Service: guestsService},
		guestfiles.Handler{Service: guestfilesService},
		invitations.Handler{Service: invitationsService},
		checkins.Handler{Service: checkinsService},
		wallet.Handler{Service: walletService},
		payments.Handler{Service: paymentsService},
		gifts.Handler{Service: giftsService},
		sprays.Handler{Service: spraysService},
		tickets.Handler{Service: ticketsService},
		registry.Handler{Service: registryService},
		board.Handler{Service: boardService},
		cancellation.Handler{Service: cancellationService},
		vendors.Handler{Service: vendorsService},
		analytics.Handler{Service: analyticsService},
		safety.Handler{Service: safetyService},
		accounts.Handler{Service: accountsService},
	}
	pages := &web.Pages{
		Resources:   resources,
		Auth:        authService,
		Events:      eventsService,
		Guests:      guestsService,
		Invitations: invitationsService,
		Payments:    paymentsService,
		Gifts:       giftsService,
		Sprays:      spraysService,
		Tickets:     ticketsService,
		Registry:    registryService,
		Board:       boardService,
		Accounts:    accountsService,
	}
	return entryPoints{handler: handler, pages: pages, safety: safetyService}
}
