import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderLines } from '@/components/checkout/OrderLines';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { VendorOrderOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getStage, isAwaitingStaff } from '@/lib/incoming/stages';
import { useOrderText } from '@/lib/incoming/useOrderText';

import { NextStepButton } from './NextStepButton';
import { StatusBadge } from './OrderHeading';
import { OrderNotes } from './OrderNotes';

export function AcceptedOrderCard({ order, showsLines }: { order: VendorOrderOut; showsLines?: boolean }) {
  const { title, itemCountText, captainText } = useOrderText(order);
  const isPreparing = getStage(order) === 'preparing';
  return (
    <Card role="group" aria-label={title} className={`gap-3 ${isAwaitingStaff(order) ? 'border-2 border-brand' : ''}`}>
      <View className="flex-row items-center gap-3">
        <Touchable flex={1} onPress={() => router.push(`/staff/orders/${order.id}`)}>
          <Text weight="black">{`${title} · ${itemCountText}`}</Text>
          <Text variant="caption" color="muted">
            {captainText}
          </Text>
          <PromisedTime order={order} />
        </Touchable>
        {isPreparing ? <NextStepButton isCompact order={order} /> : <StatusBadge status={order.status} />}
      </View>
      {(showsLines || isAwaitingStaff(order)) && (
        <>
          <Divider />
          <OrderLines lines={order.items} />
          <OrderNotes order={order} />
        </>
      )}
    </Card>
  );
}

/** Renders nothing unless the order is being prepared. */
export function PromisedTime({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { isLate } = useOrderText(order);
  if (getStage(order) !== 'preparing' || !order.promised_ready_at) return null;
  return (
    <Text variant="caption" weight="bold" color={isLate ? 'danger' : 'brand-ink'}>
      {t(isLate ? 'incoming.lateSince' : 'incoming.dueAt', { time: formatTime(order.promised_ready_at) })}
    </Text>
  );
}
