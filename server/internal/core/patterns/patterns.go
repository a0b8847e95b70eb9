// Package patterns embeds the cloth patterns that dev/render-artwork.sh renders in each theme colour.
package patterns

import (
	"bytes"
	"embed"
	"fmt"
	"image"
	"image/png"

	"ariya/internal/api"
)

// Files holds the tiles and the link previews. The guest pages serve each at its path.
//
//go:embed static
var Files embed.FS

// BuildTilePath returns the path in Files of a seamless square tile.
func BuildTilePath(pattern api.CoverPattern, color api.ThemeColor) string {
	return fmt.Sprintf("static/patterns/%s-%s.png", pattern, color[1:])
}

// BuildPreviewPath returns the path in Files of a 1200×630 link preview.
func BuildPreviewPath(pattern api.CoverPattern, color api.ThemeColor) string {
	return fmt.Sprintf("static/previews/%s-%s.png", pattern, color[1:])
}

// DecodeTile returns the image at BuildTilePath.
func DecodeTile(pattern api.CoverPattern, color api.ThemeColor) (image.Image, error) {
	content, err := Files.ReadFile(BuildTilePath(pattern, color))
	if err != nil {
		return nil, err
	}
	return png.Decode(bytes.NewReader(content))
}
