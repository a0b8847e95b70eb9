package passimage

import (
	"context"
	"image"
	"image/color"
	"image/draw"
	"strings"
	"unicode/utf8"

	"github.com/skip2/go-qrcode"
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/core/patterns"
)

// The layout, in pixels. WhatsApp and Instagram draw their controls over storyInset at the top and the bottom.
const (
	storyWidth        = 1080
	storyHeight       = 1920
	storyInset        = 190
	storyMargin       = 80
	storyContentWidth = storyWidth - 2*storyMargin
	storyGap          = 40
	storyQRSize       = 300
	storyRadius       = 40
)

const (
	maxStoryBytes       = 400_000
	maxShortTitleLength = 30
)

var (
	accentColor = color.RGBA{0xFF, 0xC2, 0x4B, 0xFF}

	storyTitleStyle  = textStyle{font: displayFont, size: 92, lineHeight: 116, color: color.White}
	storyDateStyle   = textStyle{font: boldFont, size: 36, lineHeight: 52, color: accentColor}
	storyPromptStyle = textStyle{font: displayFont, size: 60, lineHeight: 84, color: primaryColor}
)

// EncodeStory returns a 1080×1920 JPEG with the flyer or pattern of event, its title and date, and link as a QR code and as text.
func EncodeStory(ctx context.Context, db *gorm.DB, event events.Event, link string) ([]byte, error) {
	return media.RunRender(ctx, func() ([]byte, error) {
		if event.CoverImageID == nil {
			return encodeStory(event, nil, link)
		}
		flyer, err := media.DecodeImage(db.WithContext(ctx), *event.CoverImageID)
		if err != nil {
			return nil, err
		}
		return encodeStory(event, flyer, link)
	})
}

func encodeStory(event events.Event, flyer image.Image, link string) ([]byte, error) {
	tile, err := patterns.DecodeTile(event.CoverPattern, event.ThemeColor)
	if err != nil {
		return nil, err
	}
	canvas := image.NewRGBA(image.Rect(0, 0, storyWidth, storyHeight))
	drawStoryBackground(canvas, tile, parseThemeColor(event.ThemeColor))

	// The picture fills from the bottom, so the art takes the height that the title leaves.
	card := image.Rect(storyMargin, storyHeight-storyInset-storyQRSize, storyWidth-storyMargin, storyHeight-storyInset)
	if err := drawLinkCard(canvas, card, link); err != nil {
		return nil, err
	}
	titleTop := drawTitleAndDate(canvas, event, card.Min.Y-storyGap)
	frame := image.Rect(storyMargin, storyInset, storyWidth-storyMargin, titleTop-storyGap)
	art := buildStoryArt(flyer, tile, frame.Size())
	drawRounded(canvas, centerIn(frame, art.Bounds().Size()), art, storyRadius)
	return media.EncodeJPEG(canvas, maxStoryBytes)
}

// drawStoryBackground fills canvas with the theme's dark background, through which the pattern shows faintly.
func drawStoryBackground(canvas draw.Image, tile image.Image, themeColor color.NRGBA) {
	tileArea(canvas, canvas.Bounds(), tile)
	themeColor.A = 0xE6
	fillArea(canvas, canvas.Bounds(), themeColor)
	fillArea(canvas, canvas.Bounds(), color.NRGBA{A: 0x99})
}

func drawLinkCard(canvas *image.RGBA, card image.Rectangle, link string) error {
	code, err := qrcode.New(link, qrcode.Medium)
	if err != nil {
		return err
	}
	drawRounded(canvas, card, image.White, storyRadius)
	drawRounded(canvas, image.Rect(0, 0, storyQRSize, storyQRSize).Add(card.Min), code.Image(storyQRSize), storyRadius)

	column := canvas.SubImage(image.Rect(card.Min.X+storyQRSize, 0, card.Max.X-gap, storyHeight)).(*image.RGBA)
	prompt := storyPromptStyle.layOutText("Scan to reply", column.Bounds().Dx())
	address := detailsStyle.layOutText(strings.TrimPrefix(link, "https://"), column.Bounds().Dx())
	top := card.Min.Y + (card.Dy()-prompt.getHeight()-address.getHeight())/2
	prompt.drawCentered(column, top)
	address.drawCentered(column, top+prompt.getHeight())
	return nil
}

// drawTitleAndDate draws them above bottom, and returns their top.
func drawTitleAndDate(canvas draw.Image, event events.Event, bottom int) (top int) {
	style := storyTitleStyle
	if utf8.RuneCountInString(event.Title) > maxShortTitleLength {
		style = titleStyle
	}
	title := style.layOutText(event.Title, storyContentWidth)
	date := storyDateStyle.layOutText(event.GetDates().FormatLong(), storyContentWidth)
	top = bottom - title.getHeight() - date.getHeight()
	title.drawCentered(canvas, top)
	date.drawCentered(canvas, top+title.getHeight())
	return top
}

// buildStoryArt returns the whole flyer within frame, or the pattern across it when flyer is nil.
func buildStoryArt(flyer, tile image.Image, frame image.Point) image.Image {
	if flyer != nil {
		return media.ScaleToFit(flyer, frame)
	}
	panel := image.NewRGBA(image.Rectangle{Max: frame})
	tileArea(panel, panel.Bounds(), tile)
	return panel
}
