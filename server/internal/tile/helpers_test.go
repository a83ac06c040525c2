package tile

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"aaspaas/internal/gazetteer"
	"aaspaas/internal/geo"
)

var (
	kothrud    = geo.Point{Lat: 18.5074, Lng: 73.8077}
	arabianSea = geo.Point{Lat: 18, Lng: 70}
)

// fixedLabels is a LabelSource whose labels are already in order of importance.
type fixedLabels []gazetteer.Label

func (f fixedLabels) ListLabels(bounds geo.Bounds, _ int) (labels []gazetteer.Label) {
	for _, label := range f {
		if bounds.Contains(label.Point) {
			labels = append(labels, label)
		}
	}
	return labels
}

func requireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func createService(t testing.TB, labels LabelSource, mbtilesPath string) *Service {
	t.Helper()
	service, err := NewService(t.Context(), labels, mbtilesPath)
	requireNoError(t, err)
	t.Cleanup(func() { requireNoError(t, service.Close()) })
	return service
}

func findTile(point geo.Point, zoom maptile.Zoom) maptile.Tile {
	return maptile.At(orb.Point{point.Lng, point.Lat}, zoom)
}

// findPoint returns the position of a pixel of tile. The pixel may lie outside the tile.
func findPoint(tile maptile.Tile, x, y int) geo.Point {
	const levelsToPixel = 9
	center := maptile.New(uint32(int(tile.X)*Size+x), uint32(int(tile.Y)*Size+y), tile.Z+levelsToPixel).Center()
	return geo.Point{Lat: center.Lat(), Lng: center.Lon()}
}

func renderImage(t *testing.T, service *Service, key Key) image.Image {
	t.Helper()
	content, err := service.GetPNG(t.Context(), key)
	requireNoError(t, err)
	decoded, err := png.Decode(bytes.NewReader(content))
	requireNoError(t, err)
	return decoded
}

func countPixels(tile image.Image, expected color.RGBA) (count int) {
	for y := range Size {
		for x := range Size {
			if tile.At(x, y) == expected {
				count++
			}
		}
	}
	return count
}

func expectPixel(t *testing.T, tile image.Image, x, y int, expected color.RGBA) {
	t.Helper()
	if actual := tile.At(x, y); actual != expected {
		t.Errorf("pixel (%d, %d) = %v; expected %v", x, y, actual, expected)
	}
}
