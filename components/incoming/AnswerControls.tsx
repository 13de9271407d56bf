import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { VendorOrderOut } from '@/lib/api/generated';
import { acceptOrderMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useOrderPath } from '@/lib/incoming/queries';
import { listPreparationChoices } from '@/lib/incoming/stages';

import { CancellationSheet } from './CancellationSheet';

export function AnswerControls({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const path = useOrderPath(order);
  const [minutes, setMinutes] = useState(order.preparation_minutes);
  const rejectionSheet = useDisclosure();
  const acceptance = useApiMutation({ ...acceptOrderMutation(), invalidates: ['orders'] });
  return (
    <View className="gap-3">
      <FieldFrame label={t('incoming.preparationTime')}>
        <ChoiceChips
          isOnCard
          options={listPreparationChoices(order.preparation_minutes)}
          value={minutes}
          getLabel={(count) => t('units.minutesShort', { count })}
          onChange={setMinutes}
        />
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
