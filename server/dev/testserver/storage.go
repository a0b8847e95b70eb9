package testserver

import (
	"context"
	"crypto/rand"
	"strings"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/localservices"
)

var findAddresses = sync.OnceValues(func() (localservices.Addresses, error) {
	return localservices.FindAddresses(context.Background())
})

// createRedisNamespace returns a unique namespace whose keys are deleted when the test ends.
func createRedisNamespace(tb testing.TB, addresses localservices.Addresses) string {
	tb.Helper()
	namespace := "ariya-test-" + rand.Text()
	options, err := redis.ParseURL(addresses.RedisURL)
	require.NoError(tb, err)
	tb.Cleanup(func() {
		ctx, client := context.Background(), redis.NewClient(options)
		defer client.Close()
		for _, key := range client.Keys(ctx, "*"+namespace+"*").Val() {
			assert.NoError(tb, client.Del(ctx, key).Err())
		}
		for _, queue := range client.SMembers(ctx, "asynq:queues").Val() {
			if strings.HasPrefix(queue, namespace) {
				assert.NoError(tb, client.SRem(ctx, "asynq:queues", queue).Err())
			}
		}
	})
	return namespace
}
