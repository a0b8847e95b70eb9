package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFormat1GiftIsFoundInTheGiftBook(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	matches := f.Host.ListGifts(f.Event, "search=zainab&kind=registry")

	require.Len(t, matches, 1)
	assert.EqualValues(t, 90_000_00, matches[0].AmountKobo)
}
