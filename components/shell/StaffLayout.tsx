import { Redirect, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IncomingScreen } from '@/components/incoming/IncomingScreen';
import { NewOrderAlert } from '@/components/incoming/NewOrderAlert';
import { OwnerListingsScreen } from '@/components/listings/OwnerListingsScreen';
import { AgendaScreen } from '@/components/medicalStaff/AgendaScreen';
import { useStaffVendor } from '@/lib/account/profile';
import { StaffVendorContext, useCurrentVendor } from '@/lib/account/staffVendor';
import type { VendorCategory } from '@/lib/api/generated';
import { usePendingCounts } from '@/lib/incoming/usePendingCounts';
import { useUnreadCount } from '@/lib/notifications/inbox';
import { hasDelivery } from '@/lib/vendors/categories';

import { FloatingTabs, type Tab } from './TabBar';
import { useStackOptions } from './useStackOptions';

export function StaffLayout() {
  const vendor = useStaffVendor();
  const stackOptions = useStackOptions();
  if (!vendor) return <Redirect href="/" />;

  return (
    <StaffVendorContext value={vendor}>
      {hasDelivery(vendor.category) && <NewOrderAlert />}
      <Stack screenOptions={stackOptions} />
    </StaffVendorContext>
  );
}

export function StaffTabs() {
  const { t } = useTranslation();
  const { category } = useCurrentVendor();
  const { orderCount, requestCount, bookingCount, inquiryCount } = usePendingCounts();
  const unreadCount = useUnreadCount();
  const orders: Tab = { routeName: 'index', label: t('tabs.incoming'), icon: 'receipt', badgeCount: orderCount };
  const catalog: Tab = { routeName: 'catalog', label: t('tabs.catalog'), icon: 'pricetags' };
  const sales: Tab = { routeName: 'sales', label: t('tabs.sales'), icon: 'stats-chart' };
  const account: Tab = { routeName: 'account', label: t('tabs.account'), icon: 'person', badgeCount: unreadCount };
  const tabsByCategory: Record<VendorCategory, Tab[]> = {
    food: [orders, { ...catalog, label: t('tabs.menu'), icon: 'restaurant' }, sales],
    grocery: [orders, catalog, sales],
    store: [orders, catalog, sales],
    pharmacy: [
      orders,
      { routeName: 'prescriptions', label: t('tabs.prescriptions'), icon: 'document-text', badgeCount: requestCount },
      catalog,
      sales,
    ],
    medical: [
      { routeName: 'index', label: t('tabs.agenda'), icon: 'calendar', badgeCount: bookingCount },
      { routeName: 'services', label: t('tabs.services'), icon: 'medkit' },
      { routeName: 'slots', label: t('tabs.slots'), icon: 'time' },
    ],
    rental: [
      { routeName: 'index', label: t('tabs.listings'), icon: 'albums' },
      { routeName: 'inquiries', label: t('tabs.inquiries'), icon: 'chatbubbles', badgeCount: inquiryCount },
    ],
  };
  return <FloatingTabs tabs={[...tabsByCategory[category], account]} />;
}

export function StaffHomeScreen() {
  const { category } = useCurrentVendor();
  if (category === 'medical') return <AgendaScreen />;
  if (category === 'rental') return <OwnerListingsScreen />;
  return <IncomingScreen />;
}
