package tile

import "image/color"

// palette holds the colours of one theme. ground equals the app's mapLand, which shows where a tile is missing.
type palette struct {
	ground, countryside, park, building, water color.RGBA
	settlement, grid                           color.NRGBA
	road, roadCasing, railway                  color.RGBA
	dot, townLabel, label, labelHalo           color.RGBA
}

var lightPalette = palette{
	ground: parseRGB(0xEEF2EA), countryside: parseRGB(0xE2EDD9), park: parseRGB(0xD5E8C9),
	building: parseRGB(0xE3E6E0), water: parseRGB(0xB5D3F3),
	settlement: color.NRGBA{R: 0xFF, G: 0xFF, B: 0xFC, A: 0xA0}, grid: color.NRGBA{R: 0x5F, G: 0x66, B: 0x73, A: 0x3C},
	road: parseRGB(0xFFFFFF), roadCasing: parseRGB(0xC8D0CE), railway: parseRGB(0xB9C0C2),
	dot: parseRGB(0xA3ABB0), townLabel: parseRGB(0x374151), label: parseRGB(0x5F6673), labelHalo: parseRGB(0xF8FAF6),
}

var darkPalette = palette{
	ground: parseRGB(0x1A2230), countryside: parseRGB(0x172629), park: parseRGB(0x1B3230),
	building: parseRGB(0x222B3B), water: parseRGB(0x16365C),
	settlement: color.NRGBA{R: 0x7F, G: 0x93, B: 0xB5, A: 0x14}, grid: color.NRGBA{R: 0xA9, G: 0xB1, B: 0xBF, A: 0x30},
	road: parseRGB(0x3A4659), roadCasing: parseRGB(0x161D29), railway: parseRGB(0x333E4F),
	dot: parseRGB(0x5F6B7E), townLabel: parseRGB(0xE5E7EB), label: parseRGB(0xA9B1BF), labelHalo: parseRGB(0x161D29),
}

// lineStyle gives the width of a line layer in pixels: it starts at firstZoom, and grows by a factor for each zoom.
type lineStyle struct {
	firstZoom          int
	firstWidth, growth float64
}

var lineStyles = map[Layer]lineStyle{
	River:     {firstZoom: 5, firstWidth: 1.2, growth: 1.34},
	stream:    {firstZoom: 13, firstWidth: 2, growth: 1.4},
	Railway:   {firstZoom: 9, firstWidth: 1.4, growth: 1.12},
	lane:      {firstZoom: 15, firstWidth: 2.5, growth: 1.6},
	minorRoad: {firstZoom: 13, firstWidth: 2, growth: 1.7},
	majorRoad: {firstZoom: 11, firstWidth: 2.5, growth: 1.48},
	Highway:   {firstZoom: 6, firstWidth: 1.6, growth: 1.32},
}

// getOverviewOpacity fades the overview's lines, which lie visibly off beyond zoom 12.
func getOverviewOpacity(zoom int) float64 {
	switch {
	case zoom <= 12:
		return 1
	case zoom == 13:
		return 0.45
	default:
		return 0
	}
}

func parseRGB(value uint32) color.RGBA {
	return color.RGBA{R: uint8(value >> 16), G: uint8(value >> 8), B: uint8(value), A: 0xFF}
}

// blendColors returns foreground at the given opacity over background.
func blendColors(foreground, background color.RGBA, opacity float64) color.RGBA {
	blend := func(front, back uint8) uint8 { return uint8(float64(back) + opacity*(float64(front)-float64(back))) }
	return color.RGBA{R: blend(foreground.R, background.R), G: blend(foreground.G, background.G), B: blend(foreground.B, background.B), A: 0xFF}
}
