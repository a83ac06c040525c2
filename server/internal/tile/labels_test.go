package tile

import (
	"image"
	"math/rand/v2"
	"strconv"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/paulmach/orb/maptile"

	"aaspaas/internal/gazetteer"
)

func TestLabelOnTileEdgeIsDrawnWhole(t *testing.T) {
	west := findTile(arabianSea, 12)
	east := maptile.New(west.X+1, west.Y, west.Z)
	countLabelPixels := func(x int) int {
		service := createService(t, fixedLabels{{Name: "Karve Nagar", Point: findPoint(west, x, 200)}}, "")
		return countPixels(renderImage(t, service, Key{Tile: west}), lightPalette.label) +
			countPixels(renderImage(t, service, Key{Tile: east}), lightPalette.label)
	}

	inside, onEdge := countLabelPixels(Size/2), countLabelPixels(Size)

	if inside == 0 || onEdge != inside {
		t.Errorf("label has %d pixels on the edge and %d inside a tile; expected equal, non-zero counts", onEdge, inside)
	}
}

func TestShortNameIsLargerAtStreetZoom(t *testing.T) {
	normal, large := measureLabelWidth(t, "Kothrud", firstLargeLabelZoom-1), measureLabelWidth(t, "Kothrud", firstLargeLabelZoom)

	if large <= normal {
		t.Errorf("width = %d at street zoom; expected more than %d", large, normal)
	}
}

func TestLongNameStillFitsAtStreetZoom(t *testing.T) {
	if width := measureLabelWidth(t, "Koramangala 5th Block", firstLargeLabelZoom); width > maxLabelWidth {
		t.Errorf("width = %d; expected at most %d", width, maxLabelWidth)
	}
}

func measureLabelWidth(t *testing.T, name string, zoom maptile.Zoom) int {
	canvas, err := newCanvas(Key{Tile: findTile(kothrud, zoom)})
	requireNoError(t, err)
	return canvas.layOutLabel(gazetteer.Label{Name: name, Point: kothrud}).box.Dx()
}

func TestMoreImportantLabelWinsAnOverlap(t *testing.T) {
	first := placeLabel{text: "Pune", box: image.Rect(0, 0, 100, 40)}
	second := placeLabel{text: "Kasba Peth", box: image.Rect(50, 10, 200, 50)}

	selected := selectLabels([]placeLabel{first, second})

	if len(selected) != 1 || selected[0].text != "Pune" {
		t.Errorf("selected = %v; expected only Pune", selected)
	}
}

func TestNeighbouringTilesAgreeOnTheLabelsThatTheyShare(t *testing.T) {
	first := findTile(kothrud, 12)
	for seed := range uint64(30) {
		labels := scatterLabels(first, rand.New(rand.NewPCG(seed, 0)))
		for _, step := range []image.Point{{1, 0}, {0, 1}} {
			second := maptile.New(first.X+uint32(step.X), first.Y+uint32(step.Y), first.Z)

			onFirst := listLabelsAcrossEdge(t, labels, first, step)
			onSecond := listLabelsAcrossEdge(t, labels, second, step.Mul(-1))

			if diff := cmp.Diff(onFirst, onSecond); diff != "" {
				t.Errorf("seed %d, step %v: shared labels differ (-first +second):\n%s", seed, step, diff)
			}
		}
	}
}

// scatterLabels crowds the surroundings of tile with labels of distinct names.
func scatterLabels(tile maptile.Tile, random *rand.Rand) fixedLabels {
	labels := make(fixedLabels, 500)
	for index := range labels {
		labels[index] = gazetteer.Label{
			Name:  strconv.Itoa(index) + strings.Repeat("a", random.IntN(18)),
			Point: findPoint(tile, random.IntN(8*Size)-3*Size, random.IntN(4*Size)-Size),
		}
	}
	return labels
}

// listLabelsAcrossEdge returns the labels that tile selects and that reach its neighbour one step away.
func listLabelsAcrossEdge(t *testing.T, labels fixedLabels, tile maptile.Tile, step image.Point) (names []string) {
	canvas, err := newCanvas(Key{Tile: tile})
	requireNoError(t, err)
	for _, label := range selectLabels(canvas.layOutLabels(labels.ListLabels(getLabelBounds(tile), int(tile.Z)))) {
		if label.box.Overlaps(canvas.image.Rect) && label.box.Overlaps(canvas.image.Rect.Add(step.Mul(Size))) {
			names = append(names, label.text)
		}
	}
	return names
}
