package app

import (
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/jobs"
	"ariya/internal/platform/quota"
)

// registerRetentionJobs lists the sweeps that delete rows for their age.
func registerRetentionJobs(r *resources, s *services) {
	r.jobs.RegisterSlowSweep(jobs.QueueDefault, "idempotency:delete-expired", idempotency.CreateDeletionSweep(r.db))
	r.jobs.RegisterSlowSweep(jobs.QueueDefault, "guest-files:delete-results", s.guestfiles.DeleteExpiredResults)
	r.jobs.RegisterSlowSweep(jobs.QueueDefault, "invitations:delete-results", s.invitations.DeleteExpiredResults)
	r.jobs.RegisterSlowSweep(jobs.QueueDefault, "invite-links:delete-results", s.invitelinks.DeleteExpiredResults)
	r.jobs.RegisterSlowSweep(jobs.QueueDefault, "quota:delete-expired", quota.CreateDeletionSweep(r.db, r.clock))
	r.jobs.RegisterSlowSweep(jobs.QueueDefault, "notify:delete-unbatched", s.notify.DeleteUnbatchedMessages)
	r.jobs.RegisterSlowSweep(jobs.QueueDefault, "deliveries:archive-old", s.deliveries.ArchiveOldMessages)
	r.jobs.RegisterSlowSweep(jobs.QueueDefault, "media:delete-unused", s.media.DeleteUnusedImages)
}
