export type SoundService = Record<string, never>;
