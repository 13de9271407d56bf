import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { translateError } from '@/lib/api/errors';
import type { ImagePurpose } from '@/lib/api/generated';
import { useServices } from '@/lib/services';
import type { LocalPhoto } from '@/lib/services/photos';
import { showToast } from '@/lib/toast';

import { uploadPhoto } from './images';

export type PhotoUpload = {
  key: string;
  /** Absent for an image that was uploaded earlier. */
  photo?: LocalPhoto;
  imageId?: string;
  progress: number;
  hasFailed: boolean;
};

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

function createUploadedItem(imageId: string): PhotoUpload {
  return { key: imageId, imageId, progress: 1, hasFailed: false };
}

/** The photos of one form field. Each uploads as soon as it is added. */
export function usePhotoUploads(purpose: ImagePurpose, maxCount: number, initialImageIds: string[] = []) {
  const { photos } = useServices();
  const [items, setItems] = useState<PhotoUpload[]>(() => initialImageIds.map(createUploadedItem));

  function updateItem(key: string, changes: Partial<PhotoUpload>): void {
    setItems((current) => current.map((item) => (item.key === key ? { ...item, ...changes } : item)));
  }

  async function startUpload({ key, photo }: PhotoUpload): Promise<void> {
    if (!photo) return;
    updateItem(key, { progress: 0, hasFailed: false });
    try {
      const imageId = await uploadPhoto(photos, photo, purpose, (progress) => updateItem(key, { progress }));
      updateItem(key, { imageId });
    } catch (error) {
      updateItem(key, { hasFailed: true });
      showToast(translateError(error), 'danger');
    }
  }

  function addPhotos(newPhotos: LocalPhoto[]): void {
    const newItems = newPhotos.map((photo) => ({ key: randomUUID(), photo, progress: 0, hasFailed: false }));
    setItems((current) => [...current, ...newItems].slice(0, maxCount));
    newItems.forEach((item) => void startUpload(item));
  }

  return {
    purpose,
    items,
    remainingCount: maxCount - items.length,
    imageIds: items.flatMap((item) => item.imageId ?? []),
    /** False while an upload is running or has failed. */
    isComplete: items.every((item) => item.imageId),
    addPhotos,
    addUploadedImage: (imageId: string) =>
      setItems((current) => [...current, createUploadedItem(imageId)].slice(0, maxCount)),
    retryUpload: startUpload,
    removeItem: (item: PhotoUpload) => setItems((current) => current.filter(({ key }) => key !== item.key)),
    moveItemToFront: (item: PhotoUpload) =>
      setItems((current) => [
        ...current.filter(({ key }) => key === item.key),
        ...current.filter(({ key }) => key !== item.key),
      ]),
  };
}
