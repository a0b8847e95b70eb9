package app

import (
	"ariya/internal/attendance/guests"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/gifting/transferaccounts"
	"ariya/internal/platform/jobs"
	"ariya/internal/sales/orders"
	"ariya/internal/sales/shop"
	"ariya/internal/sales/tickets"
)

// registerJobs lists every sweep and task.
func registerJobs(runner *jobs.Runner, s *services) {
	runner.RegisterSweep(jobs.QueueSMS, notify.ChannelSMS.GetSweepName(), s.notify.CreateDeliverySweep(notify.ChannelSMS))
	runner.RegisterSweep(jobs.QueueEmail, notify.ChannelEmail.GetSweepName(), s.notify.CreateDeliverySweep(notify.ChannelEmail))
	runner.RegisterSweep(jobs.QueueDefault, notify.ChannelPush.GetSweepName(), s.notify.CreateDeliverySweep(notify.ChannelPush))
	runner.RegisterSlowSweep(jobs.QueueDefault, "notify:delete-erased", s.notify.DeleteErasedMessages)
	runner.RegisterSweep(jobs.QueueDefault, "auth:delete-expired", s.auth.DeleteExpiredRows)
	runner.RegisterSweep(jobs.QueueDefault, "events:advance-status", s.events.AdvanceStatuses)
	runner.RegisterSweep(jobs.QueueDefault, "handover:expire-offers", s.handover.ExpireOffers)
	runner.RegisterSweep(jobs.QueueDefault, "announcements:send-due", s.announcements.SendDueMessages)
	runner.RegisterSweep(jobs.QueueDefault, "pledges:send-due-reminders", s.pledges.SendDueReminders)
	runner.RegisterSlowSweep(jobs.QueueDefault, "thank-yous:refresh-givers", s.thankyous.RefreshChangedEvents)
	runner.RegisterSweep(jobs.QueueDefault, "gifts:refresh-name-totals", s.gifts.RefreshNameTotals)

	runner.RegisterSweep(jobs.QueueMoney, "wallet:poll-settlements", s.settlements.PollSettlements)
	runner.RegisterSweep(jobs.QueueMoney, "wallet:check-payouts", s.payouts.CheckDuePayouts)
	runner.RegisterTask(jobs.QueueMoney, payouts.CheckTaskName, s.payouts.CheckPayout)
	runner.RegisterSweep(jobs.QueueMoney, "payments:verify", s.payments.VerifyDuePayments)
	runner.RegisterSlowSweep(jobs.QueueMoney, "payments:confirm-late-successes", s.payments.ConfirmLateSuccesses)
	runner.RegisterSweep(jobs.QueueDefault, "payments:delete-addresses", s.payments.DeleteExpiredAddresses)
	runner.RegisterSweep(jobs.QueueMoney, "payments:check-disputes", s.payments.CheckDueDisputes)
	runner.RegisterSweep(jobs.QueueMoney, payments.FundingSweepName, s.payments.FundAwaitingRefunds)
	runner.RegisterSweep(jobs.QueueMoney, payments.RefundSweepName, s.payments.ProcessDueRefunds)

	runner.RegisterTask(jobs.QueueDefault, guests.AnalyzeTaskName, s.guests.AnalyzeTable)
	runner.RegisterSlowSweep(jobs.QueueDefault, "invite-links:delete-counters", s.invitelinks.DeleteExpiredCounters)
	runner.RegisterSlowSweep(jobs.QueueDefault, "gate-codes:delete-expired", s.gatecodes.DeleteExpiredCodes)

	runner.RegisterSweep(jobs.QueueMoney, "orders:expire-reservations", s.orders.ReleaseExpiredReservations)
	runner.RegisterSweep(jobs.QueueMoney, orders.CancellationSweepName, s.orders.RefundCancelledEvents)
	runner.RegisterTask(jobs.QueueDefault, shop.NoticeTaskName, s.shop.SendOrderNotices)
	runner.RegisterSweep(jobs.QueueDefault, "shop:send-due-notices", s.shop.SendDueNotices)
	runner.RegisterTask(jobs.QueueDefault, tickets.DeliveryTaskName, s.tickets.DeliverPasses)
	runner.RegisterSweep(jobs.QueueDefault, "tickets:deliver-due-passes", s.tickets.DeliverDuePasses)

	runner.RegisterSweep(jobs.QueueMoney, "transfer-accounts:close-ended", s.transfers.CloseEndedAccounts)
	runner.RegisterSweep(jobs.QueueMoney, transferaccounts.SyncSweepName, s.transfers.SyncDueAccounts)
	runner.RegisterSweep(jobs.QueueDefault, transferaccounts.RenameSweepName, s.transfers.RenameSenders)
	runner.RegisterSweep(jobs.QueueMoney, "transfer-accounts:find-recent", s.transfers.CreateLostTransferSweep(transferaccounts.RecentWindow))
	runner.RegisterSlowSweep(jobs.QueueMoney, "transfer-accounts:find-delayed", s.transfers.CreateLostTransferSweep(transferaccounts.DelayedWindow))

	if len(s.operator.OperatorEmails) > 0 {
		runner.RegisterSlowSweep(jobs.QueueDefault, "operator:check-ledger", s.operator.StoreLedgerDifferences)
		runner.RegisterSweep(jobs.QueueDefault, "operator:send-alerts", s.operator.SendAlerts)
	}
}
