package site

import (
	"crypto/sha256"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"io/fs"
	"path"
	"strings"
	"sync"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/core/patterns"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
)

//go:embed templates styles icons static
var sharedFiles embed.FS

var sharedArea = NewArea(sharedFiles)

// Area holds the embedded files of one package of pages: templates/, templates/partials/, styles/
// and static/. Its templates can also use the partials, styles and assets of this package.
type Area struct {
	files     embed.FS
	templates map[string]*template.Template
	// assetURLs caches buildAssetURL by file name.
	assetURLs sync.Map
}

// NewArea parses the templates in files. It panics on a syntax error.
func NewArea(files embed.FS) *Area {
	area := &Area{files: files, templates: map[string]*template.Template{}}
	layout := template.Must(template.New("layout.html").Funcs(template.FuncMap{
		"buildAssetURL":       area.buildAssetURL,
		"inlineStyle":         area.inlineStyle,
		"inlineIcon":          inlineIcon,
		"renderQRCode":        RenderQRCode,
		"formatNaira":         money.FormatNaira,
		"formatAccountNumber": money.FormatAccountNumber,
		"formatCount":         text.FormatCount[int],
		"formatDate":          clock.FormatDate,
		"formatTime":          clock.FormatTime,
		"formatDateTime":      clock.FormatDateTime,
		"formatDateWithYear":  clock.FormatDateWithYear,
		"formatShortDate":     clock.FormatShortDate,
	}).ParseFS(sharedFiles, "templates/partials/*.html"))

	// Glob fails only on a malformed pattern.
	partialPaths, _ := fs.Glob(files, "templates/partials/*.html")
	pagePaths, _ := fs.Glob(files, "templates/*.html")
	for _, partialPath := range partialPaths {
		template.Must(layout.ParseFS(files, partialPath))
	}
	for _, pagePath := range pagePaths {
		name := strings.TrimSuffix(path.Base(pagePath), ".html")
		area.templates[name] = template.Must(template.Must(layout.Clone()).ParseFS(files, pagePath))
	}
	return area
}

// RegisterSharedAssets serves the assets that every area can use.
func RegisterSharedAssets(router fiber.Router) {
	serveStaticFiles(router, sharedFiles)
	serveStaticFiles(router, patterns.Files)
}

// RegisterAssets serves the area's static/ directory. A request for another file passes to the next area.
func (a *Area) RegisterAssets(router fiber.Router) {
	serveStaticFiles(router, a.files)
}

func serveStaticFiles(router fiber.Router, files embed.FS) {
	router.Get("/static/*", func(c fiber.Ctx) error {
		name := c.Params("*")
		content, err := files.ReadFile("static/" + name)
		if err != nil {
			return c.Next()
		}
		c.Set(fiber.HeaderCacheControl, "public, max-age=2592000")
		return c.Type(path.Ext(name)).Send(content)
	})
}

// readFile returns the area's file at filePath, or else the shared one.
func (a *Area) readFile(filePath string) ([]byte, error) {
	content, err := a.files.ReadFile(filePath)
	if errors.Is(err, fs.ErrNotExist) {
		return sharedFiles.ReadFile(filePath)
	}
	return content, err
}

// buildAssetURL returns the URL of static/<name>, with a content hash so a release replaces cached copies.
func (a *Area) buildAssetURL(name string) (string, error) {
	if url, isCached := a.assetURLs.Load(name); isCached {
		return url.(string), nil
	}
	content, err := a.readFile("static/" + name)
	if err != nil {
		return "", err
	}
	url := fmt.Sprintf("/static/%s?v=%.4x", name, sha256.Sum256(content))
	a.assetURLs.Store(name, url)
	return url, nil
}

// inlineStyle returns styles/<name>.css. Styles are inlined so a page renders after one round trip.
func (a *Area) inlineStyle(name string) (template.CSS, error) {
	content, err := a.readFile("styles/" + name + ".css")
	return template.CSS(content), err //nolint:gosec // The content is an embedded file.
}

// inlineIcon returns icons/<name>.svg.
func inlineIcon(name string) (template.HTML, error) {
	content, err := sharedFiles.ReadFile("icons/" + name + ".svg")
	return template.HTML(content), err //nolint:gosec // The content is an embedded file.
}
