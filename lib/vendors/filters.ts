import type { VendorSort, VendorTag } from '@/lib/api/generated';

export const HIGH_RATING = 4.5;

export type VendorFilters = { sort: VendorSort; tags: VendorTag[]; isOpenOnly: boolean; isHighlyRated: boolean };

export const DEFAULT_FILTERS: VendorFilters = { sort: 'nearest', tags: [], isOpenOnly: false, isHighlyRated: false };

export function buildFilterQuery({ sort, tags, isOpenOnly, isHighlyRated }: VendorFilters) {
  return { sort, tags, is_open_only: isOpenOnly, min_rating: isHighlyRated ? HIGH_RATING : 0 };
}

export function hasActiveFilters({ tags, isOpenOnly, isHighlyRated }: VendorFilters): boolean {
  return tags.length > 0 || isOpenOnly || isHighlyRated;
}

export function toggleTag(filters: VendorFilters, tag: VendorTag): VendorFilters {
  const { tags } = filters;
  return { ...filters, tags: tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag] };
}
