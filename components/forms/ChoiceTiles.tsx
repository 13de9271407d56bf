import { View } from 'react-native';

import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IllustrationName } from '@/constants/illustrations';

type ChoiceTilesProps<Value> = {
  choices: { value: Value; label: string; illustration: IllustrationName }[];
  columnCount: 2 | 3;
  value: Value;
  onChange(value: Value): void;
};

/** A grid of illustrated radio buttons. */
export function ChoiceTiles<Value extends string>({ choices, columnCount, value, onChange }: ChoiceTilesProps<Value>) {
  const pictureSize = columnCount === 2 ? 76 : 56;
  return (
    <View role="radiogroup" className="-m-1 flex-row flex-wrap">
      {choices.map((choice) => (
        <View key={choice.value} className={`flex-row p-1 ${columnCount === 2 ? 'w-1/2' : 'w-1/3'}`}>
          <Touchable
            flex={1}
            role="radio"
            aria-checked={choice.value === value}
            onPress={() => onChange(choice.value)}
            className={`items-center gap-1 rounded-card border-2 bg-surface px-1 py-3 ${choice.value === value ? 'border-ink' : 'border-surface'}`}
          >
            <Picture illustration={choice.illustration} size={pictureSize} radius={pictureSize / 2} />
            <Text weight="bold" align="center">
              {choice.label}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
