package tile

import (
	_ "embed"
	"errors"
	"image"
	"image/color"
	"image/draw"
	"sync"

	"golang.org/x/image/font"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

const haloWidth = 3

var haloOffsets = []image.Point{{3, 0}, {2, 2}, {0, 3}, {-2, 2}, {-3, 0}, {-2, -2}, {0, -3}, {2, -2}, {1, 1}, {-1, -1}}

//go:embed fonts/Poppins-Medium.ttf
var embeddedFont []byte

var loadFont = sync.OnceValues(func() (*opentype.Font, error) { return opentype.Parse(embeddedFont) })

// faces holds the sizes of the font. A face is not safe for concurrent use, so each canvas has its own.
type faces struct {
	city, place, street font.Face
}

func newFaces() (faces, error) {
	parsed, err := loadFont()
	if err != nil {
		return faces{}, err
	}
	city, cityErr := opentype.NewFace(parsed, &opentype.FaceOptions{Size: 29, DPI: 72})
	place, placeErr := opentype.NewFace(parsed, &opentype.FaceOptions{Size: 23, DPI: 72})
	street, streetErr := opentype.NewFace(parsed, &opentype.FaceOptions{Size: 18, DPI: 72})
	return faces{city: city, place: place, street: street}, errors.Join(cityErr, placeErr, streetErr)
}

// measureText returns the size of the image that renderText returns.
func measureText(text string, face font.Face) image.Point {
	metrics := face.Metrics()
	return image.Pt(font.MeasureString(face, text).Ceil()+2*haloWidth, (metrics.Ascent + metrics.Descent).Ceil())
}

// renderText returns text with a halo, on a transparent background.
func renderText(text string, face font.Face, textColor, haloColor color.RGBA) *image.RGBA {
	bounds := image.Rectangle{Max: measureText(text, face)}
	glyphs := image.NewAlpha(bounds)
	drawer := font.Drawer{Dst: glyphs, Src: image.Opaque, Face: face, Dot: fixed.P(haloWidth, face.Metrics().Ascent.Ceil())}
	drawer.DrawString(text)

	rendered := image.NewRGBA(bounds)
	for _, offset := range haloOffsets {
		draw.DrawMask(rendered, bounds, image.NewUniform(haloColor), image.Point{}, glyphs, offset, draw.Over)
	}
	draw.DrawMask(rendered, bounds, image.NewUniform(textColor), image.Point{}, glyphs, image.Point{}, draw.Over)
	return rendered
}
