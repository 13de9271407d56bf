import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChangeCart } from '@/components/cart/useAddToCart';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { ProductPicture } from '@/components/vendors/ProductPicture';
import type { ChronicMedicineOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

import { useMedicineReorder } from './useMedicineReorder';

type MedicineCardProps = { medicine: ChronicMedicineOut; addToCart: ChangeCart; onEdit(): void };

export function MedicineCard({ medicine, addToCart, onEdit }: MedicineCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const reorder = useMedicineReorder(medicine, addToCart);
  const { name, product, days_remaining, interval_days, is_refill_due } = medicine;
  const remainingPercent = Math.min(days_remaining / interval_days, 1) * 100;
  return (
    <Card role="group" aria-label={name} className="gap-3">
      <View className="flex-row items-center gap-3">
        {product ? (
          <ProductPicture product={product} category="pharmacy" size={56} />
        ) : (
          <Picture illustration="pill" size={56} />
        )}
        <View className="flex-1">
          <Text variant="button" weight="black">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {t('medicines.interval', { count: interval_days })}
          </Text>
        </View>
        <IconButton variant="subtle" icon="pencil" label={t('medicines.editNamed', { name })} onPress={onEdit} />
      </View>
      <View aria-hidden className="h-2 overflow-hidden rounded-full bg-border">
        <View
          className={`h-full rounded-full ${is_refill_due ? 'bg-danger' : 'bg-success'}`}
          style={{ width: `${remainingPercent}%` }}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="section" color={is_refill_due ? 'danger' : 'ink'}>
            {t('medicines.remaining', { count: days_remaining })}
          </Text>
          <Text variant="caption" color="muted">
            {is_refill_due
              ? t('medicines.refillDue')
              : t('medicines.remindOn', { date: formatDate(medicine.remind_at) })}
          </Text>
        </View>
        <Button
          isCompact
          variant={is_refill_due ? 'primary' : 'subtle'}
          title={t('medicines.reorder')}
          isLoading={reorder.isPending}
          onPress={() => reorder.mutate()}
        />
      </View>
    </Card>
  );
}
