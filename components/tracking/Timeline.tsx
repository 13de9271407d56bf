import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CustomerOrder, OrderStatus } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { isOrderOpen } from '@/lib/orders/queries';

type StepState = 'done' | 'current' | 'pending' | 'cancelled';

const DOT_FILLS = { done: 'bg-brand', current: 'bg-ink', pending: 'bg-border', cancelled: 'bg-danger-fill' };

export function Timeline({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { timeline } = order;
  const lastReachedIndex = timeline.findLastIndex((step) => step.reached_at);

  function getStepLabel(status: OrderStatus): string {
    const isVendorStep = status === 'accepted' || status === 'preparing' || status === 'ready';
    // Without a vendor, the captain takes these steps.
    return isVendorStep && !order.vendor ? t(`orders.captainSteps.${status}`) : t(`orders.steps.${status}`);
  }

  function getStepState(status: OrderStatus, index: number): StepState {
    if (status === 'cancelled') return 'cancelled';
    if (index > lastReachedIndex) return 'pending';
    return index === lastReachedIndex && isOrderOpen(order) ? 'current' : 'done';
  }

  return (
    <Card className="py-3">
      {timeline.map(({ status, reached_at }, index) => {
        const state = getStepState(status, index);
        return (
          <View key={status} accessible className="min-h-9 flex-row items-center gap-3">
            <View className="items-center self-stretch">
              <Connector isVisible={index > 0} isReached={index <= lastReachedIndex} />
              <StepDot state={state} />
              <Connector isVisible={index < timeline.length - 1} isReached={index < lastReachedIndex} />
            </View>
            <Text
              weight={state === 'current' ? 'black' : 'regular'}
              color={state === 'pending' ? 'muted' : 'ink'}
              className="flex-1"
            >
              {getStepLabel(status)}
            </Text>
            {reached_at !== null && (
              <Text variant="caption" color="muted">
                {formatTime(reached_at)}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}

function Connector({ isVisible, isReached }: { isVisible: boolean; isReached: boolean }) {
  const fill = isReached ? 'bg-brand' : 'bg-border';
  return <View className={`w-0.5 flex-1 ${isVisible ? fill : 'bg-surface'}`} />;
}

function StepDot({ state }: { state: StepState }) {
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full ${DOT_FILLS[state]}`}>
      {state === 'done' && <Icon name="checkmark" size={14} />}
      {state === 'cancelled' && <Icon name="close" size={14} color="danger" />}
      {state === 'current' && <View className="h-2 w-2 rounded-full bg-brand" />}
    </View>
  );
}
