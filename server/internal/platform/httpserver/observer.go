package httpserver

import (
	"time"

	"github.com/gofiber/fiber/v3"
)

const observerStateKey = "observer"

// Observer receives the measurements of requests. route is a pattern, so it holds no token.
type Observer interface {
	ObserveRequest(method, route string, status int, duration time.Duration)
	ObserveStream(route string) (onClose func())
}

// SetObserver reports the requests and the streams of server to observer.
func SetObserver(server *fiber.App, observer Observer) {
	server.State().Set(observerStateKey, observer)
}

func getObserver(c fiber.Ctx) Observer {
	return fiber.GetStateWithDefault[Observer](c.App().State(), observerStateKey, noopObserver{})
}

type noopObserver struct{}

func (noopObserver) ObserveRequest(string, string, int, time.Duration) {}
func (noopObserver) ObserveStream(string) func()                       { return func() {} }
