import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ChoiceRow, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ListingDetail } from '@/lib/api/generated';
import { setListingStatusMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

const STATUSES = ['active', 'reserved', 'closed'] as const;

export function OwnerActions({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        icon="create-outline"
        title={t('common.edit')}
        onPress={() => router.push({ pathname: '/listings/edit', params: { listingId: listing.id } })}
      />
      <Button flex={1} variant="dark" title={t('listings.owner.manage')} onPress={sheet.open} />
      <Sheet title={t('listings.owner.manage')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <StatusForm listing={listing} onSaved={sheet.close} />
      </Sheet>
    </View>
  );
}

function StatusForm({ listing, onSaved }: { listing: ListingDetail; onSaved(): void }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(listing.status);
  const saving = useApiMutation({ ...setListingStatusMutation(), invalidates: ['listings'], onSuccess: onSaved });
  const mayCancelReservation = listing.kind === 'used' && listing.status !== 'active' && status === 'active';
  return (
    <>
      <RowGroup>
        {STATUSES.map((option) => (
          <ChoiceRow
            key={option}
            title={t(`listings.statuses.${option}`)}
            subtitle={t(`listings.owner.statusHints.${option}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </RowGroup>
      {mayCancelReservation && <Notice icon="warning" message={t('listings.owner.reservationWarning')} />}
      <SubmitButton
        title={t('common.save')}
        isDisabled={status === listing.status}
        isLoading={saving.isPending}
        onPress={() => saving.mutate({ path: { listing_id: listing.id }, body: { status } })}
      />
    </>
  );
}
