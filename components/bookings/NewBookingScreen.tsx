import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { ChipsSkeleton, ListSkeleton } from '@/components/ui/Skeleton';
import { getMedicalCenterOptions } from '@/lib/api/queries';
import { goBack } from '@/lib/navigation';

import { BookingForm } from './BookingForm';

export function NewBookingScreen() {
  const { t } = useTranslation();
  const { vendorId, serviceId } = useLocalSearchParams<{ vendorId: string; serviceId: string }>();
  const query = useQuery(getMedicalCenterOptions({ path: { vendor_id: vendorId } }));
  const service = query.data?.services.find(({ id }) => id === serviceId);

  if (query.data && service) return <BookingForm center={query.data} service={service} />;

  const skeleton = (
    <>
      <ListSkeleton rowCount={1} />
      <ChipsSkeleton rowCount={5} />
    </>
  );
  return (
    <ScrollScreen header={<Header title={t('bookings.form.title')} />}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => (
          <EmptyState
            illustration="stethoscope"
            title={t('bookings.form.missingServiceTitle')}
            message={t('bookings.form.missingServiceMessage')}
          >
            <Button title={t('common.back')} onPress={goBack} />
          </EmptyState>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
