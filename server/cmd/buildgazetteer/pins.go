package main

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/gazetteer/placename"
	"aaspaas/internal/geo"
)

// The weight of each source's vote for a PIN's point.
const (
	branchOfficeWeight = 1
	otherOfficeWeight  = 1.5
	townWeight         = 2
	pinPointWeight     = 2.1
)

const (
	medoidCapKm = 10
	// A point that this many PINs share is a default value, not a measurement.
	defaultPointPinCount = 3
	areaPrefixLength     = 3
)

type pin struct {
	code    string
	point   geo.Point
	vector  geo.Vector
	region  dataset.Region
	offices []office
	// radiusKm is how far an office can plausibly be from point, judged by how close other PINs are.
	radiusKm float64
	// trustedPoints holds the points of offices that passed the checks.
	trustedPoints map[geo.Point]bool
}

type pinIndex struct {
	sorted []*pin
	byCode map[string]*pin
}

type vote struct {
	point  geo.Point
	weight float64
}

// locatePins gives each PIN the point that its sources agree on most. It omits a PIN with no plausible point or no state.
func locatePins(sources *sources) *pinIndex {
	officesByPin := groupBy(sources.offices, func(o office) string { return o.Pin })
	townsByKey := groupBy(sources.towns, func(t town) string { return placename.ComputeKey(t.name) })
	isPlausible := createPlausibilityCheck(sources)
	pins := &pinIndex{byCode: map[string]*pin{}}
	for _, code := range slices.Sorted(maps.Keys(officesByPin)) {
		current := &pin{code: code, offices: officesByPin[code], trustedPoints: map[geo.Point]bool{}}
		votes := []vote{{sources.pinPoints[code], pinPointWeight}}
		for _, office := range current.offices {
			current.trustedPoints[office.getPoint()] = isPlausible(code, office.getPoint())
			if office.isBranch() {
				votes = append(votes, vote{office.getPoint(), branchOfficeWeight})
				continue
			}
			votes = append(votes, vote{office.getPoint(), otherOfficeWeight})
			name, _ := cleanOfficeName(office.Name)
			for _, town := range townsByKey[placename.ComputeKey(name)] {
				votes = append(votes, vote{town.point, townWeight})
			}
		}
		votes = slices.DeleteFunc(votes, func(v vote) bool { return !isPlausible(code, v.point) })
		current.region = findRegion(current.offices)
		if len(votes) > 0 && current.region.State != "" {
			current.point = findMedoid(votes)
			current.vector = current.point.Vector()
			pins.sorted = append(pins.sorted, current)
			pins.byCode[code] = current
		}
	}
	for _, current := range pins.sorted {
		neighbours := pins.findNearest(current.point, 6)
		current.radiusKm = clamp(1.2*geo.MeasureKm(current.point, neighbours[len(neighbours)-1].point), 2.5, 25)
	}
	return pins
}

// createPlausibilityCheck rejects points outside India, default values, and points far from their PIN's postal area.
func createPlausibilityCheck(sources *sources) func(code string, point geo.Point) bool {
	pinsByPoint := map[geo.Point]map[string]bool{}
	pointsByArea := map[string][]geo.Point{}
	addPoint := func(code string, point geo.Point) {
		if !geo.India.Contains(point) {
			return
		}
		if pinsByPoint[point] == nil {
			pinsByPoint[point] = map[string]bool{}
		}
		pinsByPoint[point][code] = true
		pointsByArea[code[:areaPrefixLength]] = append(pointsByArea[code[:areaPrefixLength]], point)
	}
	for _, office := range sources.offices {
		addPoint(office.Pin, office.getPoint())
	}
	for code, point := range sources.pinPoints {
		addPoint(code, point)
	}
	centres, limitsKm := map[string]geo.Point{}, map[string]float64{}
	for area, points := range pointsByArea {
		centres[area] = findMedianPoint(points)
		spreadKm := findMedian(points, func(point geo.Point) float64 { return geo.MeasureKm(point, centres[area]) })
		limitsKm[area] = clamp(4*spreadKm, 25, 250)
	}
	return func(code string, point geo.Point) bool {
		area := code[:areaPrefixLength]
		return geo.India.Contains(point) && len(pinsByPoint[point]) < defaultPointPinCount &&
			geo.MeasureKm(point, centres[area]) <= limitsKm[area]
	}
}

// findMedoid returns the point with the least weighted distance to the others. The cap keeps outliers from pulling it.
func findMedoid(votes []vote) geo.Point {
	best, bestCost := geo.Point{}, math.Inf(1)
	for _, candidate := range votes {
		cost := 0.0
		for _, other := range votes {
			cost += other.weight * min(medoidCapKm, geo.MeasureKm(candidate.point, other.point))
		}
		if cost < bestCost {
			best, bestCost = candidate.point, cost
		}
	}
	return best
}

// findRegion returns the district and state that most of offices state.
func findRegion(offices []office) dataset.Region {
	var best dataset.Region
	counts := map[dataset.Region]int{}
	for _, office := range offices {
		if region := getOfficeRegion(office); region.State != "" {
			counts[region]++
			if counts[region] > counts[best] {
				best = region
			}
		}
	}
	return best
}

func getOfficeRegion(office office) dataset.Region {
	if office.State == "DELHI" { // Its districts are compass directions, which no address uses.
		return dataset.Region{State: "Delhi"}
	}
	return dataset.Region{District: cleanRegionName(office.District), State: cleanRegionName(office.State)}
}

// findNearest returns the count PINs nearest to point, nearest first.
func (p *pinIndex) findNearest(point geo.Point, count int) []*pin {
	vector := point.Vector()
	var nearest []*pin
	for _, candidate := range p.sorted {
		if len(nearest) == count && vector.SquaredChord(candidate.vector) >= vector.SquaredChord(nearest[count-1].vector) {
			continue
		}
		nearest = append(nearest, candidate)
		slices.SortStableFunc(nearest, func(a, b *pin) int {
			return cmp.Compare(vector.SquaredChord(a.vector), vector.SquaredChord(b.vector))
		})
		nearest = nearest[:min(len(nearest), count)]
	}
	return nearest
}
