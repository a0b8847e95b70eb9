package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/testserver"
)

func TestFormat1LabelsOfListedGuestsBecomeTables(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t)

	seatedCountByLabel := map[string]int{}
	for _, table := range f.Host.GetSeatingPlan(f.Event).Tables {
		seatedCountByLabel[table.Label] = table.SeatedCount
		assert.Equal(t, 10, table.Capacity)
	}

	assert.Equal(t, map[string]int{"High table": 3, "Table 4": 3}, seatedCountByLabel)
}

func TestFormat1SpellingsOfOneTableAreMerged(t *testing.T) {
	t.Parallel()
	rowsSQL := format1RowsSQL + "\nUPDATE public.guests SET table_label = '4' WHERE table_label = 'High table';"

	server := testserver.StartAfterUpgrade(t, format1SchemaVersion, rowsSQL)

	var tableLabels, guestLabels []string
	require.NoError(t, server.DB.Table("seating_tables").Pluck("label", &tableLabels).Error)
	require.NoError(t, server.DB.Table("guests").Where("table_label <> '' AND removed_at IS NULL").Pluck("table_label", &guestLabels).Error)
	assert.Equal(t, []string{"Table 4"}, tableLabels)
	assert.Equal(t, []string{"Table 4", "Table 4", "Table 4"}, guestLabels)
}
