package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"

	"aaspaas/internal/api"
	"aaspaas/internal/apperr"
	"aaspaas/internal/upload"
)

func (s *Server) GetUpload(ctx context.Context, request api.GetUploadRequestObject) (api.GetUploadResponseObject, error) {
	image, err := upload.Get(ctx, s.DB.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	// A cached photo would outlive sign-out and its own deletion.
	cacheControl := "no-store"
	if image.IsLogo {
		cacheControl = "private, max-age=86400"
	}
	return api.GetUpload200ImageJpegResponse{
		Body:          bytes.NewReader(image.JPEG),
		ContentLength: int64(len(image.JPEG)),
		Headers:       api.GetUpload200ResponseHeaders{CacheControl: cacheControl},
	}, nil
}

// readImagePart returns the multipart field "image" as a JPEG that is ready to store.
func readImagePart(form *multipart.Reader, shape upload.Shape) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, apperr.Required("image")
		}
		if err != nil {
			return nil, describeRequestError(err)
		}
		if part.FormName() == "image" {
			content, err := io.ReadAll(part)
			if err != nil {
				return nil, describeRequestError(err)
			}
			return upload.Encode(content, shape)
		}
	}
}
