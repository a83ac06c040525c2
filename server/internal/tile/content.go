package tile

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"
)

// Layer names a kind of shape.
type Layer string

// The overview holds the exported layers. Only an MBTiles file has the others.
const (
	Land    Layer = "land"
	BuiltUp Layer = "built_up"
	Water   Layer = "water"
	River   Layer = "river"
	Railway Layer = "railway"
	Highway Layer = "highway"

	park      Layer = "park"
	building  Layer = "building"
	stream    Layer = "stream"
	lane      Layer = "lane"
	minorRoad Layer = "minor_road"
	majorRoad Layer = "major_road"
)

var tileBound = orb.Bound{Max: orb.Point{Size, Size}}

// clipBound exceeds the tile by more than half of the widest line, so that no line ends inside it.
var clipBound = tileBound.Pad(48)

// tileContent holds what one tile shows, in its pixels.
type tileContent struct {
	// paths holds the rings of area layers, and the lines of the others.
	paths       map[Layer][]orb.LineString
	streetNames []streetName
	// hasStreets is true for content from an MBTiles file, which has the sea in Water and has no Land.
	hasStreets bool
}

func (l Layer) isArea() bool {
	return l == Land || l == BuiltUp || l == Water || l == park || l == building
}

// addPath adds the part of path that the tile shows.
func (c *tileContent) addPath(layer Layer, path orb.LineString, frame sourceFrame) {
	if !layer.isArea() {
		c.paths[layer] = append(c.paths[layer], clip.LineString(clipBound, frame.toPixels(path))...)
	} else if ring := clip.Ring(clipBound, orb.Ring(frame.toPixels(path))); len(ring) > 0 {
		c.paths[layer] = append(c.paths[layer], orb.LineString(ring))
	}
}

// sourceFrame converts the coordinates of a vector tile to the pixels of that tile or of one inside it.
type sourceFrame struct {
	scale  float64
	offset orb.Point
}

func newSourceFrame(source maptile.Tile, extent uint32, target maptile.Tile) sourceFrame {
	levels := target.Z - source.Z
	return sourceFrame{
		scale:  float64(uint64(Size)<<levels) / float64(extent),
		offset: orb.Point{float64(target.X-source.X<<levels) * Size, float64(target.Y-source.Y<<levels) * Size},
	}
}

func (f sourceFrame) toPixel(point orb.Point) orb.Point {
	return orb.Point{point.X()*f.scale - f.offset.X(), point.Y()*f.scale - f.offset.Y()}
}

func (f sourceFrame) toPixels(path orb.LineString) orb.LineString {
	pixels := make(orb.LineString, len(path))
	for index, point := range path {
		pixels[index] = f.toPixel(point)
	}
	return pixels
}

// isVisible reports whether a bound in source coordinates reaches the tile.
func (f sourceFrame) isVisible(bound orb.Bound) bool {
	return clipBound.Intersects(orb.Bound{Min: f.toPixel(bound.Min), Max: f.toPixel(bound.Max)})
}

// listPaths returns the lines or rings of a geometry.
func listPaths(geometry orb.Geometry) (paths []orb.LineString) {
	switch typed := geometry.(type) {
	case orb.LineString:
		return []orb.LineString{typed}
	case orb.MultiLineString:
		return typed
	case orb.Polygon:
		for _, ring := range typed {
			paths = append(paths, orb.LineString(ring))
		}
	case orb.MultiPolygon:
		for _, polygon := range typed {
			paths = append(paths, listPaths(polygon)...)
		}
	}
	return paths
}
