package testserver

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// maxReusableBytes is the size above which creating a database is faster than emptying it.
const maxReusableBytes = 32 << 20

// usedTable is a table that has rows.
type usedTable struct {
	Name         string
	IsAppendOnly bool
}

// buildUsedTablesSQL returns one query over all tables, whose plan PostgreSQL keeps from test to test.
func buildUsedTablesSQL(tb testing.TB, db *gorm.DB) (query string) {
	tb.Helper()
	require.NoError(tb, db.Raw(`
		SELECT string_agg(format(
			'SELECT %1$L AS name, %2$L::boolean AS is_append_only WHERE EXISTS (SELECT FROM %1$I)',
			tablename, EXISTS (SELECT FROM pg_trigger WHERE tgrelid::regclass::text = tablename AND tgname LIKE '%append_only')
		), ' UNION ALL ')
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'`).Scan(&query).Error)
	return query
}

// emptyForReuse empties the database unless it is larger than maxReusableBytes.
func (d lockedDatabase) emptyForReuse(tb testing.TB) (isEmpty bool) {
	tb.Helper()
	var sizeBytes int64
	return assert.NoError(tb, d.db.Raw("SELECT pg_database_size(current_database())").Scan(&sizeBytes).Error) &&
		sizeBytes <= maxReusableBytes &&
		assert.NoError(tb, d.deleteAllRows())
}

// deleteAllRows uses one DELETE statement, at whose end the foreign keys hold again.
func (d lockedDatabase) deleteAllRows() error {
	var tables []usedTable
	if err := d.db.Raw(d.usedTablesSQL).Scan(&tables).Error; err != nil {
		return err
	}
	if len(tables) == 0 {
		return nil
	}
	var deletes []string
	var disableTriggersSQL, enableTriggersSQL string
	for _, table := range tables {
		deletes = append(deletes, fmt.Sprintf("delete_%[1]s AS (DELETE FROM %[1]s)", table.Name))
		if table.IsAppendOnly {
			disableTriggersSQL += "ALTER TABLE " + table.Name + " DISABLE TRIGGER USER;"
			enableTriggersSQL += "ALTER TABLE " + table.Name + " ENABLE TRIGGER USER;"
		}
	}
	return d.db.Exec(disableTriggersSQL + "WITH " + strings.Join(deletes, ", ") + " SELECT;" + enableTriggersSQL).Error
}
