import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { OrderDispute } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

export function DisputeCard({ dispute }: { dispute: OrderDispute }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { outcome } = dispute;
  const reason = t(`orders.problem.reasons.${dispute.reason}`);
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={outcome ? 'checkmark-done' : 'hourglass'} tone={outcome ? 'success' : 'brand'} />
        <View className="flex-1">
          <Text weight="black">{t(outcome ? 'orders.problem.resolved' : 'orders.problem.open')}</Text>
          <Text variant="caption" color="muted">
            {dispute.reporter_role === 'captain' ? t('orders.problem.reportedByCaptain', { reason }) : reason}
          </Text>
        </View>
      </View>
      <Text color="ink-soft">{t(`orders.problem.outcomes.${outcome ?? 'pending'}`)}</Text>
      {dispute.resolution_note !== '' && <Text>{dispute.resolution_note}</Text>}
      {Number(dispute.refund_amount) > 0 && (
        <Text weight="bold" color="success">
          {t('orders.problem.refunded', { amount: formatMoney(dispute.refund_amount) })}
        </Text>
      )}
    </Card>
  );
}
