import type { Topic } from '@/lib/api/generated';

/** The queries whose results a block changes. */
export const BLOCK_TOPICS: Topic[] = ['moderation', 'listings', 'ratings'];
