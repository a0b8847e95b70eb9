package app_test

import (
	"bytes"
	"image"
	"image/png"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// createResult identifies what a request created: one record, several, or the guests of an import.
type createResult struct {
	ID           uuid.UUID
	CreatedCount int
	Items        []struct{ ID uuid.UUID }
}

type createFunc func(t *testing.T, f testserver.EventFixture, host apiclient.Client) apiclient.Response

// createsByOperationID has a valid request for each operation whose Idempotency-Key is optional.
// An operation that requires the key is tested in its own package.
var createsByOperationID = map[string]createFunc{
	"AddGuest":           postToEvent("/guests", apiclient.JSON{"name": "Bísí"}),
	"AddStaff":           postToEvent("/staff", apiclient.JSON{"phone": "+2348035550144", "role": "checker"}),
	"CreateDiscountCode": postToEvent("/discount-codes", apiclient.JSON{"code": "EARLY20", "percentOff": 20}),
	"CreateFund":         postToEvent("/funds", apiclient.JSON{"title": "Our home", "goalKobo": 100_000_00}),
	"CreateGateCode":     postToEvent("/gate-codes", apiclient.JSON{"gateName": "Main gate"}),
	"CreateInviteLink":   postToEvent("/invite-links", apiclient.JSON{"groupName": "Choir"}),
	"CreatePledge":       postToEvent("/pledges", apiclient.JSON{"displayName": "Ọ̀túnba Bánkọ́lé", "amountKobo": 500_000_00}),
	"CreateProduct":      postToEvent("/products", apiclient.BuildProductInput(nil)),
	"CreateQuestion":     postToEvent("/questions", apiclient.JSON{"prompt": "Your song?"}),
	"CreateRegistryItem": postToEvent("/registry-items", apiclient.JSON{"name": "Plates", "priceKobo": 5_000_00, "quantity": 1}),
	"CreateRound":        postToEvent("/rounds", apiclient.JSON{"title": "Mother of the bride"}),
	"CreateTables":       postToEvent("/tables", apiclient.JSON{"count": 2, "capacity": 10}),
	"CreateTicketTier":   postToEvent("/ticket-tiers", apiclient.JSON{"name": "Regular", "priceKobo": 5_000_00, "quantity": 10}),
	"CreateVendor":       postToEvent("/vendors", apiclient.JSON{"name": "DJ Kọ́lá", "category": "Music"}),
	"RecordGift":         postToEvent("/recorded-gifts", apiclient.JSON{"method": "cash", "amountKobo": 20_000_00}),
	"CreateEvent": func(_ *testing.T, _ testserver.EventFixture, host apiclient.Client) apiclient.Response {
		return host.Post("/events", host.BuildEventInput(nil))
	},
	"CreateCheckpoint": func(_ *testing.T, f testserver.EventFixture, host apiclient.Client) apiclient.Response {
		return host.PostCheckpoint(f.Event, nil)
	},
	"CreateSubEvent": func(_ *testing.T, f testserver.EventFixture, host apiclient.Client) apiclient.Response {
		return host.PostSubEvent(f.Event, nil)
	},
	"ImportGuests": func(_ *testing.T, f testserver.EventFixture, host apiclient.Client) apiclient.Response {
		return host.PostFile(f.BuildPath("/guests/import"), "guests.csv", []byte("Name\nAdé\n"))
	},
	"UploadImage": func(t *testing.T, _ testserver.EventFixture, host apiclient.Client) apiclient.Response {
		var file bytes.Buffer
		require.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 8, 8))))
		return host.PostFile("/images", "cover.png", file.Bytes())
	},
}

// oncePerUserOperations return the caller's existing record, whatever the key.
var oncePerUserOperations = []string{"RequestAttendance"}

func postToEvent(suffix string, body apiclient.JSON) createFunc {
	return func(_ *testing.T, f testserver.EventFixture, host apiclient.Client) apiclient.Response {
		return host.Post(f.BuildPath(suffix), body)
	}
}

func TestEveryCreatingOperationTakesAnIdempotencyKey(t *testing.T) {
	t.Parallel()

	var optionalKeyIDs []string
	for _, request := range listSampleRequests(t, uuid.New()) {
		if request.Responses.Status(http.StatusCreated) == nil {
			continue
		}
		header := request.Parameters.GetByInAndName("header", "Idempotency-Key")
		if assert.NotNil(t, header, "Idempotency-Key of %s", request.OperationID) && !header.Required {
			optionalKeyIDs = append(optionalKeyIDs, request.OperationID)
		}
	}

	assert.ElementsMatch(t, optionalKeyIDs, slices.Concat(slices.Collect(maps.Keys(createsByOperationID)), oncePerUserOperations))
}

func TestRepeatedCreateReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	for operationID, create := range createsByOperationID {
		first := apiclient.Decode[createResult](create(t, f, host))

		assert.NotZero(t, first, operationID)
		assert.Equal(t, first, apiclient.Decode[createResult](create(t, f, host)), operationID)
	}
}

func TestRepeatedKeyWithAnotherBodyIsAConflict(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())
	host.Post(f.BuildPath("/guests"), apiclient.JSON{"name": "Bísí"}).RequireSuccess()

	appError := host.Post(f.BuildPath("/guests"), apiclient.JSON{"name": "Bísí Adé"}).RequireError(http.StatusConflict)

	assert.Equal(t, "idempotency_conflict", appError.Code)
}

func TestRepeatedCreateDoesNotRestoreARemovedRecord(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	host, createVendor := f.Host.WithHeader("Idempotency-Key", uuid.NewString()), createsByOperationID["CreateVendor"]
	f.Host.Delete(apiclient.BuildVendorPath(apiclient.Decode[api.Vendor](createVendor(t, f, host)), "")).RequireSuccess()

	appError := createVendor(t, f, host).RequireError(http.StatusConflict)

	assert.Equal(t, "already_removed", appError.Code)
}
