package registrypages

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/api"
	"ariya/internal/web/site"
)

// registryPage is the data of templates/registry.html.
type registryPage struct {
	api.Registry
	CanSpray bool
	theme    site.Theme
}

func (p Pages) showRegistry(c fiber.Ctx) error {
	page, err := p.loadRegistryPage(c)
	if err != nil {
		return err
	}
	return p.Site.RenderPage(c, area, "registry", page.buildView(page))
}

func (p Pages) loadRegistryPage(c fiber.Ctx) (registryPage, error) {
	registry, event, err := p.Registry.GetPublicRegistry(c.Context(), c.Params("slug"))
	if err != nil {
		return registryPage{}, err
	}
	return registryPage{Registry: registry, CanSpray: *registry.HasSpray, theme: site.NewTheme(event)}, nil
}

func (r registryPage) buildView(data any) site.View {
	return site.View{Title: "Gifts for " + r.Title, Theme: r.theme, PreviewDescription: "Contribute or buy a gift. No app needed.", Data: data}
}
