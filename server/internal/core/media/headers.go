package media

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"iter"

	"github.com/disintegration/imaging"
)

// JPEG markers, from table B.1 of ITU T.81.
const (
	markerPrefix           = 0xFF
	markerBaselineFrame    = 0xC0
	markerProgressiveFrame = 0xC2
	markerFirstRestart     = 0xD0
	markerStartOfScan      = 0xDA
	markerEXIF             = 0xE1
)

const bytesPerPixel = 4

// transformsByOrientation makes a photo upright, by the value of its EXIF orientation tag.
var transformsByOrientation = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
	5: imaging.Transpose, 6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

// estimateDecodeBytes returns the memory that the decoder allocates for content, whose header is valid.
func estimateDecodeBytes(content []byte, format string, header image.Config) int64 {
	pixelCount := int64(header.Width) * int64(header.Height)
	switch format {
	case "jpeg":
		byteCount := estimateJPEGBytes(content, pixelCount)
		if isConverted := header.ColorModel == color.RGBAModel || header.ColorModel == color.CMYKModel; isConverted {
			byteCount += bytesPerPixel * pixelCount
		}
		return byteCount
	case "png":
		return estimatePNGBytes(content, pixelCount)
	default:
		return bytesPerPixel * pixelCount
	}
}

func estimatePNGBytes(content []byte, pixelCount int64) int64 {
	const bitDepthOffset, interlaceOffset = 24, 28
	byteCount := bytesPerPixel * pixelCount
	if content[bitDepthOffset] == 16 {
		byteCount *= 2
	}
	if content[interlaceOffset] != 0 { // Each pass is decoded into an image of its own.
		byteCount *= 2
	}
	return byteCount
}

func estimateJPEGBytes(content []byte, pixelCount int64) int64 {
	// A progressive decode keeps a 4-byte coefficient beside each sample.
	const progressiveBytesPerSample, maxSamplesPerPixel = 5, 4
	for marker, payload := range iterateSegments(content) {
		switch {
		case marker == markerProgressiveFrame:
			return progressiveBytesPerSample * countSamples(payload, pixelCount)
		case marker < markerProgressiveFrame:
			return countSamples(payload, pixelCount)
		}
	}
	return progressiveBytesPerSample * maxSamplesPerPixel * pixelCount
}

// countSamples applies the chroma subsampling of frameHeader to pixelCount.
func countSamples(frameHeader []byte, pixelCount int64) int64 {
	const firstFactorsOffset, componentLength = 7, 3
	totalBlockCount, maxBlockCount := int64(0), int64(1)
	for offset := firstFactorsOffset; offset < len(frameHeader); offset += componentLength {
		blockCount := int64(frameHeader[offset]>>4) * int64(frameHeader[offset]&0x0F)
		totalBlockCount, maxBlockCount = totalBlockCount+blockCount, max(maxBlockCount, blockCount)
	}
	return pixelCount * totalBlockCount / maxBlockCount
}

// readOrientation returns the EXIF orientation of a JPEG, or 0 when content has none.
func readOrientation(content []byte) uint16 {
	for marker, payload := range iterateSegments(content) {
		if tiff, isEXIF := bytes.CutPrefix(payload, []byte("Exif\x00\x00")); isEXIF && marker == markerEXIF {
			return findOrientationTag(tiff)
		}
	}
	return 0
}

func findOrientationTag(tiff []byte) uint16 {
	const headerLength, countLength, entryLength, valueOffset, orientationTag = 8, 2, 12, 8, 0x0112
	if len(tiff) < headerLength {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		order = binary.LittleEndian
	}
	directory := tiff[min(int(order.Uint32(tiff[4:])), len(tiff)):]
	if len(directory) < countLength {
		return 0
	}
	entries := directory[countLength:]
	for index := range min(int(order.Uint16(directory)), len(entries)/entryLength) {
		if entry := entries[index*entryLength:]; order.Uint16(entry) == orientationTag {
			return order.Uint16(entry[valueOffset:])
		}
	}
	return 0
}

// iterateSegments yields the marker and payload of each JPEG segment, until the pixel data or a malformed segment.
func iterateSegments(content []byte) iter.Seq2[byte, []byte] {
	const markerLength, headerLength = 2, 4
	return func(yield func(byte, []byte) bool) {
		remaining, isJPEG := bytes.CutPrefix(content, []byte("\xff\xd8"))
		for isJPEG && len(remaining) >= headerLength && remaining[0] == markerPrefix {
			marker, end := remaining[1], markerLength+int(binary.BigEndian.Uint16(remaining[markerLength:]))
			if marker == markerPrefix { // A fill byte.
				remaining = remaining[1:]
				continue
			}
			isHeader := marker >= markerBaselineFrame && (marker < markerFirstRestart || marker > markerStartOfScan)
			if !isHeader || end < headerLength || end > len(remaining) || !yield(marker, remaining[headerLength:end]) {
				return
			}
			remaining = remaining[end:]
		}
	}
}
