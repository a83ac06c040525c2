package gazetteer

import (
	"slices"
	"testing"

	"pgregory.net/rapid"

	"aaspaas/internal/geo"
	"aaspaas/internal/testcases"
)

var pune = geo.Bounds{South: 18.4, West: 73.7, North: 18.65, East: 74}

func listLabelNames(t *testing.T, zoom int) []string {
	t.Helper()
	var names []string
	for _, label := range mustLoad(t).ListLabels(pune, zoom) {
		names = append(names, label.Name)
	}
	return names
}

func TestReverseNamesLocality(t *testing.T) {
	if place := mustLoad(t).Reverse(kothrud); place.Label != kothrudLabel {
		t.Errorf("Reverse = %+v, expected %q", place, kothrudLabel)
	}
}

func TestReversePrefersLocalityToOfficeUnderPoint(t *testing.T) {
	office := searchFirst(t, "Film Institute Pune", nil)

	place := mustLoad(t).Reverse(office.Point)

	if office.Name != "Film Institute" || place.Name == office.Name {
		t.Errorf("Reverse at %q = %q, expected a locality", office.Name, place.Name)
	}
}

func TestReverseNamesSmallTown(t *testing.T) {
	if place := mustLoad(t).Reverse(geo.Point{Lat: 17.28, Lng: 74.18}); place.Label != "Karad, Satara, Maharashtra" {
		t.Errorf("Reverse = %+v, expected Karad", place)
	}
}

func TestReverseNamesAndKeepsAnyPointInIndia(t *testing.T) {
	gazetteer := mustLoad(t)
	testcases.CheckProperty(t, func(t *rapid.T) {
		point := geo.Point{
			Lat: rapid.Float64Range(geo.India.South, geo.India.North).Draw(t, "lat"),
			Lng: rapid.Float64Range(geo.India.West, geo.India.East).Draw(t, "lng"),
		}

		if place := gazetteer.Reverse(point); place.Name == "" || place.Point != point {
			t.Fatalf("Reverse(%v) = %+v", point, place)
		}
	})
}

func TestListLabelsPutsCityFirst(t *testing.T) {
	if names := listLabelNames(t, 12); names[0] != "Pune" {
		t.Errorf("first label = %q, expected Pune", names[0])
	}
}

func TestListLabelsAddsLocalitiesAtCityZoom(t *testing.T) {
	if slices.Contains(listLabelNames(t, 9), "Kothrud") || !slices.Contains(listLabelNames(t, 10), "Kothrud") {
		t.Error("expected Kothrud from zoom 10")
	}
}

func TestListLabelsOmitsOfficeNames(t *testing.T) {
	names := listLabelNames(t, 18)

	for _, office := range []string{"C D A", "Srpf", "Film Institute"} {
		if slices.Contains(names, office) {
			t.Errorf("labels contain the office %q", office)
		}
	}
}

func BenchmarkReverse(b *testing.B) {
	gazetteer := mustLoad(b)
	for b.Loop() {
		gazetteer.Reverse(kothrud)
	}
}
