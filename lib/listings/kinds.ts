import type { IllustrationName } from '@/constants/illustrations';
import type { ListingKind, ListingStatus, ListingSummary } from '@/lib/api/generated';

export const RENTAL_KINDS = ['car', 'property'] as const;
export const RENTAL_PERIODS = ['day', 'month'] as const;

export const KIND_ILLUSTRATIONS: Record<ListingKind, IllustrationName> = {
  car: 'car',
  property: 'building',
  used: 'sofa',
};

/** The status to show. An admin's decision to hide the listing overrides its owner's status. */
export function getListingStatus({ status, is_hidden }: ListingSummary): ListingStatus | 'hidden' {
  return is_hidden ? 'hidden' : status;
}
