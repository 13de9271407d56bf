import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { PastJob } from '@/lib/api/generated';
import { useJobLabels } from '@/lib/captain/jobLabels';
import { useFormatter } from '@/lib/i18n/format';
import { getOrderIllustration } from '@/lib/orders/presentation';
import { joinParts } from '@/lib/text';

export function PastJobRow({ job, onPress }: { job: PastJob; onPress(): void }) {
  const { formatMoney, formatTime } = useFormatter();
  const { getJobName, getDistrict } = useJobLabels();
  return (
    <Row
      leading={<Picture illustration={getOrderIllustration(job)} size={48} />}
      title={getJobName(job)}
      subtitle={joinParts(getDistrict(job.dropoff), formatTime(job.created_at))}
      trailing={
        <View className="items-end">
          {job.status === 'delivered' && <Text weight="black">{formatMoney(job.earning, true)}</Text>}
          <OutcomeBadge job={job} />
        </View>
      }
      onPress={onPress}
    />
  );
}

function OutcomeBadge({ job }: { job: PastJob }) {
  const { t } = useTranslation();
  if (job.dispute?.outcome === null) return <Badge tone="brand" label={t('captain.underReview')} />;
  if (job.status === 'delivered') return <Badge tone="success" label={t('captain.delivered')} />;
  return <Badge tone="danger" label={t('captain.cancelled')} />;
}
