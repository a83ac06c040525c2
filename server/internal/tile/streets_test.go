package tile

import (
	"database/sql"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
)

var streetTile = findTile(kothrud, 14)

// buildLineLayer returns a layer with one line from west to east, a quarter of the way down the tile.
func buildLineLayer(name string, properties geojson.Properties) *mvt.Layer {
	feature := geojson.NewFeature(orb.LineString{{0, mvt.DefaultExtent / 4}, {mvt.DefaultExtent, mvt.DefaultExtent / 4}})
	feature.Properties = properties
	return mvt.NewLayer(name, geojson.NewFeatureCollection().Append(feature))
}

func buildRoadLayer() *mvt.Layer {
	return buildLineLayer("transportation", geojson.Properties{"class": "primary"})
}

// createStreetService serves an MBTiles file whose only tile is streetTile.
func createStreetService(t *testing.T, layers ...*mvt.Layer) *Service {
	t.Helper()
	data, err := mvt.MarshalGzipped(layers)
	requireNoError(t, err)
	path := filepath.Join(t.TempDir(), "streets #1.mbtiles")
	db, err := sql.Open("sqlite", path)
	requireNoError(t, err)
	_, err = db.ExecContext(t.Context(), `
		CREATE TABLE metadata (name text, value text);
		CREATE TABLE tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob);
		INSERT INTO metadata VALUES ('format', 'pbf'), ('maxzoom', '14');
		INSERT INTO tiles VALUES (14, ?, ?, ?)`, streetTile.X, 1<<14-1-streetTile.Y, data)
	requireNoError(t, err)
	requireNoError(t, db.Close())
	return createService(t, fixedLabels{}, path)
}

func TestStreetsAreDrawnFromMBTiles(t *testing.T) {
	tile := renderImage(t, createStreetService(t, buildRoadLayer()), Key{Tile: streetTile})

	expectPixel(t, tile, Size/2, Size/4, lightPalette.road)
	expectPixel(t, tile, Size/2, Size/2, lightPalette.ground)
}

func TestStreetsAreEnlargedBeyondTheDeepestStoredZoom(t *testing.T) {
	northEastChild := maptile.New(2*streetTile.X+1, 2*streetTile.Y, 15)

	tile := renderImage(t, createStreetService(t, buildRoadLayer()), Key{Tile: northEastChild})

	expectPixel(t, tile, Size/2, Size/2, lightPalette.road)
}

func TestStreetNameIsWritten(t *testing.T) {
	nameLayer := buildLineLayer("transportation_name", geojson.Properties{"name:latin": "PAUD ROAD"})
	northWestChild := maptile.New(2*streetTile.X, 2*streetTile.Y, 15)

	tile := renderImage(t, createStreetService(t, buildRoadLayer(), nameLayer), Key{Tile: northWestChild})

	if countPixels(tile, lightPalette.label) == 0 {
		t.Error("the tile has no text")
	}
}

func TestBordersAreNotDrawn(t *testing.T) {
	borderLayer := buildLineLayer("boundary", geojson.Properties{"admin_level": 2})
	borderLayer.Features[0].Geometry = orb.LineString{{0, mvt.DefaultExtent / 2}, {mvt.DefaultExtent, mvt.DefaultExtent / 2}}

	tile := renderImage(t, createStreetService(t, buildRoadLayer(), borderLayer), Key{Tile: streetTile})

	expectPixel(t, tile, Size/2, Size/2, lightPalette.ground)
}

func TestOverviewIsDrawnOutsideTheMBTilesFile(t *testing.T) {
	tile := renderImage(t, createStreetService(t, buildRoadLayer()), Key{Tile: findTile(arabianSea, 14)})

	expectPixel(t, tile, 0, 0, lightPalette.water)
}

func TestUnusableMBTilesPathIsNamedAtStartUp(t *testing.T) {
	textPath := filepath.Join(t.TempDir(), "notes.txt")
	requireNoError(t, os.WriteFile(textPath, []byte("not a database"), 0o600))

	for _, path := range []string{textPath, filepath.Join(t.TempDir(), "absent.mbtiles")} {
		if _, err := NewService(t.Context(), fixedLabels{}, path); err == nil || !strings.Contains(err.Error(), "MBTILES_PATH") {
			t.Errorf("NewService(%q) returned %v; expected an error that names MBTILES_PATH", path, err)
		}
	}
}
