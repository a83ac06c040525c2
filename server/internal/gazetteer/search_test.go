package gazetteer

import (
	"strings"
	"testing"

	"aaspaas/internal/gazetteer/placename"
	"aaspaas/internal/geo"
)

const kothrudLabel = "Kothrud, Pune, Maharashtra"

var (
	kothrud = geo.Point{Lat: 18.5074, Lng: 73.8077}
	delhi   = geo.Point{Lat: 28.61, Lng: 77.21}
	jaipur  = geo.Point{Lat: 26.91, Lng: 75.79}
)

func mustLoad(t testing.TB) *Gazetteer {
	t.Helper()
	gazetteer, err := Load()
	if err != nil {
		t.Fatal(err)
	}
	return gazetteer
}

func searchFirst(t *testing.T, text string, bias *geo.Point) Place {
	t.Helper()
	places := mustLoad(t).Search(text, bias, 1)
	if len(places) != 1 {
		t.Fatalf("Search(%q) returned %d places, expected 1", text, len(places))
	}
	return places[0]
}

func TestSearchFindsPlaceAsPeopleTypeIt(t *testing.T) {
	for _, test := range []struct{ name, text, expectedLabel string }{
		{"locality", "Kothrud", kothrudLabel},
		{"locality then city", "kothrud pune", kothrudLabel},
		{"city then locality", "PUNE KOTHRUD", kothrudLabel},
		{"own label", kothrudLabel, kothrudLabel},
		{"PIN", "411038", kothrudLabel},
		{"PIN with a space", "411 038", kothrudLabel},
		{"PIN in Devanagari digits", "४११०३८", kothrudLabel},
		{"prefix", "kothr", kothrudLabel},
		{"prefix that sounds like a town", "white", "Whitefield, Bengaluru, Karnataka"},
		{"prefix of the city", "malviya nagar jai", "Malviya Nagar, Jaipur, Rajasthan"},
		{"village", "Ralegan Siddhi", "Ralegan Siddhi, Ahmednagar, Maharashtra"},
		{"town in a named state", "Aurangabad Bihar", "Aurangabad, Bihar"},
		{"former name", "Bangalore", "Bengaluru, Karnataka"},
		{"former name that another town has", "Aurangabad", "Chhatrapati Sambhajinagar, Maharashtra"},
		{"former name of the city", "Sector 56 Gurgaon", "Sector 56, Gurugram, Haryana"},
		{"wrong vowels", "kormangla banglore", "Koramangala, Bengaluru, Karnataka"},
		{"missing consonant", "Marathahali Benaluru", "Marathahalli, Bengaluru, Karnataka"},
		{"swapped letters", "Whitefeild", "Whitefield, Bengaluru, Karnataka"},
		{"missing space", "vimannagar", "Viman Nagar, Pune, Maharashtra"},
		{"initials", "J.P. Nagar, Bengaluru", "JP Nagar, Bengaluru, Karnataka"},
		{"direction initial", "Andheri (W)", "Andheri West, Mumbai, Maharashtra"},
		{"abbreviated sector", "sec-62 noida", "Sector 62, Noida, Uttar Pradesh"},
		{"sector before its locality", "Sector 10 Dwarka", "Dwarka Sector 10, New Delhi, Delhi"},
		{"filler word in a name", "Mandi House", "Mandi House, New Delhi, Delhi"},
		{"neighbouring city", "Vashi Mumbai", "Vashi, Navi Mumbai, Maharashtra"},
		{"Devanagari", "कोथरूड पुणे", kothrudLabel},
		{"Devanagari direction", "अंधेरी पूर्व", "Andheri East, Mumbai, Maharashtra"},
		{"Devanagari with a nukta", "गुड़गांव", "Gurugram, Haryana"},
		{"Kannada", "ಕೋರಮಂಗಲ", "Koramangala, Bengaluru, Karnataka"},
		{"full address", "Flat 4, near City Pride, Kothrud, Pune 411038", kothrudLabel},
		{"full address without commas", "B-204 Sunshine Apartments Sector 50 Noida UP 201301", "Sector 50, Noida, Uttar Pradesh"},
		{"landmark that is a place", "opp Karve Nagar, Kothrud, Pune", kothrudLabel},
		{"unknown locality with a PIN", "Xyzabad, Pune 411038", kothrudLabel},
		{"largest of equal names", "Hyderabad", "Hyderabad, Telangana"},
	} {
		t.Run(test.name, func(t *testing.T) {
			place := searchFirst(t, test.text, nil)

			if place.Label != test.expectedLabel || place.IsCityFallback {
				t.Errorf("Search(%q) = %+v, expected %q", test.text, place, test.expectedLabel)
			}
		})
	}
}

