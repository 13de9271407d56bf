import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useFormatter } from '@/lib/i18n/format';

import { Text } from './Text';

/** Renders nothing for an amount of zero. */
export function AmountLine({ label, amount, color }: { label: string; amount: string | number; color?: ColorName }) {
  const { formatMoney } = useFormatter();
  if (Number(amount) === 0) return null;
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text color={color ?? 'muted'} className="flex-1">
        {label}
      </Text>
      <Text weight="bold" color={color}>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}
