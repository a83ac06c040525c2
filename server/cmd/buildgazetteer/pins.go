package main

import (
	"cmp"
	"maps"
	"slices"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/geo"
)

type pin struct {
	code    string
	point   geo.Point
	vector  geo.Vector
	region  dataset.Region
	offices []office
	// radiusKm is how far an office can plausibly be from point, judged by how close other PINs are.
	radiusKm float64
}

type pinIndex struct {
	sorted      []*pin
	byCode      map[string]*pin
	isPlausible plausibilityCheck
}

// locatePins gives each PIN a point, a region and a radius. It omits a PIN with no plausible point.
func locatePins(sources *sources) *pinIndex {
	officesByPin := groupBy(slices.Concat(sources.offices, sources.olderOffices), func(o office) string { return o.Pin })
	for code := range sources.pinPoints {
		if officesByPin[code] == nil {
			officesByPin[code] = []office{}
		}
	}
	locator := newPinLocator(sources)
	pins := &pinIndex{byCode: map[string]*pin{}, isPlausible: locator.isPlausible}
	for _, code := range slices.Sorted(maps.Keys(officesByPin)) {
		offices := officesByPin[code]
		if point, isFound := locator.findPoint(code, offices); isFound {
			pins.byCode[code] = &pin{code: code, point: point, vector: point.Vector(), region: findRegion(offices), offices: offices}
			pins.sorted = append(pins.sorted, pins.byCode[code])
		}
	}
	for _, current := range pins.sorted {
		neighbours := pins.findNearest(current.point, 6)
		current.radiusKm = clamp(1.2*geo.MeasureKm(current.point, neighbours[len(neighbours)-1].point), 2.5, 25)
		for _, neighbour := range neighbours {
			current.region = cmp.Or(current.region, neighbour.region)
		}
	}
	return pins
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
