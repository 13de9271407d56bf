export type CameraService = Record<string, never>;
