import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { PhotoField } from '@/components/ui/PhotoField';
import type { PhotoUploads } from '@/lib/media/usePhotoUploads';

export function PrescriptionField({ uploads }: { uploads: PhotoUploads }) {
  const { t } = useTranslation();
  return (
    <Card>
      <PhotoField label={t('checkout.prescription')} hint={t('checkout.prescriptionHint')} uploads={uploads} />
    </Card>
  );
}
