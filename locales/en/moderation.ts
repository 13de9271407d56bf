export const moderation = {};

export const moderationErrors = {};
