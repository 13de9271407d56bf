import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useVendorPath } from '@/lib/account/staffVendor';
import { listVendorInquiriesInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';

import { InquiryList } from './InquiryList';

export function VendorInboxScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...listVendorInquiriesInfiniteOptions({ path: useVendorPath() }),
    ...CURSOR_PAGINATION,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <Screen header={<Header isTabRoot title={t('tabs.inquiries')} />}>
      <InquiryList
        query={query}
        emptyMessage={t('listings.inquiry.staffEmptyMessage')}
        emptyActions={<NotificationPermissionPrompt message={t('notifications.workPermissionReason')} />}
      />
    </Screen>
  );
}
