import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OrderLines } from '@/components/checkout/OrderLines';
import { AmountLine } from '@/components/ui/AmountLine';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Picture } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { VendorOrderOut } from '@/lib/api/generated';
import { getVendorOrderOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { callPhone } from '@/lib/externalApps';
import { useFormatter } from '@/lib/i18n/format';
import { useOrderPath } from '@/lib/incoming/queries';
import { getStage } from '@/lib/incoming/stages';
import { useOrderText } from '@/lib/incoming/useOrderText';
import { VEHICLE_ILLUSTRATIONS } from '@/lib/orders/presentation';
import { joinParts } from '@/lib/text';

import { PromisedTime } from './AcceptedOrderCard';
import { AnswerControls } from './AnswerControls';
import { CancellationSheet } from './CancellationSheet';
import { NextStepButton } from './NextStepButton';
import { OrderHeading } from './OrderHeading';
import { OrderNotes } from './OrderNotes';
import { OrderDetailsSkeleton } from './OrderSkeleton';
import { PrescriptionPages } from './PrescriptionPages';
import { ReducibleLines } from './ReducibleLines';

export function VendorOrderScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const path = useOrderPath({ id: orderId });
  const query = useQuery({ ...getVendorOrderOptions({ path }), refetchInterval: POLL_INTERVAL_MS });
  return (
    <ScrollScreen
      header={<Header title={t('incoming.detailsTitle')} />}
      footer={query.data && getStage(query.data) === 'preparing' && <NextStepButton order={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<OrderDetailsSkeleton />}>
        {(order) => <OrderDetails order={order} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function OrderDetails({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const cancellationSheet = useDisclosure();
  const stage = getStage(order);
  const isInProgress = stage === 'preparing' || stage === 'ready';
  return (
    <>
      <Card>
        <OrderHeading order={order} />
        <PromisedTime order={order} />
      </Card>
      <CancellationNotice order={order} />
      <OrderNotes order={order} />
      <Card className="gap-3">
        {stage === 'new' || stage === 'preparing' ? (
          <ReducibleLines order={order} />
        ) : (
          <OrderLines lines={order.items} />
        )}
        <PrescriptionPages order={order} />
        <Divider />
        <View className="gap-1">
          <AmountLine label={t('checkout.subtotal')} amount={order.subtotal} />
          <AmountLine label={t('incoming.earning')} amount={order.vendor_earning ?? 0} color="success" />
        </View>
      </Card>
      {stage === 'new' && (
        <Card>
          <AnswerControls order={order} />
        </Card>
      )}
      {isInProgress && <CaptainRow order={order} />}
      <Row icon="time" title={t('incoming.receivedAt')} subtitle={formatDayAndTime(order.released_at)} />
      {isInProgress && (
        <Button variant="dangerText" title={t('incoming.cancellation.open')} onPress={cancellationSheet.open} />
      )}
      <CancellationSheet order={order} sheet={cancellationSheet} />
    </>
  );
}

function CancellationNotice({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  if (!order.cancellation_reason) return null;
  const reason = t(`incoming.cancellationReasons.${order.cancellation_reason}`);
  return <Notice tone="danger" icon="close-circle" message={`${reason}\n${order.cancellation_note}`.trim()} />;
}

function CaptainRow({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const { captainText } = useOrderText(order);
  const { captain } = order;
  const phone = captain?.phone;
  return (
    <Row
      leading={<Picture illustration={VEHICLE_ILLUSTRATIONS[captain?.vehicle ?? 'motorcycle']} size={40} />}
      title={captainText}
      subtitle={joinParts(captain?.name, captain?.plate)}
      trailing={
        phone ? (
          <IconButton variant="primary" icon="call" label={t('common.call')} onPress={() => callPhone(phone)} />
        ) : null
      }
    />
  );
}
