// Package tile draws raster map tiles from an embedded overview, gazetteer labels and optional streets.
package tile

import (
	"context"
	"runtime"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/paulmach/orb/maptile"
	"golang.org/x/sync/semaphore"

	"aaspaas/internal/apperr"
	"aaspaas/internal/gazetteer"
	"aaspaas/internal/geo"
	"aaspaas/internal/i18n"
)

const (
	// Size is the side of a tile in pixels. The app shows a tile at 256 dp.
	Size           = 512
	cacheTileCount = 4096
)

// Key identifies a tile. Y counts from the north.
type Key struct {
	Tile   maptile.Tile
	IsDark bool
}

// LabelSource is the part of the gazetteer that tiles need.
type LabelSource interface {
	ListLabels(bounds geo.Bounds, zoom int) []gazetteer.Label
}

// Service draws and caches tiles. It is safe for concurrent use.
type Service struct {
	labels LabelSource
	// streets is nil without an MBTiles file.
	streets     *streetSource
	cache       *lru.Cache[Key, []byte]
	renderSlots *semaphore.Weighted
}

// NewService draws streets too when mbtilesPath is not empty. The caller closes the Service.
func NewService(ctx context.Context, labels LabelSource, mbtilesPath string) (*Service, error) {
	cache, err := lru.New[Key, []byte](cacheTileCount)
	if err != nil {
		return nil, err
	}
	// Drawing takes at most half of the processors, so that searches stay fast.
	slotCount := max(runtime.GOMAXPROCS(0)/2, 1)
	service := &Service{labels: labels, cache: cache, renderSlots: semaphore.NewWeighted(int64(slotCount))}
	if mbtilesPath != "" {
		if service.streets, err = openStreetSource(ctx, mbtilesPath); err != nil {
			return nil, err
		}
	}
	return service, nil
}

// Close releases the MBTiles file.
func (s *Service) Close() error {
	if s.streets == nil {
		return nil
	}
	return s.streets.db.Close()
}

// GetPNG returns the image of a tile. The caller must not modify it.
func (s *Service) GetPNG(ctx context.Context, key Key) ([]byte, error) {
	if err := checkRange(key.Tile); err != nil {
		return nil, err
	}
	if content, isCached := s.cache.Get(key); isCached {
		return content, nil
	}
	if err := s.renderSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.renderSlots.Release(1)
	// Another request may have drawn the tile during the wait.
	if content, isCached := s.cache.Get(key); isCached {
		return content, nil
	}
	content, err := s.renderPNG(ctx, key)
	if err != nil {
		return nil, err
	}
	s.cache.Add(key, content)
	return content, nil
}

func checkRange(tile maptile.Tile) error {
	if tile.Valid() {
		return nil
	}
	maxIndex, field := uint32(1)<<tile.Z-1, "x"
	if tile.X <= maxIndex {
		field = "y"
	}
	return apperr.Invalid("tile_out_of_range", field).With(i18n.Params{"Zoom": int(tile.Z), "Max": int(maxIndex)})
}

func (s *Service) renderPNG(ctx context.Context, key Key) ([]byte, error) {
	content, err := s.readContent(ctx, key.Tile)
	if err != nil {
		return nil, err
	}
	canvas, err := newCanvas(key)
	if err != nil {
		return nil, err
	}
	places := s.labels.ListLabels(getLabelBounds(key.Tile), int(key.Tile.Z))
	if content.hasStreets {
		canvas.drawStreets(content.paths)
	} else {
		canvas.drawOverview(content, places)
	}
	placeLabels := canvas.drawPlaceLabels(places)
	canvas.drawStreetNames(content.streetNames, placeLabels)
	return encodePNG(canvas.image)
}

// readContent prefers streets, and uses the overview wherever the MBTiles file has none.
func (s *Service) readContent(ctx context.Context, tile maptile.Tile) (tileContent, error) {
	if s.streets != nil && tile.Z >= firstStreetZoom {
		if content, err := s.streets.readContent(ctx, tile); err != nil || content.hasStreets {
			return content, err
		}
	}
	return readOverview(tile)
}
