package gatecodes

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/text"
)

// PreviewCode returns what the code with token is for. It leaves out the cover photo, because a flyer shows the venue.
func (s *Service) PreviewCode(ctx context.Context, token string) (api.GateCodePreview, error) {
	db := s.DB.WithContext(ctx)
	code, err := getCode(db, token)
	if err != nil {
		return api.GateCodePreview{}, err
	}
	event, err := s.Events.GetEvent(db, code.EventID)
	if err != nil {
		return api.GateCodePreview{}, err
	}
	if err := event.CheckAction(api.EventActionScan); err != nil {
		return api.GateCodePreview{}, err
	}
	status, err := s.getStatus(db, code)
	if err != nil {
		return api.GateCodePreview{}, err
	}
	checkpointName, err := findCheckpointName(db, event, code)
	if err != nil {
		return api.GateCodePreview{}, err
	}
	canAlreadyScan, err := canCallerScan(ctx, db, event)
	return api.GateCodePreview{
		Status: status, EventID: event.ID, EventTitle: event.Title, ThemeColor: event.ThemeColor, CoverPattern: event.CoverPattern,
		GateName: code.GateName, CheckpointName: text.ToOptional(checkpointName), CanAlreadyScan: canAlreadyScan,
	}, err
}

// findCheckpointName returns "" when code has no checkpoint, or a removed one.
func findCheckpointName(db *gorm.DB, event events.Event, code GateCode) (string, error) {
	if code.CheckpointID == nil {
		return "", nil
	}
	checkpoint, err := checkins.GetCheckpoint(db, event, *code.CheckpointID)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return "", nil
	}
	return checkpoint.Name, err
}

func canCallerScan(ctx context.Context, db *gorm.DB, event events.Event) (bool, error) {
	user, isSignedIn := auth.FindCaller(ctx)
	if !isSignedIn {
		return false, nil
	}
	roles, err := events.FindOwnRoles(db, user, event)
	return events.HasPermission(roles[event.ID], api.PermissionScanPasses), err
}
