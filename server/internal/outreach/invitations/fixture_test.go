package invitations_test

import (
	"bytes"
	"image/png"
	"testing"

	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/qrcode"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const (
	guestPhone = "+2348031234567"
	guestEmail = "chiamaka@example.com"
)

type JSON = apiclient.JSON

type fixture struct{ testserver.EventFixture }

func startFixture(t *testing.T, overrides ...map[string]string) fixture {
	return fixture{testserver.StartWithEvent(t, overrides...)}
}

// addGuest adds a guest with both contacts and a party of up to three.
func (f fixture) addGuest() api.Guest {
	return f.Host.AddGuest(f.Event, JSON{"name": "Chiamaka Nwosu", "phone": guestPhone, "email": guestEmail, "maxPartySize": 3})
}

func (f fixture) addAcceptedGuest() api.Guest {
	return f.Host.UpdateGuest(f.addGuest(), JSON{"rsvp": "accepted"})
}

func (f fixture) postInvitations(input JSON) apiclient.Response {
	return f.Host.Post(f.BuildPath("/invitations"), input)
}

// inviteGuest returns the guest once the delivery has ended.
func (f fixture) inviteGuest(guest api.Guest, channel string) api.Guest {
	f.postInvitations(JSON{"guestIds": []any{guest.ID}, "channel": channel}).RequireSuccess()
	f.waitForDeliveries()
	return f.Host.ReloadGuest(guest)
}

func (f fixture) waitForDeliveries() {
	f.WaitUntil("the message queue is empty", func() bool { return f.CountRows("messages") == 0 })
}

func (f fixture) getInvitation(guest api.Guest) api.Invitation {
	return apiclient.Decode[api.Invitation](f.Public.Get(apiclient.BuildInvitationPath(guest)))
}

func (f fixture) updateEvent(changes JSON) {
	f.Host.Patch(f.BuildPath(""), changes).RequireSuccess()
}

func (f fixture) cancelEvent() {
	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()
}

func decodeQRCode(t *testing.T, encodedPNG []byte) string {
	t.Helper()
	picture, err := png.Decode(bytes.NewReader(encodedPNG))
	require.NoError(t, err)
	bitmap, err := gozxing.NewBinaryBitmapFromImage(picture)
	require.NoError(t, err)
	// The detector misses a small share of perfect codes, which would make a test on a random pass flaky.
	result, err := qrcode.NewQRCodeReader().Decode(bitmap, map[gozxing.DecodeHintType]any{gozxing.DecodeHintType_PURE_BARCODE: true})
	require.NoError(t, err)
	return result.GetText()
}
