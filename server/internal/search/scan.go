package search

import (
	"cmp"
	"iter"
	"slices"

	"aaspaas/internal/geo"
)

// nearCell is a cell with a lower bound on the distance of its entries.
type nearCell struct {
	*cell
	minDistance geo.Distance
}

// listCells returns the cells that may hold entries in circle, nearest first.
func (g *grid) listCells(circle geo.Circle) []nearCell {
	bounds, centre := circle.Bounds(), circle.Centre.Vector()
	first, last := getCellKey(bounds.South, bounds.West), getCellKey(bounds.North, bounds.East)
	var cells []nearCell
	for row := first.row; row <= last.row; row++ {
		for column := first.column; column <= last.column; column++ {
			found := g.cells[cellKey{row: row, column: column}]
			if found == nil {
				continue
			}
			minDistance := geo.RoundKm(max(0, geo.ChordToKm(centre.SquaredChord(found.centre))-cellRadiusKm))
			if minDistance.IsWithin(circle.RadiusKm) {
				cells = append(cells, nearCell{cell: found, minDistance: minDistance})
			}
		}
	}
	slices.SortFunc(cells, func(a, b nearCell) int { return cmp.Compare(a.minDistance, b.minDistance) })
	return cells
}

// hit is an entry in range, by its index in the cell.
type hit struct {
	index        int
	squaredChord float64
}

// scan yields each cell in range, nearest first, with the hits that narrow keeps. It reuses the slice of hits.
func (g *grid) scan(circle geo.Circle, narrow func(*cell, []hit) []hit) iter.Seq2[nearCell, []hit] {
	centre, chordLimit := circle.Centre.Vector(), geo.GetChordLimit(circle.RadiusKm)
	return func(yield func(nearCell, []hit) bool) {
		var hits []hit
		for _, near := range g.listCells(circle) {
			hits = narrow(near.cell, findHits(near.entries, centre, chordLimit, hits))
			if len(hits) > 0 && !yield(near, hits) {
				return
			}
		}
	}
}

// findHits returns the entries whose squared chord to centre is below chordLimit. It overwrites buffer.
func findHits(entries []entry, centre geo.Vector, chordLimit float64, buffer []hit) []hit {
	hits, count := slices.Grow(buffer[:0], len(entries))[:len(entries)], 0
	for index := range entries {
		squaredChord := centre.SquaredChord(entries[index].vector)
		hits[count] = hit{index: index, squaredChord: squaredChord}
		if squaredChord < chordLimit {
			count++
		}
	}
	return hits[:count]
}

// keepHits filters hits in place. Unlike slices.DeleteFunc it is inlined, and it stores without a branch.
func keepHits(hits []hit, isKept func(index int) bool) []hit {
	count := 0
	for _, each := range hits {
		hits[count] = each
		if isKept(each.index) {
			count++
		}
	}
	return hits[:count]
}
