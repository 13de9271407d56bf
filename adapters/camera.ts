import type { CameraService } from '@/lib/services/camera';

export const camera: CameraService = {};
