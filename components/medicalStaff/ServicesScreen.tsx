import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ServiceSections } from '@/components/bookings/ServiceSections';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useMedicalServicesQuery } from '@/lib/bookings/staffQueries';

function openEditor(serviceId?: string): void {
  router.push({ pathname: '/staff/medical-service', params: { serviceId } });
}

export function ServicesScreen() {
  const { t } = useTranslation();
  const query = useMedicalServicesQuery();
  const addButton = (
    <IconButton variant="primary" icon="add" label={t('medicalStaff.services.add')} onPress={openEditor} />
  );
  return (
    <ScrollScreen header={<Header isTabRoot title={t('tabs.services')} action={addButton} />} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={6} />}>
        {(services) =>
          services.length > 0 ? (
            <ServiceSections services={services} onPress={({ id }) => openEditor(id)} />
          ) : (
            <EmptyState
              illustration="stethoscope"
              title={t('medicalStaff.services.emptyTitle')}
              message={t('medicalStaff.services.emptyMessage')}
            >
              <Button icon="add" title={t('medicalStaff.services.add')} onPress={openEditor} />
            </EmptyState>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
