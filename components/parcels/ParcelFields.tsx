import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceTiles } from '@/components/forms/ChoiceTiles';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FormField } from '@/components/ui/TextField';
import type { ParcelFormValues } from '@/lib/parcels/parcelForm';

const SIZES = [
  { value: 'S', illustration: 'envelope' },
  { value: 'M', illustration: 'parcel' },
  { value: 'L', illustration: 'luggage' },
] as const;

export function ParcelFields({ control }: { control: Control<ParcelFormValues> }) {
  const { t } = useTranslation();
  const { field: size } = useController({ control, name: 'size' });
  return (
    <>
      <SectionTitle title={t('parcels.detailsTitle')} />
      <FieldFrame label={t('parcels.size')} hint={t(`parcels.sizeHints.${size.value}`)}>
        <ChoiceTiles
          choices={SIZES.map((choice) => ({ ...choice, label: t(`parcels.sizes.${choice.value}`) }))}
          columnCount={3}
          value={size.value}
          onChange={size.onChange}
        />
      </FieldFrame>
      <FormField
        isRequired
        control={control}
        name="weight_kg"
        label={t('parcels.weight')}
        hint={t('parcels.weightHint')}
        suffix={t('parcels.kilograms')}
        keyboardType="decimal-pad"
      />
      <FormField
        isRequired
        control={control}
        name="description"
        label={t('parcels.description')}
        placeholder={t('parcels.descriptionPlaceholder')}
      />
    </>
  );
}
