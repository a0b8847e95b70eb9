package app_test

import (
	"bytes"
	_ "embed"
	"encoding/json"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
)

const format1SchemaVersion = 13

var (
	//go:embed testdata/format1/rows.sql
	format1RowsSQL string
	//go:embed testdata/format1/recording.json
	format1RecordingJSON []byte
)

// recording is what the released server had handed out and answered when its rows were dumped.
type recording struct {
	WeddingID                 uuid.UUID
	EventWithoutSprayConfigID uuid.UUID
	ValidTicketID             uuid.UUID
	// Tokens maps "host", "checker" and "guest" to a session token.
	Tokens    map[string]string
	PassCodes map[string]string
	// Pages maps the path of a guest page to a text on it.
	Pages map[string]string
	// Webhooks are those that Paystack can still send, or send again, after the upgrade.
	Webhooks map[string]fakepaystack.Webhook
	Reads    []recordedRead
}

// recordedRead is a GET request, with the fields of its response that an upgrade must not change.
type recordedRead struct {
	Name, User, Path string
	Body             any
}

// upgradeFixture is today's server on the migrated format 1 database. Its event is the live wedding.
type upgradeFixture struct {
	testserver.EventFixture
	recording
	t *testing.T
}

// startFromFormat1 runs statements on the format 1 rows before the upgrade.
func startFromFormat1(t *testing.T, statements ...string) upgradeFixture {
	f := upgradeFixture{t: t}
	require.NoError(t, json.Unmarshal(format1RecordingJSON, &f.recording))
	f.Server = testserver.StartAfterUpgrade(t, format1SchemaVersion, format1RowsSQL+"\n"+strings.Join(statements, ";\n"))
	f.Host = apiclient.Account{Client: f.createClient("host")}
	f.Event = api.Event{ID: f.WeddingID}
	return f
}

// createClient returns a client with the recorded session of user, or with none if user is empty.
func (f upgradeFixture) createClient(user string) apiclient.Client {
	if user == "" {
		return f.Public
	}
	return f.Public.WithHeader("Authorization", "Bearer "+f.Tokens[user])
}

// repeatRead returns today's response to read. Like the recording, its links have no origin.
func (f upgradeFixture) repeatRead(read recordedRead) any {
	response := f.createClient(read.User).Get(read.Path)
	response.Body = bytes.ReplaceAll(response.Body, []byte(f.URL), nil)
	return apiclient.Decode[any](response)
}

func (f upgradeFixture) deliverWebhook(name string) {
	require.Contains(f.t, f.Webhooks, name)
	require.NoError(f.t, f.Paystack.DeliverWebhooks(f.Webhooks[name]))
}

func (f upgradeFixture) sumGifts() int64 {
	totals, err := gifts.GetTotals(f.DB, f.Event.ID)
	require.NoError(f.t, err)
	return totals.SumAll().Kobo
}

// removeAddedFields deletes the fields of the decoded JSON value actual that recorded does not have.
func removeAddedFields(actual, recorded any) {
	switch actual := actual.(type) {
	case map[string]any:
		recordedFields, _ := recorded.(map[string]any)
		for name, value := range actual {
			if recordedValue, isRecorded := recordedFields[name]; isRecorded {
				removeAddedFields(value, recordedValue)
			} else {
				delete(actual, name)
			}
		}
	case []any:
		recordedItems, _ := recorded.([]any)
		for index := range min(len(actual), len(recordedItems)) {
			removeAddedFields(actual[index], recordedItems[index])
		}
	}
}
