package search

import (
	"cmp"
	"iter"
	"slices"

	"aaspaas/internal/geo"
)

// nearCell is a cell as seen from the centre of a search, with bounds on the distance of its entries.
type nearCell struct {
	*cell
	origin                   *geo.Vector
	minDistance, maxDistance geo.Distance
}

func (n nearCell) measureSquaredChord(index int) float64 {
	return n.origin.SquaredChord(n.vectors[index])
}

func (n nearCell) measureDistance(index int) geo.Distance {
	return geo.ChordToDistance(n.measureSquaredChord(index))
}

// scanCells yields each of cells with its hits: the indexes of the entries that are within radiusKm
// and that narrow keeps. It reuses the slice of hits.
func scanCells(cells iter.Seq[nearCell], radiusKm int, narrow func(*cell, []int) []int) iter.Seq2[nearCell, []int] {
	chordLimit := geo.GetChordLimit(radiusKm)
	return func(yield func(nearCell, []int) bool) {
		var allIndexes, hits []int
		for near := range cells {
			for len(allIndexes) < len(near.entries) {
				allIndexes = append(allIndexes, len(allIndexes))
			}
			hits = append(hits[:0], allIndexes[:len(near.entries)]...) // A copy is several times faster than a loop.
			if !near.maxDistance.IsWithin(radiusKm) {
				hits = keepHits(hits, func(index int) bool { return near.measureSquaredChord(index) < chordLimit })
			}
			if hits = narrow(near.cell, hits); len(hits) > 0 && !yield(near, hits) {
				return
			}
		}
	}
}

// listCells returns the cells that may hold entries in circle, nearest first.
func (g *grid) listCells(circle geo.Circle) []nearCell {
	bounds, origin := circle.Bounds(), circle.Centre.Vector()
	first, last := getCellKey(bounds.South, bounds.West), getCellKey(bounds.North, bounds.East)
	var cells []nearCell
	for row := first.row; row <= last.row; row++ {
		rowCells := g.rows[row]
		for index := findColumn(rowCells, first.column); index < len(rowCells) && rowCells[index].column <= last.column; index++ {
			found := &rowCells[index]
			km := geo.ChordToKm(origin.SquaredChord(found.centre))
			near := nearCell{cell: found, origin: &origin, minDistance: geo.RoundKm(max(0, km-cellRadiusKm)), maxDistance: geo.RoundKm(km + cellRadiusKm)}
			if near.minDistance.IsWithin(circle.RadiusKm) {
				cells = append(cells, near)
			}
		}
	}
	slices.SortFunc(cells, func(a, b nearCell) int { return cmp.Compare(a.minDistance, b.minDistance) })
	return cells
}

// keepHits filters hits in place. Unlike slices.DeleteFunc it is inlined, and it stores without a branch.
func keepHits(hits []int, isKept func(index int) bool) []int {
	count := 0
	for _, index := range hits {
		hits[count] = index
		if isKept(index) {
			count++
		}
	}
	return hits[:count]
}
