import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ActiveJob } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

/** What a parcel holds or an errand asks for. A vendor hands over a closed bag, so its orders show nothing. */
export function JobContents({ job: { parcel, errand, note } }: { job: ActiveJob }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (!parcel && !errand) return null;

  return (
    <Card className="py-3">
      <Text variant="caption" color="muted">
        {parcel
          ? joinParts(t(`captain.parcelSizes.${parcel.size}`), t('captain.weight', { weight: parcel.weight_kg }))
          : t('captain.shoppingList')}
      </Text>
      <Text variant="button">{parcel?.description ?? errand?.request_text}</Text>
      {note !== '' && <Text color="ink-soft">{note}</Text>}
      {errand && (
        <Text color="ink-soft">
          {t('captain.budget', { budget: formatMoney(errand.budget_egp), limit: formatMoney(errand.spending_limit) })}
        </Text>
      )}
    </Card>
  );
}
