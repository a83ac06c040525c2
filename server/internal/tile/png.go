package tile

import (
	"bytes"
	"cmp"
	"image"
	"image/color"
	"image/png"
	"maps"
	"slices"
)

const paletteSize = 256

// encodePNG writes pixels with a palette of their commonest colours, which makes the file much smaller.
// The rarer colours, all from anti-aliased edges, become the nearest one in the palette.
func encodePNG(pixels *image.RGBA) ([]byte, error) {
	pixelCounts := map[color.RGBA]int{}
	visitRuns(pixels, func(runColor color.RGBA, _, length int) { pixelCounts[runColor] += length })
	colors := slices.SortedFunc(maps.Keys(pixelCounts), func(a, b color.RGBA) int {
		return cmp.Or(cmp.Compare(pixelCounts[b], pixelCounts[a]), cmp.Compare(a.R, b.R), cmp.Compare(a.G, b.G), cmp.Compare(a.B, b.B))
	})

	paletted := image.NewPaletted(pixels.Rect, nil)
	indexes := make(map[color.RGBA]uint8, len(colors))
	for rank, pixelColor := range colors {
		if rank < paletteSize {
			paletted.Palette = append(paletted.Palette, pixelColor)
		}
		indexes[pixelColor] = uint8(paletted.Palette.Index(pixelColor))
	}
	visitRuns(pixels, func(runColor color.RGBA, start, length int) {
		paletteIndex := indexes[runColor]
		for offset := range length {
			paletted.Pix[start+offset] = paletteIndex
		}
	})

	var content bytes.Buffer
	err := png.Encode(&content, paletted)
	return content.Bytes(), err
}

// visitRuns calls visit for each run of equal pixels. start counts pixels from the top left corner.
func visitRuns(pixels *image.RGBA, visit func(runColor color.RGBA, start, length int)) {
	getPixel := func(index int) [4]uint8 { return [4]uint8(pixels.Pix[4*index:]) }
	pixelCount := len(pixels.Pix) / 4
	for start, end := 0, 0; start < pixelCount; start = end {
		pixel := getPixel(start)
		for end < pixelCount && getPixel(end) == pixel {
			end++
		}
		visit(color.RGBA{R: pixel[0], G: pixel[1], B: pixel[2], A: pixel[3]}, start, end-start)
	}
}
