import type { ListingKind, ListingPeriod } from '@/lib/api/generated';

export type ListingFilters = {
  kind?: ListingKind;
  period?: ListingPeriod;
  min_price_egp?: string;
  max_price_egp?: string;
};
