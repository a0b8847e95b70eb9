package payments_test

import (
	"io/fs"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ariya/dev/testserver"
	"ariya/migrations"
)

const format1MigrationCount = 13

// format1RowsSQL has one payment of 1000 kobo for each history, whose name is its reference.
const format1RowsSQL = `
	ALTER TABLE events DROP CONSTRAINT events_host_id_fkey;

	INSERT INTO events (id, host_id, title, type, start_at, end_at, venue, search_text, description, invitation_message, schedule,
	                    cover_pattern, theme_color, visibility, require_approval, require_ticket, status, secret, created_at)
	SELECT gen_random_uuid(), gen_random_uuid(), 'Removed event', 'wedding', now(), now() + interval '1 hour', '', search_text, description, '', '[]',
	       '', '', 'private', false, false, 'cancelled', sha256(''), now()
	FROM (VALUES ('', ''), ('removed event', 'named by its host')) AS event (search_text, description);

	ALTER TABLE images DROP CONSTRAINT images_owner_id_fkey;
	INSERT INTO images (id, owner_id, jpeg, created_at)
	SELECT gen_random_uuid(), host_id, name::bytea, now()
	FROM events JOIN (VALUES ('', 'removed cover'), ('', 'shown cover'), ('removed event', 'unused by another host'))
		AS image (search_text, name) USING (search_text);
	UPDATE events SET cover_image_id = (SELECT id FROM images WHERE jpeg = 'shown cover') WHERE search_text <> '';

	INSERT INTO payments (id, event_id, kind, amount_kobo, status, provider_ref, created_at)
	SELECT gen_random_uuid(), (SELECT id FROM events LIMIT 1), 'ticket', 1000, 'succeeded', name, now()
	FROM unnest(ARRAY['failed', 'repeated', 'partly repeated', 'failed twice', 'partly lost', 'won', 'reversed']) AS name;

	UPDATE payments SET status = 'pending', mismatch = 'Paystack reports status "reversed", amount 1000' WHERE provider_ref = 'reversed';

	INSERT INTO refunds (id, payment_id, event_id, amount_kobo, status, is_external, provider_id, failure_reason, attempt_count, created_at)
	SELECT gen_random_uuid(), id, event_id, refund.amount_kobo, refund.status, is_external, 1, '', 1, now() + is_external::int * interval '1 hour'
	FROM payments JOIN (VALUES
		('failed', 500, 'failed', false),
		('repeated', 500, 'failed', false), ('repeated', 500, 'processed', true),
		('partly repeated', 500, 'failed', false), ('partly repeated', 200, 'processed', true),
		('failed twice', 500, 'failed', false), ('failed twice', 500, 'failed', true),
		('partly lost', 500, 'failed', false)
	) AS refund (provider_ref, amount_kobo, status, is_external) USING (provider_ref);

	INSERT INTO disputes (id, payment_id, provider_id, amount_kobo, status, created_at)
	SELECT gen_random_uuid(), id, 1, dispute.amount_kobo, dispute.status, now()
	FROM payments JOIN (VALUES ('partly lost', 1000, 'won'), ('partly lost', 900, 'lost'), ('won', 1000, 'won'))
		AS dispute (provider_ref, amount_kobo, status) USING (provider_ref)`

// migrateFormat1Rows applies the later migrations to format1RowsSQL, in a schema that is rolled back.
func migrateFormat1Rows(t *testing.T) *gorm.DB {
	tx := testserver.Start(t).DB.Begin()
	t.Cleanup(func() { tx.Rollback() })
	executeScript := func(script string) {
		_, err := tx.Statement.ConnPool.ExecContext(t.Context(), script)
		require.NoError(t, err)
	}
	applyMigration := func(name string) {
		content, err := migrations.Files.ReadFile(name)
		require.NoError(t, err)
		upScript, _, _ := strings.Cut(string(content), "-- +goose Down")
		executeScript(upScript)
	}
	names, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	executeScript("CREATE SCHEMA format_1; SET LOCAL search_path = format_1, public")
	for _, name := range names[:format1MigrationCount] {
		applyMigration(name)
	}
	executeScript(format1RowsSQL)
	for _, name := range names[format1MigrationCount:] {
		applyMigration(name)
	}
	return tx
}

func TestMigrationOfFormat1(t *testing.T) {
	t.Parallel()
	tx := migrateFormat1Rows(t)
	testCases := map[string]struct {
		query    string
		expected []string
	}{
		"a failed refund is owed, less what its payer has received since": {
			"SELECT concat_ws(', ', provider_ref, refunds.amount_kobo, refunds.status) FROM refunds JOIN payments ON payments.id = payment_id " +
				"WHERE refunds.status <> 'processed'",
			[]string{
				"failed, 500, awaiting_funds", "partly repeated, 300, awaiting_funds",
				"failed twice, 500, awaiting_funds", "partly lost, 100, awaiting_funds",
			},
		},
		"a failed refund keeps a reason, which stops it from being sent automatically": {
			"SELECT DISTINCT (failure_reason <> '')::text FROM refunds WHERE status = 'awaiting_funds'",
			[]string{"true"},
		},
		"an event that was taken down has a frozen wallet, unlike one that its host named so": {
			"SELECT concat_ws(', ', description, is_taken_down::text, is_wallet_frozen::text) FROM events",
			[]string{", true, true", "named by its host, false, false"},
		},
		"only the cover of an event that was taken down is deleted": {
			"SELECT encode(jpeg, 'escape') FROM images",
			[]string{"shown cover", "unused by another host"},
		},
		"a dispute has one row, which is due for a check": {
			"SELECT concat_ws(', ', provider_ref, disputes.amount_kobo, disputes.status) FROM disputes JOIN payments ON payments.id = payment_id " +
				"WHERE check_due_at <= now()",
			[]string{"partly lost, 900, lost", "won, 1000, won"},
		},
		"a reversed charge is a returned transfer": {
			"SELECT concat_ws(', ', provider_ref, status) FROM payments WHERE return_reason = 'charge_reversed'",
			[]string{"reversed, failed"},
		},
	}
	for name, testCase := range testCases {
		var actual []string
		require.NoError(t, tx.Raw(testCase.query).Scan(&actual).Error, name)
		assert.ElementsMatch(t, testCase.expected, actual, name)
	}
}
