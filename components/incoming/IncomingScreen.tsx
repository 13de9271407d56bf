import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { VendorOrderOut } from '@/lib/api/generated';
import { useOpenOrdersQuery } from '@/lib/incoming/queries';
import { filterByStage, OPEN_STAGES, type OpenStage, type Stage } from '@/lib/incoming/stages';

import { AcceptedOrderCard } from './AcceptedOrderCard';
import { IncomingHero } from './IncomingHero';
import { NewOrderCard } from './NewOrderCard';
import { EmptyStage, NoOrders } from './NoOrders';
import { OrderCardsSkeleton } from './OrderSkeleton';
import { PastOrders } from './PastOrders';

export function IncomingScreen() {
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage>('new');
  const query = useOpenOrdersQuery();

  function formatChipLabel(chipStage: Stage): string {
    const count = filterByStage(query.data ?? [], chipStage).length;
    return [t(`incoming.stages.${chipStage}`), count].filter(Boolean).join(' ');
  }

  return (
    <Screen header={<IncomingHero />}>
      <View className="px-gutter pb-3">
        <ChoiceChips
          layout="scroll"
          options={[...OPEN_STAGES, 'past']}
          value={stage}
          getLabel={formatChipLabel}
          onChange={setStage}
        />
      </View>
      {stage === 'past' ? (
        <PastOrders />
      ) : (
        <ScrollScreen onRefresh={query.refetch}>
          <QueryContent query={query} skeleton={<OrderCardsSkeleton />}>
            {(orders) =>
              stage === 'new' ? <OrderOverview orders={orders} /> : <StageOrders orders={orders} stage={stage} />
            }
          </QueryContent>
          <NotificationPermissionPrompt message={t('incoming.notificationReason')} />
        </ScrollScreen>
      )}
    </Screen>
  );
}

/** New orders in full, then the accepted ones without their lines. */
function OrderOverview({ orders }: { orders: VendorOrderOut[] }) {
  const { t } = useTranslation();
  if (orders.length === 0) return <NoOrders />;
  return (
    <>
      {filterByStage(orders, 'new').map((order) => (
        <NewOrderCard key={order.id} order={order} />
      ))}
      {(['preparing', 'ready'] as const).map((stage) => {
        const cards = filterByStage(orders, stage).map((order) => <AcceptedOrderCard key={order.id} order={order} />);
        return (
          cards.length > 0 && (
            <View key={stage} className="gap-3">
              <SectionTitle title={t(`incoming.stages.${stage}`)} />
              {cards}
            </View>
          )
        );
      })}
    </>
  );
}

function StageOrders({ orders, stage }: { orders: VendorOrderOut[]; stage: OpenStage }) {
  const stageOrders = filterByStage(orders, stage);
  if (stageOrders.length === 0) return <EmptyStage stage={stage} />;
  return stageOrders.map((order) => <AcceptedOrderCard key={order.id} order={order} showsLines />);
}
