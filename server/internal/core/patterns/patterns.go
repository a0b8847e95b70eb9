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

// Files holds the tiles, the pass strips and the link previews. The guest pages serve each at its path.
//
//go:embed static
var Files embed.FS

// BuildTilePath returns the path in Files of a seamless square tile.
func BuildTilePath(pattern api.CoverPattern, color api.ThemeColor) string {
	return fmt.Sprintf("static/patterns/%s-%s.png", pattern, color[1:])
}

// BuildPassStripPath returns the path in Files of the part of a tile that a pass shows, at a quarter of its bytes.
func BuildPassStripPath(pattern api.CoverPattern, color api.ThemeColor) string {
	return fmt.Sprintf("static/pass-strips/%s-%s.png", pattern, color[1:])
}

// BuildPreviewPath returns the path in Files of a 1200×630 link preview.
func BuildPreviewPath(pattern api.CoverPattern, color api.ThemeColor) string {
	return fmt.Sprintf("static/previews/%s-%s.png", pattern, color[1:])
}

// DecodeTile returns the image at BuildTilePath.
func DecodeTile(pattern api.CoverPattern, color api.ThemeColor) (*image.Paletted, error) {
	content, err := Files.ReadFile(BuildTilePath(pattern, color))
	if err != nil {
		return nil, err
	}
	tile, err := png.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	return tile.(*image.Paletted), nil // pngquant writes every tile with a palette.
}
