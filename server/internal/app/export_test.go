package app

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/config"
)

// ListPageRoutes returns the routes that registerPages adds.
func ListPageRoutes() []fiber.Route {
	router := fiber.New()
	registerPages(router, config.Config{}, &resources{}, &services{})
	return router.GetRoutes(true)
}
