import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { getFieldFailures, translateFieldFailure } from '@/lib/api/errors';
import type { RatingTarget } from '@/lib/api/generated';
import { rateOrderMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { goBack } from '@/lib/navigation';
import { buildRatingInputs, EMPTY_DRAFT, getTargetKey, isRated, type RatingDraft } from '@/lib/rating/drafts';
import { useOrderRatings } from '@/lib/rating/queries';
import { showToast } from '@/lib/toast';

import { TargetCard, TargetsSkeleton } from './TargetCard';

export function RateScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrderRatings(orderId);
  const [drafts, setDrafts] = useState<Record<string, RatingDraft>>({});
  const isOpen = query.data?.is_open ?? false;
  const targets = query.data?.targets.filter((target) => isOpen || isRated(target)) ?? [];
  const ratings = buildRatingInputs(targets, drafts);
  const { discardSheet, allowLeaving } = useDiscardGuard(ratings.length > 0);
  const submission = useApiMutation({
    ...rateOrderMutation(),
    invalidates: ['ratings', 'orders', 'vendors', 'catalog'],
    onSuccess() {
      showToast(t('rating.thanks'));
      allowLeaving();
      goBack();
    },
  });

  function findCommentError(target: RatingTarget): string | undefined {
    const index = submission.variables?.body.ratings.findIndex((input) => getTargetKey(input) === getTargetKey(target));
    const failure = getFieldFailures(submission.error).find(({ field }) => field === `ratings.${index}.comment`);
    return failure && translateFieldFailure(failure, t);
  }

  const isComplete = targets.every(isRated);
  const submitButton = (
    <SubmitButton
      title={t('rating.submit')}
      blocker={ratings.length === 0 ? t('rating.chooseStars') : undefined}
      isLoading={submission.isPending}
      onPress={() => submission.mutate({ path: { order_id: orderId }, body: { ratings } })}
    />
  );
  return (
    <ScrollScreen header={<Header title={t('rating.title')} />} footer={!isComplete && submitButton}>
      <QueryContent query={query} skeleton={<TargetsSkeleton />}>
        {() =>
          targets.length === 0 ? (
            <EmptyState illustration="star" title={t('rating.closedTitle')} message={t('rating.closedMessage')}>
              <Button title={t('common.goBack')} onPress={goBack} />
            </EmptyState>
          ) : (
            isComplete && <Notice tone="success" icon="checkmark-circle" message={t('rating.alreadyRated')} />
          )
        }
      </QueryContent>
      {targets.map((target) => {
        const key = getTargetKey(target);
        return (
          <TargetCard
            key={key}
            target={target}
            draft={drafts[key] ?? EMPTY_DRAFT}
            error={findCommentError(target)}
            onChange={(draft) => setDrafts({ ...drafts, [key]: draft })}
          />
        );
      })}
      {discardSheet}
    </ScrollScreen>
  );
}
