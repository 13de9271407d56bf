import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoAddresses() {
  const { t } = useTranslation();
  return <EmptyState illustration="house" title={t('addresses.emptyTitle')} message={t('addresses.emptyMessage')} />;
}
