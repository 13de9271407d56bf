import type { SoundService } from '@/lib/services/sound';

export const sound: SoundService = {};
