import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/AmountLine';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { DeliveryEstimate } from '@/lib/api/generated';
import { type CartLine, countItems, estimateSubtotal } from '@/lib/cart/lines';
import { useFormatter } from '@/lib/i18n/format';

export function CartSummary({ lines, delivery }: { lines: CartLine[]; delivery: DeliveryEstimate | null | undefined }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  return (
    <Card className="gap-2">
      <AmountLine label={t('units.items', { count: countItems(lines) })} amount={estimateSubtotal(lines)} />
      {delivery && (
        <AmountLine
          label={t('checkout.deliveryOver', { distance: formatDistance(delivery.distance_km) })}
          amount={delivery.fee}
        />
      )}
      <Divider />
      <Text variant="caption" color="muted">
        {t('cart.feesHint')}
      </Text>
    </Card>
  );
}
