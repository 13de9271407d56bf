import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Illustration';
import { RowGroup, SwitchRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useProfile } from '@/lib/account/profile';
import type { Quote } from '@/lib/api/generated';
import { normalizeDigits, useFormatter } from '@/lib/i18n/format';

type PointsRowProps = { quote: Quote; value: number; onChange(points: number): void };

export function PointsRow({ quote, value, onChange }: PointsRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const balance = useProfile()?.points ?? 0;
  const sheet = useDisclosure();
  const maxPoints = Math.min(balance, quote.points_cap);
  const points = Math.min(value, maxPoints);
  if (maxPoints === 0) return null;

  return (
    <RowGroup>
      <SwitchRow
        leading={<Picture illustration="coin" fill="cream" size={40} />}
        title={t('checkout.usePoints', { points: t('units.points', { count: points || maxPoints }) })}
        subtitle={
          quote.points_used
            ? t('checkout.pointsDiscount', { amount: formatMoney(quote.discount) })
            : t('checkout.pointsBalance', { points: t('units.points', { count: balance }) })
        }
        isSelected={points > 0}
        onPress={() => onChange(points ? 0 : maxPoints)}
      />
      {points > 0 && (
        <View className="flex-row items-center gap-2 px-3 pb-2">
          <Text variant="caption" color="muted" className="flex-1">
            {t('checkout.pointsCap', {
              amount: formatMoney(quote.discount_cap),
              points: t('units.points', { count: quote.points_cap }),
            })}
          </Text>
          <Button isCompact variant="subtle" title={t('checkout.changePoints')} onPress={sheet.open} />
        </View>
      )}
      <Sheet title={t('checkout.pointsTitle')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <PointsForm
          initialPoints={points}
          maxPoints={maxPoints}
          onSubmit={(newPoints) => {
            onChange(newPoints);
            sheet.close();
          }}
        />
      </Sheet>
    </RowGroup>
  );
}

type PointsFormProps = { initialPoints: number; maxPoints: number; onSubmit(points: number): void };

function PointsForm({ initialPoints, maxPoints, onSubmit }: PointsFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialPoints));
  const points = Number(normalizeDigits(text));
  const isValid = Number.isInteger(points) && points >= 0 && points <= maxPoints;
  const rule = t('checkout.pointsRange', { limit: maxPoints });
  return (
    <>
      <TextField
        label={t('checkout.pointsField')}
        keyboardType="number-pad"
        value={text}
        onChangeText={setText}
        hint={rule}
        error={isValid ? undefined : rule}
      />
      <Button title={t('checkout.done')} isDisabled={!isValid} onPress={() => onSubmit(points)} />
    </>
  );
}
