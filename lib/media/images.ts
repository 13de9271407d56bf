import { buildApiUrl } from '@/lib/api/client';
import { type ImagePurpose, type ImageSize, uploadImage } from '@/lib/api/generated';
import { buildMultipartOptions } from '@/lib/api/multipart';
import type { LocalPhoto, PhotoService } from '@/lib/services/photos';

const UPLOAD_TIMEOUT_MS = 120_000;

export function buildPublicImageUrl(imageId: string, size: ImageSize): string {
  return buildApiUrl(`/images/${imageId}?size=${size}`);
}

/** Uploads a photo and returns its image id. `onProgress` receives a fraction from 0 to 1. */
export async function uploadPhoto(
  photos: PhotoService,
  photo: LocalPhoto,
  purpose: ImagePurpose,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const form = new FormData();
  form.append('purpose', purpose);
  await photos.appendPhoto(form, 'file', photo);
  const { data } = await uploadImage({
    ...buildMultipartOptions(form),
    body: { file: new Blob(), purpose },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data.id;
}
