package upload

import (
	"bytes"
	"image"
	"image/color"

	"github.com/disintegration/imaging"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
)

// Shape says how an image becomes a square.
type Shape int

const (
	// Photo is cropped to its centre.
	Photo Shape = iota
	// Logo is kept whole, on white.
	Logo
)

const (
	sidePixels     = 384
	maxMegapixels  = 25
	maxAspectRatio = 10
	jpegQuality    = 85
)

var errUnsupportedImage = apperr.Invalid("image_unsupported", "image")

// decodeSlots bounds memory: one decoded image can take 200 MB.
var decodeSlots = make(chan struct{}, 2)

// Encode converts a JPEG or PNG to an upright square JPEG without metadata.
func Encode(content []byte, shape Shape) ([]byte, error) {
	if err := checkHeader(content); err != nil {
		return nil, err
	}
	decodeSlots <- struct{}{}
	defer func() { <-decodeSlots }()

	source, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, errUnsupportedImage
	}
	var scaled *image.NRGBA
	if shape == Logo {
		scaled = imaging.Fit(source, sidePixels, sidePixels, imaging.CatmullRom)
	} else {
		scaled = imaging.Fill(source, sidePixels, sidePixels, imaging.Center, imaging.CatmullRom)
	}
	side := max(scaled.Rect.Dx(), scaled.Rect.Dy())
	opaque := imaging.OverlayCenter(imaging.New(side, side, color.White), scaled, 1)

	var jpeg bytes.Buffer
	err = imaging.Encode(&jpeg, opaque, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return jpeg.Bytes(), err
}

// checkHeader refuses an image that would be unsafe to decode. A malformed TIFF, for one, crashes the decoder.
func checkHeader(content []byte) error {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	switch {
	case err != nil || (format != "jpeg" && format != "png"):
		return errUnsupportedImage
	case header.Width*header.Height > maxMegapixels*1_000_000:
		return apperr.Invalid("image_too_many_pixels", "image").With(i18n.Params{"Max": maxMegapixels})
	case max(header.Width, header.Height) > maxAspectRatio*min(header.Width, header.Height):
		return apperr.Invalid("image_too_narrow", "image")
	default:
		return nil
	}
}
