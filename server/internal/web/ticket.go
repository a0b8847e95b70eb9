package web

import "github.com/gofiber/fiber/v3"

func (p *Pages) registerTicketRoutes(_ fiber.Router) {}
