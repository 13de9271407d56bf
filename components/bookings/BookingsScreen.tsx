import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { BookingsTab } from './BookingsTab';

export function BookingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('bookings.list.title')} />}>
      <BookingsTab />
    </Screen>
  );
}
