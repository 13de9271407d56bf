import type { CaptainLocationService } from '@/lib/services/captainLocation';

export const captainLocation: CaptainLocationService = {};
