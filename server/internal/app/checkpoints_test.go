package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestDeletingTheHostErasesTheCheckpoints(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	food := f.Host.CreateCheckpoint(f.Event, nil)
	f.Host.UploadScans(f.Event, apiclient.BuildCheckpointScan(f.AddAcceptedGuest(), food.ID, f.Clock.Now()))
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	var checkpointCount int64
	require.NoError(t, f.DB.Table("checkpoints").Count(&checkpointCount).Error)
	assert.Zero(t, checkpointCount)
}

func TestReissuedPassIsADuplicateAtACheckpointThatServedIt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest, food := f.AddAcceptedGuest(), f.Host.CreateCheckpoint(f.Event, nil)
	f.Host.UploadScans(f.Event, apiclient.BuildCheckpointScan(guest, food.ID, f.Clock.Now()))

	results := f.Host.UploadScans(f.Event, apiclient.BuildCheckpointScan(f.Host.ReissueGuest(guest), food.ID, f.Clock.Now()))

	assert.Equal(t, api.ScanStatusDuplicate, results[0].Status)
}

func TestCheckpointForATierAdmitsOnlyItsHolders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	tier := f.Host.CreateTicketTier(f.Event, nil)
	f.PayCheckout(f.Host.OrderTickets(tier, nil))
	holder := f.Host.ListGuests(f.Event, "")[0]
	lounge := f.Host.CreateCheckpoint(f.Event, apiclient.JSON{"tierIds": []any{tier.ID}})

	results := f.Host.UploadScans(f.Event,
		apiclient.BuildCheckpointScan(holder, lounge.ID, f.Clock.Now()), apiclient.BuildCheckpointScan(f.AddAcceptedGuest(), lounge.ID, f.Clock.Now()))

	assert.Equal(t, []api.ScanStatus{"checked_in", "not_eligible"}, []api.ScanStatus{results[0].Status, results[1].Status})
}
