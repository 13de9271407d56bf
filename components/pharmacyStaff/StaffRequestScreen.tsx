import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExpiryText } from '@/components/pharmacy/Countdown';
import { OfferLines } from '@/components/pharmacy/OfferLines';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { PrescriptionOfferOut } from '@/lib/api/generated';
import { getStaffPrescriptionRequestOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';

import { OfferComposer } from './OfferComposer';
import { RefusalButton } from './RefusalButton';
import { RequestOverview } from './RequestOverview';

export function StaffRequestScreen() {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const path = { ...useVendorPath(), request_id: requestId };
  const query = useQuery({ ...getStaffPrescriptionRequestOptions({ path }), refetchInterval: POLL_INTERVAL_MS });
  const [isReplacing, setIsReplacing] = useState(false);
  const request = query.data;
  const title = t('pharmacy.list.request');
  if (!request) return <PlaceholderScreen title={title} query={query} skeleton={<DetailSkeleton top="summary" />} />;

  const { status, offer, order_id } = request;
  if (status === 'new' || (status === 'offered' && isReplacing)) {
    return <OfferComposer request={request} onClose={() => setIsReplacing(false)} />;
  }

  const footer =
    status === 'offered' ? (
      <Button title={t('pharmacyStaff.replace')} onPress={() => setIsReplacing(true)} />
    ) : (
      order_id && <Button title={t('pharmacy.openOrder')} onPress={() => router.push(`/staff/orders/${order_id}`)} />
    );
  const noticeKey = status === 'accepted' && !order_id ? 'unreleased' : status;
  return (
    <ScrollScreen header={<Header title={title} />} footer={footer} onRefresh={query.refetch}>
      <RequestOverview request={request} />
      <Notice tone={order_id ? 'success' : 'brand'} message={t(`pharmacyStaff.notices.${noticeKey}`)} />
      {offer && <SentOffer offer={offer} />}
      {status === 'offered' && <RefusalButton action="withdraw" requestId={request.id} />}
    </ScrollScreen>
  );
}

function SentOffer({ offer }: { offer: PrescriptionOfferOut }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { status } = offer;
  return (
    <>
      <SectionTitle title={t('pharmacyStaff.yourOffer')} />
      <Card className="gap-2">
        <OfferLines offer={offer} />
        <Divider />
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="title">{formatMoney(offer.total)}</Text>
          {status === 'pending' ? (
            <ExpiryText deadline={offer.valid_until} />
          ) : (
            <Badge tone={status === 'accepted' ? 'success' : 'neutral'} label={t(`pharmacy.offerStatuses.${status}`)} />
          )}
        </View>
      </Card>
    </>
  );
}
