import { createContext, use } from 'react';

import type { CameraService } from './camera';
import type { CaptainLocationService } from './captainLocation';
import type { CrashReporter } from './crashReporter';
import type { FileService } from './files';
import type { LocalNotificationService } from './localNotifications';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PhotoService } from './photos';
import type { PushService } from './push';
import type { SoundService } from './sound';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app needs from the device. Each entry point passes its own implementations. */
export type Services = {
  apiUrl: string;
  camera: CameraService;
  captainLocation: CaptainLocationService;
  crashReporter: CrashReporter;
  files: FileService;
  localNotifications: LocalNotificationService;
  location: LocationService;
  map: MapService;
  photos: PhotoService;
  push: PushService;
  sound: SoundService;
  /** An E.164 number. */
  supportPhone: string | undefined;
  tokenStorage: TokenStorage;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
