package web

import "github.com/gofiber/fiber/v3"

func (p *Pages) registerRegistryRoutes(_ fiber.Router) {}
