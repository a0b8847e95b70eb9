package announcements_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestUnreachableGuestIsFoundAfterAChunkOfReachedOnes(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	lines := []string{"Name,Phone", "Zainab,"}
	for index := range 500 {
		lines = append(lines, fmt.Sprintf("Guest %d,0803123%04d", index, index))
	}
	f.Host.ImportGuests(f.Event, strings.Join(lines, "\n"))
	require.NoError(t, f.DB.Exec("UPDATE guests SET invite_status = 'sent'").Error)

	actual := apiclient.Decode[api.AudienceGuestPage](f.Host.Get(f.BuildPath("/announcement-audience?reach=unreachable")))

	require.Len(t, actual.Items, 1)
	assert.Equal(t, "Zainab", actual.Items[0].Name)
}
