package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFormat1EventGetsAMainInviteLink(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	links := f.Host.ListInviteLinks(f.Event)

	require.Len(t, links, 1)
	assert.True(t, links[0].IsMain)
	assert.Len(t, links[0].Token, 12)
	f.Public.Get("/j/" + links[0].Token).RequireSuccess()
}
