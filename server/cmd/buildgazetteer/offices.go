package main

import (
	"slices"
	"strings"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/geo"
)

const (
	olderOfficeImportance  = 5
	branchOfficeImportance = 10
	otherOfficeImportance  = 20
)

// buildOffices returns a place for each post office, current ones first.
func buildOffices(sources *sources, pins *pinIndex) []*place {
	var places []*place
	for _, office := range slices.Concat(sources.offices, sources.olderOffices) {
		name, bracketed := cleanOfficeName(office.Name)
		pin := pins.byCode[office.Pin]
		if pin == nil || name == "" {
			continue
		}
		current := &place{
			name: removeCityName(name, pin.region), point: pin.point, region: pin.region, pin: pin,
			kind: dataset.Village, importance: getOfficeImportance(office), isApproximate: true,
		}
		if pins.isPlausible(pin.code, office.getPoint()) && geo.MeasureKm(office.getPoint(), pin.point) <= pin.radiusKm {
			current.point, current.isApproximate = office.getPoint(), false
		}
		if institutionPattern.MatchString(current.name) || pin.region.City != "" && !office.isBranch() && !isLocalityName(current.name) {
			current.kind = dataset.Office
		}
		// Brackets hold either the locality of an institution, or a district that tells equal names apart.
		if institutionPattern.MatchString(name) || strings.Contains(name, " Park") {
			current.aliases = slices.DeleteFunc(bracketed, func(alias string) bool {
				return strings.EqualFold(alias, pin.region.City) || strings.EqualFold(alias, pin.region.District)
			})
		}
		places = append(places, current)
	}
	return places
}

func getOfficeImportance(office office) float64 {
	switch {
	case office.isOlder():
		return olderOfficeImportance
	case office.isBranch():
		return branchOfficeImportance
	default:
		return otherOfficeImportance
	}
}

// removeCityName shortens "Sector 12 Noida" and "Noida Sector 12", since the label adds the city.
func removeCityName(name string, region dataset.Region) string {
	if region.City == "" {
		return name
	}
	if sector, isSector := strings.CutPrefix(name, region.City+" Sector"); isSector && sector != "" {
		return "Sector" + sector
	}
	if shortened := strings.TrimSuffix(name, " "+region.City); strings.Contains(shortened, " ") {
		return strings.TrimRight(shortened, " ,-")
	}
	return name
}
