import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Illustration } from '@/components/ui/Illustration';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IllustrationName } from '@/constants/illustrations';
import type { Profile } from '@/lib/api/generated';
import { formatNumber, useFormatter } from '@/lib/i18n/format';

export function CustomerRows({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <>
      <View className="flex-row gap-3">
        <BalanceTile
          illustration="purse"
          label={t('account.wallet')}
          value={formatMoney(profile.wallet_balance)}
          onPress={() => router.push('/wallet')}
        />
        <BalanceTile
          illustration="star"
          label={t('account.points')}
          value={formatNumber(profile.points)}
          onPress={() => router.push('/points')}
        />
      </View>
      <RowGroup>
        <Row icon="location-outline" title={t('account.addresses')} onPress={() => router.push('/addresses')} />
        <Row
          icon="medkit-outline"
          title={t('account.medicines')}
          subtitle={t('account.medicinesHint')}
          onPress={() => router.push('/medicines')}
        />
      </RowGroup>
    </>
  );
}

type BalanceTileProps = { illustration: IllustrationName; label: string; value: string; onPress(): void };

function BalanceTile({ illustration, label, value, onPress }: BalanceTileProps) {
  return (
    <Touchable flex={1} className="rounded-card bg-surface px-4 py-3" onPress={onPress}>
      <View className="flex-row items-center justify-between">
        <Text color="muted">{label}</Text>
        <Illustration name={illustration} size={32} />
      </View>
      <Text variant="section">{value}</Text>
    </Touchable>
  );
}
