package database

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// Read is a query that has not run yet, with the pointer that Find would take for its rows.
type Read struct {
	Query       *gorm.DB
	Destination any
}

// RunPipeline runs reads on one snapshot and in one round trip, which costs more than an indexed read does.
// db has passed through ScheduleConnections, and is not a transaction.
func RunPipeline(db *gorm.DB, reads []Read) error {
	var batch pgx.Batch
	batch.Queue("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
	for _, read := range reads {
		built := read.Query.Session(&gorm.Session{DryRun: true}).Find(read.Destination)
		if built.Error != nil {
			return fmt.Errorf("build the query for %T: %w", read.Destination, built.Error)
		}
		batch.Queue(built.Statement.SQL.String(), built.Statement.Vars...).Query(func(rows pgx.Rows) error {
			if err := rows.Err(); err != nil {
				return fmt.Errorf("read %T: %w", read.Destination, err)
			}
			gorm.Scan(pipelineRows{rows}, built, 0)
			return built.Error
		})
	}
	// An error skips this statement, and the driver then discards the connection.
	batch.Queue("COMMIT")

	ctx := db.Statement.Context
	connection, release, err := db.Statement.ConnPool.(*scheduledPool).acquireConnection(ctx)
	if err != nil {
		return err
	}
	defer release()
	return connection.Raw(func(driverConnection any) error {
		return driverConnection.(*stdlib.Conn).Conn().SendBatch(ctx, &batch).Close()
	})
}

// pipelineRows implements gorm.Rows.
type pipelineRows struct{ pgx.Rows }

func (r pipelineRows) Columns() ([]string, error) {
	return MapRows(r.FieldDescriptions(), func(field pgconn.FieldDescription) string { return field.Name }), nil
}

// ColumnTypes is called only for a map destination, which a Read cannot have.
func (pipelineRows) ColumnTypes() ([]*sql.ColumnType, error) {
	return nil, errors.ErrUnsupported
}

func (r pipelineRows) Close() error {
	r.Rows.Close()
	return r.Err()
}
