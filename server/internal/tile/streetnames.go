package tile

import (
	"image"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/simplify"
)

const (
	firstStreetNameZoom = 15
	// straightnessTolerance is how far, in pixels, a street may bend away from its name.
	straightnessTolerance = 6
)

type streetName struct {
	text string
	path orb.LineString
}

// drawStreetNames writes each name once, along a straight stretch, wholly inside the tile and clear of occupied.
func (c *canvas) drawStreetNames(names []streetName, occupied []image.Rectangle) {
	if c.zoom < firstStreetNameZoom {
		return
	}
	isDrawn := map[string]bool{}
	for _, name := range names {
		start, end := findLongestStretch(name.path)
		size := measureText(name.text, c.faces.street)
		if isDrawn[name.text] || planar.Distance(start, end) < float64(size.X) {
			continue
		}
		center := orb.MultiPoint{start, end}.Bound().Center()
		angle := math.Atan((end.Y() - start.Y()) / (end.X() - start.X()))
		box := getRotatedBox(center, size, angle)
		if !box.In(c.image.Rect) || slices.ContainsFunc(occupied, box.Overlaps) {
			continue
		}
		isDrawn[name.text], occupied = true, append(occupied, box)
		c.Push()
		c.RotateAbout(angle, center.X(), center.Y())
		c.DrawImageAnchored(renderText(name.text, c.faces.street, c.colors.label, c.colors.labelHalo), int(center.X()), int(center.Y()), 0.5, 0.5)
		c.Pop()
	}
}

// findLongestStretch returns the ends of the longest straight part of path in the tile. They are equal when there is none.
func findLongestStretch(path orb.LineString) (start, end orb.Point) {
	for _, piece := range clip.LineString(tileBound, path) {
		corners := simplify.DouglasPeucker(straightnessTolerance).LineString(piece)
		for index := range len(corners) - 1 {
			if planar.Distance(corners[index], corners[index+1]) > planar.Distance(start, end) {
				start, end = corners[index], corners[index+1]
			}
		}
	}
	return start, end
}

func getRotatedBox(center orb.Point, size image.Point, angle float64) image.Rectangle {
	sin, cos := math.Abs(math.Sin(angle)), math.Cos(angle)
	halfWidth := (float64(size.X)*cos + float64(size.Y)*sin) / 2
	halfHeight := (float64(size.X)*sin + float64(size.Y)*cos) / 2
	return image.Rect(int(center.X()-halfWidth), int(center.Y()-halfHeight), int(center.X()+halfWidth), int(center.Y()+halfHeight))
}
