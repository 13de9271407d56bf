import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CartTabButton } from '@/components/cart/CartTabButton';
import { useMode } from '@/lib/account/profile';

import { FloatingTabs } from './TabBar';

export function CustomerTabs() {
  const { t } = useTranslation();
  const { role } = useMode();
  if (role === 'vendor') return <Redirect href="/staff" />;
  if (role === 'captain') return <Redirect href="/captain" />;
  return (
    <FloatingTabs
      accessory={<CartTabButton />}
      tabs={[
        { routeName: 'index', label: t('tabs.home'), icon: 'home' },
        { routeName: 'search', label: t('tabs.search'), icon: 'search' },
        { routeName: 'orders', label: t('tabs.orders'), icon: 'receipt' },
        { routeName: 'account', label: t('tabs.account'), icon: 'person' },
      ]}
    />
  );
}
