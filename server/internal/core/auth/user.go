package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// User is an account. Phone and Email are set only once verified, so a guest or staff row
// with the same contact belongs to this user.
type User struct {
	ID          uuid.UUID
	DisplayName string
	Phone       *string
	Email       *string
	PushToken   *string
	// IsUsher marks a user who claimed a gate code. They have no contact, and can only scan.
	IsUsher   bool
	CreatedAt time.Time
}

// GetUser returns the user with the given id.
func GetUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	return database.TakeRow[User](db.Where("id = ?", userID), "account")
}

// LockUsers returns the users with userIDs by id, and locks their rows until tx ends.
func LockUsers(tx *gorm.DB, userIDs ...uuid.UUID) (map[uuid.UUID]User, error) {
	var users []User
	err := tx.Clauses(database.ForUpdate).Where("id IN ?", userIDs).Order("id").Find(&users).Error
	usersByID := make(map[uuid.UUID]User, len(users))
	for _, user := range users {
		usersByID[user.ID] = user
	}
	return usersByID, err
}

// FindUserByContact returns the user who has verified destination, if there is one.
func FindUserByContact(db *gorm.DB, destination contact.Contact) (user User, isFound bool, err error) {
	result := db.Where("phone = ? OR email = ?", destination.Phone, destination.Email).Limit(1).Find(&user)
	return user, result.RowsAffected == 1, result.Error
}

// UpdateProfile changes the caller's name or push token.
func (s *Service) UpdateProfile(ctx context.Context, changes api.ProfileChanges) (User, error) {
	user := GetCaller(ctx)
	var columns []string
	if changes.DisplayName != nil {
		name := text.CleanLine(*changes.DisplayName)
		if name == "" {
			return User{}, apperror.InvalidField("displayName", "Enter your name.")
		}
		user.DisplayName = name
		columns = append(columns, "display_name")
	}
	if changes.PushToken != nil {
		user.PushToken = text.ToOptional(*changes.PushToken)
		columns = append(columns, "push_token")
	}
	if len(columns) == 0 {
		return user, nil
	}
	err := s.DB.WithContext(ctx).Select(columns).Updates(&user).Error
	return user, err
}

func (s *Service) findOrCreateUser(db *gorm.DB, destination contact.Contact) (User, error) {
	user, isFound, err := FindUserByContact(db, destination)
	if err != nil {
		return user, err
	}
	if isFound {
		return user, nil
	}
	user = User{
		ID:        uuid.New(),
		Phone:     text.ToOptional(destination.Phone),
		Email:     text.ToOptional(destination.Email),
		CreatedAt: s.Clock.Now(),
	}
	err = db.Create(&user).Error
	return user, err
}
