package tile

import (
	"context"
	"errors"
	"testing"

	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/semaphore"

	"aaspaas/internal/gazetteer"
	"aaspaas/internal/geo"
)

func TestOpenSeaIsWaterInEachTheme(t *testing.T) {
	service := createService(t, fixedLabels{}, "")
	tile := findTile(arabianSea, 11)

	expectPixel(t, renderImage(t, service, Key{Tile: tile}), 0, 0, lightPalette.water)
	expectPixel(t, renderImage(t, service, Key{Tile: tile, IsDark: true}), 0, 0, darkPalette.water)
}

func TestCoastalTileShowsSeaAndCity(t *testing.T) {
	andheri := geo.Point{Lat: 19.1197, Lng: 72.8468}

	tile := renderImage(t, createService(t, fixedLabels{}, ""), Key{Tile: findTile(andheri, 10)})

	if sea, city := countPixels(tile, lightPalette.water), countPixels(tile, lightPalette.ground); min(sea, city) < Size*Size/10 {
		t.Errorf("tile has %d sea and %d city pixels; expected a tenth of the tile for each", sea, city)
	}
}

func TestOverviewRoadsAreHiddenAtStreetZoom(t *testing.T) {
	service := createService(t, fixedLabels{}, "")
	overviewTile := findTile(geo.Point{Lat: 12.97, Lng: 77.59}, 12)
	if countPixels(renderImage(t, service, Key{Tile: overviewTile}), lightPalette.road) == 0 {
		t.Fatal("the zoom 12 tile has no road")
	}

	for _, tile := range maptile.ChildrenInZoomRange(overviewTile, 14, 14) {
		if count := countPixels(renderImage(t, service, Key{Tile: tile}), lightPalette.road); count > 0 {
			t.Errorf("tile %v has %d road pixels; expected none", tile, count)
		}
	}
}

func TestCachedTileNeedsNoRenderSlot(t *testing.T) {
	service := createService(t, fixedLabels{}, "")
	key := Key{Tile: findTile(kothrud, 12)}
	renderImage(t, service, key)
	service.renderSlots = semaphore.NewWeighted(0)

	_, err := service.GetPNG(createCancelledContext(t), key)

	requireNoError(t, err)
}

func TestCancelledRequestStopsWaitingForRenderSlot(t *testing.T) {
	service := createService(t, fixedLabels{}, "")
	service.renderSlots = semaphore.NewWeighted(0)

	_, err := service.GetPNG(createCancelledContext(t), Key{Tile: findTile(kothrud, 12)})

	if !errors.Is(err, context.Canceled) {
		t.Errorf("err = %v; expected context.Canceled", err)
	}
}

func TestFullCacheEvictsTheOldestTile(t *testing.T) {
	service := createService(t, fixedLabels{}, "")
	oldest := Key{Tile: findTile(kothrud, 12)}
	renderImage(t, service, oldest)
	for x := range uint32(cacheTileCount - 1) {
		service.cache.Add(Key{Tile: maptile.New(x, 0, 18)}, nil)
	}

	renderImage(t, service, Key{Tile: findTile(kothrud, 13)})

	if service.cache.Contains(oldest) {
		t.Error("the cache still holds the oldest tile")
	}
}

func createCancelledContext(t *testing.T) context.Context {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	return ctx
}

func BenchmarkGetPNG(b *testing.B) {
	places, err := gazetteer.Load()
	requireNoError(b, err)
	service := createService(b, places, "")
	delhi := geo.Point{Lat: 28.63, Lng: 77.22}
	for _, benchmark := range []struct {
		name     string
		zoom     maptile.Zoom
		isCached bool
	}{{"cold_zoom_4", 4, false}, {"cold_zoom_9", 9, false}, {"cold_zoom_11", 11, false}, {"cold_zoom_14", 14, false}, {"cached", 11, true}} {
		b.Run(benchmark.name, func(b *testing.B) {
			key := Key{Tile: findTile(delhi, benchmark.zoom)}
			_, err := service.GetPNG(b.Context(), key)
			requireNoError(b, err)
			for b.Loop() {
				if !benchmark.isCached {
					service.cache.Purge()
				}
				content, err := service.GetPNG(b.Context(), key)
				requireNoError(b, err)
				b.ReportMetric(float64(len(content)), "bytes/tile")
			}
		})
	}
}
