package eventpages

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/platform/memory"
)

// printPageBytes is the memory in which 1,000 access cards, or a long guest list, are rendered.
const printPageBytes = 48 << 20

// reservePrintMemory is the handler before a page whose size follows the guest list.
func reservePrintMemory(c fiber.Ctx) error {
	release, err := memory.Reserve(c.Context(), printPageBytes)
	if err != nil {
		return err
	}
	defer release()
	return c.Next()
}
