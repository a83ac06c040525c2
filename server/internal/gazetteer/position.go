package gazetteer

import (
	"cmp"
	"iter"
	"math"
	"slices"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/geo"
)

const (
	cellDegrees = 0.1
	// reverseOffsetKm is added to every distance, so that an office right under the pin can still lose to a locality.
	reverseOffsetKm = 0.5
	// firstLocalityZoom is the lowest zoom at which localities and villages are named.
	firstLocalityZoom = 10
)

// Label is a name to draw on a map.
type Label struct {
	Name  string
	Point geo.Point
	// Importance is 10 to 20 for a village or minor locality, 45 to 60 for a locality, and 30 to 100 for a town or city.
	Importance int
	IsTown     bool
}

type cell struct {
	row, column int32
}

// Reverse names a point in geo.India for the best-known place near it. The result keeps the point.
func (g *Gazetteer) Reverse(point geo.Point) Place {
	var best *dataset.Entry
	bestCost := math.Inf(1)
	for margin := cellDegrees / 2; best == nil && margin < 180; margin *= 2 {
		bounds := geo.Bounds{South: point.Lat - margin, West: point.Lng - margin, North: point.Lat + margin, East: point.Lng + margin}
		for entry := range g.scanMapped(bounds) {
			cost := (geo.MeasureKm(point, entry.Position.Point()) + reverseOffsetKm) * g.getReverseFactor(entry)
			if cost < bestCost {
				best, bestCost = entry, cost
			}
		}
	}
	if best == nil {
		return Place{Point: point}
	}
	place := g.toPlace(best)
	place.Point = point
	return place
}

// getReverseFactor scales the distance to entry: people name a spot for a town or locality before an office.
func (g *Gazetteer) getReverseFactor(entry *dataset.Entry) float64 {
	switch {
	case entry.Kind == dataset.Office:
		return 4
	case entry.Kind == dataset.Village:
		return 2.5
	case entry.Name == g.regions[entry.RegionIndex].City:
		return 3 // The label of any other place in the city names the city too.
	default:
		return 1.6 - float64(entry.Importance)/100
	}
}

// ListLabels returns the towns, localities and villages in bounds that suit a Web Mercator zoom,
// most important first. It never returns the name of an office.
func (g *Gazetteer) ListLabels(bounds geo.Bounds, zoom int) []Label {
	var labels []Label
	for entry := range g.scanMapped(bounds) {
		if entry.Kind != dataset.Office && zoom >= getFirstZoom(entry) {
			labels = append(labels, Label{
				Name: entry.Name, Point: entry.Position.Point(), Importance: int(entry.Importance), IsTown: entry.Kind == dataset.Town,
			})
		}
	}
	slices.SortStableFunc(labels, func(a, b Label) int {
		return cmp.Or(cmp.Compare(b.Importance, a.Importance), cmp.Compare(a.Name, b.Name))
	})
	return labels
}

func getFirstZoom(entry *dataset.Entry) int {
	if entry.Kind != dataset.Town {
		return firstLocalityZoom
	}
	return (120 - int(entry.Importance)) / 9 // 10 for the smallest town, 2 for the largest city
}

func (g *Gazetteer) scanMapped(bounds geo.Bounds) iter.Seq[*dataset.Entry] {
	first := findCell(geo.Point{Lat: max(bounds.South, geo.India.South), Lng: max(bounds.West, geo.India.West)})
	last := findCell(geo.Point{Lat: min(bounds.North, geo.India.North), Lng: min(bounds.East, geo.India.East)})
	return func(yield func(*dataset.Entry) bool) {
		for row := first.row; row <= last.row; row++ {
			for column := first.column; column <= last.column; column++ {
				for _, entry := range g.mappedByCell[cell{row, column}] {
					if bounds.Contains(entry.Position.Point()) && !yield(entry) {
						return
					}
				}
			}
		}
	}
}

func findCell(point geo.Point) cell {
	return cell{row: int32(point.Lat / cellDegrees), column: int32(point.Lng / cellDegrees)}
}
