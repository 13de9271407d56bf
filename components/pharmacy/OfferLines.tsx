import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { PrescriptionOfferLine, PrescriptionOfferOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { isolateLines } from '@/lib/text';

export function OfferLines({ offer }: { offer: PrescriptionOfferOut }) {
  return (
    <View className="gap-1">
      {offer.lines.map((line, index) => (
        <OfferLine key={index} line={line} />
      ))}
      {offer.note !== '' && (
        <View className="mt-1 rounded-thumbnail bg-background px-3 py-1.5">
          <Text variant="caption" color="ink-soft">
            {isolateLines(offer.note)}
          </Text>
        </View>
      )}
    </View>
  );
}

function OfferLine({ line }: { line: PrescriptionOfferLine }) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const isMissing = line.availability === 'unavailable';
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text color={isMissing ? 'danger' : 'ink-soft'} className="shrink">
            {pickName(line)}
          </Text>
          {!isMissing && (
            <Text variant="caption" weight="bold" color="muted">
              {t('pharmacy.quantity', { unit: t(`vendors.saleUnits.${line.sale_unit}`), quantity: line.quantity })}
            </Text>
          )}
        </View>
        {line.availability === 'alternative' && (
          <Text variant="caption" weight="bold" color="brand-ink">
            {t('pharmacy.offers.alternativeTo', { name: line.alternative_to })}
          </Text>
        )}
      </View>
      <Text weight="bold" color={isMissing ? 'danger' : 'ink'}>
        {isMissing ? t('pharmacy.availability.unavailable') : formatMoney(Number(line.unit_price) * line.quantity)}
      </Text>
    </View>
  );
}
