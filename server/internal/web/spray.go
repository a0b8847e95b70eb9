package web

import "github.com/gofiber/fiber/v3"

func (p *Pages) registerSprayRoutes(_ fiber.Router) {}
