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
	// maxTermCount limits the skills, the title words and the perks of an entry, so that entry.termCount
	// can hold the first two. A valid job has at most half as many of each.
	maxTermCount = math.MaxUint8 / 2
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
	jobTypeIndex    uint8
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
	// The next four slices are parallel, so that a scan reads only the memory that it needs.
	entries       []entry
	vectors       []geo.Vector
	identities    []identity
	listingFields []listingFields
	// terms holds, for each entry, its skills, the words of its title and its perks.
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

// record is a job or seeker to add. add derives the counts, the offset and the signature from the three slices.
type record struct {
	identity
	entry
	listingFields
	skills, titleWords, perks []termID
}

// add inserts an id that the grid does not hold.
func (g *grid) add(source *record) {
	key := getCellKey(source.point.Lat, source.point.Lng)
	target := g.findOrAddCell(key)
	skills, titleWords, perks := truncateTerms(source.skills), truncateTerms(source.titleWords), truncateTerms(source.perks)
	row, fields := source.entry, source.listingFields
	row.skillSignature, row.termOffset = computeSignature(skills), uint32(len(target.terms))
	row.skillCount, row.termCount, fields.perkCount = uint8(len(skills)), uint8(len(skills)+len(titleWords)), uint8(len(perks))

	g.locations[source.id] = location{key: key, index: int32(len(target.entries))}
	target.entries = append(target.entries, row)
	target.vectors = append(target.vectors, source.point.Vector())
	target.identities = append(target.identities, source.identity)
	target.listingFields = append(target.listingFields, fields)
	target.terms = append(append(append(target.terms, skills...), titleWords...), perks...)
}

func truncateTerms(terms []termID) []termID { return terms[:min(len(terms), maxTermCount)] }

// find returns the cell that holds id, and its index there.
func (g *grid) find(id uuid.UUID) (source *cell, index int32, found bool) {
	slot, found := g.locations[id]
	if !found {
		return nil, 0, false
	}
	cells := g.rows[slot.key.row]
	return &cells[findColumn(cells, slot.key.column)], slot.index, true
}

// remove deletes id, if the grid holds it, by moving the last entry of its cell into its slot.
func (g *grid) remove(id uuid.UUID) {
	target, index, found := g.find(id)
	if !found {
		return
	}
	g.locations[target.identities[len(target.identities)-1].id] = g.locations[id]
	delete(g.locations, id)
	target.unusedTermCount += len(target.getTermsAndPerks(int(index)))
	target.entries, target.vectors = swapRemove(target.entries, index), swapRemove(target.vectors, index)
	target.identities, target.listingFields = swapRemove(target.identities, index), swapRemove(target.listingFields, index)

	if target.unusedTermCount > len(target.terms)/2 {
		target.compact()
	}
}

func swapRemove[Item any](items []Item, index int32) []Item {
	last := len(items) - 1
	items[index] = items[last]
	return items[:last]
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
		offset := uint32(len(terms))
		terms = append(terms, c.getTermsAndPerks(index)...)
		c.entries[index].termOffset = offset
	}
	c.entries, c.vectors, c.identities = slices.Clone(c.entries), slices.Clone(c.vectors), slices.Clone(c.identities)
	c.listingFields = slices.Clone(c.listingFields)
	c.terms, c.unusedTermCount = terms, 0
}

func (c *cell) getTermsAndPerks(index int) []termID {
	row := &c.entries[index]
	return c.terms[row.termOffset:][:int(row.termCount)+int(c.listingFields[index].perkCount)]
}

// getTerms returns the skills and the title words.
func (c *cell) getTerms(row *entry) []termID { return c.terms[row.termOffset:][:row.termCount] }

func (c *cell) getSkills(row *entry) []termID { return c.terms[row.termOffset:][:row.skillCount] }
