package app

import (
	"ariya/internal/api"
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
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/settlements"
	"ariya/internal/finance/statements"
	"ariya/internal/finance/wallet"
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
	"ariya/internal/management/operator"
	"ariya/internal/management/safety"
	"ariya/internal/management/vendors"
	"ariya/internal/outreach/accesscards"
	"ariya/internal/outreach/announcements"
	"ariya/internal/outreach/deliveries"
	"ariya/internal/outreach/discover"
	"ariya/internal/outreach/invitations"
	"ariya/internal/outreach/invitelinks"
	"ariya/internal/outreach/whatsappqueues"
	"ariya/internal/platform/config"
	"ariya/internal/platform/streams"
	"ariya/internal/platform/text"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/discounts"
	"ariya/internal/sales/orders"
	"ariya/internal/sales/shop"
	"ariya/internal/sales/tickets"
)

// services holds one service of each feature.
type services struct {
	notify        *notify.Service
	auth          *auth.Service
	media         *media.Service
	events        *events.Service
	wallet        *wallet.Service
	payments      *payments.Service
	settlements   *settlements.Service
	payouts       *payouts.Service
	statements    *statements.Service
	webhooks      *webhooks.Service
	guests        *guests.Service
	guestfiles    *guestfiles.Service
	guestlists    *guestlists.Service
	seating       *seating.Service
	subevents     *subevents.Service
	questions     *questions.Service
	checkins      *checkins.Service
	gatecodes     *gatecodes.Service
	buyers        *buyers.Service
	orders        *orders.Service
	discounts     *discounts.Service
	tickets       *tickets.Service
	shop          *shop.Service
	gifts         *gifts.Service
	rounds        *rounds.Service
	sprays        *sprays.Service
	pledges       *pledges.Service
	registry      *registry.Service
	transfers     *transferaccounts.Service
	board         *board.Service
	emcee         *emcee.Service
	giftbook      *giftbook.Service
	thankyous     *thankyous.Service
	invitations   *invitations.Service
	invitelinks   *invitelinks.Service
	announcements *announcements.Service
	queues        *whatsappqueues.Service
	deliveries    *deliveries.Service
	discover      *discover.Service
	accesscards   *accesscards.Service
	cancellation  *cancellation.Service
	handover      *handover.Service
	vendors       *vendors.Service
	analytics     *analytics.Service
	closing       *closingaccount.Service
	safety        *safety.Service
	operator      *operator.Service
	accounts      *accounts.Service
	boardHub      *board.Hub
	changesHub    *changes.Hub
}

