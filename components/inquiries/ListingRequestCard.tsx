import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { InquiryDetail, ListingRequestDecision, OpenListingRequest } from '@/lib/api/generated';
import { decideListingRequestMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';

export function ListingRequestCard({ inquiry, request }: { inquiry: InquiryDetail; request: OpenListingRequest }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const endSheet = useDisclosure();
  const decision = useApiMutation({
    ...decideListingRequestMutation(),
    invalidates: ['listings'],
    onSettled: endSheet.close,
  });
  const isPending = request.status === 'pending';
  const canAnswer = isPending && inquiry.side === 'owner';
  const endTitle = t(canAnswer ? 'listings.request.decline' : 'listings.request.cancel');
  const duration = t(request.period === 'month' ? 'listings.months' : 'listings.days', { count: request.period_count });

  function sendDecision(status: ListingRequestDecision['status']): void {
    decision.mutate({ path: { inquiry_id: inquiry.id, request_id: request.id }, body: { status } });
  }

  return (
    <Card isDark>
      <View className="flex-row items-center justify-between gap-2">
        <Text weight="bold" color="muted-on-dark">
          {request.starts_on ? duration : t('listings.request.reservation')}
        </Text>
        <Badge
          tone={isPending ? 'brand' : 'success'}
          label={t(`listings.request.statuses.${isPending ? 'pending' : 'accepted'}`)}
        />
      </View>
      <Text variant="headline" color="brand">
        {formatMoney(request.total_egp)}
      </Text>
      {request.starts_on !== null && request.ends_on !== null && (
        <Text weight="bold" color="surface">
          {t('listings.request.range', { start: formatDate(request.starts_on), end: formatDate(request.ends_on) })}
        </Text>
      )}
      {(canAnswer || request.can_cancel) && (
        <View className="flex-row gap-2 pt-3">
          {canAnswer && (
            <Button
              isCompact
              flex={2}
              title={t('listings.request.accept')}
              isLoading={decision.isPending && !endSheet.isOpen}
              onPress={() => sendDecision('accepted')}
            />
          )}
          <Button isCompact flex={1} variant="secondary" title={endTitle} onPress={endSheet.open} />
        </View>
      )}
      <ConfirmSheet
        title={t(canAnswer ? 'listings.request.declineTitle' : 'listings.request.cancelTitle')}
        message={t('listings.request.endMessage')}
        confirmTitle={endTitle}
        isOpen={endSheet.isOpen}
        isLoading={decision.isPending}
        onClose={endSheet.close}
        onConfirm={() => sendDecision(canAnswer ? 'declined' : 'cancelled')}
      />
    </Card>
  );
}
