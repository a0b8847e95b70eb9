package app_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestConcurrentEditsOfDifferentFieldsAreAllKept(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	staffID := f.Host.AssignStaff(f.Event, f.CreateAccount(), api.StaffRoleChecker).ID
	guestID := f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí"}).ID
	tierID, vendorID := f.Host.CreateTicketTier(f.Event, nil).ID, f.Host.CreateVendor(f.Event, nil).ID
	fundID, itemID := f.Host.CreateFund(f.Event, nil).ID, f.Host.CreateRegistryItem(f.Event, nil).ID
	changesBySuffix := map[string]apiclient.JSON{
		"":                                   {"venue": "Eko Hotel", "description": "Wear gold"},
		"/spray-config":                      {"hideAmounts": true, "hideLeaderboard": true},
		"/staff/" + staffID.String():         {"role": "co_host", "responsibility": "Main gate"},
		"/guests/" + guestID.String():        {"tableLabel": "7", "groupName": "Family"},
		"/ticket-tiers/" + tierID.String():   {"name": "Gold", "description": "Front row"},
		"/vendors/" + vendorID.String():      {"name": "DJ K", "assignment": "After-party"},
		"/funds/" + fundID.String():          {"title": "Honeymoon", "description": "Zanzibar"},
		"/registry-items/" + itemID.String(): {"name": "Kettle", "quantity": 9.0},
	}

	for suffix, changes := range changesBySuffix {
		path, fields := f.BuildPath(suffix), slices.Collect(maps.Keys(changes))
		statusCounts := apiclient.CountConcurrentStatuses(len(fields), func(index int) apiclient.Response {
			return f.Host.Patch(path, apiclient.JSON{fields[index]: changes[fields[index]]})
		})

		assert.Equal(t, map[int]int{http.StatusOK: len(fields)}, statusCounts, path)
		assert.Subset(t, apiclient.Decode[apiclient.JSON](f.Host.Patch(path, apiclient.JSON{})), changes, path)
	}
}