// createServices creates every service, each after the ones that it depends on.
func createServices(cfg config.Config, r *resources) *services {
	paystackClient := paystack.NewClient(cfg.PaystackBaseURL, cfg.PaystackSecretKey, &paystack.Pacer{
		Redis: r.redisClient, Namespace: cfg.RedisNamespace, Clock: r.clock, CheckoutsPerMinute: cfg.CheckoutsPerMinute,
	})
	s := &services{}

	s.notify = &notify.Service{
		DB: r.db, Clock: r.clock, Logger: r.logger, Jobs: r.jobs, Senders: r.senders, ShutdownSignal: r.shutdownSignal,
		PublicURL: cfg.PublicURL, AuthSecret: cfg.AuthSecret, FindPushTokens: auth.FindPushTokens,
		SMSAllowedRegions: cfg.SMSAllowedRegions, SMSDailyBudget: cfg.SMSDailyBudget,
	}
	s.auth = &auth.Service{
		DB: r.db, Clock: r.clock, Logger: r.logger, AuthSecret: cfg.AuthSecret, SMSDailyBudget: cfg.SignInSMSDailyBudget,
		Notify: s.notify, FindHostIDs: guests.FindHostIDs,
	}
	s.media = &media.Service{DB: r.db, Clock: r.clock, PublicURL: cfg.PublicURL}
	s.events = &events.Service{
		DB: r.db, Clock: r.clock, PublicURL: cfg.PublicURL, Media: s.media, Notify: s.notify,
		FindGuestReplies: guests.FindReplies, NarrowForUser: guests.NarrowEventForUser,
	}

	s.wallet = &wallet.Service{Clock: r.clock}
	s.payments = &payments.Service{
		DB: r.db, Clock: r.clock, Logger: r.logger, Jobs: r.jobs, Paystack: paystackClient,
		PublicURL: cfg.PublicURL, PayerEmailDomain: cfg.PayerEmailDomain, CheckoutsPerMinute: cfg.CheckoutsPerMinute, SweepInterval: cfg.SweepInterval,
		Events: s.events, Notify: s.notify, Wallet: s.wallet,
	}
	s.orders = &orders.Service{DB: r.db, Clock: r.clock, Jobs: r.jobs, Auth: s.auth, Payments: s.payments}
	s.settlements = &settlements.Service{
		DB: r.db, Clock: r.clock, Logger: r.logger, Jobs: r.jobs, Paystack: paystackClient,
		Payments: s.payments, Wallet: s.wallet,
	}
	s.payouts = &payouts.Service{
		DB: r.db, Clock: r.clock, Logger: r.logger, Jobs: r.jobs, Paystack: paystackClient,
		Auth: s.auth, Events: s.events, Notify: s.notify, Wallet: s.wallet, SumCancellationDebit: s.orders.SumCancellationDebit,
	}
	s.statements = &statements.Service{DB: r.db, Clock: r.clock, Logger: r.logger, Events: s.events, Payments: s.payments, Payouts: s.payouts}
	s.webhooks = &webhooks.Service{
		Clock: r.clock, Logger: r.logger,
		PaystackSecretKey: cfg.PaystackSecretKey, PaystackWebhookSecret: cfg.PaystackWebhookSecret,
		Payments: s.payments, Payouts: s.payouts,
	}

	s.guests = &guests.Service{DB: r.db, Clock: r.clock, PublicURL: cfg.PublicURL, Events: s.events, Notify: s.notify}
	s.guestlists = &guestlists.Service{DB: r.db, Events: s.events, Guests: s.guests}
	s.guestfiles = &guestfiles.Service{DB: r.db, Jobs: r.jobs, Events: s.events, Guests: s.guests}
	s.checkins = &checkins.Service{
		DB: r.db, Clock: r.clock, AuthSecret: cfg.AuthSecret, Events: s.events, Guests: s.guests,
		LockOrders: shop.LockScannedOrders, SaveCollections: shop.SaveCollections,
	}
	s.gatecodes = &gatecodes.Service{DB: r.db, Clock: r.clock, PublicURL: cfg.PublicURL, Auth: s.auth, Events: s.events}
	s.questions = &questions.Service{DB: r.db, Events: s.events, Guests: s.guests}
	s.subevents = &subevents.Service{DB: r.db, Clock: r.clock, Events: s.events, Guests: s.guests}
	s.seating = &seating.Service{DB: r.db, PublicURL: cfg.PublicURL, Auth: s.auth, Events: s.events, Guests: s.guests}

	s.buyers = &buyers.Service{DB: r.db, Events: s.events}
	s.discounts = &discounts.Service{
		DB: r.db, Clock: r.clock, PublicURL: cfg.PublicURL, Auth: s.auth, Events: s.events, ListTiers: tickets.ListTiersForDiscounts,
	}
	s.tickets = &tickets.Service{
		DB: r.db, Clock: r.clock, Jobs: r.jobs,
		PublicURL: cfg.PublicURL,
		Auth:      s.auth, Events: s.events, Guests: s.guests, Notify: s.notify, Payments: s.payments,
		Buyers: s.buyers, Orders: s.orders, Discounts: s.discounts,
	}
	s.shop = &shop.Service{
		DB: r.db, Clock: r.clock, Logger: r.logger, Jobs: r.jobs, PublicURL: cfg.PublicURL,
		Events: s.events, Media: s.media, Notify: s.notify, Payments: s.payments, Buyers: s.buyers, Orders: s.orders, Checkins: s.checkins,
	}

	s.gifts = &gifts.Service{DB: r.db, Clock: r.clock, Broker: r.broker, Events: s.events, Payments: s.payments, FindRoundID: rounds.FindIDAt}
	s.rounds = &rounds.Service{DB: r.db, Clock: r.clock, Events: s.events}
	s.sprays = &sprays.Service{
		DB: r.db, Clock: r.clock,
		PublicURL: cfg.PublicURL,
		Auth:      s.auth, Events: s.events, Gifts: s.gifts,
		HasRegistry: registry.HasEntries, FindLeadFundID: registry.FindLeadFundID, FindTransferDetails: transferaccounts.FindDetails,
	}
	s.pledges = &pledges.Service{
		DB: r.db, Clock: r.clock, PublicURL: cfg.PublicURL,
		Events: s.events, Gifts: s.gifts, Notify: s.notify, ListFundTitles: registry.ListFundTitles,
	}
	s.registry = &registry.Service{
		DB: r.db, Clock: r.clock,
		PublicURL: cfg.PublicURL,
		Events:    s.events, Gifts: s.gifts, Media: s.media, Sprays: s.sprays, Orders: s.orders,
	}
	s.transfers = &transferaccounts.Service{
		DB: r.db, Clock: r.clock, Logger: r.logger, Jobs: r.jobs, Paystack: paystackClient,
		BankSlug: cfg.PaystackTransferBank, PayerEmailDomain: cfg.PayerEmailDomain,
		Events: s.events, Payments: s.payments, Gifts: s.gifts, Sprays: s.sprays,
	}
	s.board = &board.Service{DB: r.db, Clock: r.clock, Events: s.events, Sprays: s.sprays}
	s.emcee = &emcee.Service{DB: r.db, PublicURL: cfg.PublicURL, Events: s.events, Board: s.board}
	s.giftbook = &giftbook.Service{DB: r.db, Logger: r.logger, Events: s.events, Gifts: s.gifts, ApplyPledge: pledges.ApplyToRecordedGift}
	s.thankyous = &thankyous.Service{DB: r.db, Clock: r.clock, Events: s.events}

	s.invitations = &invitations.Service{DB: r.db, Clock: r.clock, Events: s.events, Guests: s.guests, Notify: s.notify, Sprays: s.sprays}
	s.announcements = &announcements.Service{DB: r.db, Clock: r.clock, Events: s.events, Guests: s.guests, Notify: s.notify, Invitations: s.invitations}
	s.queues = &whatsappqueues.Service{DB: r.db, Clock: r.clock, Events: s.events, Guests: s.guests, Invitations: s.invitations}
	s.invitelinks = &invitelinks.Service{
		DB: r.db, Clock: r.clock, PublicURL: cfg.PublicURL,
		Auth: s.auth, Events: s.events, Guests: s.guests, Notify: s.notify,
	}
	s.deliveries = &deliveries.Service{
		DB: r.db, Clock: r.clock, Events: s.events, Guests: s.guests, Notify: s.notify, Invitations: s.invitations, Announcements: s.announcements,
	}
	s.discover = &discover.Service{
		DB:        r.db,
		PublicURL: cfg.PublicURL,
		Auth:      s.auth, Events: s.events, Guests: s.guests, Invitations: s.invitations,
	}
	s.accesscards = &accesscards.Service{DB: r.db, PublicURL: cfg.PublicURL, Auth: s.auth, Events: s.events, Guests: s.guests}

	s.cancellation = &cancellation.Service{DB: r.db, Events: s.events, Announcements: s.announcements, Orders: s.orders}
	s.handover = &handover.Service{DB: r.db, Clock: r.clock, Auth: s.auth, Events: s.events, Notify: s.notify, Payouts: s.payouts}
	s.vendors = &vendors.Service{DB: r.db, Clock: r.clock, Events: s.events}
	s.analytics = &analytics.Service{DB: r.db, Clock: r.clock, Events: s.events}
	s.closing = &closingaccount.Service{DB: r.db, Clock: r.clock, PublicURL: cfg.PublicURL, Auth: s.auth, Events: s.events}
	s.safety = &safety.Service{DB: r.db, Clock: r.clock, Events: s.events, Cancellation: s.cancellation}
	s.operator = &operator.Service{
		DB: r.db, Clock: r.clock,
		PublicURL: cfg.PublicURL, AuthSecret: cfg.AuthSecret, OperatorEmails: cfg.OperatorEmails,
		Auth: s.auth, Events: s.events, Notify: s.notify, Payments: s.payments, Safety: s.safety,
	}
	s.accounts = &accounts.Service{DB: r.db, Clock: r.clock, HelpLinks: buildHelpLinks(cfg), Auth: s.auth, Guests: s.guests}

	streamDependencies := streams.Dependencies{
		Clock: r.clock, Logger: r.logger, ShutdownSignal: r.shutdownSignal, FindEndedSessions: s.auth.FindEndedSessions,
	}
	s.boardHub = board.NewHub(s.board, streamDependencies)
	s.changesHub = changes.NewHub(r.db, streamDependencies)
	return s
}

func buildHelpLinks(cfg config.Config) api.HelpLinks {
	return api.HelpLinks{
		TermsURL: text.ToOptional(cfg.TermsURL), PrivacyURL: text.ToOptional(cfg.PrivacyURL), SupportURL: text.ToOptional(cfg.SupportURL),
	}
}
