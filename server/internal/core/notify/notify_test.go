package notify_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/core/notify"
)

const recipient = "musa@example.com"

// queueEmail queues a message by adding a staff member.
func queueEmail(f testserver.EventFixture) {
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"email": recipient, "role": "checker"}).RequireSuccess()
}

func TestTransliterateToGSMKeepsTheTextReadable(t *testing.T) {
	t.Parallel()
	actual := notify.TransliterateToGSM("Ọláyínká’s “₦5,000” – Ɗanjuma [VIP]🎉")

	assert.Equal(t, `Olayinka's "N5,000" - Danjuma (VIP)`, actual)
}

func TestEmailShowsUserTextAsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"title": "<b>Party</b>"}).RequireSuccess()

	queueEmail(f)

	html := f.WaitForMessage(recipient).HTML
	assert.Contains(t, html, "&lt;b&gt;Party")
	assert.NotContains(t, html, "<b>Party")
}

func TestTransliterateToGSMNamesEachCurrency(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "EUR30, GBP20, GHS10, $5", notify.TransliterateToGSM("€30, £20, ₵10, $5"))
}

func TestTransliterateToGSMDropsNoCurrencySign(t *testing.T) {
	t.Parallel()

	for character := range unicode.MaxRune {
		if unicode.Is(unicode.Sc, character) {
			assert.NotEmpty(t, notify.TransliterateToGSM(string(character)), "%U", character)
		}
	}
}

func TestCountSegmentsAllowsForTheMultipartHeader(t *testing.T) {
	t.Parallel()

	for length, expected := range map[int]int{160: 1, 161: 2, 306: 2, 307: 3} {
		assert.Equal(t, expected, notify.CountSegments(strings.Repeat("ọ", length)), length)
	}
}
