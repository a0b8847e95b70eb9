package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func createUsher(f testserver.EventFixture) apiclient.Account {
	return f.Public.ClaimGateCode(f.Host.CreateGateCode(f.Event, nil), "Blessing Udoh")
}

// listAllowedOperationIDs leaves out SignOut, which would end the session.
func listAllowedOperationIDs(t *testing.T, account apiclient.Account, event api.Event) (operationIDs []string) {
	for _, request := range listSampleRequests(t, event.ID) {
		if request.requiresSession() && request.OperationID != "SignOut" && request.send(account.Client).Status != http.StatusForbidden {
			operationIDs = append(operationIDs, request.OperationID)
		}
	}
	return operationIDs
}

func TestEveryAuthenticatedOperationButScanningRefusesAnUsher(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	actual := listAllowedOperationIDs(t, createUsher(f), f.Event)

	assert.ElementsMatch(t, []string{"GetScannerList", "GetScannerOrders", "SyncCheckIns", "ListCheckpoints", "GetHostContact", "StreamChanges"}, actual)
}

func TestEveryAuthenticatedOperationRefusesAnUsherOfAnotherEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	otherEvent := f.Host.CreatePublishedEvent(apiclient.JSON{"visibility": "public"})

	assert.Empty(t, listAllowedOperationIDs(t, createUsher(f), otherEvent))
}

func TestEveryPublicOperationTreatsAnUsherAsSignedOut(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	usher := createUsher(f)

	for _, request := range listSampleRequests(t, f.Event.ID) {
		if !request.requiresSession() {
			expected, actual := request.send(f.Public), request.send(usher.Client)
			assert.Equal(t, []any{expected.Status, string(expected.Body)}, []any{actual.Status, string(actual.Body)}, request.OperationID)
		}
	}
}
