package app

import (
	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/attendance/questions"
	"ariya/internal/attendance/seating"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/giftbook"
	"ariya/internal/gifting/sprays"
	"ariya/internal/outreach/announcements"
	"ariya/internal/outreach/invitelinks"
	"ariya/internal/sales/tickets"
)

// registerHooks connects each package to the packages above it that react to its changes.
func registerHooks(r *resources, s *services) {
	s.notify.OutcomeHandlers = map[notify.Kind]notify.OutcomeHandler{notify.KindInvitation: s.invitations.RecordDelivery}
	s.notify.RefreshMessage = s.deliveries.RefreshMessage
	s.notify.StaleCauseFinders = map[notify.Kind]notify.StaleCauseFinder{notify.KindPledgeReminder: s.pledges.FindStaleCause}
	s.auth.ContactChangeHooks = []auth.ContactChangeHook{
		payments.ApplyContactChange, tickets.ApplyContactChange, events.ApplyContactChange, s.handover.ApplyContactChange, s.guests.ApplyContactChange,
	}
	s.auth.UsherSignOutHook = s.events.RemoveUsher
	s.events.CreateHooks = []events.Hook{sprays.CreateDefaultConfig, invitelinks.CreateMainLink}
	s.events.UpdateHooks = []events.Hook{s.tickets.SyncRequirement, s.announcements.MoveReminders}
	s.events.MoveHooks = []events.MoveHook{s.tickets.MoveSalesWindows}
	s.events.SubEventHooks = []events.MoveHook{s.guests.SyncOverallReplies, s.checkins.ReinstateEventScans, tickets.FollowEventEnd}
	s.events.EndHooks = []events.Hook{s.events.EndUsherScanning, s.rounds.EndActiveRound}
	s.payments.ReadGiftStyle = sprays.ReadGiftStyle
	s.payments.PurchaseFinders = []payments.PurchaseFinder{giftbook.FindPurchases, tickets.FindPurchases}
	s.payments.OriginCheckers = map[api.PaymentKind]payments.OriginChecker{
		api.PaymentKindSpray:        s.pledges.WrapOriginChecker(s.sprays.CheckOrigin),
		api.PaymentKindContribution: s.pledges.WrapOriginChecker(s.sprays.CheckOrigin),
		api.PaymentKindRegistry:     s.sprays.CheckOrigin,
		api.PaymentKindTicket:       s.tickets.CheckOrigin,
	}
	s.guests.EligibilityHook = s.checkins.ReinstateGuestScans
	s.guests.LoadCheckIns = checkins.LoadCheckIns
	s.guests.ParseAnswers = questions.ParseHostAnswers
	s.guests.ReissueHooks = []guests.ReissueHook{seating.ApplyReissue, tickets.ApplyReissue}
	s.guests.ResolveTables = seating.ResolveTables
	s.guests.FindSeatLimit = invitelinks.FindSeatLimit
	s.guests.GroupRenameHooks = []guests.GroupRenameHook{seating.RenameGroup, checkins.RenameGroup, invitelinks.RenameGroup, announcements.RenameGroup}
	s.seating.RenameHooks = []seating.RenameHook{announcements.RenameTable}
	s.invitations.ListUpdates = s.announcements.ListUpdates
	s.queues.UpdateAnnouncementText = announcements.UpdateText
	s.payments.MatchTransfer = s.transfers.MatchTransfer
	s.payments.Fulfillers = map[api.PaymentKind]payments.Fulfiller{
		api.PaymentKindSpray:        s.gifts,
		api.PaymentKindContribution: s.gifts,
		api.PaymentKindRegistry:     s.registry,
		api.PaymentKindTicket:       s.tickets,
		api.PaymentKindTopUp:        payments.TopUpFulfiller{Service: s.payments},
	}
	r.broker.Subscribe(s.boardHub.HandleNotification)
	r.broker.Subscribe(s.changesHub.HandleNotification)
}
