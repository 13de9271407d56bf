import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useContentBottomPadding } from '@/components/ui/screenHooks';
import { openNewAddressScreen } from '@/lib/addresses/newAddress';
import { useAddressesQuery } from '@/lib/addresses/selectedAddress';

/** The body of a screen that needs a delivery address, while there is none. */
export function AddressPrompt({ skeleton }: { skeleton: ReactNode }) {
  const { t } = useTranslation();
  const addressesQuery = useAddressesQuery();
  const paddingBottom = useContentBottomPadding();
  return (
    <ScrollView className="px-gutter" contentContainerStyle={{ paddingBottom, gap: 12 }}>
      <QueryContent query={addressesQuery} skeleton={skeleton}>
        {() => (
          <EmptyState illustration="pin" title={t('vendors.address.title')} message={t('vendors.address.message')}>
            <Button icon="add" title={t('vendors.address.add')} onPress={() => openNewAddressScreen()} />
          </EmptyState>
        )}
      </QueryContent>
    </ScrollView>
  );
}
