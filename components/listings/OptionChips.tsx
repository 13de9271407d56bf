import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';

type OptionChipsProps<Option> = {
  label: string;
  options: readonly Option[];
  value: string | null;
  getLabel(option: NoInfer<Option>): string;
  onChange(option: NoInfer<Option>): void;
};

export function OptionChips<Option extends string>(props: OptionChipsProps<Option>) {
  const { label, options, value, getLabel, onChange } = props;
  return (
    <FieldFrame label={label}>
      <View className="flex-row gap-2">
        {options.map((option) => (
          <Chip
            key={option}
            flex={1}
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
