package httpserver

import (
	"io"

	"github.com/gofiber/fiber/v3"
)

// SendCSV streams body as a download named fileName.
func SendCSV(c fiber.Ctx, fileName string, body io.Reader) error {
	c.Attachment(fileName)
	c.Set(fiber.HeaderContentType, "text/csv; charset=utf-8")
	return c.SendStream(body)
}
