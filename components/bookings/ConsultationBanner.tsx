import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Specialty } from '@/lib/api/generated';

import { SpecialtySheet } from './SpecialtySheet';

export function ConsultationBanner({ onSelect }: { onSelect(specialty: Specialty | undefined): void }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Banner
        illustration="stethoscope"
        title={t('bookings.directory.consultTitle')}
        subtitle={t('bookings.directory.consultMessage')}
        onPress={sheet.open}
      />
      <SpecialtySheet hasAllOption isOpen={sheet.isOpen} onClose={sheet.close} onSelect={onSelect} />
    </>
  );
}
