package app

import (
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/jobs"
	"ariya/internal/platform/quota"
)

// registerRetentionJobs lists the sweeps that delete rows for their age.
func registerRetentionJobs(runner *jobs.Runner, s *services) {
	db, serverClock := s.accounts.DB, s.accounts.Clock
	runner.RegisterSlowSweep(jobs.QueueDefault, "idempotency:delete-expired", idempotency.CreateDeletionSweep(db))
	runner.RegisterSlowSweep(jobs.QueueDefault, "guest-files:delete-results", s.guestfiles.DeleteExpiredResults)
	runner.RegisterSlowSweep(jobs.QueueDefault, "invitations:delete-results", s.invitations.DeleteExpiredResults)
	runner.RegisterSlowSweep(jobs.QueueDefault, "invite-links:delete-results", s.invitelinks.DeleteExpiredResults)
	runner.RegisterSlowSweep(jobs.QueueDefault, "quota:delete-expired", quota.CreateDeletionSweep(db, serverClock))
	runner.RegisterSlowSweep(jobs.QueueDefault, "notify:delete-unbatched", s.notify.DeleteUnbatchedMessages)
	runner.RegisterSlowSweep(jobs.QueueDefault, "deliveries:archive-old", s.deliveries.ArchiveOldMessages)
	runner.RegisterSlowSweep(jobs.QueueDefault, "media:delete-unused", s.media.DeleteUnusedImages)
}
