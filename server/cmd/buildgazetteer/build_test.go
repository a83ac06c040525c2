package main

import (
	"strings"
	"testing"

	"aaspaas/internal/gazetteer/dataset"
	"aaspaas/internal/geo"
)

var testPins = &pinIndex{byCode: map[string]*pin{
	"411038": {point: geo.Point{Lat: 18.5, Lng: 73.8}, region: dataset.Region{City: "Pune"}},
	"411052": {point: geo.Point{Lat: 18.4, Lng: 73.8}, region: dataset.Region{City: "Pune"}},
	"400050": {point: geo.Point{Lat: 19.1, Lng: 72.8}, region: dataset.Region{City: "Mumbai"}},
}}

func TestBuildLocalitiesRejectsBadRow(t *testing.T) {
	for row, expectedError := range map[string]string{
		"Kothrud 411999":        "PIN 411999 is unknown",
		"Kothrud 400050":        "PIN 400050 is outside the city",
		"Kothrud 411038+400050": "PIN 400050 is outside the city",
		"Kothrud":               "expected a name and a PIN",
	} {
		_, err := buildLocalities("[Pune]\n"+row, testPins, nil)

		if err == nil || !strings.Contains(err.Error(), expectedError) {
			t.Errorf("error for %q = %v, expected %q", row, err, expectedError)
		}
	}
}

func TestBuildLocalitiesPositionsRowBetweenItsPins(t *testing.T) {
	localities, err := buildLocalities("[Pune]\nKarve Road 411038+411052", testPins, nil)
	if err != nil {
		t.Fatal(err)
	}

	if point := localities[0].point; geo.MeasureKm(point, geo.Point{Lat: 18.45, Lng: 73.8}) > 0.01 {
		t.Errorf("point = %v, expected the midpoint", point)
	}
}

func TestCleanOfficeName(t *testing.T) {
	for officeName, expected := range map[string]string{
		"Wakad B.O":                  "Wakad",
		"Aundh S.O (Pune)":           "Aundh",
		"Civil Lines SO North Delhi": "Civil Lines",
		"KOLKATA GPO":                "Kolkata",
		"Sec62 Noida SO":             "Sector 62 Noida",
		"NDC Parvati":                "",
	} {
		if name, _ := cleanOfficeName(officeName); name != expected {
			t.Errorf("cleanOfficeName(%q) = %q, expected %q", officeName, name, expected)
		}
	}
}

func TestGetPointCorrectsSwappedPair(t *testing.T) {
	if point := (office{Lat: 73.8, Lng: 18.5}).getPoint(); point != (geo.Point{Lat: 18.5, Lng: 73.8}) {
		t.Errorf("point = %v, expected latitude 18.5", point)
	}
}

func TestFindMedoidIgnoresOutlier(t *testing.T) {
	near := geo.Point{Lat: 18.5, Lng: 73.8}
	votes := []vote{{geo.Point{Lat: 28, Lng: 77}, 2}, {near, 1.5}, {geo.Point{Lat: 18.51, Lng: 73.8}, 1}}

	if medoid := findMedoid(votes); medoid != near {
		t.Errorf("medoid = %v, expected %v", medoid, near)
	}
}
