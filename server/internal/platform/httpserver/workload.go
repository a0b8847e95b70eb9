package httpserver

import (
	"strings"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/database"
)

// assignWorkload tells the database pool what kind of request asks for a connection.
func assignWorkload(c fiber.Ctx) error {
	c.SetContext(database.WithWorkload(c.Context(), getWorkload(c)))
	return c.Next()
}

func getWorkload(c fiber.Ctx) database.Workload {
	switch path := c.Path(); {
	case path == "/checkins/sync":
		return database.WorkloadScan
	case strings.HasPrefix(path, "/webhooks/"):
		return database.WorkloadWebhook
	default:
		return database.WorkloadRequest
	}
}
