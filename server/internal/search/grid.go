package search

import (
	"math"
	"slices"
	"sort"

	"github.com/google/uuid"

	"aaspaas/internal/geo"
)

const (
	cellDegrees = 0.02
	// cellRadiusKm exceeds half the diagonal of a cell at the equator, where cells are widest.
	cellRadiusKm = 1.6
	// maxTermCount is what entry.termCount can hold. A valid job has at most half as many terms.
	maxTermCount = math.MaxUint8
)

// entry is what a scan reads of each job or seeker in range.
// It holds no pointer, so the garbage collector skips the bulk of the index.
type entry struct {
	skillSignature signature
	termOffset     uint32
	// salary is salary_max for a job and expected_salary for a seeker.
	salary       int32
	companyIndex int32
	// experienceYears is min_experience for a job.
	experienceYears uint8
	jobTypeBit      uint8
	skillCount      uint8
	termCount       uint8
}

// identity is what a scan reads only of some entries.
type identity struct {
	id                uuid.UUID
	point             geo.Point
	publishedAtMicros int64
}

type cell struct {
	column int16
	centre geo.Vector
	// entries, vectors and identities are parallel, so that a scan reads only the memory that it needs.
	entries    []entry
	vectors    []geo.Vector
	identities []identity
	// terms holds, for each entry, its skills and then the words of its title.
	terms           []termID
	unusedTermCount int
}

type cellKey struct {
	row, column int16
}

type location struct {
	key   cellKey
	index int32
}

// grid groups entries into square cells of cellDegrees.
type grid struct {
	// rows holds the cells of each row by ascending column, so that a scan visits no empty position.
	rows      map[int16][]cell
	locations map[uuid.UUID]location
}

func newGrid() grid { return grid{rows: map[int16][]cell{}, locations: map[uuid.UUID]location{}} }

func getCellKey(lat, lng float64) cellKey {
	return cellKey{row: int16(math.Floor(lat / cellDegrees)), column: int16(math.Floor(lng / cellDegrees))}
}

func (k cellKey) centre() geo.Point {
	return geo.Point{Lat: (float64(k.row) + 0.5) * cellDegrees, Lng: (float64(k.column) + 0.5) * cellDegrees}
}

// findColumn returns the index of the first of cells that is at or after column.
func findColumn(cells []cell, column int16) int {
	return sort.Search(len(cells), func(index int) bool { return cells[index].column >= column })
}

// findOrAddCell returns a pointer that is valid until the next call.
func (g *grid) findOrAddCell(key cellKey) *cell {
	cells := g.rows[key.row]
	index := findColumn(cells, key.column)
	if index == len(cells) || cells[index].column != key.column {
		cells = slices.Insert(cells, index, cell{column: key.column, centre: key.centre().Vector()})
		g.rows[key.row] = cells
	}
	return &cells[index]
}

// add inserts an id that the grid does not hold. The first skillCount of terms are its skills.
func (g *grid) add(who identity, row entry, terms []termID, skillCount int) {
	key := getCellKey(who.point.Lat, who.point.Lng)
	target := g.findOrAddCell(key)
	terms = terms[:min(len(terms), maxTermCount)]
	skills := terms[:min(len(terms), skillCount)]
	row.skillSignature = computeSignature(skills)
	row.termOffset, row.termCount, row.skillCount = uint32(len(target.terms)), uint8(len(terms)), uint8(len(skills))

	g.locations[who.id] = location{key: key, index: int32(len(target.entries))}
	target.entries = append(target.entries, row)
	target.vectors = append(target.vectors, who.point.Vector())
	target.identities = append(target.identities, who)
	target.terms = append(target.terms, terms...)
}

// remove deletes id, if the grid holds it, by moving the last entry of its cell into its slot.
func (g *grid) remove(id uuid.UUID) {
	slot, found := g.locations[id]
	if !found {
		return
	}
	target := g.findOrAddCell(slot.key)
	last := len(target.entries) - 1
	target.unusedTermCount += int(target.entries[slot.index].termCount)
	target.entries[slot.index] = target.entries[last]
	target.vectors[slot.index] = target.vectors[last]
	target.identities[slot.index] = target.identities[last]
	g.locations[target.identities[last].id] = slot
	delete(g.locations, id)
	target.entries, target.vectors, target.identities = target.entries[:last], target.vectors[:last], target.identities[:last]

	if target.unusedTermCount > len(target.terms)/2 {
		target.compact()
	}
}

func (g *grid) compact() {
	for _, cells := range g.rows {
		for index := range cells {
			cells[index].compact()
		}
	}
}

// compact releases spare capacity and the terms of removed entries.
func (c *cell) compact() {
	terms := make([]termID, 0, len(c.terms)-c.unusedTermCount)
	for index := range c.entries {
		row := &c.entries[index]
		offset := uint32(len(terms))
		terms = append(terms, c.getTerms(row)...)
		row.termOffset = offset
	}
	c.entries, c.vectors, c.identities = slices.Clone(c.entries), slices.Clone(c.vectors), slices.Clone(c.identities)
	c.terms, c.unusedTermCount = terms, 0
}

func (c *cell) getTerms(row *entry) []termID { return c.terms[row.termOffset:][:row.termCount] }

func (c *cell) getSkills(row *entry) []termID { return c.terms[row.termOffset:][:row.skillCount] }
