package safety

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

var hostOrder = database.KeysetOrder[auth.User, string]{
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
	return events.UnblockHost(s.DB.WithContext(ctx), auth.GetCaller(ctx).ID, hostID)
}
