package auth

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// usherOperationIDs are the only operations that accept an usher's token. Each also checks the role at its event.
var usherOperationIDs = []string{"GetScannerList", "GetScannerOrders", "SyncCheckIns", "ListCheckpoints", "GetHostContact", "StreamChanges", "SignOut"}

// UsherSignOutHook runs in the transaction that ends the session of usherID.
type UsherSignOutHook func(tx *gorm.DB, usherID uuid.UUID) error

func (u User) checkOperation(operationID string) error {
	if u.IsUsher && !slices.Contains(usherOperationIDs, operationID) {
		return apperror.Forbidden("An usher can only scan passes.")
	}
	return nil
}

// CreateUsher creates a user without a contact, and their only session.
func (s *Service) CreateUsher(tx *gorm.DB, name string) (api.Session, error) {
	usher := User{ID: uuid.New(), DisplayName: name, IsUsher: true, CreatedAt: s.Clock.Now()}
	if err := tx.Create(&usher).Error; err != nil {
		return api.Session{}, fmt.Errorf("create usher: %w", err)
	}
	newSession := session{ID: uuid.New(), UserID: usher.ID, ExpiresAt: usher.CreatedAt.Add(sessionLifetime)}
	if err := tx.Create(&newSession).Error; err != nil {
		return api.Session{}, fmt.Errorf("create session of usher %s: %w", usher.ID, err)
	}
	token, err := s.signSession(newSession)
	return api.Session{Token: token, User: toUserResponse(usher)}, err
}

// FindUsherSession returns what CreateUsher returned for usherID, unless they have signed out.
func (s *Service) FindUsherSession(db *gorm.DB, usherID uuid.UUID) (response api.Session, isFound bool, err error) {
	var stored session
	err = db.Where("user_id = ?", usherID).Take(&stored).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Session{}, false, nil
	}
	if err != nil {
		return api.Session{}, false, fmt.Errorf("read session of usher %s: %w", usherID, err)
	}
	usher, err := GetUser(db, usherID)
	if err != nil {
		return api.Session{}, false, err
	}
	token, err := s.signSession(stored)
	return api.Session{Token: token, User: toUserResponse(usher)}, true, err
}

// EraseUshers ends the sessions of usherIDs and erases their names.
func EraseUshers(tx *gorm.DB, usherIDs []uuid.UUID) error {
	idArray := database.FormatUUIDArray(usherIDs)
	if err := tx.Where("user_id = ANY(?::uuid[])", idArray).Delete(&session{}).Error; err != nil {
		return fmt.Errorf("delete sessions of %d ushers: %w", len(usherIDs), err)
	}
	return eraseUsherNames(tx.Where("id = ANY(?::uuid[])", idArray))
}

// eraseUsherNames erases the names of the ushers that query selects.
func eraseUsherNames(query *gorm.DB) error {
	return query.Model(&User{}).Where("is_usher AND display_name <> ''").Update("display_name", "").Error
}
