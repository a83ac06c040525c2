package integration

import (
	"net/url"
	"strings"
	"testing"

	"aaspaas/internal/api"
	"aaspaas/internal/geo"
)

func (s *testServer) searchPlaces(text, otherParams string) []api.Place {
	return decode[api.PlaceList](s.newAnonymousClient().get("/places?q="+url.QueryEscape(text)+otherParams), 200).Items
}

func TestPlaceSearchReturnsLabelAndPosition(t *testing.T) {
	place := startServer(t).searchPlaces("कोथरूड पुणे", "")[0]

	expectEqual(t, place.Label, "Kothrud, Pune, Maharashtra")
	expectEqual(t, geo.MeasureKm(geo.Point{Lat: place.Lat, Lng: place.Lng}, geo.Point{Lat: 18.5074, Lng: 73.8077}) < 3, true)
}

func TestPlaceSearchMarksCityFallback(t *testing.T) {
	place := startServer(t).searchPlaces("Xyzabad, Pune", "")[0]

	expectEqual(t, place.Name, "Pune")
	expectEqual(t, place.IsCityFallback, true)
}

func TestPlaceSearchUsesPositionAsBias(t *testing.T) {
	server := startServer(t)

	expectEqual(t, server.searchPlaces("Malviya Nagar", "&lat=28.6&lng=77.2")[0].Label, "Malviya Nagar, New Delhi, Delhi")
	expectEqual(t, server.searchPlaces("Malviya Nagar", "&lat=26.9&lng=75.8")[0].Label, "Malviya Nagar, Jaipur, Rajasthan")
}

func TestPlaceSearchHonoursLimit(t *testing.T) {
	expectEqual(t, len(startServer(t).searchPlaces("Rampur", "&limit=3")), 3)
}

func TestPlaceSearchReturnsEmptyListForTextWithoutName(t *testing.T) {
	expectEqual(t, startServer(t).searchPlaces("\x00 🙂", ""), []api.Place{})
}

func TestPlaceSearchRejectsOversizedQuery(t *testing.T) {
	refusal := decode[api.Error](startServer(t).newAnonymousClient().get("/places?q="+strings.Repeat("a", 101)), 422)

	expectEqual(t, refusal.Field, new("q"))
}

func TestPlaceSearchRejectsHalfOfPosition(t *testing.T) {
	startServer(t).newAnonymousClient().get("/places?q=Pune&lat=18.5").expectRefusal(422, "incomplete_position")
}

func TestReverseLookupNamesAndKeepsPosition(t *testing.T) {
	place := decode[api.Place](startServer(t).newAnonymousClient().get("/places/reverse?lat=18.5074&lng=73.8077"), 200)

	expectEqual(t, place, api.Place{Label: "Kothrud, Pune, Maharashtra", Name: "Kothrud", Lat: 18.5074, Lng: 73.8077})
}

func TestReverseLookupRejectsPositionOutsideIndia(t *testing.T) {
	startServer(t).newAnonymousClient().get("/places/reverse?lat=0&lng=0").expectRefusal(422, "outside_india")
}
