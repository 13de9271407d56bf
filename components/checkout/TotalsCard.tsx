import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountLine } from '@/components/ui/AmountLine';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Quote } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

type TotalsCardProps = {
  totals: Pick<Quote, 'subtotal' | 'delivery_fee' | 'parcel_surcharge' | 'service_fee' | 'discount' | 'total'>;
  distanceKm: number;
  /** The subtotal is an errand's budget, which its receipt will replace. */
  isBudget?: boolean;
  /** Shown below the total. */
  children?: ReactNode;
};

export function TotalsCard({ totals, distanceKm, isBudget, children }: TotalsCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatMoney } = useFormatter();
  const deliveryLabel = distanceKm
    ? t('checkout.deliveryOver', { distance: formatDistance(distanceKm) })
    : t('checkout.delivery');
  return (
    <Card className="gap-1">
      <Text role="heading" variant="section">
        {t('checkout.summary')}
      </Text>
      <AmountLine label={t(isBudget ? 'checkout.budget' : 'checkout.subtotal')} amount={totals.subtotal} />
      <AmountLine label={deliveryLabel} amount={totals.delivery_fee} />
      <AmountLine label={t('checkout.parcelSurcharge')} amount={totals.parcel_surcharge} />
      <AmountLine label={t('checkout.serviceFee')} amount={totals.service_fee} />
      <AmountLine label={t('checkout.discount')} amount={-Number(totals.discount)} color="success" />
      <View accessible className="mt-1 flex-row items-center justify-between rounded-thumbnail bg-brand-soft px-3 py-2">
        <Text variant="section">{t('checkout.total')}</Text>
        <Text variant="section">{formatMoney(totals.total)}</Text>
      </View>
      {children}
    </Card>
  );
}
