import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { OrderLine } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

type OrderLinesProps = { lines: OrderLine[]; renderAction?(line: OrderLine): ReactNode };

export function OrderLines({ lines, renderAction }: OrderLinesProps) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  return (
    <View className="gap-2">
      {lines.map((line) => {
        const details = joinParts(...line.choices.map(pickName), line.note);
        const isRemoved = line.quantity === 0;
        return (
          <View key={line.id} className="flex-row items-start gap-2">
            <Text weight="black" color={isRemoved ? 'muted' : 'ink'}>
              {t('checkout.quantity', { quantity: line.quantity || line.ordered_quantity })}
            </Text>
            <View className="flex-1">
              <Text weight="bold" color={isRemoved ? 'muted' : 'ink'} className={isRemoved ? 'line-through' : ''}>
                {pickName(line)}
              </Text>
              {details !== '' && (
                <Text variant="caption" color="muted">
                  {details}
                </Text>
              )}
              {!isRemoved && line.quantity < line.ordered_quantity && (
                <Text variant="caption" weight="bold" color="danger">
                  {t('checkout.reducedFrom', { quantity: line.ordered_quantity })}
                </Text>
              )}
            </View>
            <Text weight="bold" color={isRemoved ? 'danger' : 'ink'}>
              {isRemoved ? t('checkout.unavailable') : formatMoney(Number(line.unit_price) * line.quantity)}
            </Text>
            {renderAction?.(line)}
          </View>
        );
      })}
    </View>
  );
}
