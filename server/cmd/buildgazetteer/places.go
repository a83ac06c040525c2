package main

import (
	"cmp"
	"math"
	"slices"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/gazetteer/placename"
	"aaspaas/internal/geo"
)

const (
	// Two places of one name are the same when this close, or twice as far for a town or locality.
	duplicateKm = 4
	// regionRadiusKm only has to exceed every other radius: membership of a district or state is by name.
	regionRadiusKm     = 250
	districtImportance = 35
	stateImportance    = 90
	minPinRadiusKm     = 5
	pinCentreKm        = 2.5
)

type place struct {
	name       string
	aliases    []string
	point      geo.Point
	region     dataset.Region
	kind       dataset.Kind
	importance float64
	radiusKm   float64
	// extentKm is the estimated radius of a town's built-up area.
	extentKm float64
	// pin is nil for a town.
	pin *pin
	// isApproximate is true for an office that has only its PIN's point.
	isApproximate bool
}

// listKeys returns the distinct search keys, that of the main name first. A PIN is found by its code alone.
func (p *place) listKeys() []string {
	if p.kind == dataset.Pin {
		return []string{p.pin.code}
	}
	var keys []string
	for _, name := range slices.Concat([]string{p.name}, p.aliases) {
		if key := placename.ComputeKey(name); key != "" && !slices.Contains(keys, key) {
			keys = append(keys, key)
		}
	}
	return keys
}

// mergeDuplicates joins the groups, and drops each place that repeats an earlier one.
func mergeDuplicates(groups ...[]*place) []*place {
	var places []*place
	keptByKey := map[string][]*place{}
	for _, current := range slices.Concat(groups...) {
		keys := current.listKeys()
		isCity := current.kind == dataset.Town && current.name == current.region.City
		if len(keys) == 0 || !isCity && slices.ContainsFunc(keptByKey[keys[0]], current.isDuplicateOf) {
			continue
		}
		places = append(places, current)
		for _, key := range keys {
			keptByKey[key] = append(keptByKey[key], current)
		}
	}
	return places
}

func (p *place) isDuplicateOf(kept *place) bool {
	limitKm := float64(duplicateKm)
	if kept.importance >= dataset.MinProminentImportance {
		limitKm *= 2
	}
	isOfficeOfTown := kept.kind == dataset.Town && p.importance == otherOfficeImportance && p.region.District == kept.region.District
	return isOfficeOfTown || p.pin != nil && p.pin == kept.pin || geo.MeasureKm(p.point, kept.point) <= limitKm
}

func buildPinPlaces(pins *pinIndex, places []*place) []*place {
	placesByPin := groupBy(places, func(p *place) *pin { return p.pin })
	var pinPlaces []*place
	for _, pin := range pins.sorted {
		current := &place{point: pin.point, region: pin.region, pin: pin, kind: dataset.Pin, radiusKm: max(minPinRadiusKm, pin.radiusKm)}
		current.name = findPinName(pin, placesByPin[pin])
		pinPlaces = append(pinPlaces, current)
	}
	return pinPlaces
}

// findPinName returns the first central locality among members, or else the office that heads the PIN.
func findPinName(pin *pin, members []*place) string {
	for _, member := range members {
		if member.kind == dataset.Locality && geo.MeasureKm(member.point, pin.point) <= pinCentreKm {
			return member.name
		}
	}
	bestName, bestRank := cmp.Or(pin.region.City, pin.region.District, pin.region.State), -1
	for _, office := range pin.offices {
		name, _ := cleanOfficeName(office.Name)
		rank := map[string]int{"HO": 4, "PO": 2}[office.Type]
		if !institutionPattern.MatchString(name) {
			rank++
		}
		if name != "" && rank > bestRank {
			bestName, bestRank = name, rank
		}
	}
	return removeCityName(bestName, pin.region)
}

// buildRegionPlaces returns each district and state, at its most important place.
func buildRegionPlaces(places []*place) []*place {
	sorted := slices.Clone(places)
	slices.SortStableFunc(sorted, func(a, b *place) int { return cmp.Compare(b.importance, a.importance) })
	var regionPlaces []*place
	isAdded := map[dataset.Region]bool{}
	add := func(region dataset.Region, kind dataset.Kind, importance float64, point geo.Point) {
		if !isAdded[region] {
			isAdded[region] = true
			name := cmp.Or(region.District, region.State)
			regionPlaces = append(regionPlaces, &place{
				name: name, aliases: regionAliases[name], point: point, region: region, kind: kind, importance: importance, radiusKm: regionRadiusKm,
			})
		}
	}
	for _, current := range sorted {
		add(dataset.Region{State: current.region.State}, dataset.State, stateImportance, current.point)
		add(dataset.Region{District: current.region.District, State: current.region.State}, dataset.District, districtImportance, current.point)
	}
	return regionPlaces
}

// createDataset writes an entry for each key of each place. Of the places on one position, only the first is mapped.
func createDataset(places []*place) *dataset.Dataset {
	var data dataset.Dataset
	regionIndexes := map[dataset.Region]uint16{}
	isOccupied := map[dataset.Position]bool{}
	for _, current := range places {
		if _, isListed := regionIndexes[current.region]; !isListed {
			regionIndexes[current.region] = uint16(len(data.Regions))
			data.Regions = append(data.Regions, current.region)
		}
		position := dataset.NewPosition(current.point)
		isMapped := current.kind == dataset.Town || current.kind < dataset.Town && !isOccupied[position] &&
			(!current.isApproximate || current.importance == otherOfficeImportance)
		isOccupied[position] = isOccupied[position] || isMapped
		for index, key := range current.listKeys() {
			data.Entries = append(data.Entries, dataset.Entry{
				Skeleton: placename.ComputeSkeleton(key), Key: key, Name: current.name, Position: position,
				RegionIndex: regionIndexes[current.region], Kind: current.kind, Importance: uint8(math.Round(current.importance)),
				RadiusKm: uint8(math.Round(current.radiusKm)), IsMapped: isMapped && index == 0,
			})
		}
	}
	slices.SortStableFunc(data.Entries, func(a, b dataset.Entry) int {
		return cmp.Or(cmp.Compare(a.Skeleton, b.Skeleton), cmp.Compare(a.Key, b.Key))
	})
	return &data
}
