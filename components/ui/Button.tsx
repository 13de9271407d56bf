import { ActivityIndicator, View } from 'react-native';

import { type ColorName, colors } from '@/constants/theme';

import { CornerBadge, CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type VariantStyle = { className: string; color: ColorName };

const VARIANTS = {
  primary: { className: 'bg-brand', color: 'ink' },
  dark: { className: 'bg-ink', color: 'surface' },
  /** On the screen background. */
  secondary: { className: 'bg-surface', color: 'ink' },
  /** Inside a white card. */
  subtle: { className: 'bg-background', color: 'ink' },
  danger: { className: 'bg-danger-fill', color: 'danger' },
  /** The confirmation of a destructive action. */
  destructive: { className: 'bg-danger', color: 'surface' },
  text: { className: '', color: 'ink' },
  dangerText: { className: '', color: 'danger' },
} satisfies Record<string, VariantStyle>;

export type ButtonVariant = keyof typeof VARIANTS;

function getVariantStyle(variant: ButtonVariant, isDisabled = false): VariantStyle {
  const style = VARIANTS[variant];
  return isDisabled ? { className: style.className && 'bg-border', color: 'muted' } : style;
}

export type ButtonProps = {
  title: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shown at the end, such as a total. */
  trailingText?: string;
  /** Shown in a circle before the title. */
  count?: number;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  flex?: number;
};

export function Button(props: ButtonProps) {
  const { title, onPress, variant = 'primary', icon, trailingText, count, isCompact, isDisabled, isLoading } = props;
  const { className, color } = getVariantStyle(variant, isDisabled);
  const sizeClassName = isCompact ? 'min-h-control px-4' : 'min-h-button px-5';
  return (
    <Touchable
      flex={props.flex}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full ${sizeClassName} ${className}`}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      {count !== undefined && <CountBadge count={count} size={26} />}
      <Text variant={isCompact ? 'body' : 'button'} weight="black" color={color} align="center" className="shrink">
        {title}
      </Text>
      {trailingText !== undefined && (
        <View className="grow items-end">
          <Text variant="button" weight="black" color={color}>
            {trailingText}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = 'secondary', badgeCount, isDisabled }: IconButtonProps) {
  const { className, color } = getVariantStyle(variant, isDisabled);
  return (
    <Touchable
      aria-label={badgeCount ? `${label} (${badgeCount})` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-control w-control items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
      <CornerBadge count={badgeCount} className="-end-1 -top-1" />
    </Touchable>
  );
}
