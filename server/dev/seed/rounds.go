package seed

import "time"

const (
	roundDuration   = 30 * time.Minute
	unreadGiftCount = 5
)

var (
	// The last of startedRoundTitles is active.
	startedRoundTitles  = []string{"Couple’s first dance", "Groom’s parents", "Mother of the bride"}
	upcomingRoundTitles = []string{"Friends of the couple", "Everybody"}
)

// seedRounds moves the started rounds into the past, and counts the wedding's sprays for them by time.
func (s *seeder) seedRounds() {
	for index, title := range startedRoundTitles {
		round := s.host.StartRound(s.wedding, s.host.CreateRound(s.wedding, title))
		startedAt := time.Now().Add(-time.Duration(len(startedRoundTitles)-index) * roundDuration)
		s.executeSQL("UPDATE round_periods SET started_at = ? WHERE round_id = ?", startedAt, round.ID)
		s.executeSQL("UPDATE round_periods SET ended_at = ? WHERE ended_at > ?", startedAt, startedAt)
		s.executeSQL("UPDATE gifts SET round_id = ? WHERE event_id = ? AND kind = 'spray' AND created_at >= ?", round.ID, s.wedding.ID, startedAt)
	}
	for _, title := range upcomingRoundTitles {
		s.host.CreateRound(s.wedding, title)
	}

	s.host.IssueMcLink(s.wedding)
	s.executeSQL(`
		INSERT INTO read_marks (gift_id, event_id, batch_id)
		SELECT id, event_id, id FROM (
			SELECT * FROM gifts WHERE event_id = ? AND status = 'succeeded' ORDER BY succeeded_at DESC OFFSET ?
		) AS older_gifts ORDER BY succeeded_at`, s.wedding.ID, unreadGiftCount)
}
