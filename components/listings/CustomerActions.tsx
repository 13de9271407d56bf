import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ListingDetail } from '@/lib/api/generated';
import { openInquiryMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';
import { useCreateRequest } from '@/lib/listings/queries';

export function CustomerActions({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const reserveSheet = useDisclosure();

  function openThread(inquiryId: string): void {
    reserveSheet.close();
    router.push(`/inquiries/${inquiryId}`);
  }

  const opening = useApiMutation({ ...openInquiryMutation(), onSuccess: ({ inquiry_id }) => openThread(inquiry_id) });
  const reservation = useCreateRequest(listing.id, openThread);
  const isUsed = listing.kind === 'used';
  const requestTitle = t(isUsed ? 'listings.detail.reserve' : 'listings.detail.book');

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        title={t('listings.detail.message')}
        isLoading={opening.isPending}
        onPress={() => opening.mutate({ path: { listing_id: listing.id } })}
      />
      <Button
        flex={1}
        title={listing.can_request ? requestTitle : t('listings.detail.unavailable')}
        isDisabled={!listing.can_request}
        onPress={isUsed ? reserveSheet.open : () => router.push(`/listings/${listing.id}/request`)}
      />
      <ConfirmSheet
        title={t('listings.request.reserveTitle')}
        message={t('listings.request.reserveMessage', { price: formatMoney(listing.price_egp) })}
        confirmTitle={t('listings.request.submit')}
        isDestructive={false}
        isOpen={reserveSheet.isOpen}
        isLoading={reservation.isPending}
        onClose={reserveSheet.close}
        onConfirm={() => reservation.mutate({ expected_total_egp: listing.price_egp })}
      />
    </View>
  );
}
