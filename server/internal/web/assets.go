package web

import (
	"crypto/sha256"
	"fmt"
	"html/template"
	"path"
	"sync"

	"github.com/gofiber/fiber/v3"
)

// assetURLs caches buildAssetURL by file name.
var assetURLs sync.Map

func registerAssetRoutes(router fiber.Router) {
	router.Get("/static/*", func(c fiber.Ctx) error {
		name := c.Params("*")
		content, err := files.ReadFile("static/" + name)
		if err != nil {
			return fiber.ErrNotFound
		}
		c.Set(fiber.HeaderCacheControl, "public, max-age=2592000")
		return c.Type(path.Ext(name)).Send(content)
	})
}

// buildAssetURL returns the URL of static/<name>, with a content hash so a release replaces cached copies.
func buildAssetURL(name string) (string, error) {
	if url, isCached := assetURLs.Load(name); isCached {
		return url.(string), nil
	}
	content, err := files.ReadFile("static/" + name)
	if err != nil {
		return "", err
	}
	url := fmt.Sprintf("/static/%s?v=%.4x", name, sha256.Sum256(content))
	assetURLs.Store(name, url)
	return url, nil
}

// inlineStyle returns styles/<name>.css. Styles are inlined so a page renders after one round trip.
func inlineStyle(name string) (template.CSS, error) {
	content, err := files.ReadFile("styles/" + name + ".css")
	return template.CSS(content), err //nolint:gosec // The content is an embedded file.
}

// inlineIcon returns icons/<name>.svg.
func inlineIcon(name string) (template.HTML, error) {
	content, err := files.ReadFile("icons/" + name + ".svg")
	return template.HTML(content), err //nolint:gosec // The content is an embedded file.
}
