package announcements

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/database"
)

var allAudiences = []api.AnnouncementAudience{
	api.AnnouncementAudienceAll, api.AnnouncementAudienceAccepted, api.AnnouncementAudienceInvited,
	api.AnnouncementAudienceCheckedIn, api.AnnouncementAudienceNoShow,
}

// PreviewAnnouncement counts the guests and the SMS of input as if it were sent now.
func (s *Service) PreviewAnnouncement(ctx context.Context, event events.Event, input api.AnnouncementInput) (api.AnnouncementPreview, error) {
	db, draft := s.DB.WithContext(ctx), newAnnouncement(event.ID, input)
	var audience []guests.Guest
	if err := selectAudience(db, event, draft).Select(contactColumns).Find(&audience).Error; err != nil {
		return api.AnnouncementPreview{}, fmt.Errorf("read contacts of audience %s of event %s: %w", draft.Audience, event.ID, err)
	}
	delivery, err := s.previewDelivery(db, event, draft, audience)
	if err != nil {
		return api.AnnouncementPreview{}, err
	}
	var uninvitedCount int64
	if err := selectUninvited(db, event, draft).Count(&uninvitedCount).Error; err != nil {
		return api.AnnouncementPreview{}, fmt.Errorf("count uninvited guests of event %s: %w", event.ID, err)
	}
	countByAudience, err := countAudiences(db, event, draft)

	withoutPhone := slices.DeleteFunc(audience, func(guest guests.Guest) bool { return guest.Phone != nil })
	return api.AnnouncementPreview{
		CountByAudience: countByAudience, ReachedCount: delivery.ReachedCount, UnreachableCount: delivery.UnreachableCount,
		UninvitedCount: int(uninvitedCount), WithoutPhoneCount: len(withoutPhone),
		EmailCount: delivery.EmailCount, SmsCount: delivery.SMSCount,
		DailySmsLimit: notify.MaxDailySMSPerHost, RemainingSmsCount: delivery.RemainingSMSCount,
	}, err
}

// contactColumns are what previewDelivery needs of a guest, and the key of guests.NameOrder.
var contactColumns = []string{"id", "name", "search_name", "phone", "email", "invite_token"}

// previewDelivery returns how draft would reach audience. WhatsApp reaches everyone, because the host can choose the chat.
func (s *Service) previewDelivery(db *gorm.DB, event events.Event, draft Announcement, audience []guests.Guest) (notify.Preview, error) {
	if draft.Channel == api.AnnouncementChannelWhatsapp {
		return notify.Preview{Summary: notify.Summary{ReachedCount: len(audience)}}, nil
	}
	// The text decides only whether guests with one contact share a copy, so the others need none.
	hasSharedContact := findSharedContacts(audience)
	recipients := database.MapRows(audience, func(guest guests.Guest) notify.Recipient {
		if !hasSharedContact[guest.ID] {
			return guest.ToRecipient(notify.Content{})
		}
		return guest.ToRecipient(notify.Content{Body: s.personalizeMessage(draft.Message, guest)})
	})
	return s.Notify.PreviewMessages(db, draft.newDispatch(event), recipients...)
}

// findSharedContacts returns the ids of the guests whose phone or email another guest of audience has too.
func findSharedContacts(audience []guests.Guest) map[uuid.UUID]bool {
	hasSharedContact, guestIDByContact := map[uuid.UUID]bool{}, make(map[string]uuid.UUID, len(audience))
	for _, guest := range audience {
		for _, contact := range []*string{guest.Phone, guest.Email} {
			if contact == nil {
				continue
			}
			if otherID, isShared := guestIDByContact[*contact]; isShared {
				hasSharedContact[guest.ID], hasSharedContact[otherID] = true, true
			}
			guestIDByContact[*contact] = guest.ID
		}
	}
	return hasSharedContact
}

func countAudiences(db *gorm.DB, event events.Event, draft Announcement) (map[string]int, error) {
	countByAudience := map[string]int{}
	for _, audience := range allAudiences {
		draft.Audience = audience
		var guestCount int64
		if err := selectAudience(db, event, draft).Count(&guestCount).Error; err != nil {
			return nil, fmt.Errorf("count audience %s of event %s: %w", audience, event.ID, err)
		}
		countByAudience[string(audience)] = int(guestCount)
	}
	return countByAudience, nil
}

// MeasureSMS measures input as the gateway would get it for the longest name of its audience.
// It reads one guest, because the form calls it while the host types.
func (s *Service) MeasureSMS(ctx context.Context, event events.Event, input api.AnnouncementInput) (api.SmsLength, error) {
	draft := newAnnouncement(event.ID, input)
	var longestName string
	err := selectAudience(s.DB.WithContext(ctx), event, draft).Where("guests.phone IS NOT NULL").
		Select("guests.name").Order("length(guests.search_name) DESC").Limit(1).Scan(&longestName).Error
	if err != nil {
		return api.SmsLength{}, fmt.Errorf("find the longest name of event %s: %w", event.ID, err)
	}
	body := s.buildRecipients(event, draft, []guests.Guest{guests.NewSampleGuest(longestName)})[0].SMSBody
	segmentCount := notify.CountSegments(body)
	return api.SmsLength{Length: len(notify.TransliterateToGSM(body)), Capacity: notify.ComputeCapacity(segmentCount), SegmentCount: segmentCount}, nil
}
