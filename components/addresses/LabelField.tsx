import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { FormField } from '@/components/ui/TextField';
import type { AddressFormValues } from '@/lib/addresses/addressForm';

export function useLabelSuggestions(): { label: string; icon: IconName }[] {
  const { t } = useTranslation();
  return [
    { label: t('addresses.labels.home'), icon: 'home' },
    { label: t('addresses.labels.work'), icon: 'briefcase' },
    { label: t('addresses.labels.family'), icon: 'heart' },
  ];
}

export function LabelField({ control }: { control: Control<AddressFormValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'label' });
  const suggestions = useLabelSuggestions();
  return (
    <View className="gap-2">
      <FormField control={control} name="label" label={t('addresses.label')} isRequired />
      <ChipRow>
        {suggestions.map(({ label, icon }) => (
          <Chip
            key={icon}
            icon={icon}
            label={label}
            isSelected={label === field.value}
            onPress={() => field.onChange(label)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
