import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { VendorDetail } from '@/lib/api/generated';
import { getVendorOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';
import type { Stage } from '@/lib/incoming/stages';
import { useVendorPause } from '@/lib/vendorSettings/useVendorPause';

const ILLUSTRATIONS = { new: 'bell', preparing: 'hourglass', ready: 'shopping_bags', past: 'receipt' } as const;
const OPEN_STATE_POLL_INTERVAL_MS = 60_000;

export function EmptyStage({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[stage]}
      title={t(`incoming.empty.${stage}.title`)}
      message={t(`incoming.empty.${stage}.message`)}
    />
  );
}

/** Reads the vendor as customers do, and names whatever keeps them from ordering. */
export function NoOrders() {
  const vendorOptions = getVendorOptions({ path: useVendorPath() });
  const vendor = useQuery({ ...vendorOptions, refetchInterval: OPEN_STATE_POLL_INTERVAL_MS }).data;

  if (vendor?.is_paused) return <PausedState vendor={vendor} />;
  if (vendor?.sections.length === 0) return <EmptyCatalogState />;
  if (vendor?.next_open_at) return <ClosedState opensAt={vendor.next_open_at} />;
  return <EmptyStage stage="new" />;
}

function PausedState({ vendor }: { vendor: VendorDetail }) {
  const { t } = useTranslation();
  const { isPending, togglePause } = useVendorPause(vendor);
  return (
    <EmptyState
      illustration="lock"
      title={t('incoming.empty.paused.title')}
      message={t('incoming.empty.paused.message')}
    >
      <Button title={t('incoming.empty.paused.action')} isLoading={isPending} onPress={togglePause} />
    </EmptyState>
  );
}

function EmptyCatalogState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="basket"
      title={t('incoming.empty.catalog.title')}
      message={t('incoming.empty.catalog.message')}
    >
      <Button title={t('incoming.empty.catalog.action')} onPress={() => router.navigate('/staff/catalog')} />
    </EmptyState>
  );
}

function ClosedState({ opensAt }: { opensAt: string }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  return (
    <EmptyState
      illustration="calendar"
      title={t('incoming.empty.closed.title')}
      message={t('incoming.empty.closed.message', { time: formatDayAndTime(opensAt) })}
    >
      <Button
        variant="secondary"
        title={t('incoming.empty.closed.action')}
        onPress={() => router.push('/staff/opening-hours')}
      />
    </EmptyState>
  );
}
