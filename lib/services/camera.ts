import type { ComponentType, Ref } from 'react';

import type { Permission } from './permissions';
import type { LocalPhoto } from './photos';

export type CameraHandle = { takePicture(): Promise<LocalPhoto> };

export type CameraViewProps = {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called for every frame that shows an EAN-8, EAN-13, UPC-A or DataMatrix code. Omit it to disable scanning. */
  onScan?(text: string): void;
  /** `takePicture` works only after this call. */
  onReady?(): void;
  /** The camera could not start. */
  onError?(): void;
};

export type CameraService = {
  permission: Permission;
  /** The back camera's preview, filling its parent. Mount it only while the permission is granted. */
  View: ComponentType<CameraViewProps>;
};
