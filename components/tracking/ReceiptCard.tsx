import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { Notice } from '@/components/ui/Notice';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { PrivateImage } from '@/components/ui/PrivateImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CustomerOrder, ErrandOut } from '@/lib/api/generated';
import { decideReceiptMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';

const APPROVAL_TIMEOUT_SECONDS = 900;
const THUMBNAIL_STYLE = { width: 64, height: 76, borderRadius: radii.thumbnail, backgroundColor: colors.border };

/** Renders nothing until the captain has sent a receipt. */
export function ReceiptCard({ order, errand }: { order: CustomerOrder; errand: ErrandOut }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { receipt_image_id: imageId, actual_cost_egp: amount } = errand;
  if (imageId === null || amount === null) return null;

  const deadline = order.stage === 'awaiting_receipt_approval' ? order.answer_deadline_at : null;
  return (
    <Card className={`gap-3 border-2 ${deadline ? 'border-brand' : 'border-surface'}`}>
      <View className="flex-row items-center gap-3">
        <ReceiptPhoto path={`/orders/${order.id}/receipt/${imageId}`} />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {t('orders.receipt.title')}
          </Text>
          <Text variant="title">{formatMoney(amount)}</Text>
          <Text variant="caption" color="muted">
            {t('orders.receipt.budget', { amount: formatMoney(errand.budget_egp) })}
          </Text>
        </View>
        {deadline !== null && <CountdownRing deadline={deadline} totalSeconds={APPROVAL_TIMEOUT_SECONDS} />}
      </View>
      {deadline !== null && (
        <>
          <Notice message={t('orders.receipt.overLimit', { limit: formatMoney(errand.spending_limit) })} />
          <ReceiptDecision orderId={order.id} imageId={imageId} amount={amount} />
        </>
      )}
      {errand.receipt_status === 'declined' && order.stage === 'on_the_way' && (
        <Notice tone="danger" message={t('orders.receipt.declined')} />
      )}
    </Card>
  );
}

function ReceiptPhoto({ path }: { path: string }) {
  const { t } = useTranslation();
  const viewer = useDisclosure();
  return (
    <View>
      <Touchable aria-label={t('orders.receipt.view')} onPress={viewer.open}>
        <PrivateImage path={`${path}?size=thumbnail`} style={THUMBNAIL_STYLE} />
      </Touchable>
      {viewer.isOpen && <PhotoViewer title={t('orders.receipt.title')} paths={[path]} onClose={viewer.close} />}
    </View>
  );
}

function ReceiptDecision({ orderId, imageId, amount }: { orderId: string; imageId: string; amount: string }) {
  const { t } = useTranslation();
  const declineSheet = useDisclosure();
  const decision = useApiMutation({ ...decideReceiptMutation(), invalidates: ['orders'] });
  const isApproving = decision.isPending && decision.variables.body.is_approved;
  const isDeclining = decision.isPending && !isApproving;

  function sendDecision(isApproved: boolean): void {
    declineSheet.close();
    decision.mutate({ path: { order_id: orderId }, body: { image_id: imageId, amount, is_approved: isApproved } });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        flex={3}
        title={t('orders.receipt.approve')}
        isLoading={isApproving}
        isDisabled={isDeclining}
        onPress={() => sendDecision(true)}
      />
      <Button
        flex={2}
        variant="danger"
        title={t('orders.receipt.decline')}
        isLoading={isDeclining}
        isDisabled={isApproving}
        onPress={declineSheet.open}
      />
      <ConfirmSheet
        isOpen={declineSheet.isOpen}
        onClose={declineSheet.close}
        title={t('orders.receipt.declineTitle')}
        message={t('orders.receipt.declineMessage')}
        confirmTitle={t('orders.receipt.declineConfirm')}
        onConfirm={() => sendDecision(false)}
      />
    </View>
  );
}
