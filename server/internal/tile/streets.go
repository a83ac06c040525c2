package tile

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	_ "modernc.org/sqlite" // registers the driver "sqlite"
)

const firstStreetZoom = 11

// layersBySource maps a layer of the OpenMapTiles schema, or "layer/class", to what it is drawn as.
// Everything else is left out, borders above all.
var layersBySource = map[string]Layer{
	"water":                    Water,
	"waterway/river":           River,
	"waterway/canal":           stream,
	"waterway/stream":          stream,
	"park":                     park,
	"landcover/grass":          park,
	"landcover/wood":           park,
	"landuse/pitch":            park,
	"landuse/playground":       park,
	"building":                 building,
	"transportation/motorway":  Highway,
	"transportation/trunk":     Highway,
	"transportation/primary":   Highway,
	"transportation/secondary": majorRoad,
	"transportation/tertiary":  majorRoad,
	"transportation/minor":     minorRoad,
	"transportation/service":   lane,
	"transportation/track":     lane,
	"transportation/rail":      Railway,
	"transportation/transit":   Railway,
}

// streetSource reads an MBTiles file of gzipped vector tiles in the OpenMapTiles schema.
type streetSource struct {
	db      *sql.DB
	maxZoom maptile.Zoom
}

func openStreetSource(ctx context.Context, path string) (*streetSource, error) {
	db, err := sql.Open("sqlite", "file:"+url.PathEscape(path)+"?mode=ro&immutable=1")
	if err != nil {
		return nil, err
	}
	source := &streetSource{db: db}
	const query = `SELECT zoom.value FROM metadata zoom, metadata format
		WHERE zoom.name = 'maxzoom' AND format.name = 'format' AND format.value = 'pbf'`
	if err := db.QueryRowContext(ctx, query).Scan(&source.maxZoom); err != nil {
		err = fmt.Errorf("MBTILES_PATH %q must be an MBTiles file with format pbf and a maxzoom: %w", path, err)
		return nil, errors.Join(err, db.Close())
	}
	return source, nil
}

// readContent enlarges the deepest stored tile for a zoom beyond it. hasStreets is false where the file has no data.
func (s *streetSource) readContent(ctx context.Context, tile maptile.Tile) (tileContent, error) {
	source, _ := tile.Range(min(tile.Z, s.maxZoom))
	sourceLayers, err := s.readVectorTile(ctx, source)
	if err != nil {
		return tileContent{}, fmt.Errorf("read a zoom %d tile of MBTILES_PATH: %w", source.Z, err)
	}
	content := tileContent{paths: map[Layer][]orb.LineString{}}
	for _, sourceLayer := range sourceLayers {
		frame := newSourceFrame(source, sourceLayer.Extent, tile)
		for _, feature := range sourceLayer.Features {
			content.addFeature(sourceLayer.Name, feature, frame)
		}
	}
	return content, nil
}

func (s *streetSource) readVectorTile(ctx context.Context, tile maptile.Tile) (mvt.Layers, error) {
	const query = `SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?`
	rowFromSouth := uint32(1)<<tile.Z - 1 - tile.Y
	var data []byte
	err := s.db.QueryRowContext(ctx, query, tile.Z, tile.X, rowFromSouth).Scan(&data)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return mvt.UnmarshalGzipped(data)
}

func (c *tileContent) addFeature(sourceLayer string, feature *geojson.Feature, frame sourceFrame) {
	class, _ := feature.Properties["class"].(string)
	name, _ := feature.Properties["name:latin"].(string)
	if sourceLayer == "transportation_name" && name != "" && layersBySource["transportation/"+class] != Railway {
		for _, path := range listPaths(feature.Geometry) {
			c.streetNames = append(c.streetNames, streetName{text: name, path: frame.toPixels(path)})
		}
		return
	}
	layer, isDrawn := layersBySource[sourceLayer]
	if !isDrawn {
		layer, isDrawn = layersBySource[sourceLayer+"/"+class]
	}
	if !isDrawn {
		return
	}
	c.hasStreets = true
	for _, path := range listPaths(feature.Geometry) {
		if frame.isVisible(path.Bound()) {
			c.addPath(layer, path, frame)
		}
	}
}
