/** While started, passes the phone's position to `reportPosition` every 10 s, also when the phone is locked. */
export type CaptainLocationService = {
  /** Rejects without the location permission, with location services off, or while the app is in the background. */
  start(): Promise<void>;
  stop(): Promise<void>;
};
