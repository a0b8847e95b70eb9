package app

import (
	"ariya/internal/attendance/guests"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/platform/jobs"
	"ariya/internal/sales/tickets"
)

// registerJobs lists every sweep and task.
func registerJobs(runner *jobs.Runner, s *services) {
	runner.RegisterSweep(notify.DeliverySweepName, s.notify.DeliverDueMessages)
	runner.RegisterSweep("auth:delete-expired", s.auth.DeleteExpiredRows)
	runner.RegisterSweep("events:advance-status", s.events.AdvanceStatuses)

	runner.RegisterSweep("wallet:poll-settlements", s.settlements.PollSettlements)
	runner.RegisterSweep("wallet:check-payouts", s.payouts.CheckDuePayouts)
	runner.RegisterTask(payouts.CheckTaskName, s.payouts.CheckPayout)
	runner.RegisterSweep("payments:verify", s.payments.VerifyDuePayments)
	runner.RegisterSweep("payments:fund-refunds", s.payments.FundAwaitingRefunds)
	runner.RegisterSweep(payments.RefundSweepName, s.payments.ProcessDueRefunds)

	runner.RegisterTask(guests.AnalyzeTaskName, s.guests.AnalyzeTable)

	runner.RegisterSweep("stock:expire:ticket_tiers", s.tickets.ReleaseExpiredReservations)
	runner.RegisterTask(tickets.DeliveryTaskName, s.tickets.DeliverPasses)
	runner.RegisterSweep("tickets:deliver-due-passes", s.tickets.DeliverDuePasses)
	runner.RegisterSweep(tickets.CancellationSweepName, s.tickets.RefundCancelledEvents)

	runner.RegisterSweep("stock:expire:registry_items", s.registry.ReleaseExpiredReservations)
}
