package closingaccount

import (
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

const linkPurpose = "closing-account"

// SignURL returns an expiring link to the closing account, as the user of access may see it.
func (s *Service) SignURL(access events.Access) (string, error) {
	token, err := s.Auth.SignLink(linkPurpose, access.Event.ID.String()+":"+access.User.ID.String())
	return s.PublicURL + "/closing-accounts/" + token, err
}

// authorizeLink returns the current access of the user who signed token, so a link ends with their role.
func (s *Service) authorizeLink(db *gorm.DB, token string) (access events.Access, err error) {
	eventID, userID, err := s.parseToken(token)
	if err != nil {
		return events.Access{}, err
	}
	if access.Event, err = s.Events.GetEvent(db, eventID); err != nil {
		return events.Access{}, err
	}
	roles, err := events.FindMemberRoles(db, eventID, []uuid.UUID{userID})
	if err != nil {
		return events.Access{}, err
	}
	access.Role = roles[userID]
	if !access.HasPermission(api.PermissionViewGiftBook) {
		return events.Access{}, apperror.Forbidden("This link no longer works. Ask the host for a new one.")
	}
	access.User, err = auth.GetUser(db, userID)
	return access, err
}

func (s *Service) parseToken(token string) (eventID, userID uuid.UUID, err error) {
	subject, err := s.Auth.VerifyLink(linkPurpose, token)
	if err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	eventPart, userPart, _ := strings.Cut(subject, ":")
	if err := errors.Join(eventID.UnmarshalText([]byte(eventPart)), userID.UnmarshalText([]byte(userPart))); err != nil {
		return uuid.Nil, uuid.Nil, fmt.Errorf("parse subject %q of a closing account link: %w", subject, err)
	}
	return eventID, userID, nil
}
