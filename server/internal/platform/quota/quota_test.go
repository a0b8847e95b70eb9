package quota_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
	"ariya/internal/platform/quota"
)

var tenPerWindow = quota.Quota{Key: "test", WindowStart: time.Unix(0, 0), Limit: 10, ExceededError: errors.New("limit exceeded")}

func TestRefusedAmountIsNotCounted(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	require.NoError(t, tenPerWindow.Consume(db, 7))

	require.ErrorIs(t, tenPerWindow.Consume(db, 4), tenPerWindow.ExceededError)

	assert.NoError(t, tenPerWindow.Consume(db, 3))
}

func TestCounterRestartsInTheNextWindow(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	require.NoError(t, tenPerWindow.Consume(db, 10))

	nextWindow := tenPerWindow
	nextWindow.WindowStart = tenPerWindow.WindowStart.Add(time.Minute)

	assert.NoError(t, nextWindow.Consume(db, 10))
}

func TestReleaseAfterItsWindowAddsNothingToTheNext(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	nextWindow := tenPerWindow
	nextWindow.WindowStart = tenPerWindow.WindowStart.Add(time.Minute)
	require.NoError(t, nextWindow.Consume(db, 10))

	require.NoError(t, tenPerWindow.Release(db, 1))

	assert.ErrorIs(t, nextWindow.Consume(db, 1), tenPerWindow.ExceededError)
}
