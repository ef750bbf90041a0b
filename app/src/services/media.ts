import type { Photo } from '@shotline/core/media/photos';
import type { HttpClient } from './httpClient';

const UPLOAD_TIMEOUT_MS = 180_000;

/** `onProgress` receives a fraction from 0 to 1. */
export function uploadMedia(
  http: HttpClient,
  mediaId: string,
  file: Blob,
  onProgress: (fraction: number) => void,
): Promise<Photo> {
  const formData = new FormData();
  formData.append('mediaId', mediaId);
  formData.append('file', file);
  return http.post('/media', formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
