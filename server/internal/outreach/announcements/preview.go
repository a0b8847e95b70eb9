package announcements

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

var allAudiences = []api.AnnouncementAudience{
	api.AnnouncementAudienceAll, api.AnnouncementAudienceAccepted, api.AnnouncementAudienceInvited,
	api.AnnouncementAudienceCheckedIn, api.AnnouncementAudienceNoShow,
}

// PreviewAnnouncement counts the guests and the SMS of input as if it were sent now.
func (s *Service) PreviewAnnouncement(ctx context.Context, event events.Event, input api.AnnouncementInput) (api.AnnouncementPreview, error) {
	db, draft := s.DB.WithContext(ctx), newAnnouncement(event.ID, input)
	audience, delivery, err := s.previewDelivery(db, event, draft)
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

// ListAudience returns a page of the guests behind one count of PreviewAnnouncement.
func (s *Service) ListAudience(
	ctx context.Context, event events.Event, input api.AnnouncementInput, reach api.AudienceReach, request database.PageRequest,
) (api.AudienceGuestPage, error) {
	db, draft := s.DB.WithContext(ctx), newAnnouncement(event.ID, input)
	_, delivery, err := s.previewDelivery(db, event, draft)
	if err != nil {
		return api.AudienceGuestPage{}, err
	}
	query := selectUninvited(db, event, draft)
	if reach != api.AudienceReachUninvited {
		unreachableIDs := database.FormatUUIDArray(slices.Collect(maps.Keys(delivery.CauseByGuestID)))
		query = selectAudience(db, event, draft).Where("(guests.id = ANY(?::uuid[])) = ?", unreachableIDs, reach == api.AudienceReachUnreachable)
	}
	page, err := database.FindPage(query, guests.NameOrder, request)
	items := database.MapRows(page.Rows, func(guest guests.Guest) api.AudienceGuest {
		return api.AudienceGuest{ID: guest.ID, Name: guest.Name, Phone: guest.Phone, Email: guest.Email, Cause: text.ToOptional(delivery.CauseByGuestID[guest.ID])}
	})
	return api.AudienceGuestPage{Items: items, NextCursor: page.NextCursor}, err
}

// previewDelivery returns the audience of draft and how it would reach them. WhatsApp reaches everyone, because the host can choose the chat.
func (s *Service) previewDelivery(db *gorm.DB, event events.Event, draft Announcement) ([]guests.Guest, notify.Preview, error) {
	var audience []guests.Guest
	if err := selectAudience(db, event, draft).Select("id", "name", "phone", "email", "invite_token").Find(&audience).Error; err != nil {
		return nil, notify.Preview{}, fmt.Errorf("read contacts of audience %s of event %s: %w", draft.Audience, event.ID, err)
	}
	if draft.Channel == api.AnnouncementChannelWhatsapp {
		return audience, notify.Preview{Summary: notify.Summary{ReachedCount: len(audience)}}, nil
	}
	// The host's text alone decides which guests share a copy, so no subject or layout is built.
	recipients := database.MapRows(audience, func(guest guests.Guest) notify.Recipient {
		return guest.ToRecipient(notify.Content{Body: s.personalizeMessage(draft.Message, guest)})
	})
	delivery, err := s.Notify.PreviewMessages(db, draft.newDispatch(event), recipients...)
	return audience, delivery, err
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
