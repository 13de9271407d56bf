import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NameFields } from '@/components/forms/NameFields';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SwitchRow } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FormField } from '@/components/ui/TextField';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import type { SaleUnit } from '@/lib/api/generated';
import type { ProductFormValues } from '@/lib/catalogEditor/productForm';
import { formatBarcode } from '@/lib/text';

import { ScanButton } from './ScanButton';
import { SectionField } from './SectionField';

const SALE_UNITS: SaleUnit[] = ['piece', 'box', 'strip', 'quarter_kg', 'kg'];

export function ProductFields({ form }: { form: UseFormReturn<ProductFormValues> }) {
  const { t } = useTranslation();
  const { control } = form;
  const isPharmacy = useCurrentVendor().category === 'pharmacy';
  const { field: saleUnit } = useController({ control, name: 'sale_unit' });
  const { field: prescription } = useController({ control, name: 'requires_prescription' });
  return (
    <>
      <NameFields control={control} arabicName="name_ar" englishName="name_en" />
      <SectionField control={control} />
      <FormField
        control={control}
        name="price_egp"
        label={t('catalogEditor.fields.price')}
        suffix={t('units.currency')}
        isRequired
        keyboardType="decimal-pad"
      />
      <FieldFrame label={t('catalogEditor.fields.saleUnit')}>
        <ChoiceChips
          layout="scroll"
          options={SALE_UNITS}
          value={saleUnit.value}
          getLabel={(unit) => t(`vendors.saleUnits.${unit}`)}
          onChange={saleUnit.onChange}
        />
      </FieldFrame>
      {isPharmacy && (
        <SwitchRow
          icon="document-text"
          title={t('catalogEditor.fields.prescription')}
          subtitle={t('catalogEditor.fields.prescriptionHint')}
          isSelected={prescription.value}
          onPress={() => prescription.onChange(!prescription.value)}
        />
      )}
      <SectionTitle title={t('catalogEditor.details')} />
      <FormField
        control={control}
        name="barcode"
        label={t('catalogEditor.fields.barcode')}
        isLeftToRight
        keyboardType="number-pad"
        prefix={
          <View className="-mx-2.5 pe-2">
            <ScanButton
              onMatch={({ barcode }) =>
                form.setValue('barcode', formatBarcode(barcode), { shouldDirty: true, shouldValidate: true })
              }
            />
          </View>
        }
      />
      <FormField control={control} name="description_ar" label={t('catalogEditor.fields.descriptionAr')} multiline />
      <FormField
        control={control}
        name="description_en"
        label={t('catalogEditor.fields.descriptionEn')}
        isLeftToRight
        multiline
      />
    </>
  );
}
