export type FileService = Record<string, never>;
