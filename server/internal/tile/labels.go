package tile

import (
	"image"
	"image/color"
	"image/draw"
	"slices"

	"github.com/paulmach/orb/maptile"
	"golang.org/x/image/font"

	"aaspaas/internal/gazetteer"
	"aaspaas/internal/geo"
)

const (
	minCityImportance = 70
	// From firstLargeLabelZoom places lie far apart, so each name that fits gets the size of a city's.
	firstLargeLabelZoom = 15
	// From firstDotZoom a place is a dot, and its name lies labelDrop below, clear of a pin on that dot.
	firstDotZoom    = 10
	dotRadius       = 4
	labelDrop       = 44
	maxLabelWidth   = 300
	maxLabelHeight  = 48 + labelDrop
	labelGap        = 16
	selectionRounds = 3
	// Each round lets labels two overlaps farther away decide whether selectLabels keeps a label.
	labelMarginX = 2 * selectionRounds * (maxLabelWidth + labelGap)
	labelMarginY = 2 * selectionRounds * (maxLabelHeight + labelGap)
)

type placeLabel struct {
	text    string
	face    font.Face
	color   color.RGBA
	point   image.Point
	textBox image.Rectangle
	// box holds textBox and point.
	box image.Rectangle
}

// drawPlaceLabels returns the boxes of the labels that it drew. A label that crosses an edge is
// drawn on both tiles, because both choose from the same surroundings.
func (c *canvas) drawPlaceLabels(places []gazetteer.Label) (boxes []image.Rectangle) {
	for _, label := range selectLabels(c.layOutLabels(places)) {
		if label.box.Overlaps(c.image.Rect) {
			if c.zoom >= firstDotZoom {
				c.DrawCircle(float64(label.point.X), float64(label.point.Y), dotRadius)
				c.SetColor(c.colors.dot)
				c.Fill()
			}
			draw.Draw(c.image, label.textBox, renderText(label.text, label.face, label.color, c.colors.labelHalo), image.Point{}, draw.Over)
			boxes = append(boxes, label.box)
		}
	}
	return boxes
}

func getLabelBounds(tile maptile.Tile) geo.Bounds {
	wide, tall := tile.Bound(float64(labelMarginX)/Size), tile.Bound(float64(labelMarginY)/Size)
	return geo.Bounds{South: tall.Bottom(), West: wide.Left(), North: tall.Top(), East: wide.Right()}
}

func (c *canvas) layOutLabels(places []gazetteer.Label) (labels []placeLabel) {
	for _, place := range places {
		if label := c.layOutLabel(place); label.box.Dx() <= maxLabelWidth {
			labels = append(labels, label)
		}
	}
	return labels
}

func (c *canvas) layOutLabel(label gazetteer.Label) placeLabel {
	laidOut := placeLabel{text: label.Name, face: c.faces.place, color: c.colors.label}
	if label.Importance >= minCityImportance {
		laidOut.face, laidOut.color = c.faces.city, c.colors.townLabel
	}
	if c.zoom >= firstLargeLabelZoom && measureText(label.Name, c.faces.city).X <= maxLabelWidth {
		laidOut.face = c.faces.city
	}
	laidOut.point = c.toPixel(label.Point)
	center := laidOut.point
	if c.zoom >= firstDotZoom {
		center.Y += labelDrop
	}
	size := measureText(label.Name, laidOut.face)
	laidOut.textBox = image.Rectangle{Max: size}.Add(center.Sub(size.Div(2)))
	laidOut.box = laidOut.textBox.Union(image.Rectangle{Min: laidOut.point, Max: laidOut.point}.Inset(-dotRadius - 1))
	return laidOut
}

// selectLabels returns labels that do not overlap, from candidates in order of importance.
// The rounds are limited: a full greedy pass would let a distant label, which a
// neighbouring tile does not see, decide the fate of a near one.
func selectLabels(candidates []placeLabel) (selected []placeLabel) {
	remaining := slices.Clone(candidates)
	for range selectionRounds {
		winners := listUnopposed(remaining)
		selected = append(selected, winners...)
		remaining = slices.DeleteFunc(remaining, func(label placeLabel) bool { return label.overlapsAny(winners) })
	}
	return selected
}

// listUnopposed returns the labels that no earlier one overlaps.
func listUnopposed(labels []placeLabel) (unopposed []placeLabel) {
	for index, label := range labels {
		if !label.overlapsAny(labels[:index]) {
			unopposed = append(unopposed, label)
		}
	}
	return unopposed
}

func (l placeLabel) overlapsAny(others []placeLabel) bool {
	padded := l.box.Inset(-labelGap)
	return slices.ContainsFunc(others, func(other placeLabel) bool { return padded.Overlaps(other.box) })
}
