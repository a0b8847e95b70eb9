package shop_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const postponement = 14 * 24 * time.Hour

func postponeEvent(f testserver.ShopFixture) {
	f.UpdateEvent(apiclient.JSON{"startAt": f.Event.StartAt.Add(postponement), "endAt": f.Event.EndAt.Add(postponement)})
}

func getShopDeadline(f testserver.ShopFixture) time.Time {
	return *apiclient.Decode[api.ShopSettings](f.Host.Get(f.BuildPath("/shop"))).OrderDeadline
}

func TestPostponementMovesTheDeadlinesOfTheShopAndItsProducts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	shopDeadline, productDeadline := f.Clock.Now().Add(time.Hour), f.Clock.Now().Add(time.Minute)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"orderDeadline": shopDeadline})
	f.Host.Patch(apiclient.BuildProductPath(f.Product), apiclient.JSON{"orderDeadline": productDeadline}).RequireSuccess()

	postponeEvent(f)

	assert.WithinDuration(t, shopDeadline.Add(postponement), getShopDeadline(f), time.Second)
	assert.WithinDuration(t, productDeadline.Add(postponement), *f.Host.ListProducts(f.Event)[0].OrderDeadline, time.Second)
}

func TestPostponementKeepsADeadlineThatHasPassed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	expected := f.Clock.Now().Add(-time.Hour)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"orderDeadline": expected})

	postponeEvent(f)

	assert.WithinDuration(t, expected, getShopDeadline(f), time.Second)
}
