package httpapi

import (
	"bytes"
	"context"

	"github.com/paulmach/orb/maptile"

	"aaspaas/internal/api"
	"aaspaas/internal/tile"
)

// A tile changes only with a release or a new MBTiles file. A week-old one is good enough, and an older one when offline.
const tileCacheControl = "public, max-age=604800, stale-if-error=2592000"

func (s *Server) GetTile(ctx context.Context, request api.GetTileRequestObject) (api.GetTileResponseObject, error) {
	content, err := s.Tiles.GetPNG(ctx, tile.Key{
		Tile:   maptile.New(uint32(request.X), uint32(request.Y), maptile.Zoom(request.Z)),
		IsDark: request.Theme == api.TileThemeDark,
	})
	if err != nil {
		return nil, err
	}
	return api.GetTile200ImagePngResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetTile200ResponseHeaders{CacheControl: tileCacheControl},
	}, nil
}
