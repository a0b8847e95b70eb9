package emcee_test

import (
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/platform/database"
)

var (
	giftIDPattern   = regexp.MustCompile(`data-gift-id="([^"]+)"`)
	giftNamePattern = regexp.MustCompile(`class="gift-name">([^<]+)<`)
	undoIDsPattern  = regexp.MustCompile(`(?s)id="undo".*?name="giftIds" value="([^"]*)"`)
)

type pageFixture struct {
	testserver.EventFixture
	t       *testing.T
	pageURL string
}

func startWithLink(t *testing.T) pageFixture {
	f := testserver.StartWithEvent(t)
	return pageFixture{EventFixture: f, t: t, pageURL: f.Host.IssueMcLink(f.Event)}
}

// paySprays pays one spray for each name, a second apart.
func (f pageFixture) paySprays(names ...string) {
	for _, name := range names {
		f.PaySpray(apiclient.JSON{"displayName": name})
		f.Clock.Advance(time.Second)
	}
}

// findInList returns the first group of each match of pattern in the list "unread" or "read" of html.
func findInList(html, listName string, pattern *regexp.Regexp) []string {
	_, list, _ := strings.Cut(html, `id="`+listName+`-gifts"`)
	list, _, _ = strings.Cut(list, "</ol>")
	return database.MapRows(pattern.FindAllStringSubmatch(list, -1), func(match []string) string { return match[1] })
}

func (f pageFixture) listNames(listName string) []string {
	return findInList(f.GetPage(f.pageURL), listName, giftNamePattern)
}

func (f pageFixture) listUnreadIDs() []string {
	return findInList(f.GetPage(f.pageURL), "unread", giftIDPattern)
}

func (f pageFixture) postMarks(isRead bool, giftIDs ...string) apiclient.Response {
	return f.Public.PostForm(f.pageURL+"/marks", url.Values{"giftIds": {strings.Join(giftIDs, ",")}, "isRead": {strconv.FormatBool(isRead)}})
}

func (f pageFixture) markRead(giftIDs ...string) {
	require.Equal(f.t, http.StatusSeeOther, f.postMarks(true, giftIDs...).Status)
}
