import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import type { IllustrationName } from '@/constants/illustrations';
import { useAddressFormatter } from '@/lib/addresses/format';
import type { ActiveJob, OrderStop } from '@/lib/api/generated';
import { useJobLabels } from '@/lib/captain/jobLabels';
import { callPhone, openDirections } from '@/lib/externalApps';
import { getOrderIllustration } from '@/lib/orders/presentation';
import { joinParts } from '@/lib/text';

export function PickupCard({ job }: { job: ActiveJob }) {
  const { t } = useTranslation();
  const { getJobName } = useJobLabels();
  const name = job.errand ? job.errand.store_text || t('captain.anyStore') : job.pickup?.contact_name;
  return (
    <StopCard
      isCurrent
      label={t('captain.pickup')}
      name={name || getJobName(job)}
      illustration={getOrderIllustration(job)}
      stop={job.pickup}
    />
  );
}

export function DropoffCard({ job, isCurrent = false }: { job: ActiveJob; isCurrent?: boolean }) {
  const { t } = useTranslation();
  const name = job.dropoff.contact_name || t('captain.customer');
  return (
    <StopCard isCurrent={isCurrent} label={t('captain.dropoff')} name={name} illustration="house" stop={job.dropoff} />
  );
}

type StopCardProps = {
  label: string;
  name: string;
  illustration: IllustrationName;
  /** Null for an errand without a store location. */
  stop: OrderStop | null;
  isCurrent: boolean;
};

function StopCard({ label, name, illustration, stop, isCurrent }: StopCardProps) {
  const { t } = useTranslation();
  const { getDistrict } = useJobLabels();
  const { formatAddressDetails } = useAddressFormatter();
  const address = stop ? formatAddressDetails(stop) : '';
  const phone = stop?.contact_phone;

  return (
    <Card className="gap-2 px-3 py-3">
      <View className="flex-row items-center gap-3">
        <Picture illustration={illustration} size={44} />
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {joinParts(label, getDistrict(stop))}
          </Text>
          <Text variant="button">{name}</Text>
        </View>
        {phone ? (
          <IconButton
            icon="call"
            variant="subtle"
            label={t('captain.call', { name })}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </View>
      {address !== '' && address !== name && <Text color="ink-soft">{address}</Text>}
      {stop?.notes ? <Text weight="bold">{stop.notes}</Text> : null}
      {stop && isCurrent && (
        <Button
          isCompact
          variant="dark"
          icon="navigate"
          title={t('common.directions')}
          onPress={() => openDirections(stop)}
        />
      )}
    </Card>
  );
}
