export type SoundService = {
  /** Repeats the new-order chime, even in silent mode, until the returned function is called. */
  startChime(): () => void;
};
