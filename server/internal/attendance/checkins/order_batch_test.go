package checkins

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
)

type collectionVector struct {
	Name                                      string
	IsMacValid, IsEventCancelled, IsCollected bool
	Status                                    api.ScannerOrderStatus
	UnitCount, HandedCount                    int
	Expected                                  api.ScanStatus
}

func TestServerDecidesACollectionAsTheScannerDoes(t *testing.T) {
	t.Parallel()
	var file struct {
		Defaults collectionVector
		Vectors  []json.RawMessage
	}
	readVectorFile(t, "collection-decisions.json", &file)
	require.NotEmpty(t, file.Vectors)

	for _, overrides := range file.Vectors {
		vector := file.Defaults
		require.NoError(t, json.Unmarshal(overrides, &vector))
		request := collectionRequest{isEventOpen: !vector.IsEventCancelled, isCollected: vector.IsCollected, unitCount: vector.HandedCount}
		if vector.IsMacValid {
			request.order = &OrderState{Status: vector.Status, UnitCount: vector.UnitCount}
		}

		assert.Equal(t, vector.Expected, decideCollection(request), vector.Name)
	}
}
