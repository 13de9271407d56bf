import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function IconTile({ icon, tone = 'brand' }: { icon: IconName; tone?: Tone }) {
  const { className, color } = TONES[tone];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-thumbnail ${className}`}>
      <Icon name={icon} color={tone === 'brand' ? 'ink' : color} />
    </View>
  );
}

type RowProps = Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
};

/** A white row. Several rows inside a `RowGroup` read as one card. */
export function Row({ title, subtitle, icon, tone, leading, trailing, onPress, ...props }: RowProps) {
  const className = `min-h-16 flex-row items-center gap-3 rounded-row bg-surface px-3 py-2 ${props.disabled ? 'opacity-50' : ''}`;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text weight="bold" color={tone === 'danger' ? 'danger' : 'ink'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable className={className} onPress={() => onPress()} {...props}>
      {content}
    </Touchable>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  return <View className="overflow-hidden rounded-card bg-surface py-1">{children}</View>;
}

type SelectableRowProps = Omit<RowProps, 'role' | 'aria-checked' | 'onPress'> & {
  isSelected: boolean;
  onPress(): void;
};

/** One choice of several. With `isMultiple` it is a checkbox. */
export function ChoiceRow({
  isSelected,
  isMultiple,
  trailing,
  ...props
}: SelectableRowProps & { isMultiple?: boolean }) {
  const [selectedIcon, unselectedIcon]: [IconName, IconName] = isMultiple
    ? ['checkbox', 'square-outline']
    : ['checkmark-circle', 'ellipse-outline'];
  return (
    <Row
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      trailing={
        <View className="flex-row items-center gap-2">
          {trailing}
          <Icon name={isSelected ? selectedIcon : unselectedIcon} size={26} color={isSelected ? 'ink' : 'muted'} />
        </View>
      }
      {...props}
    />
  );
}

export function SwitchRow({ isSelected, ...props }: Omit<SelectableRowProps, 'trailing'>) {
  return <Row role="switch" aria-checked={isSelected} trailing={<SwitchTrack isOn={isSelected} />} {...props} />;
}

/** The picture of a switch. The native switch cannot follow a direction that changes without a restart. */
export function SwitchTrack({ isOn }: { isOn: boolean }) {
  return (
    <View
      className={`h-8 w-[52px] justify-center rounded-full border-2 px-0.5 ${isOn ? 'items-end border-ink bg-ink' : 'items-start border-muted bg-background'}`}
    >
      <View className={`rounded-full ${isOn ? 'h-6 w-6 bg-brand' : 'mx-1 h-4 w-4 bg-muted'}`} />
    </View>
  );
}
