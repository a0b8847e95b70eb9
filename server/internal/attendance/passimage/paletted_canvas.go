package passimage

import (
	"image"
	"image/color"
)

// shadeCount is the number of colours from a text's background to the text's own.
const shadeCount = 16

// palettedCanvas draws with palette indexes, because a paletted PNG encodes many times faster than an RGBA one.
// image/draw would search the palette for each pixel.
type palettedCanvas struct{ *image.Paletted }

func newPalettedCanvas(bounds image.Rectangle, background color.Color) palettedCanvas {
	return palettedCanvas{image.NewPaletted(bounds, color.Palette{background})}
}

func (c palettedCanvas) addColors(colors ...color.Color) (firstIndex uint8) {
	firstIndex = uint8(len(c.Palette)) //nolint:gosec // png.Encode refuses a palette of more than 256 colours.
	c.Palette = append(c.Palette, colors...)
	return firstIndex
}

func (c palettedCanvas) fillArea(area image.Rectangle, colorIndex uint8) {
	for y := area.Min.Y; y < area.Max.Y; y++ {
		for x := area.Min.X; x < area.Max.X; x++ {
			c.SetColorIndex(x, y, colorIndex)
		}
	}
}

// drawPattern repeats the middle rowCount rows of tile across the top. One tile is centred.
func (c palettedCanvas) drawPattern(tile *image.Paletted, rowCount int) {
	firstIndex, side := c.addColors(tile.Palette...), tile.Rect.Dx()
	offset := image.Pt(side-(c.Rect.Dx()-side)/2, (side-rowCount)/2)
	for y := range rowCount {
		for x := range c.Rect.Dx() {
			c.SetColorIndex(x, y, firstIndex+tile.ColorIndexAt((x+offset.X)%side, y+offset.Y))
		}
	}
}

func (c palettedCanvas) drawQRCode(modules [][]bool, area image.Rectangle) {
	blackIndex := c.addColors(color.Black)
	getCorner := func(column, row int) image.Point {
		return area.Min.Add(image.Pt(column, row).Mul(area.Dx()).Div(len(modules)))
	}
	for row := range modules {
		for column, isBlack := range modules[row] {
			if isBlack {
				c.fillArea(image.Rectangle{Min: getCorner(column, row), Max: getCorner(column+1, row+1)}, blackIndex)
			}
		}
	}
}

// drawParagraph centres text below top, where the canvas must have one colour.
func (c palettedCanvas) drawParagraph(text paragraph, top int) {
	firstIndex := c.addColors(listShades(c.At(0, top), text.style.color)...)
	mask := text.rasterizeCentered(c.Rect, top)
	for y := mask.Rect.Min.Y; y < mask.Rect.Max.Y; y++ {
		for x, alpha := range mask.Pix[mask.PixOffset(0, y):][:mask.Stride] {
			if shade := alpha / (256 / shadeCount); shade > 0 {
				c.SetColorIndex(x, y, firstIndex+shade)
			}
		}
	}
}

func listShades(background, foreground color.Color) []color.Color {
	const lastIndex = shadeCount - 1
	from, to := color.RGBAModel.Convert(background).(color.RGBA), color.RGBAModel.Convert(foreground).(color.RGBA)
	shades := make([]color.Color, shadeCount)
	for index := range shades {
		mixChannel := func(start, end uint8) uint8 {
			return uint8((int(start)*(lastIndex-index) + int(end)*index) / lastIndex) //nolint:gosec // The result is between start and end.
		}
		shades[index] = color.RGBA{mixChannel(from.R, to.R), mixChannel(from.G, to.G), mixChannel(from.B, to.B), 0xFF}
	}
	return shades
}
