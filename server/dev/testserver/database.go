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
	"gorm.io/gorm"

	"ariya/dev/localservices"
	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/database"
	"ariya/migrations"
)

const (
	// databaseCount bounds the servers that run at once, over all packages, so that they stay within PostgreSQL's 100 connections.
	databaseCount = 9
	// idleTimeout is how long a process keeps a database that none of its tests uses.
	idleTimeout = 200 * time.Millisecond
)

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

// lockedDatabase is a database that no other process uses until admin is closed.
type lockedDatabase struct {
	name string
	url  string
	// admin is connected to the database "postgres".
	admin *pgx.Conn
	db    *gorm.DB
	// usedTablesSQL selects a usedTable for each table that has rows.
	usedTablesSQL string
}

// idleDatabases passes an emptied database to the next test of this process, with its connections.
// A new connection has to load PostgreSQL's catalog, which costs more than emptying the tables.
var idleDatabases = make(chan lockedDatabase, databaseCount)

// claimDatabase returns an empty, migrated database that tb has to itself. Creating one takes
// longer than most tests, so a test that passes empties it for the next. A benchmark gets a new one.
func claimDatabase(tb testing.TB) lockedDatabase {
	tb.Helper()
	claimed := waitForDatabase(tb)
	tb.Cleanup(func() { claimed.release(tb) })
	claimed.setComment(tb, "")
	return claimed
}

// waitForDatabase holds no connection while it waits.
func waitForDatabase(tb testing.TB) lockedDatabase {
	tb.Helper()
	for delay := time.Millisecond; ; delay = time.Second {
		select {
		case idle := <-idleDatabases:
			return idle
		case <-time.After(delay):
		}
		if locked, isLocked := tryLockDatabase(tb); isLocked {
			return locked
		}
	}
}

// tryLockDatabase locks and opens a database of this checkout that no test uses.
func tryLockDatabase(tb testing.TB) (locked lockedDatabase, isLocked bool) {
	tb.Helper()
	ctx := tb.Context()
	addresses, err := findAddresses()
	require.NoError(tb, err)
	admin, err := pgx.Connect(ctx, addresses.BuildDatabaseURL("postgres"))
	require.NoError(tb, err)
	defer func() {
		if !isLocked {
			assert.NoError(tb, admin.Close(ctx))
		}
	}()

	checkoutHash := sha256.Sum256([]byte(localservices.FindModuleDirectory()))
	for index := range databaseCount {
		name := fmt.Sprintf("ariya_test_%.4x_%d", checkoutHash, index)
		var isAcquired bool
		require.NoError(tb, admin.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", name).Scan(&isAcquired))
		if isAcquired {
			return openEmptyDatabase(tb, addresses, admin, name), true
		}
	}
	return lockedDatabase{}, false
}

// openEmptyDatabase creates the named database again unless its comment marks it as empty and current.
func openEmptyDatabase(tb testing.TB, addresses localservices.Addresses, admin *pgx.Conn, name string) lockedDatabase {
	tb.Helper()
	ctx := tb.Context()
	schemaHash, err := hashMigrations()
	require.NoError(tb, err)
	var isReusable bool
	query := "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2)"
	require.NoError(tb, admin.QueryRow(ctx, query, name, schemaHash).Scan(&isReusable))
	if !isReusable || isBenchmark(tb) {
		require.NoError(tb, addresses.DropDatabase(ctx, name))
		require.NoError(tb, addresses.EnsureDatabase(ctx, name))
	}
	if !isBenchmark(tb) {
		_, err = admin.Exec(ctx, "SET synchronous_commit = off; ALTER DATABASE "+name+" SET synchronous_commit = off")
		require.NoError(tb, err)
	}

	databaseURL := addresses.BuildDatabaseURL(name)
	db, err := database.Open(ctx, databaseURL, 2)
	require.NoError(tb, err)
	return lockedDatabase{name: name, url: databaseURL, admin: admin, db: db, usedTablesSQL: buildUsedTablesSQL(tb, db)}
}

// release empties the database for the next test, or unlocks it when it cannot be reused.
func (d lockedDatabase) release(tb testing.TB) {
	tb.Helper()
	if !isBenchmark(tb) {
		d.assertGuestTotalsMatch(tb)
	}
	if tb.Failed() {
		tb.Logf("database %s keeps its rows until another test claims it", d.name)
	}
	if tb.Failed() || isBenchmark(tb) || !d.emptyForReuse(tb) {
		d.unlock()
		return
	}
	schemaHash, err := hashMigrations()
	require.NoError(tb, err)
	d.setComment(tb, schemaHash)
	idleDatabases <- d
	time.AfterFunc(idleTimeout, unlockIdleDatabase)
}

// assertGuestTotalsMatch fails a test in which a statement broke a rule that the triggers of guest_totals rely on.
func (d lockedDatabase) assertGuestTotalsMatch(tb testing.TB) {
	tb.Helper()
	differences, err := reconcile.ListGuestTotalDifferences(d.db)
	assert.NoError(tb, err)
	assert.Empty(tb, differences, "see docs/guests.md#stored-totals")
}

func unlockIdleDatabase() {
	select {
	case idle := <-idleDatabases:
		idle.unlock()
	default:
	}
}

// unlock ignores the errors of closing, which releases the connections in any case.
func (d lockedDatabase) unlock() {
	_ = database.Close(d.db)
	_ = d.admin.Close(context.Background())
}

func (d lockedDatabase) setComment(tb testing.TB, comment string) {
	tb.Helper()
	ctx := context.Background() // The test's context ends before its cleanup.
	_, err := d.admin.Exec(ctx, fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", d.name, comment))
	require.NoError(tb, err)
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
