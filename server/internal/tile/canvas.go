package tile

import (
	"image"
	"image/color"
	"math"

	"github.com/fogleman/gg"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"aaspaas/internal/gazetteer"
	"aaspaas/internal/geo"
)

const (
	casingWidth              = 1.5
	firstCasingZoom          = 9
	firstBuildingZoom        = 15
	firstSettlementZoom      = 13
	lastSettlementGrowthZoom = 15
	// settlementRadius is about 550 m at firstSettlementZoom.
	settlementRadius = 60
	gridSpacing      = 64
	gridDotRadius    = 2.5
)

// canvas draws one tile.
type canvas struct {
	*gg.Context
	image  *image.RGBA
	tile   maptile.Tile
	zoom   int
	colors palette
	faces  faces
}

func newCanvas(key Key) (*canvas, error) {
	faces, err := newFaces()
	if err != nil {
		return nil, err
	}
	colors := lightPalette
	if key.IsDark {
		colors = darkPalette
	}
	pixels := image.NewRGBA(image.Rect(0, 0, Size, Size))
	return &canvas{Context: gg.NewContextForRGBA(pixels), image: pixels, tile: key.Tile, zoom: int(key.Tile.Z), colors: colors, faces: faces}, nil
}

// toPixel rounds in world pixels, which gives a point the same position on every tile.
func (c *canvas) toPixel(point geo.Point) image.Point {
	world := maptile.Fraction(orb.Point{point.Lng, point.Lat}, c.tile.Z)
	return image.Pt(int(world.X()*Size)-int(c.tile.X)*Size, int(world.Y()*Size)-int(c.tile.Y)*Size)
}

func (c *canvas) drawOverview(content tileContent, places []gazetteer.Label) {
	c.SetColor(c.colors.countryside)
	c.Clear()
	c.fillRings(content.paths[BuiltUp], c.colors.ground)
	c.drawSettlements(places)
	opacity := getOverviewOpacity(c.zoom)
	if opacity < 1 {
		c.drawGrid()
	}
	if opacity > 0 {
		c.drawLines(content.paths, opacity)
	}
	c.fillRings(content.paths[Water], c.colors.water)
	// The sea is what the land leaves of the tile. It comes last, to hide ferry routes.
	c.SetFillRuleEvenOdd()
	c.fillRings(append(content.paths[Land], orb.LineString(clipBound.ToRing())), c.colors.water)
	c.SetFillRuleWinding()
}

// drawSettlements lightens the surroundings of each place.
func (c *canvas) drawSettlements(places []gazetteer.Label) {
	if c.zoom < firstSettlementZoom {
		return
	}
	radius := settlementRadius << (min(c.zoom, lastSettlementGrowthZoom) - firstSettlementZoom)
	for _, place := range places {
		if center := c.toPixel(place.Point); center.In(c.image.Rect.Inset(-radius - 1)) {
			c.DrawCircle(float64(center.X), float64(center.Y), float64(radius))
		}
	}
	c.SetColor(c.colors.settlement)
	c.Fill()
}

func (c *canvas) drawStreets(paths map[Layer][]orb.LineString) {
	c.SetColor(c.colors.ground)
	c.Clear()
	c.fillRings(paths[park], c.colors.park)
	c.fillRings(paths[Water], c.colors.water)
	if c.zoom >= firstBuildingZoom {
		c.fillRings(paths[building], c.colors.building)
	}
	c.drawLines(paths, 1)
}

func (c *canvas) drawLines(paths map[Layer][]orb.LineString, opacity float64) {
	stroke := func(layer Layer, lineColor color.RGBA, extraWidth float64) {
		style := lineStyles[layer]
		if c.zoom >= style.firstZoom {
			c.tracePaths(paths[layer])
			c.SetColor(blendColors(lineColor, c.colors.ground, opacity))
			c.SetLineWidth(style.firstWidth*math.Pow(style.growth, float64(c.zoom-style.firstZoom)) + extraWidth)
			c.Stroke()
		}
	}
	stroke(stream, c.colors.water, 0)
	stroke(River, c.colors.water, 0)
	stroke(Railway, c.colors.railway, 0)
	roadLayers := []Layer{lane, minorRoad, majorRoad, Highway}
	if c.zoom >= firstCasingZoom {
		for _, layer := range roadLayers {
			stroke(layer, c.colors.roadCasing, 2*casingWidth)
		}
	}
	for _, layer := range roadLayers {
		stroke(layer, c.colors.road, 0)
	}
}

// drawGrid gives a sparse map a texture, so that dragging it visibly moves it.
func (c *canvas) drawGrid() {
	for y := gridSpacing / 2; y < Size; y += gridSpacing {
		for x := gridSpacing / 2; x < Size; x += gridSpacing {
			c.DrawCircle(float64(x), float64(y), gridDotRadius)
		}
	}
	c.SetColor(c.colors.grid)
	c.Fill()
}

// fillRings fills all rings as one path, so that no seam shows where two of them touch.
func (c *canvas) fillRings(rings []orb.LineString, fillColor color.RGBA) {
	c.tracePaths(rings)
	c.SetColor(fillColor)
	c.Fill()
}

func (c *canvas) tracePaths(paths []orb.LineString) {
	for _, path := range paths {
		c.MoveTo(path[0].X(), path[0].Y())
		for _, point := range path[1:] {
			c.LineTo(point.X(), point.Y())
		}
	}
}
