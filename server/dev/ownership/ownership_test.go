package ownership_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/ownership"
	"ariya/dev/testserver"
	"ariya/internal/attendance/guests"
)

func TestEveryTableHasAnOwner(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	var tables []string

	query := "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'"
	require.NoError(t, server.DB.Raw(query).Scan(&tables).Error)

	assert.ElementsMatch(t, tables, ownership.ListTables())
}

func TestForeignWriteIsAViolation(t *testing.T) {
	t.Parallel()
	for _, statement := range []string{`INSERT INTO "gifts" ("id") VALUES ($1)`, "UPDATE gifts SET message = ''", "DELETE FROM gifts"} {
		err := ownership.CheckStatement([]string{"management/accounts"}, statement)

		assert.ErrorContains(t, err, "management/accounts writes table gifts")
	}
}

func TestReadOfAHigherGroupIsAViolation(t *testing.T) {
	t.Parallel()
	for _, statement := range []string{`SELECT * FROM "guests"`, "SELECT FROM events JOIN guests ON true", "SELECT FROM events AS hosted, guests"} {
		err := ownership.CheckStatement([]string{"core/events"}, statement)

		assert.ErrorContains(t, err, "core/events reads table guests")
	}
}

func TestReadOfAnImporterInTheSameGroupIsAViolation(t *testing.T) {
	t.Parallel()
	err := ownership.CheckStatement([]string{"finance/wallet"}, "SELECT FROM refunds")

	assert.ErrorContains(t, err, "finance/wallet reads table refunds")
}

func TestReadOfAnImportedPackageIsAllowed(t *testing.T) {
	t.Parallel()
	assert.NoError(t, ownership.CheckStatement([]string{"finance/payments"}, "SELECT FROM ledger_entries"))
}

func TestStatementOfAHelperBelongsToItsCaller(t *testing.T) {
	t.Parallel()
	err := ownership.CheckStatement([]string{"platform/database", "core/events"}, "UPDATE messages SET due_at = NULL")

	assert.ErrorContains(t, err, "core/events writes table messages")
}

func TestWatchReportsAWriteThroughAModel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	var violation error
	require.NoError(t, ownership.Watch(server.DB, func(err error) { violation = err }))

	require.NoError(t, server.DB.Delete(&guests.Guest{ID: uuid.New()}).Error)

	assert.ErrorContains(t, violation, "writes table guests")
}
