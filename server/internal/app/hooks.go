package app

import (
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
	"ariya/internal/sales/orders"
	"ariya/internal/sales/tickets"
)

// registerHooks connects each package to the packages above it that react to its changes.
func registerHooks(r *resources, s *services) {
	s.notify.OutcomeHandlers = map[notify.Kind]notify.OutcomeHandler{notify.KindInvitation: s.invitations.RecordDelivery}
	s.notify.RefreshMessage = s.deliveries.RefreshMessage
	s.notify.StaleCauseFinders = map[notify.Kind]notify.StaleCauseFinder{
		notify.KindPledgeReminder: s.pledges.FindStaleCause, notify.KindOrderReminder: s.shop.FindStaleCause,
	}
	s.auth.ContactChangeHooks = []auth.ContactChangeHook{
		payments.ApplyContactChange, events.ApplyContactChange, s.handover.ApplyContactChange, s.guests.ApplyContactChange, orders.ApplyContactChange,
	}
	s.auth.UsherSignOutHook = s.events.RemoveUsher
	s.events.CreateHooks = []events.Hook{sprays.CreateDefaultConfig, invitelinks.CreateMainLink}
	s.events.UpdateHooks = []events.Hook{s.tickets.SyncRequirement, s.announcements.MoveReminders}
	s.events.MoveHooks = []events.MoveHook{s.tickets.MoveSalesWindows, s.shop.MoveDeadlines}
	s.events.SubEventHooks = []events.MoveHook{s.guests.SyncOverallReplies, s.checkins.ReinstateEventScans, tickets.FollowEventEnd}
	s.events.EndHooks = []events.Hook{s.events.EndUsherScanning, s.rounds.EndActiveRound}
	s.payments.ReadGiftStyle = sprays.ReadGiftStyle
	s.payments.PurchaseFinders = []payments.PurchaseFinder{orders.FindPurchases, giftbook.FindPurchases}
	s.payments.Kinds = listPaymentKinds(s)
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
	r.broker.Subscribe(s.boardHub.HandleNotification)
	r.broker.Subscribe(s.changesHub.HandleNotification)
}
