// Command buildlayers turns Natural Earth and GSHHG shapefiles into the overview that package tile embeds.
// docs/maps.md says where to get them.
package main

import (
	"errors"
	"flag"
	"log"
	"os"
	"path/filepath"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"

	"aaspaas/internal/tile"
)

var sources = []struct {
	layer   tile.Layer
	path    string
	convert func(parts []orb.LineString) []orb.LineString
}{
	{tile.Land, "gshhs/f/GSHHS_f_L1.shp", convertLand},
	{tile.Water, "gshhs/f/GSHHS_f_L2.shp", convertLakes},
	{tile.BuiltUp, "natural_earth/cultural/ne_10m_urban_areas.shp", convertBuiltUpAreas},
	{tile.River, "natural_earth/physical/ne_10m_rivers_lake_centerlines.shp", convertLines},
	{tile.Railway, "natural_earth/cultural/ne_10m_railroads.shp", convertLines},
	{tile.Highway, "natural_earth/cultural/ne_10m_roads.shp", convertLines},
}

func main() {
	shapefileDirectory := flag.String("shapefiles", "", "the directory that holds gshhs/ and natural_earth/")
	outputPath := flag.String("output", "internal/tile/overview.mvt.gz", "the file to write")
	flag.Parse()
	if err := buildOverview(*shapefileDirectory, *outputPath); err != nil {
		log.Fatal(err)
	}
}

func buildOverview(shapefileDirectory, outputPath string) error {
	if shapefileDirectory == "" {
		return errors.New("-shapefiles is required")
	}
	var layers mvt.Layers
	for _, source := range sources {
		parts, err := readShapefile(filepath.Join(shapefileDirectory, source.path))
		if err != nil {
			return err
		}
		for _, part := range parts {
			projectToWorld(part)
		}
		layer := &mvt.Layer{Name: string(source.layer), Version: 2, Extent: tile.OverviewExtent}
		for _, path := range source.convert(parts) {
			layer.Features = append(layer.Features, geojson.NewFeature(path))
		}
		log.Printf("layer %s has %d paths", layer.Name, len(layer.Features))
		layers = append(layers, layer)
	}
	content, err := mvt.MarshalGzipped(layers)
	if err != nil {
		return err
	}
	return os.WriteFile(outputPath, content, 0o644)
}
