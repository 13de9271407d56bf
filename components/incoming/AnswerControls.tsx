import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { VendorOrderOut } from '@/lib/api/generated';
import { acceptOrderMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { ORDER_TOPICS, useOrderPath } from '@/lib/incoming/queries';
import { listPreparationChoices } from '@/lib/incoming/stages';

import { CancellationSheet } from './CancellationSheet';

export function AnswerControls({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const path = useOrderPath(order);
  const [minutes, setMinutes] = useState(order.preparation_minutes);
  const rejectionSheet = useDisclosure();
  const acceptance = useApiMutation({ ...acceptOrderMutation(), invalidates: ORDER_TOPICS });
  return (
    <View className="gap-3">
      <FieldFrame label={t('incoming.preparationTime')}>
        <View className="flex-row gap-2">
          {listPreparationChoices(order.preparation_minutes).map((choice) => (
            <Chip
              key={choice}
              isOnCard
              flex={1}
              label={t('units.minutesShort', { count: choice })}
              isSelected={choice === minutes}
              onPress={() => setMinutes(choice)}
            />
          ))}
        </View>
      </FieldFrame>
      <View className="flex-row gap-2">
        <Button
          flex={3}
          title={t('incoming.accept')}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate({ path, body: { preparation_minutes: minutes } })}
        />
        <Button flex={2} variant="danger" title={t('incoming.reject')} onPress={rejectionSheet.open} />
      </View>
      <CancellationSheet order={order} sheet={rejectionSheet} />
    </View>
  );
}
