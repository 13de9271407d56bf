import type { Services } from '@/lib/services';

import { camera } from './camera';
import { captainLocation } from './captainLocation';
import { crashReporter } from './crashReporter';
import { files } from './files';
import { localNotifications } from './localNotifications';
import { location } from './location';
import { map } from './map';
import { photos } from './photos';
import { push } from './push';
import { sound } from './sound';
import { tokenStorage } from './tokenStorage';

export function createStandInServices(apiUrl: string): Services {
  return {
    apiUrl,
    camera,
    captainLocation,
    crashReporter,
    files,
    localNotifications,
    location,
    map,
    photos,
    push,
    sound,
    supportPhone: '+201000000008',
    tokenStorage,
  };
}
