export const catalogFiles = {};

export const catalogFilesErrors = {};