func TestSearchOffersCityForUnknownLocality(t *testing.T) {
	for text, expectedLabel := range map[string]string{
		"Xyzabad Pune":        "Pune, Maharashtra",
		"Koramangala, Pune":   "Pune, Maharashtra",
		"Sector 62 Faridabad": "Faridabad, Haryana",
	} {
		if place := searchFirst(t, text, nil); place.Label != expectedLabel || !place.IsCityFallback {
			t.Errorf("Search(%q) = %+v, expected a fallback to %q", text, place, expectedLabel)
		}
	}
}

func TestSearchPrefersPlaceNearBias(t *testing.T) {
	for _, bias := range []geo.Point{delhi, jaipur} {
		if place := searchFirst(t, "Malviya Nagar", &bias); geo.MeasureKm(place.Point, bias) > 20 {
			t.Errorf("Search with bias %v = %+v, expected a place within 20 km", bias, place)
		}
	}
}

func TestSearchPrefersTypedCityToBias(t *testing.T) {
	if place := searchFirst(t, "Malviya Nagar Jaipur", &delhi); place.Label != "Malviya Nagar, Jaipur, Rajasthan" {
		t.Errorf("Search = %+v, expected the locality in Jaipur", place)
	}
}

func TestSearchReturnsNothingWithoutKnownName(t *testing.T) {
	for _, text := range []string{"", " , ", "qqqzzzx", "000000", "\x00", "🙂"} {
		if places := mustLoad(t).Search(text, nil, 5); len(places) != 0 {
			t.Errorf("Search(%q) = %+v, expected no places", text, places)
		}
	}
}

func TestSearchFindsEveryWellKnownPlaceByItsLabel(t *testing.T) {
	gazetteer := mustLoad(t)
	for index := range gazetteer.prominentEntries {
		entry := &gazetteer.prominentEntries[index]
		// A label without a city or district can fit two places of one state.
		if expected := gazetteer.toPlace(entry); entry.Importance > 45 && strings.Count(expected.Label, ",") == 2 && entry.IsMapped {
			if place := searchFirst(t, expected.Label, nil); geo.MeasureKm(place.Point, expected.Point) > 5 {
				t.Errorf("Search(%q) = %+v", expected.Label, place)
			}
		}
	}
}

func TestDatasetKeysMatchPlacenamePackage(t *testing.T) {
	for _, entry := range mustLoad(t).prominentEntries {
		if entry.IsMapped && entry.Key != placename.ComputeKey(entry.Name) || entry.Skeleton != placename.ComputeSkeleton(entry.Key) {
			t.Fatalf("entry %+v has stale keys: rebuild the dataset", entry)
		}
	}
}

func FuzzSearch(f *testing.F) {
	for _, text := range []string{"Flat 4, near X, Kothrud, Pune 411038", "गुड़गांव", "sec-0 ii 1st", "near", "\xff्", strings.Repeat("a b ", 30)} {
		f.Add(text)
	}
	gazetteer := mustLoad(f)
	f.Fuzz(func(t *testing.T, text string) {
		for _, phrase := range parseQuery(text).phrases {
			if phrase.key == "" || phrase.words == 0 {
				t.Fatalf("parseQuery(%q) has the empty phrase %+v", text, phrase)
			}
		}
		for _, place := range gazetteer.Search(text, &kothrud, 5) {
			if place.Name == "" || !geo.India.Contains(place.Point) {
				t.Fatalf("Search(%q) returned the invalid place %+v", text, place)
			}
		}
	})
}

func BenchmarkSearch(b *testing.B) {
	gazetteer := mustLoad(b)
	for name, text := range map[string]string{
		"one letter": "k", "prefix": "kothr", "locality and city": "kothrud pune", "common name": "rampur bihar",
		"misspelling": "kormangla banglore", "Devanagari": "कोथरूड पुणे", "full address": "Flat 4, near City Pride, Kothrud, Pune 411038",
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				gazetteer.Search(text, &kothrud, 20)
			}
		})
	}
}

func BenchmarkLoad(b *testing.B) {
	for b.Loop() {
		if _, err := decodeGazetteer(); err != nil {
			b.Fatal(err)
		}
	}
}
