export const catalogEditor = {};

export const catalogEditorErrors = {};
