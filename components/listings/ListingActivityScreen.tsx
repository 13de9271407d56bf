import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { ListingsTab } from './ListingsTab';

export function ListingActivityScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('listings.activity')} />}>
      <ListingsTab />
    </Screen>
  );
}
