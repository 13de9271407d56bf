import type { IllustrationName } from '@/constants/illustrations';
import type { ListingKind } from '@/lib/api/generated';

export const RENTAL_KINDS = ['car', 'property'] as const;
export const RENTAL_PERIODS = ['day', 'month'] as const;

export const KIND_ILLUSTRATIONS: Record<ListingKind, IllustrationName> = {
  car: 'car',
  property: 'building',
  used: 'sofa',
};
