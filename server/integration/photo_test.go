package integration

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"net/http"
	"slices"
	"testing"

	"aaspaas/internal/api"
)

func (c *client) uploadImage(path string, content []byte) response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("image", "image.jpg")
	requireNoError(c.server.t, err)
	_, err = part.Write(content)
	requireNoError(c.server.t, err)
	requireNoError(c.server.t, form.Close())
	return c.send(http.MethodPut, path, form.FormDataContentType(), body.Bytes())
}

// buildPNG returns a fully transparent image.
func buildPNG(t *testing.T, width, height int) []byte {
	var content bytes.Buffer
	requireNoError(t, png.Encode(&content, image.NewAlpha(image.Rect(0, 0, width, height))))
	return content.Bytes()
}

func (c *client) setPhoto(content []byte) (photoURL string) {
	c.server.t.Helper()
	return *decode[api.Profile](c.uploadImage("/profile/photo", content), 200).PhotoURL
}

func TestTransparentPhotoBecomesAWhiteSquare(t *testing.T) {
	seeker := startServer(t).createSeeker()

	photoURL := seeker.setPhoto(buildPNG(t, 200, 100))

	photo, err := jpeg.Decode(bytes.NewReader(seeker.get(photoURL).expectStatus(200).body))
	requireNoError(t, err)
	red, _, _, _ := photo.At(5, 5).RGBA()
	expectEqual(t, photo.Bounds().Size(), image.Pt(384, 384))
	expectEqual(t, red, 0xffff)
}

func TestPhotoLosesItsMetadata(t *testing.T) {
	seeker := startServer(t).createSeeker()
	var plain bytes.Buffer
	requireNoError(t, jpeg.Encode(&plain, image.NewGray(image.Rect(0, 0, 50, 50)), nil))
	exifSegment := []byte("\xff\xe1\x00\x11Exif\x00\x00GPS 18.50")

	photoURL := seeker.setPhoto(slices.Concat(plain.Bytes()[:2], exifSegment, plain.Bytes()[2:]))

	expectEqual(t, bytes.Contains(seeker.get(photoURL).expectStatus(200).body, []byte("Exif")), false)
}

func TestPhotoMayNotBeCached(t *testing.T) {
	seeker := startServer(t).createSeeker()

	reply := seeker.get(seeker.setPhoto(buildPNG(t, 50, 50))).expectStatus(200)

	expectEqual(t, reply.header.Get("Cache-Control"), "no-store")
}

func TestLogoMayBeCachedForADay(t *testing.T) {
	recruiter := startServer(t).createRecruiter()
	company := decode[api.Company](recruiter.uploadImage("/company/logo", buildPNG(t, 64, 64)), 200)

	reply := recruiter.get(*company.LogoURL).expectStatus(200)

	expectEqual(t, reply.header.Get("Cache-Control"), "private, max-age=86400")
}

func TestReplacedPhotoIsDeleted(t *testing.T) {
	seeker := startServer(t).createSeeker()
	firstURL := seeker.setPhoto(buildPNG(t, 50, 50))

	seeker.setPhoto(buildPNG(t, 50, 50))

	seeker.get(firstURL).expectRefusal(404, "image_not_found")
}

func TestRemovedPhotoIsDeleted(t *testing.T) {
	seeker := startServer(t).createSeeker()
	photoURL := seeker.setPhoto(buildPNG(t, 50, 50))

	seeker.delete("/profile/photo").expectStatus(200)

	seeker.get(photoURL).expectRefusal(404, "image_not_found")
}

func TestUnusableImagesAreRefusedAndChangeNothing(t *testing.T) {
	seeker := startServer(t).createSeeker()

	seeker.uploadImage("/profile/photo", []byte("II*\x00 not a JPEG")).expectRefusal(422, "image_unsupported")
	seeker.uploadImage("/profile/photo", buildPNG(t, 1, 8000)).expectRefusal(422, "image_too_narrow")
	seeker.uploadImage("/profile/photo", make([]byte, 5<<20+1)).expectRefusal(413, "body_too_large")

	expectEqual(t, seeker.getProfile().PhotoURL, nil)
}
