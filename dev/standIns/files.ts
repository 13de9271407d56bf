import type { FileService } from '@/lib/services/files';

export const files: FileService = {};
