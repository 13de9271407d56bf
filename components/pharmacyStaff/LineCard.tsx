import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import type { OfferValues } from '@/lib/pharmacy/offerForm';

const AVAILABILITIES = ['available', 'alternative', 'unavailable'] as const;
const SALE_UNITS = ['box', 'strip', 'piece'] as const;

type LineCardProps = { control: Control<OfferValues>; index: number; onRemove(): void };

export function LineCard({ control, index, onRemove }: LineCardProps) {
  const { t } = useTranslation();
  const name = useWatch({ control, name: `lines.${index}.name` });
  const { field: availability } = useController({ control, name: `lines.${index}.availability` });
  const { field: saleUnit } = useController({ control, name: `lines.${index}.sale_unit` });
  const { field: quantity } = useController({ control, name: `lines.${index}.quantity` });
  return (
    <Card role="group" aria-label={name} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="button" weight="black" className="flex-1">
          {name}
        </Text>
        <IconButton
          variant="subtle"
          icon="trash-outline"
          label={t('pharmacyStaff.removeLine', { name })}
          onPress={onRemove}
        />
      </View>
      <ChoiceChips
        isOnCard
        options={AVAILABILITIES}
        value={availability.value}
        getLabel={(value) => t(`pharmacyStaff.availability.${value}`)}
        onChange={availability.onChange}
      />
      {availability.value === 'alternative' && (
        <FormField control={control} name={`lines.${index}.alternative_to`} label={t('pharmacyStaff.alternativeTo')} />
      )}
      {availability.value !== 'unavailable' && (
        <>
          <FieldFrame label={t('catalogEditor.fields.saleUnit')}>
            <ChoiceChips
              isOnCard
              options={SALE_UNITS}
              value={saleUnit.value}
              getLabel={(value) => t(`vendors.saleUnits.${value}`)}
              onChange={saleUnit.onChange}
            />
          </FieldFrame>
          <View className="flex-row items-start gap-3">
            <View className="flex-1">
              <FormField
                control={control}
                name={`lines.${index}.unit_price`}
                label={t('pharmacyStaff.unitPrice')}
                suffix={t('units.currency')}
                keyboardType="decimal-pad"
              />
            </View>
            <FieldFrame label={t('pharmacyStaff.quantity')}>
              <View className="py-1">
                <Stepper label={name} min={1} value={quantity.value} onChange={quantity.onChange} />
              </View>
            </FieldFrame>
          </View>
        </>
      )}
    </Card>
  );
}
