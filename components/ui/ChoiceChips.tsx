import { View } from 'react-native';

import { Chip, ChipRow } from './Chip';
import type { IconName } from './Icon';

export type ChoiceChipsProps<Value> = {
  options: readonly Value[];
  value: unknown;
  getLabel(option: NoInfer<Value>): string;
  getIcon?(option: NoInfer<Value>): IconName;
  onChange(option: NoInfer<Value>): void;
  /** `fill` divides one row equally, and `grid` has three columns. */
  layout?: 'fill' | 'grid' | 'scroll' | 'wrap';
  isOnCard?: boolean;
};

/** One chip for each option. The one that equals `value` is selected. */
export function ChoiceChips<const Value>(props: ChoiceChipsProps<Value>) {
  const { options, value, getLabel, getIcon, onChange, layout = 'fill', isOnCard } = props;
  const chips = options.map((option) => (
    <Chip
      key={String(option)}
      flex={layout === 'fill' || layout === 'grid' ? 1 : undefined}
      icon={getIcon?.(option)}
      label={getLabel(option)}
      isOnCard={isOnCard}
      isSelected={option === value}
      onPress={() => onChange(option)}
    />
  ));

  if (layout === 'scroll') return <ChipRow>{chips}</ChipRow>;
  if (layout === 'wrap') return <View className="flex-row flex-wrap gap-2">{chips}</View>;
  if (layout === 'fill') return <View className={`flex-row ${chips.length > 4 ? 'gap-1' : 'gap-2'}`}>{chips}</View>;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {chips.map((chip) => (
        <View key={chip.key} className="w-1/3 flex-row p-1">
          {chip}
        </View>
      ))}
    </View>
  );
}
