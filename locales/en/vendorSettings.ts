export const vendorSettings = {};

export const vendorSettingsErrors = {};
