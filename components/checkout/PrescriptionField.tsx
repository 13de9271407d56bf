import { useTranslation } from 'react-i18next';

import { EarlierPhotos } from '@/components/pharmacy/EarlierPhotos';
import { Card } from '@/components/ui/Card';
import { PhotoField } from '@/components/ui/PhotoField';
import type { PhotoUploads } from '@/lib/media/usePhotoUploads';

export function PrescriptionField({ uploads }: { uploads: PhotoUploads }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <PhotoField label={t('checkout.prescription')} hint={t('checkout.prescriptionHint')} uploads={uploads} />
      <EarlierPhotos uploads={uploads} />
    </Card>
  );
}
