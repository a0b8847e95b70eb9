package emcee

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/board"
	"ariya/internal/gifting/rounds"
	"ariya/internal/platform/database"
)

// Snapshot is everything that the holder of the MC's link may see.
type Snapshot struct {
	EventTitle string
	GiftStyle  api.GiftStyle
	// Restriction is why no round can start, or else why no gift is accepted. It is nil while both are possible.
	Restriction   *api.Restriction
	CanStartRound bool
	Rounds        []Round
	// Unread starts with the oldest gift, and Read with the one that was marked last.
	Unread GiftList
	Read   GiftList
}

// Round is a round with its gross. TotalKobo is nil while the host hides amounts.
type Round struct {
	rounds.Round
	TotalKobo *int64
}

// GetSnapshot reads the MC's page in one transaction, so no gift is in both lists or in neither.
// readCursor selects the page of the read gifts, and is empty for the first.
func (s *Service) GetSnapshot(ctx context.Context, event events.Event, readCursor string) (Snapshot, error) {
	settings, err := s.Board.GetSettings(ctx, event.ID)
	if err != nil {
		return Snapshot{}, err
	}
	snapshot := Snapshot{
		EventTitle:    event.Title,
		GiftStyle:     settings.GiftStyle,
		Restriction:   cmp.Or(event.FindRestriction(api.EventActionSpray), settings.Restriction),
		CanStartRound: event.Allows(api.EventActionSpray),
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if snapshot.Rounds, err = listRounds(tx, event, settings); err != nil {
			return err
		}
		if snapshot.Unread, err = listUnread(tx, event.ID, settings); err != nil {
			return err
		}
		snapshot.Read, err = listRead(tx, event.ID, settings, readCursor)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead})
	if err != nil {
		return Snapshot{}, fmt.Errorf("read MC snapshot of event %s: %w", event.ID, err)
	}
	return snapshot, nil
}

func listRounds(tx *gorm.DB, event events.Event, settings api.BoardSettings) ([]Round, error) {
	listed, err := rounds.ListRounds(tx, event)
	if err != nil {
		return nil, err
	}
	grossByRoundID, err := rounds.SumGrossByRound(tx, event.ID)
	return database.MapRows(listed, func(round rounds.Round) Round {
		return Round{Round: round, TotalKobo: board.ToVisibleAmount(grossByRoundID[round.ID], settings)}
	}), err
}
