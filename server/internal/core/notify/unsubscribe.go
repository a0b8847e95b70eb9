package notify

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

const unsubscribeMACBytes = 16

// unsubscription stops one host's bulk email to one address. It holds only a hash of both, so it outlasts an erasure.
type unsubscription struct {
	ID        uuid.UUID
	CreatedAt time.Time
}

// IsUnsubscribed reports whether the address of an unsubscribe link has unsubscribed.
func (s *Service) IsUnsubscribed(ctx context.Context, token string) (bool, error) {
	subscriptionID, err := s.parseUnsubscribeToken(token)
	if err != nil {
		return false, err
	}
	var rowCount int64
	err = s.DB.WithContext(ctx).Model(&unsubscription{}).Where("id = ?", subscriptionID).Count(&rowCount).Error
	return rowCount > 0, err
}

// SetUnsubscribed stops or resumes the bulk email of an unsubscribe link.
func (s *Service) SetUnsubscribed(ctx context.Context, token string, isUnsubscribed bool) error {
	subscriptionID, err := s.parseUnsubscribeToken(token)
	if err != nil {
		return err
	}
	db, row := s.DB.WithContext(ctx), &unsubscription{ID: subscriptionID, CreatedAt: s.Clock.Now()}
	if isUnsubscribed {
		return db.Clauses(clause.OnConflict{DoNothing: true}).Create(row).Error
	}
	return db.Delete(row).Error
}

func getSubscriptionID(hostID uuid.UUID, email string) uuid.UUID {
	return uuid.NewSHA1(hostID, []byte(email))
}

// findUnsubscribed returns the addresses of the recipients who have unsubscribed from any of hostIDs.
func findUnsubscribed(db *gorm.DB, hostIDs []uuid.UUID, recipients []Recipient) (map[string]bool, error) {
	emailBySubscriptionID := map[uuid.UUID]string{}
	for _, recipient := range recipients {
		if recipient.Email != nil {
			for _, hostID := range hostIDs {
				emailBySubscriptionID[getSubscriptionID(hostID, *recipient.Email)] = *recipient.Email
			}
		}
	}
	var rows []unsubscription
	subscriptionIDs := slices.Collect(maps.Keys(emailBySubscriptionID))
	if err := db.Where("id = ANY(?::uuid[])", database.FormatUUIDArray(subscriptionIDs)).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read unsubscriptions of hosts %s: %w", hostIDs, err)
	}
	unsubscribedEmails := make(map[string]bool, len(rows))
	for _, row := range rows {
		unsubscribedEmails[emailBySubscriptionID[row.ID]] = true
	}
	return unsubscribedEmails, nil
}

func (s *Service) buildUnsubscribeURL(subscriptionID uuid.UUID) string {
	return s.PublicURL + "/unsubscribe/" + s.buildUnsubscribeToken(subscriptionID)
}

func (s *Service) buildUnsubscribeToken(subscriptionID uuid.UUID) string {
	mac := hmac.New(sha256.New, []byte(s.AuthSecret))
	mac.Write([]byte("unsubscribe:" + subscriptionID.String()))
	return subscriptionID.String() + "." + hex.EncodeToString(mac.Sum(nil)[:unsubscribeMACBytes])
}

func (s *Service) parseUnsubscribeToken(token string) (uuid.UUID, error) {
	encodedID, _, _ := strings.Cut(token, ".")
	subscriptionID, err := uuid.Parse(encodedID)
	if err != nil || !hmac.Equal([]byte(token), []byte(s.buildUnsubscribeToken(subscriptionID))) {
		return uuid.Nil, apperror.NotFound("page")
	}
	return subscriptionID, nil
}
