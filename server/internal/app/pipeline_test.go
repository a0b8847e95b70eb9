package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
	"ariya/internal/platform/database"
)

func TestFailedPipelineLeavesNoAbortedSessionInThePool(t *testing.T) {
	t.Parallel()
	db, err := database.Open(t.Context(), testserver.Start(t).Environment["DATABASE_URL"], 1)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	require.NoError(t, database.ScheduleConnections(db))

	require.Error(t, database.RunPipeline(db, []database.Read{{Query: db.Raw("SELECT 1 / 0"), Destination: new(int)}}))

	assert.NoError(t, db.Exec("SELECT 1").Error)
}
