package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestCodeLimitsHoldAcrossInstancesWithoutRedis(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t, map[string]string{"REDIS_URL": "redis://" + testserver.ReserveAddress(t)})
	instances := []apiclient.Client{deployment.Public, apiclient.New(t, deployment.StartProcess(testserver.ReserveAddress(t)).URL, &http.Transport{})}

	actual := apiclient.CountConcurrentStatuses(8, func(index int) apiclient.Response {
		return instances[index%2].WithAddress(apiclient.BuildAddress(index/4)).Post("/auth/code", apiclient.JSON{"phone": "+2348031234567"})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusTooManyRequests: 6}, actual, "one code for each of two addresses")
}
