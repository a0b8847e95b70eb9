package invitations

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"ariya/internal/core/events"
	"ariya/internal/core/notify"
)

const sampleURL = "https://ariya.example/i/ABCDEFGHIJKLMNOPQRST"

var sampleStart = time.Date(2027, 2, 13, 13, 0, 0, 0, time.UTC)

func TestInvitationSMSFitsOneSegmentWithItsLink(t *testing.T) {
	t.Parallel()
	sampleText := rapid.OneOf(rapid.StringN(0, 100, -1), rapid.StringMatching(`[a-zọ́Ṣ₦’… ]{40,100}`))
	rapid.Check(t, func(t *rapid.T) {
		event := events.Event{Title: sampleText.Draw(t, "title"), InvitationMessage: sampleText.Draw(t, "message"), StartAt: sampleStart}
		event.SubEvents = []events.SubEvent{{StartAt: sampleStart}, {StartAt: sampleStart.AddDate(0, 0, rapid.IntRange(0, 60).Draw(t, "dayCount"))}}

		body := notify.TransliterateToGSM(buildInvitationSMS(event, sampleText.Draw(t, "name"), sampleURL))

		assert.LessOrEqual(t, len(body), notify.SegmentLength)
		assert.True(t, strings.HasSuffix(body, " "+sampleURL), body)
	})
}

func TestInvitationSMSIncludesAMessageThatFits(t *testing.T) {
	t.Parallel()
	event := events.Event{Title: "Ade’s 40th", InvitationMessage: "Wear white.", StartAt: sampleStart}

	actual := buildInvitationSMS(event, "Tọ́lá", sampleURL)

	assert.Equal(t, "Tola, you're invited to Ade's 40th, Sat 13 Feb, 2:00 PM WAT. Wear white. RSVP: "+sampleURL, actual)
}
