package database

import (
	"context"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// changeNoticeCode is the SQLSTATE of the messages that the trigger function announce_change sends.
	changeNoticeCode  = "AR001"
	pendingChangesKey = "pendingChanges"
	// idleStatus is the transaction status of a connection outside a transaction.
	idleStatus = 'I'
)

// Change reports that a committed transaction wrote a table of Topic.
type Change struct {
	Topic string
	// SubjectID identifies the event or, for the topic "session", the deleted session.
	SubjectID uuid.UUID
}

type changeSet map[Change]bool

// WithChangeHandler calls handle after each commit, once for each distinct change. It must not block.
func WithChangeHandler(handle func(Change)) Option {
	return func(config *pgx.ConnConfig) {
		config.OnNotice = addPendingChange
		config.Tracer = commitTracer{handle: handle}
	}
}

// addPendingChange keeps a trigger's message with the connection until its transaction ends.
func addPendingChange(connection *pgconn.PgConn, notice *pgconn.Notice) {
	if notice.Code != changeNoticeCode {
		return
	}
	changes, hasChanges := connection.CustomData()[pendingChangesKey].(changeSet)
	if !hasChanges {
		changes = changeSet{}
		connection.CustomData()[pendingChangesKey] = changes
	}
	changes[Change{Topic: notice.Message, SubjectID: uuid.MustParse(notice.Detail)}] = true
}

// commitTracer detects the end of a transaction, including the implicit one of a single statement.
type commitTracer struct{ handle func(Change) }

func (commitTracer) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	return ctx
}

func (t commitTracer) TraceQueryEnd(ctx context.Context, conn *pgx.Conn, result pgx.TraceQueryEndData) {
	connection := conn.PgConn()
	changes, hasChanges := connection.CustomData()[pendingChangesKey].(changeSet)
	if !hasChanges || connection.TxStatus() != idleStatus {
		return
	}
	delete(connection.CustomData(), pendingChangesKey)
	if isCommitted := result.Err == nil && result.CommandTag.String() != "ROLLBACK"; !isCommitted {
		return
	}
	recorder, isRecording := ctx.Value(topicRecorderKey{}).(*TopicRecorder)
	for change := range changes {
		t.handle(change)
		if isRecording {
			recorder.addTopic(change.Topic)
		}
	}
}

type topicRecorderKey struct{}

// TopicRecorder collects the topics of the transactions that commit under one context.
type TopicRecorder struct {
	mutex  sync.Mutex
	topics map[string]bool
}

// WithTopicRecorder returns a copy of ctx and the recorder of its changes.
func WithTopicRecorder(ctx context.Context) (context.Context, *TopicRecorder) {
	recorder := &TopicRecorder{topics: map[string]bool{}}
	return context.WithValue(ctx, topicRecorderKey{}, recorder), recorder
}

// ListTopics returns the topics recorded so far, sorted.
func (r *TopicRecorder) ListTopics() []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Sorted(maps.Keys(r.topics))
}

func (r *TopicRecorder) addTopic(topic string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.topics[topic] = true
}
