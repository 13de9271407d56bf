import { encodePhoto, photos as nativePhotos } from '@/adapters/photos';
import type { PhotoService } from '@/lib/services/photos';

import { createStandInPermission } from './permissions';

/** In a browser, both pickers open the file chooser. */
export const photos: PhotoService = {
  ...nativePhotos,
  cameraPermission: createStandInPermission('camera'),
  async appendPhoto(form, fieldName, photo) {
    const response = await fetch(await encodePhoto(photo));
    form.append(fieldName, await response.blob(), 'photo.jpg');
  },
};
