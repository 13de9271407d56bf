import { buildApiUrl } from '@/lib/api/client';
import { type ImagePurpose, type ImageSize, uploadImage } from '@/lib/api/generated';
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
    // The generated serializer would turn React Native's file descriptor into JSON, so `form` replaces `body`.
    body: { file: new Blob(), purpose },
    bodySerializer: () => form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data.id;
}
