package main

import (
	"context"
	_ "embed"
	"fmt"
	"log"
	"os"
	"os/exec"
	"runtime"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"ariya/dev/localservices"
)

const databasePrefix = "ariya_saturday"

//go:embed event.sql
var insertEventSQL string

// resumeEventsSQL makes a kept database live again, and abandons the checkouts of an earlier fake Paystack.
const resumeEventsSQL = `
	UPDATE events SET status = 'live', start_at = now() - interval '3 hours', end_at = now() + interval '5 hours' WHERE end_at < now();
	UPDATE scanner_devices SET last_contact_at = now();
	UPDATE payments SET verify_due_at = NULL WHERE verify_due_at IS NOT NULL`

// listGrownTablesSQL selects the tables that have grown by a tenth and by 10 pages since their last analysis.
const listGrownTablesSQL = `
	SELECT array_agg(oid::regclass::text) FROM pg_class
	WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
	  AND pg_relation_size(oid) / current_setting('block_size')::integer > relpages * 1.1 + 10`

const listEventsSQL = `
	SELECT id, secret, public_slug, version, host_id,
	       ARRAY(SELECT id FROM staff_assignments WHERE event_id = events.id),
	       ARRAY(SELECT id FROM users WHERE phone > host.phone ORDER BY phone OFFSET @scannerCount LIMIT @boardViewerCount),
	       ARRAY(SELECT id FROM guests WHERE event_id = events.id AND (SELECT count(*) FROM scans WHERE guest_id = guests.id) = 0
	             ORDER BY guests.version LIMIT @scanCount)
	FROM generate_series(1, @eventCount::integer) AS number
	JOIN spray_configs ON public_slug = 'saturday' || number
	JOIN guest_list_versions USING (event_id)
	JOIN events ON id = event_id,
	LATERAL (SELECT phone FROM users WHERE users.id = host_id) AS host`

// seededEvent is what the phones of one event know. A user's session has the user's id.
type seededEvent struct {
	ID          uuid.UUID
	Secret      []byte
	PublicSlug  string
	ListVersion int64
	HostID      uuid.UUID
	CheckerIDs  []uuid.UUID
	ViewerIDs   []uuid.UUID
	// GuestIDs have not been scanned.
	GuestIDs []uuid.UUID
}

// benchmarkDatabase is the seeded database, with the Redis beside it.
type benchmarkDatabase struct {
	pool     *pgxpool.Pool
	url      string
	redisURL string
}

// prepareDatabase migrates with the measured binary, whose schema can be an older one, and adds the missing events.
func prepareDatabase(ctx context.Context, settings options) (database benchmarkDatabase, err error) {
	addresses, err := localservices.FindAddresses(ctx)
	if err != nil {
		return database, err
	}
	if err := addresses.CreateMissingDatabase(ctx, settings.databaseName); err != nil {
		return database, err
	}
	database.url, database.redisURL = addresses.BuildDatabaseURL(settings.databaseName), addresses.RedisURL
	migrate := exec.CommandContext(ctx, settings.binaryPath, "migrate")
	migrate.Env = append(os.Environ(), "DATABASE_URL="+database.url)
	if output, err := migrate.CombinedOutput(); err != nil {
		return database, fmt.Errorf("migrate %s: %w: %s", settings.databaseName, err, output)
	}
	if database.pool, err = pgxpool.New(ctx, database.url); err != nil {
		return database, err
	}
	return database, database.insertMissingEvents(ctx, slices.Max(settings.eventCounts))
}

func (d benchmarkDatabase) insertMissingEvents(ctx context.Context, eventCount int) error {
	var numbers []int
	err := d.pool.QueryRow(ctx, `
		SELECT array_agg(number) FROM generate_series(1, $1::integer) AS number
		WHERE NOT EXISTS (SELECT FROM spray_configs WHERE public_slug = 'saturday' || number)`, eventCount).Scan(&numbers)
	if err != nil {
		return fmt.Errorf("list missing events: %w", err)
	}
	if len(numbers) == 0 {
		return nil
	}
	log.Printf("Seeding %d events.", len(numbers))
	inserts, insertContext := errgroup.WithContext(ctx)
	inserts.SetLimit(runtime.NumCPU())
	for _, number := range numbers {
		inserts.Go(func() error {
			_, err := d.pool.Exec(insertContext, insertEventSQL, pgx.NamedArgs{
				"number": number, "guestCount": guestCount, "giftCount": giftCount, "scannerCount": scannerCount, "boardViewerCount": boardViewerCount,
			})
			return err
		})
	}
	if err := inserts.Wait(); err != nil {
		return fmt.Errorf("seed %d events: %w", len(numbers), err)
	}
	return d.vacuumGrownTables(ctx)
}

// vacuumGrownTables does what autovacuum would have done, so that a level does not depend on its schedule.
// It leaves out the nearly empty tables, whose statistics would make the planner scan them as they fill.
func (d benchmarkDatabase) vacuumGrownTables(ctx context.Context) error {
	var tables []string
	if err := d.pool.QueryRow(ctx, listGrownTablesSQL).Scan(&tables); err != nil {
		return fmt.Errorf("list grown tables: %w", err)
	}
	for _, table := range tables {
		if _, err := d.pool.Exec(ctx, "VACUUM ANALYZE "+table); err != nil {
			return fmt.Errorf("vacuum %s: %w", table, err)
		}
	}
	return nil
}

// resumeEvents returns the first eventCount events, each with its next scanCount guests.
func (d benchmarkDatabase) resumeEvents(ctx context.Context, eventCount, scanCount int) ([]seededEvent, error) {
	if _, err := d.pool.Exec(ctx, resumeEventsSQL); err != nil {
		return nil, fmt.Errorf("resume events: %w", err)
	}
	if err := d.vacuumGrownTables(ctx); err != nil {
		return nil, err
	}
	rows, err := d.pool.Query(ctx, listEventsSQL, pgx.NamedArgs{
		"eventCount": eventCount, "scanCount": scanCount, "scannerCount": scannerCount, "boardViewerCount": boardViewerCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list %d events: %w", eventCount, err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[seededEvent])
}

// listProcessIDs returns PostgreSQL's processes for this database, and its background processes.
func (d benchmarkDatabase) listProcessIDs(ctx context.Context) (processIDs []int, err error) {
	err = d.pool.QueryRow(ctx, "SELECT array_agg(pid) FROM pg_stat_activity WHERE datname = current_database() OR datname IS NULL").Scan(&processIDs)
	return processIDs, err
}
