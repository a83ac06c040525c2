package main

import (
	"cmp"
	_ "embed"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/gazetteer/placename"
	"aaspaas/internal/geo"
)

//go:embed tables/cities.txt
var citiesTable string

const (
	sameTownKm = 10
	// maxCityKm is the farthest that a PIN of a listed city can be from its centre.
	maxCityKm         = 36
	defaultPopulation = 8_000
	// minCityPopulation is the size from which a town's name replaces the district in labels.
	minCityPopulation = 60_000
	// peoplePerOffice caps a population by the post offices nearby, since the source gives some towns that of their district.
	peoplePerOffice = 30_000
)

// city is a row of the cities table.
type city struct {
	names       []string
	centrePin   string
	population  int
	pinPrefixes []string
	point       geo.Point
}

func parseCities(table string) ([]*city, error) {
	var cities []*city
	for _, line := range listTableLines(table) {
		fields := splitTrimmed(line, "|")
		if len(fields) != 4 {
			return nil, fmt.Errorf("cities table: %q has %d fields, expected 4", line, len(fields))
		}
		thousands, err := strconv.Atoi(fields[2])
		if err != nil {
			return nil, fmt.Errorf("cities table: population of %q: %w", fields[0], err)
		}
		cities = append(cities, &city{
			names: splitTrimmed(fields[0], "/"), centrePin: fields[1], population: thousands * 1000, pinPrefixes: strings.Fields(fields[3]),
		})
	}
	return cities, nil
}

// buildTowns returns the listed cities and the source's towns, largest first. A town within a listed city becomes a locality.
func buildTowns(towns []town, cities []*city, pins *pinIndex) ([]*place, error) {
	var places []*place
	for _, city := range cities {
		centre := pins.byCode[city.centrePin]
		if centre == nil {
			return nil, fmt.Errorf("cities table: %s has the unknown PIN %s", city.names[0], city.centrePin)
		}
		merged := town{name: city.names[0], aliases: slices.Clone(city.names[1:]), point: centre.point, population: city.population}
		towns = slices.DeleteFunc(towns, func(other town) bool {
			isSame := slices.Contains(city.names, other.name) && geo.MeasureKm(other.point, centre.point) < 2*sameTownKm
			if isSame {
				merged.aliases = append(merged.aliases, slices.DeleteFunc(slices.Clone(other.aliases), isLatin)...)
			}
			if isSame && other.name == merged.name && geo.MeasureKm(other.point, centre.point) < sameTownKm {
				merged.point = other.point
			}
			return isSame
		})
		city.point = merged.point
		places = append(places, createTown(merged, centre.region))
	}
	townsByKey := groupBy(towns, town.computeKey)
	for _, town := range towns {
		// The source lists the name of a district's main town among the aliases of its smaller ones.
		town.aliases = slices.DeleteFunc(slices.Clone(town.aliases), func(alias string) bool {
			return slices.ContainsFunc(townsByKey[placename.ComputeKey(alias)], town.isSmallerThan)
		})
		nearest := pins.findNearest(town.point, 40)
		town.population = min(cmp.Or(town.population, defaultPopulation), estimateMaxPopulation(town, nearest))
		current := createTown(town, findTownRegion(town, nearest))
		if city := findListedCity(nearest[0], cities); city != nil && geo.MeasureKm(town.point, nearest[0].point) < 5 {
			current.kind, current.region.City = dataset.Locality, city.names[0]
			current.importance, current.radiusKm = minLocalityImportance, localityRadiusKm
		}
		places = append(places, current)
	}
	slices.SortStableFunc(places, func(a, b *place) int { return cmp.Compare(b.importance, a.importance) })
	return places, nil
}

func (t town) computeKey() string { return placename.ComputeKey(t.name) }

func (t town) isSmallerThan(other town) bool { return t.population < other.population }

func createTown(town town, region dataset.Region) *place {
	if town.population >= minCityPopulation && !town.isSuburb {
		region.City = town.name
	}
	return &place{
		name: town.name, aliases: town.aliases, point: town.point, region: region, kind: dataset.Town,
		importance: clamp(20*math.Log10(float64(town.population))-42, dataset.MinProminentImportance, 100),
		radiusKm:   clamp(20+math.Sqrt(float64(town.population))/150, 20, 45),
		extentKm:   2 + math.Sqrt(float64(town.population))/130,
	}
}

// findTownRegion prefers the region of a nearby office of the same name, since the nearest PIN can lie across a border.
func findTownRegion(town town, nearest []*pin) dataset.Region {
	var offices []office
	for _, pin := range nearest[:10] {
		for _, office := range pin.offices {
			if strings.HasPrefix(strings.ToLower(office.Name), strings.ToLower(town.name)+" ") {
				offices = append(offices, office)
			}
		}
	}
	return cmp.Or(findRegion(offices), nearest[0].region)
}

func estimateMaxPopulation(town town, nearest []*pin) int {
	officeCount := 1
	for _, pin := range nearest {
		for _, office := range pin.offices {
			if !office.isBranch() && !office.isOlder() && geo.MeasureKm(town.point, pin.point) < sameTownKm {
				officeCount++
			}
		}
	}
	return officeCount * peoplePerOffice
}

// findListedCity returns the city in range with the longest prefix of the PIN, or nil.
func findListedCity(pin *pin, cities []*city) *city {
	var best *city
	bestLength := 0
	for _, city := range cities {
		for _, prefix := range city.pinPrefixes {
			if len(prefix) > bestLength && strings.HasPrefix(pin.code, prefix) && geo.MeasureKm(pin.point, city.point) <= maxCityKm {
				best, bestLength = city, len(prefix)
			}
		}
	}
	return best
}

// assignCities gives each PIN its listed city, or else the largest city whose extent covers it.
func assignCities(pins *pinIndex, cities []*city, towns []*place) {
	for _, pin := range pins.sorted {
		if city := findListedCity(pin, cities); city != nil {
			pin.region.City = city.names[0]
			continue
		}
		for _, town := range towns {
			if town.region.City == town.name && town.region.State == pin.region.State && geo.MeasureKm(pin.point, town.point) <= town.extentKm {
				pin.region.City = town.name
				break
			}
		}
	}
}

// listTableLines returns the lines of a table that are neither blank nor comments.
func listTableLines(table string) []string {
	return slices.DeleteFunc(splitTrimmed(table, "\n"), func(line string) bool { return line == "" || line[0] == '#' })
}

func splitTrimmed(text, separator string) []string {
	parts := strings.Split(text, separator)
	for index, part := range parts {
		parts[index] = strings.TrimSpace(part)
	}
	return parts
}
