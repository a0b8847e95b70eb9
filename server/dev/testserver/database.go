package testserver

import (
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"fmt"
	"io/fs"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/localservices"
	"ariya/migrations"
)

const (
	// databaseCount bounds the servers that run at once, over all packages, so that they stay within PostgreSQL's 100 connections.
	databaseCount = 9
	// maxReusableBytes is the size above which creating a database is faster than emptying it.
	maxReusableBytes = 32 << 20
)

// deleteAllRowsSQL uses one DELETE statement, at whose end the foreign keys hold again.
const deleteAllRowsSQL = `
	DO $$
	DECLARE
		append_only_tables regclass[] := ARRAY(SELECT tgrelid FROM pg_trigger WHERE tgname LIKE '%append_only');
		table_id regclass;
	BEGIN
		FOREACH table_id IN ARRAY append_only_tables LOOP
			EXECUTE format('ALTER TABLE %s DISABLE TRIGGER USER', table_id);
		END LOOP;
		EXECUTE (SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'delete_' || tablename, tablename), ', ') || ' SELECT'
		         FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version');
		FOREACH table_id IN ARRAY append_only_tables LOOP
			EXECUTE format('ALTER TABLE %s ENABLE TRIGGER USER', table_id);
		END LOOP;
	END $$`

// hashMigrations identifies the schema. It is the comment of each database that is empty and current.
var hashMigrations = sync.OnceValues(func() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
})

// claimDatabase returns the URL of an empty, migrated database that tb has to itself. Creating one takes
// longer than most tests, so a test that passes empties it for the next. A benchmark gets a new one.
func claimDatabase(tb testing.TB) string {
	tb.Helper()
	addresses, err := findAddresses()
	require.NoError(tb, err)
	ctx := context.Background() // The test's context ends before its cleanup.
	name, admin := lockDatabaseName(tb, addresses)
	tb.Cleanup(func() { assert.NoError(tb, admin.Close(ctx)) })
	execute := func(format string, arguments ...any) {
		_, err := admin.Exec(ctx, fmt.Sprintf(format, arguments...))
		require.NoError(tb, err)
	}
	execute("SET synchronous_commit = off")

	schemaHash, err := hashMigrations()
	require.NoError(tb, err)
	var isReusable bool
	query := "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2)"
	require.NoError(tb, admin.QueryRow(ctx, query, name, schemaHash).Scan(&isReusable))
	if !isReusable || isBenchmark(tb) {
		require.NoError(tb, addresses.DropDatabase(ctx, name))
		require.NoError(tb, addresses.EnsureDatabase(ctx, name))
	}
	databaseURL := addresses.BuildDatabaseURL(name)
	if isBenchmark(tb) {
		return databaseURL
	}

	execute("ALTER DATABASE %[1]s SET synchronous_commit = off; COMMENT ON DATABASE %[1]s IS NULL", name)
	tb.Cleanup(func() {
		if tb.Failed() {
			tb.Logf("database %s keeps its rows until another test claims it", name)
			return
		}
		if deleteAllRows(tb, databaseURL) {
			execute("COMMENT ON DATABASE %s IS '%s'", name, schemaHash)
		}
	})
	return databaseURL
}

// lockDatabaseName waits for a database of this checkout that no test uses, and locks it until admin is closed.
// It holds no connection while it waits.
func lockDatabaseName(tb testing.TB, addresses localservices.Addresses) (name string, admin *pgx.Conn) {
	tb.Helper()
	ctx := tb.Context()
	checkoutHash := sha256.Sum256([]byte(localservices.FindModuleDirectory()))
	for {
		admin, err := pgx.Connect(ctx, addresses.BuildDatabaseURL("postgres"))
		require.NoError(tb, err)
		for index := range databaseCount {
			name := fmt.Sprintf("ariya_test_%.4x_%d", checkoutHash, index)
			var isLocked bool
			require.NoError(tb, admin.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", name).Scan(&isLocked))
			if isLocked {
				return name, admin
			}
		}
		require.NoError(tb, admin.Close(ctx))
		time.Sleep(time.Second)
	}
}

// deleteAllRows empties the database unless it is larger than maxReusableBytes.
func deleteAllRows(tb testing.TB, databaseURL string) (isEmpty bool) {
	tb.Helper()
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(tb, err)
	defer connection.Close(ctx)

	var sizeBytes int64
	require.NoError(tb, connection.QueryRow(ctx, "SELECT pg_database_size(current_database())").Scan(&sizeBytes))
	if sizeBytes > maxReusableBytes {
		return false
	}
	_, err = connection.Exec(ctx, deleteAllRowsSQL)
	return assert.NoError(tb, err)
}

// restoreDatabase replaces the schema with that of schemaVersion, and executes rowsSQL.
func restoreDatabase(tb testing.TB, databaseURL string, schemaVersion int64, rowsSQL string) {
	tb.Helper()
	pool, err := sql.Open("pgx", databaseURL)
	require.NoError(tb, err)
	defer pool.Close()
	_, err = pool.ExecContext(tb.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(tb, err)

	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(tb, err)
	_, err = provider.UpTo(tb.Context(), schemaVersion)
	require.NoError(tb, err)
	_, err = pool.ExecContext(tb.Context(), rowsSQL)
	require.NoError(tb, err)
}

func isBenchmark(tb testing.TB) bool {
	_, isBenchmark := tb.(*testing.B)
	return isBenchmark
}
