package main

import (
	_ "embed"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/gazetteer/placename"
	"aaspaas/internal/geo"
)

//go:embed tables/localities.txt
var localitiesTable string

const (
	minLocalityImportance = 45
	maxLocalityImportance = 60
	localityRadiusKm      = 4
	// A locality takes the point of a town or office of its name within this distance of its PIN.
	sameNameTownKm   = 4
	sameNameOfficeKm = 3
)

var (
	localityPattern = regexp.MustCompile(`^(.+) ([0-9]{6}(?:\+[0-9]{6})*)$`)
	// numberedPattern matches "Dwarka Sector 10", which people also write as "Sector 10 Dwarka".
	numberedPattern = regexp.MustCompile(`^(.+) ((?:Sector|Phase) [0-9]+|[0-9]+\w\w (?:Block|Phase|Stage))$`)
)

// buildLocalities returns the places of the localities table, and an error for every row whose PIN
// is unknown or outside its city. knownPlaces supplies better points than a PIN's.
func buildLocalities(table string, pins *pinIndex, knownPlaces []*place) ([]*place, error) {
	knownByKey := groupBy(knownPlaces, func(known *place) string { return placename.ComputeKey(known.name) })
	var localities []*place
	var rowErrors []error
	cityName, rank := "", 0
	for _, line := range listTableLines(table) {
		if strings.HasPrefix(line, "[") {
			cityName, rank = strings.Trim(line, "[]"), 0
			continue
		}
		for _, row := range splitTrimmed(line, ";") {
			locality, err := parseLocality(row, cityName, pins)
			if err != nil {
				rowErrors = append(rowErrors, fmt.Errorf("localities table: %s: %q: %w", cityName, row, err))
				continue
			}
			locality.importance = max(minLocalityImportance+1, maxLocalityImportance-float64(rank/8))
			refinePoint(locality, knownByKey)
			localities = append(localities, locality)
			rank++
		}
	}
	return localities, errors.Join(rowErrors...)
}

func parseLocality(row, cityName string, pins *pinIndex) (*place, error) {
	groups := localityPattern.FindStringSubmatch(row)
	if groups == nil {
		return nil, errors.New("expected a name and a PIN")
	}
	names, codes := splitTrimmed(groups[1], "/"), strings.Split(groups[2], "+")
	var centre geo.Point
	for _, code := range codes {
		pin := pins.byCode[code]
		if pin == nil {
			return nil, fmt.Errorf("PIN %s is unknown", code)
		}
		if pin.region.City != cityName {
			return nil, fmt.Errorf("PIN %s is outside the city", code)
		}
		centre.Lat += pin.point.Lat / float64(len(codes))
		centre.Lng += pin.point.Lng / float64(len(codes))
	}
	aliases := slices.Clone(names[1:])
	for _, name := range names {
		if parts := numberedPattern.FindStringSubmatch(name); parts != nil {
			aliases = append(aliases, parts[2]+" "+parts[1])
		}
	}
	ownPin := pins.byCode[codes[0]]
	return &place{
		name: names[0], aliases: aliases, point: centre, region: ownPin.region, pin: ownPin,
		kind: dataset.Locality, radiusKm: localityRadiusKm,
	}, nil
}

func refinePoint(locality *place, knownByKey map[string][]*place) {
	for _, key := range locality.listKeys() {
		for _, known := range knownByKey[key] {
			distanceKm := geo.MeasureKm(locality.point, known.point)
			if known.pin == nil && distanceKm <= sameNameTownKm || !known.isApproximate && distanceKm <= sameNameOfficeKm {
				locality.point = known.point
				return
			}
		}
	}
}
