package testserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/localservices"
	"ariya/internal/platform/database"
	"ariya/migrations"
)

var findAddresses = sync.OnceValues(func() (localservices.Addresses, error) {
	return localservices.FindAddresses(context.Background())
})

// migrator builds the template database that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(ctx, template.URL())
}

// failureLogger prints the database URL that pgtestdb logs only if the test fails.
type failureLogger struct{ testing.TB }

func (l failureLogger) Logf(format string, args ...any) {
	l.Cleanup(func() {
		if l.Failed() {
			l.TB.Logf(format, args...)
		}
	})
}

// createDatabase returns the URL of a migrated database that is dropped when the test passes.
func createDatabase(tb testing.TB, addresses localservices.Addresses) string {
	tb.Helper()
	admin, err := pgx.ParseConfig(addresses.Database.String())
	require.NoError(tb, err)
	return pgtestdb.Custom(failureLogger{tb}, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      addresses.Database.Hostname(),
		Port:                      cmp.Or(addresses.Database.Port(), "5432"),
		User:                      admin.User,
		Password:                  url.QueryEscape(admin.Password),
		Database:                  "postgres",
		Options:                   addresses.Database.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// createRedisNamespace returns a unique namespace whose keys are deleted when the test ends.
func createRedisNamespace(tb testing.TB, addresses localservices.Addresses) string {
	tb.Helper()
	namespace := "ariya-test-" + rand.Text()
	options, err := redis.ParseURL(addresses.RedisURL)
	require.NoError(tb, err)
	tb.Cleanup(func() {
		ctx, client := context.Background(), redis.NewClient(options)
		defer client.Close()
		for _, key := range client.Keys(ctx, "*"+namespace+"*").Val() {
			assert.NoError(tb, client.Del(ctx, key).Err())
		}
		assert.NoError(tb, client.SRem(ctx, "asynq:queues", namespace).Err())
	})
	return namespace
}
