package media

import (
	"bytes"
	"context"
	"image"
	"image/draw"
	"image/jpeg"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"
)

const (
	// maxConcurrentRenders bounds memory: a render holds up to about 40 MB of pixels.
	maxConcurrentRenders = 3
	jpegQualityStep      = 5
)

var renderSlots = semaphore.NewWeighted(maxConcurrentRenders)

// RunRender calls render once fewer than maxConcurrentRenders are running in the process.
func RunRender(ctx context.Context, render func() ([]byte, error)) ([]byte, error) {
	if err := renderSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer renderSlots.Release(1)
	return render()
}

// EncodeJPEG encodes picture at the highest quality that fits maxBytes, or else at the lowest.
func EncodeJPEG(picture image.Image, maxBytes int) ([]byte, error) {
	// The encoder has a fast path for RGBA, and none for the NRGBA that imaging returns.
	pixels := image.NewRGBA(picture.Bounds())
	draw.Draw(pixels, pixels.Bounds(), picture, pixels.Bounds().Min, draw.Src)

	var encoded bytes.Buffer
	for quality := jpegQuality; quality > 0; quality -= jpegQualityStep {
		encoded.Reset()
		if err := jpeg.Encode(&encoded, pixels, &jpeg.Options{Quality: quality}); err != nil {
			return nil, err
		}
		if encoded.Len() <= maxBytes {
			break
		}
	}
	return encoded.Bytes(), nil
}

// FitDimensions returns the largest dimensions within frame that have the proportions of source.
func FitDimensions(source, frame image.Point) image.Point {
	if source.X*frame.Y > frame.X*source.Y {
		return image.Pt(frame.X, max(source.Y*frame.X/source.X, 1))
	}
	return image.Pt(max(source.X*frame.Y/source.Y, 1), frame.Y)
}

// ScaleToFit enlarges or reduces photo to FitDimensions.
func ScaleToFit(photo image.Image, frame image.Point) image.Image {
	fitted := FitDimensions(photo.Bounds().Size(), frame)
	return imaging.Resize(photo, fitted.X, fitted.Y, imaging.CatmullRom)
}

func reduceToFit(photo image.Image, frame image.Point) image.Image {
	return imaging.Fit(photo, frame.X, frame.Y, imaging.CatmullRom)
}

// cropToFill crops before it scales. imaging.Fill scales a thin image first, which can take hundreds of megabytes.
func cropToFill(photo image.Image, frame image.Point) image.Image {
	crop := FitDimensions(frame, photo.Bounds().Size())
	return imaging.Resize(imaging.CropCenter(photo, crop.X, crop.Y), frame.X, frame.Y, imaging.CatmullRom)
}

// centerOnBackdrop returns the whole photo on a blurred, darker copy that fills frame.
func centerOnBackdrop(photo image.Image, frame image.Point) image.Image {
	const reduction, blurSigma, brightnessPercentage = 20, 3, -20
	blurred := imaging.AdjustBrightness(imaging.Blur(cropToFill(photo, frame.Div(reduction)), blurSigma), brightnessPercentage)
	return imaging.PasteCenter(imaging.Resize(blurred, frame.X, frame.Y, imaging.Linear), ScaleToFit(photo, frame))
}
