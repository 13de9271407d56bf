import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddToCart } from '@/components/cart/useAddToCart';
import { NotificationPermissionPrompt } from '@/components/notifications/NotificationPermissionPrompt';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { FormSkeleton, ListSkeleton } from '@/components/ui/Skeleton';
import type { ChronicMedicineOut } from '@/lib/api/generated';
import { getProductOptions, listChronicMedicinesOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';

import { MedicineCard } from './MedicineCard';
import { MedicineForm } from './MedicineForm';

type MedicineParams = { productId?: string; name?: string };
type FormSource = MedicineParams & { medicine?: ChronicMedicineOut };

export function MedicinesScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<MedicineParams>();
  const query = useQuery(listChronicMedicinesOptions());
  const { addToCart, confirmSheet } = useAddToCart();
  const [source, setSource] = useState<FormSource>(params);
  const [isFormOpen, setIsFormOpen] = useState(Boolean(params.productId ?? params.name));
  const closeForm = () => setIsFormOpen(false);

  function openForm(medicine?: ChronicMedicineOut): void {
    setSource({ medicine });
    setIsFormOpen(true);
  }

  return (
    <ScrollScreen
      header={<Header title={t('medicines.title')} />}
      footer={query.data && <Button icon="add" title={t('medicines.add')} onPress={() => openForm()} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} pictureSize={56} />}>
        {(medicines) =>
          medicines.length === 0 ? (
            <EmptyState illustration="alarm" title={t('medicines.emptyTitle')} message={t('medicines.emptyMessage')} />
          ) : (
            <>
              <NotificationPermissionPrompt message={t('medicines.permissionReason')} />
              {medicines.map((medicine) => (
                <MedicineCard
                  key={medicine.id}
                  medicine={medicine}
                  addToCart={addToCart}
                  onEdit={() => openForm(medicine)}
                />
              ))}
            </>
          )
        }
      </QueryContent>
      <Sheet title={t(source.medicine ? 'medicines.edit' : 'medicines.add')} isOpen={isFormOpen} onClose={closeForm}>
        <FormLoader source={source} onDone={closeForm} />
      </Sheet>
      {confirmSheet}
    </ScrollScreen>
  );
}

/** Waits for the product's name. A product that no longer exists leaves the name to the user. */
function FormLoader({ source: { productId, name, medicine }, onDone }: { source: FormSource; onDone(): void }) {
  const { pickName } = useFormatter();
  const { data: product, isLoading } = useQuery({
    ...getProductOptions({ path: { product_id: productId ?? '' } }),
    enabled: Boolean(productId),
  });
  if (isLoading) return <FormSkeleton fieldCount={3} />;
  const defaultValues = {
    product: medicine?.product ?? product ?? null,
    name: medicine?.name ?? (product ? pickName(product) : (name ?? '')),
    interval_days: String(medicine?.interval_days ?? ''),
    days_remaining: String(medicine?.days_remaining ?? ''),
  };
  return <MedicineForm medicineId={medicine?.id} defaultValues={defaultValues} onDone={onDone} />;
}
