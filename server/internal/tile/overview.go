package tile

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/maptile"
)

// OverviewExtent is the width of the world in the units of the overview.
const OverviewExtent = 1 << 24

// embeddedOverview is one vector tile of the whole world, written by cmd/buildlayers.
// Its rings are stored as lines.
//
//go:embed overview.mvt.gz
var embeddedOverview []byte

type overviewPath struct {
	layer Layer
	path  orb.LineString
	bound orb.Bound
}

// loadOverview decodes the overview when the first tile is drawn.
var loadOverview = sync.OnceValues(func() ([]overviewPath, error) {
	layers, err := mvt.UnmarshalGzipped(embeddedOverview)
	if err != nil {
		return nil, fmt.Errorf("decode overview.mvt.gz: %w", err)
	}
	var paths []overviewPath
	for _, layer := range layers {
		for _, feature := range layer.Features {
			for _, path := range listPaths(feature.Geometry) {
				paths = append(paths, overviewPath{layer: Layer(layer.Name), path: path, bound: path.Bound()})
			}
		}
	}
	return paths, nil
})

func readOverview(tile maptile.Tile) (tileContent, error) {
	paths, err := loadOverview()
	if err != nil {
		return tileContent{}, err
	}
	content := tileContent{paths: map[Layer][]orb.LineString{}}
	frame := newSourceFrame(maptile.Tile{}, OverviewExtent, tile)
	for _, candidate := range paths {
		if frame.isVisible(candidate.bound) {
			content.addPath(candidate.layer, candidate.path, frame)
		}
	}
	return content, nil
}
