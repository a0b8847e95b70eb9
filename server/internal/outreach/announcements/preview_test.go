package announcements_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func startWithMixedGuests(t *testing.T) fixture {
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.addInvitedGuest(JSON{"name": "Olúwadámilọ́lá Ọláòṣebìkan", "phone": secondPhone})
	f.addInvitedGuest(JSON{"name": "Dayo", "email": "dayo@example.org"})
	f.addInvitedGuest(JSON{"name": "Mama Titi"})
	f.Host.AddGuest(f.Event, JSON{"name": "Uche", "phone": "+2348031234569"})
	return f
}

func (f fixture) previewSMS(message string) api.AnnouncementPreview {
	input := JSON{"message": message, "audience": "all", "channel": "sms"}
	return apiclient.Decode[api.AnnouncementPreview](f.Host.Post(f.BuildPath("/announcement-preview"), input))
}

func (f fixture) measureSMS(message string) api.SmsLength {
	input := JSON{"message": message, "audience": "all", "channel": "sms"}
	return apiclient.Decode[api.SmsLength](f.Host.Post(f.BuildPath("/announcement-length"), input))
}

func TestPreviewCountsGuestsByHowTheyAreReached(t *testing.T) {
	t.Parallel()

	actual := startWithMixedGuests(t).previewSMS("Hall B.")

	assert.Equal(t, []int{2, 1, 1, 1}, []int{actual.SmsCount, actual.EmailCount, actual.UnreachableCount, actual.UninvitedCount})
}

func TestPreviewCountsEveryAudience(t *testing.T) {
	t.Parallel()

	actual := startWithMixedGuests(t).previewSMS("").CountByAudience

	assert.Equal(t, map[string]int{"all": 4, "accepted": 1, "invited": 3, "checked_in": 0, "no_show": 0}, actual)
}

func TestMeasuredLengthIsThatOfTheLongestSMS(t *testing.T) {
	t.Parallel()
	const message = "Hello {name}, bring ₦500: {link}"
	f := startWithMixedGuests(t)

	measured := f.measureSMS(message)

	f.Host.CreateAnnouncement(f.Event, JSON{"message": message})
	assert.Len(t, f.WaitForMessage(secondPhone).Body, measured.Length)
}

func TestLongSMSIsMeasuredInSegments(t *testing.T) {
	t.Parallel()

	actual := startFixture(t).measureSMS(strings.Repeat("a", 160))

	assert.Equal(t, []int{2, 306}, []int{actual.SegmentCount, actual.Capacity})
}

func TestAudienceListNamesTheGuestsBehindEachCount(t *testing.T) {
	t.Parallel()
	f := startWithMixedGuests(t)

	for reach, expected := range map[string][]string{
		"reached": {"Chiamaka Nwosu", "Dayo", "Olúwadámilọ́lá Ọláòṣebìkan"}, "unreachable": {"Mama Titi"}, "uninvited": {"Uche"},
	} {
		page := apiclient.Decode[api.AudienceGuestPage](f.Host.Get(f.BuildPath("/announcement-audience?reach=" + reach)))

		assert.Equal(t, expected, database.MapRows(page.Items, func(guest api.AudienceGuest) string { return guest.Name }), reach)
	}
}
