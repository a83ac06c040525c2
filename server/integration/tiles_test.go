package integration

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"strings"
	"testing"

	"aaspaas/internal/api"
)

const puneTile = "/11/1443/916"

func TestTileIsAPublic512PixelImage(t *testing.T) {
	server := startServer(t)

	reply := server.newAnonymousClient().get("/tiles/light" + puneTile).expectStatus(200)

	decoded, err := png.Decode(bytes.NewReader(reply.body))
	requireNoError(t, err)
	expectEqual(t, decoded.Bounds(), image.Rect(0, 0, 512, 512))
	expectEqual(t, reply.header.Get("Content-Type"), "image/png")
}

func TestTileMayBeCachedForAWeek(t *testing.T) {
	server := startServer(t)

	reply := server.newAnonymousClient().get("/tiles/light" + puneTile).expectStatus(200)

	expectEqual(t, strings.HasPrefix(reply.header.Get("Cache-Control"), "public, max-age=604800"), true)
}

func TestDarkTileDiffersFromLightTile(t *testing.T) {
	visitor := startServer(t).newAnonymousClient()

	light := visitor.get("/tiles/light" + puneTile).expectStatus(200)
	dark := visitor.get("/tiles/dark" + puneTile).expectStatus(200)

	expectEqual(t, bytes.Equal(light.body, dark.body), false)
}

func TestTileBeyondTheGridOfItsZoomIsRefused(t *testing.T) {
	visitor := startServer(t).newAnonymousClient()

	for path, field := range map[string]string{"/tiles/light/3/8/0": "x", "/tiles/light/3/7/8": "y"} {
		refusal := visitor.get(path).expectRefusal(422, "tile_out_of_range")

		expectEqual(t, *refusal.Field, field)
		expectEqual(t, refusal.Message, "This map tile does not exist. At zoom 3, x and y run from 0 to 7.")
	}
}

func TestTileWithInvalidParameterIsRefused(t *testing.T) {
	visitor := startServer(t).newAnonymousClient()

	for path, field := range map[string]string{
		"/tiles/light/2/0/0":   "z",
		"/tiles/light/19/0/0":  "z",
		"/tiles/light/10/-1/0": "x",
		"/tiles/sepia/10/0/0":  "theme",
	} {
		expectEqual(t, *decode[api.Error](visitor.get(path), 422).Field, field)
	}
}

func TestTilesAtTheCornersOfTheWorldAreDrawn(t *testing.T) {
	visitor := startServer(t).newAnonymousClient()

	for _, path := range []string{"/3/0/0", "/3/7/7", "/18/0/0", "/18/262143/262143"} {
		visitor.get("/tiles/light" + path).expectStatus(200)
	}
}

func TestParallelTileRequestsAllSucceed(t *testing.T) {
	visitor := startServer(t).newAnonymousClient()

	counts := countStatusesInParallel(20, func(index int) response {
		return visitor.get(fmt.Sprintf("/tiles/dark/11/%d/916", 1440+index%5))
	})

	expectEqual(t, counts, map[int]int{200: 20})
}
