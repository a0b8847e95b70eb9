package media

import (
	"encoding/binary"
	"image"
	"image/color"
)

// JPEG markers, from table B.1 of ITU T.81.
const (
	markerBaselineFrame    = 0xFFC0
	markerProgressiveFrame = 0xFFC2
	markerFirstRestart     = 0xFFD0
	markerStartOfScan      = 0xFFDA
	markerFill             = 0xFFFF
)

const rgbaBytesPerPixel = 4

// decodeCost is the memory that a decoder allocates. image.DecodeConfig reports neither
// progression, subsampling nor interlacing, which change it up to tenfold.
type decodeCost struct {
	// encodingName completes "This photo is".
	encodingName  string
	bytesPerPixel float64
}

// estimateDecodeCost takes the format and the header that image.DecodeConfig returned for content.
func estimateDecodeCost(content []byte, format string, header image.Config) decodeCost {
	switch format {
	case "jpeg":
		return estimateJPEGCost(content, header.ColorModel)
	case "png":
		return estimatePNGCost(content)
	default:
		return decodeCost{"a WebP image", rgbaBytesPerPixel}
	}
}

func estimatePNGCost(content []byte) decodeCost {
	const bitDepthOffset, interlaceOffset = 24, 28
	cost := decodeCost{"a PNG", rgbaBytesPerPixel}
	if content[bitDepthOffset] == 16 {
		cost = decodeCost{"a 16-bit PNG", 2 * cost.bytesPerPixel}
	}
	if content[interlaceOffset] != 0 { // Each pass is decoded into an image of its own.
		cost = decodeCost{"an interlaced PNG", 2 * cost.bytesPerPixel}
	}
	return cost
}

func estimateJPEGCost(content []byte, model color.Model) decodeCost {
	// A progressive decode keeps a 4-byte coefficient beside each sample.
	const progressiveBytesPerSample, maxSamplesPerPixel = 5, 4
	marker, frameHeader, isFound := findFrameHeader(content)
	var cost decodeCost
	switch {
	case !isFound:
		cost = decodeCost{"an unusual kind of JPEG", progressiveBytesPerSample * maxSamplesPerPixel}
	case marker == markerProgressiveFrame:
		cost = decodeCost{"a progressive JPEG", progressiveBytesPerSample * countSamplesPerPixel(frameHeader)}
	default: // Only a conversion from CMYK or RGB takes it past the limit.
		cost = decodeCost{"a JPEG made for print", countSamplesPerPixel(frameHeader)}
	}
	if isConverted := model == color.RGBAModel || model == color.CMYKModel; isConverted {
		cost.bytesPerPixel += rgbaBytesPerPixel
	}
	return cost
}

func countSamplesPerPixel(frameHeader []byte) float64 {
	const firstFactorsOffset, componentLength = 7, 3
	totalBlockCount, maxBlockCount := 0.0, 1.0
	for offset := firstFactorsOffset; offset < len(frameHeader); offset += componentLength {
		blockCount := float64(frameHeader[offset]>>4) * float64(frameHeader[offset]&0x0F)
		totalBlockCount, maxBlockCount = totalBlockCount+blockCount, max(maxBlockCount, blockCount)
	}
	return totalBlockCount / maxBlockCount
}

// findFrameHeader finds nothing after a malformed segment, which the decoder would skip.
func findFrameHeader(content []byte) (marker uint16, frameHeader []byte, isFound bool) {
	const markerLength, prefixLength = 2, 4
	for remaining := content[markerLength:]; len(remaining) >= prefixLength; {
		marker, end := binary.BigEndian.Uint16(remaining), markerLength+int(binary.BigEndian.Uint16(remaining[markerLength:]))
		hasLength := marker >= markerBaselineFrame && (marker < markerFirstRestart || marker > markerStartOfScan)
		switch {
		case marker == markerFill:
			remaining = remaining[1:]
		case !hasLength, end < prefixLength, end > len(remaining):
			return 0, nil, false
		case marker <= markerProgressiveFrame:
			return marker, remaining[prefixLength:end], true
		default:
			remaining = remaining[end:]
		}
	}
	return 0, nil, false
}
