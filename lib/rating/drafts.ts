import type { RatingInput, RatingTarget } from '@/lib/api/generated';

/** Zero `stars` means that the target is skipped. */
export type RatingDraft = { stars: number; comment: string };

export const EMPTY_DRAFT: RatingDraft = { stars: 0, comment: '' };

export function getTargetKey({ target_type, product_id }: RatingTarget | RatingInput): string {
  return product_id ?? target_type;
}

export function isRated(target: RatingTarget): boolean {
  return target.stars !== null;
}

/** Returns the drafts to send. A target that was rated meanwhile, such as on another phone, is left out. */
export function buildRatingInputs(targets: RatingTarget[], drafts: Record<string, RatingDraft>): RatingInput[] {
  return targets.flatMap((target) => {
    const draft = drafts[getTargetKey(target)];
    if (!draft?.stars || isRated(target)) return [];
    return [{ target_type: target.target_type, product_id: target.product_id, ...draft }];
  });
}
