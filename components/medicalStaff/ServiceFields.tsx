import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SpecialtySheet } from '@/components/bookings/SpecialtySheet';
import { NameFields } from '@/components/forms/NameFields';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row, SwitchRow } from '@/components/ui/Row';
import { FormField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { MedicalServiceOut } from '@/lib/api/generated';
import { BOOKING_KINDS, hasSpecialty } from '@/lib/bookings/kinds';

export type ServiceValues = Omit<MedicalServiceOut, 'id'>;

export function ServiceFields({ control }: { control: Control<ServiceValues> }) {
  const { t } = useTranslation();
  const kind = useController({ control, name: 'kind' }).field;
  const homeVisit = useController({ control, name: 'has_home_visit' }).field;
  const { field: specialty, fieldState: specialtyState } = useController({ control, name: 'specialty' });
  const specialtySheet = useDisclosure();
  return (
    <>
      <FieldFrame label={t('medicalStaff.services.kind')}>
        <ChoiceChips
          layout="scroll"
          options={BOOKING_KINDS}
          value={kind.value}
          getLabel={(option) => t(`bookings.kinds.${option}`)}
          onChange={kind.onChange}
        />
      </FieldFrame>
      {hasSpecialty(kind.value) && (
        <FieldFrame label={t('bookings.specialty')} error={specialtyState.error?.message}>
          <Row
            icon="medkit"
            title={t(
              specialty.value ? `bookings.specialties.${specialty.value}` : 'medicalStaff.services.chooseSpecialty',
            )}
            onPress={specialtySheet.open}
          />
        </FieldFrame>
      )}
      <NameFields control={control} arabicName="name_ar" englishName="name_en" />
      <FormField
        control={control}
        name="price_egp"
        label={t('medicalStaff.services.price')}
        suffix={t('units.currency')}
        keyboardType="decimal-pad"
        isRequired
      />
      {kind.value !== 'consultation' && (
        <SwitchRow
          icon="home"
          title={t('bookings.homeVisit')}
          subtitle={t('medicalStaff.services.homeVisitHint')}
          isSelected={homeVisit.value}
          onPress={() => homeVisit.onChange(!homeVisit.value)}
        />
      )}
      <SpecialtySheet
        selected={specialty.value}
        isOpen={specialtySheet.isOpen}
        onClose={specialtySheet.close}
        onSelect={specialty.onChange}
      />
    </>
  );
}
