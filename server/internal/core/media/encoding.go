package media

import (
	"bytes"
	"context"
	"image"
	"image/color"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"ariya/internal/platform/apperror"
)

const (
	maxPixelCount = 50_000_000
	maxStoredSide = 1600
	jpegQuality   = 80
)

// pixelBudget bounds the memory of the concurrent decodes of the process.
var pixelBudget = semaphore.NewWeighted(maxPixelCount)

var (
	acceptedFormats    = map[string]bool{"jpeg": true, "png": true, "webp": true}
	errUnreadableImage = apperror.InvalidField("file", "We couldn’t read this photo. Use a JPEG, PNG or WebP image.")
)

// reencodeImage returns upload as an upright JPEG of bounded size, uncropped and without its metadata.
func reencodeImage(ctx context.Context, upload []byte) (Image, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil {
		return Image{}, errUnreadableImage
	}
	if !acceptedFormats[format] {
		return Image{}, errUnreadableImage
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount > maxPixelCount {
		return Image{}, apperror.TooLarge("This photo is too large. The limit is 50 megapixels.")
	}
	if err := pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return Image{}, err
	}
	defer pixelBudget.Release(pixelCount)

	decoded, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return Image{}, errUnreadableImage
	}
	scaled := imaging.Fit(decoded, maxStoredSide, maxStoredSide, imaging.Linear)
	// JPEG has no alpha channel, so transparent pixels would otherwise turn black.
	background := imaging.New(scaled.Bounds().Dx(), scaled.Bounds().Dy(), color.White)
	var encoded bytes.Buffer
	err = imaging.Encode(&encoded, imaging.OverlayCenter(background, scaled, 1), imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return Image{JPEG: encoded.Bytes(), Width: scaled.Bounds().Dx(), Height: scaled.Bounds().Dy()}, err
}
