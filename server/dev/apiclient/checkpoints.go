package apiclient

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// PostCheckpoint adds the checkpoint "Food", which serves each person once, with overrides applied.
func (c Client) PostCheckpoint(event api.Event, overrides JSON) Response {
	input := JSON{"name": "Food"}
	maps.Copy(input, overrides)
	return c.Post(BuildEventPath(event, "/checkpoints"), input)
}

// CreateCheckpoint returns the checkpoint of PostCheckpoint.
func (c Client) CreateCheckpoint(event api.Event, overrides JSON) api.Checkpoint {
	return Decode[api.Checkpoint](c.PostCheckpoint(event, overrides))
}

// ListCheckpoints returns the checkpoints of event, with its entries.
func (c Client) ListCheckpoints(event api.Event) []api.Checkpoint {
	return Decode[api.CheckpointPage](c.Get(BuildEventPath(event, "/checkpoints"))).Items
}

// BuildCheckpointPath returns the path of a checkpoint.
func BuildCheckpointPath(event api.Event, checkpointID uuid.UUID) string {
	return BuildEventPath(event, "/checkpoints/"+checkpointID.String())
}

// BuildCheckpointScan is BuildScan at checkpointID.
func BuildCheckpointScan(guest api.Guest, checkpointID uuid.UUID, scannedAt time.Time) api.ScanUpload {
	scan := BuildScan(guest, scannedAt)
	scan.CheckpointID = &checkpointID
	return scan
}
