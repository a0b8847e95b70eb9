package gatecodes

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/slug"
	"ariya/internal/platform/text"
)

const (
	codeLifetime = 10 * time.Minute
	// tokenLength is also in AndroidManifest.xml.
	tokenLength       = 20
	maxUnexpiredCount = 200
)

// GateCode makes one usher.
type GateCode struct {
	ID           uuid.UUID
	EventID      uuid.UUID
	Token        string
	GateName     string
	CheckpointID *uuid.UUID
	CreatorID    uuid.UUID
	ExpiresAt    time.Time
	// UsherID is set by the claim, and ClaimKeyHash too if it had an idempotency key.
	UsherID      *uuid.UUID
	ClaimKeyHash []byte
}

// CreateCode creates a code for the event of access.
func (s *Service) CreateCode(ctx context.Context, access events.Access, key *uuid.UUID, input api.GateCodeInput) (GateCode, error) {
	event, gateName := access.Event, text.CleanLine(input.GateName)
	if gateName == "" {
		return GateCode{}, apperror.InvalidField("gateName", "Enter a name for the gate.")
	}
	if err := event.CheckAction(api.EventActionScan); err != nil {
		return GateCode{}, err
	}
	request := idempotency.NewRequest("gate-codes:"+event.ID.String(), key, input)
	return idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, codeID uuid.UUID) (GateCode, error) {
		code := GateCode{
			ID: codeID, EventID: event.ID, Token: slug.Generate(tokenLength), GateName: gateName, CheckpointID: input.CheckpointID,
			CreatorID: access.User.ID, ExpiresAt: s.Clock.Now().Add(codeLifetime),
		}
		return code, s.checkNewCode(tx, code)
	})
}

func (s *Service) checkNewCode(tx *gorm.DB, code GateCode) error {
	event, err := s.Events.LockEvent(tx, code.EventID)
	if err != nil {
		return err
	}
	if code.CheckpointID != nil {
		if _, err := checkins.GetCheckpoint(tx, event, *code.CheckpointID); err != nil {
			return err
		}
	}
	var unexpiredCount int64
	if err := tx.Model(&GateCode{}).Where("event_id = ? AND expires_at > ?", event.ID, s.Clock.Now()).Count(&unexpiredCount).Error; err != nil {
		return fmt.Errorf("count gate codes of event %s: %w", event.ID, err)
	}
	if unexpiredCount >= maxUnexpiredCount {
		return apperror.RateLimited(fmt.Sprintf("An event can make %d gate codes in ten minutes. Try again shortly.", maxUnexpiredCount))
	}
	return events.CheckStaffLimit(tx, event.ID)
}

// getStatus also reports a code as expired once its creator may no longer manage the staff.
func (s *Service) getStatus(db *gorm.DB, code GateCode) (api.GateCodeStatus, error) {
	if code.UsherID != nil {
		return api.GateCodeStatusUsed, nil
	}
	roles, err := events.FindMemberRoles(db, code.EventID, []uuid.UUID{code.CreatorID})
	if err != nil {
		return "", err
	}
	if s.Clock.Now().Before(code.ExpiresAt) && events.HasPermission(roles[code.CreatorID], api.PermissionManageStaff) {
		return api.GateCodeStatusOpen, nil
	}
	return api.GateCodeStatusExpired, nil
}

func getCode(db *gorm.DB, token string) (GateCode, error) {
	return database.TakeRow[GateCode](db.Where("token = ?", token), "gate code")
}
