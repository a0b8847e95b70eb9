package safety

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
)

// hostBlock hides a host's events from a user. See events.ExcludeBlockedHosts.
type hostBlock struct {
	UserID uuid.UUID
	HostID uuid.UUID
}

var hostOrder = database.Order[auth.User, string]{
	KeyColumn:   "display_name",
	IDColumn:    "id",
	GetPosition: func(host auth.User) (string, uuid.UUID) { return host.DisplayName, host.ID },
}

// ListBlockedHosts returns a page of the hosts that the caller has blocked.
func (s *Service) ListBlockedHosts(ctx context.Context, page database.PageRequest) (database.Page[auth.User], error) {
	query := s.DB.WithContext(ctx).Where("id IN (SELECT host_id FROM host_blocks WHERE user_id = ?)", auth.GetCaller(ctx).ID)
	return database.FindPage(query, hostOrder, page)
}

// UnblockHost removes the caller's block of a host, if there is one.
func (s *Service) UnblockHost(ctx context.Context, hostID uuid.UUID) error {
	return s.DB.WithContext(ctx).Where("user_id = ? AND host_id = ?", auth.GetCaller(ctx).ID, hostID).Delete(&hostBlock{}).Error
}

func blockHost(tx *gorm.DB, userID, hostID uuid.UUID) error {
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&hostBlock{UserID: userID, HostID: hostID}).Error
}
