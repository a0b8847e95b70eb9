package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// ContactChange is the replacement of a verified contact.
type ContactChange struct {
	// Column is "phone" or "email".
	Column            string
	Previous, Current string
}

// ContactChangeHook moves the rows that belong to a user through the previous contact.
// Otherwise they would pass to whoever verifies that contact next.
type ContactChangeHook func(tx *gorm.DB, change ContactChange) error

// SetContact verifies destination with code and makes it the caller's phone number or email address.
func (s *Service) SetContact(ctx context.Context, destination contact.Contact, code string) (User, error) {
	// A retry after a lost response repeats a code that is already used.
	if GetCaller(ctx).HasContact(destination) {
		return GetCaller(ctx), nil
	}
	// Otherwise anyone holding the phone could add their own contact and receive fresh codes there.
	if err := s.RequireFreshCode(ctx); err != nil {
		return User{}, err
	}
	if err := s.ConsumeCode(ctx, destination, code); err != nil {
		return User{}, err
	}
	userID := GetCaller(ctx).ID
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		user, err := GetUser(tx.Clauses(database.ForUpdate), userID)
		if err != nil {
			return err
		}
		return s.storeContact(tx, user, destination)
	})
	if err != nil {
		return User{}, err
	}
	return GetUser(s.DB.WithContext(ctx), userID)
}

// HasContact reports whether the user has verified destination.
func (u User) HasContact(destination contact.Contact) bool {
	return destination.String() == text.FromOptional(u.Phone) || destination.String() == text.FromOptional(u.Email)
}

func (s *Service) storeContact(tx *gorm.DB, user User, destination contact.Contact) error {
	column, route, previous := "email", notify.RouteEmail, user.Email
	if destination.Phone != "" {
		column, route, previous = "phone", notify.RouteSMS, user.Phone
	}
	err := tx.Model(&User{ID: user.ID}).Update(column, destination.String()).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.Conflict("contact_taken", "This "+column+" belongs to another Ariya account. Sign in with it instead.")
	}
	if err != nil {
		return err
	}
	if previous == nil || *previous == destination.String() {
		return nil
	}

	for _, hook := range s.ContactChangeHooks {
		if err := hook(tx, ContactChange{Column: column, Previous: *previous, Current: destination.String()}); err != nil {
			return fmt.Errorf("change %s of user %s: %w", column, user.ID, err)
		}
	}
	_, err = s.Notify.SendMessages(tx, notify.Dispatch{Kind: notify.KindContactChange, Route: route}, user.ToRecipient(notify.Content{
		Subject: "Your Ariya sign-in has changed",
		Body:    "This " + column + " was replaced on your Ariya account. If you didn’t do this, contact Ariya support now.",
	}))
	if err != nil {
		return err
	}
	return notify.AssignMessagesToUser(tx, *previous, user.ID)
}

// ToRecipient addresses content to the user.
func (u User) ToRecipient(content notify.Content) notify.Recipient {
	return notify.Recipient{Content: content, Phone: u.Phone, Email: u.Email}
}
