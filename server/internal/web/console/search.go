package console

import (
	"github.com/gofiber/fiber/v3"

	"ariya/internal/management/operator"
	"ariya/internal/web/site"
)

type searchPage struct {
	frame
	operator.SearchResults
	IsTruncated bool
}

// showSearch is also the first page, which has no query.
func (p Pages) showSearch(c fiber.Ctx) (err error) {
	var page searchPage
	if page.frame, err = p.loadFrame(c, operator.ConsolePath); err != nil {
		return err
	}
	if page.SearchResults, err = p.Operator.Search(c.Context(), page.Query); err != nil {
		return err
	}
	page.IsTruncated = max(len(page.Events), len(page.Payments)) == operator.MaxSearchResults
	return p.Site.RenderPage(c, area, "search", site.View{Title: "Operator console", Data: page})
}
