package board_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

var (
	markupPattern      = regexp.MustCompile(`(?s)<style.*?</style>|<[^>]*>|/s/\w+`)
	festiveWordPattern = regexp.MustCompile(`(?i)spray\w*|\bnotes\b|dancing`)
)

func setEventType(f testserver.EventFixture, eventType api.EventType) {
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"type": eventType}).RequireSuccess()
}

func TestStyleFollowsTheEventType(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	for expected, eventTypes := range map[api.GiftStyle][]api.EventType{
		api.GiftStyleCalm:    {api.EventTypeReligious, api.EventTypeFundraiser, api.EventTypeConference, api.EventTypeCorporate},
		api.GiftStyleFestive: {api.EventTypeWedding, api.EventTypeTraditional, api.EventTypeBirthday, api.EventTypeCommunity},
	} {
		for _, eventType := range eventTypes {
			setEventType(f, eventType)

			assert.Equal(t, expected, f.Host.GetSprayConfig(f.Event).GiftStyle, eventType)
		}
	}
}

func TestSavingAnotherSettingChoosesNoStyle(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"hideAmounts": true})
	stream := f.Host.WatchBoard(f.Event)

	setEventType(f, api.EventTypeReligious)

	assert.Equal(t, api.GiftStyleCalm, stream.WaitForSnapshot().Settings.GiftStyle)
}

func TestChosenStyleSurvivesAChangeOfType(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"giftStyle": "festive"})

	setEventType(f, api.EventTypeReligious)

	assert.Equal(t, api.GiftStyleFestive, f.Host.GetSprayConfig(f.Event).GiftStyle)
}

func TestNoPageOfACalmEventSpeaksOfSpraying(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateFund(f.Event, nil)
	config := f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"giftStyle": "calm"})
	receiptPath := "/p/" + f.PaySpray(nil).PaymentID.String()
	cards := apiclient.Decode[api.SignTableCardsLink200JSONResponse](f.Host.Post(f.BuildPath("/spray-config/table-cards"), nil))
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Ada"})

	for _, url := range []string{
		config.SprayURL + "?general=1", config.SprayURL + "/gifts", config.BigScreenURL, receiptPath, receiptPath + "/notes", cards.URL, guest.InviteURL,
	} {
		text := markupPattern.ReplaceAllString(string(f.Public.Get(url).RequireSuccess().Body), " ")

		assert.Empty(t, festiveWordPattern.FindAllString(text, -1), url)
	}
}

func TestPauseOfACalmEventSpeaksOfGiving(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.UpdateSprayConfig(f.Event, apiclient.JSON{"giftStyle": "calm", "enabled": false})

	assert.Equal(t, "The host has paused giving", f.Host.GetBoard(f.Event).Settings.Restriction.Reason)
}
