import { View } from 'react-native';

import { CountBadge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/lib/i18n/format';

type DayTileProps = { day: string; isSelected: boolean; count?: number; onPress(): void };

export function DayTile({ day, ...props }: DayTileProps) {
  const { formatWeekday, formatDay } = useFormatter();
  return <SelectableTile caption={formatWeekday(day)} title={formatDay(day)} {...props} />;
}

export function SelectableTile(props: Omit<DayTileProps, 'day'> & { caption: string; title: string }) {
  const { caption, title, isSelected, count = 0, onPress } = props;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-w-24 flex-row items-center justify-center gap-2 rounded-row px-3 py-2 ${isSelected ? 'bg-brand' : 'bg-surface'}`}
    >
      <View className="items-center">
        <Text variant="caption" color={isSelected ? 'ink' : 'muted'}>
          {caption}
        </Text>
        <Text weight="black">{title}</Text>
      </View>
      {count > 0 && <CountBadge count={count} size={22} />}
    </Touchable>
  );
}
