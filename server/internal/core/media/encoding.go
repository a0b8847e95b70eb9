package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/memory"
)

const (
	maxPixelCount = 50_000_000
	// maxDecodeBytes allows fewer pixels in the encodings that take more memory, such as progressive JPEG.
	maxDecodeBytes = rgbaBytesPerPixel * maxPixelCount
	maxStoredSide  = 1600
	jpegQuality    = 80
)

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
	cost := estimateDecodeCost(upload, format, header)
	decodeBytes := int64(cost.bytesPerPixel * float64(pixelCount))
	if decodeBytes > maxDecodeBytes {
		return Image{}, apperror.TooLarge(fmt.Sprintf("This photo is %s, so its limit is %d megapixels. Save it at a smaller size, or as a standard JPEG.",
			cost.encodingName, int(maxDecodeBytes/cost.bytesPerPixel/1e6)))
	}
	release, err := memory.Reserve(ctx, decodeBytes+estimateScalingBytes(header))
	if err != nil {
		return Image{}, err
	}
	defer release()
	return convertToStoredImage(upload)
}

// estimateScalingBytes covers the first pass of the resize, and the copies of its result.
func estimateScalingBytes(header image.Config) int64 {
	const copyCount = 4
	longSide, shortSide := min(max(header.Width, header.Height), maxStoredSide), min(header.Width, header.Height)
	return rgbaBytesPerPixel * int64(longSide) * int64(shortSide+copyCount*min(shortSide, maxStoredSide))
}

func convertToStoredImage(upload []byte) (Image, error) {
	decoded, err := imaging.Decode(bytes.NewReader(upload))
	if err != nil {
		return Image{}, errUnreadableImage
	}
	scaled := imaging.Fit(decoded, maxStoredSide, maxStoredSide, imaging.Linear)
	// imaging.AutoOrientation would rotate before scaling, into a copy of up to 200 MB.
	if makeUpright, isTransformed := transformsByOrientation[readOrientation(upload)]; isTransformed {
		scaled = makeUpright(scaled)
	}
	// JPEG has no alpha channel, so transparent pixels would otherwise turn black.
	background := imaging.New(scaled.Bounds().Dx(), scaled.Bounds().Dy(), color.White)
	var encoded bytes.Buffer
	err = imaging.Encode(&encoded, imaging.OverlayCenter(background, scaled, 1), imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return Image{JPEG: encoded.Bytes(), Width: scaled.Bounds().Dx(), Height: scaled.Bounds().Dy()}, err
}
