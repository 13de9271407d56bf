import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { VendorHero } from '@/components/vendorSettings/VendorHero';
import { useVendorPath } from '@/lib/account/staffVendor';
import { getVendorEarningsOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';

const TOTALS_POLL_INTERVAL_MS = 60_000;

export function IncomingHero() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const earningsOptions = getVendorEarningsOptions({ path: useVendorPath() });
  const today = useQuery({ ...earningsOptions, refetchInterval: TOTALS_POLL_INTERVAL_MS }).data?.today;
  if (!today) return <VendorHero subtitle={t('tabs.incoming')} />;
  if (today.order_count === 0) return <VendorHero subtitle={t('incoming.noSalesToday')} />;

  const orders = t('earnings.orders', { count: today.order_count });
  return <VendorHero subtitle={t('incoming.todayTotals', { orders, amount: formatMoney(today.amount) })} />;
}
