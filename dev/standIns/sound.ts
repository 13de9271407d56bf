import type { SoundService } from '@/lib/services/sound';

declare global {
  /** True while a phone would be playing the chime. */
  var sabatIsChimePlaying: boolean | undefined;
}

export const sound: SoundService = {
  startChime() {
    globalThis.sabatIsChimePlaying = true;
    return () => {
      globalThis.sabatIsChimePlaying = false;
    };
  },
};
