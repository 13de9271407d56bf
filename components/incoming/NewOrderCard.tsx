import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderLines } from '@/components/checkout/OrderLines';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import type { VendorOrderOut } from '@/lib/api/generated';

import { AnswerControls } from './AnswerControls';
import { OrderHeading } from './OrderHeading';
import { OrderNotes } from './OrderNotes';
import { PrescriptionPages } from './PrescriptionPages';

export function NewOrderCard({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  return (
    <Card
      role="group"
      aria-label={t('orders.number', { number: order.number })}
      className="gap-3 border-2 border-brand"
    >
      <Touchable onPress={() => router.push(`/staff/orders/${order.id}`)}>
        <View className="gap-2">
          <OrderHeading order={order} />
          <OrderLines lines={order.items} />
        </View>
      </Touchable>
      <OrderNotes order={order} />
      <PrescriptionPages order={order} />
      <AnswerControls order={order} />
    </Card>
  );
}
