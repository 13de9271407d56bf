import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { UnpaidOrderCard } from '@/components/payments/UnpaidOrderCard';
import { RatingPrompt } from '@/components/rating/RatingPrompt';
import { CompactBar, useScrollThreshold } from '@/components/ui/CompactBar';
import { BackButton, Header } from '@/components/ui/Header';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { CustomerOrder, OrderStage } from '@/lib/api/generated';
import { invalidateTopics } from '@/lib/api/queryClient';
import { isOrderOpen, useOrder } from '@/lib/orders/queries';

import { CaptainCard } from './CaptainCard';
import { DisputeCard } from './DisputeCard';
import { LiveHeadline } from './LiveHeadline';
import { OrderActions } from './OrderActions';
import { OrderContents } from './OrderContents';
import { PaymentSummary } from './PaymentSummary';
import { ReceiptCard } from './ReceiptCard';
import { StageCard } from './StageCard';
import { Timeline } from './Timeline';
import { TrackingMap } from './TrackingMap';
import { TrackingSkeleton } from './TrackingSkeleton';

const STAGES_WITHOUT_MAP: OrderStage[] = ['awaiting_payment', 'scheduled', 'under_review', 'delivered', 'cancelled'];
const COMPACT_BAR_OFFSET = 160;

export function TrackingScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useOrder(orderId);
  if (query.data) return <OrderView order={query.data} />;
  if (query.isLoading) return <TrackingSkeleton />;
  return <PlaceholderScreen title={t('orders.tracking.title')} query={query} />;
}

function OrderView({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const { isPastThreshold, handleScroll } = useScrollThreshold(COMPACT_BAR_OFFSET);
  const hasMap = !STAGES_WITHOUT_MAP.includes(order.stage);
  const title = t('orders.number', { number: order.number });
  const paymentDeadline = order.stage === 'awaiting_payment' ? order.answer_deadline_at : null;
  return (
    <>
      <ScrollScreen
        header={!hasMap && <Header title={title} />}
        hero={hasMap && <TrackingMap order={order} />}
        onScroll={handleScroll}
        onRefresh={() => invalidateTopics(['orders', 'tracking', 'ratings'])}
      >
        {hasMap ? <LiveHeadline order={order} /> : <StageCard order={order} />}
        {paymentDeadline !== null && <UnpaidOrderCard orderId={order.id} deadline={paymentDeadline} />}
        {order.dispute && <DisputeCard dispute={order.dispute} />}
        {order.status === 'delivered' && <RatingPrompt orderId={order.id} />}
        {order.errand && <ReceiptCard order={order} errand={order.errand} />}
        {order.captain && <CaptainCard captain={order.captain} />}
        <Timeline order={order} />
        {isOrderOpen(order) && (
          <NotificationPermissionPrompt isHiddenWhenDenied message={t('orders.tracking.notificationReason')} />
        )}
        <OrderContents order={order} />
        <PaymentSummary order={order} />
        <OrderActions order={order} />
      </ScrollScreen>
      {hasMap && isPastThreshold && (
        <CompactBar className="bg-background">
          <View className="flex-row items-center">
            <BackButton />
            <Text variant="title" align="center" numberOfLines={1} className="me-control flex-1">
              {title}
            </Text>
          </View>
        </CompactBar>
      )}
    </>
  );
}
