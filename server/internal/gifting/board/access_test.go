package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestCoHostCanWatch(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	board := f.CreateStaff(api.StaffRoleCoHost).GetBoard(f.Event)

	assert.Equal(t, f.Event.Title, board.Settings.Title)
}

func TestOtherStaffCannotWatch(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, role := range []api.StaffRole{api.StaffRoleChecker, api.StaffRoleVendorManager, api.StaffRoleTreasurer} {
		f.CreateStaff(role).Get(f.BuildPath("/board")).RequireError(http.StatusForbidden)
	}
}

func TestGuestWhoHasNotAcceptedCannotWatch(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	account := f.CreateAccount()
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Ada", "phone": account.User.Phone})

	account.Get(f.BuildPath("/board")).RequireError(http.StatusForbidden)
}

func TestBoardOfAPrivateEventIsHiddenFromAnUnrelatedUser(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.CreateAccount().Get(f.BuildPath("/board")).RequireError(http.StatusNotFound)
}

func TestBoardNeedsASessionOrAToken(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Public.Get(f.BuildPath("/board")).RequireError(http.StatusUnauthorized)
}

func TestSpraySlugAndMalformedTokensOpenNoBoard(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, token := range []string{f.GetSpraySlug(), "%00", "%ff"} {
		for _, path := range []string{f.BuildPath("/board?token=" + token), "/b/" + token} {
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, f.Public.Get(path).Status, path)
		}
	}
}

func TestTokenOfAnotherEventIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	otherURL := f.Host.GetSprayConfig(f.Host.CreatePublishedEvent(nil)).BigScreenURL

	f.Public.Get(apiclient.BuildBigScreenStreamPath(f.Event, otherURL)).RequireError(http.StatusNotFound)
}

func TestReplacingTheBigScreenLinkEndsItsStream(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	path := buildBigScreenPath(f)
	stream := f.Public.OpenStream(path)

	f.Host.ReplaceSprayLink(f.Event, api.SprayLinkBigScreen)

	stream.RequireEnd()
	f.Public.Get(path).RequireError(http.StatusNotFound)
}

func TestRemovingAGuestEndsOnlyTheirStream(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	account := f.CreateAccount()
	guest := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Ada", "phone": account.User.Phone})
	guestStream, hostStream := account.WatchBoard(f.Event), f.Host.WatchBoard(f.Event)

	f.Host.Delete(apiclient.BuildGuestPath(guest)).RequireSuccess()

	guestStream.RequireEnd()
	f.PaySpray(nil)
	assert.Equal(t, 1, hostStream.WaitForUpdate().GiftCount)
}
