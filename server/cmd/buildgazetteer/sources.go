package main

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"strconv"
	"strings"

	"aaspaas/internal/geo"
)

type sourcePaths struct {
	offices, pinPoints, towns, townDetails, olderOffices string
}

type sources struct {
	offices      []office
	olderOffices []office
	pinPoints    map[string]geo.Point
	towns        []town
}

type office struct {
	Name     string  `json:"o"`
	Pin      string  `json:"p"`
	Type     string  `json:"t"`
	District string  `json:"i"`
	State    string  `json:"s"`
	Lat      float64 `json:"a"`
	Lng      float64 `json:"n"`
}

type town struct {
	name       string
	aliases    []string
	point      geo.Point
	population int
	isSuburb   bool
}

// Columns of the GeoNames files.
const (
	detailName, detailAliases, detailLat, detailLng = 2, 3, 4, 5
	detailFeature, detailCountry, detailPopulation  = 7, 8, 14
	olderOfficePin, olderOfficeName                 = 1, 2
)

func (o office) isBranch() bool { return o.Type == "BO" }

// isOlder is true for an office of the older list, which has only a name and a PIN.
func (o office) isOlder() bool { return o.Type == "" }

// getPoint returns the office's point, with a swapped pair corrected.
func (o office) getPoint() geo.Point {
	return geo.Point{Lat: min(o.Lat, o.Lng), Lng: max(o.Lat, o.Lng)}
}

func readSources(paths sourcePaths) (*sources, error) {
	offices, officesErr := readOffices(paths.offices)
	olderOffices, olderOfficesErr := readOlderOffices(paths.olderOffices)
	pinPoints, pinPointsErr := readPinPoints(paths.pinPoints)
	towns, townsErr := readTowns(paths.towns, paths.townDetails)
	return &sources{offices: offices, olderOffices: olderOffices, pinPoints: pinPoints, towns: towns},
		errors.Join(officesErr, olderOfficesErr, pinPointsErr, townsErr)
}

func readOffices(path string) ([]office, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	reader, err := gzip.NewReader(bytes.NewReader(content))
	if err != nil {
		return nil, fmt.Errorf("decompress %s: %w", path, err)
	}
	var offices []office
	if err := json.NewDecoder(reader).Decode(&offices); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return offices, nil
}

// readOlderOffices ignores the file's coordinates, which are kilometres off in cities.
func readOlderOffices(path string) ([]office, error) {
	rows, err := readRows(path, olderOfficeName+1)
	var offices []office
	for _, row := range rows {
		offices = append(offices, office{Name: row[olderOfficeName], Pin: row[olderOfficePin]})
	}
	return offices, err
}

// readPinPoints reads a JavaScript module that holds one JSON object.
func readPinPoints(path string) (map[string]geo.Point, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	_, object, _ := bytes.Cut(content, []byte("="))
	var points map[string]geo.Point
	if err := json.NewDecoder(bytes.NewReader(object)).Decode(&points); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return points, nil
}

// readTowns joins current names with the older file's populations and former names, on equal coordinates or a near equal name.
func readTowns(path, detailsPath string) ([]town, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var records []struct {
		Name, Country string
		Lat           float64 `json:"lat,string"`
		Lng           float64 `json:"lng,string"`
	}
	if err := json.Unmarshal(content, &records); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	details, err := readTownDetails(detailsPath)
	if err != nil {
		return nil, err
	}
	var towns []town
	for _, record := range records {
		if record.Country != "IN" {
			continue
		}
		current := town{name: removeDiacritics(record.Name), point: geo.Point{Lat: record.Lat, Lng: record.Lng}}
		for _, detail := range details {
			if detail.point == current.point || detail.name == current.name && geo.MeasureKm(detail.point, current.point) < sameTownKm {
				current.aliases, current.population, current.isSuburb = append(detail.aliases, detail.name), detail.population, detail.isSuburb
			}
		}
		towns = append(towns, current)
	}
	return towns, nil
}

func readTownDetails(path string) ([]town, error) {
	rows, err := readRows(path, detailPopulation+1)
	if err != nil {
		return nil, err
	}
	var towns []town
	for _, row := range rows {
		if row[detailCountry] != "IN" {
			continue
		}
		lat, latErr := strconv.ParseFloat(row[detailLat], 64)
		lng, lngErr := strconv.ParseFloat(row[detailLng], 64)
		population, populationErr := strconv.Atoi(row[detailPopulation])
		if err := errors.Join(latErr, lngErr, populationErr); err != nil {
			return nil, fmt.Errorf("parse %q in %s: %w", row[detailName], path, err)
		}
		towns = append(towns, town{
			name: row[detailName], aliases: selectAliases(strings.Split(row[detailAliases], ",")),
			point: geo.Point{Lat: lat, Lng: lng}, population: population, isSuburb: row[detailFeature] == "PPLX",
		})
	}
	return towns, nil
}

func readRows(path string, minColumnCount int) ([][]string, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var rows [][]string
	for line := range strings.Lines(string(content)) {
		row := strings.Split(line, "\t")
		if len(row) < minColumnCount {
			return nil, fmt.Errorf("%s: line %d has %d columns, expected %d or more", path, len(rows)+1, len(row), minColumnCount)
		}
		rows = append(rows, row)
	}
	return rows, nil
}
