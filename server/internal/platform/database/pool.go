package database

import (
	"context"
	"database/sql"
	"sync"

	"gorm.io/gorm"
)

// scheduledPool makes each statement and transaction wait for its scheduler before it takes a connection.
type scheduledPool struct {
	connections *sql.DB
	scheduler   *scheduler
}

// ScheduleConnections makes db share its connections among events and workloads. Call it before db is shared.
func ScheduleConnections(db *gorm.DB) error {
	connections, err := db.DB()
	if err != nil {
		return err
	}
	pool := &scheduledPool{connections: connections, scheduler: newScheduler(connections.Stats().MaxOpenConnections)}
	db.ConnPool, db.Statement.ConnPool = pool, pool
	return nil
}

// GetPoolStats returns the current use of db's connections and the waits so far. It panics before ScheduleConnections.
func GetPoolStats(db *gorm.DB) PoolStats {
	return db.ConnPool.(*scheduledPool).scheduler.getStats()
}

// GetDBConn implements gorm.GetDBConnector.
func (p *scheduledPool) GetDBConn() (*sql.DB, error) {
	return p.connections, nil
}

// PrepareContext implements gorm.ConnPool. Only GORM's PrepareStmt mode calls it, which is off.
func (p *scheduledPool) PrepareContext(ctx context.Context, query string) (*sql.Stmt, error) {
	return p.connections.PrepareContext(ctx, query)
}

// ExecContext implements gorm.ConnPool.
func (p *scheduledPool) ExecContext(ctx context.Context, query string, arguments ...any) (sql.Result, error) {
	key := getClient(ctx).buildQueueKey(false)
	if err := p.scheduler.acquire(ctx, key); err != nil {
		return nil, err
	}
	defer p.scheduler.release(key)
	return p.connections.ExecContext(ctx, query, arguments...)
}

// QueryContext implements gorm.ConnPool.
func (p *scheduledPool) QueryContext(ctx context.Context, query string, arguments ...any) (*sql.Rows, error) {
	connection, release, err := p.acquireConnection(ctx)
	if err != nil {
		return nil, err
	}
	rows, err := connection.QueryContext(ctx, query, arguments...)
	go release()
	return rows, err
}

// acquireConnection waits for the scheduler. release blocks until the connection's rows are closed.
func (p *scheduledPool) acquireConnection(ctx context.Context) (connection *sql.Conn, release func(), err error) {
	key := getClient(ctx).buildQueueKey(false)
	if err := p.scheduler.acquire(ctx, key); err != nil {
		return nil, nil, err
	}
	if connection, err = p.connections.Conn(ctx); err != nil {
		p.scheduler.release(key)
		return nil, nil, err
	}
	return connection, func() {
		_ = connection.Close() // Fails only if the connection is already closed.
		p.scheduler.release(key)
	}, nil
}

// QueryRowContext implements gorm.ConnPool. When ctx ends during the wait, the row carries its error.
func (p *scheduledPool) QueryRowContext(ctx context.Context, query string, arguments ...any) *sql.Row {
	key := getClient(ctx).buildQueueKey(false)
	if err := p.scheduler.acquire(ctx, key); err == nil {
		defer p.scheduler.release(key)
	}
	return p.connections.QueryRowContext(ctx, query, arguments...)
}

// BeginTx implements gorm.ConnPoolBeginner.
func (p *scheduledPool) BeginTx(ctx context.Context, options *sql.TxOptions) (gorm.ConnPool, error) {
	owner := getClient(ctx)
	key := owner.buildQueueKey(true)
	if err := p.scheduler.acquire(ctx, key); err != nil {
		return nil, err
	}
	tx, err := p.connections.BeginTx(ctx, options)
	if err != nil {
		p.scheduler.release(key)
		return nil, err
	}
	owner.transactionCount.Add(1)
	release := sync.OnceFunc(func() {
		owner.transactionCount.Add(-1)
		p.scheduler.release(key)
	})
	return &pooledTransaction{Tx: tx, release: release}, nil
}

type pooledTransaction struct {
	*sql.Tx
	release func()
}

func (t *pooledTransaction) Commit() error {
	defer t.release()
	return t.Tx.Commit()
}

func (t *pooledTransaction) Rollback() error {
	defer t.release()
	return t.Tx.Rollback()
}
