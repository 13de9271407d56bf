import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressRow } from '@/components/addresses/AddressRow';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { AddPhotoTile, PhotoThumbnail } from '@/components/ui/PhotoField';
import { ScrollScreen } from '@/components/ui/Screen';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { FormField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { PhotoUploads } from '@/lib/media/usePhotoUploads';
import { goBack } from '@/lib/navigation';
import { MAX_PAGE_COUNT, type RequestParams } from '@/lib/pharmacy/requests';
import { useRequestForm } from '@/lib/pharmacy/useRequestForm';

import { PageScanner } from './PageScanner';

export function RequestScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<RequestParams>();
  const isPhoto = params.kind === 'photo';
  const intro = params.vendorId && params.barcode ? 'unknownBarcode' : 'default';
  const form = useRequestForm(params);
  const { control, uploads, blocker } = form;
  const [isScanning, setIsScanning] = useState(isPhoto && uploads.items.length === 0);
  const { discardSheet, allowLeaving } = useDiscardGuard(form.hasChanges);

  function openOffers(requestId: string): void {
    allowLeaving();
    router.replace(`/prescriptions/${requestId}`);
  }

  function closeScanner(): void {
    if (uploads.items.length > 0 || form.hasChanges) setIsScanning(false);
    else goBack();
  }

  const footer = (
    <>
      {form.isUnserved && <Notice tone="danger" icon="warning" message={t('errors.no_pharmacy_available')} />}
      <SubmitButton
        title={t('pharmacy.request.send')}
        blocker={blocker && t(`pharmacy.request.blockers.${blocker}`)}
        uploads={[uploads]}
        isLoading={form.isSubmitting}
        onPress={() => form.submitRequest(openOffers)}
      />
    </>
  );
  return (
    <>
      {isScanning ? (
        <PageScanner uploads={uploads} onDone={() => setIsScanning(false)} onCancel={closeScanner} />
      ) : (
        <ScrollScreen
          header={<Header title={t(isPhoto ? 'pharmacy.request.photoTitle' : 'pharmacy.request.textTitle')} />}
          footer={footer}
        >
          <SummaryCard
            illustration={isPhoto ? 'memo' : 'pill'}
            title={t(`pharmacy.request.intros.${intro}.title`)}
            subtitle={t(`pharmacy.request.intros.${intro}.message`)}
          />
          {isPhoto && <PagesField uploads={uploads} onAdd={() => setIsScanning(true)} />}
          {Boolean(params.barcode) && (
            <FormField
              control={control}
              name="barcode"
              label={t('pharmacy.barcode')}
              hint={t('pharmacy.request.barcodeHint')}
              keyboardType="number-pad"
              isLeftToRight
            />
          )}
          {(!isPhoto || Boolean(params.text)) && (
            <FormField
              control={control}
              name="medicine_names"
              label={t('pharmacy.request.names')}
              placeholder={t('pharmacy.request.namesPlaceholder')}
              autoCorrect={false}
              multiline
            />
          )}
          <FormField
            control={control}
            name="note"
            label={t('pharmacy.request.note')}
            placeholder={t('pharmacy.request.notePlaceholder')}
          />
          <AddressRow address={form.address} />
          <Notice tone="success" icon="lock-closed" message={t('pharmacy.request.privacy')} />
        </ScrollScreen>
      )}
      {discardSheet}
    </>
  );
}

function PagesField({ uploads, onAdd }: { uploads: PhotoUploads; onAdd(): void }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('pharmacy.request.pages')} hint={t('pharmacy.request.pagesHint', { max: MAX_PAGE_COUNT })}>
      <View className="flex-row flex-wrap gap-2">
        {uploads.items.map((item) => (
          <PhotoThumbnail key={item.key} item={item} uploads={uploads} />
        ))}
        {uploads.remainingCount > 0 && <AddPhotoTile title={t('pharmacy.request.addPage')} onPress={onAdd} />}
      </View>
    </FieldFrame>
  );
}
