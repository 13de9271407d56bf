import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  /** Set inside a white card. */
  isOnCard?: boolean;
  flex?: number;
};

export function Chip({ label, onPress, isSelected = false, isDisabled, icon, isOnCard, flex }: ChipProps) {
  const unselectedFill = isOnCard ? 'bg-background' : 'bg-surface';
  const fill = isSelected ? 'bg-ink' : unselectedFill;
  const color = isSelected ? 'surface' : 'ink';
  return (
    <Touchable
      flex={flex}
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-control flex-row items-center justify-center gap-1.5 rounded-full ${flex ? 'px-1' : 'px-4'} ${fill} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text weight="bold" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A scrolling row of chips. It reaches through the parent's 16-point gutter to the screen edges. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
