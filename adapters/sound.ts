import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundService } from '@/lib/services/sound';

const CHIME_SOURCE = require('@/assets/sounds/new_order.wav');

export const sound: SoundService = {
  startChime() {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    const player = createAudioPlayer(CHIME_SOURCE);
    player.loop = true;
    player.play();
    return () => {
      player.pause();
      player.remove();
    };
  },
};
