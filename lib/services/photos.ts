import type { Permission } from './permissions';

export type LocalPhoto = { uri: string; width: number; height: number };

/** In the pixels of a photo. */
export type CropRegion = { originX: number; originY: number; width: number; height: number };

export type PhotoService = {
  cameraPermission: Permission;
  /** Opens the system camera. Resolves to an empty list when the user cancels. */
  takePhoto(): Promise<LocalPhoto[]>;
  /** Opens the system photo picker, which needs no permission. */
  choosePhotos(maxCount: number): Promise<LocalPhoto[]>;
  cropPhoto(photo: LocalPhoto, region: CropRegion): Promise<LocalPhoto>;
  /** Resizes and re-encodes the photo as JPEG, and appends it to `form` under `fieldName`. */
  appendPhoto(form: FormData, fieldName: string, photo: LocalPhoto): Promise<void>;
};
