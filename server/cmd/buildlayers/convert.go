package main

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/simplify"

	"aaspaas/internal/tile"
)

// Lengths are in world units: tile.OverviewExtent spans the equator, so one unit is about 2.3 m in India.
const (
	fineTolerance   = 6
	coarseTolerance = 3000
	// cellSize is the side of the squares that the land is cut into, so that a map tile clips few points.
	cellSize = tile.OverviewExtent / 256
	// maxCornerCut limits how far smoothing moves a path from a corner.
	maxCornerCut = 900
)

var (
	world = orb.Bound{Max: orb.Point{tile.OverviewExtent, tile.OverviewExtent}}
	// detailedRegion covers 61.9° E to 104.1° E and 4.2° N to 41° N. Elsewhere there is only a coarse coast.
	detailedRegion = orb.Bound{Min: orb.Point{172 * cellSize, 96 * cellSize}, Max: orb.Point{202 * cellSize, 125 * cellSize}}
)

func projectToWorld(path orb.LineString) {
	for index, point := range path {
		fraction := maptile.Fraction(point, 0)
		path[index] = orb.Point{fraction.X() * tile.OverviewExtent, fraction.Y() * tile.OverviewExtent}
	}
}

func convertLand(rings []orb.LineString) []orb.LineString {
	var pieces []orb.LineString
	for _, ring := range rings {
		if detail := clipRing(ring, detailedRegion); len(detail) > 0 {
			pieces = append(pieces, cutIntoCells(simplifyPath(detail, fineTolerance), world)...)
		}
		if coarse := simplifyPath(ring.Clone(), coarseTolerance); len(coarse) > 4 {
			for _, bound := range listSurroundingBounds(detailedRegion) {
				if piece := clipRing(coarse, bound); len(piece) > 0 {
					pieces = append(pieces, piece)
				}
			}
		}
	}
	return pieces
}

// listSurroundingBounds returns four rectangles that cover the world except inner.
func listSurroundingBounds(inner orb.Bound) []orb.Bound {
	return []orb.Bound{
		{Min: world.Min, Max: orb.Point{inner.Min.X(), world.Max.Y()}},
		{Min: orb.Point{inner.Max.X(), 0}, Max: world.Max},
		{Min: orb.Point{inner.Min.X(), 0}, Max: orb.Point{inner.Max.X(), inner.Min.Y()}},
		{Min: orb.Point{inner.Min.X(), inner.Max.Y()}, Max: orb.Point{inner.Max.X(), world.Max.Y()}},
	}
}

// cutIntoCells quarters the square until its side is cellSize, and returns the piece of ring in each cell.
func cutIntoCells(ring orb.LineString, square orb.Bound) []orb.LineString {
	piece := clipRing(ring, square)
	if len(piece) == 0 {
		return nil
	}
	if square.Max.X()-square.Min.X() <= cellSize {
		return []orb.LineString{piece}
	}
	var pieces []orb.LineString
	for _, corner := range square.ToRing()[:4] {
		pieces = append(pieces, cutIntoCells(piece, corner.Bound().Extend(square.Center()))...)
	}
	return pieces
}

func convertLakes(rings []orb.LineString) []orb.LineString {
	var lakes []orb.LineString
	for _, ring := range rings {
		if detailedRegion.Intersects(ring.Bound()) {
			lakes = append(lakes, simplifyPath(ring, fineTolerance))
		}
	}
	return lakes
}

func convertBuiltUpAreas(rings []orb.LineString) []orb.LineString {
	var areas []orb.LineString
	for _, ring := range rings {
		if detailedRegion.Intersects(ring.Bound()) {
			areas = append(areas, smoothPath(ring))
		}
	}
	return areas
}

func convertLines(lines []orb.LineString) []orb.LineString {
	var converted []orb.LineString
	for _, line := range lines {
		for _, piece := range clip.LineString(detailedRegion, line) {
			converted = append(converted, smoothPath(piece))
		}
	}
	return converted
}

func clipRing(ring orb.LineString, bound orb.Bound) orb.LineString {
	if !bound.Intersects(ring.Bound()) {
		return nil
	}
	return orb.LineString(clip.Ring(bound, orb.Ring(ring.Clone())))
}

func simplifyPath(path orb.LineString, tolerance float64) orb.LineString {
	return simplify.DouglasPeucker(tolerance).LineString(path)
}

// smoothPath rounds the corners of a generalised path by Chaikin's algorithm. The end points stay in place.
func smoothPath(path orb.LineString) orb.LineString {
	for range 3 {
		smoothed := orb.LineString{path[0]}
		for index := range len(path) - 1 {
			smoothed = append(smoothed, cutCorner(path[index], path[index+1]), cutCorner(path[index+1], path[index]))
		}
		path = append(smoothed, path[len(path)-1])
	}
	return simplifyPath(path, 2*fineTolerance)
}

func cutCorner(corner, neighbour orb.Point) orb.Point {
	deltaX, deltaY := neighbour.X()-corner.X(), neighbour.Y()-corner.Y()
	share := min(0.25, maxCornerCut/math.Hypot(deltaX, deltaY))
	return orb.Point{corner.X() + share*deltaX, corner.Y() + share*deltaY}
}
