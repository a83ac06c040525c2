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
	jpeg, err := upload.Get(ctx, s.DB.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetUpload200ImageJpegResponse{
		Body:          bytes.NewReader(jpeg),
		ContentLength: int64(len(jpeg)),
		// Private, so that no shared cache keeps a photo after its owner deletes it.
		Headers: api.GetUpload200ResponseHeaders{CacheControl: "private, max-age=86400"},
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
