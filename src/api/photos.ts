import { skipToken, useQuery } from '@tanstack/react-query';

import { readData, useApi } from './client';

/**
 * Returns the image at photoPath, a photo_url, as a data URI, or undefined until it has loaded.
 * Android keeps an image with an HTTP URI on disk after sign-out, whatever its headers say.
 */
export function usePhotoUri(photoPath?: string): string | undefined {
  const api = useApi();
  const id = photoPath?.split('/').pop();
  return useQuery({
    queryKey: ['photo', id],
    queryFn: id
      ? () =>
          readData(
            api.GET('/uploads/{id}', {
              params: { path: { id } },
              parseAs: 'blob',
            }),
          ).then(readDataUri)
      : skipToken,
    // A new image gets a new id.
    staleTime: Infinity,
  }).data;
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
