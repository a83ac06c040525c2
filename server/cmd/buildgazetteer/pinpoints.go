package main

import (
	"math"
	"slices"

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
	medoidCapKm    = 10
	confirmationKm = 2
	urbanSpacingKm = 8
	// A point that this many PINs share is a default value, not a measurement.
	defaultPointPinCount = 3
	areaPrefixLength     = 3
)

type pinLocator struct {
	pointsByArea map[string][]geo.Point
	pinPoints    map[string]geo.Point
	townsByKey   map[string][]town
	isPlausible  plausibilityCheck
}

// plausibilityCheck reports whether point can belong to the PIN code.
type plausibilityCheck func(code string, point geo.Point) bool

type vote struct {
	point  geo.Point
	weight float64
}

func newPinLocator(sources *sources) pinLocator {
	pointsByArea := map[string][]geo.Point{}
	for code, point := range sources.pinPoints {
		pointsByArea[code[:areaPrefixLength]] = append(pointsByArea[code[:areaPrefixLength]], point)
	}
	return pinLocator{
		pinPoints: sources.pinPoints, pointsByArea: pointsByArea, isPlausible: createPlausibilityCheck(sources, pointsByArea),
		townsByKey: groupBy(sources.towns, town.computeKey),
	}
}

// findPoint returns the most reliable point of a PIN, and false when it has no plausible one.
func (l pinLocator) findPoint(code string, offices []office) (geo.Point, bool) {
	listedPoint := l.pinPoints[code]
	if l.isPlausible(code, listedPoint) && l.measureSpacingKm(code, listedPoint) <= urbanSpacingKm {
		return l.findUrbanPoint(code, offices), true
	}
	votes := []vote{{listedPoint, pinPointWeight}}
	for _, office := range offices {
		if office.isBranch() {
			votes = append(votes, vote{office.getPoint(), branchOfficeWeight})
		} else if !office.isOlder() {
			votes = append(votes, vote{office.getPoint(), otherOfficeWeight})
			name, _ := cleanOfficeName(office.Name)
			for _, town := range l.townsByKey[placename.ComputeKey(name)] {
				votes = append(votes, vote{town.point, townWeight})
			}
		}
	}
	votes = slices.DeleteFunc(votes, func(v vote) bool { return !l.isPlausible(code, v.point) })
	return findMedoid(votes), len(votes) > 0
}

// findUrbanPoint ignores offices far from the listed point, since those of a city PIN often repeat one error.
// A listed point that no office confirms can be the middle of a creek or a hill, so denser spots weigh more.
func (l pinLocator) findUrbanPoint(code string, offices []office) geo.Point {
	listedPoint := l.pinPoints[code]
	createVote := func(point geo.Point) vote { return vote{point, 1 / (1 + l.measureSpacingKm(code, point))} }
	votes := []vote{createVote(listedPoint)}
	for _, office := range offices {
		distanceKm := geo.MeasureKm(office.getPoint(), listedPoint)
		if office.isBranch() || distanceKm > urbanSpacingKm || !l.isPlausible(code, office.getPoint()) {
			continue
		}
		if distanceKm <= confirmationKm {
			return listedPoint
		}
		votes = append(votes, createVote(office.getPoint()))
	}
	return findMedoid(votes)
}

// measureSpacingKm returns the distance from point to the fourth-nearest listed point of the code's postal area.
func (l pinLocator) measureSpacingKm(code string, point geo.Point) float64 {
	var distancesKm []float64
	for _, other := range l.pointsByArea[code[:areaPrefixLength]] {
		distancesKm = append(distancesKm, geo.MeasureKm(point, other))
	}
	slices.Sort(distancesKm)
	return distancesKm[min(3, len(distancesKm)-1)]
}

// createPlausibilityCheck rejects points outside India, default values, and points far from their PIN's postal area.
// The listed points define each area, since in some areas most offices are wrong.
func createPlausibilityCheck(sources *sources, pointsByArea map[string][]geo.Point) plausibilityCheck {
	pinsByPoint := map[geo.Point]map[string]bool{}
	addPoint := func(code string, point geo.Point) {
		if pinsByPoint[point] == nil {
			pinsByPoint[point] = map[string]bool{}
		}
		pinsByPoint[point][code] = true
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
