export type CaptainLocationService = Record<string, never>;
